import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { LIMITS, photoSchema } from '@psf/core';

import { startTestBackend } from '../testing';
import { attemptOn, makeJpeg, photoFor, setUpOffice } from '../testing/office';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server, addSignedInUser, addJob } = await setUpOffice(
  backend.url
);

const jpeg = await makeJpeg(800, 600);
const job = await addJob();
const upload = (bytes, changes = {}) =>
  server.post('/photos', photoFor(attemptOn(job), bytes, changes).form);

it('shows a photo, byte for byte, only once an attempt names it', async () => {
  const own = await addJob();
  const attempt = attemptOn(own);
  const [kept, removed] = [photoFor(attempt, jpeg), photoFor(attempt, jpeg)];
  const { id, sha256, takenAt, lat, lon } = kept;
  expect((await server.post('/photos', kept.form)).body).toEqual({
    id,
    remoteId: id,
    sha256,
  });
  await server.post('/photos', removed.form);
  const listed = async () =>
    (await office.get(`/jobs/${own.id}/photos`)).body.items;
  expect(await listed()).toEqual([]);
  expect((await office.get(`/photos/${id}`)).status).toBe(404);

  await server.post('/attempts', { ...attempt, photoIds: [id] });
  const photos = await listed();
  expect(photos).toMatchObject([{ id, sha256, takenAt, lat, lon }]);
  const { fullUrl, thumbnailUrl } = photoSchema.validateSync(photos[0], {
    strict: true,
  });
  expect((await office.get(fullUrl)).body.equals(jpeg)).toBe(true);
  const thumbnail = (await office.get(thumbnailUrl)).body;
  expect(await sharp(thumbnail).metadata()).toMatchObject({
    width: 400,
    height: 300,
  });
  expect((await office.get(`/photos/${removed.id}`)).status).toBe(404);
});

it('keeps one of twenty identical uploads, and never replaces it', async () => {
  const attempt = attemptOn(job);
  const { id, form } = photoFor(attempt, jpeg);
  const replies = await Promise.all(
    Array.from({ length: 20 }, () => server.post('/photos', form))
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    ...Array(19).fill(200),
    201,
  ]);
  const other = photoFor(attempt, await makeJpeg(), { id });
  expect((await server.post('/photos', other.form)).status).toBe(409);
  await server.post('/attempts', { ...attempt, photoIds: [id] });
  expect((await office.get(`/photos/${id}`)).body.equals(jpeg)).toBe(true);
});

it('needs no job, hash or position, but does need a user who had a job', async () => {
  const attempt = attemptOn(job);
  const bare = { jobId: undefined, sha256: undefined, lat: undefined, lon: '' };
  const { id, form } = photoFor(attempt, jpeg, bare);
  expect((await (await addSignedInUser()).post('/photos', form)).status).toBe(
    403
  );
  expect((await server.post('/photos', form)).status).toBe(201);
  expect(
    (await server.post('/attempts', { ...attempt, photoIds: [id] })).status
  ).toBe(201);
  expect(
    (await office.get(`/jobs/${job.id}/photos`)).body.items
  ).toContainEqual(expect.objectContaining({ id, lat: null, lon: null }));
});

it('takes a progressive JPEG, one with a trailer, and one at the size limit', async () => {
  for (const bytes of [
    await sharp(jpeg)
      .withExif({ IFD0: { Make: 'Test' } })
      .jpeg({ progressive: true })
      .toBuffer(),
    Buffer.concat([jpeg, Buffer.from('camera trailer')]),
    Buffer.concat([jpeg], LIMITS.photoBytes),
  ]) {
    expect((await upload(bytes)).status).toBe(201);
  }
});

describe('a refused photo', async () => {
  const huge = Buffer.from(jpeg);
  huge.writeUInt32BE(0x1f40_1f40, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  // An end marker inside the header belongs to an embedded preview.
  const preview = Buffer.from([
    0xff, 0xd8, 0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9,
  ]);
  const png = await sharp(jpeg).png().toBuffer();

  it.each([
    ['empty', Buffer.alloc(0), {}, 422, /empty/],
    ['text', Buffer.from('<html>'), {}, 422, /Not a JPEG/],
    ['a PNG', png, {}, 422, /Not a JPEG/],
    ['only markers', Buffer.from([0xff, 0xd8, 0xff, 0xd9]), {}, 422, /damaged/],
    ['cut short', jpeg.subarray(0, -100), {}, 422, /cut short/],
    [
      'cut short behind a preview',
      Buffer.concat([preview, jpeg.subarray(2, -100)]),
      {},
      422,
      /cut short/,
    ],
    ['of 64 megapixels', huge, {}, 413, /50 megapixels/],
    [
      'a byte too long',
      Buffer.concat([jpeg], LIMITS.photoBytes + 1),
      {},
      413,
      /15 MB/,
    ],
    [
      'far too long',
      Buffer.concat([jpeg], LIMITS.photoBytes * 2),
      {},
      413,
      /15 MB/,
    ],
    ['of another hash', jpeg, { sha256: 'a'.repeat(64) }, 422, /sha256/],
    ['off the globe', jpeg, { lat: 91 }, 422, /lat/],
    ['at no number', jpeg, { lon: 'west' }, 422, /lon/],
    ['with a path for an id', jpeg, { id: '../photo' }, 422, /UUID/],
  ])('is told why: %s', async (_name, bytes, changes, status, cause) => {
    const reply = await upload(bytes, changes);
    expect([reply.status, reply.body.message]).toEqual([
      status,
      expect.stringMatching(cause),
    ]);
  });

  it('is told of a missing file, a broken form or the wrong type', async () => {
    const { form } = photoFor(attemptOn(job), jpeg);
    const whole = new Response(form);
    const type = { 'content-type': whole.headers.get('content-type') };
    const cut = Buffer.from(await whole.arrayBuffer()).subarray(0, -5000);
    expect((await server.post('/photos', cut, type)).status).toBe(400);
    expect(
      (
        await server.post('/photos', cut, {
          'content-type': 'multipart/form-data',
        })
      ).status
    ).toBe(400);
    form.delete('file');
    expect((await server.post('/photos', form)).body.fields).toEqual({
      file: 'Required',
    });
    expect((await server.post('/photos', {})).status).toBe(415);
  });
});
