import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Worker } from 'node:worker_threads';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';

import { proofKey } from '../../media';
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

function storePdf(files: Map<string, Buffer>, bytes: Buffer) {
  const proof = { id: randomUUID(), sha256: sha256Of(bytes) };
  files.set(proofKey(proof), bytes);
  return proof;
}

test('the pages of a signed proof read its PDF once, and show its signature', async () => {
  const { media, document, files, reads } = await proofOf(4);
  const store = async (options) =>
    storePdf(files, (await makePdf(media, document, options)).bytes);
  const proof = await store(SIGNED);
  const draw = (page: number) => drawSignedPage(media, proof, page);
  const pictures = [...(await Promise.all([1, 2].map(draw))), await draw(3)];
  expect(reads.filter((key) => key === proofKey(proof))).toHaveLength(1);
  expect(new Set(pictures.map((it) => sha256Of(it))).size).toBe(3);

  const unsigned = await store({ ...SIGNED, strokes: null });
  const blank = await drawSignedPage(media, unsigned, 1);
  expect(blank.equals(pictures[0])).toBe(false);
});

test('a PDF that cannot be read fails alone, and is read again', async () => {
  const { media, files } = exhibitsOf([]);
  const noPdf = storePdf(files, Buffer.from('no PDF'));
  await expect(drawSignedPage(media, noPdf, 1)).rejects.toThrow();

  const bytes = await pdfOf();
  const proof = storePdf(files, bytes);
  files.delete(proofKey(proof));
  await expect(drawSignedPage(media, proof, 1)).rejects.toThrow('is missing');
  files.set(proofKey(proof), bytes);
  expect((await drawSignedPage(media, proof, 1)).length).toBeGreaterThan(0);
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
