import { Semaphore } from 'async-mutex';
import sharp from 'sharp';

import { LIMITS } from '@psf/core';

import { HttpError, invalid } from '../http/errors';
import type { Spool } from '../media/spool';

const START_MARKER = Buffer.from([0xff, 0xd8, 0xff]);
const END_MARKER = Buffer.from([0xff, 0xd9]);
const THUMBNAIL_PX = 400;
/** A progressive JPEG is decoded whole, at up to 8 bytes for each pixel. */
const MAX_PROGRESSIVE_PIXELS = 2_000_000;

// Each takes one of the four threads that Node also needs for files.
const decoders = new Semaphore(2);

// Each photo is read once, so the library's cache would only hold memory.
sharp.cache(false);

const damaged = () => invalid({ file: 'The JPEG is cut short or damaged' });

/**
 * Checks that a whole header is followed by an end marker. Decoding the picture
 * would cost several times as much as storing it.
 */
export async function requireWholeJpeg(bytes: Buffer) {
  if (bytes.length === 0) throw invalid({ file: 'The photo is empty' });
  if (!bytes.subarray(0, START_MARKER.length).equals(START_MARKER)) {
    throw invalid({ file: 'Not a JPEG image' });
  }
  // Some cameras write more after the end marker, so it need not be last.
  const end = bytes.lastIndexOf(END_MARKER);
  if (end < 0) throw damaged();

  // In a truncated photo, that marker may belong to a preview inside the header.
  // sharp gets only the bytes before it, and then finds the header incomplete.
  const { width, height } = await sharp(bytes.subarray(0, end), {
    failOn: 'none',
    limitInputPixels: false,
  })
    .metadata()
    .catch(() => Promise.reject(damaged()));
  if (width * height > LIMITS.photoPixels) {
    throw new HttpError(
      'tooLarge',
      `A photo may be at most ${LIMITS.photoPixels / 1e6} megapixels.`
    );
  }
}

async function shrink(bytes: Buffer) {
  const image = sharp(bytes, { autoOrient: true, failOn: 'none' });
  const { width, height, isProgressive } = await image.metadata();
  if (isProgressive && width * height > MAX_PROGRESSIVE_PIXELS) return null;
  return image
    .resize(THUMBNAIL_PX, THUMBNAIL_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg()
    .toBuffer();
}

/** Null if the photo cannot be decoded, or not in a modest amount of memory. */
export const thumbnailOf = (photo: Spool) =>
  decoders.runExclusive(async () =>
    shrink(await photo.toBuffer()).catch(() => null)
  );
