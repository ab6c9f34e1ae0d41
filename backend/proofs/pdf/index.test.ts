import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Worker } from 'node:worker_threads';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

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

test("a small proof does not wait for a large one's photos", async () => {
  const large = await proofOf(44);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const read = vi.fn((key: string) => held.then(() => large.media.read(key)));
  const rendering = makePdf({ ...large.media, read }, large.document, SIGNED);
  await expect.poll(() => read, { timeout: 60_000 }).toHaveBeenCalled();

  const { media, document } = await proofOf(2);
  expect((await makePdf(media, document, SIGNED)).pageCount).toBe(2);
  release();
  expect((await rendering).pageCount).toBe(23);
});

test('proofs that are made at once each have their own photos, and leave no file', async () => {
  const temporaryFolder = await mkdtemp(join(tmpdir(), 'psf-staging-'));
  onTestFinished(() => rm(temporaryFolder, { recursive: true }));
  const proofs = await Promise.all([proofOf(7), proofOf(8)]);
  await Promise.all(
    proofs.map(async ({ media, document, files }) => {
      const store = { ...media, temporaryFolder };
      const { bytes } = await makePdf(store, document, SIGNED);
      const places = [...files.values()].map((jpeg) => bytes.indexOf(jpeg));
      expect(places).not.toContain(-1);
      expect(places).toEqual(places.toSorted((a, b) => a - b));
    })
  );
  expect(await readdir(temporaryFolder)).toEqual([]);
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

  test('takes the most urgent of the tasks that wait', async () => {
    const { thread } = await startThread(60_000);
    const finished: number[] = [];
    await Promise.all(
      [-9, -36, -1].map(async (priority) => {
        await thread.run('layOut', documentOf(), { priority });
        finished.push(priority);
      })
    );
    expect(finished).toEqual([-9, -1, -36]);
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
