import Sqlite from 'better-sqlite3';
import { rm, stat, writeFile } from 'node:fs/promises';

import { photoFolderIn, sqliteFileIn } from '../config';
import { hasSqliteFile } from '../db/emptiness';
import { SQLITE_DAMAGED } from '../db/faults';
import { type FileKind, type MediaFile, keyOf } from '../media';
import { flushFolder } from '../media/disk';
import { listFolder } from '../media/listing';
import { makePrivateFolder } from '../ownership';
import { fits } from '../remedies';
import { backUpMedia } from './backUpMedia';
import { nameFiles, withoutKnownLosses } from './fileNames';
import {
  type Manifest,
  type StorageConfig,
  finishFile,
  manifestIn,
  requireLocalStorage,
  sha256OfFile,
} from './files';

/** Copies in one read transaction, which sees one moment and blocks no upload. */
function snapshot(from: string, to: string) {
  const database = new Sqlite(from, { fileMustExist: true });
  try {
    database.prepare('vacuum into ?').run(to);
  } catch (error) {
    if (!fits(SQLITE_DAMAGED, error)) throw error;
    throw new Error(
      `${from} is damaged, so nothing was backed up. Keep your earlier backups and a copy of its folder, and then run "psf restore --replace" with the latest.`
    );
  } finally {
    database.close();
  }
}

/** An unused photo is no loss, and may have been deleted while the backup ran. */
const nameUsedFiles = (folder: string, files: MediaFile[]) =>
  nameFiles(folder, files).filter(({ isUsed }) => isUsed);

/** Copies the database with its photos and proofs into a new or empty folder. */
export async function backUp(storage: StorageConfig, folder: string) {
  requireLocalStorage(storage);
  const source = sqliteFileIn(storage.dataDir);
  if (!hasSqliteFile(storage.dataDir)) {
    throw new Error(
      `There is no database in ${storage.dataDir}. Set DATA_DIR to the backend's data folder.`
    );
  }
  if ((await listFolder(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Give each backup a new folder.`);
  }
  // Root gives a backup only to a user who can already read the data.
  await makePrivateFolder(folder, (await stat(source)).uid);
  const [copy, manifestFile] = [sqliteFileIn(folder), manifestIn(folder)];
  // A second backup into this folder fails here, before it can delete anything.
  await writeFile(copy, '', { flag: 'wx', mode: 0o600 });

  try {
    const createdAt = new Date().toISOString();
    // A file is stored before its row and stays while a record names it, so
    // with the database copied first, every file in use is there to be read.
    snapshot(source, copy);
    await finishFile(copy);
    const { damaged, ...counts } = await backUpMedia(storage.dataDir, folder);
    const lostKeys = (kind: FileKind) =>
      damaged.everywhere.filter((file) => file.kind === kind).map(keyOf);
    const damagedProofs = lostKeys('proof');
    const manifest: Manifest = {
      version: counts.proofCount + damagedProofs.length > 0 ? 2 : 1,
      createdAt,
      databaseSha256: await sha256OfFile(copy),
      photoCount: counts.photoCount,
      damagedPhotos: lostKeys('photo'),
      proofCount: counts.proofCount,
      damagedProofs,
    };
    // The manifest is written last, because it marks the backup as finished.
    await writeFile(manifestFile, `${JSON.stringify(manifest, null, 2)}\n`);
    await finishFile(manifestFile);
    await flushFolder(folder);
    return {
      ...manifest,
      ...counts,
      lostFiles: nameUsedFiles(
        folder,
        withoutKnownLosses(folder, damaged.everywhere)
      ),
      damagedInDataDir: nameUsedFiles(folder, damaged.inDataDir),
      damagedEarlier: nameUsedFiles(folder, damaged.earlier),
    };
  } catch (error) {
    for (const path of [manifestFile, copy, photoFolderIn(folder)]) {
      await rm(path, { recursive: true, force: true });
    }
    throw error;
  }
}
