import { rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { photoFolderIn } from '../config';
import { photoKey } from '../media';
import { startTestBackend } from '../testing';
import { attemptOn, makeJpeg, photoFor, setUpOffice } from '../testing/office';
import { storedBytes } from '../testing/storage';

const log = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
const backend = await startTestBackend({ env: { LOG_LEVEL: 'error' } });
afterAll(async () => {
  await backend.close();
  log.mockRestore();
});
const { media } = backend;
const { office, server, addJob } = await setUpOffice(backend.url);

const jpeg = await makeJpeg();
const flipped = Buffer.from(jpeg);
flipped[jpeg.length - 50] ^= 1;

async function uploadPhoto() {
  const job = await addJob();
  const visit = attemptOn(job);
  const photo = photoFor(visit, jpeg);
  await server.post('/photos', photo.form);
  const attempt = { ...visit, photoIds: [photo.id] };
  return { job, photo, sendAttempt: () => server.post('/attempts', attempt) };
}

async function expectMendedByUpload(photo) {
  expect((await server.post('/photos', photo.form)).status).toBe(200);
  expect(await storedBytes(media, photoKey(photo))).toEqual(jpeg);
}

describe.each([
  ['lost', 'missing', (key) => media.delete(key)],
  ['cut short', 'altered', (key) => media.put(key, jpeg.subarray(0, -100))],
  ['changed in one bit', 'altered', (key) => media.put(key, flipped)],
])('a photo whose file is %s', (_how, state, damage) => {
  it('is asked for again before its attempt is stored', async () => {
    const { job, photo, sendAttempt } = await uploadPhoto();
    await damage(photoKey(photo));
    expect(await sendAttempt()).toMatchObject({
      status: 422,
      body: {
        code: 'photoNotHeld',
        fields: { 'photoIds[0]': expect.stringContaining(state) },
      },
    });
    expect((await office.get(`/jobs/${job.id}`)).body.attemptCount).toBe(0);
    await expectMendedByUpload(photo);
    expect((await sendAttempt()).status).toBe(201);
  });

  it('is asked for again in a replay, while the phone still has it', async () => {
    const { photo, sendAttempt } = await uploadPhoto();
    const { body } = await sendAttempt();
    await damage(photoKey(photo));
    expect((await sendAttempt()).body.code).toBe('photoNotHeld');
    await expectMendedByUpload(photo);
    expect(await sendAttempt()).toMatchObject({ status: 200, body });
  });

  it.each(['', '/thumbnail'])(
    'is logged, and not served at "%s"',
    async (size) => {
      const { photo, sendAttempt } = await uploadPhoto();
      await sendAttempt();
      await damage(photoKey(photo));
      expect(await office.get(`/photos/${photo.id}${size}`)).toMatchObject({
        status: 500,
        body: {
          code: 'photoDamaged',
          message: expect.stringContaining(`${photo.id} is ${state}`),
        },
      });
      expect(log).toHaveBeenCalledWith(
        expect.stringContaining(photoKey(photo))
      );
    }
  );
});

it('mends a photo that was lost with its folder', async () => {
  const { photo, sendAttempt } = await uploadPhoto();
  const key = photoKey(photo);
  await media.delete(key);
  const folder = dirname(join(photoFolderIn(backend.config.dataDir), key));
  await rm(folder, { recursive: true, force: true });
  expect((await sendAttempt()).body.code).toBe('photoNotHeld');
  await expectMendedByUpload(photo);
});

it('neither confirms nor refuses an attempt while the store cannot be read', async () => {
  const { sendAttempt } = await uploadPhoto();
  const fault = vi.spyOn(media, 'read').mockRejectedValueOnce(new Error('EIO'));
  onTestFinished(() => fault.mockRestore());
  expect((await sendAttempt()).status).toBe(503);
  expect((await sendAttempt()).status).toBe(201);
});
