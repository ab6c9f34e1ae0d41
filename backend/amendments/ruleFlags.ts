import {
  type Attempt,
  answersOf,
  findAccountWarnings,
  planForm,
} from '@psf/core';

import { doorTimeOf, rulesOfAttempt } from '../attempts/standing';
import type { Db } from '../db';
import type { StoredJob } from '../jobs/rows';

/** The flags that the form would raise for an attempt, as amended, on this job. */
export async function ruleFlagsOf(db: Db, attempt: Attempt, job: StoredJob) {
  const rules = await rulesOfAttempt(db, attempt, job);
  const { recipientName, recipientKind } = job;
  const account = {
    outcome: attempt.outcome,
    attemptedAt: doorTimeOf(attempt, job),
    answers: answersOf(attempt),
    jobVisits: job.visits.filter(({ id }) => id !== attempt.id),
    basis: { recipientName, recipientKind },
  };
  const plan = planForm({ rules, recipientKind }, attempt.outcome);
  const flags = findAccountWarnings(account, plan).map(({ flag }) => flag);
  return [...new Set<string>(flags)];
}
