import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { SQLITE_DAMAGED } from '../db/faults';
import { inheritOwner, makePrivateFolder } from '../ownership';
import { fits } from '../remedies';

const PREFIX = '.restoring-';
const TAKE_LOCK = 'pragma locking_mode = exclusive; begin exclusive; commit';

/** An empty SQLite file, because its lock ends even if its process is killed. */
const lockFileIn = (folder: string) => join(folder, 'lock');

/** SQLite refuses an exclusive lock while any other connection is open. */
export function requireUnused(dataDir: string, sqliteFile: string) {
  const database = new Sqlite(sqliteFile, { timeout: 0 });
  try {
    database.exec(TAKE_LOCK);
  } catch (error) {
    if (fits(/^SQLITE_BUSY/, error)) {
      throw new Error(
        `A backend or another command is using ${dataDir}. Stop it first.`
      );
    }
    // A corrupt database is the usual reason to restore.
    if (!fits(SQLITE_DAMAGED, error)) throw error;
  } finally {
    database.close();
  }
}

/** Removes what a killed restore left, and refuses if one is still running. */
async function removeOtherFolders(dataDir: string, staged: string) {
  for (const name of await readdir(dataDir)) {
    const other = join(dataDir, name);
    if (!name.startsWith(PREFIX) || other === staged) continue;
    const lockFile = lockFileIn(other);
    if (existsSync(lockFile)) requireUnused(dataDir, lockFile);
    // One that is another user's must not stop the restore.
    await rm(other, { recursive: true }).catch(() => undefined);
  }
}

/** Lends a temporary folder in `dataDir`, to one restore at a time. */
export async function withStagingFolder<Result>(
  dataDir: string,
  work: (staged: string) => Promise<Result>
) {
  await makePrivateFolder(dataDir);
  const staged = await mkdtemp(join(dataDir, PREFIX));
  const lockFile = lockFileIn(staged);
  let lock: Sqlite.Database | undefined;
  try {
    await inheritOwner(staged);
    await writeFile(lockFile, '');
    await inheritOwner(lockFile);
    lock = new Sqlite(lockFile);
    lock.exec(TAKE_LOCK);
    await removeOtherFolders(dataDir, staged);
    return await work(staged);
  } finally {
    lock?.close();
    await rm(staged, { recursive: true, force: true });
  }
}
