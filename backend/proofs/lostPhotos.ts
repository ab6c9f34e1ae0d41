// A photo whose file is gone stops its proof, until the office records the loss.
import type { MissingItem, PhotoLoss, User } from '@psf/core';

import { listAttemptsOfJob } from '../attempts/queries';
import { type Db, inTransaction } from '../db';
import type { Created } from '../http/edits';
import { HttpError, invalid } from '../http/errors';
import { decisionBy, listStoredEvents } from '../jobs/events';
import { saveJob } from '../jobs/saveJob';
import { lockJob, requireJobReader } from '../jobs/service';
import type { MediaStore } from '../media';
import { findDamage } from '../photos/files';
import { findPhotos } from '../photos/queries';
import type { Stores } from '../stores';
import type { PhotoFacts } from './content';
import { timeText } from './words/times';

const listLosses = async (db: Db, jobId: string) =>
  (await listStoredEvents(db, jobId)).filter((it) => it.kind === 'photoLost');

/**
 * The photos that the office has given up, less any whose file has come back.
 * It reads the photo store, so call it outside any transaction.
 */
export async function findLostPhotoIds({ db, media }: Stores, jobId: string) {
  const ids: string[] = [];
  for (const { photo } of await listLosses(db, jobId)) {
    if (await findDamage(media, photo)) ids.push(photo.id);
  }
  return ids;
}

export async function listDamagedPhotos(
  media: MediaStore,
  photos: PhotoFacts[]
) {
  const checks = photos.map(async (photo): Promise<MissingItem[]> => {
    const { file, attemptId, time } = photo;
    // A store that does not answer has lost nothing, and the text can still be read.
    const damage = await findDamage(media, file).catch(() => null);
    if (!damage) return [];
    const message = `Restore the photo taken on ${timeText(time)} from a backup, or record it as lost: its file is ${damage.state}`;
    return [{ message, source: 'photo', field: file.id, attemptId }];
  });
  return (await Promise.all(checks)).flat();
}

async function requirePhotoOnJob(db: Db, jobId: string, photoId: string) {
  const [photo] = await findPhotos(db, [photoId]);
  const attempt = (await listAttemptsOfJob(db, jobId)).find(({ photoIds }) =>
    photoIds.includes(photoId)
  );
  if (!photo || !attempt) throw invalid({ photoId: 'Not a photo of this job' });
  return { photo: { id: photo.id, sha256: photo.sha256 }, attempt };
}

/** Only a store that works, and says that the file is gone, is believed. */
export async function recordPhotoLoss(
  { db, media }: Stores,
  caller: User,
  jobId: string,
  { photoId, reason }: PhotoLoss
): Promise<Created<PhotoLoss>> {
  await requireJobReader(db, caller, jobId);
  const { photo, attempt } = await requirePhotoOnJob(db, jobId, photoId);
  const fault = await media.findFault();
  if (fault) throw fault;
  if (!(await findDamage(media, photo))) {
    throw new HttpError(
      'conflict',
      'This photo is not lost: its file is whole.'
    );
  }
  return inTransaction(db, async (trx) => {
    const job = await lockJob(trx, jobId);
    const losses = await listLosses(trx, jobId);
    const stored = losses.find((it) => it.photo.id === photoId);
    const record = { photoId, reason: stored?.reason ?? reason.trim() };
    if (stored) return { record, isNew: false };
    await saveJob(trx, job, decisionBy(caller), {
      cause: {
        kind: 'photoLost',
        ...{ photo, attemptId: attempt.id, reason: record.reason },
      },
    });
    return { record, isNew: true };
  });
}
