import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { makeJpeg } from '../testing/office';
import { requireWholeJpeg } from './jpeg';

const baseline = await makeJpeg(24, 16);
const progressive = await sharp(baseline)
  .jpeg({ progressive: true })
  .toBuffer();

/** Puts a whole second JPEG in the header, as cameras do for a preview. */
function withPreview(jpeg: Buffer) {
  const segment = Buffer.from([0xff, 0xe1, 0, 0]);
  segment.writeUInt16BE(baseline.length + 2, 2);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    segment,
    baseline,
    jpeg.subarray(2),
  ]);
}

describe.each([
  ['a baseline JPEG', baseline],
  ['a progressive JPEG', progressive],
  ['a JPEG with a preview', withPreview(baseline)],
])('%s', (_kind, jpeg) => {
  it('is refused wherever it is cut', async () => {
    for (let length = 3; length < jpeg.length; length++) {
      await expect(
        requireWholeJpeg(jpeg.subarray(0, length)),
        `cut to ${length} bytes`
      ).rejects.toMatchObject({
        statusCode: 422,
        message: expect.stringContaining('cut short'),
      });
    }
  });

  it.each([
    ['nothing', Buffer.alloc(0)],
    ['padding', Buffer.alloc(100)],
    ['text', Buffer.from('camera trailer')],
    ['bytes that look like markers', Buffer.from('ffd9ffd8ffda00', 'hex')],
    ['a second picture', baseline],
  ])('is accepted with %s after its end', async (_name, trailer) => {
    await expect(
      requireWholeJpeg(Buffer.concat([jpeg, trailer]))
    ).resolves.toBeUndefined();
  });
});
