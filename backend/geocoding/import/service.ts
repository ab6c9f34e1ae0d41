import { stat } from 'node:fs/promises';

import type { Db } from '../../db';
import type { AddressFile, PointEntry, RangeEntry } from './addressFile';
import { readOpenAddresses } from './openAddresses';
import {
  activateSources,
  deleteRetiredSources,
  insertEntries,
  insertLoadingSource,
  retireLoadingSources,
  touchSources,
} from './queries';
import { readTiger } from './tiger';

export { listSources, retireSource, deleteRetiredSources } from './queries';

/** Larger sorted batches are written faster. A range takes more memory than a point. */
const ROWS_IN_MEMORY = { points: 50_000, ranges: 20_000 };

export interface ImportedFile {
  path: string;
  name: string;
  kind: 'points' | 'ranges';
  count: number;
  skips: { reason: string; count: number; first: string }[];
  replaced: boolean;
}

type OnProgress = (path: string, count: number) => void;

export const describeSkips = (skips: ImportedFile['skips']) =>
  skips.map(
    ({ reason, count, first }) =>
      `${count.toLocaleString('en-US')} with ${reason} (first at ${first})`
  );

async function loadFile(
  file: AddressFile,
  rowsInMemory: number,
  store: (entries: (PointEntry | RangeEntry)[], count: number) => Promise<void>
) {
  const skips: ImportedFile['skips'] = [];
  const buffered: (PointEntry | RangeEntry)[] = [];
  let count = 0;
  let next = await file.next();
  for (; !next.done; next = await file.next()) {
    const entry = next.value;
    if ('skipped' in entry) {
      const known = skips.find(({ reason }) => reason === entry.skipped);
      if (known) known.count += 1;
      else skips.push({ reason: entry.skipped, count: 1, first: entry.where });
      continue;
    }
    count += 1;
    if (buffered.push(entry) === rowsInMemory)
      await store(buffered.splice(0), count);
  }
  if (count === 0) {
    const found = describeSkips(skips).join('; ') || 'it has no rows';
    throw new Error(`it holds no usable address: ${found}.`);
  }
  await store(buffered, count);
  return { name: next.value, count, skips };
}

async function loadFiles(
  db: Db,
  paths: string[],
  ids: string[],
  onProgress: OnProgress
) {
  const loaded: (Omit<ImportedFile, 'replaced'> & { id: string })[] = [];
  for (const path of paths) {
    const id = await insertLoadingSource(db);
    ids.push(id);
    const kind = /\.zip$/i.test(path) ? 'ranges' : 'points';
    const file = kind === 'ranges' ? readTiger(path) : readOpenAddresses(path);
    try {
      const read = await loadFile(
        file,
        ROWS_IN_MEMORY[kind],
        async (entries, count) => {
          await insertEntries(db, id, entries);
          await touchSources(db, ids);
          onProgress(path, count);
        }
      );
      const sameName = loaded.find(({ name }) => name === read.name);
      if (sameName)
        throw new Error(`it would replace ${sameName.path}. Give only one.`);
      loaded.push({ id, path, kind, ...read });
    } catch (cause) {
      await file.return('');
      const { message } = cause as Error;
      throw new Error(`${path}: ${message}\nNothing was imported.`, { cause });
    }
  }
  return loaded;
}

/** Imports every file or none, each in place of its earlier import. */
export async function importAddresses(
  db: Db,
  paths: string[],
  onProgress: OnProgress = () => undefined
): Promise<ImportedFile[]> {
  // The paths are checked first, so that a typo in the last one fails at once.
  for (const path of paths) {
    if (!(await stat(path).catch(() => null))?.isFile()) {
      throw new Error(`${path} is not a file. Nothing was imported.`);
    }
  }
  const ids: string[] = [];
  try {
    const loaded = await loadFiles(db, paths, ids, onProgress);
    const replaced = await activateSources(db, loaded);
    return loaded.map(({ id: _id, ...file }) => ({
      ...file,
      replaced: replaced.includes(file.name),
    }));
  } finally {
    await retireLoadingSources(db, ids);
    await deleteRetiredSources(db);
  }
}
