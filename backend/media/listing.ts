import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { type StoredFile, parseKey } from './types';

export function nullIfAbsent(error: NodeJS.ErrnoException) {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

export const listFolder = async (folder: string) =>
  (await readdir(folder).catch(nullIfAbsent)) ?? [];

/** Lists a photo folder, which need not exist, one subfolder at a time. */
export async function* listDisk(root: string) {
  for (const folder of await listFolder(root)) {
    if (!/^[\da-f]{2}$/.test(folder)) continue;
    const files: StoredFile[] = [];
    for (const name of await listFolder(join(root, folder))) {
      const key = `${folder}/${name}`;
      const named = parseKey(key);
      const file = named && (await stat(join(root, key)).catch(nullIfAbsent));
      if (file) files.push({ ...named, key, storedAt: file.mtimeMs });
    }
    yield files;
  }
}

// A file's key, a time and a token hold nothing that XML would escape.
const textOf = (tag: string, xml: string) =>
  new RegExp(`<${tag}>([^<]*)<`).exec(xml)?.[1] ?? '';

/** Lists a bucket's files through S3's ListObjectsV2. */
export async function* listBucket(
  request: (query: URLSearchParams) => Promise<Buffer | null>
) {
  const prefix = 'photos/';
  const query = new URLSearchParams({ 'list-type': '2', prefix });
  do {
    const xml = String(await request(query));
    yield xml.split('<Contents>').flatMap((entry) => {
      const key = textOf('Key', entry).slice(prefix.length);
      const storedAt = Date.parse(textOf('LastModified', entry));
      const named = parseKey(key);
      return named ? { ...named, key, storedAt } : [];
    });
    query.set('continuation-token', textOf('NextContinuationToken', xml));
  } while (query.get('continuation-token'));
}
