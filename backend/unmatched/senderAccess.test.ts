import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';

import { startTestBackend } from '../testing';
import { attemptOn, setUpOffice } from '../testing/office';
import { addPhoto, addToTray, lostAttempt } from './testing/tray';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server, addJob, addSignedInUser } = await setUpOffice(
  backend.url
);
const sender = await addSignedInUser();

const itemsAt = async (path, caller = office) =>
  (await caller.get(path)).body.items;

describe('its sender gains no access', () => {
  it('to the job that it names or is filed on, or to its photo', async () => {
    const job = await addJob();
    const attempt = attemptOn(job);
    const photo = await addPhoto(sender, attempt);
    const paths = [
      `/jobs/${job.id}`,
      `/jobs/${job.id}/attempts`,
      `/jobs/${job.id}/photos`,
      `/photos/${photo.id}`,
      `/photos/${photo.id}/thumbnail`,
    ];
    const answersTo = async (caller) =>
      (await Promise.all(paths.map((path) => caller.get(path)))).map(
        ({ status }) => status
      );
    expect(await answersTo(office)).toEqual([200, 200, 200, 404, 404]);

    const item = await addToTray(office, sender, attempt);
    expect(await answersTo(office)).toEqual([200, 200, 200, 200, 200]);
    expect(await answersTo(server)).toEqual([403, 200, 200, 404, 404]);
    expect(await answersTo(sender)).toEqual([403, 403, 403, 404, 404]);

    await item.file(job);
    expect(await answersTo(sender)).toEqual([403, 403, 403, 403, 403]);
    expect(await itemsAt('/jobs?assigned=me', sender)).toEqual([]);
    expect(await itemsAt('/attempts?assigned=me', sender)).toEqual([]);
    expect((await sender.post('/attempts', attemptOn(job))).status).toBe(403);
  });

  it("to someone else's photo by naming it", async () => {
    const theirs = attemptOn(await addJob());
    const photo = await addPhoto(server, theirs);
    await server.post('/attempts', theirs);

    const curious = await addSignedInUser();
    const own = await addJob({ assignedUserId: curious.id });
    const item = await addToTray(office, curious, theirs, [photo]);
    expect(await itemsAt(`${item.path}/photos`)).toEqual([]);
    await item.file(own);
    expect(await itemsAt(`/jobs/${own.id}/photos`, curious)).toEqual([]);
    expect((await curious.get(`/photos/${photo.id}`)).status).toBe(403);
    expect((await server.get(`/photos/${photo.id}`)).status).toBe(200);
  });
});

it('tells its sender, and nobody else, that it is held, also once void', async () => {
  const [attempt, other] = [lostAttempt(), await addSignedInUser()];
  await (await addToTray(office, server, attempt)).void();
  const ids = [attempt.id, randomUUID()];
  const missingFor = async (user) =>
    (await user.post('/attempts/missing', { ids })).body.ids;
  const recentFor = async (user) =>
    (await user.get('/jobs?assigned=me')).body.recentAttemptIds;
  expect(await missingFor(server)).toEqual([ids[1]]);
  expect(await recentFor(server)).toContain(attempt.id);
  expect(await missingFor(other)).toEqual(ids);
  expect(await recentFor(other)).toEqual([]);
});
