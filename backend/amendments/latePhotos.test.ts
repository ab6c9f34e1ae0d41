import { expect, it } from 'vitest';

import { SERVED, attemptOn, makeJpeg, photoFor } from '../testing/office';
import { startProofOffice } from '../testing/proofOffice';

const { office, server, list, addCase, eventsOf, proofOf, sign, textOf } =
  await startProofOffice();

async function resendWithoutPhoto() {
  const [job, jpeg] = [await addCase(), await makeJpeg()];
  const service = attemptOn(job, SERVED);
  const { form, id, takenAt, lat, lon, sha256 } = photoFor(service, jpeg);
  const attempt = { ...service, photoIds: [id] };
  const photos = [{ id, takenAt, lat, lon, sha256 }];
  const { body } = await server.post('/attempts/resent', { attempt, photos });
  return { job, jpeg, id, form, attempt, stored: body };
}

it('shows and prints a missing photo that arrives later, once', async () => {
  const { job, jpeg, id, form, attempt, stored } = await resendWithoutPhoto();
  expect(await textOf(await sign(job))).toContain('did not receive');

  for (const status of [201, 200]) {
    expect((await server.post('/photos', form)).status).toBe(status);
  }
  expect(await list(`/jobs/${job.id}/photos`)).toMatchObject([{ id }]);
  expect((await office.get(`/photos/${id}`)).body).toEqual(jpeg);
  const amendment = { kind: 'photoArrived', photoId: id, userId: server.id };
  expect((await eventsOf(job)).at(-1)).toMatchObject({ amendment });
  expect(await server.post('/attempts', attempt)).toMatchObject({
    status: 200,
    body: { missingPhotos: stored.missingPhotos, amendments: [amendment] },
  });

  expect((await proofOf(job)).state).toBe('outdated');
  const text = await textOf(await sign(job));
  expect(text).toContain('Exhibit 1 is a photograph that I took.');
  expect(text).not.toContain('did not receive');
});

it('does not take another picture for it', async () => {
  const { job, id, attempt } = await resendWithoutPhoto();
  const { form } = photoFor(attempt, await makeJpeg(40, 30), { id });
  expect((await server.post('/photos', form)).status).toBe(201);
  expect(await list(`/jobs/${job.id}/photos`)).toEqual([]);
});
