import { sql } from 'kysely';

import type { Point } from '@psf/core';

import type { Db } from '../db';
import type { AddressPointRow, AddressRangeRow } from '../db/addressTables';
import { isPostgres } from '../db/portable';

export interface SearchArea {
  /** The state, and also '' (no state) if the ZIP code is known to lie in it. */
  states: string[];
  postcode: string;
  city: string;
  /** The centre of the ZIP code, if it is known to lie in the state. */
  centre: Point | null;
}

export type FoundPoint = Omit<AddressPointRow, 'sourceId' | 'state'>;
export type FoundRange = Omit<AddressRangeRow, 'sourceId' | 'state'>;

interface Wanted {
  streets: string[];
  houses: string[];
  /** A range must hold a number between these. */
  lowest: number;
  highest: number;
}

// These are written as SQL with each list as one value, since a spreadsheet
// asks 10,000 times: one text is prepared once, and takes no time to build.

const inList = (db: Db, values: string[]) =>
  isPostgres(db)
    ? sql`= any(${values})`
    : sql`in (select value from json_each(${JSON.stringify(values)}))`;

const isOnStreets = (db: Db, { states }: SearchArea, streets: string[]) => sql`
  "sourceId" in (select id from "addressSources" where status = 'live')
  and street ${inList(db, streets)}
  and state in (${sql.join(states)})`;

/**
 * The wanted points that have the area's ZIP code or none, and the wanted ranges
 * in that code and those around it.
 */
export async function listMatches(db: Db, area: SearchArea, wanted: Wanted) {
  const { houses, lowest, highest } = wanted;
  const onStreets = isOnStreets(db, area, wanted.streets);
  const region = area.postcode.slice(0, 3);
  const { rows } = await sql<
    (FoundPoint & { path: null }) | (FoundRange & { house: null })
  >`
    select street, postcode, house, city, lat, lon, null as "housePrefix",
      null as "firstHouse", null as "lastHouse", null as parity, null as side,
      null as path
    from "addressPoints"
    where ${onStreets} and house ${inList(db, houses)}
      and postcode in (${area.postcode}, '')
    union all
    select street, postcode, null, null, null, null, "housePrefix",
      "firstHouse", "lastHouse", parity, side, path
    from "addressRanges"
    where ${onStreets} and postcode between ${`${region}00`} and ${`${region}99`}
      and ("firstHouse" <= ${highest} or "lastHouse" <= ${highest})
      and ("firstHouse" >= ${lowest} or "lastHouse" >= ${lowest})
  `.execute(db);
  return {
    points: rows.filter((row) => row.path === null),
    ranges: rows.filter((row) => row.house === null),
  };
}

export async function hasAnyStreet(db: Db, area: SearchArea, keys: string[]) {
  const onStreets = isOnStreets(db, area, keys);
  const { postcode, city, centre } = area;
  const inArea = centre
    ? sql`(postcode = ${postcode} or (postcode = '' and city = ${city}))`
    : sql`postcode = ${postcode}`;
  const { rows } = await sql`
    select street from "addressRanges"
    where ${onStreets} and postcode = ${postcode}
    union all
    select street from "addressPoints"
    where ${onStreets} and ${inArea}
    limit 1
  `.execute(db);
  return rows.length > 0;
}
