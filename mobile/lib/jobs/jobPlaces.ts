// A job's addresses as this phone knows them, with any that were typed at the
// door and are not sent yet.
import { t } from 'i18next';

import {
  type AttemptAddress,
  type JobAddresses,
  type JobVisit,
  addressText,
  addressesOf,
  findAddress,
  isVisitOf,
  sameAddress,
  stampInZone,
  zoneOf,
} from '@psf/core';

import type { LocalAttempt } from '@/lib/outbox/types';
import { addressKindText } from '@/lib/utils/addressText';

const MAIN_KEY = 'main';

export interface JobPlace {
  key: string;
  address: AttemptAddress;
  origin: 'main' | 'other' | 'unsent';
  isRuledOut: boolean;
}

/** Those still to try come first, in the job's order. */
export function placesOf(
  job: JobAddresses,
  doorAddresses: readonly AttemptAddress[]
): JobPlace[] {
  const listed = addressesOf(job).map((address): JobPlace => ({
    key: address.id ?? MAIN_KEY,
    address,
    origin: address.id === null ? 'main' : 'other',
    isRuledOut: address.isRuledOut,
  }));
  const unsent = doorAddresses.map((address): JobPlace => ({
    key: addressText(address),
    address,
    origin: 'unsent',
    isRuledOut: false,
  }));
  return [...listed, ...unsent].sort(
    (a, b) => Number(a.isRuledOut) - Number(b.isRuledOut)
  );
}

/** Apart from the places, so that a new visit redraws only what shows visits. */
export const visitsAt = (
  { key, address, origin }: JobPlace,
  visits: readonly JobVisit[],
  local: readonly LocalAttempt[]
) =>
  visits.filter((visit) => {
    const { addressId } = visit;
    if (origin !== 'unsent') {
      return (addressId === null ? MAIN_KEY : addressId) === key;
    }
    // Until the job lists an address, only the attempt says that a visit was there.
    const basis = local.find((it) => isVisitOf(visit, it))?.content?.form.basis;
    return basis !== undefined && sameAddress(basis, address);
  });

/** If all are ruled out, every one, as for the job's diligence. */
export const placesToTry = (places: JobPlace[]) =>
  places.filter(({ isRuledOut }) => isRuledOut === places[0]?.isRuledOut);

/** The one address to name for a job, and a word on the others. */
export function headlineOf(places: JobPlace[]) {
  const [first, ...others] = placesToTry(places);
  if (!first) throw new Error('A job has a main address');
  const { address, isRuledOut } = first;
  const { addressKind = 'home', addressLine, city, state, postcode } = address;
  const words = { address: addressLine, count: others.length };

  let street = addressLine;
  if (isRuledOut) street = t('jobs.address.ruledOut', words);
  else if (addressKind === 'work') {
    const kind = addressKindText(addressKind);
    street = t('jobs.address.withKind', { ...words, kind });
  }
  const more =
    others.length === 0
      ? ''
      : t(isRuledOut ? 'jobs.address.allRuledOut' : 'jobs.address.more', words);
  const town = addressText({ city, state, postcode });
  return {
    address,
    isRuledOut,
    text: `${street}, ${town}`,
    street,
    town,
    more,
  };
}

export type Headline = ReturnType<typeof headlineOf>;

/** The job at what was its main address, which may since have become another. */
export const atFormerMain = <After extends JobAddresses>(
  before: JobAddresses,
  after: After
) => ({ ...after, ...findAddress(after, before) });

/**
 * Those that were to be tried and have been ruled out, changed or removed. A new
 * main address is left out, because `findJobChanges` reports it.
 */
export const droppedAddresses = (before: JobAddresses, after: JobAddresses) =>
  addressesOf(before).filter((address) => {
    const now = findAddress(after, address);
    return !address.isRuledOut && (now?.isRuledOut ?? address.id !== null);
  });

/** Whether the clocks at these doors and on this device do not all agree. */
export function haveOtherClocks(places: JobPlace[], now: number) {
  const ownOffset = zoneOf(stampInZone(now, undefined));
  return places.some(
    ({ address }) => zoneOf(stampInZone(now, address.zoneOffsets)) !== ownOffset
  );
}
