import type { ExpressionBuilder } from 'kysely';

import type { User } from '@psf/core';

import type { Db } from '../db';
import type { Tables } from '../db/tables';
import { HttpError, notFound } from '../http/errors';
import { selectJobs, toJob } from './jobRow';

/** A user's open jobs, and those closed lately. */
export const onListOf =
  (userId: string) => (eb: ExpressionBuilder<Tables, 'jobs'>) =>
    eb('assignedUserId', '=', userId).and('listedUntil', '>', Date.now());

const versionOf = (count: unknown, sum: unknown) => `${count}-${sum ?? 0}`;

export async function listAssignedJobs(db: Db, userId: string) {
  const rows = await selectJobs(db)
    .select(['seq', 'revision'])
    .where(onListOf(userId))
    .execute();
  // Sorted here, so that rows are read while the database is still sending.
  rows.sort(
    (a, b) =>
      Number(a.dueDate > b.dueDate) - Number(a.dueDate < b.dueDate) ||
      a.seq - b.seq
  );
  const sum = rows.reduce((total, row) => total + row.revision, 0);
  return {
    version: versionOf(rows.length, sum),
    jobs: rows.map(toJob),
  };
}

/**
 * Changes whenever a user's jobs or their attempts do. Read it before the list:
 * a change in between then costs one more download, and is never missed.
 */
export async function versionOfList(db: Db, userId: string) {
  const { count, sum } = await db
    .selectFrom('jobs')
    .select(({ fn }) => [
      fn.countAll().as('count'),
      fn.sum('revision').as('sum'),
    ])
    .where(onListOf(userId))
    .executeTakeFirstOrThrow();
  return versionOf(count, sum);
}

/** A job's history is for its present assignee and for coordinators. */
export async function requireJobReader(db: Db, caller: User, jobId: string) {
  const { assignedUserId } = await db
    .selectFrom('jobs')
    .select('assignedUserId')
    .where('id', '=', jobId)
    .where('status', '!=', 'deleted')
    .executeTakeFirstOrThrow(() => notFound('job'));
  if (caller.role !== 'coordinator' && caller.id !== assignedUserId) {
    throw new HttpError('forbidden', 'This job is not assigned to you.');
  }
}

export const neverAssigned = () =>
  new HttpError('forbidden', 'This job was never assigned to you.');
