import type { Expression } from 'kysely';

import {
  type Attempt,
  type IncomingAttempt,
  type Page,
  awaitsReview,
} from '@psf/core';

import { type Db, insertIfNew } from '../db';
import { type Slots, prepared } from '../db/prepared';
import { PAGE_SIZE, toPage } from '../http/paging';
import { onListOf, selectStored } from '../jobs/queries';
import { type StoredJob, toStoredJob } from '../jobs/rows';

const RECENT_ATTEMPTS = 20;

export function toAttempt(row: { record: string; amendments: string }) {
  const attempt: Attempt = JSON.parse(row.record);
  // Releases up to 1.1.0 stored no exceptions.
  attempt.exceptions ??= [];
  attempt.amendments = JSON.parse(row.amendments);
  return attempt;
}

const selectAttempts = (db: Db) =>
  db.selectFrom('attempts').select(['record', 'amendments']);

const selectNewestFirst = (db: Db) =>
  selectAttempts(db)
    .orderBy('attemptedAt', 'desc')
    .orderBy('attempts.seq', 'desc');

export async function findAttempt(db: Db, id: string) {
  const row = await selectAttempts(db).where('id', '=', id).executeTakeFirst();
  return row && toAttempt(row);
}

export async function lockAttempt(trx: Db, id: string) {
  const row = await selectAttempts(trx)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  return row && toAttempt(row);
}

const reviewJobSeqOf = (attempt: Attempt, job: StoredJob) =>
  awaitsReview(attempt) ? job.seq : null;

/** `job` is the one that the attempt is on after them. */
export const saveAmendments = (trx: Db, attempt: Attempt, job: StoredJob) =>
  trx
    .updateTable('attempts')
    .set({
      jobId: job.id,
      amendments: JSON.stringify(attempt.amendments),
      reviewJobSeq: reviewJobSeqOf(attempt, job),
    })
    .where('id', '=', attempt.id)
    .execute();

/** Returns false if the id is taken. */
export const insertAttempt = (db: Db, attempt: Attempt, job: StoredJob) =>
  insertIfNew(db, 'attempts', {
    id: attempt.id,
    jobId: attempt.jobId,
    userId: attempt.userId,
    attemptedAt: Date.parse(attempt.attemptedAt),
    digest: '',
    record: JSON.stringify(attempt),
    reviewJobSeq: reviewJobSeqOf(attempt, job),
  });

const selectIdsFrom = (db: Db, userId: string) =>
  db.selectFrom('attempts').select('id').where('userId', '=', userId);

const selectSentForReview = (db: Db, userId: string | Expression<string>) =>
  db.selectFrom('unmatchedAttempts as tray').where('tray.userId', '=', userId);

/**
 * The last to arrive on jobs, and then the last to arrive for review. A phone
 * that misses its own last one suspects a restore.
 */
export async function listRecentAttemptIds(db: Db, userId: string) {
  const onJobs = await selectIdsFrom(db, userId)
    .orderBy('seq', 'desc')
    .limit(RECENT_ATTEMPTS)
    .execute();
  const forReview = await selectSentForReview(db, userId)
    .select('attemptId as id')
    .where('attemptId', 'is not', null)
    .$narrowType<{ id: string }>()
    .orderBy('seq', 'desc')
    .limit(RECENT_ATTEMPTS)
    .execute();
  return [...new Set([...onJobs, ...forReview].map(({ id }) => id))];
}

/** Those of `ids` that the backend does not hold from this user. */
export async function listMissingAttemptIds(
  db: Db,
  userId: string,
  ids: string[]
) {
  // PostgreSQL refuses an empty list.
  if (ids.length === 0) return [];
  const rows = await selectSentForReview(db, userId)
    .select('attemptId as id')
    .where('attemptId', 'in', ids)
    .unionAll(selectIdsFrom(db, userId).where('id', 'in', ids))
    .execute();
  const held = new Set(rows.map(({ id }) => id));
  return ids.filter((id) => !held.has(id));
}

/** The lock makes a coordinator who is voiding the attempt wait for the upload. */
export const lockSentForReview = (trx: Db, userId: string, attemptId: string) =>
  selectSentForReview(trx, userId)
    .select('voiding')
    .where('attemptId', '=', attemptId)
    .orderBy('seq')
    .forUpdate()
    .execute();

const lockUnlessSentForReview = prepared(
  (
    db,
    { id, jobId, userId }: Slots<Pick<Attempt, 'id' | 'jobId' | 'userId'>>
  ) =>
    selectStored(db)
      .where('id', '=', jobId)
      .where(({ not, exists }) =>
        not(
          exists(
            selectSentForReview(db, userId)
              .select('tray.seq')
              .where('attemptId', '=', id)
          )
        )
      )
      .forUpdate()
);

/** Locks and gives nothing if the attempt was ever sent for review. */
export async function lockJobIfNotSentForReview(
  trx: Db,
  userId: string,
  { id, jobId }: Pick<Attempt, 'id' | 'jobId'>
) {
  const values = { id, jobId, userId };
  const [row] = (await lockUnlessSentForReview(trx, values)).rows;
  return row && toStoredJob(row);
}

/** The stored attempts that a user once sent for review under this id. */
export async function listReviewedAttempts(
  db: Db,
  userId: string,
  attemptId: string
) {
  const rows = await selectSentForReview(db, userId)
    .innerJoin('attempts', 'attempts.id', 'recordId')
    .select(['record', 'amendments'])
    .where('attemptId', '=', attemptId)
    .execute();
  return rows.map(toAttempt);
}

export async function listAttemptsOfJob(db: Db, jobId: string) {
  const rows = await selectNewestFirst(db).where('jobId', '=', jobId).execute();
  return rows.map(toAttempt);
}

export async function listAttemptsOfJobs(db: Db, jobIds: string[]) {
  const rows = await selectAttempts(db)
    .where('jobId', 'in', jobIds)
    .orderBy('seq')
    .execute();
  return rows.map(toAttempt);
}

export async function listAttemptsByIds(db: Db, ids: string[]) {
  // PostgreSQL refuses an empty list.
  if (ids.length === 0) return [];
  const rows = await selectAttempts(db).where('id', 'in', ids).execute();
  return rows.map(toAttempt);
}

/** Those on the job, and those of `formerIds`, which may have been moved away. */
export async function listAttemptsEverOn(
  db: Db,
  jobId: string,
  formerIds: string[]
) {
  const rows = await selectAttempts(db)
    .where((eb) =>
      // PostgreSQL refuses an empty list, and no id is empty.
      eb('jobId', '=', jobId).or('id', 'in', ['', ...new Set(formerIds)])
    )
    .orderBy('seq')
    .execute();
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
  { cursor, queue }: { cursor?: string; queue?: 'flagged' }
): Promise<Page<IncomingAttempt>> {
  const rows = await selectAttempts(db)
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select(['attempts.seq', 'caseNumber', 'recipientName'])
    .$if(Boolean(cursor), (qb) => qb.where('attempts.seq', '<', Number(cursor)))
    .$if(Boolean(queue), (qb) => qb.where('reviewJobSeq', 'is not', null))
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
