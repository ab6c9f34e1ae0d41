import { LRUCache } from 'lru-cache';

import {
  type Address,
  type CountySuggestion,
  type Pin,
  type Point,
  findStateCode,
} from '@psf/core';

import { type County, countiesIn } from './countyAtlas';
import { distanceToCounty, isCollapsed } from './countyOutlines';
import { type ZipCentre, findZipCentre, zipOf, zipsAround } from './zipCentres';

/** The outlines are simplified, and can be wrong this near a border. */
const BORDER_M = 2000;

/** This near its outline, the ZIP code's county is likelier than the outline's. */
const NAMED_AT_DOOR_M = 250;
/** Further from the centre, GeoNames is wrong more often than the outline. */
const NAMED_AT_CENTRE_M = 1000;

/** A ZIP code reaches about as far as the centres of those around it. */
const NEIGHBOURS = 4;
const MIN_ZIP_REACH_M = 3000;
const MAX_ZIP_REACH_M = 40_000;

/** The state's counties within so many metres of a point, nearest first. */
const countiesNear = (state: string, point: Point, reach: number) =>
  countiesIn(state)
    .map((county) => ({
      county,
      distance: distanceToCounty(point, county, reach),
    }))
    .filter(({ distance }) => distance <= reach)
    .sort((one, other) => one.distance - other.distance)
    .map(({ county }) => county);

/** Connecticut's ZIP codes name planning regions, and so give none. */
const countyOf = ({ state, countyCode }: ZipCentre) =>
  countiesIn(state).find(({ fips }) => fips.slice(2) === countyCode);

function reachOf(zip: ZipCentre) {
  // Post office boxes share the centre of their town.
  const distances = new Set(
    zipsAround(zip, MAX_ZIP_REACH_M).map(({ distance }) => distance)
  );
  return Math.max(
    MIN_ZIP_REACH_M,
    [...distances][NEIGHBOURS] ?? MAX_ZIP_REACH_M
  );
}

/** Puts the county that GeoNames names first, if it is near enough to the point. */
function withNamed(found: County[], zip: ZipCentre, at: Point, slack: number) {
  const named = countyOf(zip);
  if (!named) return found;
  const reach = isCollapsed(named) ? BORDER_M : slack;
  return distanceToCounty(at, named, reach) <= reach
    ? [named, ...found]
    : found;
}

const countiesByZip = new LRUCache({
  max: 4000,
  memoMethod: (zip: ZipCentre) => {
    const found = countiesNear(zip.state, zip, reachOf(zip));
    // Where the two are far apart, it may be the centre that is wrong.
    return withNamed(found, zip, zip, NAMED_AT_CENTRE_M).concat(
      countyOf(zip) ?? []
    );
  },
});

function countiesOfPlace(state: string, pin: Pin, zip: ZipCentre | undefined) {
  const found =
    pin.pinSource === 'zip' ? [] : countiesNear(state, pin, BORDER_M);
  if (!zip) return found;
  if (found.length === 0) return countiesByZip.memo(zip);
  const atPin = withNamed(found, zip, pin, NAMED_AT_DOOR_M);
  if (pin.pinSource !== 'manual') return atPin;
  // Coordinates that share no county with the ZIP code may be the mistake.
  const ofZip = countiesByZip.memo(zip);
  const isElsewhere = atPin.every((county) => !ofZip.includes(county));
  return isElsewhere ? [...atPin, ...ofZip.slice(0, 1)] : atPin;
}

/** The county that an address is likely in, and all those that it may be in. */
export function suggestCounty(
  address: Pick<Address, 'state' | 'postcode'>,
  pin: Pin
): CountySuggestion {
  const state = findStateCode(address.state) ?? '';
  const zip = findZipCentre(zipOf(address));
  const counties = countiesOfPlace(
    state,
    pin,
    zip?.state === state ? zip : undefined
  );
  const possible = [...new Set(counties.map(({ name }) => name))];
  return { likely: possible[0] ?? null, possible };
}
