import { AwsClient } from 'aws4fetch';
import { createHash } from 'node:crypto';

import type { BucketConfig } from '../config';
import { listBucket } from './listing';
import type { MediaStore } from './types';

const TIMEOUT_MS = 60_000;
// A busy bucket answers 500 or 503 now and then, and expects to be asked again.
const RETRIES = 7;
/** Each check overwrites this one object. */
const CHECK_KEY = '.health';

export function openBucketStore(config: BucketConfig): MediaStore {
  const { endpoint, bucket, ...credentials } = config;
  const base = `${endpoint.replace(/\/+$/, '')}/${encodeURIComponent(bucket)}`;
  const client = new AwsClient({
    ...credentials,
    service: 's3',
    retries: RETRIES,
  });

  async function send(method: string, path: string, body?: Buffer) {
    const reply = await client.fetch(base + path, {
      method,
      headers: body && {
        'content-type': 'image/jpeg',
        // The bucket refuses bytes that were damaged on the way.
        'content-md5': createHash('md5').update(body).digest('base64'),
      },
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    if (reply.ok) return bytes;
    const code = /<Code>(\w+)</.exec(bytes.toString())?.[1] ?? '';
    if (method === 'GET' && code === 'NoSuchKey') return null;
    throw new Error(
      `The bucket answered ${method} with ${reply.status} ${code}`
    );
  }

  return {
    async put(key, bytes) {
      await send('PUT', `/photos/${key}`, bytes);
    },
    async checkWrite(size) {
      await send('PUT', `/photos/${CHECK_KEY}`, Buffer.alloc(size));
    },
    get: (key) => send('GET', `/photos/${key}`),
    async delete(key) {
      await send('DELETE', `/photos/${key}`);
    },
    list: () => listBucket((query) => send('GET', `?${query}`)),
  };
}
