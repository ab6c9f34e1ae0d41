import { sql } from 'kysely';
import { open, readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';

import { photoFolderIn, sqliteFileIn } from './config';
import { PARTIAL_FOLDER } from './media/disk';
import { startTestBackend } from './testing';
import { attemptOn, makeJpeg, photoFor, setUpOffice } from './testing/office';
import { queryPostgres } from './testing/storage';
import { startStubBucket } from './testing/stubBucket';

async function setUp(options = {}) {
  const backend = await startTestBackend(options);
  onTestFinished(backend.close);
  const { server, office, addJob } = await setUpOffice(backend.url);
  const job = await addJob();
  const attempt = attemptOn(job, { notes: 'long '.repeat(2000) });
  const photo = photoFor(attempt, await makeJpeg());
  const attemptWithPhoto = { ...attempt, photoIds: [photo.id] };
  return {
    ...backend,
    server,
    sendPhoto: async () => (await server.post('/photos', photo.form)).status,
    sendAttempt: async () =>
      (await server.post('/attempts', attemptWithPhoto)).status,
    count: async () => (await office.get(`/jobs/${job.id}`)).body.attemptCount,
  };
}

it('confirms nothing while the database is full, and recovers', async () => {
  const { db, sendPhoto, sendAttempt, count } = await setUp({ embedded: true });
  await sendPhoto();
  await sql`pragma max_page_count = 1`.execute(db);
  expect([await sendAttempt(), await sendAttempt(), await count()]).toEqual([
    503, 503, 0,
  ]);
  await sql`pragma max_page_count = 100000`.execute(db);
  expect([await sendAttempt(), await count()]).toEqual([201, 1]);
});

const noSpace = () =>
  Promise.reject(Object.assign(new Error('No space left'), { code: 'ENOSPC' }));

it.each([
  ['write', 'fails', noSpace],
  ['write', 'stops short', async () => ({ bytesWritten: 100 })],
  ['sync', 'fails', noSpace],
])(
  'confirms no photo whose %s %s, and recovers',
  async (step, _how, failing) => {
    const { config, sendPhoto, sendAttempt } = await setUp({ embedded: true });
    const handle = await open(new URL(import.meta.url));
    await handle.close();
    const fault = vi
      .spyOn(Object.getPrototypeOf(handle), step)
      .mockImplementation(failing);
    onTestFinished(() => fault.mockRestore());
    expect([await sendPhoto(), await sendAttempt()]).toEqual([503, 422]);
    expect(
      await readdir(join(photoFolderIn(config.dataDir), PARTIAL_FOLDER))
    ).toEqual([]);
    fault.mockRestore();
    expect([await sendPhoto(), await sendAttempt()]).toEqual([201, 201]);
  }
);

it('confirms nothing while the database is lost, and recovers', async () => {
  const { storage, server, sendPhoto, sendAttempt, count } = await setUp();
  const { database, dataDir } = storage;
  const file = sqliteFileIn(dataDir);
  if (database) {
    await queryPostgres(`alter database ${database} allow_connections false`);
    await queryPostgres(
      `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${database}'`
    );
  } else await rename(file, `${file}.away`);

  expect([await sendPhoto(), await sendAttempt()]).toEqual([503, 503]);
  // Not a 401, which would sign the user out.
  for (const path of ['/health', '/auth/me']) {
    const { status, body } = await server.get(path);
    expect([status, body.code]).toEqual([503, 'unavailable']);
    expect(body.message).not.toMatch(/psf/);
  }

  if (database)
    await queryPostgres(`alter database ${database} allow_connections true`);
  else await rename(`${file}.away`, file);
  expect([await sendPhoto(), await sendAttempt(), await count()]).toEqual([
    201, 201, 1,
  ]);
});

it("never passes a bucket's refusal off as the phone's fault", async () => {
  let status = 200;
  const temporaryErrors = [];
  const bucket = await startStubBucket();
  bucket.answer = () => temporaryErrors.shift() ?? status;
  const { sendPhoto, sendAttempt } = await setUp({ env: bucket.env });
  for (status of [301, 403, 404, 507]) {
    expect([await sendPhoto(), await sendAttempt()]).toEqual([503, 422]);
  }
  status = 200;
  temporaryErrors.push(500, 503);
  expect([await sendPhoto(), await sendAttempt()]).toEqual([201, 201]);
});
