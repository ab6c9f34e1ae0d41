import { LRUCache } from 'lru-cache';

import {
  type Address,
  type CountySuggestion,
  type Pin,
  type Point,
  findStateCode,
} from '@psf/core';

import { type County, countiesIn } from './countyAtlas';
import { distanceToCounty } from './countyOutlines';
import { type ZipCentre, findZipCentre, zipOf, zipsAround } from './zipCentres';

/** The outlines are simplified, and can be wrong this near a border. */
const BORDER_M = 2000;

/** A ZIP code reaches about as far as the centres of those around it. */
const NEIGHBOURS = 4;
const MIN_ZIP_REACH_M = 5000;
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

const countiesByZip = new LRUCache({
  max: 4000,
  memoMethod: (zip: ZipCentre) =>
    [countyOf(zip) ?? []]
      .flat()
      .concat(countiesNear(zip.state, zip, reachOf(zip))),
});

function countiesAt(state: string, pin: Point, zip: ZipCentre | undefined) {
  return countiesNear(state, pin, BORDER_M);
}

/** The county that an address is likely in, and all those that it may be in. */
export function suggestCounty(address: Address, pin: Pin): CountySuggestion {
  const state = findStateCode(address.state) ?? '';
  const centre = findZipCentre(zipOf(address));
  const zip = centre?.state === state ? centre : undefined;
  const atPin: County[] =
    pin.pinSource === 'zip' ? [] : countiesAt(state, pin, zip);
  const counties = atPin.length > 0 || !zip ? atPin : countiesByZip.memo(zip);
  const possible = [...new Set(counties.map(({ name }) => name))];
  return { likely: possible[0] ?? null, possible };
}
