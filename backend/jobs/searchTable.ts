// Writes the jobSearch table, which holds nothing that the jobs do not.
import { SEARCHED_FIELDS, searchTextsOf } from '@psf/core';

import type { Db } from '../db';
import { inChunks } from '../db/chunks';
import { hasSeqIn } from '../db/portable';
import type { StoredJob } from './rows';
import { prefilterTextsOf } from './searchPrefilter';

const JOBS_PER_INSERT = 500;

/** What a job's own row gives to its search texts. */
export const SEARCHED_COLUMNS = [
  ...SEARCHED_FIELDS.filter((field) => field !== 'clientName'),
  ...(['clientId', 'otherAddresses'] as const),
];

export async function insertSearchRows(db: Db, jobs: { seq: number }[]) {
  const seqs = jobs.map(({ seq }) => seq);
  for (const chunk of inChunks(seqs, JOBS_PER_INSERT)) {
    const rows = await db
      .selectFrom('jobs')
      .innerJoin('clients', 'clients.id', 'clientId')
      .select(SEARCHED_COLUMNS)
      .select(['seq', 'status', 'dueDate', 'clients.name as clientName'])
      .where(hasSeqIn(db, chunk))
      .orderBy('seq')
      .execute();
    await db
      .insertInto('jobSearch')
      .values(
        rows.map((job) => {
          const { seq, status, dueDate } = job;
          const otherAddresses = JSON.parse(job.otherAddresses);
          const texts = searchTextsOf({ ...job, otherAddresses });
          return { seq, status, dueDate, ...texts, ...prefilterTextsOf(texts) };
        })
      )
      // Another process may have written a row meanwhile, which is no older.
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Adds the rows that a migration left out. If stopped, it resumes next time. */
export async function fillSearchTable(db: Db) {
  const missing = await db
    .selectFrom('jobs')
    .leftJoin('jobSearch', 'jobSearch.seq', 'jobs.seq')
    .select('jobs.seq')
    .where('jobSearch.seq', 'is', null)
    .orderBy('jobs.seq')
    .execute();
  await insertSearchRows(db, missing);
}

/** Rewrites the rows of jobs that `trx` has locked. */
export async function refreshSearchRows(trx: Db, jobs: { seq: number }[]) {
  if (jobs.length === 0) return;
  const seqs = jobs.map(({ seq }) => seq);
  await trx.deleteFrom('jobSearch').where(hasSeqIn(trx, seqs)).execute();
  await insertSearchRows(trx, jobs);
}

/** Copies one of the two columns that are not text to search. */
export async function saveSearchColumn(
  trx: Db,
  column: 'status' | 'dueDate',
  jobs: StoredJob[]
) {
  for (const value of new Set(jobs.map((job) => job[column]))) {
    const seqs = jobs.filter((it) => it[column] === value).map((it) => it.seq);
    await trx
      .updateTable('jobSearch')
      .set({ [column]: value })
      .where(hasSeqIn(trx, seqs))
      .execute();
  }
}
