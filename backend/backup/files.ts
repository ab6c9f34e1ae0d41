import Sqlite from 'better-sqlite3';
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open, readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { type InferType, array, number, object, string } from 'yup';

import { type Config, photoFolderIn, sqliteFileIn } from '../config';
import { photoKey } from '../media';
import { openDiskStore } from '../media/disk';
import { sha256Of } from '../sha256';

// A backup is laid out like a data folder, with a manifest beside the database.

export type StorageConfig = Pick<Config, 'dataDir' | 'databaseUrl' | 's3'>;

export const manifestIn = (folder: string) => join(folder, 'backup.json');

export const manifestSchema = object({
  version: number().oneOf([1]).required(),
  createdAt: string().required(),
  databaseSha256: string().required(),
  photoCount: number().required(),
  /** Photos that were already missing or altered when the backup was made. */
  damagedPhotos: array(string().required()).required(),
});
export type Manifest = InferType<typeof manifestSchema>;

export function requireLocalStorage({ databaseUrl, s3 }: StorageConfig) {
  if (databaseUrl) {
    throw new Error(
      'DATABASE_URL is set, so the records are in PostgreSQL. Use pg_dump and pg_restore, and copy the photos after each dump.'
    );
  }
  if (s3) {
    throw new Error(
      "S3_BUCKET is set, so the photos are in a bucket. Copy the database with sqlite3's .backup, then the bucket with rclone or aws s3 sync."
    );
  }
}

const nullIfMissing = (error: NodeJS.ErrnoException) => {
  if (error.code !== 'ENOENT') throw error;
  return null;
};

export const listFolder = async (folder: string) =>
  (await readdir(folder).catch(nullIfMissing)) ?? [];

export async function sha256OfFile(path: string) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest('hex');
}

/** Makes a file private and durable. */
export async function finishFile(path: string) {
  const handle = await open(path, 'r+');
  try {
    await handle.chmod(0o600);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/**
 * Copies each photo that the database in `to` names, and lists those that are
 * missing or fail their hash. An altered file is copied too, as no better one exists.
 */
export async function copyPhotos(from: string, to: string) {
  const store = await openDiskStore(photoFolderIn(to));
  const database = new Sqlite(sqliteFileIn(to), { readonly: true });
  const damagedPhotos: string[] = [];
  let photoCount = 0;
  try {
    const photos = database.prepare<[], { id: string; sha256: string }>(
      'select id, sha256 from photos'
    );
    for (const photo of photos.iterate()) {
      const key = photoKey(photo);
      const bytes = await readFile(join(photoFolderIn(from), key)).catch(
        nullIfMissing
      );
      if (bytes) await store.put(key, bytes);
      const hash = bytes && sha256Of(bytes);
      if (hash === photo.sha256) photoCount += 1;
      else damagedPhotos.push(key);
    }
  } finally {
    database.close();
  }
  return { photoCount, damagedPhotos };
}
