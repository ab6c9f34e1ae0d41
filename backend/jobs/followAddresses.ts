// A job knows each attempt's address by its words, which an edit can change.
import {
  type Address,
  type JobAddress,
  type JobAddresses,
  type StandingAttempt,
  addressesOf,
  findAddress,
  mainAddressOf,
  sameAddress,
} from '@psf/core';

import { isSameLine } from '../geocoding';

/** One door, though its street is abbreviated or its city or ZIP code put right. */
export const isRespelled = (old: Address, now: Address) =>
  isSameLine(old.addressLine, now.addressLine) &&
  [{ city: old.city }, { postcode: old.postcode }].some((part) =>
    sameAddress(old, { ...now, addressLine: old.addressLine, ...part })
  );

/** To keep a server's fix under other words is to say that they mean that place. */
const keepsFix = (old: JobAddress, now: JobAddress) =>
  old.pinSource === 'visit' && old.lat === now.lat && old.lon === now.lon;

function keptOf({ lat, lon, pinSource, ...address }: JobAddress) {
  const { addressLine, city, state, postcode, addressKind, isRuledOut } =
    address;
  const words = { addressLine, city, state, postcode };
  return { ...words, addressKind, isRuledOut, pin: { lat, lon, pinSource } };
}

/**
 * Gives each attempt the job's copy of its address after an edit. One that the
 * edit removes stays as it last was, for `visitsOf` to judge.
 */
export function followAddresses(
  before: JobAddresses,
  after: JobAddresses,
  attempts: StandingAttempt[]
) {
  const added = addressesOf(after).filter((it) => !findAddress(before, it));
  const successorOf = (old: JobAddress) =>
    findAddress(after, old) ??
    added.find((it) => keepsFix(old, it)) ??
    addressesOf(after).find((it) => isRespelled(old, it)) ??
    old;

  return attempts.map((attempt) => {
    const old = attempt.address
      ? findAddress(before, attempt.address)
      : mainAddressOf(before);
    if (!old) return attempt;
    return { ...attempt, address: keptOf(successorOf(old)) };
  });
}
