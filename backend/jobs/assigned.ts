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

export async function listAssignedJobs(db: Db, userId: string) {
  const rows = await selectJobs(db)
    .select('seq')
    .where(onListOf(userId))
    .execute();
  // Sorted here, so that rows are read while the database is still sending.
  rows.sort(
    (a, b) =>
      Number(a.dueDate > b.dueDate) - Number(a.dueDate < b.dueDate) ||
      a.seq - b.seq
  );
  return rows.map(toJob);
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
