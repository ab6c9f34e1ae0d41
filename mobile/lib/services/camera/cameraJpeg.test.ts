import { describe, expect, it } from 'vitest';

import { fitJpeg } from './cameraJpeg';

async function fit(picture, bytesPerPixel) {
  const files = new Set();
  const kept = await fitJpeg(picture, async ({ width, height }, quality) => {
    const uri = `${width}x${height} at ${quality}`;
    files.add(uri);
    const bytes = width * height * bytesPerPixel * quality;
    return { uri, bytes, discard: () => files.delete(uri) };
  });
  expect([...files]).toEqual([kept]);
  return kept;
}

describe('fitJpeg', () => {
  it.each([
    ['a plain door', 3024, 4032, 0.2, '1536x2048 at 0.7'],
    ['a small picture, not enlarged', 640, 480, 0.2, '640x480 at 0.7'],
    ['a hedge', 4032, 3024, 0.6, '1600x1200 at 0.5'],
    ['pure noise', 4032, 3024, 9, '1280x960 at 0.45'],
  ])('leaves one file of %s', async (_, width, height, density, kept) => {
    expect(await fit({ width, height }, density)).toBe(kept);
  });
});
