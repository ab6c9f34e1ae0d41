import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';

import { sha256Of } from '../../sha256';
import { makeJpeg } from '../../testing/office';
import {
  NO_PHOTOS,
  SIGNED,
  documentOf,
  exhibitsOf,
  pdfOf,
  wordsUpTo,
} from '../../testing/proofDocuments';
import { countPages, drawDraftPage, drawSignedPage, makePdf } from './index';
import { RenderThread } from './thread';

async function proofOf(photoCount: number) {
  const jpegs = Array.from({ length: photoCount }, () => makeJpeg());
  const store = exhibitsOf(await Promise.all(jpegs));
  return { ...store, document: documentOf({ exhibits: store.exhibits }) };
}

test('a page is a small picture that can be read zoomed in', async () => {
  const picture = await drawDraftPage(NO_PHOTOS, documentOf(), 1);
  expect(await sharp(picture).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1377,
    height: 1782,
  });
  expect(picture.length).toBeLessThan(200_000);
  expect(await drawDraftPage(NO_PHOTOS, documentOf(), 2)).toBeNull();
});

test("reading a draft reads each photo once, and only for that photo's page", async () => {
  const { media, document, reads } = await proofOf(4);
  expect(await countPages(document)).toBe(3);
  await drawDraftPage(media, document, 1);
  expect(reads).toEqual([]);

  await Promise.all([2, 3, 2].map((it) => drawDraftPage(media, document, it)));
  await drawDraftPage(media, document, 3);
  expect(reads).toHaveLength(4);
});

test('a changed draft is drawn anew', async () => {
  const draw = (changes) => drawDraftPage(NO_PHOTOS, documentOf(changes), 1);
  expect((await draw({ closing: 'A' })).equals(await draw({}))).toBe(false);
});

test('the pages of a signed proof read its PDF once, and show its signature', async () => {
  const { media, document } = await proofOf(4);
  const { bytes } = await makePdf(media, document, SIGNED);
  const read = vi.fn(async () => Buffer.from(bytes));
  const draw = (page: number) => drawSignedPage(sha256Of(bytes), read, page);
  const pictures = [...(await Promise.all([1, 2].map(draw))), await draw(3)];
  expect(read).toHaveBeenCalledOnce();
  expect(new Set(pictures.map((it) => sha256Of(it))).size).toBe(3);

  const unsigned = await makePdf(media, document, { ...SIGNED, strokes: null });
  const blank = await drawSignedPage('unsigned', async () => unsigned.bytes, 1);
  expect(blank.equals(pictures[0])).toBe(false);
});

test('a PDF that cannot be read fails alone, and is read again', async () => {
  const lost = () => Promise.reject(new Error('The store is down'));
  await expect(drawSignedPage('a', lost, 1)).rejects.toThrow('store is down');
  await expect(
    drawSignedPage('a', async () => Buffer.from('no PDF'), 1)
  ).rejects.toThrow();
  expect((await drawSignedPage('a', () => pdfOf(), 1)).length).toBeGreaterThan(
    0
  );
});

test('requests for the same PDF share one render', async () => {
  const { media, document, reads } = await proofOf(2);
  const [one, two, draft] = await Promise.all(
    [SIGNED, SIGNED, { ...SIGNED, isDraft: true }].map((options) =>
      makePdf(media, document, options)
    )
  );
  expect(reads).toHaveLength(4);
  expect(one.bytes).toBe(two.bytes);
  expect(draft.bytes.equals(one.bytes)).toBe(false);
});

test('large proofs take turns, and a small one waits for none', async () => {
  const large = await Promise.all([proofOf(44), proofOf(44), proofOf(44)]);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const started = new Set();
  const rendering = large.map(({ media, document }) => {
    const read = async (key: string) => {
      started.add(document);
      await held;
      return media.read(key);
    };
    return makePdf({ ...media, read }, document, SIGNED);
  });
  await expect.poll(() => started.size, { timeout: 60_000 }).toBe(1);

  const small = await proofOf(2);
  expect((await makePdf(small.media, small.document, SIGNED)).pageCount).toBe(
    2
  );
  expect(started.size).toBe(1);
  release();
  expect((await Promise.all(rendering)).map((it) => it.pageCount)).toEqual([
    23, 23, 23,
  ]);
});

describe('a thread', () => {
  async function startThread(idleMs: number) {
    const thread = new RenderThread({ idleMs });
    const starting = once(process, 'worker');
    await thread.run('layOut', documentOf());
    const [worker] = (await starting) as [Worker];
    return { thread, worker };
  }

  test('ends when idle, and starts again', async () => {
    const { thread, worker } = await startThread(50);
    await expect.poll(() => worker.threadId, { timeout: 60_000 }).toBe(-1);
    expect(await thread.run('layOut', documentOf())).toHaveLength(1);
  });

  test('that crashes fails its own task, and not the one that waits', async () => {
    const { thread, worker } = await startThread(60_000);
    const long = documentOf({ paragraphs: [{ text: wordsUpTo(100_000) }] });
    const results = Promise.allSettled([
      thread.run('layOut', long),
      thread.run('layOut', documentOf()),
    ]);
    await new Promise(setImmediate);
    await worker.terminate();
    expect((await results).map(({ status }) => status)).toEqual([
      'rejected',
      'fulfilled',
    ]);
  });
});
