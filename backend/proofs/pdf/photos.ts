// Gets a stored photo ready for a PDF. The stored file is only ever read.
import sharp from 'sharp';

/** The largest is 440 pixels to the inch on the page, and the smallest 100. */
const REDUCED_SIDES = [2000, 1400, 1000, 700, 450];
/** Baseline, extended and progressive. PDF readers know no other coding. */
const PLAIN_FRAMES = [0xc0, 0xc1, 0xc2];

/** Whether its segments lead, with no padding, to a frame of 8-bit samples. */
function isPlainJpeg(bytes: Buffer) {
  for (let at = 2; bytes[at] === 0xff && at + 4 < bytes.length;) {
    const marker = bytes.readUInt8(at + 1);
    if (marker === 0xff) return false;
    if (PLAIN_FRAMES.includes(marker)) return bytes[at + 4] === 8;
    at += 2 + bytes.readUInt16BE(at + 2);
  }
  return false;
}

const open = (bytes: Buffer) =>
  sharp(bytes, { autoOrient: true, failOn: 'none' });

async function reduce(original: Buffer, mostBytes: number) {
  let bytes = original;
  // A side is not tried if its copy would surely be too large.
  const sides = REDUCED_SIDES.filter((side) => side ** 2 / 16 <= mostBytes);
  for (const side of sides.length > 0 ? sides : REDUCED_SIDES.slice(-1)) {
    bytes = await open(bytes)
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 75, optimizeCoding: false })
      .toBuffer();
    if (bytes.length <= mostBytes) break;
  }
  return bytes;
}

/** An upload's picture is not decoded, so a file can be whole and yet show nothing. */
const NO_PICTURE = {
  bytes: Buffer.alloc(0),
  width: 4,
  height: 3,
  isReduced: false,
};

/** The JPEG itself if it is within `mostBytes`, and otherwise a reduced copy. */
export async function toEmbedded(original: Buffer, mostBytes: number) {
  const isReduced = original.length > mostBytes || !isPlainJpeg(original);
  try {
    const bytes = isReduced ? await reduce(original, mostBytes) : original;
    const { width, height } = (await open(bytes).metadata()).autoOrient;
    return { bytes, width, height, isReduced };
  } catch (error) {
    // A lack of memory passes, and must not keep a good photo out of a proof.
    if (/memory/i.test(String(error))) throw error;
    return NO_PICTURE;
  }
}
