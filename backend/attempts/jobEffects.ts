// Keeps a job in step as attempts arrive on it, change, and leave it. Each
// function takes the attempt as amended.
import {
  type AmendedAttempt,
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

const without = (attempts: StandingAttempt[], { id }: Attempt) =>
  attempts.filter((other) => other.id !== id);

export async function addToJob(
  trx: Db,
  job: StoredJob,
  attempt: Attempt,
  by: Decision,
  cause: Cause = {}
) {
  const fields = await reportedFields(trx, job, attempt);
  const added = await standingOf(
    trx,
    attempt,
    fields ? { ...job, ...fields } : job
  );
  const standingAttempts = [...job.standingAttempts, added];
  const facts = { standingAttempts, hasAttempts: true };
  return saveJob(trx, job, by, { fields, facts, ...cause });
}

/**
 * No amendment undoes what the office did: a service that was set aside stays
 * so, and a rule that was added since asks for no mailing of it.
 */
export async function updateOnJob(
  trx: Db,
  job: StoredJob,
  attempt: AmendedAttempt,
  by: Decision,
  cause: Cause
) {
  const old = [...job.standingAttempts, ...job.voidAttempts].find(
    ({ id }) => id === attempt.id
  );
  const facts = {
    standingAttempts: without(job.standingAttempts, attempt),
    voidAttempts: without(job.voidAttempts, attempt),
  };
  facts[attempt.isVoid ? 'voidAttempts' : 'standingAttempts'].push({
    ...(await standingOf(trx, attempt, job)),
    isSetAside: old?.isSetAside,
    ...(old?.outcome === attempt.outcome && {
      mailWithinDays: old.mailWithinDays,
    }),
  });
  return saveJob(trx, job, by, { facts, ...cause });
}

export const removeFromJob = (
  trx: Db,
  job: StoredJob,
  attempt: Attempt,
  by: Decision,
  cause: Cause
) =>
  saveJob(trx, job, by, {
    facts: { standingAttempts: without(job.standingAttempts, attempt) },
    ...cause,
  });
