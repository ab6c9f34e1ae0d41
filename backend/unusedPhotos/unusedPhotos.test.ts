import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { startBackend } from '../server';
import { attemptOn } from '../testing/office';
import { deleteUnusedPhotos, recordRestore } from './service';
import { startPhotoOffice } from './testing/photoOffice';

let office;

beforeEach(async () => void (office = await startPhotoOffice()));
afterEach(() => office.close());

async function deleteAfter(days: number) {
  await office.passDays(days);
  return (await deleteUnusedPhotos(office.backend)).deleted;
}

/** As a restore does, when the photo came after the backup. */
const forget = ({ id }) =>
  office.backend.db.deleteFrom('photos').where('id', '=', id).execute();

it('deletes what nothing names 30 days after its upload, whenever it was taken', async () => {
  const attempt = attemptOn(office.job);
  const used = await office.upload(attempt);
  const removed = await office.upload(attempt);
  const abandoned = await office.upload(attemptOn(office.job), {
    takenAt: '2099-03-01T21:30:10.000-06:00',
  });
  expect((await office.send(used)).status).toBe(201);

  expect(await deleteAfter(29.9)).toBe(0);
  expect(await deleteAfter(0.2)).toBe(2);
  expect(await office.stored(used, removed, abandoned)).toEqual([used]);
  expect(await deleteAfter(3650)).toBe(0);
  expect((await office.server.get(`/photos/${used.id}`)).body).toEqual(
    used.bytes
  );
});

it('runs by itself when a backend starts', async () => {
  const photo = await office.upload();
  await office.passDays(31);
  const second = await startBackend(office.backend.config);
  await vi
    .waitFor(async () => expect(await office.stored(photo)).toEqual([]), 60_000)
    .finally(second.close);
});

it('keeps the photos of an attempt in the tray, even a void or malformed one', async () => {
  const [waiting, voided, borrowed] = [
    await office.upload(),
    await office.upload(),
    await office.upload(),
  ];
  async function sendForReview(attempt, { id }) {
    const body = { attempt: { ...attempt, photoIds: [id] }, photos: [] };
    const reply = await office.server.post('/unmatched-attempts', body);
    expect(reply.status).toBe(201);
  }
  await sendForReview(voided.attempt, voided);
  await office.backend.db
    .updateTable('unmatchedAttempts')
    .set({ voiding: JSON.stringify({ reason: 'A test of the camera.' }) })
    .execute();
  await sendForReview(waiting.attempt, waiting);
  await sendForReview({ id: randomUUID() }, borrowed);

  expect(await deleteAfter(31)).toBe(0);
  expect(await office.stored(waiting, voided, borrowed)).toHaveLength(3);
});

it('asks again for the photo of an attempt that a phone held for too long', async () => {
  const photo = await office.upload();
  expect(await deleteAfter(31)).toBe(1);
  expect((await office.send(photo)).body.code).toBe('photoNotHeld');
  expect((await office.server.post('/photos', photo.form)).status).toBe(201);
  expect((await office.send(photo)).status).toBe(201);
  expect(await deleteAfter(31)).toBe(0);
  expect(await office.stored(photo)).toEqual([photo]);
});

it('keeps, on an old copy of the database, what the real one may name', async () => {
  const [inFlight, later] = [await office.upload(), await office.upload()];
  await forget(later);
  await office.passDays(3650);
  expect(await deleteUnusedPhotos(office.backend)).toEqual({
    deleted: 0,
    keptInDoubt: 1,
  });
  expect(await office.stored(inFlight, later)).toHaveLength(2);
});

describe('after a restore', () => {
  let inFlight;
  let later;

  beforeEach(async () => {
    [inFlight, later] = [await office.upload(), await office.upload()];
    await forget(later);
    await office.passDays(40);
    expect((await recordRestore(office.backend)).laterPhotoCount).toBe(1);
  });

  async function workFor(days: number) {
    await office.passDays(days);
    const attemptedAt = new Date(Date.now()).toISOString();
    const attempt = attemptOn(office.job, { attemptedAt });
    expect((await office.server.post('/attempts', attempt)).status).toBe(201);
    return deleteAfter(0);
  }

  it('counts the 30 days from the restore', async () => {
    expect(await workFor(29.9)).toBe(0);
    expect(await workFor(0.2)).toBe(2);
    expect(await office.stored(inFlight, later)).toEqual([]);
  });

  it("deletes nothing when only the backend's clock jumps", async () => {
    expect(await workFor(1)).toBe(0);
    expect(await deleteAfter(3650)).toBe(0);
  });

  it('keeps the photos of attempts that were sent again', async () => {
    for (const photo of [inFlight, later]) {
      expect((await office.resend(photo)).body.flags).toEqual([]);
    }
    expect(await workFor(31)).toBe(0);
    expect(await office.stored(inFlight, later)).toHaveLength(2);
  });
});
