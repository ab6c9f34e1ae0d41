import type { Attempt, MissingPhoto, PhotoMeta } from '@psf/core';

import type { PhotosTable } from '../db/tables';
import type { Stores } from '../stores';
import { findDamage } from './files';
import { findPhotos, insertPhoto } from './queries';
import { keepPhotos } from './retention';

export type PhotoOwner = Pick<Attempt, 'id' | 'userId' | 'photoIds'> &
  Pick<PhotosTable, 'jobId'>;

export const wasUploadedFor = (photo: PhotosTable, attempt: PhotoOwner) =>
  photo.attemptId === attempt.id &&
  photo.userId === attempt.userId &&
  (photo.jobId === null || photo.jobId === attempt.jobId);

/**
 * A restore can take a photo's row and leave its file. This makes the row again
 * from the phone's description, and returns the photos that are still missing.
 * It reads the photo store, so call it outside any transaction.
 */
export async function rejoinPhotos(
  { db, media }: Stores,
  attempt: PhotoOwner,
  descriptions: PhotoMeta[]
) {
  const { id: attemptId, jobId, userId } = attempt;
  await keepPhotos(db, attempt.photoIds);
  const rows = await findPhotos(db, attempt.photoIds);
  const missing: MissingPhoto[] = [];
  for (const id of attempt.photoIds) {
    const row = rows.find((it) => it.id === id);
    const described = descriptions.find((it) => it.id === id);
    const photo =
      row ?? (described && { ...described, attemptId, jobId, userId });
    const isHeld =
      photo &&
      wasUploadedFor(photo, attempt) &&
      !(await findDamage(media, photo));
    if (!isHeld) missing.push({ id, sha256: described?.sha256 ?? null });
    else if (!row) await insertPhoto(db, photo);
  }
  return missing;
}
