import { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry } from 'yauzl';

import { BadFileError, type OnRead, type OpenFile } from './addressFile';
import { requireUnzippedSize } from './bytes';

/** yauzl 3's promise interface, which its published types do not have yet. */
interface Zip {
  eachEntry(): AsyncIterable<Entry>;
  openReadStreamPromise(entry: Entry): Promise<Readable>;
}
interface Unzipper {
  fromFdPromise(fd: number): Promise<Zip>;
}

function notWhole(cause: NodeJS.ErrnoException): never {
  if (cause.syscall) throw cause;
  throw new BadFileError(
    `it is not a whole zip file (${cause.message}). Download it again.`
  );
}

function partOf(zip: Zip, entry: Entry) {
  async function* chunks(onRead?: OnRead): AsyncGenerator<Buffer> {
    let bytes = 0;
    for await (const chunk of await zip.openReadStreamPromise(entry)) {
      bytes += chunk.length;
      onRead?.(bytes / entry.uncompressedSize);
      yield chunk;
    }
  }
  async function check() {
    let sum = 0;
    for await (const chunk of chunks()) sum = crc32(chunk, sum);
    if (sum !== entry.crc32) throw new Error('a checksum is wrong');
  }
  return {
    name: entry.fileName.toLowerCase(),
    /** yauzl checks sizes only, and a flipped bit would move a street. */
    verify() {
      requireUnzippedSize(entry.uncompressedSize, entry.compressedSize);
      return check().catch(notWhole);
    },
    open: (onRead?: OnRead) =>
      Readable.from(chunks(onRead), { objectMode: false }),
  };
}

async function listParts({ fd }: OpenFile, wanted: RegExp) {
  const zip = await (yauzl as unknown as Unzipper).fromFdPromise(fd);
  const parts = [];
  for await (const entry of zip.eachEntry()) {
    const part = partOf(zip, entry);
    if (wanted.test(part.name) && !part.name.startsWith('__macosx/')) {
      parts.push(part);
    }
  }
  return parts;
}

/** The entries that `wanted` fits. They are streamed, so nothing is left on disk. */
export const openZip = (file: OpenFile, wanted: RegExp) =>
  listParts(file, wanted).catch(notWhole);
