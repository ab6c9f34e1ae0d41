import {
  type Attempt,
  type AttemptInput,
  CLOCK_TOLERANCE_MS,
  type Decision,
  type Flag,
  type JobAddress,
  type MissingPhoto,
  type User,
  completeAttemptInput,
  distanceIfKnown,
  findAddress,
  nearestAddress,
  pointOf,
  sameWords,
  snapshotOfAddress,
  wasAddedAtTheDoor,
} from '@psf/core';

import { zoneOffsetsAround } from '../geocoding';
import { matchesStored } from '../http/edits';
import type { StoredJob } from '../jobs/rows';

export interface AttemptUpload {
  user: Pick<User, 'id' | 'name'> & Partial<Pick<User, 'role'>>;
  input: AttemptInput;
  /** The sender's clock, if the request gave it. */
  sentAt?: string;
  receivedAt: Date;
  /** Photos that nobody has any more. The attempt is stored without them. */
  missingPhotos?: MissingPhoto[];
  /** A restore took it, and its phone has sent it again. */
  isResent?: boolean;
  /** Set when a coordinator files the attempt after review. */
  filing?: Decision;
}

interface Destination {
  job: StoredJob;
  /** Whether the job was closed in a way that this attempt conflicts with. */
  isClosed: boolean;
}

/** The flags that the backend adds, each with the test that raises it. */
const BACKEND_FLAGS = {
  clockSkew({ input, sentAt, receivedAt }) {
    const msAhead = (time = '') => Date.parse(time) - receivedAt.getTime();
    return (
      Math.abs(msAhead(sentAt)) > CLOCK_TOLERANCE_MS ||
      msAhead(input.attemptedAt) > CLOCK_TOLERANCE_MS
    );
  },
  photoMissing: ({ missingPhotos = [] }) => missingPhotos.length > 0,
  jobClosed: (_upload, { isClosed }) => isClosed,
  jobChanged({ input: { basis } }, { job }) {
    if (!basis) return false;
    return (
      !sameWords(basis.recipientName, job.recipientName) ||
      !(wasAddedAtTheDoor(basis) || findAddress(job, basis))
    );
  },
} satisfies {
  [Name in Flag]?: (upload: AttemptUpload, to: Destination) => boolean;
};

const submittedFields = ({ user, input }: AttemptUpload) => ({
  userId: user.id,
  ...completeAttemptInput(input),
});

/** One of a job's addresses, with its zone's offsets at the time of an attempt. */
export const snapshotAt = (address: JobAddress, attemptedAt: string) => ({
  ...snapshotOfAddress(address),
  zoneOffsets: zoneOffsetsAround(address.timeZone ?? 'UTC', attemptedAt),
});

/** The attempt as it is stored: what was submitted, and what the backend adds. */
export function buildRecord(upload: AttemptUpload, to: Destination): Attempt {
  const submitted = submittedFields(upload);
  const { missingPhotos = [], filing } = upload;
  const { basis, attemptedAt } = submitted;
  const address =
    basis ??
    snapshotAt(nearestAddress(to.job, pointOf(submitted)), attemptedAt);
  const addedFlags = Object.entries(BACKEND_FLAGS)
    .filter(([, applies]) => applies(upload, to))
    .map(([flag]) => flag);
  return {
    ...submitted,
    flags: [...new Set([...submitted.flags, ...addedFlags])],
    userName: upload.user.name,
    distanceM: distanceIfKnown(submitted, address),
    ...(!basis && { address }),
    receivedAt: upload.receivedAt.toISOString(),
    ...(missingPhotos.length > 0 && { missingPhotos }),
    ...(filing && { filing }),
  };
}

const withoutBackendFlags = (attempt: Attempt) => ({
  ...attempt,
  flags: attempt.flags.filter(
    (flag) => !(flag in BACKEND_FLAGS) && !attempt.raisedFlags?.includes(flag)
  ),
});

/**
 * Whether an upload repeats the stored attempt. A field that the stored copy
 * lacks is ignored, because an older backend dropped the fields it did not know.
 */
export function isReplayOf(upload: AttemptUpload, stored: Attempt) {
  const sent = { ...stored, ...submittedFields(upload) };
  return (
    // Either side can raise most flags, but one that a phone sent was stored.
    sent.flags.every((flag) => stored.flags.includes(flag)) &&
    matchesStored(withoutBackendFlags(sent), withoutBackendFlags(stored))
  );
}
