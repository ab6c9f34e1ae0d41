// Reads one file into a source that is not yet in use.
import type { ImportedFile } from '@psf/core';

import {
  BadFileError,
  type OnRead,
  type OpenFile,
  type PointEntry,
  type RangeEntry,
  type Skip,
} from './addressFile';
import { bytesOf, headOf, isZip, withShortLines } from './bytes';
import { readCsv } from './csv';
import { isGeoJson, readGeoJson } from './geoJson';
import { Sample, nameOfPoints, nameOfRanges } from './naming';
import { inItsTowns } from './points';
import { readTiger } from './tiger';

/** Larger sorted batches are written faster. A range takes more memory than a point. */
const ROWS_IN_MEMORY = { points: 50_000, ranges: 20_000 };

type Skips = ImportedFile['skips'];

export interface Progress {
  fraction: number;
  count: number;
}

export const describeSkips = (skips: Skips) =>
  skips.map(
    ({ reason, count, first }) =>
      `${count.toLocaleString('en-US')} with ${reason} (first at ${first})`
  );

function addSkip(skips: Skips, { skipped, where }: Skip) {
  const known = skips.find(({ reason }) => reason === skipped);
  if (known) known.count += 1;
  else skips.push({ reason: skipped, count: 1, first: where });
}

async function openReader(file: OpenFile, onRead: OnRead) {
  if (await isZip(file)) {
    return { kind: 'ranges', rows: readTiger(file, onRead) } as const;
  }
  const head = await headOf(bytesOf(file));
  const read = isGeoJson(head) ? readGeoJson : readCsv;
  const rows = read(head, withShortLines(bytesOf(file, onRead)));
  return { kind: 'points', rows } as const;
}

export async function loadFile(
  file: OpenFile,
  store: (
    entries: (PointEntry | RangeEntry)[],
    soFar: Progress
  ) => Promise<void>
) {
  let [fraction, count] = [0, 0];
  const { kind, rows } = await openReader(file, (read) => {
    fraction = Math.min(1, read);
  });
  const skips: Skips = [];
  const sample = new Sample<PointEntry>();
  const buffered: (PointEntry | RangeEntry)[] = [];
  try {
    let next = await rows.next();
    for (let seen = 1; !next.done; seen++, next = await rows.next()) {
      const entry = next.value;
      if ('skipped' in entry) addSkip(skips, entry);
      else count += 1;
      if ('path' in entry) buffered.push(entry);
      if ('house' in entry) {
        buffered.push(...inItsTowns(entry));
        sample.add(entry);
      }
      if (seen % ROWS_IN_MEMORY[kind] === 0) {
        await store(buffered.splice(0), { fraction, count });
      }
    }
    if (count === 0) {
      const found = describeSkips(skips).join('; ') || 'it has no rows';
      throw new BadFileError(`it holds no usable address: ${found}.`);
    }
    await store(buffered, { fraction: 1, count });
    const naming =
      kind === 'ranges'
        ? nameOfRanges(file.name, next.value ?? undefined)
        : nameOfPoints(file.name, sample.items);
    return { ...naming, fileName: file.name, kind, count, skips };
  } finally {
    await rows.return();
  }
}
