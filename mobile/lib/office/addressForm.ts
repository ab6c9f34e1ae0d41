// One address of the job form. The main one and the others are alike.
import { t } from 'i18next';

import {
  type Address,
  type AddressInput,
  type AddressKind,
  type Job,
  type JobAddress,
  MILITARY_MESSAGE,
  type TownLookup,
  addressesOf,
  isMilitaryAddress,
  normalizedKey,
  oneLine,
  parseCoordinates,
  splitAddress,
} from '@psf/core';

import type { CountyValues } from './jobCounty';
import { addressOf, isSamePlace, pinToSave } from './jobPin';
import { type ZoneValues, zoneToSave } from './jobZone';

/** The id of the address that the form opened as the main one, wherever it now is. */
export const OPENED_MAIN = '';

export interface AddressValues extends CountyValues, ZoneValues {
  addressId: string;
  addressKind: AddressKind;
  isRuledOut: boolean;
  /** The key of the pin warning that the coordinator has accepted, if any. */
  acceptedPin: string;
  /** The city that the form took from a whole address, until it is confirmed. */
  splitCity: string;
}

/** The form for an address of which some fields are known. */
export const prefilledAddressValues = (
  addressId: string,
  fields: Partial<AddressInput>
): AddressValues => ({
  addressId,
  addressLine: fields.addressLine ?? '',
  city: fields.city ?? '',
  state: fields.state ?? '',
  postcode: fields.postcode ?? '',
  county: fields.county ?? '',
  filledCounty: '',
  acceptedCounty: '',
  // As at the backend.
  addressKind:
    fields.addressKind ?? (addressId === OPENED_MAIN ? 'home' : 'other'),
  isRuledOut: fields.isRuledOut ?? false,
  coordinates: fields.lat == null ? '' : `${fields.lat}, ${fields.lon}`,
  acceptedPin: '',
  splitCity: '',
  isPinRenewed: false,
  timeZone: fields.timeZone ?? '',
  isZonePicked: false,
});

/** The pin and the zone are filled in only if the office chose them. */
export const addressValuesOf = (stored: JobAddress) =>
  prefilledAddressValues(stored.id ?? OPENED_MAIN, {
    ...stored,
    ...(stored.pinSource !== 'manual' && { lat: null }),
    ...(stored.timeZoneSource !== 'manual' && { timeZone: null }),
  });

/** The job's copy of an address. Undefined for one that was added in this form. */
export const storedAddressOf = (
  { addressId }: Pick<AddressValues, 'addressId'>,
  job: Job | undefined
) =>
  job && addressesOf(job).find(({ id }) => (id ?? OPENED_MAIN) === addressId);

/** Moves the parts of a whole address out of the street's field, into theirs. */
export function splitFullAddress(
  values: AddressValues,
  stored?: JobAddress,
  townsOf?: TownLookup
): Partial<Address & Record<'county' | 'splitCity', string>> {
  const whole = splitAddress(values.addressLine, townsOf);
  const isStored = values.addressLine === stored?.addressLine;
  if (!whole || whole === 'unclear' || isStored) return {};
  // A county left over from another city would bring the wrong rules.
  const fits = (part: 'city' | 'state') =>
    values[part] === '' ||
    normalizedKey(values[part]) === normalizedKey(whole[part]);
  const kept = fits('city') && fits('state') ? values : undefined;
  return {
    ...whole,
    postcode: whole.postcode || (kept?.postcode ?? ''),
    county: kept?.county ?? '',
    splitCity: whole.city === stored?.city ? '' : whole.city,
  };
}

/** The ZIP code whose towns must vouch for the city, which may be a building's name. */
export function zipToVouchFor({ city, splitCity, postcode }: AddressValues) {
  const zip = /^\d{5}/.exec(oneLine(postcode))?.[0];
  return city !== '' && city === splitCity ? zip : undefined;
}

export function toAddressInput(
  values: AddressValues,
  stored?: JobAddress
): AddressInput {
  const pin = pinToSave(values, stored);
  const timeZone = zoneToSave(values, stored);
  return {
    ...addressOf(values),
    county: values.county,
    addressKind: values.addressKind,
    isRuledOut: values.isRuledOut,
    lat: pin?.lat ?? null,
    lon: pin?.lon ?? null,
    timeZone,
    timeZoneSource: timeZone ? 'manual' : 'pin',
  };
}

/** The parts that a server may not know at the door, and that are still blank. */
export const missingParts = (
  values: Pick<AddressValues, 'postcode' | 'county'>
) => (['postcode', 'county'] as const).filter((part) => !oneLine(values[part]));

/** Errors that the schema cannot see, or would word badly. */
export function addressErrors(values: AddressValues, stored?: JobAddress) {
  const { addressLine, coordinates } = values;
  const errors: Partial<Record<keyof AddressValues, string>> = {};
  const isStreetNew = addressLine !== stored?.addressLine;
  if (isStreetNew && splitAddress(addressLine) === 'unclear') {
    errors.addressLine = t('office.job.unclearAddress');
  }
  if (isMilitaryAddress(values) && !(stored && isSamePlace(values, stored))) {
    errors.city = MILITARY_MESSAGE;
  }
  for (const part of missingParts(values)) {
    if (stored?.[part] !== '') errors[part] = t('office.form.required');
  }
  const typed = parseCoordinates(coordinates);
  if (!typed.ok && oneLine(coordinates) !== '') {
    errors.coordinates = t(`office.pin.fault.${typed.reason}`);
  }
  return errors;
}
