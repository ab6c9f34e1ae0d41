import { type Options, parse } from 'csv-parse';
import { LRUCache } from 'lru-cache';
import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream';

import { isInUnitedStates, normalizedKey } from '@psf/core';

import { findStateCode } from '../regions/states';
import { findZipCentre } from '../regions/zipCentres';
import {
  houseKey,
  readHouse,
  readStreet,
  splitAddressLine,
  streetKey,
} from '../streets/streetAddress';
import { type AddressFile, type PointEntry, readPostcode } from './addressFile';

/** OpenAddresses' own heading for each column, then what else it is called. */
const HEADINGS = {
  lon: ['lon', 'longitude', 'lng', 'long'],
  lat: ['lat', 'latitude'],
  number: ['number', 'housenumber'],
  street: ['street'],
  address: ['address'],
  city: ['city'],
  region: ['region', 'state'],
  postcode: ['postcode', 'zip', 'zipcode', 'postalcode'],
};
type Column = keyof typeof HEADINGS;
type CellReader = (column: Column) => string;

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_TO_SEARCH = 20;
const DEGREES = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;

function readRows(path: string, options: Options): AsyncIterable<string[]> {
  const parser = parse({
    bom: true,
    max_record_size: 100_000,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ...options,
  });
  // The parser is destroyed with any error, which its reader then meets.
  return pipeline(createReadStream(path), parser, () => undefined);
}

/** Finds the headings, which may stand under a title, and their separator. */
async function findLayout(path: string) {
  for (const delimiter of DELIMITERS) {
    let line = 0;
    const rows = readRows(path, {
      delimiter,
      to: LINES_TO_SEARCH,
      skip_records_with_error: true,
    });
    for await (const row of rows) {
      line += 1;
      const keys = row.map(normalizedKey);
      const columnIndexes = new Map(
        Object.entries(HEADINGS).flatMap(([column, names]) => {
          const name = names.find((heading) => keys.includes(heading));
          return name ? [[column, keys.indexOf(name)]] : [];
        })
      );
      const has = (...columns: Column[]) =>
        columns.every((c) => columnIndexes.has(c));
      if (has('lon', 'lat') && (has('number', 'street') || has('address'))) {
        return { delimiter, line, columnIndexes, width: row.length };
      }
    }
  }
  throw new Error(
    'no row of headings has LON, LAT, NUMBER and STREET. Give an OpenAddresses CSV or a TIGER ADDRFEAT zip.'
  );
}

function readDegrees(cells: CellReader, column: Column, line: number) {
  const text = cells(column).replace('\u2212', '-');
  if (DEGREES.test(text)) return Number(text.replace(',', '.'));
  throw new Error(
    `line ${line}: ${column.toUpperCase()} is ${JSON.stringify(text.slice(0, 40))}, not a number of degrees.`
  );
}

/** A spreadsheet writes `12,345`, or `12.345` where it has decimal commas. */
function withoutThousandsSeparator(cells: CellReader) {
  const grouped = cells('lat').includes(',')
    ? /^(\d{1,3})\.(\d{3})$/
    : /^(\d{1,3}),(\d{3})(?:\.0+)?$/;
  return cells('number').replace(grouped, '$1$2');
}

// A county's million rows share a few thousand streets and towns.
const memoized = (read: (text: string) => string) => {
  const known = new LRUCache<string, string>({ max: 50_000, memoMethod: read });
  return (text: string) => known.memo(text);
};
const toStreet = memoized((text) => {
  const street = readStreet(text);
  return street ? streetKey(street) : '';
});
const toCity = memoized(normalizedKey);
const toState = memoized((text) => findStateCode(text) ?? '');

/** The row as a point, or the reason why it cannot be one. */
function toPoint(cells: CellReader, line: number): PointEntry | string {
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
  if (!postcode && !city) return 'neither a ZIP code nor a city';
  const state = toState(cells('region'));
  return { street, house: houseKey(house), state, postcode, city, lat, lon };
}

/** Reads address points from a CSV file in OpenAddresses' columns. */
export async function* readOpenAddresses(path: string): AddressFile {
  const { delimiter, columnIndexes, width, ...headings } =
    await findLayout(path);
  let line = 0;
  let state: string | undefined;
  const short = { count: 0, isLast: false };

  for await (const row of readRows(path, { delimiter })) {
    line += 1;
    if (line <= headings.line || row.every((cell) => !cell.trim())) continue;
    if (row.slice(width).some((cell) => cell.trim())) {
      throw new Error(
        `line ${line} has ${row.length} cells under ${width} headings. Put quotes round any value that holds the separator.`
      );
    }
    short.isLast = row.length < width;
    if (short.isLast) short.count += 1;

    const point = toPoint(
      (column) => row[columnIndexes.get(column) ?? -1]?.trim() ?? '',
      line
    );
    if (typeof point === 'string') {
      yield { skipped: point, where: `line ${line}` };
    } else {
      state ||= point.state;
      if (!state && point.postcode) {
        state = findZipCentre(point.postcode)?.state;
      }
      yield point;
    }
  }
  // Some programs drop empty cells from many rows. If only the last row is
  // short, the download was cut off.
  if (short.isLast && short.count === 1) {
    throw new Error(`it stops partway through its last row, at line ${line}.`);
  }
  // The name includes the state, because many states have a statewide.csv.
  return state ? `${state}/${basename(path)}` : basename(path);
}
