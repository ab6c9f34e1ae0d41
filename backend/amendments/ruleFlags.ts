import {
  type Attempt,
  answersOf,
  findAccountWarnings,
  planForm,
  rulesOfAttempt,
} from '@psf/core';

import { doorTimeOf } from '../attempts/standing';
import type { Db } from '../db';
import type { StoredJob } from '../jobs/rows';
import { listRules } from '../rules/queries';

/** The flags that the form would raise for an attempt, as amended, on this job. */
export async function ruleFlagsOf(db: Db, attempt: Attempt, job: StoredJob) {
  const rules = rulesOfAttempt(attempt, job, await listRules(db));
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
