import { AwsV4Signer } from 'aws4fetch';
import { createHash } from 'node:crypto';

import type { BucketConfig } from '../config';
import type { MediaStore } from './types';

const TIMEOUT_MS = 60_000;

export function openBucketStore(config: BucketConfig): MediaStore {
  const { endpoint, bucket, ...credentials } = config;
  const base = `${endpoint.replace(/\/+$/, '')}/${encodeURIComponent(bucket)}`;
  const cache = new Map<string, ArrayBuffer>();

  async function call(key: string, body?: Buffer) {
    const { method, url, headers } = await new AwsV4Signer({
      ...credentials,
      service: 's3',
      cache,
      url: `${base}/photos/${key}`,
      method: body ? 'PUT' : 'GET',
      headers: body && {
        'content-type': 'image/jpeg',
        // The bucket refuses bytes that were damaged on the way.
        'content-md5': createHash('md5').update(body).digest('base64'),
      },
    }).sign();
    const reply = await fetch(url, {
      method,
      headers,
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    if (reply.ok) return bytes;
    const code = /<Code>(\w+)</.exec(bytes.toString())?.[1] ?? '';
    throw new Error(
      `The bucket answered ${method} with ${reply.status} ${code}`
    );
  }

  return {
    async put(key, bytes) {
      await call(key, bytes);
    },
    get: (key) => call(key),
  };
}
