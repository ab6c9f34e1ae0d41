import { readdir, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import { photoFolderIn } from '../config';
import { type MediaFile, keyOf } from '../media';
import { flushFolder, openDiskStore } from '../media/disk';
import { manifestIn } from './files';
import {
  type FileCopy,
  forEachFile,
  mediaPathIn,
  readMediaFile,
  tryToLink,
} from './mediaFiles';
import { copyUnrecordedProofs } from './unrecordedProofs';

/** More than one, in case the latest is another company's, or is being deleted. */
const EARLIER_BACKUPS = 5;

/** The latest backups beside `folder`. Another user could alter a file of theirs. */
async function findEarlierBackups(dataDir: string, folder: string) {
  const parent = dirname(resolve(folder));
  const { uid } = await stat(folder);
  const backups = [];
  for (const name of await readdir(parent).catch(() => [])) {
    const path = join(parent, name);
    const manifest = await stat(manifestIn(path)).catch(() => null);
    if (manifest?.uid === uid && path !== dataDir) {
      backups.push({ path, madeAt: manifest.mtimeMs });
    }
  }
  return backups
    .sort((a, b) => b.madeAt - a.madeAt)
    .slice(0, EARLIER_BACKUPS)
    .map(({ path }) => path);
}

/**
 * Gives `folder` each photo and proof that its database names: a hard link to an earlier
 * backup's file where that still has its hash, or else a copy.
 */
export async function backUpMedia(dataDir: string, folder: string) {
  const earlierBackups = await findEarlierBackups(dataDir, folder);
  const store = await openDiskStore(photoFolderIn(folder));
  const counts = {
    photoCount: 0,
    proofCount: 0,
    linkedCount: 0,
    unlinkableCount: 0,
  };
  const damaged: Record<'everywhere' | 'inDataDir' | 'earlier', MediaFile[]> = {
    everywhere: [],
    inDataDir: [],
    earlier: [],
  };

  async function findEarlierCopy(file: MediaFile, live: FileCopy | null) {
    let hasRotted = false;
    for (const backup of earlierBackups) {
      const copy = await readMediaFile(backup, file, live);
      if (copy?.isIntact) return { copy, hasRotted };
      hasRotted ||= copy !== null;
    }
    return { copy: null, hasRotted };
  }

  await forEachFile(folder, async (file) => {
    const key = keyOf(file);
    const live = await readMediaFile(dataDir, file);
    const { copy, hasRotted } = await findEarlierCopy(file, live);
    // An altered file is kept too, if no better one exists.
    const best = copy ?? live;
    if (copy && (await tryToLink(copy.path, mediaPathIn(folder, key)))) {
      counts.linkedCount += 1;
    } else if (best) {
      await store.put(key, best.bytes);
      if (copy) counts.unlinkableCount += 1;
    }

    if (!best?.isIntact) return void damaged.everywhere.push(file);
    counts[`${file.kind}Count`] += 1;
    if (!live?.isIntact) damaged.inDataDir.push(file);
    if (hasRotted) damaged.earlier.push(file);
  });
  await copyUnrecordedProofs(
    { from: dataDir, to: folder, copy: folder },
    store
  );
  for (const name of await readdir(photoFolderIn(folder))) {
    await flushFolder(mediaPathIn(folder, name));
  }
  return { ...counts, damaged };
}
