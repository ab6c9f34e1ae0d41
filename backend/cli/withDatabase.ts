import { readConfig } from '../config';
import { type Db, openDatabase } from '../db';

/** Runs one command against the database that the environment names. */
export async function withDatabase<Result>(work: (db: Db) => Promise<Result>) {
  const db = await openDatabase(readConfig());
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
