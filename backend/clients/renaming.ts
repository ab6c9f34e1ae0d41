// Jobs carry their client's name, and are sorted and found by it. Their search
// texts take longest to rewrite, so they follow a few at a time.
import { setImmediate } from 'node:timers/promises';

import type { Client } from '@psf/core';

import { type Db, inTransaction } from '../db';
import { saveClientOrder } from '../jobs/list/table';
import { lockClientJobs, raiseClientJobVersions } from '../jobs/queries';
import { refreshSearchRows } from '../jobs/searchTable';
import { advanceRename, findUnfinishedRename, markAsRenamed } from './queries';

const JOBS_AT_ONCE = 200;

/** `trx` has locked the client and its jobs. Call `finishClientRenames` after it. */
export async function startRename(trx: Db, client: Client) {
  await raiseClientJobVersions(trx, client.id);
  await saveClientOrder(trx, client);
  await markAsRenamed(trx, client.id);
}

/** Returns false if there was nothing to do. */
async function renameInSomeJobs(trx: Db) {
  const rename = await findUnfinishedRename(trx);
  if (!rename) return false;
  const { id, renamedUpToSeq: afterSeq } = rename;
  const jobs = await lockClientJobs(trx, id, { afterSeq, limit: JOBS_AT_ONCE });
  await refreshSearchRows(trx, jobs);
  await advanceRename(trx, rename, jobs.at(-1)?.seq ?? null);
  return true;
}

/** If stopped, it resumes next time. */
export async function finishClientRenames(db: Db) {
  // SQLite never yields by itself, and uploads would wait for the last batch.
  while (await inTransaction(db, renameInSomeJobs)) await setImmediate();
}
