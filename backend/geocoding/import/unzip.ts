import { createWriteStream } from 'node:fs';
import { extname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry } from 'yauzl';

/** yauzl 3's promise interface, which its published types do not have yet. */
interface Unzipper {
  openPromise(path: string): Promise<{
    eachEntry(): AsyncIterable<Entry>;
    openReadStreamPromise(entry: Entry): Promise<Readable>;
  }>;
}

/** yauzl checks sizes only, and a flipped bit would move a street. */
const verifyChecksum = (entry: Entry) =>
  async function* check(chunks: AsyncIterable<Buffer>) {
    let sum = 0;
    for await (const chunk of chunks) {
      sum = crc32(chunk, sum);
      yield chunk;
    }
    if (sum !== entry.crc32) throw new Error('a checksum is wrong');
  };

/**
 * Unpacks the entries that `wanted` fits into `folder`, each as `part` with its
 * own extension, and returns their names.
 */
export async function unzipParts(path: string, wanted: RegExp, folder: string) {
  const names: string[] = [];
  const zip = await (yauzl as unknown as Unzipper).openPromise(path);
  for await (const entry of zip.eachEntry()) {
    const name = entry.fileName.toLowerCase();
    if (!wanted.test(name) || name.startsWith('__macosx/')) continue;
    names.push(name);
    await pipeline(
      await zip.openReadStreamPromise(entry),
      verifyChecksum(entry),
      createWriteStream(join(folder, `part${extname(name)}`))
    );
  }
  return names;
}
