import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import {
  copyFile,
  mkdir,
  mkdtemp,
  readFile,
  rename,
  rm,
} from 'node:fs/promises';
import { basename, join } from 'node:path';

import { photoFolderIn, sqliteFileIn } from '../config';
import {
  type Manifest,
  type StorageConfig,
  copyPhotos,
  finishFile,
  manifestIn,
  manifestSchema,
  requireLocalStorage,
  sha256OfFile,
} from './files';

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

/** SQLite refuses an exclusive lock while any other connection is open. */
function requireUnused(dataDir: string) {
  if (!existsSync(sqliteFileIn(dataDir))) return;
  const database = new Sqlite(sqliteFileIn(dataDir), { timeout: 0 });
  try {
    database.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    const { code } = error as InstanceType<typeof Sqlite.SqliteError>;
    if (code.startsWith('SQLITE_BUSY')) {
      throw new Error(
        `A backend or another command is using ${dataDir}. Stop it first.`
      );
    }
    // A corrupt database is the usual reason to restore.
    if (!/^SQLITE_(CORRUPT|NOTADB)/.test(code)) throw error;
  } finally {
    database.close();
  }
}

/** Includes the write-ahead log, which would otherwise be replayed on the backup. */
function dataPathsIn(dataDir: string) {
  const database = sqliteFileIn(dataDir);
  return [
    ...['', '-wal', '-shm'].map((ending) => database + ending),
    photoFolderIn(dataDir),
  ].filter((path) => existsSync(path));
}

async function copyVerified(from: string, to: string, manifest: Manifest) {
  const damaged = (what: string) =>
    new Error(`The backup is damaged: ${what}. Nothing was restored.`);
  await copyFile(sqliteFileIn(from), sqliteFileIn(to));
  await finishFile(sqliteFileIn(to));
  if ((await sha256OfFile(sqliteFileIn(to))) !== manifest.databaseSha256) {
    throw damaged('its database has changed since it was made');
  }
  const known = new Set(manifest.damagedPhotos);
  const { damagedPhotos } = await copyPhotos(from, to);
  const lost = damagedPhotos.filter((key) => !known.has(key));
  if (lost.length > 0) {
    throw damaged(
      `photos are missing or altered (${lost.length}, such as ${lost[0]})`
    );
  }
}

/** Verifies a backup, then puts it in place. Data that it replaces is kept. */
export async function restore(
  storage: StorageConfig,
  folder: string,
  { replace = false } = {}
) {
  requireLocalStorage(storage);
  const { dataDir } = storage;
  const manifest = await readManifest(folder);
  const requireRestorable = () => {
    requireUnused(dataDir);
    if (!replace && dataPathsIn(dataDir).length > 0) {
      throw new Error(
        `${dataDir} already holds data. Add --replace to set it aside and restore, or set DATA_DIR to a new folder.`
      );
    }
  };
  requireRestorable();

  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const staged = await mkdtemp(join(dataDir, '.restoring-'));
  try {
    await copyVerified(folder, staged, manifest);
    // A backend may have started during the copy.
    requireRestorable();
    let setAsideIn: string | undefined;
    for (const path of dataPathsIn(dataDir)) {
      setAsideIn ??= await mkdtemp(join(dataDir, 'before-restore-'));
      await rename(path, join(setAsideIn, basename(path)));
    }
    await rename(photoFolderIn(staged), photoFolderIn(dataDir));
    await rename(sqliteFileIn(staged), sqliteFileIn(dataDir));
    return { manifest, setAsideIn };
  } finally {
    await rm(staged, { recursive: true, force: true });
  }
}
