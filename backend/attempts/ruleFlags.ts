// The flags that the form would raise. A program, or an old app, may send none.
import {
  type AmendedAttempt,
  type Attempt,
  type FormPlan,
  type RecipientKind,
  addressOfAttempt,
  answersOf,
  applyAmendments,
  findAccountWarnings,
  findDistanceWarnings,
  isSameTime,
  isService,
  isVisitOf,
  papersOfAttempt,
  planForm,
} from '@psf/core';

import type { Db } from '../db';
import type { StoredJob } from '../jobs/rows';
import { doorTimeOf, listRulesOf } from './standing';

function warningFlags(
  attempt: AmendedAttempt,
  job: StoredJob,
  plan: FormPlan,
  recipientKind: RecipientKind
) {
  const { recipientName } = papersOfAttempt(attempt, job);
  const account = {
    outcome: attempt.outcome,
    attemptedAt: doorTimeOf(attempt, job),
    answers: answersOf(attempt),
    jobVisits: job.visits.filter((it) => !isVisitOf(it, attempt)),
    basis: { recipientName, recipientKind },
  };
  const address = addressOfAttempt(attempt);
  const isMeasured = address && !attempt.flags.includes('noDoorAccess');
  const warnings = [
    ...(isMeasured ? findDistanceWarnings(attempt, address, plan) : []),
    ...findAccountWarnings(account, plan),
  ];
  return [...new Set<string>(warnings.map(({ flag }) => flag))];
}

/** The rules that an attempt, as amended, breaks on this job. */
export async function ruleFlagsOf(
  db: Db,
  attempt: AmendedAttempt,
  job: StoredJob
) {
  const rules = await listRulesOf(db, attempt, job);
  const { recipientKind } = job;
  const plan = planForm({ rules, recipientKind }, attempt.outcome);
  return warningFlags(attempt, job, plan, recipientKind);
}

/** Apps up to 1.1.0 refuse a reply with any of these, and would send the attempt for ever. */
const UNKNOWN_TO_FIRST_APPS = ['diligenceShort', 'answeredNo', 'nameDiffers'];

/** The flags that this attempt is not given, whatever its rules say. */
function withheldFlags({ basis }: Attempt, isResent: boolean) {
  // The visits before it may be on a phone that has yet to send them again.
  if (isResent) return ['diligenceShort'];
  return basis && basis.caseNumber === undefined ? UNKNOWN_TO_FIRST_APPS : [];
}

/**
 * An attempt is judged by the rules in its snapshot, as its form was, and that
 * takes no query. The office's rules judge one that has none for this job.
 */
export async function withArrivalFlags(
  db: Db,
  attempt: Attempt,
  job: StoredJob,
  { isResent = false }
): Promise<Attempt> {
  const { outcome, accuracyM, fixAt, attemptedAt } = attempt;
  const basis = attempt.filing ? null : attempt.basis;
  const rules = basis?.rules ?? (await listRulesOf(db, attempt, job));
  const recipientKind = basis?.recipientKind ?? job.recipientKind;
  const plan = planForm({ rules, recipientKind }, outcome);
  const flags = warningFlags(
    applyAmendments(attempt),
    job,
    plan,
    recipientKind
  );
  if ((accuracyM ?? 0) > plan.maxAccuracyM.value) flags.push('lowAccuracy');
  if (fixAt && !isSameTime(fixAt, attemptedAt)) flags.push('staleFix');
  // It closes its job again, though the restore may have taken its void or its move.
  if (isResent && isService(attempt)) flags.push('sentAfterRestore');
  const notRaised = [...attempt.flags, ...withheldFlags(attempt, isResent)];
  const raisedFlags = flags.filter((flag) => !notRaised.includes(flag));
  if (raisedFlags.length === 0) return attempt;
  return { ...attempt, flags: [...attempt.flags, ...raisedFlags], raisedFlags };
}
