// Finds an address among those that were imported.
import { type Pin, type Point, distanceBetween } from '@psf/core';

import type { Db } from '../db';
import {
  type FoundPoint,
  type FoundRange,
  type SearchArea,
  hasAnyStreet,
  listMatches,
} from './queries';
import { NUMBERS_PAST_END, findOnRanges } from './rangeMatching';
import { MAX_TOWN_M, isClearlyIn } from './regions/nearbyTowns';
import { houseKey } from './streets/houseNumbers';
import { type Reading, readingsOf } from './streets/readings';

/** Matches further than this from their middle are not one property. */
const SAME_PROPERTY_M = 150;

/** The middle of the places, unless there are none or they disagree. */
function centreOfCluster(places: Point[]): Point | null {
  const mean = (axis: keyof Point) =>
    Number(
      (places.reduce((sum, at) => sum + at[axis], 0) / places.length).toFixed(6)
    );
  const middle = { lat: mean('lat'), lon: mean('lon') };
  const agree = places.every(
    (place) => distanceBetween(place, middle) <= SAME_PROPERTY_M
  );
  return places.length > 0 && agree ? middle : null;
}

/** A point with no ZIP code must also be near, since towns can share a name. */
const isInArea = (point: FoundPoint, { city, centre }: SearchArea) =>
  point.postcode !== '' ||
  (point.city === city &&
    centre !== null &&
    distanceBetween(point, centre) <= MAX_TOWN_M);

/**
 * A point that came with no ZIP code or city is stored once for each town that
 * it may be in. It could be the same number and street in the next of them.
 */
function mayBeNextTown(point: FoundPoint, all: FoundPoint[], area: SearchArea) {
  if (point.postcode || !area.centre) return false;
  const isBetweenTowns = all.some(
    ({ postcode, city, lat, lon }) =>
      !postcode && city !== point.city && lat === point.lat && lon === point.lon
  );
  return isBetweenTowns && !isClearlyIn(point, area.city, area.centre);
}

function findPoints(
  points: FoundPoint[],
  { houses, streets }: Reading,
  area: SearchArea
) {
  const near = points.filter(
    (point) => streets.includes(point.street) && isInArea(point, area)
  );
  if (near.length === 0) return [];
  const house = houses
    .map(houseKey)
    .find((key) => near.some((point) => point.house === key));
  const own = near.filter((point) => point.house === house);
  const street = streets.find((key) => own.some((it) => it.street === key));
  const found = own.filter((point) => point.street === street);
  return found.every((it) => mayBeNextTown(it, points, area)) ? [] : found;
}

function pinOf(
  reading: Reading,
  rows: { points: FoundPoint[]; ranges: FoundRange[] },
  area: SearchArea
): Pin | null {
  const point = centreOfCluster(findPoints(rows.points, reading, area));
  if (point) return { ...point, pinSource: 'point' };
  const ranges = rows.ranges.filter(({ street }) =>
    reading.streets.includes(street)
  );
  const along =
    ranges.length > 0 &&
    centreOfCluster(findOnRanges(ranges, reading.houses, area));
  return along ? { ...along, pinSource: 'range' } : null;
}

function listMatchesOf(db: Db, area: SearchArea, readings: Reading[]) {
  const houses = [...new Set(readings.map((it) => it.houses))].flat();
  const numbers = houses.map(({ number }) => number);
  return listMatches(db, area, {
    streets: readings.flatMap(({ streets }) => streets),
    houses: houses.map(houseKey),
    lowest: Math.min(...numbers) - NUMBERS_PAST_END,
    highest: Math.max(...numbers) + NUMBERS_PAST_END,
  });
}

/** Takes one query, and a second if the line had to be guessed at. */
export async function findImportedPin(
  db: Db,
  area: SearchArea,
  line: string
): Promise<Pin | null> {
  const readings = readingsOf(line, area.states[0] ?? '', area.postcode);
  const doors = readings.filter(({ houses }) => houses.length > 0);
  if (doors.length === 0) return null;
  const rows = await listMatchesOf(db, area, doors);
  const [best, next] = doors.flatMap((reading) => {
    const pin = pinOf(reading, rows, area);
    return pin ? [{ ...reading, pin }] : [];
  });
  if (!best || best.guesses === next?.guesses) return null;

  // `Gasmer` means Gasmer Drive only where there is no Gasmer Court as well.
  const rivals = readings
    .filter(({ guesses }) => guesses <= best.guesses)
    .flatMap(({ streets }) => streets)
    .filter((street) => !best.streets.includes(street));
  const isInDoubt = rivals.length > 0 && (await hasAnyStreet(db, area, rivals));
  return isInDoubt ? null : best.pin;
}
