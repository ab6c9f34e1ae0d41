import { type FileHandle, open, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import type { AddressSource, ImportedFile } from '@psf/core';

import type { Db } from '../../db';
import type { OpenFile } from './addressFile';
import { type Progress, loadFile } from './load';
import { countyOfRanges, freeName, withArea } from './naming';
import {
  deleteRetiredSources,
  discardUnusedSources,
  insertEntries,
  insertLoadingSource,
  listSources as listSourceRows,
  retireSource,
  updateLoadingSources,
} from './queries';
import { replaces } from './replacement';

export { describeSkips } from './load';
export {
  deleteRetiredSources,
  insertLoadingSource,
  listRetiredIds,
  retireLoadingSources,
  retireSource,
} from './queries';

export interface FileToImport extends OpenFile {
  /** From `insertLoadingSource`. */
  sourceId: string;
  /** What messages call it. */
  label: string;
}

interface Listeners {
  onProgress?(label: string, soFar: Progress): void;
  /** Runs in the transaction that puts the files in use. */
  onImported?(trx: Db, files: ImportedFile[]): Promise<void>;
}

interface LoadedFile extends Omit<ImportedFile, 'replaced'> {
  label: string;
  earlier: AddressSource[];
}

export const listSources = async (db: Db): Promise<AddressSource[]> =>
  (await listSourceRows(db)).map(withArea);

async function loadFiles(db: Db, files: FileToImport[], listeners: Listeners) {
  const ids = files.map(({ sourceId }) => sourceId);
  const loaded: LoadedFile[] = [];
  for (const file of files) {
    const { sourceId: id, label } = file;
    try {
      const read = await loadFile(file, async (entries, soFar) => {
        await insertEntries(db, id, entries);
        await updateLoadingSources(db, ids);
        listeners.onProgress?.(label, soFar);
      });
      const twin = loaded.find(({ name }) => name === read.name);
      if (twin && countyOfRanges(twin.name)) {
        throw new Error(`it would replace ${twin.label}. Give only one.`);
      }
      const earlier = [];
      for (const old of await listSourceRows(db)) {
        if (await replaces(db, { id, ...read }, old)) earlier.push(old);
      }
      loaded.push({ id, label, earlier, ...read });
    } catch (cause) {
      const { message } = cause as Error;
      throw new Error(`${label}: ${message}\nNothing was imported.`, { cause });
    }
  }
  return loaded;
}

async function activate(trx: Db, file: LoadedFile): Promise<ImportedFile> {
  const { id, fileName, area, kind, count, skips } = file;
  const replaced = [];
  for (const old of file.earlier) {
    if (await retireSource(trx, { id: old.id })) replaced.push(old.name);
  }
  const taken = (await listSourceRows(trx)).map((it) => it.name);
  const name = freeName(file.name, taken);
  const source = { name, fileName, area, kind, count };
  await updateLoadingSources(trx, [id], { ...source, status: 'live' });
  return withArea({ id, ...source, skips, replaced });
}

/**
 * Imports every file or none, each in place of its earlier import. The `cause`
 * of its error is a `BadFileError` if a file is at fault.
 */
export async function importFiles(
  db: Db,
  files: FileToImport[],
  listeners: Listeners = {}
) {
  try {
    const loaded = await loadFiles(db, files, listeners);
    return await db.transaction().execute(async (trx) => {
      const imported = [];
      for (const file of loaded) imported.push(await activate(trx, file));
      await listeners.onImported?.(trx, imported);
      return imported;
    });
  } finally {
    await discardUnusedSources(
      db,
      files.map(({ sourceId }) => sourceId)
    );
    await deleteRetiredSources(db);
  }
}

/** The same for files on disk. */
export async function importAddresses(
  db: Db,
  paths: string[],
  onProgress?: Listeners['onProgress']
) {
  // The paths are checked first, so that a typo in the last one fails at once.
  for (const path of paths) {
    if (!(await stat(path).catch(() => null))?.isFile()) {
      throw new Error(`${path} is not a file. Nothing was imported.`);
    }
  }
  const handles: FileHandle[] = [];
  try {
    const files: FileToImport[] = [];
    for (const path of paths) {
      const handle = await open(path);
      handles.push(handle);
      files.push({
        name: basename(path),
        label: path,
        fd: handle.fd,
        size: (await handle.stat()).size,
        sourceId: await insertLoadingSource(db),
      });
    }
    return await importFiles(db, files, { onProgress });
  } finally {
    await Promise.all(handles.map((handle) => handle.close()));
  }
}
