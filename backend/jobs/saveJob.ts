// The one way in which a stored job changes, so that its status, visits, search
// texts, place in the office's list and timeline always follow.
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
import { describeEdit, describeStatus, namesIn } from './changes';
import { type SavedJob, refreshCopies } from './copies';
import { type StoredEventContent, insertEvents } from './events';
import { followAddresses } from './followAddresses';
import { listedUntil } from './queries';
import type { JobFields, StoredJob } from './rows';
import { updateJobRow } from './updateRow';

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

function applyUpdate(
  job: StoredJob,
  { fields, facts, isDeletion }: JobUpdate
): StoredJob {
  const saved = { ...job, ...fields, ...facts, version: job.version + 1 };
  if (fields) {
    for (const list of ['standingAttempts', 'formerAttempts'] as const) {
      saved[list] = followAddresses(job, saved, saved[list]);
    }
  }
  Object.assign(saved, progressOf(saved));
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
  return saved;
}

/** `trx` must hold the jobs' locks. Returns the jobs as they then are. */
export async function saveJobs(
  trx: Db,
  by: Decision,
  updates: [StoredJob, JobUpdate][]
) {
  const names = namesIn(trx);
  const changes: SavedJob[] = [];
  const events = [];
  for (const [job, update] of updates) {
    const { fields, cause, reason } = update;
    const saved = applyUpdate(job, update);
    await updateJobRow(trx, job, saved);
    changes.push({ job, saved, isEdit: Boolean(fields) });
    const contents = [
      ...(cause ? [cause] : []),
      ...(fields ? await describeEdit(names, job, saved) : []),
      ...describeStatus(visibleStatus(job), visibleStatus(saved), reason),
    ];
    events.push({ jobId: job.id, contents });
  }
  await refreshCopies(trx, changes);
  await insertEvents(trx, by, events);
  return changes.map(({ saved }) => saved);
}

export async function saveJob(
  trx: Db,
  job: StoredJob,
  by: Decision,
  update: JobUpdate
) {
  const [saved = job] = await saveJobs(trx, by, [[job, update]]);
  return saved;
}
