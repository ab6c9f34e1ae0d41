// Writes the jobList table, which holds nothing that the other tables do not.
import { sql } from 'kysely';

import { type Client, readInZone } from '@psf/core';

import { type Db, inTransaction } from '../../db';
import { inChunks } from '../../db/chunks';
import { holdJobs } from '../../db/holdJobs';
import { type JobListTable, groupKeyOf, sortKeyOf } from '../../db/listTable';
import { hasSeqIn } from '../../db/portable';
import { zoneOffsetsAround } from '../../geocoding';

const JOBS_PER_INSERT = 500;
const MINUTE_MS = 60_000;

/** A withdrawn proof leaves nothing to sign. */
const awaitsProof = sql<0 | 1>`case when exists (
  select 1 from "awaitedProofs" where "jobId" = jobs.id and reason != 'withdrawn'
) then 1 else 0 end`;

function endOfDay(day: string, timeZone: string) {
  const offsets = zoneOffsetsAround(timeZone || 'UTC', day);
  return Date.parse(readInZone(`${day}T23:59`, offsets)) + MINUTE_MS;
}

async function buildRows(db: Db, seqs: number[]): Promise<JobListTable[]> {
  const jobs = await db
    .selectFrom('jobs')
    .innerJoin('clients', 'clients.id', 'clientId')
    .leftJoin('users', 'users.id', 'assignedUserId')
    .select(['seq', 'attemptCount', 'status', 'dueDate', 'mailingDueDate'])
    .select(['assignedUserId', 'clientId', awaitsProof.as('awaitsProof')])
    .select(['caseNumber', 'recipientName', 'timeZone'])
    .select(['clients.name as clientName', 'users.name as userName'])
    .where(hasSeqIn(db, seqs))
    .where('status', '!=', 'deleted')
    .$narrowType<Pick<JobListTable, 'status'>>()
    .orderBy('seq')
    .execute();
  return jobs.map(
    ({
      caseNumber,
      recipientName,
      timeZone,
      clientName,
      userName,
      ...job
    }) => ({
      ...job,
      overdueAt: endOfDay(job.dueDate, timeZone),
      caseOrder: sortKeyOf(caseNumber),
      recipientOrder: sortKeyOf(recipientName),
      clientOrder: groupKeyOf({ id: job.clientId, name: clientName }),
      serverOrder: job.assignedUserId
        ? groupKeyOf({ id: job.assignedUserId, name: userName ?? '' })
        : '',
    })
  );
}

async function insertListRows(db: Db, seqs: number[]) {
  for (const chunk of inChunks(seqs, JOBS_PER_INSERT)) {
    const rows = await buildRows(db, chunk);
    if (rows.length === 0) continue;
    await db
      .insertInto('jobList')
      .values(rows)
      // Another process may have written a row meanwhile, which is no older.
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/**
 * Adds the rows that a migration left out, once the jobs have their time zones.
 * If stopped, it resumes next time.
 */
export async function fillListTable(db: Db) {
  const missing = await db
    .selectFrom('jobs')
    .leftJoin('jobList', 'jobList.seq', 'jobs.seq')
    .select('jobs.seq')
    .where('jobList.seq', 'is', null)
    .where('jobs.status', '!=', 'deleted')
    .orderBy('jobs.seq')
    .execute();
  const seqs = missing.map(({ seq }) => seq);
  for (const chunk of inChunks(seqs, JOBS_PER_INSERT)) {
    await inTransaction(db, async (trx) => {
      // Another process may be at work already, and delete one of them.
      await holdJobs(trx, chunk);
      await insertListRows(trx, chunk);
    });
  }
}

/** Rewrites the rows of jobs that `trx` has locked. */
export async function refreshListRows(trx: Db, jobs: { seq: number }[]) {
  if (jobs.length === 0) return;
  const seqs = jobs.map(({ seq }) => seq);
  await trx.deleteFrom('jobList').where(hasSeqIn(trx, seqs)).execute();
  await insertListRows(trx, seqs);
}

/** Call it when a client, whose jobs `trx` has locked, has a new name. */
export const saveClientOrder = (trx: Db, client: Client) =>
  trx
    .updateTable('jobList')
    .set({ clientOrder: groupKeyOf(client) })
    .where('clientId', '=', client.id)
    .execute();

/** Call it when the awaited proofs of these locked jobs have been worked out. */
export function saveAwaitsProof(trx: Db, jobs: { seq: number }[]) {
  const now = sql<0 | 1>`(
    select ${awaitsProof} from jobs where jobs.seq = "jobList".seq)`;
  const seqs = jobs.map(({ seq }) => seq);
  return trx
    .updateTable('jobList')
    .set({ awaitsProof: now })
    .where(hasSeqIn(trx, seqs))
    .where('awaitsProof', '!=', now)
    .execute();
}
