import { AwsClient } from 'aws4fetch';
import { createHash } from 'node:crypto';
import { tmpdir } from 'node:os';

import type { BucketConfig } from '../config';
import { listBucket } from './listing';
import { type MediaStore, contentTypeOf, parseKey } from './types';

const TIMEOUT_MS = 60_000;
// A busy bucket answers 500 or 503 now and then, and expects to be asked again.
const RETRIES = 7;
/** Each check overwrites this one object. */
const CHECK_KEY = '.health';

const keyAt = (path: string) => path.replace('/photos/', '');

export function openBucketStore(config: BucketConfig): MediaStore {
  const { endpoint, bucket, ...credentials } = config;
  const base = `${endpoint.replace(/\/+$/, '')}/${encodeURIComponent(bucket)}`;
  const client = new AwsClient({
    ...credentials,
    service: 's3',
    retries: RETRIES,
  });

  /** Null if there is no such file to get. */
  async function request(
    method: string,
    path: string,
    body?: Buffer
  ): Promise<Response | null> {
    const reply = await client.fetch(base + path, {
      method,
      headers: body && {
        'content-type': contentTypeOf(keyAt(path)),
        // The bucket refuses bytes that were damaged on the way.
        'content-md5': createHash('md5').update(body).digest('base64'),
      },
      // The types of the DOM refuse a buffer that could be shared, which ours never is.
      body: body as Uint8Array<ArrayBuffer> | undefined,
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (reply.ok) return reply;
    const code = /<Code>(\w+)</.exec(await reply.text())?.[1] ?? '';
    const isAbsent =
      method === 'GET' &&
      (code === 'NoSuchKey' ||
        (code === 'AccessDenied' && (await mayRead(path))));
    if (isAbsent) return null;
    throw new Error(
      `The bucket answered ${method} with ${reply.status} ${code}`
    );
  }

  async function send(method: string, path: string, body?: Buffer) {
    const reply = await request(method, path, body);
    return reply && Buffer.from(await reply.arrayBuffer());
  }

  /**
   * To a key that may not list the bucket, Amazon answers 403 for a file that is
   * not there. Reading the check's object tells that from a true refusal.
   */
  async function mayRead(path: string) {
    if (!parseKey(keyAt(path))) return false;
    return (await send('GET', `/photos/${CHECK_KEY}`)) !== null;
  }

  return {
    temporaryFolder: tmpdir(),
    async put(key, bytes) {
      await send('PUT', `/photos/${key}`, bytes);
    },
    async checkWrite(size) {
      await send('PUT', `/photos/${CHECK_KEY}`, Buffer.alloc(size));
    },
    read: async (key) => (await request('GET', `/photos/${key}`))?.body ?? null,
    async delete(key) {
      await send('DELETE', `/photos/${key}`);
    },
    list: () => listBucket((query) => send('GET', `?${query}`)),
    // An object is stored whole or not at all.
    deletePartialFiles: async () => undefined,
  };
}
