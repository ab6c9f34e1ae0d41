import { type Insertable, Kysely } from 'kysely';

import { sqliteFileIn } from '../config';
import { inheritOwner, makePrivateFolder } from '../ownership';
import { hasSqliteFile, hasUsers } from './emptiness';
import { type Location, explainDatabaseFault } from './faults';
import { migrate } from './migrations';
import { postgresDialect } from './postgres';
import { type Slots, prepared } from './prepared';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

async function dialectFor({ dataDir, databaseUrl }: Location) {
  if (databaseUrl) return postgresDialect(databaseUrl);
  await makePrivateFolder(dataDir);
  const dialect = sqliteDialect(sqliteFileIn(dataDir));
  // SQLite itself gives its -wal and -shm files to the database's owner.
  await inheritOwner(sqliteFileIn(dataDir));
  return dialect;
}

/**
 * Opens and migrates the database. Close it with `destroy()`. If it is missing
 * or was never used, `beforeCreating` can refuse before anything is written.
 */
export async function openDatabase(
  location: Location,
  beforeCreating?: () => Promise<void>
): Promise<Db> {
  const fail = (error: unknown) => {
    throw explainDatabaseFault(location, error);
  };
  const isMissing = !location.databaseUrl && !hasSqliteFile(location.dataDir);
  if (isMissing) await beforeCreating?.();
  const dialect = await dialectFor(location).catch(fail);
  const db = new Kysely<Tables>({ dialect });
  try {
    const isUnused = !isMissing && !(await hasUsers(db).catch(fail));
    if (isUnused) await beforeCreating?.();
    await migrate(db).catch(fail);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/**
 * Runs `work` in a transaction, or in the one that `db` already is. Use only
 * the handle that it is given: on SQLite the outer one would wait for ever.
 */
export const inTransaction = <Result>(
  db: Db,
  work: (trx: Db) => Promise<Result>
) => (db.isTransaction ? work(db) : db.transaction().execute(work));

const prepareInsert = (table: keyof Tables) =>
  prepared((db, row: Slots<object>) =>
    db
      .insertInto(table)
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
  );

const inserts = new Map<keyof Tables, ReturnType<typeof prepareInsert>>();

/** Inserts a row. Returns false, and changes nothing, if a unique value is taken. */
export async function insertIfNew<Table extends keyof Tables>(
  db: Db,
  table: Table,
  row: Insertable<Tables[Table]>
) {
  const insert = inserts.get(table) ?? prepareInsert(table);
  inserts.set(table, insert);
  return Boolean((await insert(db, row)).numAffectedRows);
}
