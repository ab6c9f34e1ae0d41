import { type Config, photoFolderIn } from '../config';
import { openBucketStore } from './bucket';
import { openDiskStore } from './disk';
import type { MediaStore } from './types';

export { type MediaStore, photoIdOf, photoKey } from './types';

export const openMediaStore = async ({
  s3,
  dataDir,
}: Pick<Config, 's3' | 'dataDir'>): Promise<MediaStore> =>
  s3 ? openBucketStore(s3) : openDiskStore(photoFolderIn(dataDir));
