import { LRUCache } from 'lru-cache';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import {
  type Address,
  type Point,
  distanceBetween,
  withoutInvisibles,
} from '@psf/core';

import { placeWords } from './placeWords';

export interface ZipCentre extends Point {
  state: string;
  town: string;
  /** The last three digits of the FIPS code of its county, says GeoNames. */
  countyCode: string;
}

/** This is wider than almost any ZIP code. */
const ANOTHER_TOWN_M = 80_000;

/** People often name the next town, or the city whose suburb theirs is. */
const NEIGHBOUR_TOWN_M = 15_000;

export const METRES_PER_DEGREE = 111_195;

/** A smaller town may have a namesake, as Brentwood has in Los Angeles. */
const MIN_ZIP_CODES_OF_A_CITY = 3;

let file: Buffer | undefined;

/** The build writes a row for each ZIP code. It is searched as bytes, to save memory. */
const zipTable = () =>
  (file ??= readFileSync(
    createRequire(import.meta.url).resolve('#zip-centres')
  ));

function rowAt(rows: Buffer, at: number): ZipCentre {
  const [start, end] = [rows.lastIndexOf('\n', at) + 1, rows.indexOf('\n', at)];
  const cells = rows.toString('utf8', start, end).split('\t');
  const [, state = '', town = '', lat, lon, countyCode = ''] = cells;
  return { state, town, countyCode, lat: Number(lat), lon: Number(lon) };
}

/** The first five digits of an address's ZIP code. */
export const zipOf = ({ postcode }: Pick<Address, 'postcode'>) =>
  withoutInvisibles(postcode).trim().slice(0, 5);

const centresByZip = new LRUCache({
  max: 4000,
  memoMethod: (zip: string) => {
    const table = zipTable();
    const start = table.indexOf(`\n${zip}\t`);
    return { centre: start < 0 ? null : rowAt(table, start + 1) };
  },
});

/** The centre of a five-digit ZIP code. Military ones have no state. */
export const findZipCentre = (zip: string) => centresByZip.memo(zip).centre;

const townKey = (town: string) => placeWords(town).join('');

/** The rows that hold these characters. */
function rowsWith(mark: string) {
  const table = zipTable();
  const rows: ZipCentre[] = [];
  for (
    let at = table.indexOf(mark);
    at >= 0 && at < table.length - 1;
    at = table.indexOf(mark, at + 1)
  ) {
    rows.push(rowAt(table, at + 1));
  }
  return rows;
}

export const listZipCentres = () => rowsWith('\n');

function readState(state: string) {
  const centres = rowsWith(`\t${state}\t`);
  const towns = new Map<string, Point[]>();
  for (const centre of centres) {
    const key = townKey(centre.town);
    towns.set(key, [...(towns.get(key) ?? []), centre]);
  }
  return { centres, towns };
}

/** Each state is read when first needed: most companies work in a few. */
const states = new LRUCache({ max: 64, memoMethod: readState });

/** The state's ZIP codes within so many metres of one, nearest first. */
export function zipsAround(zip: ZipCentre, metres: number) {
  const degrees = metres / METRES_PER_DEGREE;
  return states
    .memo(zip.state)
    .centres.filter(({ lat }) => Math.abs(lat - zip.lat) <= degrees)
    .map((centre) => ({ centre, distance: distanceBetween(centre, zip) }))
    .filter(({ distance }) => distance <= metres)
    .sort((one, other) => one.distance - other.distance);
}

function findTowns(postcode: string): string[] {
  const zip = findZipCentre(postcode);
  if (!zip?.state) return [];
  const around = zipsAround(zip, NEIGHBOUR_TOWN_M);
  return [...new Set([zip.town, ...around.map(({ centre }) => centre.town)])];
}

const townsByZip = new LRUCache({ max: 4000, memoMethod: findTowns });

/** The towns that an address in a ZIP code may name, its own first. */
export const townsOfZip = (postcode: string) => townsByZip.memo(postcode);

/**
 * Whether the state has a city of this name, and only far from the ZIP code.
 * Many towns get their mail under a neighbour's name, which proves nothing.
 */
export function isFarFromTown(zip: ZipCentre, town: string) {
  const key = townKey(town);
  if (key === townKey(zip.town)) return false;
  const centres = states.memo(zip.state).towns.get(key) ?? [];
  return (
    centres.length >= MIN_ZIP_CODES_OF_A_CITY &&
    centres.every((centre) => distanceBetween(centre, zip) > ANOTHER_TOWN_M)
  );
}
