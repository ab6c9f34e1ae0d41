import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { ServerResponse, request } from 'node:http';
import sharp from 'sharp';
import { afterAll, afterEach, beforeEach, expect, it, vi } from 'vitest';

import { Spool } from '../media/spool';
import { startTestBackend } from '../testing';
import { attemptOn, makeJpeg, photoFor, setUpOffice } from '../testing/office';
import { MAX_TRANSFERS } from './transfers';

const backend = await startTestBackend();
afterAll(backend.close);
const { server, addJob } = await setUpOffice(backend.url);

const job = await addJob();
const small = await makeJpeg();
const large = Buffer.concat([small, randomBytes(14 * 2 ** 20)]);

let appends, closes;
beforeEach(() => {
  appends = vi.spyOn(Spool.prototype, 'append');
  closes = vi.spyOn(Spool.prototype, 'close');
});
afterEach(() => vi.restoreAllMocks());

const countOpenTransfers = () =>
  [...new Set(appends.mock.contexts)].filter(
    (spool) => !closes.mock.contexts.includes(spool)
  ).length;
const waitForOpenTransfers = (count) =>
  expect.poll(countOpenTransfers, { timeout: 25_000 }).toBe(count);

const upload = (bytes) =>
  server.post('/photos', photoFor(attemptOn(job), bytes).form);

async function attach(bytes) {
  const attempt = attemptOn(job);
  const { id, form } = photoFor(attempt, bytes);
  await server.post('/photos', form);
  await server.post('/attempts', { ...attempt, photoIds: [id] });
  return `/photos/${id}`;
}

const startRequest = (method, path, headers = {}) =>
  request(`${backend.url}/api${path}`, {
    method,
    headers: { authorization: `Bearer ${server.token}`, ...headers },
  }).on('error', () => undefined);

function startStalledUpload(onSent?) {
  const outgoing = startRequest('POST', '/photos', {
    'content-type': 'multipart/form-data; boundary=edge',
  });
  const part = 'content-disposition: form-data; name="file"; filename="a.jpg"';
  outgoing.write(`--edge\r\n${part}\r\n\r\n${'x'.repeat(100_000)}`, onSent);
  return outgoing;
}

it('serves others beside stalled uploads, and asks for a retry only when full', async () => {
  // Senders who leave at once must not keep a place.
  for (let count = 0; count < 10; count++) {
    const outgoing = startStalledUpload(() =>
      outgoing.socket.resetAndDestroy()
    );
    await new Promise((resolve) => outgoing.on('close', resolve));
  }
  const path = await attach(large);
  await waitForOpenTransfers(0);

  const stalled = Array.from({ length: MAX_TRANSFERS - 1 }, () =>
    startStalledUpload()
  );
  await waitForOpenTransfers(stalled.length);
  expect((await upload(small)).status).toBe(201);
  expect((await server.get(path)).body.equals(large)).toBe(true);
  await waitForOpenTransfers(stalled.length);

  stalled.push(startStalledUpload());
  await waitForOpenTransfers(MAX_TRANSFERS);
  const { status, body, headers } = await upload(small);
  expect([status, body.code, headers.get('retry-after')]).toEqual([
    503,
    'busy',
    '5',
  ]);

  for (const outgoing of stalled) outgoing.destroy();
  await waitForOpenTransfers(0);
  expect((await upload(small)).status).toBe(201);
});

it('frees the place of a reader who leaves midway, or asks only for headers', async () => {
  const path = await attach(large);
  const outgoing = startRequest('GET', path).end();
  await once(outgoing, 'response');
  outgoing.destroy();
  const { headers } = await server.send('HEAD', path);
  expect(headers.get('content-length')).toBe(String(large.length));
  await waitForOpenTransfers(0);
});

it('drops a stalled sender, but not one who waits for the backend', async () => {
  const timers = vi.spyOn(ServerResponse.prototype, 'setTimeout');
  const timeOut = () => timers.mock.contexts.at(-1).socket.emit('timeout');
  startStalledUpload();
  await waitForOpenTransfers(1);
  timeOut();
  await waitForOpenTransfers(0);

  vi.spyOn(backend.media, 'put').mockImplementationOnce(timeOut);
  expect((await upload(small)).status).toBe(201);
});

it('does not blame the sender for a disk that cannot hold the upload', async () => {
  appends.mockRejectedValueOnce(new Error('No space left'));
  expect((await upload(large)).status).toBe(503);
  expect((await upload(large)).status).toBe(201);
});

it('gives the photo itself for a thumbnail that would take too much memory', async () => {
  const progressive = await sharp(small)
    .resize(1700, 1200)
    .jpeg({ progressive: true })
    .toBuffer();
  const { body } = await server.get(`${await attach(progressive)}/thumbnail`);
  expect(body.equals(progressive)).toBe(true);
});
