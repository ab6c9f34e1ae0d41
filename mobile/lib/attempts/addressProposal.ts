// Which of a job's addresses a fix was taken at, and whether that is certain.
import {
  type Address,
  type Fix,
  distanceIfKnown,
  normalizedWords,
} from '@psf/core';

import type { DoorAddress } from '@/lib/session/jobStanding';

/** An address that the form offers. An `unsent` one was typed for another attempt. */
export interface ListedAddress extends DoorAddress {
  status: 'toTry' | 'ruledOut' | 'unsent' | 'removed';
}

export type Doubt = 'noFix' | 'equallyNear' | 'roughPin' | 'ruledOut';

export interface Proposal {
  /** The likeliest, even when there is a doubt. */
  address: ListedAddress;
  doubt: Doubt | null;
  isAtPin: boolean;
}

/** How far from the door each kind of pin can be. */
const PIN_ERROR_M = { manual: 15, point: 15, visit: 50, range: 75, zip: 8000 };
/** Takes in the curb and the parking lot. */
const AT_THE_PIN_M = 150;
/** Another address must be this many times as far to be left out. */
const CLEARLY_FARTHER = 1.5;

const COMPASS_WORD = /^([nsew]|[ns][ew]|north|south|east|west)$/;

const buildingOf = ({ addressLine }: Pick<Address, 'addressLine'>) =>
  normalizedWords(addressLine)
    .filter((word) => !COMPASS_WORD.test(word))
    .slice(0, 2);

/** By number and street name, so a unit or "St" for "Street" makes no difference. */
export function isSameBuilding(a: Pick<Address, 'addressLine'>, b: Address) {
  const words = buildingOf(a);
  return words.length === 2 && words.join() === buildingOf(b).join();
}

/** A good fix stands in for the pin that an unsent address will get from it. */
const pinOf = ({ seenAt, ...address }: ListedAddress) =>
  seenAt && seenAt.accuracyM <= PIN_ERROR_M.visit
    ? { ...seenAt, pinSource: 'visit' as const }
    : address;

function measure(address: ListedAddress, fix: Fix) {
  const pin = pinOf(address);
  const { pinSource } = pin;
  const metres = distanceIfKnown(fix, pin) ?? Number.MAX_VALUE;
  const errorM = pinSource ? PIN_ERROR_M[pinSource] : Infinity;
  const isRough = pinSource === null || pinSource === 'zip';
  const isAtPin = !isRough && metres + fix.accuracyM <= AT_THE_PIN_M + errorM;
  return { address, metres, errorM, isRough, isAtPin };
}

/** `addresses` has those still to try first. Null if it is empty. */
export function proposeAddress(
  addresses: readonly ListedAddress[],
  fix: Fix | null
): Proposal | null {
  const [first] = addresses;
  if (!first) return null;
  if (!fix) {
    const doubt = addresses.length > 1 ? 'noFix' : null;
    return { address: first, doubt, isAtPin: false };
  }

  const measured = addresses
    .map((address) => measure(address, fix))
    .sort((a, b) => a.metres - b.metres);
  const best = measured.find((it) => it.isAtPin) ?? measured[0];
  if (!best) return null;
  const { address, isAtPin } = best;
  const reachM =
    best.metres * CLEARLY_FARTHER + best.errorM + 2 * fix.accuracyM;
  const rivals = measured.filter((other) => {
    if (other === best) return false;
    // At one exact pin, an address with none is a rival only as another unit.
    return isAtPin && other.isRough
      ? isSameBuilding(other.address, address)
      : other.metres - other.errorM <= reachM;
  });

  if (rivals.length > 0) {
    const isRough = [best, ...rivals].some((it) => it.isRough);
    return { address, isAtPin, doubt: isRough ? 'roughPin' : 'equallyNear' };
  }
  const isUnlikely =
    address.status === 'ruledOut' && !isAtPin && addresses.length > 1;
  return { address, isAtPin, doubt: isUnlikely ? 'ruledOut' : null };
}

/** Even allowing for the errors of the fix and of each pin. */
export const isFarFromAll = (addresses: readonly ListedAddress[], fix: Fix) =>
  addresses
    .filter((address) => pinOf(address).pinSource !== null)
    .map((address) => measure(address, fix))
    .every((it) => it.metres - fix.accuracyM > AT_THE_PIN_M + it.errorM);
