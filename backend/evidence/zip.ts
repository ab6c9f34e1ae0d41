import { type PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';

import type { MediaStore } from '../media';
import { Spool } from '../media/spool';
import { findFileDamage } from '../photos/files';
import type { Original } from './contents';

export interface ZipContents {
  madeAt: Date;
  texts: { path: string; text: string }[];
  originals: (Original & { size: number })[];
}

/** A slow reader waits on the spool, and so holds no connection to the store. */
async function* readChecked(media: MediaStore, original: Original) {
  const spool = new Spool(media.temporaryFolder);
  try {
    const damage = await findFileDamage(media, original, spool);
    if (damage) throw damage;
    yield* spool.toStream();
  } finally {
    await spool.close();
  }
}

/**
 * Reads one original at a time, as fast as the stream is read. A fault ends the
 * stream short of its size. Destroying it frees everything.
 */
export function streamZip(
  media: MediaStore,
  { madeAt, texts, originals }: ZipContents
) {
  const zip = new ZipFile();
  const stream = zip.outputStream as PassThrough;
  const fail = (error: Error) => stream.destroy(error);
  let source: Readable | undefined;
  zip.on('error', fail);
  stream.on('close', () => source?.destroy());

  // With nothing compressed the size is known, so a download cut short shows.
  const options = { compress: false, mtime: madeAt };
  for (const { path, text } of texts) {
    zip.addBuffer(Buffer.from(text), path, options);
  }
  for (const original of originals) {
    const { path, size } = original;
    zip.addReadStreamLazy(path, { ...options, size }, (give) => {
      if (stream.destroyed) return;
      const chunks = readChecked(media, original);
      source = Readable.from(chunks, { objectMode: false }).on('error', fail);
      give(null, source);
    });
  }
  // yazl calls back at once, with a size that its types leave out.
  let size = 0;
  zip.end(undefined, (total = 0) => (size = total));
  return { stream, size };
}
