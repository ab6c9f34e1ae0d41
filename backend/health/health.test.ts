import { readdir, rename } from 'node:fs/promises';
import { expect, it, onTestFinished, vi } from 'vitest';

import { photoFolderIn } from '../config';
import { PARTIAL_FOLDER } from '../media/disk';
import { RECHECK_AFTER_MS, STALLED_AFTER_MS } from '../media/watch';
import { startTestBackend } from '../testing';
import { attemptOn, makeJpeg, photoFor, setUpOffice } from '../testing/office';
import { startStubBucket } from '../testing/stubBucket';

const UP = '200 ok';
const DOWN = '503 photoStoreDown';

async function setUp(options) {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const backend = await startTestBackend(options);
  onTestFinished(backend.close);
  async function health(path = '/api/health') {
    const reply = await fetch(backend.url + path, {
      headers: { accept: 'text/html' },
    });
    const { status, code } = await reply.json();
    return `${reply.status} ${status ?? code}`;
  }
  /** A slow check ends after the call that began it. */
  async function healthBecomes(expected) {
    while ((await health()) !== expected);
  }
  return { ...backend, health, healthBecomes };
}

it('notices a lost photo folder with no upload, on every health path', async () => {
  const { config, health, healthBecomes } = await setUp({ embedded: true });
  const folder = photoFolderIn(config.dataDir);
  const onAliases = () =>
    Promise.all(
      ['/health', '/healthz', '/health/?a=1'].map((path) => health(path))
    );

  await rename(folder, `${folder}.away`);
  await healthBecomes(DOWN);
  expect(await onAliases()).toEqual([DOWN, DOWN, DOWN]);

  await rename(`${folder}.away`, folder);
  vi.advanceTimersByTime(RECHECK_AFTER_MS);
  await healthBecomes(UP);
  expect(await onAliases()).toEqual([UP, UP, UP]);
  expect(await readdir(folder, { recursive: true })).toEqual([PARTIAL_FOLDER]);
});

it('is down from a refused upload until a photo fits, and takes attempts meanwhile', async () => {
  const bucket = await startStubBucket();
  const { url, health, healthBecomes } = await setUp({ env: bucket.env });
  const { server, addJob } = await setUpOffice(url);
  const attempt = attemptOn(await addJob());
  const { form } = photoFor(attempt, await makeJpeg());

  bucket.answer = (size) => (size > 100 ? 403 : 200);
  expect((await server.post('/photos', form)).status).toBe(503);
  expect(await health()).toBe(DOWN);
  expect((await server.post('/attempts', attempt)).status).toBe(201);

  bucket.answer = () => 200;
  vi.advanceTimersByTime(RECHECK_AFTER_MS);
  await healthBecomes(UP);
  expect(bucket.sizes.at(-1)).toBe(1024 * 1024);
});

it('makes one small write for any number of callers', async () => {
  const bucket = await startStubBucket();
  const { health } = await setUp({ env: bucket.env });
  bucket.sizes.length = 0;
  const askOften = () =>
    Promise.all(Array.from({ length: 25 }, () => health()));
  while (bucket.sizes.length === 0) await askOften();
  expect(new Set(await askOften())).toEqual(new Set([UP]));
  expect(bucket.sizes).toEqual([1]);
});

it('answers while the store hangs, and is down once that has lasted', async () => {
  const bucket = await startStubBucket();
  const { health } = await setUp({ env: bucket.env });
  bucket.answer = () => new Promise(() => {});
  expect(await health()).toBe(UP);
  vi.advanceTimersByTime(STALLED_AFTER_MS);
  expect(await health()).toBe(DOWN);
});
