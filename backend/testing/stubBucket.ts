import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** A bucket that keeps objects in memory, and answers as its `answer` says. */
export async function startStubBucket(tls?: { cert: Buffer; key: Buffer }) {
  const server = tls ? createTlsServer(tls) : createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const bucket = {
    answer: (_size: number): number | Promise<number> => 200,
    codeFor403: 'AccessDenied',
    /** The size of each request so far. */
    sizes: [] as number[],
    env: {
      S3_ENDPOINT: `${tls ? 'https' : 'http'}://127.0.0.1:${port}`,
      S3_BUCKET: 'photos',
      S3_ACCESS_KEY_ID: 'id',
      S3_SECRET_ACCESS_KEY: 'hunter2',
    },
  };
  const objects = new Map<string | undefined, Buffer>();
  server.on('request', async (request, response) => {
    const size = Number(request.headers['content-length'] ?? 0);
    bucket.sizes.push(size);
    const { method, url } = request;
    const body = await buffer(request);
    if (method === 'PUT') objects.set(url, body);
    const status = await bucket.answer(size);
    response.writeHead(status);
    if (status === 403) response.end(`<Code>${bucket.codeFor403}</Code>`);
    else response.end(method === 'GET' ? objects.get(url) : undefined);
  });
  onTestFinished(() => server.close().closeAllConnections());
  return bucket;
}
