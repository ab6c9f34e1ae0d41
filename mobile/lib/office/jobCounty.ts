// An address's county decides its rules. The form fills it in, but never over a choice.
import {
  type CountySuggestion,
  type JobAddress,
  type Pin,
  STATE_NAMES,
  postcodeOrEmpty,
} from '@psf/core';

import {
  type PinValues,
  addressKey,
  addressOf,
  isSamePlace,
  needsGeocoding,
} from './jobPin';

export interface CountyValues extends PinValues {
  county: string;
  /** What the form filled in. Blank once the coordinator has chosen. */
  filledCounty: string;
  /** The key of the doubt that the coordinator has overruled, if any. */
  acceptedCounty: string;
}

const validPostcode = postcodeOrEmpty();

/** What the backend needs to suggest a county. Undefined until that is known. */
export function placeOf(values: CountyValues, pin: Pin | null | undefined) {
  const { state, postcode } = addressOf(values);
  if (!pin || !(state in STATE_NAMES)) return undefined;
  const { lat, lon, pinSource } = pin;
  const zip = validPostcode.isValidSync(postcode) ? postcode : '';
  return { state, postcode: zip, lat, lon, pinSource };
}

/** Opening a job changes nothing in it, not even a county that was left blank. */
export const isCountyAsStored = (values: CountyValues, stored?: JobAddress) =>
  values.county === stored?.county &&
  isSamePlace(values, stored) &&
  !needsGeocoding(values, stored);

/** Whether the county is the form's to fill in, and to change with the address. */
export const followsAddress = (values: CountyValues, stored?: JobAddress) =>
  (values.county === '' || values.county === values.filledCounty) &&
  !isCountyAsStored(values, stored);

export interface CountyAdvice {
  kind: 'misfit' | 'blank' | 'lessLikely' | 'nearBorder';
  likely: string;
  /** The counties that it may be in, besides the one in the form. */
  others: string[];
  /** What `acceptedCounty` must hold for a save. Only a new misfit has one. */
  key?: string;
}

/** What to tell the coordinator about the county in the form, if anything. */
export function countyAdviceFor(
  values: CountyValues,
  stored: JobAddress | undefined,
  suggestion: CountySuggestion | undefined
): CountyAdvice | null {
  if (!suggestion?.likely) return null;
  const { likely, possible } = suggestion;
  const isFollowing = followsAddress(values, stored);
  const county = isFollowing ? likely : values.county;
  const found = { likely, others: possible.filter((it) => it !== county) };
  if (county === '') return { ...found, kind: 'blank' };
  if (!possible.includes(county)) {
    // A change of the due date does not raise an old question again.
    const isSettled = isCountyAsStored(values, stored);
    const key = isSettled ? undefined : `${county}\n${addressKey(values)}`;
    return { ...found, kind: 'misfit', key };
  }
  if (county !== likely) return { ...found, kind: 'lessLikely' };
  return isFollowing && possible.length > 1
    ? { ...found, kind: 'nearBorder' }
    : null;
}
