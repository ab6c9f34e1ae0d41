// An amendment stands beside its attempt. Nothing here rewrites a record.
import { randomUUID } from 'node:crypto';

import {
  type AmendedAttempt,
  type AmendmentContent,
  type AmendmentInput,
  type Attempt,
  type AttemptReceipt,
  type Decision,
  type User,
  applyAmendments,
} from '@psf/core';

import { seenBy } from '../attempts/amendmentsSeenBy';
import { addToJob, removeFromJob, updateOnJob } from '../attempts/jobEffects';
import { findAttempt, lockAttempt, saveAmendments } from '../attempts/queries';
import { type Db, inTransaction } from '../db';
import type { Created } from '../http/edits';
import { invalid, notFound } from '../http/errors';
import { decisionBy } from '../jobs/events';
import { lockStoredJobs } from '../jobs/queries';
import type { StoredJob } from '../jobs/rows';
import { progressFor } from '../jobs/saveJob';
import { requireJobReader } from '../jobs/service';
import {
  hasAuthorRights,
  isRepeat,
  requireAmendable,
  requireAmender,
} from './checks';
import { planCorrection } from './correct';
import { planMove } from './move';

export async function readAttempt(db: Db, caller: User, id: string) {
  const original = await findAttempt(db, id);
  if (!original) throw notFound('attempt');
  const attempt = applyAmendments(original);
  if (!(await hasAuthorRights(db, caller, attempt))) {
    await requireJobReader(db, caller, attempt.jobId);
  }
  return seenBy(caller)(original);
}

/** The job that the attempt is on, and the one that it will be on. */
type Jobs = Record<'from' | 'to', StoredJob>;

async function lockJobs(trx: Db, fromId: string, toId = fromId): Promise<Jobs> {
  const jobs = await lockStoredJobs(trx, [fromId, toId]);
  const [from, to] = [fromId, toId].map((id) =>
    jobs.find((it) => it.id === id)
  );
  if (!from || !to || to.status === 'deleted') {
    throw invalid({ jobId: 'No such job' });
  }
  return { from, to };
}

async function plan(
  trx: Db,
  caller: User,
  attempt: AmendedAttempt,
  jobs: Jobs,
  input: AmendmentInput
): Promise<AmendmentContent> {
  const { kind, changes } = input;
  if (kind === 'correct') {
    return planCorrection(trx, caller, attempt, jobs.to, changes);
  }
  if (kind !== 'move') return { kind };
  if (jobs.from.id === jobs.to.id) {
    throw invalid({ jobId: 'The attempt is already on this job' });
  }
  return planMove(trx, attempt, jobs, input);
}

async function append(
  trx: Db,
  caller: User,
  by: Decision,
  original: Attempt,
  jobs: Jobs,
  input: AmendmentInput
) {
  const attempt = applyAmendments(original);
  requireAmendable(attempt, input);
  const reason = input.reason?.trim() ?? '';
  const amendment = {
    id: input.id ?? randomUUID(),
    ...(await plan(trx, caller, attempt, jobs, input)),
    reason,
    ...by,
  };
  const amendments = [...(original.amendments ?? []), amendment];
  const amended = { ...original, amendments };
  await saveAmendments(trx, amended, jobs.to);

  const why = {
    cause: { kind: 'amended' as const, attemptId: original.id, amendment },
    reason,
  };
  const now = applyAmendments(amended);
  if (input.kind !== 'move') {
    return { amended, job: await updateOnJob(trx, jobs.to, now, by, why) };
  }
  await removeFromJob(trx, jobs.from, now, by, why);
  return { amended, job: await addToJob(trx, jobs.to, now, by, why) };
}

/** The receipt's `job` is the one that the attempt is then on. */
export const amendAttempt = (
  db: Db,
  caller: User,
  attemptId: string,
  input: AmendmentInput,
  at?: Date
) =>
  inTransaction(db, async (trx): Promise<Created<AttemptReceipt>> => {
    const original = await lockAttempt(trx, attemptId);
    if (!original) throw notFound('attempt');
    const attempt = applyAmendments(original);
    await requireAmender(trx, caller, attempt, input);
    const isNew = !isRepeat(original, caller, input);
    const jobs = await lockJobs(
      trx,
      attempt.jobId,
      isNew ? input.jobId : undefined
    );
    const { amended, job } = isNew
      ? await append(trx, caller, decisionBy(caller, at), original, jobs, input)
      : { amended: original, job: jobs.to };
    return { record: { ...amended, job: progressFor(caller, job) }, isNew };
  });
