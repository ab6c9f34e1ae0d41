import {
  type AttemptInput,
  type AttemptReceipt,
  type PhotoMeta,
  type ReviewReceipt,
  type User,
  statusAfterAttempt,
} from '@psf/core';

import { type Db, inTransaction } from '../db';
import type { Created } from '../http/edits';
import { HttpError, idTaken } from '../http/errors';
import {
  type JobRow,
  countAttempt,
  findJobRow,
  saveJobStatus,
  wasEverAssigned,
} from '../jobs/queries';
import { neverAssigned, noSuchJob, requireJobReader } from '../jobs/service';
import { rejoinPhotos } from '../photos/attachments';
import type { Stores } from '../stores';
import { requireIntactFiles, requireUploadedPhotos } from './photoChecks';
import { findAttempt, insertAttempt, listAttemptsOfJob } from './queries';
import { type AttemptUpload, buildRecord, isReplayOf } from './record';
import { receiptIfFiled, requireNotVoided } from './reviewed';

export {
  listAssignedAttempts,
  listIncomingAttempts,
  listMissingAttemptIds,
  listRecentAttemptIds,
} from './queries';

/** To a phone, a deleted job is a cancelled one. */
const progressOf = ({ status, attemptCount, version }: JobRow) =>
  ({
    status: status === 'deleted' ? 'cancelled' : status,
    attemptCount,
    version,
  }) as const;

/**
 * A visit that the closing service only overtook on the way needs no review. A
 * second service does, and so does a visit on a job that the office closed
 * without having seen it. A service that is itself flagged closed nothing.
 */
async function isVisitBeforeService(db: Db, input: AttemptInput) {
  if (input.outcome !== 'nonservice') return false;
  return (await listAttemptsOfJob(db, input.jobId)).some(
    ({ outcome, flags, attemptedAt }) =>
      outcome !== 'nonservice' &&
      !flags.includes('jobClosed') &&
      Date.parse(attemptedAt) >= Date.parse(input.attemptedAt)
  );
}

/** A filed attempt needs no assignment, and its photos were checked on arrival. */
export async function storeNewAttempt(trx: Db, upload: AttemptUpload) {
  const { user, input, filing } = upload;
  if (!filing) await requireNotVoided(trx, upload);
  // Counting comes first because it also locks the job. A refusal undoes it.
  const job = await countAttempt(trx, input.jobId);
  if (!job) throw noSuchJob();
  if (
    !filing &&
    job.assignedUserId !== user.id &&
    !(await wasEverAssigned(trx, user.id, job.id))
  ) {
    throw neverAssigned();
  }
  const isClosedToAttempt =
    job.status !== 'open' && !(await isVisitBeforeService(trx, input));
  const attempt = buildRecord(upload, { ...job, isClosedToAttempt });
  if (!filing) await requireUploadedPhotos(trx, attempt);
  if (!(await insertAttempt(trx, attempt))) throw idTaken('attempt');

  const status = statusAfterAttempt(progressOf(job).status, attempt.outcome);
  const saved =
    status === job.status ? job : await saveJobStatus(trx, job, status);
  return { ...attempt, job: progressOf(saved) };
}

/** Null if no attempt has this upload's id. */
async function receiptForReplay(db: Db, upload: AttemptUpload) {
  const filed = await receiptIfFiled(db, upload);
  if (filed) return filed;
  const stored = await findAttempt(db, upload.input.id);
  if (!stored) return null;
  if (!isReplayOf(upload, stored)) throw idTaken('attempt');
  const job = await findJobRow(db, stored.jobId);
  return job && { ...stored, job: progressOf(job) };
}

export function requireAuthor({
  user,
  input,
}: Pick<AttemptUpload, 'user' | 'input'>) {
  if ((input.userId ?? user.id) !== user.id) {
    throw new HttpError('forbidden', 'This attempt was made by another user.');
  }
}

/** Stores an attempt once, whatever the job's state, the rules or the clock say now. */
export async function storeAttempt(
  db: Db,
  upload: AttemptUpload
): Promise<Created<AttemptReceipt | ReviewReceipt>> {
  requireAuthor(upload);
  try {
    const record = await inTransaction(db, (trx) =>
      storeNewAttempt(trx, upload)
    );
    return { record, isNew: true };
  } catch (error) {
    // Replays are rare, so one is looked for only after a refusal.
    const record =
      error instanceof HttpError && (await receiptForReplay(db, upload));
    if (!record) throw error;
    return { record, isNew: false };
  }
}

/** A replay has its files checked too, since its phone still has the photos. */
export async function storeUploadedAttempt(
  stores: Stores,
  upload: AttemptUpload
) {
  await requireIntactFiles(stores, { ...upload.input, userId: upload.user.id });
  return storeAttempt(stores.db, upload);
}

/** Stores an attempt that a restore took, with those of its photos that are left. */
export async function storeResentAttempt(
  stores: Stores,
  upload: AttemptUpload,
  photos: PhotoMeta[]
) {
  requireAuthor(upload);
  const attempt = { ...upload.input, userId: upload.user.id };
  const missingPhotos = await rejoinPhotos(stores, attempt, photos);
  return storeAttempt(stores.db, { ...upload, missingPhotos });
}

export async function listJobAttempts(db: Db, caller: User, jobId: string) {
  await requireJobReader(db, caller, jobId);
  return listAttemptsOfJob(db, jobId);
}
