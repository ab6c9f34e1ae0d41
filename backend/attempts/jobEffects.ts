// Keeps a job in step as attempts arrive on it, change, and leave it.
import {
  type Attempt,
  type Decision,
  type StandingAttempt,
  applyAmendments,
  earliestFirst,
  isService,
} from '@psf/core';

import type { Db } from '../db';
import type { StoredJob } from '../jobs/rows';
import { type JobUpdate, saveJob } from '../jobs/saveJob';
import { reportedFields } from './doorReports';
import { listAttemptsOfJob } from './queries';
import { standingOf } from './standing';

/**
 * A visit that the closing service only overtook on the way needs no review. A
 * second service does, and so does a visit on a job that the office closed
 * without having seen it. A service that is itself flagged closed nothing.
 */
export async function isClosedTo(
  db: Db,
  job: StoredJob,
  attempt: Pick<StandingAttempt, 'outcome' | 'attemptedAt'>
) {
  if (job.status === 'open') return false;
  if (isService(attempt)) return true;
  const others = (await listAttemptsOfJob(db, job.id)).map(applyAmendments);
  return !others.some(
    (other) =>
      isService(other) &&
      !other.isVoid &&
      !other.flags.includes('jobClosed') &&
      earliestFirst(attempt, other) <= 0
  );
}

type Cause = Pick<JobUpdate, 'cause' | 'reason'>;

const without = (job: StoredJob, { id }: Attempt) =>
  job.standingAttempts.filter((other) => other.id !== id);

export async function addToJob(
  trx: Db,
  job: StoredJob,
  attempt: Attempt,
  by: Decision,
  cause: Cause = {}
) {
  const fields = await reportedFields(trx, job, applyAmendments(attempt));
  const added = await standingOf(trx, attempt, { ...job, ...fields });
  const standingAttempts = job.standingAttempts.concat(added ?? []);
  const facts = { standingAttempts, hasAttempts: true };
  return saveJob(trx, job, by, { fields, facts, ...cause });
}

/** A service that was set aside stays so. Only the office brings it back. */
export async function updateOnJob(
  trx: Db,
  job: StoredJob,
  attempt: Attempt,
  by: Decision,
  cause: Cause
) {
  const old = job.standingAttempts.find(({ id }) => id === attempt.id);
  const now = await standingOf(trx, attempt, job);
  const isSameService = old && now && old.outcome === now.outcome;
  const standingAttempts = without(job, attempt).concat(
    now
      ? {
          ...now,
          isSetAside: old?.isSetAside && isService(now),
          // A rule that is added later does not reach back through a review.
          ...(isSameService && { mailWithinDays: old.mailWithinDays }),
        }
      : []
  );
  return saveJob(trx, job, by, { facts: { standingAttempts }, ...cause });
}

export const removeFromJob = (
  trx: Db,
  job: StoredJob,
  attempt: Attempt,
  by: Decision,
  cause: Cause
) =>
  saveJob(trx, job, by, {
    facts: { standingAttempts: without(job, attempt) },
    ...cause,
  });
