import { existsSync } from 'node:fs';
import { link, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { sqliteFileIn } from '../config';
import { photoKey } from '../media';
import { attemptOn, makeJpeg, photoFor } from '../testing/office';
import { backUp } from './backup';
import { mediaPathIn } from './mediaFiles';
import { restore } from './restore';
import { expectPhotos, rot, startLiveOffice } from './testing/liveOffice';

vi.mock('node:fs/promises', async (importOriginal) => {
  const fs = await importOriginal();
  return { ...fs, link: vi.fn(fs.link) };
});

let live;
let upload;
let folder: string;
let target;

beforeEach(async () => {
  live = await startLiveOffice();
  ({ upload, folder, target } = live);
});

it('is whole when made during uploads', async () => {
  const sent = [await upload()];
  let isCopying = true;
  const phones = [1, 2, 3].map(async () => {
    while (isCopying) sent.push(await upload());
  });
  sent.push(await upload(), await upload());
  const confirmed = sent.map(({ attempt }) => attempt.id);
  await backUp(live.config, folder).finally(() => (isCopying = false));
  await Promise.all(phones);

  await restore(target, folder);
  await live.withRestored(target, async (caller) => {
    const { items } = (await caller.get(`/jobs/${live.job.id}/attempts`)).body;
    const ids = items.map(({ id }) => id);
    expect(ids).toEqual(expect.arrayContaining(confirmed));
    const [{ attemptCount }] = (await caller.get('/jobs?assigned=me')).body
      .items;
    expect(attemptCount).toBe(items.length);
    await expectPhotos(
      caller,
      ids.map((id) => sent.find(({ attempt }) => attempt.id === id))
    );
  });
});

it('names a photo that was already lost, and saves the rest', async () => {
  const [{ key }] = [await upload(), await upload()];
  await rm(mediaPathIn(live.config.dataDir, key));
  const manifest = { photoCount: 1, damagedPhotos: [key] };
  const lostFiles = [{ key }];
  expect(await backUp(live.config, folder)).toMatchObject({
    ...manifest,
    lostFiles,
  });
  expect(await restore(target, folder)).toMatchObject({ manifest, lostFiles });
});

it('fails no more for a photo that the record already gives as lost', async () => {
  const [recorded, other] = [await upload(), await upload()];
  const attempt = attemptOn(live.job);
  const neverJoined = photoFor(attempt, await makeJpeg());
  await live.server.post('/photos', neverJoined.form);
  for (const key of [recorded.key, other.key, photoKey(neverJoined)]) {
    await rm(mediaPathIn(live.config.dataDir, key));
  }
  await live.office.post(`/jobs/${live.job.id}/lost-photos`, {
    photoId: recorded.photo.id,
    reason: 'The disk failed',
  });
  await live.server.post('/attempts/resent', {
    attempt: { ...attempt, photoIds: [neverJoined.id] },
    photos: [],
  });
  const lostFiles = [{ key: other.key }];
  expect(await backUp(live.config, folder)).toMatchObject({ lostFiles });
  expect(await restore(target, folder)).toMatchObject({ lostFiles });
});

it('names a lost photo in the tray, but not one that was deleted as unused', async () => {
  const attempt = attemptOn(live.job);
  const bytes = await makeJpeg();
  const [named, unused] = [photoFor(attempt, bytes), photoFor(attempt, bytes)];
  for (const { form } of [named, unused])
    await live.server.post('/photos', form);
  await live.server.post('/unmatched-attempts', {
    attempt: { ...attempt, photoIds: [named.id] },
    photos: [],
  });
  for (const photo of [named, unused]) {
    await rm(mediaPathIn(live.config.dataDir, photoKey(photo)));
  }
  expect((await backUp(live.config, folder)).lostFiles).toEqual([
    {
      key: photoKey(named),
      isUsed: true,
      name: expect.stringContaining('Sam Server sent for review'),
    },
  ]);
  expect((await restore(target, folder)).lostFiles).toHaveLength(1);
});

describe('a repeated backup', () => {
  let old;
  let recent;
  const on = (day: string) => live.pathOf('backups', day);

  beforeEach(async () => {
    old = await upload();
    await backUp(live.config, on('monday'));
    recent = await upload();
  });

  async function expectWhole(day: string) {
    expect((await restore(target, on(day))).lostFiles).toEqual([]);
    await live.withRestored(target, (caller) =>
      expectPhotos(caller, [old, recent])
    );
  }

  it('copies only what is new, and restores once the earlier one is deleted', async () => {
    expect(await backUp(live.config, on('tuesday'))).toMatchObject({
      photoCount: 2,
      linkedCount: 1,
    });
    const linksIn = async (path) =>
      (await stat(mediaPathIn(path, old.key))).nlink;
    expect(await linksIn(on('tuesday'))).toBe(2);
    expect(await linksIn(live.config.dataDir)).toBe(1);
    await rm(on('monday'), { recursive: true });
    await expectWhole('tuesday');
  });

  it('names a shared file that has rotted, and does not share it again', async () => {
    await rot(mediaPathIn(on('monday'), old.key));
    expect(await backUp(live.config, on('tuesday'))).toMatchObject({
      linkedCount: 0,
      damagedEarlier: [{ key: old.key }],
    });
    await expectWhole('tuesday');
  });

  it('carries on a good copy of a photo that has rotted in the data folder', async () => {
    await rot(mediaPathIn(live.config.dataDir, old.key));
    expect(await backUp(live.config, on('tuesday'))).toMatchObject({
      damagedInDataDir: [{ key: old.key }],
      lostFiles: [],
    });
    await expectWhole('tuesday');
  });

  it('is a full copy on a disk that has no hard links', async () => {
    vi.mocked(link).mockRejectedValue(new Error('EPERM'));
    onTestFinished(() => void vi.mocked(link).mockReset());
    expect(await backUp(live.config, on('tuesday'))).toMatchObject({
      linkedCount: 0,
      unlinkableCount: 1,
    });
    await expectWhole('tuesday');
  });
});

it('names a damaged database, and leaves no half of a backup', async () => {
  await live.stop();
  await writeFile(
    sqliteFileIn(live.config.dataDir),
    'not a database'.repeat(99)
  );
  await expect(backUp(live.config, folder)).rejects.toThrow(
    /psf\.sqlite is damaged.*psf restore/
  );
  expect(await readdir(folder)).toEqual([]);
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
