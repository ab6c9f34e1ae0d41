import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';

import {
  attemptReceiptSchema,
  basisOf,
  incomingAttemptSchema,
} from '@psf/core';

import { startTestBackend } from '../testing';
import {
  SERVED,
  attemptOn,
  makeJpeg,
  photoFor,
  ruleInput,
  setUpOffice,
} from '../testing/office';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server, addSignedInUser, addJob, jobInput } = await setUpOffice(
  backend.url
);

const upload = (attempt, headers?) =>
  server.post('/attempts', attempt, headers);
const historyOf = async (job) =>
  (await office.get(`/jobs/${job.id}/attempts`)).body.items;

describe('uploading an attempt', () => {
  it('stores the evidence exactly as submitted', async () => {
    const job = await addJob();
    const rule = (await office.post('/rules', ruleInput())).body;
    const attempt = attemptOn(job, {
      ...SERVED,
      userId: server.id,
      lat: 29.760412345678912,
      personServed: '  José  O’Neil ',
      notes: `"quoted"\n'); drop table jobs; -- 🙂 \\u0000 <b>`,
      details: [{ field: 'a.b["c"]', value: ' yes ' }],
      fixAt: '2025-03-01T21:29:30-06:00',
      flags: ['timeEdited', 'nameDiffers'],
      basis: basisOf(job, [rule]),
    });
    const { status, body } = await upload(attempt);
    expect(status).toBe(201);
    attemptReceiptSchema.validateSync(body, { strict: true });
    const { job: progress, ...stored } = body;
    expect(stored).toEqual({
      ...attempt,
      exceptions: [],
      amendments: [],
      userName: 'Sam Server',
      distanceM: expect.closeTo(1.4, 0),
      receivedAt: expect.any(String),
    });
    expect(progress).toEqual({
      status: 'served',
      attemptCount: 1,
      version: expect.any(Number),
      ...{ visits: [], mailingDueDate: null },
      ...{ hasAttempts: true, isServiceSetAside: false },
    });
    expect(progress.version).toBeGreaterThan(job.version);
    expect((await office.get(`/jobs/${job.id}`)).body).toMatchObject(progress);
    expect(await historyOf(job)).toEqual([stored]);
  });

  it("raises the job's version, which a replay does not", async () => {
    const job = await addJob();
    const attempt = attemptOn(job);
    const { version } = (await upload(attempt)).body.job;
    expect(version).toBeGreaterThan(job.version);
    expect((await upload(attempt)).body.job.version).toBe(version);
  });

  it('drops unknown fields at every depth, and those it owns', async () => {
    const job = await addJob();
    const rule = (await office.post('/rules', ruleInput())).body;
    const { body } = await upload(
      attemptOn(job, {
        syncState: 'extra',
        userName: 'extra',
        distanceM: 999,
        details: [{ field: 'age', value: '40', extra: 1 }],
        basis: { ...job, rules: [{ ...rule, extra: 1 }], extra: 1 },
      })
    );
    expect(JSON.stringify(body)).not.toContain('extra');
    expect(body.distanceM).toBe(0);
  });

  it('checks and stores the rules in each basis as they were sent', async () => {
    const job = await addJob();
    // A snapshot has no use for where a rule came from.
    const { source, ...rule } = (await office.post('/rules', ruleInput())).body;
    const under = (rules) => attemptOn(job, { basis: basisOf(job, rules) });
    const attempt = under([rule]);
    expect((await upload(attempt)).status).toBe(201);
    const reordered = Object.fromEntries(Object.entries(rule).reverse());
    const replay = {
      ...attempt,
      basis: { ...attempt.basis, rules: [reordered] },
    };
    expect((await upload(replay)).status).toBe(200);
    expect((await upload(under([{ ...rule, minPhotos: -1 }]))).status).toBe(
      422
    );
    const offTheGlobe = { basis: { ...basisOf(job, [rule]), lat: 91 } };
    expect((await upload(attemptOn(job, offTheGlobe))).body.fields).toEqual({
      'basis.lat': 'Must be at most 90',
    });
    const edited = [{ ...rule, minPhotos: 5 }];
    for (const rules of [edited, edited, [rule], [rule, ...edited]]) {
      expect((await upload(under(rules))).body.basis.rules).toEqual(rules);
    }
  });

  it('counts twenty identical uploads at once as one', async () => {
    const job = await addJob();
    const attempt = attemptOn(job);
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => upload(attempt))
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(19).fill(200),
      201,
    ]);
    for (const { body } of replies) expect(body).toEqual(replies[0].body);
    expect(await historyOf(job)).toHaveLength(1);
    expect((await office.get(`/jobs/${job.id}`)).body.attemptCount).toBe(1);
  });

  it('answers each of several uploads at once by itself', async () => {
    const jobs = [await addJob(), await addJob(), await addJob()];
    const replies = await Promise.all([
      upload(attemptOn(jobs[0])),
      upload(attemptOn(jobs[0], SERVED)),
      upload(attemptOn(jobs[1], { photoIds: [randomUUID()] })),
      upload(attemptOn({ id: randomUUID() })),
      upload(attemptOn(jobs[2])),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([
      201, 201, 422, 404, 201,
    ]);
    const after = await Promise.all(
      jobs.map((j) => office.get(`/jobs/${j.id}`))
    );
    expect(after.map(({ body }) => [body.status, body.attemptCount])).toEqual([
      ['served', 2],
      ['open', 0],
      ['open', 1],
    ]);
  });

  it('recognises a replay after the job has changed, in any field order', async () => {
    const job = await addJob();
    const attempt = attemptOn(job, { basis: basisOf(job, []) });
    const first = (await upload(attempt)).body;
    const moved = { assignedUserId: (await addSignedInUser()).id, lat: 30 };
    await office.put(`/jobs/${job.id}`, jobInput(moved));
    await office.post(`/jobs/${job.id}/status`, { status: 'cancelled' });

    const reversed = (value) =>
      Object.fromEntries(Object.entries(value).reverse());
    const replay = await upload(
      reversed({ ...attempt, basis: reversed(attempt.basis) }),
      { 'x-sent-at': '2001-01-01T00:00:00Z' }
    );
    expect(replay.status).toBe(200);
    expect(replay.body).toEqual({
      ...first,
      job: { status: 'cancelled', attemptCount: 1, version: 4 },
    });
  });

  it('never changes a stored attempt, or shows it to another sender', async () => {
    const job = await addJob();
    const attempt = attemptOn(job, { notes: 'first' });
    await upload(attempt);
    for (const reply of [
      await upload({ ...attempt, notes: 'second' }),
      await (await addSignedInUser()).post('/attempts', attempt),
    ]) {
      expect([reply.status, reply.body.code]).toEqual([409, 'conflict']);
    }
    expect(await historyOf(job)).toMatchObject([{ notes: 'first' }]);
  });

  it("refuses another user's id", async () => {
    const attempt = attemptOn(await addJob(), { userId: office.id });
    expect((await upload(attempt)).status).toBe(403);
  });

  it('refuses a photo that it does not hold for this attempt', async () => {
    const job = await addJob();
    const photo = photoFor(attemptOn(job), await makeJpeg());
    expect((await server.post('/photos', photo.form)).status).toBe(201);
    for (const id of [photo.id, randomUUID()]) {
      const { status, body } = await upload(attemptOn(job, { photoIds: [id] }));
      expect([status, body.code]).toEqual([422, 'photoNotHeld']);
    }
    expect(await historyOf(job)).toEqual([]);
  });
});

