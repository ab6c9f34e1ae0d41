import { existsSync } from 'node:fs';
import { readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { photoFolderIn, sqliteFileIn } from '../config';
import { photoKey } from '../media';
import { startBackend } from '../server';
import { startTestBackend } from '../testing';
import {
  attemptOn,
  createCaller,
  makeJpeg,
  photoFor,
  setUpOffice,
} from '../testing/office';
import { backUp } from './backup';
import { restore } from './restore';

let live;
let server;
let job;
let folder: string;
let target;

beforeEach(async () => {
  live = await startTestBackend({ embedded: true });
  const office = await setUpOffice(live.url);
  server = office.server;
  job = await office.addJob();
  folder = join(live.config.dataDir, 'copy');
  target = { ...live.config, dataDir: join(live.config.dataDir, 'restored') };
});

afterEach(() => live.close());

async function upload() {
  const attempt = attemptOn(job);
  const bytes = await makeJpeg();
  const photo = photoFor(attempt, bytes);
  expect((await server.post('/photos', photo.form)).status).toBe(201);
  const reply = await server.post('/attempts', {
    ...attempt,
    photoIds: [photo.id],
  });
  expect(reply.status).toBe(201);
  return { id: attempt.id, photoId: photo.id, bytes, key: photoKey(photo) };
}

async function everyRow(db) {
  const rows = {};
  for (const { name } of await db.introspection.getTables()) {
    rows[name] = await db.selectFrom(name).selectAll().execute();
  }
  return rows;
}

async function withRestored(check) {
  const restored = await startBackend(target);
  try {
    await check(createCaller(restored.url, server.token), restored.db);
  } finally {
    await restored.close();
  }
}

it('restores every row and every byte', async () => {
  const sent = [await upload(), await upload()];
  expect(await backUp(live.config, folder)).toMatchObject({
    photoCount: 2,
    damagedPhotos: [],
  });
  await restore(target, folder);

  const copied = await readFile(sqliteFileIn(folder));
  expect(copied.equals(await readFile(sqliteFileIn(target.dataDir)))).toBe(
    true
  );
  await withRestored(async (caller, db) => {
    expect(await everyRow(db)).toEqual(await everyRow(live.db));
    for (const { photoId, bytes } of sent) {
      expect((await caller.get(`/photos/${photoId}`)).body).toEqual(bytes);
    }
  });
});

it('is whole when made during uploads', async () => {
  const sent = [await upload()];
  let isCopying = true;
  const phones = [1, 2, 3].map(async () => {
    while (isCopying) sent.push(await upload());
  });
  sent.push(await upload(), await upload());
  const confirmed = sent.map(({ id }) => id);
  await backUp(live.config, folder).finally(() => (isCopying = false));
  await Promise.all(phones);

  await restore(target, folder);
  await withRestored(async (caller) => {
    const { items } = (await caller.get(`/jobs/${job.id}/attempts`)).body;
    expect(items.map(({ id }) => id)).toEqual(
      expect.arrayContaining(confirmed)
    );
    const [{ attemptCount }] = (await caller.get('/jobs?assigned=me')).body
      .items;
    expect(attemptCount).toBe(items.length);
    for (const attempt of items) {
      const { photoId, bytes } = sent.find(({ id }) => id === attempt.id);
      expect((await caller.get(`/photos/${photoId}`)).body).toEqual(bytes);
    }
  });
});

it('names a photo that was already lost, and saves the rest', async () => {
  const [lost] = [await upload(), await upload()];
  await rm(join(photoFolderIn(live.config.dataDir), lost.key));
  const expected = { photoCount: 1, damagedPhotos: [lost.key] };
  expect(await backUp(live.config, folder)).toMatchObject(expected);
  expect((await restore(target, folder)).manifest).toMatchObject(expected);
});

it.each([
  ['photo', (key) => join('photos', key), 'photos are missing or altered'],
  ['database', () => 'psf.sqlite', 'its database has changed'],
  ['manifest', () => 'backup.json', 'is not a finished backup'],
])('restores nothing if its %s is damaged', async (_part, pathOf, cause) => {
  const { key } = await upload();
  await backUp(live.config, folder);
  const path = join(folder, pathOf(key));
  await writeFile(path, (await readFile(path)).subarray(0, -5));
  await expect(restore(target, folder)).rejects.toThrow(cause);
  expect(await readdir(target.dataDir).catch(() => [])).toEqual([]);
});

it('replaces data only when told to, even ruined data, and keeps it', async () => {
  const { key, bytes } = await upload();
  await backUp(live.config, folder);
  await restore(target, folder);
  await writeFile(sqliteFileIn(target.dataDir), 'not a database any more');

  await expect(restore(target, folder)).rejects.toThrow('already holds data');
  const { setAsideIn } = await restore(target, folder, { replace: true });
  expect(await readFile(sqliteFileIn(setAsideIn), 'utf8')).toBe(
    'not a database any more'
  );
  expect(await readFile(join(photoFolderIn(setAsideIn), key))).toEqual(bytes);
  await withRestored(async (_caller, db) => {
    expect((await everyRow(db)).attempts).toHaveLength(1);
  });
});

it('will not restore beside a running backend', async () => {
  await backUp(live.config, folder);
  await expect(restore(live.config, folder, { replace: true })).rejects.toThrow(
    'Stop it first'
  );
  await upload();
});

it('will not back up over another backup, or from no database', async () => {
  await backUp(live.config, folder);
  await expect(backUp(live.config, folder)).rejects.toThrow('is not empty');
  await expect(backUp(target, `${folder}2`)).rejects.toThrow('no database');
  expect(existsSync(target.dataDir)).toBe(false);
});

it.each([
  [{ databaseUrl: 'postgres://127.0.0.1/psf' }, 'pg_dump'],
  [{ s3: {} }, 'rclone'],
])('says what to use with %j', async (change, tool) => {
  const storage = { ...live.config, ...change };
  await expect(backUp(storage, folder)).rejects.toThrow(tool);
  await expect(restore(storage, folder)).rejects.toThrow(tool);
});
