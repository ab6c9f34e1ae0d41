import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, extname, join } from 'node:path';

import { isInUnitedStates } from '@psf/core';

import { stateOfFips } from '../regions/countyAtlas';
import { readHouse, readStreet, streetKey } from '../streets/streetAddress';
import { type AddressFile, type RangeEntry, readPostcode } from './addressFile';
import { unzipParts } from './unzip';

type Fields = Record<string, unknown>;

const SIDES = { L: 'left', R: 'right' } as const;
const PARITIES = { O: 'odd', E: 'even', B: 'both' } as const;
const REQUIRED_COLUMNS = [
  'FULLNAME',
  'LFROMHN',
  'LTOHN',
  'RFROMHN',
  'RTOHN',
  'ZIPL',
];

/** One side of a record as a range, or the reason why it cannot be one. */
function toRange(
  fields: Fields,
  side: keyof typeof SIDES,
  path: number[][],
  state: string
): RangeEntry | string {
  const text = (name: string) => String(fields[name] ?? '');
  const street = readStreet(text('FULLNAME'));
  const first = readHouse(text(`${side}FROMHN`));
  const last = readHouse(text(`${side}TOHN`));
  const postcode = readPostcode(text(`ZIP${side}`));
  const [lon = 0, lat = 0] = path[0] ?? [];
  if (!street) return 'no street name';
  if (!first || first.prefix !== last?.prefix) {
    return 'house numbers that do not run in one series';
  }
  if (!postcode) return 'no ZIP code';
  if (!isInUnitedStates({ lat, lon })) return 'no line in the United States';

  const letter = text(`PARITY${side}`);
  const parityOfFirst = first.number % 2 ? 'odd' : 'even';
  return {
    street: streetKey(street),
    state,
    postcode,
    housePrefix: first.prefix,
    firstHouse: first.number,
    lastHouse: last.number,
    parity:
      letter in PARITIES ? PARITIES[letter as 'O' | 'E' | 'B'] : parityOfFirst,
    side: SIDES[side],
    path: JSON.stringify(path),
  };
}

async function* readRanges(folder: string, state: string) {
  // Loaded here, since a serving backend has no use for its encoding tables.
  const { openDbf, openShp } = await import('shapefile');
  const shapes = await openShp(join(folder, 'part.shp'));
  const table = await openDbf(join(folder, 'part.dbf'), { encoding: 'utf-8' });
  try {
    for (let record = 1; ; record++) {
      const [shape, row] = [await shapes.read(), await table.read()];
      if (shape.done !== row.done) {
        throw new Error(`its .shp and .dbf part company at record ${record}.`);
      }
      if (row.done) return;
      const fields: Fields = row.value ?? {};
      const missing = REQUIRED_COLUMNS.find((name) => !(name in fields));
      if (missing) {
        throw new Error(
          `it has no ${missing} column. Give the Census ADDRFEAT file, named like tl_2024_48201_addrfeat.zip.`
        );
      }
      const path =
        shape.value?.type === 'LineString' ? shape.value.coordinates : [];
      for (const side of ['L', 'R'] as const) {
        if (!fields[`${side}FROMHN`]) continue;
        const range = toRange(fields, side, path, state);
        yield typeof range === 'string'
          ? { skipped: range, where: `record ${record}` }
          : range;
      }
    }
  } finally {
    await Promise.all([shapes.cancel(), table.cancel()]);
  }
}

/** Reads house-number ranges from a Census TIGER/Line ADDRFEAT zip. */
export async function* readTiger(path: string): AddressFile {
  const folder = await mkdtemp(join(tmpdir(), 'psf-tiger-'));
  try {
    const names = await unzipParts(path, /\.(shp|dbf)$/, folder).catch(
      (cause: NodeJS.ErrnoException) => {
        if (cause.syscall) throw cause;
        throw new Error(
          `it is not a whole zip file (${cause.message}). Download it again.`
        );
      }
    );
    if (names.map(extname).sort().join() !== '.dbf,.shp') {
      throw new Error(
        'it does not hold one .shp and one .dbf, as a TIGER ADDRFEAT zip does. If it holds CSV files, unzip it and import those.'
      );
    }
    // Named for its county, so that next year's file replaces this year's.
    const county = /_(\d{5})_addrfeat/.exec(`${names} ${path}`)?.[1];
    yield* readRanges(folder, (county && stateOfFips(county)) ?? '');
    return county ? `TIGER/${county}` : basename(path);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
