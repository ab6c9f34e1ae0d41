import { randomInt } from 'node:crypto';

import type { Job } from '@psf/core';

import type { Db } from '../db';
import type { JobsTable } from '../db/tables';
import { nextUpdatedAt } from '../edits';

type Status = JobsTable['status'];

const CLOSED_JOBS_LISTED_MS = 30 * 24 * 60 * 60 * 1000;

export const newRevision = () => randomInt(2 ** 31);

export function listedUntil(status: Status) {
  if (status === 'open') return Number.MAX_SAFE_INTEGER;
  return status === 'deleted' ? 0 : Date.now() + CLOSED_JOBS_LISTED_MS;
}

/** The columns that change with a job's status. */
export const movedTo = (status: Status, lastUpdatedAt: string) => ({
  status,
  listedUntil: listedUntil(status),
  updatedAt: nextUpdatedAt(lastUpdatedAt),
  revision: newRevision(),
});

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
      'updatedAt',
    ])
    .$narrowType<{ status: Job['status'] }>();

/** Reuses the row. */
export const toJob = (
  row: Omit<Job, 'documents'> & { documents: string }
): Job => Object.assign(row, { documents: JSON.parse(row.documents) });
