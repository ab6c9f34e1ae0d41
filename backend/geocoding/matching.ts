// Finds an address among those that were imported.
import { type Pin, type Point, distanceBetween } from '@psf/core';

import type { Db } from '../db';
import {
  type SearchArea,
  listPoints,
  listRanges,
  listStreets,
} from './queries';
import { interpolate } from './streets/interpolation';
import {
  type House,
  type Street,
  houseKey,
  readHouse,
  readStreet,
  splitAddressLine,
  streetKey,
} from './streets/streetAddress';
import { STREET_TYPES } from './streets/streetWords';

/** Matches further than this from their middle are not one property. */
const SAME_PROPERTY_M = 150;
/** A point with no ZIP code must be this near, since towns can share a name. */
const SAME_TOWN_M = 30_000;

/** `Gasmer` means Gasmer Drive only where there is no Gasmer Court as well. */
async function resolveStreetKey(db: Db, area: SearchArea, street: Street) {
  if (street.type) return streetKey(street);
  const keys = [undefined, ...STREET_TYPES].map((type) =>
    streetKey({ ...street, type })
  );
  const [only, another] = await listStreets(db, area, keys);
  return another ? undefined : only?.street;
}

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

async function findPoints(
  db: Db,
  area: SearchArea,
  street: string,
  house: House
) {
  const exact = houseKey(house);
  // 4301-B is more often a suite of 4301 than a house with its own point.
  const unlettered = houseKey({ ...house, suffix: '' });
  const rows = await listPoints(db, area, street, [exact, unlettered]);
  const near = rows.filter(
    (row) =>
      row.postcode ||
      (area.centre && distanceBetween(row, area.centre) <= SAME_TOWN_M)
  );
  const own = near.filter((row) => row.house === exact);
  return own.length > 0 ? own : near;
}

async function findOnRanges(
  db: Db,
  area: SearchArea,
  street: string,
  house: House
) {
  const ranges = await listRanges(db, area, street, house);
  return ranges.flatMap((range) => interpolate(range, house.number) ?? []);
}

export async function findImportedPin(
  db: Db,
  area: SearchArea,
  line: string
): Promise<Pin | null> {
  const parts = splitAddressLine(line);
  const house = parts && readHouse(parts.house);
  const typedStreet = parts && readStreet(parts.street);
  const street = typedStreet && (await resolveStreetKey(db, area, typedStreet));
  if (!house || !street) return null;

  const points = await findPoints(db, area, street, house);
  const point = centreOfCluster(points);
  if (point) return { ...point, pinSource: 'point' };
  const along = centreOfCluster(await findOnRanges(db, area, street, house));
  return along && { ...along, pinSource: 'range' };
}
