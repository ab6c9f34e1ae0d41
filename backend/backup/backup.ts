import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';

import { photoFolderIn, sqliteFileIn } from '../config';
import {
  type Manifest,
  type StorageConfig,
  copyPhotos,
  finishFile,
  listFolder,
  manifestIn,
  requireLocalStorage,
  sha256OfFile,
} from './files';

/** Copies in one read transaction, which sees one moment and blocks no upload. */
function snapshot(from: string, to: string) {
  const database = new Sqlite(from, { fileMustExist: true });
  try {
    database.prepare('vacuum into ?').run(to);
  } finally {
    database.close();
  }
}

/** Copies the database and its photos into a new or empty folder. */
export async function backUp(storage: StorageConfig, folder: string) {
  requireLocalStorage(storage);
  const source = sqliteFileIn(storage.dataDir);
  if (!existsSync(source)) {
    throw new Error(
      `There is no database in ${storage.dataDir}. Set DATA_DIR to the backend's data folder.`
    );
  }
  if ((await listFolder(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Give each backup a new folder.`);
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const [copy, manifestFile] = [sqliteFileIn(folder), manifestIn(folder)];
  // A second backup into this folder fails here, before it can delete anything.
  await writeFile(copy, '', { flag: 'wx', mode: 0o600 });

  try {
    const createdAt = new Date().toISOString();
    // A photo is stored before its row and never removed, so with the database
    // copied first, every photo that the copy names is there to be read.
    snapshot(source, copy);
    await finishFile(copy);
    const manifest: Manifest = {
      version: 1,
      createdAt,
      databaseSha256: await sha256OfFile(copy),
      ...(await copyPhotos(storage.dataDir, folder)),
    };
    // The manifest is written last, because it marks the backup as finished.
    await writeFile(manifestFile, `${JSON.stringify(manifest, null, 2)}\n`);
    await finishFile(manifestFile);
    return manifest;
  } catch (error) {
    for (const path of [manifestFile, copy, photoFolderIn(folder)]) {
      await rm(path, { recursive: true, force: true });
    }
    throw error;
  }
}
