import { type Address, type JobInput, type Pin, sameAddress } from '@psf/core';

import type { Db } from '../db';
import {
  canonicalCounty,
  canonicalState,
  requirePin,
  requireTimeZone,
  timeZoneAt,
} from '../geocoding';
import { invalid } from '../http/errors';
import { collapseSpaces } from '../http/validation';
import type { JobRow } from './queries';

const collapseSpacesInFields = <Fields extends object>(fields: Fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      typeof value === 'string' ? collapseSpaces(value) : value,
    ])
  ) as Fields;

/**
 * What a coordinator typed, in the one spelling that phones compare. An optional
 * field that was left out stays out, so that an edit keeps its stored value.
 */
export function jobFields(
  { id, lat, lon, timeZone, timeZoneSource, updatedAt, ...typed }: JobInput,
  stored?: JobRow
) {
  const state = canonicalState(typed.state);
  return {
    ...collapseSpacesInFields(typed),
    documents: typed.documents.map(collapseSpaces),
    instructions: typed.instructions?.trim() ?? stored?.instructions ?? '',
    state,
    county: canonicalCounty(state, typed.county),
    postcode: typed.postcode.replace(/\D/g, '').replace(/^\d{5}(?=\d)/, '$&-'),
  };
}

/**
 * Coordinates make a manual pin, unless they only repeat a geocoded one. Nulls
 * ask for geocoding. Otherwise the pin stays for as long as the address does.
 */
export async function choosePin(
  db: Db,
  { lat, lon }: JobInput,
  address: Address,
  stored?: JobRow
): Promise<Pin> {
  if (lat != null || lon != null) {
    if (lat == null) throw invalid({ lat: 'Required with a longitude' });
    if (lon == null) throw invalid({ lon: 'Required with a latitude' });
    if (lat === 0 && lon === 0) throw invalid({ lat: '0,0 is not an address' });
    const repeatsGeocodedPin =
      stored?.lat === lat &&
      stored.lon === lon &&
      stored.pinSource !== 'manual';
    if (!repeatsGeocodedPin) return { lat, lon, pinSource: 'manual' };
  }
  if (stored && lat !== null && sameAddress(stored, address)) {
    return { lat: stored.lat, lon: stored.lon, pinSource: stored.pinSource };
  }
  return requirePin(db, address);
}

/**
 * A named zone is the office's choice, unless it only repeats the old pin's.
 * Left out, the office's choice stays for as long as the address does.
 */
export function chooseTimeZone(
  { timeZone, timeZoneSource }: JobInput,
  place: Address & Pin,
  stored?: JobRow
): Pick<JobRow, 'timeZone' | 'timeZoneSource'> {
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
