// The one way in which a stored job changes, so that its status, visits, search
// texts and timeline always follow.
import {
  type Decision,
  type JobFacts,
  type JobProgress,
  type JobStatus,
  type User,
  progressOf,
} from '@psf/core';

import type { Db } from '../db';
import { nextUpdatedAt } from '../http/edits';
import { describeEdit, describeStatus } from './changes';
import { type StoredEventContent, insertEvents } from './events';
import { followAddresses } from './followAddresses';
import { listedUntil, updateJobRow } from './queries';
import type { JobFields, StoredJob } from './rows';
import { refreshSearchRows, saveSearchStatus } from './searchTable';

export interface JobUpdate {
  fields?: Partial<JobFields>;
  facts?: Partial<
    JobFacts & Pick<StoredJob, 'hasAttempts' | 'formerAttempts' | 'proofCheck'>
  >;
  /** What caused the update. The timeline has it before what follows from it. */
  cause?: StoredEventContent;
  /** Why the status changes, if it does. */
  reason?: string;
  isDeletion?: boolean;
}

/** To a phone, a deleted job is a cancelled one. */
const visibleStatus = ({ status }: StoredJob): JobStatus =>
  status === 'deleted' ? 'cancelled' : status;

type Reader = Pick<User, 'id'> & Partial<Pick<User, 'role'>>;

export const mayReadJob = (user: Reader, job: StoredJob) =>
  user.role === 'coordinator' || user.id === job.assignedUserId;

/** Someone who no longer has the job is not told of later visits. */
export function progressFor(user: Reader, job: StoredJob): JobProgress {
  const { attemptCount, version, visits, mailingDueDate } = job;
  const brief = { status: visibleStatus(job), attemptCount, version };
  if (!mayReadJob(user, job)) return brief;
  const { hasAttempts, isServiceSetAside } = job;
  return { ...brief, visits, mailingDueDate, hasAttempts, isServiceSetAside };
}

/** `trx` must hold the job's lock. Returns the job as it then is. */
export async function saveJob(
  trx: Db,
  job: StoredJob,
  by: Decision,
  { fields, facts, cause, reason, isDeletion }: JobUpdate
): Promise<StoredJob> {
  const saved = { ...job, ...fields, ...facts, version: job.version + 1 };
  if (fields) {
    for (const list of ['standingAttempts', 'formerAttempts'] as const) {
      saved[list] = followAddresses(job, saved, saved[list]);
    }
  }
  const progress = progressOf(saved);
  Object.assign(saved, progress);
  if (isDeletion) saved.status = 'deleted';
  const isNewStatus = saved.status !== job.status;
  if (isNewStatus || saved.mailingDueDate !== job.mailingDueDate) {
    saved.listedUntil = listedUntil(saved);
  }
  if (saved.proofCheck || (isNewStatus && saved.status !== 'open')) {
    saved.proofCheck = 'due';
  }
  // A visit by itself does not make an open edit stale.
  if (fields || isNewStatus) saved.updatedAt = nextUpdatedAt(job.updatedAt);
  await updateJobRow(trx, job, saved);

  if (fields) await refreshSearchRows(trx, 'jobs.id', job.id);
  else if (isNewStatus) await saveSearchStatus(trx, saved);
  await insertEvents(trx, job.id, by, [
    ...(cause ? [cause] : []),
    ...(fields ? await describeEdit(trx, job, saved) : []),
    ...describeStatus(visibleStatus(job), progress.status, reason),
  ]);
  return saved;
}
