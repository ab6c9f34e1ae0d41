// Streams a file's bytes, unzipped if need be, within the limits on their size.
import { read } from 'node:fs';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { createGunzip } from 'node:zlib';

import { BadFileError, type OnRead, type OpenFile } from './addressFile';

const CHUNK_BYTES = 64 * 1024;
export const MAX_LINE_BYTES = 100_000;
const MAX_UNZIPPED_GB = 8;
/** Addresses shrink to about a tenth. A small file may shrink by any amount. */
const MAX_UNZIPPED_TIMES = 100;
const SMALL_FILE_BYTES = 32 * 2 ** 20;

const readAt = promisify(read);

/** Unlike a read stream, it leaves the file open when its reader gives up. */
async function* rawBytes({ fd }: OpenFile) {
  for (let at = 0; ;) {
    const chunk = Buffer.allocUnsafe(CHUNK_BYTES);
    const { bytesRead } = await readAt(fd, chunk, 0, CHUNK_BYTES, at);
    if (bytesRead === 0) return;
    at += bytesRead;
    yield chunk.subarray(0, bytesRead);
  }
}

export async function headOf(chunks: AsyncIterable<Buffer>) {
  let head = Buffer.alloc(0);
  for await (const chunk of chunks) {
    head = Buffer.concat([head, chunk]);
    if (head.length >= CHUNK_BYTES) break;
  }
  return head;
}

const startsWith = async (file: OpenFile, hex: string) =>
  (await headOf(rawBytes(file))).toString('hex', 0, hex.length / 2) === hex;

export const isZip = (file: OpenFile) => startsWith(file, '504b0304');

export function requireUnzippedSize(unzipped: number, zipped: number) {
  if (unzipped > MAX_UNZIPPED_GB * 2 ** 30) {
    throw new BadFileError(
      `it unzips to more than ${MAX_UNZIPPED_GB} GB. Import one county at a time.`
    );
  }
  if (unzipped > Math.max(SMALL_FILE_BYTES, MAX_UNZIPPED_TIMES * zipped)) {
    throw new BadFileError(
      `it unzips to more than ${MAX_UNZIPPED_TIMES} times its size, which no address file does.`
    );
  }
}

async function* gunzipped(file: OpenFile, onRead?: OnRead) {
  const gunzip = createGunzip({ chunkSize: CHUNK_BYTES });
  // The stream is destroyed with any error, which its reader then meets.
  pipeline(rawBytes(file), gunzip, () => undefined);
  let unzipped = 0;
  try {
    for await (const chunk of gunzip as AsyncIterable<Buffer>) {
      unzipped += chunk.length;
      requireUnzippedSize(unzipped, gunzip.bytesWritten);
      onRead?.(gunzip.bytesWritten / file.size);
      yield chunk;
    }
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (!code?.startsWith('Z_')) throw error;
    throw new BadFileError(
      `it is not a whole gzip file (${message}). Download it again.`
    );
  }
}

/** Goes by the first bytes, since a browser may unzip a file and keep its name. */
export async function* bytesOf(file: OpenFile, onRead?: OnRead) {
  if (await startsWith(file, '1f8b')) return yield* gunzipped(file, onRead);
  let bytes = 0;
  for await (const chunk of rawBytes(file)) {
    bytes += chunk.length;
    onRead?.(bytes / file.size);
    yield chunk;
  }
}

/** A line that lies inside one chunk is short enough, so only those that cross are measured. */
export async function* withShortLines(chunks: AsyncIterable<Buffer>) {
  let unfinished = 0;
  for await (const chunk of chunks) {
    const ends = ['\n', '\r'].filter((end) => chunk.includes(end));
    const first = Math.min(
      chunk.length,
      ...ends.map((it) => chunk.indexOf(it))
    );
    const last = Math.max(...ends.map((it) => chunk.lastIndexOf(it)));
    unfinished += first;
    if (unfinished > MAX_LINE_BYTES) {
      throw new BadFileError(
        `it has a line of more than ${MAX_LINE_BYTES / 1000} KB. An address file has one address on each line.`
      );
    }
    if (ends.length > 0) unfinished = chunk.length - last - 1;
    yield chunk;
  }
}
