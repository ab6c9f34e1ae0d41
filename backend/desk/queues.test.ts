import { afterEach, expect, it, vi } from 'vitest';

import { JOB_QUEUES } from '@psf/core';

import { SERVED, mailingInput } from '../testing/office';
import { addToTray, lostAttempt } from '../unmatched/testing/tray';
import { idsOf, startDeskOffice } from './testing/deskOffice';

const desk = await startDeskOffice();
const { office, server, upload, amend, edit, changeStatus } = desk;
const { found, countQueues, changeAll } = desk;
afterEach(() => vi.useRealTimers());

const FAR_OFF = { dueDate: '2900-01-01' };
const FLAGGED = { flags: ['tooFar'] };
const addJob = (changes = {}) => desk.addJob({ ...FAR_OFF, ...changes });

async function queuesOf({ id }) {
  await countQueues();
  const queues = [];
  for (const queue of JOB_QUEUES) {
    if ((await found({ queue })).includes(id)) queues.push(queue);
  }
  return queues;
}

it('starts with every count at zero', async () => {
  expect(new Set(Object.values(await countQueues()))).toEqual(new Set([0]));
});

it('takes a new job off each queue as it is worked', async () => {
  const job = await addJob({ dueDate: '2020-01-01', assignedUserId: null });
  expect(await queuesOf(job)).toEqual(['overdue', 'unassigned', 'unattempted']);
  await changeAll([job], { assignedUserId: server.id });
  expect(await queuesOf(job)).toEqual(['overdue', 'unattempted']);
  const attempt = await upload(job);
  expect(await queuesOf(job)).toEqual(['overdue']);
  await edit(job, FAR_OFF);
  expect(await queuesOf(job)).toEqual([]);
  await amend(attempt, 'void');
  expect(await queuesOf(job)).toEqual(['unattempted']);
});

it('leaves out closed and deleted jobs', async () => {
  const late = { dueDate: '2020-01-01', assignedUserId: null };
  const [cancelled, deleted] = [await addJob(late), await addJob(late)];
  await changeStatus(cancelled, 'cancelled');
  await office.delete(`/jobs/${deleted.id}`);
  expect([await queuesOf(cancelled), await queuesOf(deleted)]).toEqual([
    [],
    [],
  ]);
});

it.each([
  ['2021-01-15', '2021-01-16T05:00:00Z', '2021-01-16T10:00:00Z'],
  // The clocks go forward in New York on this day, and never in Honolulu.
  ['2021-03-14', '2021-03-15T04:00:00Z', '2021-03-15T10:00:00Z'],
])(
  'has a job of %s overdue from midnight at its door',
  async (dueDate, ...ends) => {
    const clientId = await desk.addClient();
    const jobs = [
      await addJob({ dueDate, clientId, timeZone: 'America/New_York' }),
      await addJob({ dueDate, clientId, timeZone: 'Pacific/Honolulu' }),
    ];
    for (const [index, end] of ends.entries()) {
      for (const isPast of [0, 1]) {
        vi.useFakeTimers({
          toFake: ['Date'],
          now: Date.parse(end) - 1 + isPast,
        });
        expect(await found({ queue: 'overdue', clientId })).toEqual(
          idsOf(jobs.slice(0, index + isPast))
        );
      }
    }
  }
);

it('keeps a job flagged until each of its flagged attempts is dealt with', async () => {
  const job = await addJob();
  const [first, second] = [
    await upload(job, FLAGGED),
    await upload(job, FLAGGED),
  ];
  await upload(job);
  expect(await countQueues()).toMatchObject({ flagged: 1, flaggedAttempts: 2 });
  expect(await found({ queue: 'flagged' }, '/attempts')).toEqual(
    idsOf([second, first])
  );
  await amend(first, 'review');
  expect(await queuesOf(job)).toEqual(['flagged']);
  await amend(second, 'void');
  expect(await queuesOf(job)).toEqual([]);
  await amend(second, 'reinstate');
  expect(await queuesOf(job)).toEqual(['flagged']);

  const other = await addJob();
  await amend(second, 'move', { jobId: other.id });
  expect([await queuesOf(job), await queuesOf(other)]).toEqual([
    [],
    ['flagged'],
  ]);
  await amend(second, 'review');
  expect(await countQueues()).toMatchObject({ flagged: 0, flaggedAttempts: 0 });
});

it('flags a reviewed attempt again when a correction gives it a new flag', async () => {
  const job = await addJob();
  const attempt = await upload(job, FLAGGED);
  await amend(attempt, 'review');
  await amend(attempt, 'correct', { changes: { notes: 'Lights on' } });
  expect(await queuesOf(job)).toEqual([]);
  const changes = { attemptedAt: '2025-02-27T10:00:00-06:00' };
  await amend(attempt, 'correct', { changes });
  expect(await queuesOf(job)).toEqual(['flagged']);
});

it('pages through flagged attempts', async () => {
  const job = await addJob();
  const attempts = [];
  while (attempts.length < 51) attempts.unshift(await upload(job, FLAGGED));
  const ids = await found({ queue: 'flagged' }, '/attempts');
  expect(ids.slice(0, 51)).toEqual(idsOf(attempts));
});

it('lists mailings soonest due first, until they are mailed', async () => {
  const rule = { appliesTo: 'posted', mailWithinDays: 2 };
  const jobs = [];
  for (const day of ['02', '01', '03']) {
    const job = await desk.addJobUnder([rule], FAR_OFF);
    const attemptedAt = `2025-03-${day}T10:00:00-06:00`;
    await upload(job, { ...SERVED, outcome: 'posted', attemptedAt });
    jobs.push(job);
  }
  const [second, first, third] = idsOf(jobs);
  expect(await found({ queue: 'mailing' })).toEqual([first, second, third]);
  await server.post(`/jobs/${first}/mailings`, mailingInput());
  await changeStatus({ id: third }, 'cancelled');
  expect(await found({ queue: 'mailing' })).toEqual([second]);
  expect((await countQueues()).mailing).toBe(1);
});

it('awaits a proof until it is signed, and again if it goes out of date', async () => {
  const { job, service } = await desk.addServed(FAR_OFF);
  expect(await found({ queue: 'proof' })).toContain(job.id);
  await changeAll([job], { isRush: true });
  expect(await queuesOf(job)).toEqual(['proof']);
  await desk.sign(job);
  expect(
    (await desk.pageOf({ queue: 'proof' }, '/jobs/ids')).ids
  ).not.toContain(job.id);
  await edit(job, { plaintiff: 'Another Plaintiff' });
  expect(await queuesOf(job)).toEqual(['proof']);
  // Nothing is then left to sign.
  await amend(service, 'void');
  expect(await queuesOf(job)).toEqual(['unattempted']);
});

it('counts an unmatched attempt until it is filed, and then its flags', async () => {
  const job = await addJob();
  const { id } = await addToTray(office, server, {
    ...lostAttempt(),
    ...FLAGGED,
  });
  expect((await countQueues()).unmatched).toBe(1);
  await office.post(`/unmatched-attempts/${id}/file`, { jobId: job.id });
  expect((await countQueues()).unmatched).toBe(0);
  expect(await queuesOf(job)).toEqual(['flagged']);
});