describe('history', () => {
  it("follows a job to its new assignee, with the first one's attempts", async () => {
    const job = await addJob();
    const successor = await addSignedInUser();
    await office.put(
      `/jobs/${job.id}`,
      jobInput({ assignedUserId: successor.id })
    );
    const list = (etag = '') =>
      successor.get('/attempts?assigned=me', { 'if-none-match': etag });
    const etag = (await list()).headers.get('etag');
    expect((await list(etag)).status).toBe(304);

    // The later moment has the earlier wall clock.
    const later = attemptOn(job, { attemptedAt: '2025-03-01T21:00:00-08:00' });
    const earlier = attemptOn(job);
    await upload(later);
    await upload(earlier);
    const newestFirst = [{ id: later.id }, { id: earlier.id }];
    expect((await list(etag)).body.items).toMatchObject(newestFirst);
    expect(await historyOf(job)).toMatchObject(newestFirst);
  });

  it('pages the incoming feed, newest received first', async () => {
    const job = await addJob({ caseNumber: 'FEED "1"' });
    const sent = Array.from({ length: 60 }, () => attemptOn(job));
    for (const attempt of sent) await upload(attempt);
    const first = (await office.get('/attempts')).body;
    await upload(attemptOn(job));
    const second = (await office.get(`/attempts?cursor=${first.nextCursor}`))
      .body;
    const ids = [...first.items, ...second.items].map(({ id }) => id);
    expect(ids.slice(0, 60)).toEqual(sent.map(({ id }) => id).reverse());
    expect(
      incomingAttemptSchema.validateSync(first.items[0], { strict: true })
    ).toMatchObject({
      caseNumber: 'FEED "1"',
      recipientName: 'Dana Whitfield',
    });
  });
});
