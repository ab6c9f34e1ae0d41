import { randomUUID } from 'node:crypto';
import {
  type FileHandle,
  access,
  constants,
  open,
  readdir,
  rename,
  rm,
  stat,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { inheritOwner, makePrivateFolder } from '../ownership';
import { listDisk, listFolder, nullIfAbsent } from './listing';
import type { MediaStore } from './types';

/** Files are written here first, and moved into place once they are whole. */
export const PARTIAL_FOLDER = '.partial';

/** A file's folder is named by the first two hex digits of its id. */
const FOLDER_COUNT = 256;
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

async function writeAll(handle: FileHandle, bytes: Buffer) {
  const { bytesWritten } = await handle.write(bytes);
  // A disk that fills midway gives a short count, and no error.
  if (bytesWritten < bytes.length) {
    throw new Error('The disk took only part of a file. It may be full.');
  }
}

async function flush(path: string, bytes?: Buffer) {
  const handle = await open(path, bytes ? 'wx' : 'r', 0o600);
  try {
    if (bytes) await writeAll(handle, bytes);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

// Windows cannot open a folder to flush it, and journals its names anyway.
export const flushFolder = async (path: string) =>
  process.platform === 'win32' ? undefined : flush(path);

async function makeFolder(path: string) {
  await makePrivateFolder(path);
  await flushFolder(dirname(path));
}

/** Removes what a crash left. Another process may still be writing a recent file. */
async function removeAbandonedFiles(folder: string) {
  for (const name of await listFolder(folder)) {
    const path = join(folder, name);
    const file = await stat(path).catch(() => null);
    if (file && Date.now() - file.mtimeMs > ABANDONED_AFTER_MS) {
      await rm(path, { force: true });
    }
  }
}

/**
 * Folders that root copied in refuse their photos. A few such must not fail the
 * check, because phones would then hold back every other photo too.
 */
async function requireWritableFolders(root: string) {
  await access(root, constants.W_OK);
  const names = await readdir(root);
  const checks = await Promise.allSettled(
    names.map((name) => access(join(root, name), constants.W_OK))
  );
  const refusals = checks.filter((check) => check.status === 'rejected');
  if (refusals.length > FOLDER_COUNT / 2) throw refusals[0]?.reason;
}

export async function openDiskStore(root: string): Promise<MediaStore> {
  const partials = join(root, PARTIAL_FOLDER);
  await makeFolder(root);
  await makeFolder(partials);
  await removeAbandonedFiles(partials);
  const madeFolders = new Set<string>();

  return {
    temporaryFolder: partials,
    async put(key, bytes) {
      const path = join(root, key);
      const folder = dirname(path);
      const partial = join(partials, randomUUID());
      try {
        if (!madeFolders.has(folder)) await makeFolder(folder);
        madeFolders.add(folder);
        await flush(partial, bytes);
        await inheritOwner(partial);
        // A folder that was lost with its photos is needed again to mend them.
        await rename(partial, path).catch(async () => {
          await makeFolder(folder);
          await rename(partial, path);
        });
        await flushFolder(folder);
      } catch (error) {
        madeFolders.delete(folder);
        await rm(partial, { force: true });
        throw error;
      }
    },
    async checkWrite(size) {
      const partial = join(partials, randomUUID());
      await requireWritableFolders(root);
      // It is usually empty, so a tidy-up may have removed it.
      await makePrivateFolder(partials);
      try {
        await flush(partial, Buffer.alloc(size));
      } finally {
        await rm(partial, { force: true });
      }
    },
    async read(key) {
      const file = await open(join(root, key)).catch(nullIfAbsent);
      return file && file.createReadStream();
    },
    delete: (key) => rm(join(root, key), { force: true }),
    list: () => listDisk(root),
    deletePartialFiles: () => removeAbandonedFiles(partials),
  };
}
