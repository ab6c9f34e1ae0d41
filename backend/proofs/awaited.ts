// Keeps the list of awaited proofs in step. `saveJob` only marks a job as due
// for this check, so that an upload never waits for it.
import { Mutex } from 'async-mutex';
import { setImmediate } from 'node:timers/promises';

import { type Db, inTransaction } from '../db';
import { hasValues } from '../http/edits';
import { saveAwaitsProof } from '../jobs/list/table';
import { loadJobRecords } from './jobRecords';
import {
  deleteAwaited,
  hasJobsToCheck,
  insertAwaited,
  lockJobsToCheck,
  markJobsChecked,
} from './queries';
import { listStandings } from './standing';

const JOBS_AT_ONCE = 100;

async function checkSomeJobs(trx: Db) {
  const jobs = await lockJobsToCheck(trx, JOBS_AT_ONCE);
  if (jobs.length === 0) return 0;
  const jobIds = jobs.map(({ id }) => id);
  const recordOf = await loadJobRecords(trx, jobs);
  const before = await deleteAwaited(trx, jobIds);
  const now = Date.now();
  const rows = jobs
    .map(recordOf)
    .flatMap(({ record, signed }) => listStandings(record, signed))
    .flatMap(({ jobId, userId, kind, awaited: reason }) => {
      if (!reason) return [];
      const row = { jobId, userId, kind, reason };
      const since = before.find((old) => hasValues(old, row))?.since ?? now;
      return [{ ...row, since }];
    });
  await insertAwaited(trx, rows);
  await saveAwaitsProof(trx, jobs);
  await markJobsChecked(trx, jobIds);
  return jobs.length;
}

/** Callers wait here, where they hold no connection, and then find the work done. */
const checker = new Mutex();

async function checkAllJobs(db: Db) {
  while (await hasJobsToCheck(db)) {
    if ((await inTransaction(db, checkSomeJobs)) < JOBS_AT_ONCE) return;
    // SQLite never yields by itself, and uploads would wait for the last batch.
    await setImmediate();
  }
}

/**
 * Call it before reading the list, outside any transaction. It writes nothing if
 * no job has changed.
 */
export async function refreshAwaitedProofs(db: Db) {
  if (await hasJobsToCheck(db))
    await checker.runExclusive(() => checkAllJobs(db));
}
