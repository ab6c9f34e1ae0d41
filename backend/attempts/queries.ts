import type { Attempt, IncomingAttempt, Page } from '@psf/core';

import { type Db, insertIfNew } from '../db';
import { PAGE_SIZE, toPage } from '../http/paging';
import { onListOf } from '../jobs/queries';

function toAttempt(row: { record: string }) {
  const attempt: Attempt = JSON.parse(row.record);
  // Releases up to 1.1.0 stored no exceptions.
  attempt.exceptions ??= [];
  return attempt;
}

const selectAttempts = (db: Db) => db.selectFrom('attempts').select('record');

const selectNewestFirst = (db: Db) =>
  selectAttempts(db)
    .orderBy('attemptedAt', 'desc')
    .orderBy('attempts.seq', 'desc');

export async function findAttempt(db: Db, id: string) {
  const row = await selectAttempts(db).where('id', '=', id).executeTakeFirst();
  return row && toAttempt(row);
}

/** Returns false if the id is taken. */
export const insertAttempt = (db: Db, attempt: Attempt) =>
  insertIfNew(db, 'attempts', {
    id: attempt.id,
    jobId: attempt.jobId,
    userId: attempt.userId,
    attemptedAt: Date.parse(attempt.attemptedAt),
    digest: '',
    record: JSON.stringify(attempt),
  });

export async function listAttemptsOfJob(db: Db, jobId: string) {
  const rows = await selectNewestFirst(db).where('jobId', '=', jobId).execute();
  return rows.map(toAttempt);
}

/** Every attempt, whoever made it, on the jobs that a user's phone holds. */
export async function listAssignedAttempts(db: Db, userId: string) {
  const rows = await selectNewestFirst(db)
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .where(onListOf(userId))
    .execute();
  return rows.map(toAttempt);
}

/** The office's feed, newest received first. */
export async function listIncomingAttempts(
  db: Db,
  cursor?: string
): Promise<Page<IncomingAttempt>> {
  const rows = await selectAttempts(db)
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select(['attempts.seq', 'caseNumber', 'recipientName'])
    .$if(Boolean(cursor), (qb) => qb.where('attempts.seq', '<', Number(cursor)))
    .orderBy('attempts.seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, ({ seq }) => String(seq));
  return {
    items: items.map((row) => ({
      ...toAttempt(row),
      caseNumber: row.caseNumber,
      recipientName: row.recipientName,
    })),
    nextCursor,
  };
}
