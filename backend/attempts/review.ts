// Attempts whose flags no coordinator has reviewed.
import { awaitsReview } from '@psf/core';

import { type Db, inTransaction } from '../db';
import { COUNT, hasSeqIn } from '../db/portable';
import { toAttempt } from './queries';

const ATTEMPTS_PER_TRANSACTION = 500;

const selectMarked = (db: Db) =>
  db.selectFrom('attempts').where('reviewJobSeq', 'is not', null);

export async function countAttemptsToReview(db: Db) {
  const count = selectMarked(db).select(COUNT.as('total'));
  return (await count.executeTakeFirstOrThrow()).total;
}

/** Gives the last `seq` that it checked, if there was any. */
async function checkSomeAttempts(trx: Db, afterSeq: number) {
  const rows = await selectMarked(trx)
    .select(['seq', 'record', 'amendments'])
    .where('reviewJobSeq', '=', 0)
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .limit(ATTEMPTS_PER_TRANSACTION)
    .forUpdate()
    .execute();
  if (rows.length === 0) return undefined;
  const isAmong = (some: typeof rows) =>
    hasSeqIn(
      trx,
      some.map(({ seq }) => seq)
    );
  const awaiting = rows.filter((row) => awaitsReview(toAttempt(row)));
  await trx
    .updateTable('attempts')
    .set((eb) => ({
      reviewJobSeq: eb
        .case()
        .when(isAmong(awaiting))
        .then(
          eb
            .selectFrom('jobs')
            .select('jobs.seq')
            .whereRef('jobs.id', '=', 'attempts.jobId')
        )
        .end(),
    }))
    .where(isAmong(rows))
    .execute();
  return rows.at(-1)?.seq;
}

/** Finds those of 1.4.0 and earlier. If stopped, it resumes next time. */
export async function fillReviewMarks(db: Db) {
  let lastSeq: number | undefined = 0;
  while (lastSeq !== undefined) {
    const after: number = lastSeq;
    lastSeq = await inTransaction(db, (trx) => checkSomeAttempts(trx, after));
  }
}
