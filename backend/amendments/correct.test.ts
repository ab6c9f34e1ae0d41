import { expect, it } from 'vitest';

import { LIMITS, applyAmendments, visitRefOf } from '@psf/core';

import { storeAttempt } from '../attempts/service';
import { startJobOffice } from '../testing/jobOffice';
import { SERVED, attemptOn } from '../testing/office';

const { backend, server, addJob, addJobUnder, historyOf, amend, upload } =
  await startJobOffice();

const correct = async (attempt, changes) =>
  (await amend(attempt, 'correct', { changes }, server)).body;

it('reopens a job that a wrong tap served, and drops the answers of a service', async () => {
  const answers = {
    personServed: 'Dana',
    details: [{ field: 'age', value: '40' }],
  };
  const service = await upload(await addJob(), {
    ...SERVED,
    ...answers,
    notes: 'Kept',
  });
  const receipt = await correct(service, {
    outcome: 'nonservice',
    nonServiceReason: 'refused',
  });
  expect(receipt.job).toMatchObject({
    status: 'open',
    attemptCount: 1,
    visits: [{ ref: visitRefOf(service) }],
  });
  expect(receipt.amendments[0].replaced).toEqual({ ...SERVED, ...answers });
  expect(applyAmendments(receipt)).toMatchObject({
    personServed: null,
    details: [],
    notes: 'Kept',
  });
});

it('serves a job, and flags a second service', async () => {
  const job = await addJob();
  const [first, second] = [await upload(job), await upload(job)];
  expect(await correct(first, { outcome: 'posted' })).toMatchObject({
    amendments: [
      { changes: { outcome: 'posted', nonServiceReason: null }, flags: [] },
    ],
    job: { status: 'served', visits: [{ ref: visitRefOf(second) }] },
  });
  expect(
    (await correct(second, { outcome: 'posted' })).amendments
  ).toMatchObject([{ flags: ['jobClosed'] }]);
});

it('raises the flags that the form would have, and sheds none', async () => {
  const rule = {
    diligence: { visits: 1 },
    mustBeYes: ['livesHere'],
    minRecipientAge: 16,
  };
  const attempt = await upload(
    await addJobUnder([{ appliesTo: 'substitute', ...rule }])
  );
  const flagsAfter = async (changes) =>
    applyAmendments(await correct(attempt, changes)).flags;
  const details = [
    { field: 'livesHere', value: 'no' },
    { field: 'age', value: '12' },
  ];
  // An attempt is no visit before itself.
  const flags = ['diligenceShort', 'underAge', 'answeredNo'];
  expect(await flagsAfter({ outcome: 'substitute', details })).toEqual(flags);
  expect(
    await flagsAfter({ outcome: 'personal', personServed: 'Lee Park' })
  ).toEqual([...flags, 'nameDiffers']);
});

it("judges a new time by the door's day, and sorts the history by it", async () => {
  const job = await addJobUnder([{ noServiceDays: [0] }]);
  const service = await upload(job, {
    ...SERVED,
    attemptedAt: '2025-02-28T10:00:00-06:00',
  });
  const visit = await upload(job, { attemptedAt: '2025-02-28T11:00:00-06:00' });
  const flagsAt = async (attemptedAt) =>
    (await correct(service, { attemptedAt })).amendments.at(-1).flags;
  expect(await flagsAt('2025-03-02T03:00:00Z')).toEqual(['timeEdited']);
  expect(await flagsAt('2025-03-03T03:00:00Z')).toEqual([
    'noServiceDay',
    'timeEdited',
  ]);
  expect(await historyOf(job)).toMatchObject([
    { id: service.id },
    { id: visit.id },
  ]);
});

it('refuses a time after the office had the attempt', async () => {
  const input = attemptOn(await addJob());
  await storeAttempt(backend.db, {
    user: server,
    input,
    receivedAt: new Date('2025-03-02T04:00:00Z'),
  });
  expect(
    (await correct(input, { attemptedAt: '2025-03-02T05:00:00Z' })).fields
  ).toEqual({
    'changes.attemptedAt': 'Is after the office received this attempt',
  });
});

it('takes only so many corrections, and can then still be voided', async () => {
  const attempt = await upload(await addJob());
  for (let n = 0; n < LIMITS.correctionsPerAttempt; n++) {
    await correct(attempt, { notes: String(n) });
  }
  expect((await correct(attempt, { notes: 'More' })).message).toBe(
    'An attempt can be corrected at most 50 times.'
  );
  expect((await amend(attempt, 'void')).status).toBe(201);
});
