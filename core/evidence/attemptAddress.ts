import {
  type MaybePoint,
  distanceIfKnown,
  pointOf,
} from '../geography/distance';
import type { JobAddress } from '../jobs/address';
import {
  type JobAddresses,
  findAddress,
  nearestAddress,
} from '../jobs/addresses';
import type { AttemptAddress } from './basis';

interface Located<Address> {
  address?: Address | null;
  basis?: Address | null;
}

/**
 * Where an attempt was made. Apply its amendments first, since they can change
 * it. Null for one that a program sent to 1.3.0 or earlier with no snapshot.
 */
export const addressOfAttempt = <Address = AttemptAddress>({
  address,
  basis,
}: Located<Address>) => address ?? basis ?? null;

/** An address that a server typed at the door has no pin. */
export const wasAddedAtTheDoor = (address: Pick<AttemptAddress, 'lat'>) =>
  address.lat === null;

/**
 * Which address of the right job a misfiled attempt was made at. Null means that
 * the address that it recorded stands: it is the same, or nearer to its fix.
 */
export function likelyAddressOn(
  job: JobAddresses,
  attempt: MaybePoint & Located<AttemptAddress>
): JobAddress | null {
  const recorded = addressOfAttempt(attempt);
  const nearest = nearestAddress(job, pointOf(attempt));
  if (!recorded) return nearest;
  if (findAddress(job, recorded)) return null;
  const fromRecorded = distanceIfKnown(attempt, recorded);
  const fromNearest = distanceIfKnown(attempt, nearest);
  const isNearer =
    fromRecorded !== null && fromNearest !== null && fromNearest < fromRecorded;
  return isNearer ? nearest : null;
}
