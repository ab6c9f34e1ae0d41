import sharp from 'sharp';

import { LIMITS } from '@psf/core';

import { HttpError, invalid } from '../http/errors';

const START_MARKER = Buffer.from([0xff, 0xd8, 0xff]);
const END_MARKER = Buffer.from([0xff, 0xd9]);
const THUMBNAIL_PX = 400;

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

/** Returns the photo itself if it cannot be decoded. */
export const thumbnailOf = (bytes: Buffer) =>
  sharp(bytes, { autoOrient: true, failOn: 'none' })
    .resize(THUMBNAIL_PX, THUMBNAIL_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg()
    .toBuffer()
    .catch(() => bytes);
