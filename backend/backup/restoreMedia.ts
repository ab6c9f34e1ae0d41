import { dirname } from 'node:path';

import { photoFolderIn } from '../config';
import { type MediaFile, type MediaStore, keyOf } from '../media';
import { PARTIAL_FOLDER } from '../media/disk';
import { inheritOwner } from '../ownership';
import {
  forEachFile,
  mediaPathIn,
  readMediaFile,
  tryToLink,
} from './mediaFiles';
import { copyUnrecordedProofs } from './unrecordedProofs';

/**
 * Hard-links the live files into `folder`, which takes no space. It also hands
 * back any that are root's, as a restore by release 1.1.0 left them.
 */
export async function linkLiveFiles(
  dataDir: string,
  media: MediaStore,
  folder: string
) {
  await inheritOwner(photoFolderIn(dataDir));
  await inheritOwner(mediaPathIn(dataDir, PARTIAL_FOLDER));
  for await (const files of media.list()) {
    for (const { key } of files) {
      const path = mediaPathIn(dataDir, key);
      await inheritOwner(dirname(path));
      await inheritOwner(path);
      await tryToLink(path, mediaPathIn(folder, key));
    }
  }
}

/**
 * Adds to the live files those that the database in `staged` needs. It removes
 * none: phones will send again the attempts of later photos, and a later proof
 * may be the only copy of what a court has.
 */
export async function restoreMedia(
  { backup, staged, dataDir }: Record<'backup' | 'staged' | 'dataDir', string>,
  media: MediaStore
) {
  const lost: MediaFile[] = [];
  const recovered: MediaFile[] = [];
  const counts = { photoCount: 0, proofCount: 0 };
  await forEachFile(staged, async (file) => {
    const live = await readMediaFile(dataDir, file);
    const copy = await readMediaFile(backup, file, live);
    const isBetter = copy?.isIntact ? !live?.isIntact : !live;
    if (copy && isBetter) await media.put(keyOf(file), copy.bytes);

    if (!copy?.isIntact && !live?.isIntact) return void lost.push(file);
    counts[`${file.kind}Count`] += 1;
    if (!copy?.isIntact) recovered.push(file);
  });
  await copyUnrecordedProofs(
    { from: backup, to: dataDir, copy: staged },
    media
  );
  return { ...counts, lost, recovered };
}
