import {
  type Address,
  type Job,
  type Pin,
  distanceBetween,
  parseCoordinates,
} from '@psf/core';

import { oneLine } from './parseAddress';

/** The job form's values that decide where its pin goes. */
export interface PinValues extends Address {
  /** An exact position, as typed or pasted. Blank leaves it to the backend. */
  coordinates: string;
  /** Asks for a new pin although the address has not changed. */
  isPinRenewed: boolean;
}

export const addressOf = (values: Address): Address => ({
  addressLine: oneLine(values.addressLine),
  city: values.city.trim(),
  state: values.state,
  postcode: values.postcode.trim(),
});

export const pinValuesOf = (values: PinValues): PinValues => ({
  ...addressOf(values),
  coordinates: values.coordinates,
  isPinRenewed: values.isPinRenewed,
});

export const addressKey = (values: Address) =>
  Object.values(addressOf(values)).join('\n').toLowerCase();

/** The pin that a save would send. With null, the backend geocodes the address. */
export function pinToSave(values: PinValues, job?: Job): Pin | null {
  const typed = parseCoordinates(values.coordinates);
  if (typed.ok) return { ...typed.point, pinSource: 'manual' };
  if (!job || job.pinSource === 'manual' || values.isPinRenewed) return null;
  const { lat, lon, pinSource } = job;
  return addressKey(values) === addressKey(job)
    ? { lat, lon, pinSource }
    : null;
}

/** Further than the edge of all but the largest ZIP codes. */
export const FAR_KM = 30;

const isStored = (pin: Pin, job?: Job) =>
  pin.lat === job?.lat && pin.lon === job.lon;

/** The address is geocoded to give the job a pin, or to check new coordinates. */
export function needsGeocoding(values: PinValues, job?: Job) {
  const given = pinToSave(values, job);
  return !given || !isStored(given, job);
}

interface PinWarning {
  kind: 'zipCenter' | 'oldCoordinates' | 'farAway';
  /** What `acceptedPin` holds once the coordinator has accepted it. */
  key: string;
}

/** The warning that the coordinator must accept before this pin is saved, if any. */
export function pinWarningFor(
  values: PinValues,
  job: Job | undefined,
  found: Pin | undefined
): PinWarning | null {
  const given = pinToSave(values, job);
  if (!given) {
    return found?.pinSource === 'zip'
      ? { kind: 'zipCenter', key: `${found.lat},${found.lon}` }
      : null;
  }
  const address = addressKey(values);
  if (job && isStored(given, job)) {
    return address === addressKey(job)
      ? null
      : { kind: 'oldCoordinates', key: address };
  }
  // Distant coordinates are usually the last job's, pasted again by mistake.
  return found && distanceBetween(given, found) > FAR_KM * 1000
    ? { kind: 'farAway', key: `${given.lat},${given.lon} ${address}` }
    : null;
}
