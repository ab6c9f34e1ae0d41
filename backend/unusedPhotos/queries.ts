import { type Db, inTransaction } from '../db';
import type { PhotosTable } from '../db/tables';
import { photoKey } from '../media';
import { isNotBeingDeleted } from '../photos/retention';

/** Small enough that no query keeps a request waiting. */
export const PAGE_SIZE = 200;

export type PhotoRow = Pick<
  PhotosTable,
  'id' | 'attemptId' | 'sha256' | 'unusedSince'
>;

export interface LooseFile {
  photoId: string;
  key: string;
}

export interface AttemptText {
  seq: number;
  attemptId: string | null;
  text: string;
}

/** Reads every photo, since an index of the few that are due would slow each upload. */
export const listPhotosAfter = (db: Db, id = ''): Promise<PhotoRow[]> =>
  db
    .selectFrom('photos')
    .select(['id', 'attemptId', 'sha256', 'unusedSince'])
    .where('id', '>', id)
    .orderBy('id')
    .limit(PAGE_SIZE)
    .execute();

/** The text of every attempt, void or not: those on jobs, then those in the tray. */
export const attemptTexts = (db: Db) =>
  [
    db
      .selectFrom('attempts')
      .select(['seq', 'id as attemptId', 'record as text'])
      .$castTo<AttemptText>()
      .as('texts'),
    db
      .selectFrom('unmatchedAttempts')
      .select(['seq', 'attemptId', 'body as text'])
      .as('texts'),
  ].map((texts) => db.selectFrom(texts).select(['seq', 'attemptId', 'text']));

export const listTextsAfter = (
  texts: ReturnType<typeof attemptTexts>[number],
  seq = 0
) => texts.where('seq', '>', seq).orderBy('seq').limit(PAGE_SIZE).execute();

/** The attempts that these photos were uploaded for, where they have arrived. */
export async function findAttemptsOf(db: Db, photos: PhotoRow[]) {
  const ids = photos.map(({ attemptId }) => attemptId);
  const attempts: AttemptText[] = [];
  for (const texts of attemptTexts(db)) {
    attempts.push(...(await texts.where('attemptId', 'in', ids).execute()));
  }
  return attempts;
}

export const isNamedBy = (attempts: AttemptText[], photo: PhotoRow) =>
  attempts.some(
    ({ attemptId, text }) =>
      attemptId === photo.attemptId && text.includes(photo.id)
  );

export const markUsed = (db: Db, ids: string[]) =>
  db
    .updateTable('photos')
    .set({ unusedSince: null })
    .where('id', 'in', ids)
    .execute();

/**
 * Deletes a photo's row, and notes that its file is being deleted. Returns false
 * if it was uploaded again or named meanwhile. An attempt takes the same lock.
 */
export const claimPhoto = (db: Db, photo: PhotoRow) =>
  inTransaction(db, async (trx) => {
    const isStillDue = await trx
      .selectFrom('photos')
      .select('id')
      .where('id', '=', photo.id)
      .where('unusedSince', '=', Number(photo.unusedSince))
      .forUpdate()
      .executeTakeFirst();
    if (!isStillDue) return false;
    if (isNamedBy(await findAttemptsOf(trx, [photo]), photo)) return false;
    await trx.deleteFrom('photos').where('id', '=', photo.id).execute();
    const file = { photoId: photo.id, key: photoKey(photo) };
    await insertLooseFiles(trx, [file]);
    return claimLooseFile(trx, file);
  });

/** Returns false if the file was rejoined, or another process is deleting it. */
export async function claimLooseFile(db: Db, { photoId, key }: LooseFile) {
  const { numUpdatedRows } = await db
    .updateTable('looseFiles')
    .set({ deletingSince: Date.now() })
    .where((eb) => eb.and({ photoId, key }))
    .where(isNotBeingDeleted)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export const insertLooseFiles = (db: Db, files: LooseFile[]) =>
  db
    .insertInto('looseFiles')
    .values(files.map(({ photoId, key }) => ({ photoId, key })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Leaves out a file whose upload was under way when it was noted. */
export const listLooseFiles = (db: Db) =>
  db
    .selectFrom('looseFiles')
    .leftJoin('photos', 'photos.id', 'photoId')
    .select(['photoId', 'key'])
    .where('photos.id', 'is', null)
    .execute();

export const forgetLooseFile = (db: Db, { photoId, key }: LooseFile) =>
  db
    .deleteFrom('looseFiles')
    .where((eb) => eb.and({ photoId, key }))
    .execute();

export const forgetLooseFiles = (db: Db) =>
  db.deleteFrom('looseFiles').where(isNotBeingDeleted).execute();

export async function findKnownPhotoIds(db: Db, ids: string[]) {
  const rows = await db
    .selectFrom('photos')
    .select('id')
    .where('id', 'in', ids)
    .union(
      db
        .selectFrom('looseFiles')
        .select('photoId as id')
        .where('photoId', 'in', ids)
    )
    .execute();
  return new Set(rows.map(({ id }) => id));
}

export const insertRestore = (db: Db) =>
  db.insertInto('restores').values({ restoredAt: Date.now() }).execute();

export const findLastRestore = (db: Db) =>
  db
    .selectFrom('restores')
    .select('restoredAt')
    .orderBy('restoredAt', 'desc')
    .executeTakeFirst();

export const findLastReceivedAttempt = (db: Db) =>
  db
    .selectFrom('attempts')
    .select('attemptedAt')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
