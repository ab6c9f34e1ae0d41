import {
  type AttemptReceipt,
  type PhotoMeta,
  type ReviewReceipt,
  type User,
  applyAmendments,
  earliestFirst,
} from '@psf/core';

import { type Db, inTransaction } from '../db';
import type { Created } from '../http/edits';
import { HttpError, idTaken } from '../http/errors';
import { decisionBy } from '../jobs/events';
import {
  findStoredJob,
  lockStoredJobs,
  wasEverAssigned,
} from '../jobs/queries';
import { progressFor } from '../jobs/saveJob';
import { neverAssigned, noSuchJob, requireJobReader } from '../jobs/service';
import { rejoinPhotos } from '../photos/attachments';
import type { Stores } from '../stores';
import { addToJob, isClosedTo } from './jobEffects';
import { requireIntactFiles, requireUploadedPhotos } from './photoChecks';
import {
  findAttempt,
  insertAttempt,
  listAttemptsOfJob,
  lockJobIfNotSentForReview,
} from './queries';
import { type AttemptUpload, buildRecord, isReplayOf } from './record';
import { receiptIfFiled, requireNotVoided } from './reviewed';
import { withArrivalFlags } from './ruleFlags';

export {
  listAssignedAttempts,
  listIncomingAttempts,
  listMissingAttemptIds,
  listRecentAttemptIds,
} from './queries';
export { countAttemptsToReview } from './review';

/** What was sent for review is locked before its job. Few were, so one query usually does. */
async function lockJobOf(trx: Db, upload: AttemptUpload) {
  const { user, input, filing } = upload;
  if (!filing) {
    const job = await lockJobIfNotSentForReview(trx, user.id, input);
    if (job) return job;
    await requireNotVoided(trx, upload);
  }
  return (await lockStoredJobs(trx, [input.jobId]))[0];
}

/** A filed attempt needs no assignment, and its photos were checked on arrival. */
export async function storeNewAttempt(trx: Db, upload: AttemptUpload) {
  const { user, input, filing } = upload;
  const job = await lockJobOf(trx, upload);
  if (!job) throw noSuchJob();
  if (
    !filing &&
    job.assignedUserId !== user.id &&
    !(await wasEverAssigned(trx, user.id, job.id))
  ) {
    throw neverAssigned();
  }
  const isClosed = await isClosedTo(trx, job, input);
  const record = buildRecord(upload, { job, isClosed });
  const attempt = await withArrivalFlags(trx, record, job, upload);
  if (!filing) await requireUploadedPhotos(trx, attempt);
  if (!(await insertAttempt(trx, attempt, job))) throw idTaken('attempt');

  const by = filing ?? decisionBy(user, upload.receivedAt);
  const saved = await addToJob(trx, job, attempt, by);
  return { ...attempt, amendments: [], job: progressFor(user, saved) };
}

/** Null if no attempt has this upload's id. */
async function receiptForReplay(db: Db, upload: AttemptUpload) {
  const filed = await receiptIfFiled(db, upload);
  if (filed) return filed;
  const stored = await findAttempt(db, upload.input.id);
  if (!stored) return null;
  if (!isReplayOf(upload, stored)) throw idTaken('attempt');
  const job = await findStoredJob(db, stored.jobId);
  return job && { ...stored, job: progressFor(upload.user, job) };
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
  return storeAttempt(stores.db, { ...upload, missingPhotos, isResent: true });
}

export async function listJobAttempts(db: Db, caller: User, jobId: string) {
  await requireJobReader(db, caller, jobId);
  // The query sorts by the times as first recorded.
  return (await listAttemptsOfJob(db, jobId)).sort((a, b) =>
    earliestFirst(applyAmendments(b), applyAmendments(a))
  );
}
