import { type Config, photoFolderIn } from '../config';
import { openBucketStore } from './bucket';
import { openDiskStore } from './disk';
import { listDisk } from './listing';
import type { MediaStore, StoredFile } from './types';

export { type MediaStore, photoKey } from './types';

export const openMediaStore = async ({
  s3,
  dataDir,
}: Pick<Config, 's3' | 'dataDir'>): Promise<MediaStore> =>
  s3 ? openBucketStore(s3) : openDiskStore(photoFolderIn(dataDir));

async function hasAnyFile(pages: AsyncIterable<StoredFile[]>) {
  for await (const files of pages) if (files.length > 0) return true;
  return false;
}

/** Creates nothing. A bucket's key may lack the right to list, and must still work. */
export const holdsPhotos = ({ s3, dataDir }: Pick<Config, 's3' | 'dataDir'>) =>
  s3
    ? hasAnyFile(openBucketStore(s3).list()).catch(() => false)
    : hasAnyFile(listDisk(photoFolderIn(dataDir)));
