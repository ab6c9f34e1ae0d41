import { sql } from 'kysely';
import { existsSync, realpathSync } from 'node:fs';
import {
  copyFile,
  mkdtemp,
  readFile,
  rename,
  writeFile,
} from 'node:fs/promises';
import { basename, join } from 'node:path';

import { photoFolderIn, sqliteFileIn } from '../config';
import { openDatabase } from '../db';
import { hasSqliteFile } from '../db/emptiness';
import { type WatchedStore, openMediaStore } from '../media';
import { flushFolder } from '../media/disk';
import { inheritOwner } from '../ownership';
import { recordRestore } from '../unusedPhotos/service';
import { nameFiles, withoutKnownLosses } from './fileNames';
import {
  type Manifest,
  type StorageConfig,
  finishFile,
  manifestIn,
  manifestSchema,
  requireLocalStorage,
  sha256OfFile,
} from './files';
import { listLostChanges } from './lostChanges';
import { linkLiveFiles, restoreMedia } from './restoreMedia';
import { signEveryoneOut } from './sessions';
import { requireUnused, withStagingFolder } from './staging';

async function readManifest(folder: string) {
  const path = manifestIn(folder);
  try {
    const stored: unknown = JSON.parse(await readFile(path, 'utf8'));
    return await manifestSchema.validate(stored, { strict: true });
  } catch (cause) {
    throw new Error(
      `${folder} is not a finished backup that this version can read: ${(cause as Error).message}`
    );
  }
}

async function copyDatabase(from: string, to: string, manifest: Manifest) {
  const damaged = (what: string) =>
    new Error(`The backup is damaged: ${what}. Nothing was restored.`);
  if (!existsSync(sqliteFileIn(from))) throw damaged('its database is missing');
  await copyFile(sqliteFileIn(from), sqliteFileIn(to));
  await finishFile(sqliteFileIn(to));
  if ((await sha256OfFile(sqliteFileIn(to))) !== manifest.databaseSha256) {
    throw damaged('its database has changed since it was made');
  }
}

/** Done before the database is in place, so that no old token ever works on it. */
async function prepareDatabase(staged: string, media: WatchedStore) {
  const db = await openDatabase({ dataDir: staged, databaseUrl: null });
  try {
    const activeUsers = await signEveryoneOut(db);
    const later = await recordRestore({ db, media });
    // Only the main file is moved, and closing would hide a failure to fill it.
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
    return { activeUsers, ...later };
  } finally {
    await db.destroy();
  }
}

/** Puts the staged database in place, and returns where the old data went. */
async function swapIn(staged: string, dataDir: string) {
  const database = sqliteFileIn(dataDir);
  // The service may own its files in a folder that is root's.
  const giveToService = (path: string) =>
    inheritOwner(path, photoFolderIn(dataDir));
  const replaced = [
    // The write-ahead log would otherwise be replayed on the backup.
    ...['', '-wal', '-shm'].map((ending) => database + ending),
    photoFolderIn(staged),
  ].filter((path) => existsSync(path));

  await giveToService(sqliteFileIn(staged));
  let setAsideIn: string | undefined;
  for (const path of replaced) {
    setAsideIn ??= await mkdtemp(join(dataDir, 'before-restore-'));
    await rename(path, join(setAsideIn, basename(path)));
  }
  if (setAsideIn) await giveToService(setAsideIn);
  await rename(sqliteFileIn(staged), database);
  await flushFolder(dataDir);
  return setAsideIn;
}

export const lostChangesIn = (setAsideIn: string) =>
  join(setAsideIn, 'lost-changes.txt');

/** Verifies a backup, then puts it in place. Data that it replaces is kept. */
export async function restore(
  storage: StorageConfig,
  backup: string,
  { replace = false } = {}
) {
  requireLocalStorage(storage);
  const { dataDir } = storage;
  const manifest = await readManifest(backup);
  if (existsSync(dataDir) && realpathSync(dataDir) === realpathSync(backup)) {
    throw new Error(
      "DATA_DIR is the backup itself. Set it to the backend's data folder."
    );
  }
  const requireRestorable = () => {
    if (!hasSqliteFile(dataDir)) return;
    requireUnused(dataDir, sqliteFileIn(dataDir));
    if (!replace) {
      throw new Error(
        `${dataDir} already holds data. Add --replace to set it aside and restore.`
      );
    }
  };
  requireRestorable();

  return withStagingFolder(dataDir, async (staged) => {
    await copyDatabase(backup, staged, manifest);
    const media = await openMediaStore(storage);
    await linkLiveFiles(dataDir, media, staged);
    const { lost, recovered, ...counts } = await restoreMedia(
      { backup, staged, dataDir },
      media
    );
    const recoveredFiles = nameFiles(staged, recovered);
    // A backup lacks an unused photo that was deleted while it ran.
    const lostFiles = nameFiles(
      staged,
      withoutKnownLosses(staged, lost)
    ).filter(
      ({ key, isUsed }) => isUsed || !manifest.damagedPhotos.includes(key)
    );
    const prepared = await prepareDatabase(staged, media);
    // A backend may have started during the copy.
    requireRestorable();
    const lostChanges = listLostChanges(dataDir, staged);
    const setAsideIn = await swapIn(staged, dataDir);
    if (setAsideIn && lostChanges?.length) {
      const path = lostChangesIn(setAsideIn);
      await writeFile(path, `${lostChanges.join('\n')}\n`);
      await finishFile(path);
    }
    return {
      manifest,
      setAsideIn,
      ...counts,
      lostChanges,
      lostFiles,
      recoveredFiles,
      ...prepared,
    };
  });
}
