// The office's list sorts jobs by a copy of their server's name.
import { setImmediate } from 'node:timers/promises';

import { type Db, inTransaction } from '../db';
import { holdJobs } from '../db/holdJobs';
import { groupKeyOf } from '../db/listTable';
import { hasSeqIn } from '../db/portable';
import { findUser, listUsers, lockAccount } from './queries';

const JOBS_AT_ONCE = 500;

async function renameInSomeJobs(trx: Db, userId: string) {
  const user = await findUser(trx, userId);
  if (!user) return 0;
  const serverOrder = groupKeyOf(user);
  const rows = await trx
    .selectFrom('jobList')
    .select('seq')
    .where('assignedUserId', '=', userId)
    .where('serverOrder', '!=', serverOrder)
    .limit(JOBS_AT_ONCE)
    .execute();
  if (rows.length === 0) return 0;
  const seqs = rows.map(({ seq }) => seq);
  // An edit that has read the old name ends before this lock is given.
  await holdJobs(trx, seqs);
  await trx
    .updateTable('jobList')
    .set({ serverOrder })
    .where(hasSeqIn(trx, seqs))
    .where('assignedUserId', '=', userId)
    .execute();
  return rows.length;
}

/** Ends only when it finds nothing to do, since the name may change again meanwhile. */
async function renameInAllJobs(db: Db, userId: string) {
  while (await inTransaction(db, (trx) => renameInSomeJobs(trx, userId))) {
    await setImmediate();
  }
}

/**
 * Call it after the new name is committed. An upload locks its job and then its
 * user, so locking jobs while the users are locked would deadlock.
 */
export async function renameInJobList(db: Db, userId: string) {
  // By their foreign key, this waits for jobs that are just being given to the user.
  await inTransaction(db, (trx) => lockAccount(trx, userId));
  await renameInAllJobs(db, userId);
}

/** Finishes any rename that was cut short. */
export async function finishRenames(db: Db) {
  for (const { id } of await listUsers(db)) await renameInAllJobs(db, id);
}
