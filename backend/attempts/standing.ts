import {
  type Attempt,
  type RuleSnapshot,
  type StandingAttempt,
  addressOfAttempt,
  applyAmendments,
  findAddress,
  isService,
  rulesAt,
  toStandingAttempt,
} from '@psf/core';

import type { Db } from '../db';
import { zoneOffsetsAround } from '../geocoding';
import type { StoredJob } from '../jobs/rows';
import { listRules } from '../rules/queries';

/** The job's own copy of the address, where it has one: the office keeps that right. */
function placeOf(attempt: Attempt, job: StoredJob) {
  const recorded = addressOfAttempt(attempt);
  return recorded && (findAddress(job, recorded) ?? recorded);
}

/**
 * The rules that the phone had, and those that the office has now: a phone may
 * be a day behind, or too old to know of mailing. Takes an attempt as amended.
 */
export async function rulesOfAttempt(
  db: Db,
  attempt: Attempt,
  job: StoredJob
): Promise<RuleSnapshot[]> {
  const wasMoved = attempt.amendments?.some(({ kind }) => kind === 'move');
  const recorded = wasMoved || attempt.filing ? [] : attempt.basis?.rules;
  const current = rulesAt(
    await listRules(db),
    job,
    placeOf(attempt, job) ?? job
  );
  return [...(recorded ?? []), ...current];
}

/** Takes an attempt as amended. */
export function summarize(
  attempt: Attempt,
  job: StoredJob,
  rules: RuleSnapshot[]
) {
  const recorded = addressOfAttempt(attempt);
  const { timeZone = 'UTC' } = (recorded && findAddress(job, recorded)) ?? job;
  const offsets = recorded?.zoneOffsets
    ? undefined
    : zoneOffsetsAround(timeZone, attempt.attemptedAt);
  return toStandingAttempt(attempt, rules, offsets);
}

/** What a job keeps of one of its attempts. Null for a void one. */
export async function standingOf(
  db: Db,
  original: Attempt,
  job: StoredJob
): Promise<StandingAttempt | null> {
  const attempt = applyAmendments(original);
  if (attempt.isVoid) return null;
  const rules = isService(attempt)
    ? await rulesOfAttempt(db, attempt, job)
    : [];
  return summarize(attempt, job, rules);
}
