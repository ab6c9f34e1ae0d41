import { EventEmitter, once } from 'node:events';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { openStores } from '../stores';
import { claimPhoto, listPhotosAfter } from './queries';
import { deleteUnusedPhotos } from './service';
import { startPhotoOffice } from './testing/photoOffice';

let office;
let photo;

beforeEach(async () => {
  office = await startPhotoOffice();
  photo = await office.upload();
  await office.passDays(31);
});

afterEach(() => office.close());

const uploadAgain = async () =>
  (await office.server.post('/photos', photo.form)).status;

async function moreDuePhotos(count: number) {
  const photos = [photo];
  while (photos.length < count) photos.push(await office.upload());
  await office.passDays(31);
  return photos;
}

it('confirms nothing while a file is being deleted, and takes it afterwards', async () => {
  const { db, media } = office.backend;
  const store = new EventEmitter();
  async function deleteSlowly(key: string) {
    store.emit('started');
    await once(store, 'finish');
    await media.delete(key);
  }
  const run = deleteUnusedPhotos({
    db,
    media: { ...media, delete: deleteSlowly },
  });
  await once(store, 'started');
  expect((await office.send(photo)).body.code).toBe('photoNotHeld');
  expect(await uploadAgain()).toBe(503);
  expect((await office.resend(photo)).status).toBe(503);
  store.emit('finish');
  await run;

  expect(await uploadAgain()).toBe(201);
  expect((await office.send(photo)).status).toBe(201);
  expect(await office.stored(photo)).toEqual([photo]);
});

it.each([
  ['uploaded again', uploadAgain],
  ['named by its attempt', () => office.send(photo)],
])('keeps a photo that is %s after it was found due', async (_what, act) => {
  const [due] = await listPhotosAfter(office.backend.db);
  await act();
  expect(await claimPhoto(office.backend.db, due)).toBe(false);
});

it('gives a receipt or deletes the photo, never both', async () => {
  const photos = await moreDuePhotos(20);
  const { db } = office.backend;
  for (const [index, due] of (await listPhotosAfter(db)).entries()) {
    const sending = office.send(photos.find(({ id }) => id === due.id));
    // Each claim starts at another point of its attempt's request.
    for (let n = 0; n < index; n += 1) await listPhotosAfter(db);
    const isClaimed = await claimPhoto(db, due);
    expect((await sending).status).toBe(isClaimed ? 422 : 201);
  }
});

it('deletes each photo once when two backends run together', async () => {
  const photos = await moreDuePhotos(5);
  const second = await openStores(office.backend.config);
  const [one, other] = await Promise.all(
    [office.backend, second].map(deleteUnusedPhotos)
  ).finally(() => second.db.destroy());
  expect(one.deleted + other.deleted).toBe(5);
  expect(await office.stored(...photos)).toEqual([]);
});

it.each([
  ['finishes', () => deleteUnusedPhotos(office.backend), 0],
  ['takes an upload after', uploadAgain, 1],
])('%s a deletion that failed', async (_what, act, filesLeft) => {
  vi.spyOn(office.backend.media, 'delete').mockRejectedValueOnce(
    new Error('AccessDenied')
  );
  await expect(deleteUnusedPhotos(office.backend)).rejects.toThrow('Denied');
  await office.passDays(1);
  await act();
  expect((await deleteUnusedPhotos(office.backend)).deleted).toBe(0);
  expect(await office.stored(photo)).toHaveLength(filesLeft);
});
