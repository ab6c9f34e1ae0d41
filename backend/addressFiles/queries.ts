import type { AddressUpload } from '@psf/core';

import { type Db, insertIfNew } from '../db';
import type { AddressUploadRow } from '../db/addressTables';

const toUpload = (row: AddressUploadRow): AddressUpload => ({
  id: row.id,
  fileName: row.fileName,
  userName: row.userName,
  startedAt: row.startedAt,
  status: row.status,
  fraction: row.fraction,
  count: row.count,
  result: row.result === null ? null : JSON.parse(row.result),
  failure: row.failure,
});

const selectUploads = (db: Db) => db.selectFrom('addressUploads').selectAll();

export async function findUpload(db: Db, id: string) {
  const row = await selectUploads(db).where('id', '=', id).executeTakeFirst();
  return row && toUpload(row);
}

export async function findLatestUpload(db: Db, since: Date) {
  const row = await selectUploads(db)
    .where('startedAt', '>', since.toISOString())
    .orderBy('startedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && toUpload(row);
}

export const findReading = (db: Db) =>
  selectUploads(db).where('isReading', '=', 1).executeTakeFirst();

/** Returns false if its id is taken, or if another file is being read. */
export const insertReading = (
  db: Db,
  upload: Pick<AddressUploadRow, 'id' | 'sourceId' | 'fileName' | 'userName'>
) =>
  insertIfNew(db, 'addressUploads', {
    ...upload,
    startedAt: new Date().toISOString(),
    touchedAt: Date.now(),
    status: 'reading',
    isReading: 1,
    fraction: 0,
    count: 0,
  });

/** Returns false, and changes nothing, if its reading has ended. */
export async function updateReading(
  db: Db,
  id: string,
  change: Partial<AddressUploadRow>
) {
  const { numUpdatedRows } = await db
    .updateTable('addressUploads')
    .set({ ...change, touchedAt: Date.now() })
    .$if(change.status !== undefined, (query) => query.set('isReading', null))
    .where('id', '=', id)
    .where('isReading', '=', 1)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Those of these jobs, of which there must be one, that have a signed proof. */
export async function withSignedProof(db: Db, jobIds: string[]) {
  const rows = await db
    .selectFrom('proofs')
    .select('jobId')
    .where('jobId', 'in', jobIds)
    .execute();
  return new Set(rows.map(({ jobId }) => jobId));
}
