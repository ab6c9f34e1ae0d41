// The office's list sorts jobs by a copy of their server's name.
import { setImmediate } from 'node:timers/promises';

import { type Db, inTransaction } from '../db';
import { groupKeyOf } from '../db/listTable';
import { hasSeqIn } from '../db/portable';
import { findUser } from './queries';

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
  const isPicked = hasSeqIn(
    trx,
    rows.map(({ seq }) => seq)
  );
  // An edit that has read the old name ends before this lock is given.
  const jobs = trx.selectFrom('jobs').select('seq').where(isPicked);
  await jobs.orderBy('seq').forUpdate().execute();
  await trx
    .updateTable('jobList')
    .set({ serverOrder })
    .where(isPicked)
    .where('assignedUserId', '=', userId)
    .execute();
  return rows.length;
}

/**
 * Call it after the new name is committed. An upload locks its job and then its
 * user, so locking jobs while the users are locked would deadlock.
 */
export async function renameInJobList(db: Db, userId: string) {
  const renameSome = (trx: Db) => renameInSomeJobs(trx, userId);
  while ((await inTransaction(db, renameSome)) === JOBS_AT_ONCE) {
    await setImmediate();
  }
}
