import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { LIMITS } from '@psf/core';

import { photoKey } from '../media';
import { startTestBackend } from '../testing';
import { attemptOn, makeJpeg, photoFor, setUpOffice } from '../testing/office';

const backend = await startTestBackend();
afterAll(backend.close);
const { media } = backend;
const { office, server, addSignedInUser, addJob } = await setUpOffice(
  backend.url
);
const stranger = await addSignedInUser();
const jpeg = await makeJpeg();

/** What a phone keeps of a sent attempt with one photo. The backend has none of it. */
async function lostAttempt() {
  const job = await addJob();
  const visit = attemptOn(job);
  const { form, id, takenAt, lat, lon, sha256 } = photoFor(visit, jpeg);
  const photo = { id, takenAt, lat, lon, sha256 };
  const attempt = { ...visit, photoIds: [id] };
  return {
    attempt,
    photo,
    form,
    resend: (changes = {}) =>
      server.post('/attempts/resent', {
        attempt: { ...attempt, ...changes },
        photos: [photo],
      }),
    listPhotos: async () =>
      (await office.get(`/jobs/${job.id}/photos`)).body.items,
  };
}

describe('an attempt that is sent again', () => {
  it.each([
    ['file and row', ({ form }) => server.post('/photos', form)],
    ['file alone', ({ photo }) => media.put(photoKey(photo), jpeg)],
  ])('has the photo whose %s outlived the restore', async (_what, keep) => {
    const lost = await lostAttempt();
    await keep(lost);
    const { status, body } = await lost.resend();
    expect([status, body.flags, body.job.attemptCount]).toEqual([201, [], 1]);
    expect(await lost.listPhotos()).toMatchObject([lost.photo]);
    expect((await office.get(`/photos/${lost.photo.id}`)).body).toEqual(jpeg);
    expect((await server.post('/photos', lost.form)).status).toBe(200);
  });

  it.each([
    ['gone', () => undefined],
    ['altered', ({ photo }) => media.put(photoKey(photo), jpeg.subarray(1))],
    [
      'a row with no file',
      async ({ photo, form }) => {
        await server.post('/photos', form);
        await media.delete(photoKey(photo));
      },
    ],
    [
      "someone else's",
      ({ attempt, photo: { id } }) =>
        stranger.post(
          '/photos',
          photoFor(attempt, jpeg, { id, forReview: true }).form
        ),
    ],
  ])('is stored and flagged if its photo is %s', async (_what, prepare) => {
    const lost = await lostAttempt();
    await prepare(lost);
    const { id, sha256 } = lost.photo;
    expect(await lost.resend()).toMatchObject({
      status: 201,
      body: {
        ...lost.attempt,
        flags: ['photoMissing'],
        missingPhotos: [{ id, sha256 }],
      },
    });
    expect(await lost.listPhotos()).toEqual([]);
    expect((await office.get(`/photos/${id}`)).status).toBe(404);
  });

  it.each([
    ['the backend', [], false],
    ['the phone', ['photoMissing'], true],
    ['both', ['photoMissing'], false],
  ])(
    'is known by either route when %s raised photoMissing',
    async (_who, flags, hasFile) => {
      const { attempt, photo, form, resend } = await lostAttempt();
      await server.post('/photos', form);
      if (!hasFile) await media.delete(photoKey(photo));
      const { body } = await resend({ flags });
      expect(body.flags).toEqual(['photoMissing']);
      expect(await resend({ flags })).toMatchObject({ status: 200, body });
      expect(
        await server.post('/attempts', { ...attempt, flags })
      ).toMatchObject({ status: 200, body });
      expect((await resend({ flags, notes: 'Changed' })).status).toBe(409);
    }
  );

  it('is unchanged if it was never lost', async () => {
    const { attempt, photo, form, resend } = await lostAttempt();
    await server.post('/photos', form);
    const { body } = await server.post('/attempts', attempt);
    await media.delete(photoKey(photo));
    expect(await resend()).toMatchObject({ status: 200, body });
  });

  it('lets no other picture take the place of a missing photo', async () => {
    const {
      attempt,
      photo: { id },
      resend,
      listPhotos,
    } = await lostAttempt();
    await resend();
    await server.post(
      '/photos',
      photoFor(attempt, await makeJpeg(), { id }).form
    );
    expect(await listPhotos()).toEqual([]);
    expect((await office.get(`/photos/${id}`)).status).toBe(404);
  });

  it('is not flagged for a store that cannot be read just now', async () => {
    const { photo, resend } = await lostAttempt();
    await media.put(photoKey(photo), jpeg);
    const fault = vi
      .spyOn(media, 'read')
      .mockRejectedValueOnce(new Error('EIO'));
    onTestFinished(() => fault.mockRestore());
    expect((await resend()).status).toBe(503);
    expect(await resend()).toMatchObject({ status: 201, body: { flags: [] } });
  });

  it("is refused in another's name, and not for its job", async () => {
    const { resend } = await lostAttempt();
    const { status, body } = await resend({ userId: stranger.id });
    expect([status, body.fields]).toEqual([403, undefined]);
  });
});

it.each([
  ['does not exist', 404, async () => ({ id: randomUUID() })],
  ["was never the sender's", 403, () => addJob()],
])(
  'names a job that %s, and takes the photo for review',
  async (_why, status, makeJob) => {
    const attempt = attemptOn(await makeJob());
    const sendPhoto = (forReview) =>
      stranger.post('/photos', photoFor(attempt, jpeg, { forReview }).form);
    for (const reply of [
      await sendPhoto(false),
      await stranger.post('/attempts', attempt),
      await stranger.post('/attempts/resent', { attempt, photos: [] }),
    ]) {
      expect(reply).toMatchObject({
        status,
        body: { fields: { jobId: reply.body.message } },
      });
    }
    expect((await sendPhoto('yes')).status).toBe(422);
    expect((await sendPhoto(true)).status).toBe(201);
  }
);

it('tells each caller which attempts it does not hold from them', async () => {
  const held = attemptOn(await addJob());
  await server.post('/attempts', held);
  const others = Array.from({ length: LIMITS.idsPerRequest - 1 }, () =>
    randomUUID()
  );
  const ids = [held.id, ...others];
  const ask = (caller, asked) =>
    caller.post('/attempts/missing', { ids: asked });
  expect((await ask(server, ids)).body).toEqual({ ids: others });
  expect((await ask(stranger, ids)).body).toEqual({ ids });
  expect((await ask(office, ids)).body).toEqual({ ids });
  expect((await ask(server, [])).body).toEqual({ ids: [] });
  expect((await ask(server, [...ids, randomUUID()])).status).toBe(422);
});
