import { Semaphore } from 'async-mutex';
import { createHash } from 'node:crypto';

import type { PhotosTable } from '../db/tables';
import { HttpError } from '../http/errors';
import { type MediaFile, type MediaStore, keyOf } from '../media';
import type { Spool } from '../media/spool';

const READS_AT_ONCE = 8;
/** Confirming an attempt goes ahead of showing a photo. */
const CHECK_PRIORITY = 1;

const reads = new Semaphore(READS_AT_ONCE);

/** The store has lost or changed a file. The message is for the log. */
export class FileDamage extends Error {
  readonly state: 'missing' | 'altered';

  constructor(key: string, state: FileDamage['state']) {
    super(`The file ${key} in the photo store is ${state}.`);
    this.state = state;
  }
}

/**
 * Reads a file against its hash, and into `copy` if one is given.
 * Returns null if it is intact, and throws if the store cannot say.
 */
export const findFileDamage = (
  media: MediaStore,
  file: MediaFile,
  copy?: Pick<Spool, 'append'>
) =>
  reads.runExclusive(
    async () => {
      const key = keyOf(file);
      const chunks = await media.read(key);
      if (!chunks) return new FileDamage(key, 'missing');
      const hash = createHash('sha256');
      for await (const chunk of chunks) {
        hash.update(chunk);
        await copy?.append(chunk);
      }
      const isIntact = hash.digest('hex') === file.sha256;
      return isIntact ? null : new FileDamage(key, 'altered');
    },
    1,
    copy ? 0 : CHECK_PRIORITY
  );

export const findDamage = (
  media: MediaStore,
  { id, sha256 }: Pick<PhotosTable, 'id' | 'sha256'>
) => findFileDamage(media, { kind: 'photo', id, sha256 });

export const fileDamaged = (
  { kind, id }: Pick<MediaFile, 'kind' | 'id'>,
  state: string,
  cause: Error
) =>
  new HttpError(
    `${kind}Damaged`,
    `The file of ${kind} ${id} is ${state}. Restore it from a backup.`
  ).causedBy(cause);

/** Throws unless the whole file is intact. */
export async function copyIntactFile(
  media: MediaStore,
  file: MediaFile,
  copy: Pick<Spool, 'append'>
) {
  const damage = await findFileDamage(media, file, copy);
  if (damage) throw fileDamaged(file, damage.state, damage);
}
