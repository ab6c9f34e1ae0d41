import { photoFolderIn } from '../config';
import { openBucketStore } from './bucket';
import { openDiskStore } from './disk';
import type { Location } from './faults';
import { listDisk } from './listing';
import type { StoredFile } from './types';
import { watchStore } from './watch';

export {
  type FileKind,
  type MediaFile,
  type MediaStore,
  type StoredFile,
  keyOf,
  photoKey,
  proofKey,
} from './types';
export type { WatchedStore } from './watch';

export const openMediaStore = async ({ s3, dataDir }: Location) =>
  watchStore(
    s3 ? openBucketStore(s3) : await openDiskStore(photoFolderIn(dataDir))
  );

async function hasAnyFile(pages: AsyncIterable<StoredFile[]>) {
  for await (const files of pages) if (files.length > 0) return true;
  return false;
}

/** Creates nothing. A bucket's key may lack the right to list, and must still work. */
export const holdsPhotos = ({ s3, dataDir }: Location) =>
  s3
    ? hasAnyFile(openBucketStore(s3).list()).catch(() => false)
    : hasAnyFile(listDisk(photoFolderIn(dataDir)));
