// Keeps a job in step as attempts arrive on it, change, and leave it. Each
// function takes the attempt as amended.
import {
  type AmendedAttempt,
  type Attempt,
  type Decision,
  type StandingAttempt,
  applyAmendments,
  earliestFirst,
  isSameCounty,
  isService,
} from '@psf/core';

import type { Db } from '../db';
import type { StoredJob } from '../jobs/rows';
import { type JobUpdate, saveJob } from '../jobs/saveJob';
import { reportedFields } from './doorReports';
import { listAttemptsOfJob } from './queries';
import { standingOf, withoutAttempt } from './standing';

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

/** What the job keeps of the attempt, if it ever had it, and its lists without it. */
function takeOut({ standingAttempts, formerAttempts }: StoredJob, id: string) {
  const isOther = (attempt: StandingAttempt) => attempt.id !== id;
  return {
    old: [...standingAttempts, ...formerAttempts].find((it) => it.id === id),
    lists: {
      standingAttempts: standingAttempts.filter(isOther),
      formerAttempts: formerAttempts.filter(isOther),
    },
  };
}

/** A service that was set aside here is still so when it is moved back. */
export async function addToJob(
  trx: Db,
  job: StoredJob,
  attempt: Attempt,
  by: Decision,
  cause: Cause = {}
) {
  const fields = await reportedFields(trx, job, attempt);
  const { old, lists } = takeOut(job, attempt.id);
  lists.standingAttempts.push({
    ...old,
    ...(await standingOf(trx, attempt, { ...job, ...fields })),
  });
  const facts = { ...lists, hasAttempts: true };
  return saveJob(trx, job, by, { fields, facts, ...cause });
}

/** The addresses between which the attempt's last amendment corrected it, if it did. */
function lastAddressChange({ amendments = [] }: Attempt) {
  const last = amendments.at(-1);
  return last?.kind === 'correct'
    ? { from: last.replaced.address, to: last.changes.address }
    : {};
}

/**
 * Only what an amendment changes is worked out again. A service that was set
 * aside stays so, and no later rule or zone applies to it.
 */
export async function updateOnJob(
  trx: Db,
  job: StoredJob,
  attempt: AmendedAttempt,
  by: Decision,
  cause: Cause
) {
  const { from = job, to } = lastAddressChange(attempt);
  const knownTo = to ? withoutAttempt(job, attempt) : job;
  const now = await standingOf(trx, attempt, knownTo);
  const { old = now, lists } = takeOut(job, attempt.id);
  const { outcome, isWrongAddress, mailWithinDays, attemptedAt, address } = now;
  lists[attempt.isVoid ? 'formerAttempts' : 'standingAttempts'].push({
    ...old,
    isWrongAddress,
    ...(outcome !== old.outcome && { outcome, mailWithinDays }),
    ...(earliestFirst(now, old) !== 0 && { attemptedAt }),
    ...(to && { address, attemptedAt }),
    ...(to && !isSameCounty(from, to) && { mailWithinDays }),
  });
  return saveJob(trx, job, by, { facts: lists, ...cause });
}

export function removeFromJob(
  trx: Db,
  job: StoredJob,
  attempt: Attempt,
  by: Decision,
  cause: Cause
) {
  const { old, lists } = takeOut(job, attempt.id);
  if (old) lists.formerAttempts.push(old);
  return saveJob(trx, job, by, { facts: lists, ...cause });
}
