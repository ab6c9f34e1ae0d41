import { randomUUID } from 'node:crypto';
import { afterEach, expect, it, vi } from 'vitest';

import { photoKey } from '../media';
import { findPhotos } from '../photos/queries';
import { faultsOf } from '../testing/jobOffice';
import { SERVED } from '../testing/office';
import { startProofOffice } from '../testing/proofOffice';
import { storedBytes } from '../testing/storage';

const proofOffice = await startProofOffice();
const { office, server, addCase, uploadWithPhotos, eventsOf } = proofOffice;
const { proofOf, detailOf, signingOf, sign, textOf } = proofOffice;
const { db, media } = proofOffice.backend;

afterEach(() => void vi.restoreAllMocks());

const NOT_HELD = 'The company no longer holds its file, so it is not attached.';

async function addServedWithTwoPhotos() {
  const job = await addCase();
  const { photoIds } = await uploadWithPhotos(job, SERVED, [{}, {}]);
  const [photo] = await findPhotos(db, photoIds.slice(0, 1));
  const key = photoKey(photo);
  const recordLoss = (changes = {}) =>
    office.post(`/jobs/${job.id}/lost-photos`, {
      ...{ photoId: photo.id, reason: 'The disk failed' },
      ...changes,
    });
  return { job, photo, key, recordLoss };
}

it.each([
  ['missing', (key) => media.delete(key)],
  ['altered', (key) => media.put(key, Buffer.from('Rot'))],
])(
  'signs without a photo that is %s, once the office says so',
  async (state, damage) => {
    const { job, photo, key, recordLoss } = await addServedWithTwoPhotos();
    await damage(key);
    expect((await detailOf(job)).missing).toMatchObject([
      {
        source: 'photo',
        field: photo.id,
        message: expect.stringContaining(state),
      },
    ]);
    const early = await server.post(
      `/jobs/${job.id}/proofs`,
      await signingOf(job)
    );
    expect(early.body.code).toBe('photoDamaged');

    expect([(await recordLoss()).status, (await recordLoss()).status]).toEqual([
      201, 200,
    ]);
    expect((await detailOf(job)).state).toBe('ready');
    const text = await textOf(await sign(job));
    expect(text).toContain('Exhibit 1 is a photograph that I took.');
    expect(text).toContain(
      `My record of the service had a photograph that I took on March 1, 2025, at 9:30 PM CST. ${NOT_HELD} The SHA-256 of that file was ${photo.sha256}.`
    );
    expect(
      (await eventsOf(job)).filter(({ kind }) => kind === 'photoLost')
    ).toMatchObject([
      { userId: office.id, reason: 'The disk failed', photo: { id: photo.id } },
    ]);
  }
);

it('prints the photo again when its file comes back', async () => {
  const { job, key, recordLoss } = await addServedWithTwoPhotos();
  const bytes = await storedBytes(media, key);
  await media.delete(key);
  await recordLoss();
  const withoutIt = await signingOf(job);
  await media.put(key, bytes);

  const late = await server.post(`/jobs/${job.id}/proofs`, withoutIt);
  expect(late.body.code).toBe('stale');
  const text = await textOf(await sign(job));
  expect(text).toContain('Exhibits 1 and 2');
  expect(text).not.toContain(NOT_HELD);
});

it('leaves current a signed proof, which holds the photo itself', async () => {
  const { job, key, recordLoss } = await addServedWithTwoPhotos();
  await sign(job);
  await media.delete(key);
  await recordLoss();
  expect((await proofOf(job)).state).toBe('signed');
});

it('takes no photo for lost that is whole, another job’s, or in a store that is down', async () => {
  const { job, recordLoss } = await addServedWithTwoPhotos();
  const other = await addServedWithTwoPhotos();
  await media.delete(other.key);
  expect((await recordLoss()).status).toBe(409);
  expect(faultsOf(await recordLoss({ reason: ' ' }))).toEqual([422, 'reason']);
  for (const photoId of [other.photo.id, randomUUID()]) {
    expect(faultsOf(await recordLoss({ photoId }))).toEqual([422, 'photoId']);
  }

  vi.spyOn(media, 'read').mockRejectedValue(new Error('ETIMEDOUT'));
  expect((await recordLoss()).status).toBe(503);
  expect(await detailOf(job)).toMatchObject({ state: 'ready', missing: [] });
});
