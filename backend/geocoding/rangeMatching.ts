// Where street ranges put a house.
import { type Point, distanceBetween } from '@psf/core';

import type { FoundRange, SearchArea } from './queries';
import { findZipCentre } from './regions/zipCentres';
import type { House } from './streets/houseNumbers';
import { interpolate } from './streets/interpolation';

/** A range ends at the last house known when it was drawn. So many numbers may follow. */
export const NUMBERS_PAST_END = 10;
/** How far from a ZIP code's centre a street on its border can be. */
const ZIP_BORDER_M = 5000;

/** The range's own number that is nearest to a house's. */
const nearestOn = ({ firstHouse, lastHouse }: FoundRange, number: number) =>
  Math.min(
    Math.max(number, Math.min(firstHouse, lastHouse)),
    Math.max(firstHouse, lastHouse)
  );

/** Each hundred usually starts at a corner. */
const blockOf = (number: number) => Math.floor(number / 100);

/** The places that the ranges give a house, of those that come nearest to its number. */
function placesOn(ranges: FoundRange[], house: House, pastEnd: number) {
  const { prefix, number } = house;
  const otherSide = number % 2 ? 'even' : 'odd';
  const gapTo = (range: FoundRange) =>
    Math.abs(nearestOn(range, number) - number);
  const fitting = ranges.filter(
    (range) =>
      range.housePrefix === prefix &&
      range.parity !== otherSide &&
      blockOf(nearestOn(range, number)) === blockOf(number)
  );
  const least = Math.min(pastEnd, ...fitting.map(gapTo));
  return fitting
    .filter((range) => gapTo(range) === least)
    .flatMap((range) => interpolate(range, nearestOn(range, number)) ?? []);
}

/** The Census and the post office often disagree near a ZIP code's border. */
function placesOverBorder(
  ranges: FoundRange[],
  house: House,
  area: SearchArea
) {
  const { postcode, centre } = area;
  if (!centre) return [];
  return ranges.flatMap((range) =>
    placesOn([range], house, 0).filter(
      (place) =>
        distanceBetween(place, centre) <= ZIP_BORDER_M &&
        // The next town may have a street of the same name.
        findZipCentre(range.postcode)?.town === findZipCentre(postcode)?.town
    )
  );
}

/** The places for the first of the houses that the ranges of one street can hold. */
export function findOnRanges(
  ranges: FoundRange[],
  houses: House[],
  area: SearchArea
): Point[] {
  const own = ranges.filter((range) => range.postcode === area.postcode);
  const ways = [
    (house: House) => placesOn(own, house, 0),
    (house: House) => placesOverBorder(ranges, house, area),
    (house: House) => placesOn(own, house, NUMBERS_PAST_END),
  ];
  const numbers = houses.filter(
    ({ prefix, suffix }) =>
      !suffix && ranges.some((range) => range.housePrefix === prefix)
  );
  for (const placesOf of ways) {
    const places = numbers.map(placesOf).find((found) => found.length > 0);
    if (places) return places;
  }
  return [];
}
