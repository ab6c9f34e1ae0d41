import { afterEach, expect, it, vi } from 'vitest';

import { jobListExtrasSchema } from '@psf/core';

import { SERVED } from '../testing/office';
import { startProofOffice } from '../testing/proofOffice';
import { listAwaitedProofs } from './queries';

const {
  backend,
  addServer,
  addServed,
  addCase,
  upload,
  sign,
  amend,
  edit,
  changeStatus,
  proofOf,
} = await startProofOffice();
afterEach(() => void vi.useRealTimers());

async function awaitedBy(caller) {
  const { body } = await caller.get('/jobs?assigned=me');
  const { awaitedProofs } = jobListExtrasSchema.validateSync(body, {
    strict: true,
  });
  return awaitedProofs.map(({ kind, reason }) => `${kind} ${reason}`);
}

const EARLIER = { attemptedAt: '2025-02-27T10:00:00Z' };

it('follows a proof from the service to its amendment, also once the job is another’s', async () => {
  const [signer, next] = [await addServer(), await addServer()];
  const job = await addCase({ assignedUserId: signer.id });
  await upload(job, EARLIER, signer);
  expect(await awaitedBy(signer)).toEqual([]);
  const service = await upload(job, SERVED, signer);
  await edit(job, { assignedUserId: next.id });
  expect((await signer.get('/jobs?assigned=me')).body).toMatchObject({
    items: [],
    awaitedProofs: [
      {
        jobId: job.id,
        kind: 'service',
        reason: 'unsigned',
        caseNumber: job.caseNumber,
        recipientName: job.recipientName,
      },
    ],
  });
  expect(await awaitedBy(next)).toEqual([]);

  await sign(job, 'service', signer);
  expect(await awaitedBy(signer)).toEqual([]);
  await amend(service, 'correct', { changes: { notes: 'Other' } });
  expect(await awaitedBy(signer)).toEqual(['service outdated']);
  await sign(job, 'service', signer);
  expect(await awaitedBy(signer)).toEqual([]);
});

it.each([
  ['personal', []],
  ['substitute', ['diligence unsigned']],
])(
  'after another’s %s service, awaits of an earlier visitor %j',
  async (outcome, awaited) => {
    const [first, second] = [await addServer(), await addServer()];
    const job = await addCase({ assignedUserId: first.id });
    await upload(job, EARLIER, first);
    await edit(job, { assignedUserId: second.id });
    await upload(job, { ...SERVED, outcome }, second);
    expect([await awaitedBy(first), await awaitedBy(second)]).toEqual([
      awaited,
      ['service unsigned'],
    ]);
  }
);

it('awaits a declaration while a job is closed as not served, also for a late visit', async () => {
  const signer = await addServer();
  const job = await addCase({ assignedUserId: signer.id });
  await changeStatus(job, 'nonserved');
  expect(await awaitedBy(signer)).toEqual([]);
  await upload(job, {}, signer);
  expect(await awaitedBy(signer)).toEqual(['diligence unsigned']);
  await changeStatus(job, 'open');
  expect(await awaitedBy(signer)).toEqual([]);
  await changeStatus(job, 'cancelled');
  expect(await awaitedBy(signer)).toEqual([]);
});

it('tells the signer of a declaration on an open job that a correction outdates', async () => {
  const signer = await addServer();
  const job = await addCase({ assignedUserId: signer.id });
  const visit = await upload(job, {}, signer);
  await sign(job, 'diligence', signer);
  await amend(visit, 'correct', { changes: { notes: 'Other' } });
  expect(await awaitedBy(signer)).toEqual(['diligence outdated']);
});

it('follows a move, and lists the withdrawn proof for 30 days', async () => {
  const signer = await addServer();
  const { job, service } = await addServed({}, {}, signer);
  await sign(job, 'service', signer);
  await amend(service, 'move', { jobId: (await addCase()).id });
  expect(await awaitedBy(signer)).toEqual([
    'service unsigned',
    'service withdrawn',
  ]);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 30 * 86_400_000 });
  expect(await listAwaitedProofs(backend.db, signer.id)).toMatchObject([
    { reason: 'unsigned' },
  ]);
});

it('answers 304 while nothing changes, and checks more jobs than one batch', async () => {
  const signer = await addServer();
  for (let count = 0; count < 101; count += 1) await addServed({}, {}, signer);
  const { body, headers } = await signer.get('/jobs?assigned=me');
  expect(body.awaitedProofs).toHaveLength(101);
  const again = await signer.get('/jobs?assigned=me', {
    'if-none-match': headers.get('etag'),
  });
  expect(again.status).toBe(304);
});

it('awaits nobody for a job that closed before proofs existed', async () => {
  const signer = await addServer();
  const { job } = await addServed({}, {}, signer);
  await backend.db
    .updateTable('jobs')
    .set({ proofCheck: null })
    .where('id', '=', job.id)
    .execute();
  await edit(job, { instructions: 'Archived' });
  expect(await awaitedBy(signer)).toEqual([]);
  expect(await proofOf(job, 'service', signer)).toMatchObject({
    state: 'ready',
    isAwaited: false,
  });
});
