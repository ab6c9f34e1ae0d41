import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { chmod, open } from 'node:fs/promises';
import { join } from 'node:path';
import { type InferType, array, number, object, string } from 'yup';

import type { Config } from '../config';
import { inheritOwner } from '../ownership';

// A backup is laid out like a data folder, with a manifest beside the database.

export type StorageConfig = Pick<Config, 'dataDir' | 'databaseUrl' | 's3'>;

export const manifestIn = (folder: string) => join(folder, 'backup.json');

export const manifestSchema = object({
  /**
   * 2 if it has signed proofs, so that a release that would leave them behind
   * refuses it. One made before an upgrade must still restore in the old release.
   */
  version: number().oneOf([1, 2]).required(),
  createdAt: string().required(),
  databaseSha256: string().required(),
  photoCount: number().required(),
  /** Photos that were already missing or altered when the backup was made. */
  damagedPhotos: array(string().required()).required(),
  // Releases up to 1.4.0 wrote neither.
  proofCount: number(),
  damagedProofs: array(string().required()),
});
export type Manifest = InferType<typeof manifestSchema>;

export function requireLocalStorage({ databaseUrl, s3 }: StorageConfig) {
  if (databaseUrl) {
    throw new Error(
      'DATABASE_URL is set, so the records are in PostgreSQL. Use pg_dump and pg_restore, and copy the photos and proofs after each dump. After a restore, run "psf after-restore".'
    );
  }
  if (s3) {
    throw new Error(
      'S3_BUCKET is set, so the photos and proofs are in a bucket. Copy the database with sqlite3\'s .backup, then the bucket with rclone or aws s3 sync. After a restore, run "psf after-restore".'
    );
  }
}

export async function sha256OfFile(path: string) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest('hex');
}

/** Makes a file durable, and private to its folder's owner. */
export async function finishFile(path: string) {
  await inheritOwner(path);
  // A copy of a read-only file is read-only too, so this comes before opening it.
  await chmod(path, 0o600);
  const handle = await open(path, 'r+');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
