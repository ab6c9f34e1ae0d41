import type { Attempt, IncomingAttempt, Page } from '@psf/core';

import type { Db } from '../db';
import { PAGE_SIZE, toPage } from '../http/paging';
import { onListOf } from '../jobs/assigned';

const attempts = (db: Db) => db.selectFrom('attempts').select('record');
const attemptsWithJobs = (db: Db) =>
  attempts(db).innerJoin('jobs', 'jobs.id', 'jobId');

export async function historyOfJob(db: Db, jobId: string) {
  const rows = await attempts(db)
    .where('jobId', '=', jobId)
    .orderBy('attemptedAt', 'desc')
    .orderBy('seq', 'desc')
    .execute();
  return rows.map(({ record }): Attempt => JSON.parse(record));
}

/** Every attempt, whoever made it, on the jobs that a user's phone holds. */
export async function historyOfList(db: Db, userId: string) {
  const rows = await attemptsWithJobs(db)
    .select('attemptedAt')
    .where(onListOf(userId))
    .execute();
  return rows
    .sort((a, b) => b.attemptedAt - a.attemptedAt)
    .map(({ record }): Attempt => JSON.parse(record));
}

/** The office's feed, newest received first. */
export async function incomingAttempts(
  db: Db,
  cursor?: string
): Promise<Page<IncomingAttempt>> {
  const rows = await attemptsWithJobs(db)
    .select(['attempts.seq', 'caseNumber', 'recipientName'])
    .$if(Boolean(cursor), (qb) => qb.where('attempts.seq', '<', Number(cursor)))
    .orderBy('attempts.seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = toPage(rows, ({ seq }) => String(seq));
  return {
    ...page,
    items: page.items.map(({ record, caseNumber, recipientName }) => ({
      ...JSON.parse(record),
      caseNumber,
      recipientName,
    })),
  };
}
