// What a job keeps of an attempt. Each function takes the attempt as amended.
import {
  type Address,
  type Attempt,
  type RuleSnapshot,
  addressOfAttempt,
  findAddress,
  isService,
  pointOf,
  rulesOfAttempt,
  toStandingAttempt,
  toZone,
  wasAddedAtTheDoor,
  zoneGroupOf,
} from '@psf/core';

import type { Db } from '../db';
import { timeZoneAt, zoneOffsetsAround } from '../geocoding';
import { canonicalDoorAddress } from '../jobs/addressInput';
import type { StoredJob } from '../jobs/rows';
import { listRules } from '../rules/queries';

/** The attempt, with its address in the words by which the job knows it. */
function asKnownTo(job: StoredJob, attempt: Attempt): Attempt {
  const recorded = addressOfAttempt(attempt);
  if (!recorded) return attempt;
  const words =
    job.standingAttempts.find(({ id }) => id === attempt.id)?.address ??
    (wasAddedAtTheDoor(recorded) ? canonicalDoorAddress(recorded) : null);
  return words ? { ...attempt, address: { ...recorded, ...words } } : attempt;
}

/** For an attempt whose address is corrected: the job's words are for the old one. */
export const withoutAttempt = (
  job: StoredJob,
  attempt: Attempt
): StoredJob => ({
  ...job,
  standingAttempts: job.standingAttempts.filter(({ id }) => id !== attempt.id),
});

/** The words of the address at which the attempt was made, with the office's respelling. */
export const knownAddressOf = (attempt: Attempt, job: StoredJob): Address =>
  job.standingAttempts.find(({ id }) => id === attempt.id)?.address ??
  addressOfAttempt(attempt) ??
  job;

/** Of a door that the job no longer has. The job may now be in another zone. */
function formerZoneOf(attempt: Attempt, job: StoredJob) {
  const recorded = addressOfAttempt(attempt);
  if (recorded?.timeZone && zoneGroupOf(recorded.timeZone)) {
    return recorded.timeZone;
  }
  const point = pointOf(recorded ?? {}) ?? pointOf(attempt);
  return point ? timeZoneAt(point) : job.timeZone;
}

/**
 * The offsets that the attempt recorded, unless its time is before their span,
 * or they are a phone's guess for an address that was typed at the door.
 */
export function doorOffsetsOf(attempt: Attempt, job: StoredJob) {
  const { attemptedAt } = attempt;
  const recorded = addressOfAttempt(asKnownTo(job, attempt));
  const zoneOffsets = recorded?.zoneOffsets ?? [];
  const isSpanned = zoneOffsets.some(
    (it) => it.from <= Date.parse(attemptedAt)
  );
  if (recorded && isSpanned && !wasAddedAtTheDoor(recorded)) return zoneOffsets;
  const onJob = findAddress(job, recorded ?? knownAddressOf(attempt, job));
  if (isSpanned && !onJob) return zoneOffsets;
  const zone = onJob ? onJob.timeZone : formerZoneOf(attempt, job);
  return zoneOffsetsAround(zone ?? 'UTC', attemptedAt);
}

export const doorTimeOf = (attempt: Attempt, job: StoredJob) =>
  toZone(attempt.attemptedAt, doorOffsetsOf(attempt, job));

export const summarize = (
  attempt: Attempt,
  job: StoredJob,
  rules: RuleSnapshot[] = []
) => ({
  ...toStandingAttempt(asKnownTo(job, attempt), rules),
  attemptedAt: doorTimeOf(attempt, job),
});

export const listRulesOf = async (db: Db, attempt: Attempt, job: StoredJob) =>
  rulesOfAttempt(asKnownTo(job, attempt), job, await listRules(db));

/** Only a service needs the rules, for its mailing. */
export const standingOf = async (db: Db, attempt: Attempt, job: StoredJob) =>
  summarize(
    attempt,
    job,
    isService(attempt) ? await listRulesOf(db, attempt, job) : []
  );
