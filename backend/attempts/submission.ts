import {
  type Address,
  type Attempt,
  type AttemptInput,
  type Flag,
  type Point,
  type User,
  distanceBetween,
} from '@psf/core';

import type { JobsTable } from '../db/tables';
import { HttpError } from '../http/errors';
import { sameAddress, sameWords } from '../places/pins';
import { sha256Of } from '../sha256';

const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

export interface Arrival {
  user: User;
  input: AttemptInput;
  /** The sender's clock, if it told us. */
  sentAt?: string;
  receivedAt?: number;
}

/** An arrival, with what can be worked out before any lock is taken. */
export function submissionOf({
  user,
  input,
  sentAt,
  receivedAt = Date.now(),
}: Arrival) {
  if ((input.userId ?? user.id) !== user.id) {
    throw new HttpError('forbidden', 'This attempt was made by another user.');
  }
  // Stored digests depend on this order: add a field only when it is present.
  const fields = {
    id: input.id,
    jobId: input.jobId,
    userId: user.id,
    outcome: input.outcome,
    nonServiceReason: input.nonServiceReason ?? null,
    attemptedAt: input.attemptedAt,
    lat: input.lat,
    lon: input.lon,
    accuracyM: input.accuracyM,
    personServed: input.personServed ?? null,
    description: input.description ?? null,
    notes: input.notes ?? '',
    details: input.details ?? [],
    photoIds: input.photoIds,
    fixAt: input.fixAt ?? null,
    flags: input.flags ?? [],
    basis: input.basis ?? null,
    createdAt: input.createdAt,
  };
  const lead = (stamp = '') => Date.parse(stamp) - receivedAt;
  return {
    fields,
    digest: sha256Of(JSON.stringify(fields)),
    userName: user.name,
    receivedAt,
    isClockOff:
      Math.abs(lead(sentAt)) > CLOCK_TOLERANCE_MS ||
      lead(input.attemptedAt) > CLOCK_TOLERANCE_MS,
  };
}

export type Submission = ReturnType<typeof submissionOf>;

type JobNow = Address & Point & Pick<JobsTable, 'recipientName' | 'status'>;

/** The attempt as it is kept: what was submitted, and what the backend adds. */
export function recordOf(submission: Submission, job: JobNow): Attempt {
  const { fields, userName, receivedAt, isClockOff } = submission;
  const { basis } = fields;
  const flags: Flag[] = [...fields.flags];
  if (isClockOff) flags.push('clockSkew');
  if (job.status !== 'open') flags.push('jobClosed');
  if (
    basis &&
    !(
      sameWords(basis.recipientName, job.recipientName) &&
      sameAddress(basis, job)
    )
  ) {
    flags.push('jobChanged');
  }
  // Several times faster than a spread that adds fields.
  return Object.assign({}, fields, {
    flags,
    userName,
    distanceM: distanceBetween(fields, basis ?? job),
    receivedAt: new Date(receivedAt).toISOString(),
  });
}
