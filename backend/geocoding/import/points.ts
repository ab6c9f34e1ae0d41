// Turns a row of a CSV or GeoJSON file into an address point.
import { LRUCache } from 'lru-cache';

import { isInUnitedStates, normalizedKey } from '@psf/core';

import { townsNear } from '../regions/nearbyTowns';
import { findStateCode } from '../regions/states';
import {
  houseKey,
  readHouse,
  readStreet,
  splitAddressLine,
  streetKey,
} from '../streets/streetAddress';
import {
  BadFileError,
  type PointEntry,
  type Skip,
  readPostcode,
} from './addressFile';

export type Column =
  | 'lon'
  | 'lat'
  | 'number'
  | 'street'
  | 'address'
  | 'city'
  | 'region'
  | 'postcode';
type CellReader = (column: Column) => string;

const DEGREES = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;

function readDegrees(cells: CellReader, column: Column, line: number) {
  const text = cells(column).replace('\u2212', '-');
  if (DEGREES.test(text)) return Number(text.replace(',', '.'));
  throw new BadFileError(
    `line ${line}: ${column.toUpperCase()} is ${JSON.stringify(text.slice(0, 40))}, not a number of degrees.`
  );
}

/** A spreadsheet writes `12,345`, or `12.345` or `12 345` where it has decimal commas. */
function withoutThousandsSeparator(cells: CellReader) {
  const grouped = cells('lat').includes(',')
    ? /^(\d{1,3})[.\s](\d{3})$/
    : /^(\d{1,3}),(\d{3})(?:\.0+)?$/;
  return cells('number').replace(grouped, '$1$2');
}

// A county's million rows share a few thousand streets and towns.
const memoized = (read: (text: string) => string) => {
  // With `max`, every slot would be allocated as the backend starts.
  const known = new LRUCache<string, string>({
    maxSize: 50_000,
    sizeCalculation: () => 1,
    memoMethod: read,
  });
  return (text: string) => known.memo(text);
};
const toStreet = memoized((text) => {
  const street = readStreet(text);
  return street ? streetKey(street) : '';
});
const toCity = memoized(normalizedKey);
const toState = memoized((text) => findStateCode(text) ?? '');

/** The row as a point, or the reason why it cannot be one. */
function readPoint(cells: CellReader, line: number): PointEntry | string {
  if (!cells('lat') || !cells('lon')) return 'no coordinates';
  const lon = readDegrees(cells, 'lon', line);
  const lat = readDegrees(cells, 'lat', line);
  if (!isInUnitedStates({ lat, lon })) {
    return isInUnitedStates({ lat: lon, lon: lat })
      ? 'LAT and LON swapped'
      : 'coordinates outside the United States';
  }
  const parts = cells('number')
    ? { house: withoutThousandsSeparator(cells), street: cells('street') }
    : splitAddressLine(cells('address'));
  const house = parts && readHouse(parts.house);
  const street = parts && toStreet(parts.street);
  if (!house || !street) return 'no house number or street';
  if (parts.street.includes('\ufffd')) return 'a street that is not in UTF-8';
  const postcode = readPostcode(cells('postcode'));
  const city = toCity(cells('city'));
  if (!postcode && !city && townsNear({ lat, lon }).length === 0) {
    return 'neither a ZIP code nor a city, and no town nearby';
  }
  const state = toState(cells('region'));
  return { street, house: houseKey(house), state, postcode, city, lat, lon };
}

export function toPoint(cells: CellReader, line: number): PointEntry | Skip {
  const point = readPoint(cells, line);
  return typeof point === 'string'
    ? { skipped: point, where: `line ${line}` }
    : point;
}

/** The rows that a point is stored as. */
export const inItsTowns = (point: PointEntry) =>
  point.postcode || point.city
    ? [point]
    : townsNear(point).map((city) => ({ ...point, city }));
