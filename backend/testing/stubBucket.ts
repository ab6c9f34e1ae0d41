import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

/** A bucket that stores nothing, and answers as its `answer` says. */
export async function startStubBucket(tls?: { cert: Buffer; key: Buffer }) {
  const server = tls ? createTlsServer(tls) : createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const bucket = {
    answer: (_size: number): number | Promise<number> => 200,
    /** The size of each request so far. */
    sizes: [] as number[],
    env: {
      S3_ENDPOINT: `${tls ? 'https' : 'http'}://127.0.0.1:${port}`,
      S3_BUCKET: 'photos',
      S3_ACCESS_KEY_ID: 'id',
      S3_SECRET_ACCESS_KEY: 'hunter2',
    },
  };
  server.on('request', async (request, response) => {
    const size = Number(request.headers['content-length'] ?? 0);
    bucket.sizes.push(size);
    await once(request.resume(), 'end');
    response.writeHead(await bucket.answer(size)).end();
  });
  onTestFinished(() => server.close().closeAllConnections());
  return bucket;
}
