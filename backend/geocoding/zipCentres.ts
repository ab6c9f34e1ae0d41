import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { type Point, distanceBetween, searchKey } from '@psf/core';

export interface ZipCentre extends Point {
  state: string;
  town: string;
}

/** Well past the reach of one ZIP code, in all but the emptiest country. */
const ANOTHER_TOWN_M = 80_000;

/** A smaller town may have a namesake, as Brentwood has in Los Angeles. */
const CITY_FROM_ZIP_CODES = 3;

let table: Buffer | undefined;

/** A row for each ZIP code, which the build writes. It is searched as it stands. */
const readTable = () =>
  readFile(createRequire(import.meta.url).resolve('#zip-centres'));

function rowAt(rows: Buffer, at: number): ZipCentre {
  const [start, end] = [rows.lastIndexOf('\n', at) + 1, rows.indexOf('\n', at)];
  const cells = rows.toString('utf8', start, end).split('\t');
  const [, state = '', town = '', lat, lon] = cells;
  return { state, town, lat: Number(lat), lon: Number(lon) };
}

/** The centre of a five-digit ZIP code. Military ones have no state. */
export async function findZipCentre(zip: string): Promise<ZipCentre | null> {
  table ??= await readTable();
  const start = table.indexOf(`\n${zip}\t`);
  return start < 0 ? null : rowAt(table, start + 1);
}

/**
 * Whether the state has a city of this name, and only far from the ZIP code.
 * Many towns get their mail under a neighbour's name, which proves nothing.
 */
export async function isFarFromTown(zip: ZipCentre, town: string) {
  const key = searchKey(town);
  if (key === searchKey(zip.town)) return false;
  table ??= await readTable();
  const mark = `\t${zip.state}\t`;
  let zipCodes = 0;
  for (
    let at = table.indexOf(mark);
    at >= 0;
    at = table.indexOf(mark, at + 1)
  ) {
    const other = rowAt(table, at);
    if (searchKey(other.town) !== key) continue;
    if (distanceBetween(other, zip) <= ANOTHER_TOWN_M) return false;
    zipCodes += 1;
  }
  return zipCodes >= CITY_FROM_ZIP_CODES;
}
