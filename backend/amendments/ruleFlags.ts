import {
  type AmendedAttempt,
  addressOfAttempt,
  answersOf,
  findAccountWarnings,
  findDistanceWarnings,
  isVisitOf,
  papersOfAttempt,
  planForm,
} from '@psf/core';

import { doorTimeOf, listRulesOf } from '../attempts/standing';
import type { Db } from '../db';
import type { StoredJob } from '../jobs/rows';

/** The flags that the form would raise for an attempt, as amended, on this job. */
export async function ruleFlagsOf(
  db: Db,
  attempt: AmendedAttempt,
  job: StoredJob
) {
  const rules = await listRulesOf(db, attempt, job);
  const { recipientKind } = job;
  const { recipientName } = papersOfAttempt(attempt, job);
  const account = {
    outcome: attempt.outcome,
    attemptedAt: doorTimeOf(attempt, job),
    answers: answersOf(attempt),
    jobVisits: job.visits.filter((it) => !isVisitOf(it, attempt)),
    basis: { recipientName, recipientKind },
  };
  const plan = planForm({ rules, recipientKind }, attempt.outcome);
  const address = addressOfAttempt(attempt);
  const isMeasured = address && !attempt.flags.includes('noDoorAccess');
  const warnings = [
    ...(isMeasured ? findDistanceWarnings(attempt, address, plan) : []),
    ...findAccountWarnings(account, plan),
  ];
  return [...new Set<string>(warnings.map(({ flag }) => flag))];
}
