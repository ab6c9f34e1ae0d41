// Writes the jobSearch table, which holds nothing that the jobs do not.
import { searchTextsOf } from '@psf/core';

import type { Db } from '../db';
import { inChunks } from '../db/chunks';
import { hasSeqIn } from '../db/portable';
import { refreshListRows } from './list/table';
import type { StoredJob } from './rows';
import { prefilterTextsOf } from './searchPrefilter';

const JOBS_PER_INSERT = 500;

async function insertSearchRows(db: Db, jobs: { seq: number }[]) {
  const seqs = jobs.map(({ seq }) => seq);
  for (const chunk of inChunks(seqs, JOBS_PER_INSERT)) {
    const rows = await db
      .selectFrom('jobs')
      .innerJoin('clients', 'clients.id', 'clientId')
      .selectAll('jobs')
      .select('clients.name as clientName')
      .where('seq', 'in', chunk)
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

/** Writes the rows of jobs that have none, here and in the office's list. */
export async function insertCopiedRows(trx: Db, jobs: { seq: number }[]) {
  await insertSearchRows(trx, jobs);
  await refreshListRows(trx, jobs);
}

/**
 * Rewrites the rows of a job, or of a client's jobs, which `trx` has locked. The
 * office's list sorts by the same texts, so its rows follow.
 */
export async function refreshSearchRows(
  trx: Db,
  column: 'jobs.id' | 'jobs.clientId',
  id: string
) {
  const jobs = trx.selectFrom('jobs').select('seq').where(column, '=', id);
  await trx.deleteFrom('jobSearch').where('seq', 'in', jobs).execute();
  await insertCopiedRows(trx, await jobs.execute());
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
