import { afterAll, describe, expect, it } from 'vitest';

import { basisOf } from '@psf/core';

import { startTestBackend } from '../testing';
import { DOOR, SERVED, attemptOn, setUpOffice } from '../testing/office';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server, addJob, jobInput } = await setUpOffice(backend.url);

const upload = (attempt, headers?) =>
  server.post('/attempts', attempt, headers);

describe('an attempt that arrives late', () => {
  it.each([
    ['nonserved', SERVED, 'served'],
    ['nonserved', {}, 'nonserved'],
    ['cancelled', SERVED, 'cancelled'],
  ])('is kept and flagged on a %s job (%o)', async (status, outcome, after) => {
    const job = await addJob();
    await office.post(`/jobs/${job.id}/status`, { status });
    const { body } = await upload(attemptOn(job, outcome));
    expect(body).toMatchObject({
      flags: ['jobClosed'],
      job: { status: after },
    });
  });

  it('brings a deleted job back as cancelled', async () => {
    const job = await addJob({ caseNumber: 'LATE-1' });
    await office.delete(`/jobs/${job.id}`);
    expect((await upload(attemptOn(job, SERVED))).body.flags).toEqual([
      'jobClosed',
    ]);
    expect((await office.get('/jobs?q=late-1')).body.items).toMatchObject([
      { id: job.id, status: 'cancelled', attemptCount: 1 },
    ]);
  });

  it('is measured from the pin that the phone had', async () => {
    const job = await addJob();
    const moved = { addressLine: '1 Elm St', lat: DOOR.lat + 0.0045 };
    await office.put(`/jobs/${job.id}`, jobInput(moved));
    const based = await upload(attemptOn(job, { basis: basisOf(job, []) }));
    expect(based.body).toMatchObject({ distanceM: 0, flags: ['jobChanged'] });
    const bare = await upload(attemptOn(job));
    expect(bare.body).toMatchObject({
      distanceM: expect.closeTo(500, 0),
      flags: [],
    });
  });

  it('is flagged for a wrong clock, but not for being old', async () => {
    const job = await addJob();
    const inMinutes = (count) =>
      new Date(Date.now() + count * 60_000).toISOString();
    const flags = async (changes, sentAt) =>
      (await upload(attemptOn(job, changes), { 'x-sent-at': sentAt })).body
        .flags;
    expect(await flags({}, inMinutes(0))).toEqual([]);
    expect(await flags({}, 'nonsense')).toEqual([]);
    expect(await flags({}, inMinutes(-60))).toEqual(['clockSkew']);
    expect(await flags({ attemptedAt: inMinutes(60) }, '')).toEqual([
      'clockSkew',
    ]);
  });
});
