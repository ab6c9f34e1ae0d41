import { finished } from 'node:stream/promises';
import yauzl, { type Entry } from 'yauzl';

import { UNZIPPED_BYTES, unreadable, unzipsTooLarge } from './faults';

/** yauzl 3's promise interface, which its published types do not have yet. */
interface Unzipper {
  fromBufferPromise(bytes: Buffer): Promise<{
    eachEntry(): AsyncIterable<Entry>;
    openReadStreamPromise(entry: Entry): Promise<NodeJS.ReadableStream>;
  }>;
}

/** Unzips each part to nowhere, since yauzl stops at one that is larger than it says. */
async function unzipsWithinLimit(bytes: Buffer) {
  const zip = await (yauzl as unknown as Unzipper).fromBufferPromise(bytes);
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize;
    if (size > UNZIPPED_BYTES) return false;
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
  return true;
}

export async function requireSmallZip(bytes: Buffer) {
  const isSmall = await unzipsWithinLimit(bytes).catch(() => {
    throw unreadable(
      'This workbook is damaged or cut short. Ask for it again.'
    );
  });
  if (!isSmall) throw unzipsTooLarge();
}
