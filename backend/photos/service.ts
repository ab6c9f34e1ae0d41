import type { Photo, PhotoInput, PhotoReceipt, User } from '@psf/core';

import type { Db } from '../db';
import type { PhotosTable } from '../db/tables';
import { type Created, hasValues } from '../http/edits';
import { idTaken, invalid, notFound } from '../http/errors';
import { findStoredJob, wasEverAssigned } from '../jobs/queries';
import { neverAssigned, noSuchJob, requireJobReader } from '../jobs/service';
import { photoKey } from '../media';
import type { Spool } from '../media/spool';
import { sha256Of } from '../sha256';
import type { Stores } from '../stores';
import { copyIntactFile } from './files';
import { requireWholeJpeg } from './jpeg';
import {
  findPhoto,
  findPhotos,
  insertPhoto,
  isInReview,
  isUnheardOf,
  listAttachments,
} from './queries';
import { keepPhotos } from './retention';

/** A photo that names no job is accepted from anyone who ever had one. */
async function requireUploader(db: Db, user: User, jobId?: string) {
  if (await wasEverAssigned(db, user.id, jobId)) return;
  if (jobId && !(await findStoredJob(db, jobId))) throw noSuchJob();
  throw neverAssigned();
}

/** Given a photo whose attempt may have been stored without it. */
export type OnLatePhoto = (
  db: Db,
  user: User,
  photo: PhotosTable
) => Promise<void>;

/**
 * Stores the bytes first, so that no row names a missing file. The row is one
 * statement, and no transaction is held open while the bytes are written.
 */
export async function storePhoto(
  { db, media }: Stores,
  user: User,
  { forReview, ...input }: PhotoInput,
  bytes: Buffer,
  onLatePhoto?: OnLatePhoto
): Promise<Created<PhotoReceipt>> {
  if (!forReview) await requireUploader(db, user, input.jobId);
  await requireWholeJpeg(bytes);
  const sha256 = sha256Of(bytes);
  if ((input.sha256 ?? sha256) !== sha256) {
    throw invalid({ sha256: 'Not the hash of the file that arrived' });
  }

  const { id, jobId = null } = input;
  const photo = { ...input, jobId, userId: user.id, sha256 };
  const isKnown = !(await isUnheardOf(db, photo));
  if (isKnown) await keepPhotos(db, [id]);
  await media.put(photoKey(photo), bytes);
  const isNew = await insertPhoto(db, photo);
  if (!isNew) {
    const stored = await findPhoto(db, id);
    if (!stored || !hasValues(stored, photo)) throw idTaken('photo');
  }
  if (isKnown) await onLatePhoto?.(db, user, photo);
  return { record: { id, remoteId: id, sha256 }, isNew };
}

// A photo is shown only once a stored attempt names it. Until then the server
// may still remove it, or delete the whole attempt.

export async function listJobPhotos(db: Db, caller: User, jobId: string) {
  await requireJobReader(db, caller, jobId);
  return describePhotos(db, await listAttachments(db, { jobId }));
}

/** Newest first. */
export async function describePhotos(
  db: Db,
  attachments: { photoId: string; facts: Partial<Photo> }[]
): Promise<Photo[]> {
  const ofAttempt = new Map(attachments.map((it) => [it.photoId, it.facts]));
  const photos = await findPhotos(db, [...ofAttempt.keys()]);
  return photos
    .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt))
    .map(({ id, attemptId, takenAt, lat, lon, sha256 }) => ({
      id,
      attemptId,
      takenAt,
      lat,
      lon,
      sha256,
      remoteId: id,
      thumbnailUrl: `/api/photos/${id}/thumbnail`,
      fullUrl: `/api/photos/${id}`,
      ...ofAttempt.get(id),
    }));
}

/** Puts the photo in `file`. It is checked whole before any of it is sent. */
export async function loadPhoto(
  { db, media }: Stores,
  caller: User,
  id: string,
  file: Spool
) {
  const photo = await findPhoto(db, id);
  if (!photo) throw notFound('photo');
  const attachments = await listAttachments(db, { id: photo.attemptId });
  const attachment = attachments.find(({ photoId }) => photoId === id);
  if (attachment) await requireJobReader(db, caller, attachment.jobId);
  else if (caller.role !== 'coordinator' || !(await isInReview(db, photo))) {
    throw notFound('photo');
  }
  await copyIntactFile(media, { ...photo, kind: 'photo' }, file);
}
