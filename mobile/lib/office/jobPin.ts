import {
  type Address,
  type Pin,
  distanceBetween,
  oneLine,
  parseCoordinates,
  sameAddress,
} from '@psf/core';

/** The values of an address that decide where its pin goes. */
export interface PinValues extends Address {
  /** An exact position, as typed or pasted. Blank leaves it to the backend. */
  coordinates: string;
  /** Asks for a new pin although the address has not changed. */
  isPinRenewed: boolean;
}

export const addressOf = (values: Address): Address => ({
  addressLine: oneLine(values.addressLine),
  city: oneLine(values.city),
  state: values.state,
  postcode: oneLine(values.postcode),
});

/** An address as the backend has it, with its pin. */
type Stored = Address & Pin;

export const addressKey = (values: Address) =>
  Object.values(addressOf(values)).join('\n').toLowerCase();

/** As the backend judges it. Adding a ZIP code that was missing moves nothing. */
export const isSamePlace = (values: Address, stored: Address) =>
  sameAddress(addressOf(values), stored);

/** The pin that a save would send. With null, the backend geocodes the address. */
export function pinToSave(values: PinValues, stored?: Stored): Pin | null {
  const typed = parseCoordinates(values.coordinates);
  if (typed.ok) return { ...typed.point, pinSource: 'manual' };
  if (!stored || stored.pinSource === 'manual' || values.isPinRenewed)
    return null;
  const { lat, lon, pinSource } = stored;
  // Where a server stood outlasts a correction of what they typed there.
  return pinSource === 'visit' || isSamePlace(values, stored)
    ? { lat, lon, pinSource }
    : null;
}

/** Further than the edge of all but the largest ZIP codes. */
export const FAR_KM = 30;

const isStored = (pin: Pin, stored?: Stored) =>
  pin.lat === stored?.lat && pin.lon === stored.lon;

/** The address is geocoded to give it a pin, or to check new coordinates. */
export function needsGeocoding(values: PinValues, stored?: Stored) {
  const given = pinToSave(values, stored);
  return !given || !isStored(given, stored);
}

interface PinWarning {
  kind: 'zipCenter' | 'oldCoordinates' | 'oldVisit' | 'farAway';
  /** What `acceptedPin` holds once the coordinator has accepted it. */
  key: string;
}

/** The warning that the coordinator must accept before this pin is saved, if any. */
export function pinWarningFor(
  values: PinValues,
  stored: Stored | undefined,
  found: Pin | undefined
): PinWarning | null {
  const given = pinToSave(values, stored);
  if (!given) {
    return found?.pinSource === 'zip'
      ? { kind: 'zipCenter', key: `${found.lat},${found.lon}` }
      : null;
  }
  const address = addressKey(values);
  if (stored && isStored(given, stored)) {
    if (isSamePlace(values, stored)) return null;
    const kind = given.pinSource === 'visit' ? 'oldVisit' : 'oldCoordinates';
    return { kind, key: address };
  }
  // Distant coordinates are usually the last job's, pasted again by mistake.
  return found && distanceBetween(given, found) > FAR_KM * 1000
    ? { kind: 'farAway', key: `${given.lat},${given.lon} ${address}` }
    : null;
}
