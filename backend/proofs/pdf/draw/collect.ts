import { finished } from 'node:stream/promises';

import { release } from '../bytes';

/** A chunk of this size is a photo's, or a font's. */
const WORTH_RELEASING = 2 ** 16;

/** Joins a PDF as it is written, so that its photos are not all held twice. */
export async function collect(pdf: NodeJS.ReadableStream, likelyBytes: number) {
  let bytes = new Uint8Array(likelyBytes);
  let length = 0;
  pdf.on('data', (chunk: Uint8Array) => {
    if (length + chunk.length > bytes.length) {
      const full = bytes;
      bytes = new Uint8Array(2 * (length + chunk.length));
      bytes.set(full);
      release(full);
    }
    bytes.set(chunk, length);
    length += chunk.length;
    if (chunk.length >= WORTH_RELEASING) release(chunk);
  });
  await finished(pdf);
  return bytes.subarray(0, length);
}
