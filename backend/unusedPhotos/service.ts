import type { Db } from '../db';
import type { StoredFile } from '../media';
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
  withoutDoubtfulFiles,
  withoutNamedFiles,
} from './scans';
import { forgetUndecidedSignings } from './signingQueries';

const KEPT_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Notes a restore, and finds the files that it left without a row. A file that the
 * database has never heard of is never deleted, so only the photos are noted.
 */
export async function recordRestore(stores: Stores) {
  const { db } = stores;
  await insertRestore(db);
  // The restored database may list files that this store never had.
  await forgetLooseFiles(db);
  await forgetUndecidedSignings(db);
  const laterProofs: StoredFile[] = [];
  for await (const files of listStoredFiles(stores)) {
    const unknown = files.filter(({ isKnown }) => !isKnown);
    laterProofs.push(...unknown.filter(({ kind }) => kind === 'proof'));
    const photos = unknown
      .filter(({ kind }) => kind === 'photo')
      .map(({ id, key }) => ({ photoId: id, key }));
    if (photos.length > 0) await insertLooseFiles(db, photos);
  }
  return {
    laterPhotoCount: (await listLooseFiles(db)).length,
    laterProofs: laterProofs.sort((a, b) => a.storedAt - b.storedAt),
  };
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
  // The proofs that a restore lost stay unknown for ever, so they raise no doubt.
  const certain = await withoutDoubtfulFiles(stores, withoutAttempt, ['photo']);
  return {
    deleted: await deleteUnnamedFiles(stores, [...removed, ...certain]),
    keptInDoubt: withoutAttempt.length - certain.length,
  };
}
