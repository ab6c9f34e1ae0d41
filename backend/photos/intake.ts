import { LRUCache } from 'lru-cache';

import type { PhotoInput, PhotoReceipt, User } from '@psf/core';

import type { Db } from '../db';
import { batched } from '../db/batched';
import type { PhotosTable } from '../db/tables';
import { type Created, hasValues } from '../http/edits';
import { idTaken, invalid, notFound } from '../http/errors';
import { neverAssigned } from '../jobs/assigned';
import { photoKey } from '../media';
import { sha256Of } from '../sha256';
import type { Stores } from '../stores';
import { requireWholeJpeg } from './jpeg';

/** A photo that names no job is taken from anyone who ever had one. */
async function requireAssignment(db: Db, { userId, jobId }: PhotosTable) {
  const assignment = await db
    .selectFrom('assignments')
    .select('jobId')
    .where((eb) => eb.and(jobId ? { userId, jobId } : { userId }))
    .limit(1)
    .executeTakeFirst();
  if (assignment) return;
  if (jobId) {
    await db
      .selectFrom('jobs')
      .select('id')
      .where('id', '=', jobId)
      .executeTakeFirstOrThrow(() => notFound('job'));
  }
  throw neverAssigned();
}

/** Says of each row whether it is new. */
async function insertRows(db: Db, rows: PhotosTable[]) {
  // In one order, so that two processes cannot wait on each other.
  const sorted = rows.toSorted((a, b) => a.id.localeCompare(b.id));
  const added = await db
    .insertInto('photos')
    .values(sorted)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  const newIds = new Set(added.map(({ id }) => id));
  return rows.map(({ id }) => newIds.delete(id));
}

/** Gives the function that stores a photo: its bytes first, then its row. */
export function photoIntake({ db, media }: Stores) {
  const insertRow = batched<PhotosTable, boolean>((rows) =>
    insertRows(db, rows)
  );
  // Having been assigned cannot be undone, so a yes is remembered.
  const everAssigned = new LRUCache<string, true>({ max: 2000 });

  return async (
    user: User,
    input: PhotoInput,
    chunks: Buffer[]
  ): Promise<Created<PhotoReceipt>> => {
    const { id, attemptId, jobId = null, takenAt, lat, lon } = input;
    const sha256 = sha256Of(chunks);
    const userId = user.id;
    const row = { id, attemptId, jobId, userId, takenAt, lat, lon, sha256 };
    const pair = `${userId} ${jobId}`;
    if (!everAssigned.get(pair)) await requireAssignment(db, row);
    everAssigned.set(pair, true);
    requireWholeJpeg(chunks);
    if ((input.sha256 ?? sha256) !== sha256) {
      throw invalid({ sha256: 'Not the hash of the file that arrived' });
    }

    await media.put(photoKey(row), chunks);
    const isNew = await insertRow(row);
    if (!isNew) {
      const earlier = await db
        .selectFrom('photos')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      if (!hasValues(earlier, row)) throw idTaken('photo');
    }
    return { record: { id, remoteId: id, sha256 }, isNew };
  };
}
