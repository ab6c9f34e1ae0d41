import {
  type JobFacts,
  type JobStatus,
  type StandingAttempt,
  type StatusChange,
  type User,
  closesJob,
  isService,
  jobStatusOf,
} from '@psf/core';

import { type Db, inTransaction } from '../db';
import { HttpError, invalid } from '../http/errors';
import { decisionBy, listStoredEvents } from './events';
import type { StoredJob } from './rows';
import { saveJob } from './saveJob';
import { type LiveJob, lockJob, readJob } from './service';

const STATUS_WORDS: Record<JobStatus, string> = {
  open: 'reopened',
  served: 'served',
  nonserved: 'closed as non-served',
  cancelled: 'cancelled',
};

/** `from` is the status that the caller saw, if they said. */
export async function requireSeenStatus(
  db: Db,
  { id, status }: LiveJob,
  from?: JobStatus
) {
  if (!from || from === status) return;
  const last = (await listStoredEvents(db, id)).findLast(
    ({ kind }) => kind === 'closed' || kind === 'reopened'
  );
  const who = last ? ` (${last.userName})` : '';
  const message = `This job has been ${STATUS_WORDS[status]} since you opened it${who}.`;
  throw new HttpError('stale', message, { from: message });
}

const changeServices = (
  job: StoredJob,
  isPicked: (service: StandingAttempt) => boolean,
  change: Partial<StandingAttempt>
) => ({
  decision: 'open' as const,
  standingAttempts: job.standingAttempts.map((it) =>
    isService(it) && isPicked(it) ? { ...it, ...change } : it
  ),
});

/** As when a court quashes them. */
const setServicesAside = (job: StoredJob) =>
  changeServices(job, closesJob, { isSetAside: true, setAsideIn: job.version });

/** Undoes the last reopening alone, so that a service quashed earlier stays so. */
function bringServicesBack(job: StoredJob) {
  const versionOf = ({ setAsideIn = 0 }: StandingAttempt) => setAsideIn;
  const services = job.standingAttempts.filter(isService);
  const last = Math.max(...services.map(versionOf));
  return changeServices(job, (it) => versionOf(it) === last, {
    isSetAside: false,
  });
}

export function factsForStatus(
  job: StoredJob,
  wanted: JobStatus
): Partial<JobFacts> {
  if (wanted === 'served') {
    if (job.isServiceSetAside) return bringServicesBack(job);
    throw invalid({ status: 'Only a service makes a job served' });
  }
  if (wanted === 'open' && job.status === 'served') {
    return setServicesAside(job);
  }
  // A cancelled job can have a service too.
  if (
    wanted === 'nonserved' &&
    jobStatusOf({ ...job, decision: wanted }) === 'served'
  ) {
    throw new HttpError(
      'conflict',
      'This job has been served. Reopen it before closing it as non-served.'
    );
  }
  return { decision: wanted };
}

/** A repeat after a lost reply finds its own result, which is no news. */
export const isStatusDone = (
  { status, from }: StatusChange,
  present: JobStatus
) =>
  present === status ||
  (present === 'served' && status === 'open' && from === 'cancelled');

export const changeJobStatus = (
  db: Db,
  caller: User,
  id: string,
  change: StatusChange,
  at?: Date
) =>
  inTransaction(db, async (trx) => {
    const { status, from, reason } = change;
    const job = await lockJob(trx, id);
    if (isStatusDone(change, job.status)) return readJob(trx, id);
    await requireSeenStatus(trx, job, from);
    await saveJob(trx, job, decisionBy(caller, at), {
      facts: factsForStatus(job, status),
      reason: reason?.trim(),
    });
    return readJob(trx, id);
  });
