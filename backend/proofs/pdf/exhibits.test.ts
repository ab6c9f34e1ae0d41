import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { photoKey } from '../../media';
import { makeJpeg } from '../../testing/office';
import {
  SIGNED,
  documentOf,
  exhibitsOf,
  wordsUpTo,
} from '../../testing/proofDocuments';
import { readPdf, readPdfPages } from '../../testing/readPdf';
import { countPages, drawDraftPage, makePdf } from './index';
import { toEmbedded } from './photos';

const MEGABYTE = 2 ** 20;
const REDUCED = 'This is a reduced copy.';

async function proofWith(jpegs: Buffer[]) {
  const store = exhibitsOf(jpegs);
  const document = documentOf({ exhibits: store.exhibits });
  return {
    ...store,
    document,
    ...(await makePdf(store.media, document, SIGNED)),
  };
}

/** Green, with its top left quarter red. */
const flag = (width = 300, height = 200) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
        <rect width="100%" height="100%" fill="#0a0"/>
        <rect width="50%" height="50%" fill="#e00"/>
      </svg>`
    )
  );

/** The shape of the flag in a picture, and where its red quarter is. */
async function findFlag(picture: Buffer) {
  const { data, info } = await sharp(picture, { autoOrient: true })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const [red, green] = [[], []];
  // The word DRAFT is red too, at the top of a page.
  const start = info.height > 1000 ? info.width * 150 : 0;
  for (let pixel = start; pixel < data.length / 3; pixel++) {
    const lead = data[pixel * 3] - data[pixel * 3 + 1];
    if (Math.abs(lead) < 80) continue;
    (lead > 0 ? red : green).push([pixel % info.width, pixel / info.width]);
  }
  const along = (points, axis) =>
    points.map((it) => it[axis]).sort((a, b) => a - b);
  const middle = (points, axis) => along(points, axis)[points.length >> 1];
  const span = (axis) => along(green, axis).at(-1) - along(green, axis)[0];
  return {
    isLeft: middle(red, 0) < middle(green, 0),
    isTop: middle(red, 1) < middle(green, 1),
    aspect: (span(0) / span(1)).toFixed(1),
  };
}

async function expectShownAsTaken(jpeg: Buffer) {
  const { media, document, bytes } = await proofWith([jpeg]);
  expect(await findFlag(await drawDraftPage(media, document, 2))).toEqual(
    await findFlag(jpeg)
  );
  return bytes;
}

test('six photos go in unchanged, two to a page, and add little', async () => {
  const jpegs = await Promise.all(
    Array.from({ length: 6 }, () => makeJpeg(900, 700))
  );
  const { bytes, exhibits, pageCount } = await proofWith(jpegs);

  for (const jpeg of jpegs) expect(bytes.includes(jpeg)).toBe(true);
  expect(bytes.length).toBeLessThan(Buffer.concat(jpegs).length * 1.1);
  const pages = await readPdfPages(bytes);
  expect([pages.length, pageCount]).toEqual([4, 4]);
  exhibits.forEach(({ title, description, stamp, photo }, index) => {
    expect(pages[1 + Math.floor(index / 2)]).toContain(
      `${title} ${description} ${stamp.join(' ')} SHA-256 of the original file: ${photo.sha256}`
    );
  });
});

describe('a photo is shown as it was taken', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'in orientation %i',
    async (orientation) => {
      const jpeg = await flag().withMetadata({ orientation }).jpeg().toBuffer();
      expect((await expectShownAsTaken(jpeg)).includes(jpeg)).toBe(true);
    }
  );

  test.each([
    ['in CMYK', () => flag().toColorspace('cmyk').jpeg()],
    ['if progressive', () => flag().jpeg({ progressive: true })],
    ['if narrow', () => flag(90, 900).jpeg()],
  ])('%s', async (_name, encode) => {
    const jpeg = await encode().toBuffer();
    expect((await expectShownAsTaken(jpeg)).includes(jpeg)).toBe(true);
  });

  test('from a copy, if its header is padded', async () => {
    const plain = await flag().jpeg().toBuffer();
    const padding = Buffer.from([0xff, 0xff, 0xff]);
    const jpeg = Buffer.concat([
      plain.subarray(0, 2),
      padding,
      plain.subarray(2),
    ]);
    expect(await readPdf(await expectShownAsTaken(jpeg))).toContain(REDUCED);
  });
});

test('a sliver of a photo, or a long description, loses no word', async () => {
  const { media, exhibits } = exhibitsOf([
    await makeJpeg(4000, 1),
    await makeJpeg(1, 4000),
    await makeJpeg(1, 1),
  ]);
  exhibits[1].description = wordsUpTo(200);
  const document = documentOf({ exhibits });
  const { bytes, pageCount } = await makePdf(media, document, SIGNED);
  const text = await readPdf(bytes);
  expect(text.match(/word\d+/g)).toHaveLength(200);
  expect(text.match(/GPS 29\.76043, -95\.36980/g)).toHaveLength(3);
  expect(await readPdfPages(bytes)).toHaveLength(pageCount);
});

test('a photo over its share of 60 MB is reduced, and says so', async () => {
  const small = await Promise.all(Array.from({ length: 29 }, () => makeJpeg()));
  const upright = await flag(2400, 1600)
    .withMetadata({ orientation: 6 })
    .jpeg();
  const large = Buffer.concat([
    await upright.toBuffer(),
    randomBytes(3 * MEGABYTE),
  ]);
  const before = Buffer.from(large);
  const { bytes, exhibits, media, document } = await proofWith([
    large,
    ...small,
  ]);

  expect(bytes.length).toBeLessThan(2 * MEGABYTE);
  const text = await readPdf(bytes);
  expect(text.split(REDUCED)).toHaveLength(2);
  expect(text).toContain(
    `${REDUCED} SHA-256 of the original file: ${exhibits[0].photo.sha256}`
  );
  expect(large.equals(before)).toBe(true);
  expect(await toEmbedded(before, 2 * MEGABYTE)).toMatchObject({
    width: 1333,
    height: 2000,
  });
  expect(await drawDraftPage(media, document, 2)).not.toBeNull();
});

test('a photo that is hard to compress is reduced until it fits', async () => {
  const { bytes } = await toEmbedded(await makeJpeg(1500, 1500), 200_000);
  expect(bytes.length).toBeLessThanOrEqual(200_000);
});

test('large photos within the budget go in unchanged', async () => {
  const jpeg = await makeJpeg();
  const jpegs = [1, 2].map(() =>
    Buffer.concat([jpeg, randomBytes(7 * MEGABYTE)])
  );
  const { bytes } = await proofWith(jpegs);
  for (const it of jpegs) expect(bytes.includes(it)).toBe(true);
});

test.each([
  ['missing', (files, key) => files.delete(key)],
  ['altered', (files, key) => files.set(key, Buffer.from('other'))],
])(
  'a photo that is %s stops the proof until it is restored',
  async (state, damage) => {
    const jpeg = await makeJpeg();
    const { media, exhibits, files } = exhibitsOf([jpeg]);
    const [{ photo }] = exhibits;
    const document = documentOf({ exhibits });
    const refusal = {
      code: 'photoDamaged',
      message: `The file of photo ${photo.id} is ${state}. Restore it from a backup.`,
    };

    damage(files, photoKey(photo));
    await expect(makePdf(media, document, SIGNED)).rejects.toMatchObject(
      refusal
    );
    await expect(drawDraftPage(media, document, 2)).rejects.toMatchObject(
      refusal
    );
    expect(await countPages(document)).toBe(2);

    files.set(photoKey(photo), jpeg);
    expect((await makePdf(media, document, SIGNED)).pageCount).toBe(2);
    expect(await drawDraftPage(media, document, 2)).not.toBeNull();
  }
);

test('a whole file that cannot be decoded gets its exhibit, which says so', async () => {
  const jpeg = await flag().jpeg().toBuffer();
  // Its header now claims a lossless coding.
  jpeg[jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 1] = 0xc3;
  const good = await makeJpeg();
  const { bytes, exhibits, media, document } = await proofWith([jpeg, good]);
  expect(await readPdf(bytes)).toContain(
    `cannot be shown as a picture. ${exhibits[0].stamp.join(' ')} SHA-256 of the original file: ${exhibits[0].photo.sha256}`
  );
  expect(bytes.includes(good)).toBe(true);
  expect(await drawDraftPage(media, document, 2)).not.toBeNull();
});
