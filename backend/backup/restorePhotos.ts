import { dirname } from 'node:path';

import { photoFolderIn } from '../config';
import { type MediaStore, photoKey } from '../media';
import { PARTIAL_FOLDER } from '../media/disk';
import { inheritOwner } from '../ownership';
import {
  type Photo,
  forEachPhoto,
  photoPathIn,
  readPhoto,
  tryToLink,
} from './photos';

/**
 * Hard-links the live photos into `folder`, which takes no space. It also hands
 * back any that are root's, as a restore by release 1.1.0 left them.
 */
export async function linkLivePhotos(
  dataDir: string,
  media: MediaStore,
  folder: string
) {
  await inheritOwner(photoFolderIn(dataDir));
  await inheritOwner(photoPathIn(dataDir, PARTIAL_FOLDER));
  for await (const files of media.list()) {
    for (const { key } of files) {
      const path = photoPathIn(dataDir, key);
      await inheritOwner(dirname(path));
      await inheritOwner(path);
      await tryToLink(path, photoPathIn(folder, key));
    }
  }
}

/**
 * Adds to the live photos those that the database in `staged` needs. It removes
 * none, because phones will send again the attempts of those that came later.
 */
export async function restorePhotos(
  { backup, staged, dataDir }: Record<'backup' | 'staged' | 'dataDir', string>,
  media: MediaStore
) {
  const lost: Photo[] = [];
  const recovered: Photo[] = [];
  let photoCount = 0;
  await forEachPhoto(staged, async (photo) => {
    const live = await readPhoto(dataDir, photo);
    const copy = await readPhoto(backup, photo, live);
    const isBetter = copy?.isIntact ? !live?.isIntact : !live;
    if (copy && isBetter) await media.put(photoKey(photo), copy.bytes);

    if (!copy?.isIntact && !live?.isIntact) return void lost.push(photo);
    photoCount += 1;
    if (!copy?.isIntact) recovered.push(photo);
  });
  return { photoCount, lost, recovered };
}
