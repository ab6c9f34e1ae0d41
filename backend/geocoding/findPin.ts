import {
  type Address,
  type Pin,
  type Point,
  distanceBetween,
  normalizedKey,
} from '@psf/core';

import type { Db } from '../db';
import { invalid } from '../http/errors';
import { interpolate } from './interpolation';
import { canonicalState } from './states';
import {
  type House,
  type Street,
  houseKey,
  readHouse,
  readStreet,
  splitAddressLine,
  streetKey,
} from './streetAddress';
import { STREET_TYPES } from './streetWords';
import { findZipCentre, isFarFromTown } from './zipCentres';

/** Matches further than this from their middle are not one property. */
const SAME_PROPERTY_M = 150;
/** Tells a town from others of its name, for rows that have no ZIP code. */
const SAME_TOWN_M = 30_000;

interface Area {
  /** The state, and the empty string too if the ZIP code vouches for it. */
  states: string[];
  postcode: string;
  city: string;
  centre: Point | null;
}

const liveSources = (db: Db) =>
  db.selectFrom('addressSources').select('id').where('status', '=', 'live');

const pointsIn = (db: Db, { states, postcode, city, centre }: Area) =>
  db
    .selectFrom('addressPoints')
    .where('sourceId', 'in', liveSources(db))
    .where('state', 'in', states)
    .where((row) =>
      row.or([
        row('postcode', '=', postcode),
        ...(centre ? [row.and({ postcode: '', city })] : []),
      ])
    );

const rangesIn = (db: Db, { states, postcode }: Area) =>
  db
    .selectFrom('addressRanges')
    .where('sourceId', 'in', liveSources(db))
    .where('state', 'in', states)
    .where('postcode', '=', postcode);

/** `Gasmer` means Gasmer Drive only where there is no Gasmer Court as well. */
async function settleStreet(db: Db, area: Area, street: Street) {
  if (street.type) return streetKey(street);
  const keys = [undefined, ...STREET_TYPES].map((type) =>
    streetKey({ ...street, type })
  );
  const [only, another] = await pointsIn(db, area)
    .select('street')
    .where('street', 'in', keys)
    .union(rangesIn(db, area).select('street').where('street', 'in', keys))
    .execute();
  return another ? undefined : only?.street;
}

/** The middle of the places, unless there are none or they disagree. */
function agreedPlace(places: Point[]): Point | null {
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

async function findPoints(db: Db, area: Area, street: string, house: House) {
  const exact = houseKey(house);
  // 4301-B is more often a suite of 4301 than a house with its own point.
  const unlettered = houseKey({ ...house, suffix: '' });
  const rows = await pointsIn(db, area)
    .select(['house', 'postcode', 'lat', 'lon'])
    .where('street', '=', street)
    .where('house', 'in', [exact, unlettered])
    .execute();
  const near = rows.filter(
    (row) =>
      row.postcode ||
      (area.centre && distanceBetween(row, area.centre) <= SAME_TOWN_M)
  );
  const own = near.filter((row) => row.house === exact);
  return own.length > 0 ? own : near;
}

async function findOnRanges(db: Db, area: Area, street: string, house: House) {
  const { prefix, number } = house;
  const ranges = await rangesIn(db, area)
    .selectAll()
    .where('street', '=', street)
    .where('housePrefix', '=', prefix)
    .where('parity', 'in', ['both', number % 2 ? 'odd' : 'even'])
    .where((row) =>
      row.or([
        row('firstHouse', '<=', number).and('lastHouse', '>=', number),
        row('lastHouse', '<=', number).and('firstHouse', '>=', number),
      ])
    )
    .execute();
  return ranges.flatMap((range) => interpolate(range, number) ?? []);
}

async function findImported(
  db: Db,
  area: Area,
  line: string
): Promise<Pin | null> {
  const parts = splitAddressLine(line);
  const house = parts && readHouse(parts.house);
  const typedStreet = parts && readStreet(parts.street);
  const street = typedStreet && (await settleStreet(db, area, typedStreet));
  if (!house || !street) return null;

  const points = await findPoints(db, area, street, house);
  const point = agreedPlace(points);
  if (point) return { ...point, pinSource: 'point' };
  const along = agreedPlace(await findOnRanges(db, area, street, house));
  return along && { ...along, pinSource: 'range' };
}

/** The most exact pin known for an address, or null if there is none. */
export async function findPin(db: Db, address: Address): Promise<Pin | null> {
  const state = canonicalState(address.state);
  const postcode = address.postcode.trim().slice(0, 5);
  const zip = findZipCentre(postcode);
  const centre = zip?.state === state ? { lat: zip.lat, lon: zip.lon } : null;
  const area = {
    states: centre ? [state, ''] : [state],
    postcode,
    city: normalizedKey(address.city),
    centre,
  };
  const imported = await findImported(db, area, address.addressLine);
  if (imported || !zip || !centre) return imported;
  if (isFarFromTown(zip, address.city)) {
    throw invalid({
      postcode: `${postcode} is the ZIP code of ${zip.town}, far from ${address.city.trim()}. Check both. If they are right, give ${zip.town} as the city, or give coordinates.`,
    });
  }
  return { ...centre, pinSource: 'zip' };
}
