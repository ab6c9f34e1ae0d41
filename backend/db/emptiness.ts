import type { Kysely } from 'kysely';
import { statSync } from 'node:fs';

import { sqliteFileIn } from '../config';
import type { Tables } from './tables';

/** SQLite takes a file of no bytes for a new database, and deletes its log. */
export const hasSqliteFile = (dataDir: string) =>
  Boolean(statSync(sqliteFileIn(dataDir), { throwIfNoEntry: false })?.size);

/** A user is never deleted, so a database without one was never used. */
export async function hasUsers(db: Kysely<Tables>) {
  const tables = await db.introspection.getTables();
  if (!tables.some(({ name }) => name === 'users')) return false;
  const users = await db.selectFrom('users').select('id').limit(1).execute();
  return users.length > 0;
}
