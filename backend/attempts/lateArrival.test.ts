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

describe.each([
  ['sent', upload],
  [
    'resent',
    (attempt) => server.post('/attempts/resent', { attempt, photos: [] }),
  ],
])('the jobClosed flag of attempts that are %s', (_how, send) => {
  // Steps are in order of arrival. A number is the hour at the door.
  it.each([
    ['service 14, visit 10', []],
    ['service 14, visit 14', []],
    ['service 14, visit 15', ['visit 15']],
    ['visit 15, service 14', []],
    ['service 14, service 10, service 15', ['service 10', 'service 15']],
    ['service 10, service 14, visit 12', ['service 14', 'visit 12']],
    ['service 14, cancelled, visit 10', []],
    ['cancelled, service 14, visit 10', ['service 14', 'visit 10']],
    ['nonserved, service 14, visit 10', ['service 14', 'visit 10']],
    ['service 10, open, visit 11, service 14, visit 12', []],
    ['service 10, open, nonserved, visit 12', ['visit 12']],
  ])('after %s is on %j', async (steps, expected) => {
    const job = await addJob();
    const flagged = [];
    for (const step of steps.split(', ')) {
      const [kind, hour] = step.split(' ');
      if (!hour) {
        await office.post(`/jobs/${job.id}/status`, { status: kind });
        continue;
      }
      // The zones differ, so that comparing the times as text would fail.
      const { body } = await send(
        attemptOn(
          job,
          kind === 'service'
            ? { ...SERVED, attemptedAt: `2025-03-01T${hour}:00-06:00` }
            : { attemptedAt: `2025-03-01T${Number(hour) + 6}:00Z` }
        )
      );
      if (body.flags.includes('jobClosed')) flagged.push(step);
    }
    expect(flagged).toEqual(expected);
  });
});
