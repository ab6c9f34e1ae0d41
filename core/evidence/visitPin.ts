// When the place where a server stood can be an address's pin.
import { type InferType, object } from 'yup';

import { id } from '../common/primitives';
import { type Point, distanceBetween, pointOf } from '../geography/distance';
import { type PinSource, pinSchema } from '../jobs/address';
import { type JobAddresses, addressesOf, findAddress } from '../jobs/addresses';
import type { Job } from '../jobs/job';
import { isVisitOf } from '../jobs/progress';
import type { AmendedAttempt } from './applyAmendments';
import type { Attempt } from './attempt';
import { addressOfAttempt } from './attemptAddress';
import type { Flag } from './flags';

/** A fix that is any worse could be another house's. */
const PIN_ACCURACY_M = 100;

const DOUBTING_FLAGS: string[] = [
  'lowAccuracy',
  'staleFix',
  'mockLocation',
  'photoElsewhere',
  'noDoorAccess',
  'unsafePhoto',
] satisfies Flag[];

/** How far a fix must be from a pin, beyond its own error, to tell against it. */
const MARGIN_M: Record<PinSource, number> = {
  zip: -Infinity,
  range: 10,
  point: 50,
  manual: 50,
  visit: 50,
};

/** The attempt's position, if it is real, accurate, and known to be at the door. */
export function goodFixOf(
  attempt: Pick<Attempt, 'lat' | 'lon' | 'accuracyM'> &
    Partial<Pick<Attempt, 'flags'>>
): Point | null {
  const isGood =
    (attempt.accuracyM ?? Infinity) <= PIN_ACCURACY_M &&
    !attempt.flags?.some((flag) => DOUBTING_FLAGS.includes(flag));
  return isGood ? pointOf(attempt) : null;
}

type VisitedJob = JobAddresses & Pick<Job, 'id' | 'visits'>;

/** A job's visits follow an address that the office has respelled since. */
export function visitedAddressOf(job: VisitedJob, attempt: Attempt) {
  const visit = job.visits.find((it) => isVisitOf(it, attempt));
  if (visit) return addressesOf(job).find((it) => it.id === visit.addressId);
  const recorded = addressOfAttempt(attempt);
  return recorded ? findAddress(job, recorded) : undefined;
}

const toSixPlaces = (degrees: number) => Number(degrees.toFixed(6));

/**
 * The pin that an attempt vouches for. One that was too far from an exact pin, or
 * whose time was changed, as when it is written up at home, vouches for nothing
 * until a coordinator has reviewed it.
 */
export function pinOfVisit(attempt: AmendedAttempt): Point | null {
  const fix = goodFixOf(attempt);
  const isInDoubt =
    attempt.isVoid ||
    attempt.nonServiceReason === 'wrongAddress' ||
    (!attempt.isReviewed &&
      attempt.flags.some((flag) => flag === 'tooFar' || flag === 'timeEdited'));
  if (!fix || isInDoubt) return null;
  return { lat: toSixPlaces(fix.lat), lon: toSixPlaces(fix.lon) };
}

/** Null unless the attempt's position would be a better pin for its address. */
export function betterPinFrom(job: VisitedJob, attempt: AmendedAttempt) {
  const pin = pinOfVisit(attempt);
  if (!pin || attempt.jobId !== job.id) return null;
  const address = visitedAddressOf(job, attempt);
  if (!address || address.isRuledOut) return null;
  const movesM = distanceBetween(address, pin);
  const isBetter =
    movesM > (attempt.accuracyM ?? 0) + MARGIN_M[address.pinSource];
  return isBetter ? { address, pin, movesM } : null;
}

export const pinAdoptionSchema = object({
  attemptId: id().required(),
  /** The pin that the caller saw. */
  from: pinSchema.pick(['lat', 'lon']).required(),
});
export type PinAdoption = InferType<typeof pinAdoptionSchema>;
