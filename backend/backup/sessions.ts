import type { Db } from '../db';
import { endSessionsOf, listUsers } from '../users/queries';

/**
 * A restore revives the sessions and accounts that were closed after the backup.
 * This ends every session, and returns the accounts that can sign in again.
 */
export async function signEveryoneOut(db: Db) {
  const users = await listUsers(db);
  for (const { id } of users) await endSessionsOf(db, id);
  return users.filter(({ active }) => active);
}
