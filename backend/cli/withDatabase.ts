import { existsSync } from 'node:fs';

import { readConfig, sqliteFileIn } from '../config';
import { type Db, openDatabase } from '../db';
import { requireNoPhotos } from '../stores';

/** Runs one command against the database that the environment names. */
export async function withDatabase<Result>(
  work: (db: Db) => Promise<Result>,
  { mayCreate = false } = {}
) {
  const config = readConfig();
  const file = sqliteFileIn(config.dataDir);
  // A missing database may mean a forgotten setting, and not a first run.
  const isNew = !config.databaseUrl && !existsSync(file);
  const db = await openDatabase(config, async () => {
    await requireNoPhotos(config);
    if (isNew && !mayCreate) {
      throw new Error(
        `There is no database in ${config.dataDir}. Give this command the backend's DATA_DIR or DATABASE_URL.`
      );
    }
  });
  try {
    return await work(db);
  } finally {
    await db.destroy();
    // This is printed last, so that an import's progress does not hide it.
    if (isNew) {
      console.error(
        `Created a new database at ${file}. If the backend uses another, run this again with its DATA_DIR or DATABASE_URL.`
      );
    }
  }
}
