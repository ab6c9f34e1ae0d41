const TARGET_BYTES = 600 * 1024;

// Most doors fit at the first step. Foliage and brickwork need the later ones.
const STEPS = [
  { longSide: 2048, quality: 0.7 },
  { longSide: 2048, quality: 0.5 },
  { longSide: 1600, quality: 0.5 },
];
const LAST_STEP = { longSide: 1280, quality: 0.45 };

interface Size {
  width: number;
  height: number;
}

export interface Jpeg {
  uri: string;
  bytes: number;
  discard(): void;
}

/** Encodes a picture as the best JPEG that is quick to send on a weak signal. */
export async function fitJpeg(
  { width, height }: Size,
  encode: (size: Size, quality: number) => Promise<Jpeg>
): Promise<string> {
  function encodeAt({ longSide, quality }: typeof LAST_STEP) {
    const scale = Math.min(1, longSide / Math.max(width, height));
    return encode(
      { width: Math.round(width * scale), height: Math.round(height * scale) },
      quality
    );
  }

  for (const step of STEPS) {
    const jpeg = await encodeAt(step);
    if (jpeg.bytes <= TARGET_BYTES) return jpeg.uri;
    jpeg.discard();
  }
  return (await encodeAt(LAST_STEP)).uri;
}
