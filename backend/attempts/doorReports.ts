// What an attempt can add to its job: an address, and a hazard. Neither is ever
// a reason to refuse the attempt, which keeps its own copy of both.
import { randomUUID } from 'node:crypto';

import {
  type Address,
  type Attempt,
  type AttemptAddress,
  LIMITS,
  type OtherAddress,
  type Pin,
  addressOfAttempt,
  findAddress,
  goodFixOf,
  pointOf,
  wasAddedAtTheDoor,
  withHazard,
} from '@psf/core';

import type { Db } from '../db';
import { findCounty, findPin, timeZoneAt } from '../geocoding';
import { nullIfInvalid } from '../http/errors';
import { canonicalDoorAddress } from '../jobs/addressInput';
import type { JobFields, StoredJob } from '../jobs/rows';

/** An imported door, else a good fix, else the ZIP code's centre, else any fix. */
async function choosePin(db: Db, address: Address, attempt: Attempt) {
  const geocoded = await nullIfInvalid(() => findPin(db, address));
  const position = pointOf(attempt);
  const visited: Pin | null = position && { ...position, pinSource: 'visit' };
  if (geocoded?.pinSource === 'zip' && goodFixOf(attempt)) return visited;
  return geocoded ?? visited;
}

async function toOtherAddress(
  db: Db,
  job: StoredJob,
  typed: AttemptAddress,
  attempt: Attempt
): Promise<OtherAddress | null> {
  const address = canonicalDoorAddress(typed);
  if (!address || findAddress(job, address)) return null;
  const pin = await choosePin(db, address, attempt);
  if (!pin) return null;
  const { addressId, county = '' } = typed;
  const isIdFree = job.otherAddresses.every(({ id }) => id !== addressId);
  return {
    id: (isIdFree && addressId) || randomUUID(),
    ...address,
    county: findCounty(address.state, county) ?? '',
    addressKind: typed.addressKind ?? 'other',
    isRuledOut: false,
    ...pin,
    timeZone: timeZoneAt(pin),
    timeZoneSource: 'pin',
  };
}

/** Takes an attempt as amended. Undefined if it adds nothing. */
export async function reportedFields(
  db: Db,
  job: StoredJob,
  attempt: Attempt
): Promise<Partial<JobFields> | undefined> {
  const typed = addressOfAttempt(attempt);
  const hasRoom = job.otherAddresses.length < LIMITS.otherAddresses;
  const added =
    typed && wasAddedAtTheDoor(typed) && hasRoom
      ? await toOtherAddress(db, job, typed, attempt)
      : null;
  // In a list that is full, the newest warnings matter most.
  const hazard = withHazard(job.hazard, attempt.hazard)
    .slice(-LIMITS.notesLength)
    .replace(/^[\s\udc00-\udfff]+/, '');
  if (!added && hazard === job.hazard) return undefined;
  const otherAddresses = [...job.otherAddresses, ...(added ? [added] : [])];
  return { hazard, otherAddresses };
}
