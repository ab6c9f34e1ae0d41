// Each of these reads a whole table or the whole photo store, a page at a time.
import { setImmediate } from 'node:timers/promises';

import type { Db } from '../db';
import { inChunks } from '../db/chunks';
import { type FileKind, photoKey } from '../media';
import type { Stores } from '../stores';
import {
  type AttemptText,
  type LooseFile,
  PAGE_SIZE,
  type PhotoRow,
  attemptTexts,
  findAttemptsOf,
  findKnownPhotoIds,
  isNamedBy,
  listPhotosAfter,
  listTextsAfter,
  markUsed,
} from './queries';
import { findKnownProofIds } from './signingQueries';

const UUIDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

export interface UnusedFile extends LooseFile {
  /** A loose file has none. */
  row?: PhotoRow;
}

/** SQLite answers on this thread, so requests get a turn after each page. */
async function* pagesOf<Row>(listAfter: (last?: Row) => Promise<Row[]>) {
  let page = await listAfter();
  while (page.length > 0) {
    yield page;
    await setImmediate();
    page = await listAfter(page.at(-1));
  }
}

/**
 * Sorts the photos that were uploaded by `cutoff`. One that its attempt names is
 * marked as used, for good. The attempt of a `removed` one arrived without it,
 * and that of an `abandoned` one has not arrived.
 */
export async function sortDuePhotos(db: Db, cutoff: number) {
  const removed: UnusedFile[] = [];
  const abandoned: UnusedFile[] = [];
  const pages = pagesOf((last?: PhotoRow) => listPhotosAfter(db, last?.id));
  for await (const page of pages) {
    const due = page.filter((row) => (row.unusedSince ?? Infinity) <= cutoff);
    if (due.length === 0) continue;
    const attempts = await findAttemptsOf(db, due);
    const usedIds = [];
    for (const row of due) {
      const file = { photoId: row.id, key: photoKey(row), row };
      const hasArrived = attempts.some((it) => it.attemptId === row.attemptId);
      if (isNamedBy(attempts, row)) usedIds.push(row.id);
      else (hasArrived ? removed : abandoned).push(file);
    }
    if (usedIds.length > 0) await markUsed(db, usedIds);
  }
  return { removed, abandoned };
}

/** An attempt in the tray, or one sent again, can name a photo that is not its own. */
export async function withoutNamedFiles(db: Db, files: UnusedFile[]) {
  if (files.length === 0) return files;
  const unnamed = new Set(files.map(({ photoId }) => photoId));
  for (const texts of attemptTexts(db)) {
    const pages = pagesOf((last?: AttemptText) =>
      listTextsAfter(texts, last?.seq)
    );
    for await (const page of pages) {
      const ids = page.flatMap(({ text }) => text.match(UUIDS) ?? []);
      for (const id of ids) unnamed.delete(id);
    }
  }
  return files.filter(({ photoId }) => unnamed.has(photoId));
}

/** Every file in the photo store, and whether the database has heard of it. */
export async function* listStoredFiles({ db, media }: Stores) {
  for await (const page of media.list()) {
    for (const files of inChunks(page, PAGE_SIZE)) {
      const ids = files.map(({ id }) => id);
      const known = {
        photo: await findKnownPhotoIds(db, ids),
        proof: await findKnownProofIds(db, ids),
      };
      yield files.map((file) => ({
        ...file,
        isKnown: known[file.kind].has(file.id),
      }));
    }
  }
}

/**
 * A later file of these kinds that the database has never heard of shows that the
 * database may be an old copy, and that the real one may hold the absent record.
 */
export async function withoutDoubtfulFiles<File extends { key: string }>(
  stores: Stores,
  files: File[],
  kinds: FileKind[]
) {
  if (files.length === 0) return files;
  const storedAt = new Map(files.map(({ key }) => [key, Infinity]));
  let lastUnknownAt = -Infinity;
  for await (const page of listStoredFiles(stores)) {
    for (const file of page) {
      if (storedAt.has(file.key)) storedAt.set(file.key, file.storedAt);
      if (!file.isKnown && kinds.includes(file.kind)) {
        lastUnknownAt = Math.max(lastUnknownAt, file.storedAt);
      }
    }
  }
  return files.filter(({ key }) => Number(storedAt.get(key)) > lastUnknownAt);
}
