import {
  type Attempt,
  type AttemptReceipt,
  type User,
  statusAfterAttempt,
} from '@psf/core';

import { type Db, inTransaction } from '../db';
import type { Created } from '../http/edits';
import { HttpError, idTaken, notFound } from '../http/errors';
import {
  countAttempt,
  lockJobRow,
  saveJobStatus,
  wasEverAssigned,
} from '../jobs/queries';
import { neverAssigned, requireJobReader } from '../jobs/service';
import { findPhotos } from '../photos/queries';
import { findAttempt, insertAttempt, listAttemptsOfJob } from './queries';
import { type AttemptUpload, buildRecord, isReplayOf } from './record';

export { listAssignedAttempts, listIncomingAttempts } from './queries';

async function requireUploadedPhotos(db: Db, attempt: Attempt) {
  const photos = await findPhotos(db, attempt.photoIds);
  for (const [index, photoId] of attempt.photoIds.entries()) {
    const photo = photos.find(({ id }) => id === photoId);
    const belongsToAttempt =
      photo?.attemptId === attempt.id &&
      photo.userId === attempt.userId &&
      (photo.jobId === null || photo.jobId === attempt.jobId);
    if (belongsToAttempt) continue;
    const message = `Photo ${photoId} was not uploaded for this attempt.`;
    throw new HttpError('photoNotHeld', message, {
      [`photoIds[${index}]`]: message,
    });
  }
}

/** Stores an attempt once, whatever the job's state, the rules or the clock say now. */
export async function storeAttempt(db: Db, upload: AttemptUpload) {
  const { user, input } = upload;
  if ((input.userId ?? user.id) !== user.id) {
    throw new HttpError('forbidden', 'This attempt was made by another user.');
  }
  return inTransaction(db, async (trx): Promise<Created<AttemptReceipt>> => {
    // The lock comes first, so that a second copy of this upload finds the first.
    const job = await lockJobRow(trx, input.jobId);
    const stored = await findAttempt(trx, input.id);
    if (stored && !isReplayOf(upload, stored)) throw idTaken('attempt');
    if (!job) throw notFound('job');
    const before = job.status === 'deleted' ? 'cancelled' : job.status;
    if (stored) {
      const { attemptCount, version } = job;
      return {
        record: { ...stored, job: { status: before, attemptCount, version } },
        isNew: false,
      };
    }

    if (
      job.assignedUserId !== user.id &&
      !(await wasEverAssigned(trx, user.id, job.id))
    ) {
      throw neverAssigned();
    }
    const attempt = buildRecord(upload, job);
    await requireUploadedPhotos(trx, attempt);
    // An upload to another job, which the lock does not cover, may have taken the id.
    if (!(await insertAttempt(trx, attempt))) throw idTaken('attempt');
    const status = statusAfterAttempt(before, attempt.outcome);
    if (status !== job.status) await saveJobStatus(trx, job, status);
    const progress = { status, ...(await countAttempt(trx, job.id)) };
    return { record: { ...attempt, job: progress }, isNew: true };
  });
}

export async function listJobAttempts(db: Db, caller: User, jobId: string) {
  await requireJobReader(db, caller, jobId);
  return listAttemptsOfJob(db, jobId);
}
