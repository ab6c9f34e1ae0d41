import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';

import { LIMITS } from '@psf/core';

import { startTestBackend } from '../testing';
import { SERVED, attemptOn, setUpOffice } from '../testing/office';
import {
  BASIS,
  addPhoto,
  addToTray,
  lostAttempt,
  sendForReview,
} from './testing/tray';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server, addJob, addSignedInUser } = await setUpOffice(
  backend.url
);
const stranger = await addSignedInUser();

const countWaiting = async () =>
  (await office.get('/unmatched-attempts/count')).body.total;

async function takenId(owner) {
  const first = attemptOn(await addJob({ assignedUserId: owner.id }));
  await owner.post('/attempts', first);
  return { id: first.id };
}

describe('an attempt that POST /attempts refuses', () => {
  it.each([
    ['noSuchJob', 404, () => ({ jobId: randomUUID() })],
    [
      'neverAssigned',
      403,
      async () => ({
        jobId: (await addJob({ assignedUserId: stranger.id })).id,
      }),
    ],
    ['otherUser', 403, () => ({ userId: stranger.id })],
    ['idTaken', 409, () => takenId(server)],
    ['idTaken', 409, () => takenId(stranger)],
    ['invalid', 422, () => ({ outcome: 'byDrone', later: { field: [1] } })],
    ['invalid', 422, () => ({ id: 'NOT AN ID', notes: 'a\0b\ud800' })],
    ['other', 422, () => ({ photoIds: [randomUUID()] })],
  ])(
    'is kept whole as %s after a %i, and changes no job',
    async (cause, status, change) => {
      const job = await addJob();
      const attempt = attemptOn(job, { ...SERVED, ...(await change()) });
      expect((await server.post('/attempts', attempt)).status).toBe(status);

      const item = await addToTray(office, server, attempt);
      const { body, receivedAt, ...seen } = await item.read();
      expect(body).toEqual(attempt);
      expect(seen).toMatchObject({
        cause,
        status: 'waiting',
        userId: server.id,
        refusal: 'No such job.',
      });
      expect((await office.get(`/jobs/${job.id}`)).body).toEqual(job);

      const waiting = await countWaiting();
      const reordered = Object.fromEntries(Object.entries(attempt).reverse());
      const replay = await sendForReview(server, reordered);
      expect([replay.status, replay.body]).toEqual([
        200,
        { id: attempt.id, receivedAt },
      ]);
      expect(await countWaiting()).toBe(waiting);
    }
  );

  it('shows each field that can be read, and names the rest', async () => {
    const attempt = lostAttempt({
      lat: 91,
      notes: 'Blue door',
      basis: { ...BASIS, city: 7 },
    });
    const photo = await addPhoto(server, attempt);
    attempt.photoIds.push('junk');
    const item = await addToTray(office, server, attempt, [
      { id: photo.id },
      5,
    ]);
    const seen = await item.read();
    const { lat, ...rest } = attempt;
    const { city, ...basis } = BASIS;
    expect(seen.attempt).toEqual({ ...rest, basis, photoIds: [photo.id] });
    expect(Object.keys(seen.problems).sort()).toEqual([
      'basis.city',
      'lat',
      'photoIds[1]',
    ]);
    expect((await office.get(`${item.path}/photos`)).body.items).toMatchObject([
      { id: photo.id },
    ]);
  });

  it.each([[{}], [[1, 2]], ['text'], [{ photoIds: Array(20_000).fill(1) }]])(
    'is kept even if nothing of it can be read (%#)',
    async (body) => {
      const item = await addToTray(office, server, body);
      expect(await item.read()).toMatchObject({ body, cause: 'invalid' });
      for (const part of ['photos', 'matches']) {
        expect((await office.get(`${item.path}/${part}`)).body.items).toEqual(
          []
        );
      }
    }
  );

  it('is kept at the largest size that POST /attempts reads', async () => {
    const attempt = lostAttempt();
    attempt.notes = 'n'.repeat(
      LIMITS.jsonBytes - JSON.stringify(attempt).length
    );
    expect((await server.post('/attempts', attempt)).status).toBe(422);
    expect((await sendForReview(server, attempt)).status).toBe(201);
  });
});

