import Sqlite from 'better-sqlite3';
import { link, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { photoFolderIn, sqliteFileIn } from '../config';
import { inChunks } from '../db/chunks';
import { type MediaFile, keyOf } from '../media';
import { makePrivateFolder } from '../ownership';
import { sha256Of } from '../sha256';

const FILES_AT_ONCE = 8;

export const mediaPathIn = (folder: string, key: string) =>
  join(photoFolderIn(folder), key);

/** Reads a copy of the database as it is, since migrating would change its hash. */
export function readCopy<Result>(
  folder: string,
  read: (database: Sqlite.Database) => Result
) {
  const database = new Sqlite(sqliteFileIn(folder), { readonly: true });
  try {
    return read(database);
  } finally {
    database.close();
  }
}

/** The database may be that of an earlier release. */
export const hasTable = (database: Sqlite.Database, name: string) =>
  Boolean(
    database.prepare('select 1 from sqlite_schema where name = ?').get(name)
  );

const FILE_TABLES = { photo: 'photos', proof: 'proofs' };

const listFiles = (database: Sqlite.Database) =>
  Object.entries(FILE_TABLES)
    .filter(([, table]) => hasTable(database, table))
    .flatMap(([kind, table]) =>
      database
        .prepare<[string], MediaFile>(
          `select ? as kind, id, sha256 from ${table}`
        )
        .all(kind)
    );

/** Visits each photo and proof that the database in `folder` has a row for. */
export async function forEachFile(
  folder: string,
  visit: (file: MediaFile) => Promise<void>
) {
  for (const chunk of inChunks(readCopy(folder, listFiles), FILES_AT_ONCE)) {
    const visits = chunk.map(visit);
    // After a failure, nothing may still be writing when the caller cleans up.
    await Promise.allSettled(visits);
    await Promise.all(visits);
  }
}

export interface FileCopy {
  path: string;
  bytes: Buffer;
  isIntact: boolean;
}

/**
 * One bad sector must not stop the rest, so an unreadable file counts as missing.
 * A file that equals `checked` is not hashed again.
 */
export async function readMediaFile(
  folder: string,
  file: MediaFile,
  checked?: FileCopy | null
): Promise<FileCopy | null> {
  const path = mediaPathIn(folder, keyOf(file));
  const bytes = await readFile(path).catch(() => null);
  if (!bytes) return null;
  if (checked?.bytes.equals(bytes)) return { ...checked, path };
  return { path, bytes, isIntact: sha256Of(bytes) === file.sha256 };
}

/** Returns false where no hard link can be made, as on exFAT or between disks. */
export async function tryToLink(from: string, to: string) {
  await makePrivateFolder(dirname(to));
  return link(from, to).then(
    () => true,
    () => false
  );
}
