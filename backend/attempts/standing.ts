// What a job keeps of an attempt. Each function takes the attempt as amended.
import {
  type Attempt,
  type RuleSnapshot,
  addressOfAttempt,
  findAddress,
  isService,
  rulesOfAttempt,
  toStandingAttempt,
  toZone,
  wasAddedAtTheDoor,
} from '@psf/core';

import type { Db } from '../db';
import { zoneOffsetsAround } from '../geocoding';
import type { StoredJob } from '../jobs/rows';
import { listRules } from '../rules/queries';

/** A phone can only guess the zone of an address that was typed at the door. */
function doorOffsetsOf(attempt: Attempt, job: StoredJob) {
  const recorded = addressOfAttempt(attempt);
  const own = recorded?.zoneOffsets?.length ? recorded.zoneOffsets : null;
  if (recorded && own && !wasAddedAtTheDoor(recorded)) return own;
  const onJob = recorded && findAddress(job, recorded);
  if (own && !onJob) return own;
  const { timeZone = 'UTC' } = onJob ?? job;
  return zoneOffsetsAround(timeZone, attempt.attemptedAt);
}

export const doorTimeOf = (attempt: Attempt, job: StoredJob) =>
  toZone(attempt.attemptedAt, doorOffsetsOf(attempt, job));

export const summarize = (
  attempt: Attempt,
  job: StoredJob,
  rules: RuleSnapshot[] = []
) => ({
  ...toStandingAttempt(attempt, rules),
  attemptedAt: doorTimeOf(attempt, job),
});

/** Only a service needs the rules, for its mailing. */
export const standingOf = async (db: Db, attempt: Attempt, job: StoredJob) =>
  summarize(
    attempt,
    job,
    isService(attempt) ? rulesOfAttempt(attempt, job, await listRules(db)) : []
  );
