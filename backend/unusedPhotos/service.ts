import type { Db } from '../db';
import type { Stores } from '../stores';
import {
  claimLooseFile,
  claimPhoto,
  findLastReceivedAttempt,
  findLastRestore,
  forgetLooseFile,
  forgetLooseFiles,
  insertLooseFiles,
  insertRestore,
  listLooseFiles,
} from './queries';
import {
  type UnusedFile,
  listStoredFiles,
  sortDuePhotos,
  withoutNamedFiles,
} from './scans';

const KEPT_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Notes a restore, and the files that it left without a row, and counts them.
 * A file that the database has never heard of is never deleted.
 */
export async function recordRestore(stores: Stores) {
  await insertRestore(stores.db);
  // The restored database may list files that this store never had.
  await forgetLooseFiles(stores.db);
  for await (const files of listStoredFiles(stores)) {
    const unknown = files.filter(({ isKnown }) => !isKnown);
    if (unknown.length > 0) await insertLooseFiles(stores.db, unknown);
  }
  return (await listLooseFiles(stores.db)).length;
}

/**
 * After a restore, a photo whose attempt is absent may be the only copy. The
 * backend's clock could have jumped, so a phone's must show 30 days too.
 */
async function mayStillBeResent(db: Db) {
  const restore = await findLastRestore(db);
  if (!restore) return false;
  const { attemptedAt = 0 } = (await findLastReceivedAttempt(db)) ?? {};
  return Math.min(Date.now(), attemptedAt) - restore.restoredAt < KEPT_MS;
}

/**
 * A later file that the database has never heard of shows that the database may
 * be an old copy, and that the real one may hold the absent attempt.
 */
async function withoutDoubtfulFiles(stores: Stores, files: UnusedFile[]) {
  if (files.length === 0) return files;
  const storedAt = new Map(files.map(({ key }) => [key, Infinity]));
  let lastUnknownAt = -Infinity;
  for await (const page of listStoredFiles(stores)) {
    for (const file of page) {
      if (storedAt.has(file.key)) storedAt.set(file.key, file.storedAt);
      if (!file.isKnown) lastUnknownAt = Math.max(lastUnknownAt, file.storedAt);
    }
  }
  return files.filter(({ key }) => Number(storedAt.get(key)) > lastUnknownAt);
}

/** The row goes first, so that no attempt can be stored with a deleted file. */
async function deleteUnnamedFiles({ db, media }: Stores, files: UnusedFile[]) {
  let count = 0;
  for (const file of await withoutNamedFiles(db, files)) {
    const isClaimed = await (file.row
      ? claimPhoto(db, file.row)
      : claimLooseFile(db, file));
    if (!isClaimed) continue;
    await media.delete(file.key);
    await forgetLooseFile(db, file);
    count += 1;
  }
  return count;
}

/** Deletes the photos that nothing has named for 30 days, and keeps any in doubt. */
export async function deleteUnusedPhotos(stores: Stores) {
  const { db } = stores;
  const { removed, abandoned } = await sortDuePhotos(db, Date.now() - KEPT_MS);
  const withoutAttempt = (await mayStillBeResent(db))
    ? []
    : [...abandoned, ...(await listLooseFiles(db))];
  const certain = await withoutDoubtfulFiles(stores, withoutAttempt);
  return {
    deleted: await deleteUnnamedFiles(stores, [...removed, ...certain]),
    keptInDoubt: withoutAttempt.length - certain.length,
  };
}
