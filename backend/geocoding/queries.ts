import type { Point } from '@psf/core';

import type { Db } from '../db';
import type { House } from './streets/streetAddress';

export interface SearchArea {
  /** The state, and also '' (no state) if the ZIP code is known to lie in it. */
  states: string[];
  postcode: string;
  city: string;
  /** The centre of the ZIP code, if it is known to lie in the state. */
  centre: Point | null;
}

const selectLiveSources = (db: Db) =>
  db.selectFrom('addressSources').select('id').where('status', '=', 'live');

const selectPoints = (db: Db, { states, postcode, city, centre }: SearchArea) =>
  db
    .selectFrom('addressPoints')
    .where('sourceId', 'in', selectLiveSources(db))
    .where('state', 'in', states)
    .where((eb) =>
      eb.or([
        eb('postcode', '=', postcode),
        ...(centre ? [eb.and({ postcode: '', city })] : []),
      ])
    );

const selectRanges = (db: Db, { states, postcode }: SearchArea) =>
  db
    .selectFrom('addressRanges')
    .where('sourceId', 'in', selectLiveSources(db))
    .where('state', 'in', states)
    .where('postcode', '=', postcode);

/** Those of the street keys that the area has. */
export const listStreets = (db: Db, area: SearchArea, keys: string[]) =>
  selectPoints(db, area)
    .select('street')
    .where('street', 'in', keys)
    .union(selectRanges(db, area).select('street').where('street', 'in', keys))
    .execute();

export const listPoints = (
  db: Db,
  area: SearchArea,
  street: string,
  houses: string[]
) =>
  selectPoints(db, area)
    .select(['house', 'postcode', 'lat', 'lon'])
    .where('street', '=', street)
    .where('house', 'in', houses)
    .execute();

/** The ranges that include a house. Their numbers may rise or fall. */
export const listRanges = (
  db: Db,
  area: SearchArea,
  street: string,
  { prefix, number }: House
) =>
  selectRanges(db, area)
    .selectAll()
    .where('street', '=', street)
    .where('housePrefix', '=', prefix)
    .where('parity', 'in', ['both', number % 2 ? 'odd' : 'even'])
    .where((eb) =>
      eb.or([
        eb('firstHouse', '<=', number).and('lastHouse', '>=', number),
        eb('lastHouse', '<=', number).and('firstHouse', '>=', number),
      ])
    )
    .execute();
