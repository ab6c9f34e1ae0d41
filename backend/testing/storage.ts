import { AwsClient } from 'aws4fetch';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import pg from 'pg';

import type { MediaStore } from '../media';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;
const TEST_S3_ENDPOINT = process.env.TEST_S3_ENDPOINT;

export async function queryPostgres(query: string) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  try {
    return (await client.query(query)).rows;
  } finally {
    await client.end();
  }
}

async function sendToBucket(method: string, env: Record<string, string>) {
  const reply = await new AwsClient({
    accessKeyId: env.S3_ACCESS_KEY_ID,
    secretAccessKey: env.S3_SECRET_ACCESS_KEY,
    service: 's3',
  }).fetch(`${env.S3_ENDPOINT}/${env.S3_BUCKET}`, { method });
  const text = await reply.text();
  if (!reply.ok) throw new Error(`${method} of a test bucket: ${text}`);
}

/**
 * Empty storage, as the settings that name it: SQLite and a folder, or the
 * PostgreSQL and bucket that the TEST_ variables name, unless `embedded`.
 */
export async function makeStorage({ embedded = false } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'psf-'));
  const env: Record<string, string> = {
    DATA_DIR: dataDir,
    WEB_DIR: join(dataDir, 'web'),
    PORT: '0',
    LOG_LEVEL: 'silent',
  };
  const database =
    TEST_DATABASE_URL && !embedded
      ? `psf_${randomUUID().replaceAll('-', '')}`
      : null;
  if (database) {
    await queryPostgres(`create database ${database}`);
    const url = new URL(TEST_DATABASE_URL!);
    url.pathname = database;
    env.DATABASE_URL = url.href;
  }
  if (TEST_S3_ENDPOINT && !embedded) {
    for (const name of ['ENDPOINT', 'ACCESS_KEY_ID', 'SECRET_ACCESS_KEY']) {
      env[`S3_${name}`] = process.env[`TEST_S3_${name}`] ?? '';
    }
    // A new database is refused beside another's photos, so each has a bucket.
    env.S3_BUCKET = `${process.env.TEST_S3_BUCKET}-${randomUUID()}`;
    await sendToBucket('PUT', env);
  }
  return {
    env,
    dataDir,
    database,
    async remove() {
      await rm(dataDir, { recursive: true, force: true });
      if (TEST_S3_ENDPOINT && !embedded) await sendToBucket('DELETE', env);
      if (database)
        await queryPostgres(`drop database ${database} with (force)`);
    },
  };
}

/** Null if the store has no such file. */
export async function storedBytes(media: MediaStore, key: string) {
  const chunks = await media.read(key);
  return chunks && buffer(chunks);
}
