import type { Attempt, Photo, User } from '@psf/core';

import { historyOfJob } from '../attempts/history';
import type { Db } from '../db';
import { notFound } from '../http/errors';
import { requireJobReader } from '../jobs/assigned';

// A photo is shown only once a stored attempt names it: until then the server
// may still remove it, or delete the whole attempt.

const photoIdsIn = (record: string) => (JSON.parse(record) as Attempt).photoIds;

/** Newest first. */
export async function photosOfJob(db: Db, jobId: string): Promise<Photo[]> {
  const ids = (await historyOfJob(db, jobId)).flatMap(
    ({ photoIds }) => photoIds
  );
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('photos')
    .select(['id', 'attemptId', 'takenAt', 'lat', 'lon', 'sha256'])
    .where('id', 'in', ids)
    .orderBy('id')
    .execute();
  return rows
    .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt))
    .map((row) => ({
      ...row,
      remoteId: row.id,
      thumbnailUrl: `/api/photos/${row.id}/thumbnail`,
      fullUrl: `/api/photos/${row.id}`,
    }));
}

export async function findPhotoFor(db: Db, caller: User, id: string) {
  const row = await db
    .selectFrom('photos')
    .innerJoin('attempts', 'attempts.id', 'attemptId')
    .select(['sha256', 'attempts.jobId', 'record'])
    .where('photos.id', '=', id)
    .executeTakeFirst();
  if (!row || !photoIdsIn(row.record).includes(id)) throw notFound('photo');
  await requireJobReader(db, caller, row.jobId);
  return { id, sha256: row.sha256 };
}