it.each([
  [{ photos: [] }, 422, /attempt: Required/],
  [{ attempt: {}, photos: 'none' }, 422, /photos: Must be of type array/],
  [
    `{"photos":[],"attempt":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
    413,
    /deep/,
  ],
])(
  'names what is wrong with a request that holds no attempt (%#)',
  async (body, status, message) => {
    const reply = await server.post('/unmatched-attempts', body);
    expect([reply.status, reply.body.message]).toEqual([
      status,
      expect.stringMatching(message),
    ]);
  }
);

describe('an attempt reaches the office once', () => {
  it('when it is sent four times at once', async () => {
    const [attempt, before] = [lostAttempt(), await countWaiting()];
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => sendForReview(server, attempt))
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      200, 200, 200, 201,
    ]);
    expect(await countWaiting()).toBe(before + 1);
  });

  it('when it is already on its job', async () => {
    const [attempt, before] = [attemptOn(await addJob()), await countWaiting()];
    const { receivedAt } = (await server.post('/attempts', attempt)).body;
    expect(await sendForReview(server, attempt)).toMatchObject({
      status: 200,
      body: { id: attempt.id, receivedAt },
    });
    expect(await countWaiting()).toBe(before);
  });

  it('when it later arrives on its job', async () => {
    const [attempt, before] = [lostAttempt(), await countWaiting()];
    const item = await addToTray(office, server, attempt);
    await addJob({ id: attempt.jobId });
    expect((await server.post('/attempts', attempt)).status).toBe(201);
    expect(await countWaiting()).toBe(before);
    expect((await item.file(await addJob())).body.message).toBe(
      'This attempt has since reached 2026-CV-01234 (Dana Whitfield) from its phone.'
    );
  });

  it('when it takes both ways at the same moment', async () => {
    const [job, before] = [await addJob(), await countWaiting()];
    const attempts = Array.from({ length: 10 }, () => attemptOn(job));
    await Promise.all(
      attempts.flatMap((it) => [
        sendForReview(server, it),
        server.post('/attempts', it),
      ])
    );
    expect((await office.get(`/jobs/${job.id}`)).body.attemptCount).toBe(10);
    expect(await countWaiting()).toBe(before);
  });

  it.each([
    ['another job', () => ({})],
    ['another job under another id', () => takenId(server)],
  ])(
    'when it was filed on %s, of which its phone learns nothing',
    async (_, change) => {
      const attempt = lostAttempt(await change());
      const photo = await addPhoto(server, attempt);
      const item = await addToTray(office, server, attempt);
      const { receivedAt } = (
        await item.file(await addJob({ assignedUserId: stranger.id }))
      ).body;
      const original = await addJob({ id: attempt.jobId });
      for (const { status, body } of [
        await server.post('/attempts', attempt),
        await server.post('/attempts/resent', { attempt, photos: [photo] }),
        await sendForReview(server, attempt),
      ]) {
        expect([status, body]).toEqual([200, { id: attempt.id, receivedAt }]);
      }
      expect((await office.get(`/jobs/${original.id}`)).body).toEqual(original);
    }
  );

  it('when it was voided, even if its job is there again', async () => {
    const [attempt, before] = [lostAttempt(SERVED), await countWaiting()];
    await (await addToTray(office, server, attempt)).void();
    const job = await addJob({ id: attempt.jobId });
    expect(await server.post('/attempts', attempt)).toMatchObject({
      status: 409,
      body: { message: 'The office has voided this attempt.' },
    });
    expect((await sendForReview(server, attempt)).status).toBe(200);
    expect(await countWaiting()).toBe(before);
    expect((await office.get(`/jobs/${job.id}`)).body).toEqual(job);
  });
});

it('pages the tray, newest first, with a count', async () => {
  const before = await countWaiting();
  const attempts = Array.from({ length: 52 }, () => lostAttempt());
  for (const attempt of attempts) await sendForReview(server, attempt);
  const first = (await office.get('/unmatched-attempts')).body;
  const second = (
    await office.get(`/unmatched-attempts?cursor=${first.nextCursor}`)
  ).body;
  const listed = [...first.items, ...second.items].map((it) => it.attempt.id);
  expect([first.items.length, first.total]).toEqual([50, before + 52]);
  expect(listed.slice(0, 52)).toEqual(attempts.map(({ id }) => id).reverse());
});

it('lists an attempt with the zone of its door', async () => {
  const zoneOffsets = [{ from: 0, minutes: -480, name: 'PST' }];
  const attempt = lostAttempt({ basis: { ...BASIS, zoneOffsets } });
  await addToTray(office, server, attempt);
  const [newest] = (await office.get('/unmatched-attempts')).body.items;
  expect(newest.attempt.basis.zoneOffsets).toEqual(zoneOffsets);
});
