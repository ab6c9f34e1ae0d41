import type { Mailing } from '@psf/core';

import { type Db, insertIfNew } from '../db';

/** Oldest recorded first. */
export async function listMailingsOfJobs(db: Db, jobIds: string[]) {
  const rows = await db
    .selectFrom('mailings')
    .select('record')
    .where('jobId', 'in', jobIds)
    .orderBy('seq')
    .execute();
  return rows.map(({ record }): Mailing => JSON.parse(record));
}

export const listMailings = (db: Db, jobId: string) =>
  listMailingsOfJobs(db, [jobId]);

/** Returns false if the id is taken. */
export const insertMailing = (trx: Db, mailing: Mailing) =>
  insertIfNew(trx, 'mailings', {
    id: mailing.id,
    jobId: mailing.jobId,
    record: JSON.stringify(mailing),
  });

export const saveMailing = (trx: Db, mailing: Mailing) =>
  trx
    .updateTable('mailings')
    .set({ record: JSON.stringify(mailing) })
    .where('id', '=', mailing.id)
    .execute();
