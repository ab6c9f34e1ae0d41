import sharp from 'sharp';

import { LIMITS } from '@psf/core';

import { HttpError, invalid } from '../http/errors';

const START = Buffer.from([0xff, 0xd8, 0xff]);
const END = Buffer.from([0xff, 0xd9]);
const SCAN = 0xda;
/** The markers from C0 to CF that do not begin a frame. */
const NOT_FRAMES = [0xc4, 0xc8, 0xcc];
const THUMBNAIL_PX = 400;

// Each photo is read once, so the library's cache would only hold memory.
sharp.cache(false);

/** Walks the segments before the picture, skipping any preview inside them. */
function readHeader(bytes: Buffer) {
  let pixels = 0;
  let at = 2;
  while (at + 9 <= bytes.length && bytes[at] === 0xff) {
    const marker = bytes.readUInt8(at + 1);
    if (marker === SCAN) return pixels > 0 ? { pixels, scanAt: at } : null;
    if (marker >> 4 === 0xc && !NOT_FRAMES.includes(marker)) {
      pixels = bytes.readUInt16BE(at + 5) * bytes.readUInt16BE(at + 7);
    }
    at += marker === 0xff ? 1 : 2 + bytes.readUInt16BE(at + 2);
  }
  return null;
}

/** Checks the frame of a JPEG. Decoding it would take longer than storing it. */
export function requireWholeJpeg(chunks: Buffer[]) {
  const [first, ...rest] = chunks;
  // As a rule the header is in the first chunk, and the end marker in the last.
  const isPlain =
    first && readHeader(first) && (rest.at(-1)?.lastIndexOf(END) ?? -1) >= 0;
  const bytes = isPlain ? first : Buffer.concat(chunks);

  if (bytes.length === 0) throw invalid({ file: 'The photo is empty' });
  if (!bytes.subarray(0, 3).equals(START)) {
    throw invalid({ file: 'Not a JPEG image' });
  }
  const header = readHeader(bytes);
  // Some cameras write more after the end marker, so it need not be last.
  if (!header || !(isPlain || bytes.lastIndexOf(END) >= header.scanAt)) {
    throw invalid({ file: 'The JPEG is cut short or damaged' });
  }
  if (header.pixels > LIMITS.photoPixels) {
    throw new HttpError(
      'tooLarge',
      `A photo may be at most ${LIMITS.photoPixels / 1e6} megapixels.`
    );
  }
}

/** A photo that cannot be decoded is its own thumbnail. */
export const thumbnailOf = (bytes: Buffer) =>
  sharp(bytes, { autoOrient: true, failOn: 'none' })
    .resize(THUMBNAIL_PX, THUMBNAIL_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg()
    .toBuffer()
    .catch(() => bytes);
