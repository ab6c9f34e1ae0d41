import { sql } from 'kysely';
import { randomInt } from 'node:crypto';

import type { Job } from '@psf/core';

import type { Db } from '../db';
import type { JobsTable } from '../db/tables';
import { nextUpdatedAt } from '../http/edits';
import { type IndexedJob, reindexJob } from './searchIndex';

type Status = JobsTable['status'];

const CLOSED_JOBS_LISTED_MS = 30 * 24 * 60 * 60 * 1000;

export const newRevision = () => randomInt(2 ** 31);

/** The columns that every change to a job sets. */
export const nextVersion = () => ({
  version: sql<number>`version + 1`,
  revision: newRevision(),
});

export function listedUntil(status: Status) {
  if (status === 'open') return Number.MAX_SAFE_INTEGER;
  return status === 'deleted' ? 0 : Date.now() + CLOSED_JOBS_LISTED_MS;
}

/** Changes the status of a job that the transaction has locked. */
export async function changeJobStatus(
  trx: Db,
  job: IndexedJob & { updatedAt: string },
  status: Status
) {
  await trx
    .updateTable('jobs')
    .set({
      status,
      listedUntil: listedUntil(status),
      updatedAt: nextUpdatedAt(job.updatedAt),
      ...nextVersion(),
    })
    .where('seq', '=', job.seq)
    .execute();
  await reindexJob(trx, job, { status });
}

/** Selects a `Job`'s fields. The caller leaves out deleted jobs. */
export const selectJobs = (db: Db) =>
  db
    .selectFrom('jobs')
    .innerJoin('clients', 'clients.id', 'clientId')
    .select([
      'jobs.id',
      'caseNumber',
      'recipientName',
      'documents',
      'instructions',
      'addressLine',
      'city',
      'state',
      'county',
      'postcode',
      'lat',
      'lon',
      'pinSource',
      'clientId',
      'clients.name as clientName',
      'assignedUserId',
      'dueDate',
      'status',
      'attemptCount',
      'version',
      'updatedAt',
    ])
    .$narrowType<{ status: Job['status'] }>();

/**
 * Reuses the row, and blanks the columns that a list selected for its own use.
 * JSON leaves those out, at a fraction of the cost of a copy without them.
 */
export function toJob(
  row: Omit<Job, 'documents'> & {
    documents: string;
    seq?: number;
    revision?: number;
  }
): Job {
  if (row.seq !== undefined) row.seq = undefined;
  if (row.revision !== undefined) row.revision = undefined;
  return Object.assign(row, { documents: JSON.parse(row.documents) });
}
