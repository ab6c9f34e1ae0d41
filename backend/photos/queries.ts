import {
  type Attempt,
  applyAmendments,
  attemptFactsForPhotos,
} from '@psf/core';

import { type Db, insertIfNew } from '../db';
import { type Slots, prepared } from '../db/prepared';
import type { PhotosTable } from '../db/tables';

const selectPhotos = (db: Db) => db.selectFrom('photos').selectAll();

export const findPhoto = (db: Db, id: string) =>
  selectPhotos(db).where('id', '=', id).executeTakeFirst();

/** In a transaction it locks them, so that none is deleted as unused meanwhile. */
export async function findPhotos(db: Db, ids: string[]) {
  // PostgreSQL refuses an empty list.
  if (ids.length === 0) return [];
  return selectPhotos(db)
    .where('id', 'in', ids)
    .orderBy('id')
    .$if(db.isTransaction, (qb) => qb.forUpdate())
    .execute();
}

type PhotoIds = Pick<PhotosTable, 'id' | 'attemptId'>;

const selectTraces = prepared((db, { id, attemptId }: Slots<PhotoIds>) =>
  db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', id)
    .unionAll([
      db
        .selectFrom('looseFiles')
        .select('photoId as id')
        .where('photoId', '=', id),
      db.selectFrom('attempts').select('id').where('id', '=', attemptId),
    ])
);

/** True of nearly every upload: it has no row or loose file, and its attempt is yet to come. */
export const isUnheardOf = async (db: Db, { id, attemptId }: PhotoIds) =>
  (await selectTraces(db, { id, attemptId })).rows.length === 0;

/** Returns false if the id is taken. */
export const insertPhoto = (db: Db, photo: PhotosTable) =>
  insertIfNew(db, 'photos', { ...photo, unusedSince: Date.now() });

/** The photos that one stored attempt names, or that all of a job's do. */
export async function listAttachments(
  db: Db,
  attempts: { id: string } | { jobId: string }
) {
  const rows = await db
    .selectFrom('attempts')
    .select(['jobId', 'record', 'amendments'])
    .where((eb) => eb.and(attempts))
    .execute();
  return rows.flatMap(({ jobId, record, amendments }) => {
    const attempt: Attempt = {
      ...JSON.parse(record),
      amendments: JSON.parse(amendments),
    };
    const facts = attemptFactsForPhotos(attempt);
    // A photo counts as missing also if it is someone else's.
    const { missingPhotos = [] } = applyAmendments(attempt);
    return attempt.photoIds
      .filter((id) => missingPhotos.every((it) => it.id !== id))
      .map((photoId) => ({ jobId, photoId, facts }));
  });
}

/** Whether an attempt that its uploader sent for review names the photo. */
export async function isInReview(
  db: Db,
  { id, userId, attemptId }: PhotosTable
) {
  const rows = await db
    .selectFrom('unmatchedAttempts')
    .select('photoIds')
    .where((eb) => eb.and({ userId, attemptId }))
    .execute();
  return rows.some(({ photoIds }) => JSON.parse(photoIds).includes(id));
}
