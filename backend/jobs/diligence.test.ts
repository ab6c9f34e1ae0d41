import { expect, it } from 'vitest';

import { basisOf, visitRefOf } from '@psf/core';

import { startJobOffice } from '../testing/jobOffice';
import { SERVED, WORKPLACE, ruleInput } from '../testing/office';

const {
  office,
  server,
  addSignedInUser,
  addJobUnder,
  list,
  readJob,
  edit,
  amend,
  upload,
} = await startJobOffice();

const addJobNeeding = (diligence, changes = {}) =>
  addJobUnder([{ appliesTo: 'substitute', diligence }], changes);
const isDiligent = async (job) => (await readJob(job)).isDiligent;

it('is null until a rule asks, which changes the list that phones poll', async () => {
  const job = await addJobUnder([{}]);
  await upload(job);
  expect(await isDiligent(job)).toBeNull();
  const etag = (await server.get('/jobs?assigned=me')).headers.get('etag');
  await office.post(
    '/rules',
    ruleInput({ clientId: job.clientId, diligence: { visits: 1 } })
  );

  const { body } = await server.get('/jobs?assigned=me', {
    'if-none-match': etag,
  });
  const now = await readJob(job);
  expect(now.isDiligent).toBe(true);
  expect(body.items).toContainEqual(now);
  expect(await list('/jobs')).toContainEqual(now);
});

it("counts every server's visits, and no service or wrong address", async () => {
  const other = await addSignedInUser();
  const job = await addJobNeeding({ visits: 2 }, { assignedUserId: other.id });
  const first = await upload(job, {}, other);
  await edit(job, { assignedUserId: server.id });
  await upload(job, { nonServiceReason: 'wrongAddress' });
  await upload(job, SERVED);
  expect(await isDiligent(job)).toBe(false);

  const earlier = await upload(job, {
    attemptedAt: '2025-02-01T10:00:00-06:00',
  });
  expect(await readJob(job)).toMatchObject({
    isDiligent: true,
    visits: [{ ref: visitRefOf(earlier) }, { ref: visitRefOf(first) }],
  });
  await amend(first, 'void');
  expect(await isDiligent(job)).toBe(false);
});

// Houston's clocks went forward on March 9, 2025, and back on November 2.
it.each([
  ['2025-03-09T05:30:00Z', '2025-03-09T06:30:00Z', true],
  ['2025-03-09T06:30:00Z', '2025-03-10T04:30:00Z', false],
  ['2025-03-09T06:30:00Z', '2025-03-10T05:30:00Z', true],
  ['2025-11-02T05:30:00Z', '2025-11-03T05:30:00Z', false],
  ['2025-11-02T05:30:00Z', '2025-11-03T06:30:00Z', true],
])(
  "takes %s and %s for two of the door's days: %s",
  async (first, second, expected) => {
    const job = await addJobNeeding({ days: 2 });
    // Neither has offsets of its own, as from a program and from a 1.1.0 phone.
    await upload(job, { attemptedAt: first, basis: null });
    await upload(job, {
      attemptedAt: second,
      basis: basisOf({ ...job, zoneOffsets: undefined }, []),
    });
    expect(await isDiligent(job)).toBe(expected);
  }
);

it("gives each visit the door's time, also once it is corrected", async () => {
  const evening = { days: [0], from: '17:00', to: '24:00' };
  const job = await addJobNeeding({ windows: [evening] });
  const visit = await upload(job, {
    attemptedAt: '2025-03-09T21:59:00Z',
    basis: null,
  });
  expect(visit.job.visits[0].attemptedAt).toBe('2025-03-09T16:59:00.000-05:00');
  expect(await isDiligent(job)).toBe(false);
  await amend(visit, 'correct', {
    changes: { attemptedAt: '2025-03-09T22:00:00Z' },
  });
  expect(await isDiligent(job)).toBe(true);
});

it('counts no visit at an address while it is ruled out', async () => {
  const job = await addJobNeeding(
    { visits: 2, atHome: 1 },
    { otherAddresses: [WORKPLACE] }
  );
  await upload(job);
  await upload(job, { basis: basisOf(job, [], job.otherAddresses[0]) });
  expect(await isDiligent(job)).toBe(true);
  expect((await edit(job, { isRuledOut: true })).body).toMatchObject({
    isDiligent: false,
    visits: [{ addressKind: 'work' }],
  });
  expect((await edit(job, { isRuledOut: false })).body.isDiligent).toBe(true);
});

it("holds a job to the rules of each address's county that is still to try", async () => {
  const job = await addJobUnder(
    [{ county: 'Fort Bend', diligence: { visits: 1 } }],
    {
      otherAddresses: [WORKPLACE],
    }
  );
  expect(job.isDiligent).toBe(false);
  const otherAddresses = [{ ...WORKPLACE, isRuledOut: true }];
  expect((await edit(job, { otherAddresses })).body.isDiligent).toBeNull();
});
