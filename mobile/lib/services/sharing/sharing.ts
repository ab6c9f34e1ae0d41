import { Platform } from 'react-native';

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { crashLog } from '@/lib/services/crashLog/crashLog';
import { randomId } from '@/lib/services/ids/randomId';

import {
  MARK_LENGTH,
  fileTypeOf,
  readRefusal,
  startsAsNamed,
} from './fileTypes';
import type { FileRequest, Sharing } from './types';

const FOLDER = 'shared';

// iOS answers once the chosen app has the file. Android answers when that app's
// screen closes, and a mail app or a printer may read the file only afterwards.
export const ANDROID_READING_TIME_MS = 5 * 60_000;

function remove(folder: Directory) {
  try {
    if (folder.exists) folder.delete();
  } catch (error) {
    crashLog.reportError(error);
  }
}

function startOf(file: File) {
  const handle = file.open();
  try {
    return handle.readBytes(MARK_LENGTH);
  } finally {
    handle.close();
  }
}

/** Straight to the disk, since a zip can be larger than the app's memory. */
async function download({ uri, headers }: FileRequest, file: File) {
  // Unlike `downloadFileAsync`, a task waits over 10 seconds for the first byte.
  const task = File.createDownloadTask(uri, file, {
    headers,
    sessionType: 'foreground',
  });
  await task.downloadAsync();
  if (!startsAsNamed(file.name, startOf(file)))
    throw new Error('Another kind of file arrived');
}

/** The downloader drops a refusal's words, so they are asked for again. */
async function askWhy({ uri, headers }: FileRequest, error: unknown) {
  if (!/HTTP \d{3}/.test(String(error))) throw error;
  const asking = new AbortController();
  const reply = await fetch(uri, { headers, signal: asking.signal });
  if (!reply.ok) return readRefusal(reply);
  asking.abort();
  throw error;
}

async function share(file: File, folder: Directory) {
  const { mimeType, UTI } = fileTypeOf(file.name);
  try {
    await shareAsync(file.uri, { mimeType, UTI });
  } catch (error) {
    remove(folder);
    throw error;
  }
  if (Platform.OS !== 'android') remove(folder);
  else setTimeout(() => remove(folder), ANDROID_READING_TIME_MS);
}

export const sharing: Sharing = {
  method: 'share',

  async fetchFile(request) {
    // A folder each, so that deleting one copy never takes the next.
    const folder = new Directory(Paths.cache, FOLDER, randomId());
    const file = new File(folder, request.name);
    try {
      folder.create({ intermediates: true });
      await download(request, file);
    } catch (error) {
      remove(folder);
      return askWhy(request, error);
    }
    return {
      file: { offer: () => share(file, folder), abandon: () => remove(folder) },
    };
  },

  sweep: () => remove(new Directory(Paths.cache, FOLDER)),
};
