import { LRUCache } from 'lru-cache';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { type Point, distanceBetween } from '@psf/core';

import { placeWords } from './placeWords';

export interface ZipCentre extends Point {
  state: string;
  town: string;
}

/** This is wider than almost any ZIP code. */
const ANOTHER_TOWN_M = 80_000;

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
  const [, state = '', town = '', lat, lon] = cells;
  return { state, town, lat: Number(lat), lon: Number(lon) };
}

/** The centre of a five-digit ZIP code. Military ones have no state. */
export function findZipCentre(zip: string): ZipCentre | null {
  const table = zipTable();
  const start = table.indexOf(`\n${zip}\t`);
  return start < 0 ? null : rowAt(table, start + 1);
}

const townKey = (town: string) => placeWords(town).join('');

function readTowns(state: string) {
  const table = zipTable();
  const towns = new Map<string, Point[]>();
  const mark = `\t${state}\t`;
  for (
    let at = table.indexOf(mark);
    at >= 0;
    at = table.indexOf(mark, at + 1)
  ) {
    const { town, lat, lon } = rowAt(table, at);
    const key = townKey(town);
    towns.set(key, [...(towns.get(key) ?? []), { lat, lon }]);
  }
  return towns;
}

/** The centres of each town's ZIP codes. A company works in a few states. */
const townsByState = new LRUCache({ max: 8, memoMethod: readTowns });

/**
 * Whether the state has a city of this name, and only far from the ZIP code.
 * Many towns get their mail under a neighbour's name, which proves nothing.
 */
export function isFarFromTown(zip: ZipCentre, town: string) {
  const key = townKey(town);
  if (key === townKey(zip.town)) return false;
  const centres = townsByState.memo(zip.state).get(key) ?? [];
  return (
    centres.length >= MIN_ZIP_CODES_OF_A_CITY &&
    centres.every((centre) => distanceBetween(centre, zip) > ANOTHER_TOWN_M)
  );
}
