import type { Readable } from 'node:stream';

import { isInUnitedStates } from '@psf/core';

import { stateOfFips } from '../regions/countyAtlas';
import { readHouse, readStreet, streetKey } from '../streets/streetAddress';
import {
  type AddressFile,
  BadFileError,
  type OnRead,
  type OpenFile,
  type RangeEntry,
  readPostcode,
} from './addressFile';
import { openZip } from './unzip';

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

function damaged(cause: NodeJS.ErrnoException): never {
  if (cause.syscall) throw cause;
  throw new BadFileError('its .shp or .dbf is damaged. Download it again.');
}

async function* readRanges(shp: Readable, dbf: Readable, state: string) {
  // Loaded here, since a serving backend has no use for its encoding tables.
  const { openDbf, openShp } = await import('shapefile');
  try {
    const shapes = await openShp(shp).catch(damaged);
    const table = await openDbf(dbf, { encoding: 'utf-8' }).catch(damaged);
    for (let record = 1; ; record++) {
      const [shape, row] = await Promise.all([
        shapes.read(),
        table.read(),
      ]).catch(damaged);
      if (shape.done !== row.done) {
        throw new BadFileError(
          `its .shp and .dbf part company at record ${record}.`
        );
      }
      if (row.done) return;
      const fields: Fields = row.value ?? {};
      const missing = REQUIRED_COLUMNS.find((name) => !(name in fields));
      if (missing) {
        throw new BadFileError(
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
    shp.destroy();
    dbf.destroy();
  }
}

/** Reads house-number ranges from a Census TIGER/Line ADDRFEAT zip. */
export async function* readTiger(file: OpenFile, onRead: OnRead): AddressFile {
  const parts = await openZip(file, /\.(shp|dbf)$/);
  const [shp, dbf] = ['.shp', '.dbf'].map((ending) =>
    parts.find(({ name }) => name.endsWith(ending))
  );
  if (!shp || !dbf || parts.length > 2) {
    throw new BadFileError(
      'it does not hold one .shp and one .dbf, as a TIGER ADDRFEAT zip does. If it holds GeoJSON or CSV files, unzip it and import those.'
    );
  }
  await shp.verify();
  await dbf.verify();
  const county = /_(\d{5})_addrfeat/.exec(`${shp.name} ${file.name}`)?.[1];
  const state = (county && stateOfFips(county)) ?? '';
  yield* readRanges(shp.open(), dbf.open(onRead), state);
  return county;
}
