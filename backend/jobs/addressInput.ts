// Turns the addresses that a coordinator typed into ones with a pin and a zone.
import { randomUUID } from 'node:crypto';

import {
  type Address,
  type AddressFields,
  type AddressInput,
  type AddressKind,
  type JobAddresses,
  type OtherAddress,
  type OtherAddressInput,
  type Pin,
  addressesOf,
  findAddress,
  postcodeOrEmpty,
  sameAddress,
  withoutInvisibles,
} from '@psf/core';

import type { Db } from '../db';
import {
  canonicalCounty,
  canonicalState,
  findStateCode,
  requirePin,
  requireTimeZone,
  timeZoneAt,
} from '../geocoding';
import { invalid, renameFields } from '../http/errors';
import { collapseSpaces } from '../http/validation';
import { isRespelled } from './followAddresses';

/** The stored address that an input edits, and its job. A new one has neither. */
interface Edit {
  stored?: AddressFields;
  job?: JobAddresses;
}

/** In the one spelling that phones compare. */
export const canonicalAddress = (typed: Address): Address => ({
  addressLine: collapseSpaces(withoutInvisibles(typed.addressLine)),
  city: collapseSpaces(withoutInvisibles(typed.city)),
  state: canonicalState(typed.state),
  postcode: typed.postcode.replace(/\D/g, '').replace(/^\d{5}(?=\d)/, '$&-'),
});

const validPostcode = postcodeOrEmpty();

/** The same for what a server typed, with no bad ZIP code. Null if it has no state. */
export function canonicalDoorAddress(typed: Address) {
  if (!findStateCode(typed.state)) return null;
  const address = canonicalAddress(typed);
  const isValid = validPostcode.isValidSync(address.postcode);
  return isValid ? address : { ...address, postcode: '' };
}

/**
 * Coordinates make a manual pin, unless they only repeat one of the job's: a
 * server's fix stays theirs, and a geocoded pin is no choice. Nulls ask for
 * geocoding. Otherwise the pin stays for as long as the address does.
 */
async function choosePin(
  db: Db,
  { lat, lon }: AddressInput,
  address: Address,
  { stored, job }: Edit
): Promise<Pin> {
  const same = stored && sameAddress(stored, address) ? stored : undefined;
  if (lat != null || lon != null) {
    if (lat == null) throw invalid({ lat: 'Required with a longitude' });
    if (lon == null) throw invalid({ lon: 'Required with a latitude' });
    if (lat === 0 && lon === 0) throw invalid({ lat: '0,0 is not an address' });
    const known = [stored, ...(job && !same ? addressesOf(job) : [])];
    const { pinSource = 'manual' } =
      known.find((it) => it?.lat === lat && it.lon === lon) ?? {};
    if (pinSource === 'manual' || pinSource === 'visit') {
      return { lat, lon, pinSource };
    }
  }
  if (same && lat !== null) {
    return { lat: same.lat, lon: same.lon, pinSource: same.pinSource };
  }
  return requirePin(db, address);
}

/**
 * A named zone is the office's choice, unless it only repeats the old pin's.
 * Left out, the office's choice stays for as long as the address does.
 */
function chooseTimeZone(
  { timeZone, timeZoneSource }: AddressInput,
  place: Address & Pin,
  stored?: AddressFields
): Pick<AddressFields, 'timeZone' | 'timeZoneSource'> {
  const wasChosen = stored?.timeZoneSource === 'manual';
  const isChoice =
    wasChosen || timeZoneSource === 'manual' || timeZone !== stored?.timeZone;
  if (timeZone && isChoice) {
    return { timeZone: requireTimeZone(timeZone), timeZoneSource: 'manual' };
  }
  if (timeZone === undefined && wasChosen && sameAddress(stored, place)) {
    return { timeZone: stored.timeZone, timeZoneSource: 'manual' };
  }
  return { timeZone: timeZoneAt(place), timeZoneSource: 'pin' };
}

/** Only what the server did not know at the door may stay empty. */
function requireKnown(input: AddressInput, stored?: AddressFields) {
  for (const name of ['addressLine', 'city', 'postcode', 'county'] as const) {
    if (withoutInvisibles(input[name]).trim() === '' && stored?.[name] !== '') {
      throw invalid({ [name]: 'Required' });
    }
  }
}

/**
 * An input edits the address that it replaces, unless it only moves another of
 * the job's into that place, which then keeps its pin, zone and kind.
 */
function editedAddress(input: AddressInput, { stored, job }: Edit) {
  const moved = job && findAddress(job, canonicalAddress(input));
  return moved && (input.lat ?? moved.lat) === moved.lat ? moved : stored;
}

export async function resolveAddress(
  db: Db,
  input: AddressInput,
  edit: Edit,
  defaultKind: AddressKind
): Promise<AddressFields> {
  const stored = editedAddress(input, edit);
  requireKnown(input, stored);
  const address = canonicalAddress(input);
  const typedCounty = withoutInvisibles(input.county).trim();
  const county = typedCounty && canonicalCounty(address.state, typedCounty);
  const pin = await choosePin(db, input, address, { ...edit, stored });
  // A program that knows nothing of ruling out must not rule out a new address.
  const wasRuledOut = !!stored?.isRuledOut && isRespelled(stored, address);
  return {
    ...address,
    county,
    addressKind: input.addressKind ?? stored?.addressKind ?? defaultKind,
    isRuledOut: input.isRuledOut ?? wasRuledOut,
    ...pin,
    ...chooseTimeZone(input, { ...address, ...pin }, stored),
  };
}

/** One that is sent without an id keeps the id of the same stored address. */
async function resolveOtherAddress(
  db: Db,
  input: OtherAddressInput,
  job: JobAddresses | undefined,
  earlier: (Address & { id?: string })[]
): Promise<OtherAddress> {
  const typed = canonicalAddress(input);
  const stored = job?.otherAddresses.find((it) =>
    input.id ? it.id === input.id : sameAddress(it, typed)
  );
  const id = input.id ?? stored?.id ?? randomUUID();
  if (earlier.some((it) => sameAddress(it, typed))) {
    throw invalid({ addressLine: 'The job already has this address' });
  }
  if (earlier.some((it) => it.id === id)) {
    throw invalid({ id: 'Another address has this id' });
  }
  return { id, ...(await resolveAddress(db, input, { stored, job }, 'other')) };
}

export async function resolveOtherAddresses(
  db: Db,
  inputs: OtherAddressInput[] | null | undefined,
  main: Address,
  job?: JobAddresses
) {
  if (inputs === undefined) {
    // They are kept, but for one that has become the main address.
    return job?.otherAddresses.filter((it) => !sameAddress(it, main)) ?? [];
  }
  const resolved: OtherAddress[] = [];
  for (const [index, input] of (inputs ?? []).entries()) {
    const address = await renameFields(
      (name) => `otherAddresses[${index}].${name}`,
      () => resolveOtherAddress(db, input, job, [main, ...resolved])
    );
    resolved.push(address);
  }
  return resolved;
}
