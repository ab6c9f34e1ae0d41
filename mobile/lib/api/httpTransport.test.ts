import { once } from 'node:events';
import { createServer } from 'node:http';
import { createGzip } from 'node:zlib';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { manualClock } from '@/testing/memoryDevice';

import { createHttpTransport } from './httpTransport';

const IDLE = { headers: {}, timeoutMs: 15_000, isIdleTimeout: true };
let server, clock, transport, onTimerStart;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  clock = manualClock();
  transport = createHttpTransport(`http://127.0.0.1:${server.address().port}`, {
    ...clock,
    after(ms, callback) {
      onTimerStart?.();
      return clock.after(ms, callback);
    },
  });
});
afterEach(() => {
  server.closeAllConnections();
  server.close();
});

const nextProgress = () => new Promise((resolve) => (onTimerStart = resolve));

/** A compressed reply that the test sends one piece at a time. */
async function startList() {
  const reply = transport.send({ ...IDLE, method: 'GET', path: '/jobs' });
  const [, response] = await once(server, 'request');
  const gzip = createGzip();
  gzip.pipe(response.writeHead(200, { 'content-encoding': 'gzip' }));
  function write(text) {
    gzip.write(text);
    gzip.flush();
    return nextProgress();
  }
  return { reply, write, end: (text) => gzip.end(text) };
}

it('finishes a list that takes a minute but keeps moving', async () => {
  const { reply, write, end } = await startList();
  for (const piece of ['[1', ',2', ',3', ',4', ',5']) {
    await clock.advance(14_000);
    await write(piece);
  }
  end(']');
  expect((await reply).body).toEqual([1, 2, 3, 4, 5]);
});

it('drops a list that has stopped for 15 seconds', async () => {
  const { reply, write } = await startList();
  await write('[1');
  await Promise.all([expect(reply).rejects.toThrow(), clock.advance(15_000)]);
});

it('drops a request that nothing answers', async () => {
  const reply = transport.send({ ...IDLE, method: 'GET', path: '/jobs' });
  await once(server, 'request');
  await Promise.all([expect(reply).rejects.toThrow(), clock.advance(15_000)]);
});

it("counts a photo's time from the last piece that left", async () => {
  const file = new Blob([new Uint8Array(100_000)]);
  const reply = transport.send({ ...IDLE, method: 'POST', path: '/', file });
  const progress = nextProgress();
  await clock.advance(14_000);
  const [request, response] = await once(server, 'request');
  await Promise.all([progress, once(request.resume(), 'end')]);
  await clock.advance(14_000);
  response.end('{}');
  expect((await reply).status).toBe(200);
});
