import Sqlite from 'better-sqlite3';
import { link, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { photoFolderIn, sqliteFileIn } from '../config';
import { inChunks } from '../db/chunks';
import type { PhotosTable } from '../db/tables';
import { photoKey } from '../media';
import { makePrivateFolder } from '../ownership';
import { sha256Of } from '../sha256';

export type Photo = Pick<PhotosTable, 'id' | 'attemptId' | 'sha256'>;

const PHOTOS_AT_ONCE = 8;

export const photoPathIn = (folder: string, key: string) =>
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

/** Visits each photo that the database in `folder` has a row for. */
export async function forEachPhoto(
  folder: string,
  visit: (photo: Photo) => Promise<void>
) {
  const photos = readCopy(folder, (database) =>
    database
      .prepare<[], Photo>('select id, attemptId, sha256 from photos')
      .all()
  );
  for (const chunk of inChunks(photos, PHOTOS_AT_ONCE)) {
    const visits = chunk.map(visit);
    // After a failure, nothing may still be writing when the caller cleans up.
    await Promise.allSettled(visits);
    await Promise.all(visits);
  }
}

export interface PhotoFile {
  path: string;
  bytes: Buffer;
  isIntact: boolean;
}

/**
 * One bad sector must not stop the rest, so an unreadable file counts as missing.
 * A file that equals `checked` is not hashed again.
 */
export async function readPhoto(
  folder: string,
  photo: Photo,
  checked?: PhotoFile | null
): Promise<PhotoFile | null> {
  const path = photoPathIn(folder, photoKey(photo));
  const bytes = await readFile(path).catch(() => null);
  if (!bytes) return null;
  if (checked?.bytes.equals(bytes)) return { ...checked, path };
  return { path, bytes, isIntact: sha256Of(bytes) === photo.sha256 };
}

/** Returns false where no hard link can be made, as on exFAT or between disks. */
export async function tryToLink(from: string, to: string) {
  await makePrivateFolder(dirname(to));
  return link(from, to).then(
    () => true,
    () => false
  );
}
