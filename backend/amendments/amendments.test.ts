import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { applyAmendments, attemptReceiptSchema } from '@psf/core';

import { faultsOf, startJobOffice } from '../testing/jobOffice';
import { SERVED, attemptOn } from '../testing/office';

const {
  backend,
  office,
  server,
  addJob,
  list,
  readJob,
  historyOf,
  eventsOf,
  amend,
  upload,
} = await startJobOffice();

const CORRECTION = { changes: { notes: 'Blue door' } };
const stateOf = async (job) => [
  await readJob(job),
  await historyOf(job),
  await eventsOf(job),
];

describe('voiding', () => {
  it('the only service reopens the job, and reinstating closes it again', async () => {
    const job = await addJob();
    const service = await upload(job, SERVED);
    const { status, body } = await amend(service, 'void', {}, server);
    expect(status).toBe(201);
    expect(
      attemptReceiptSchema.validateSync(body, { strict: true }).job
    ).toMatchObject({
      status: 'open',
      attemptCount: 0,
      version: service.job.version + 1,
    });
    expect(await list('/jobs?assigned=me', server)).toContainEqual(
      expect.objectContaining({ id: job.id, ...body.job })
    );
    expect(await list('/jobs?status=open&q=dana')).toContainEqual(
      await readJob(job)
    );

    const { job: progress } = (await amend(service, 'reinstate')).body;
    expect(progress).toMatchObject({ status: 'served', attemptCount: 1 });
  });

  it('one of two services leaves the job served', async () => {
    const job = await addJob();
    const first = await upload(job, SERVED);
    await upload(job, SERVED);
    expect((await amend(first, 'void')).body.job).toMatchObject({
      status: 'served',
      attemptCount: 1,
    });
  });

  it('is not undone by a replay of the upload', async () => {
    const attempt = attemptOn(await addJob(), SERVED);
    await server.post('/attempts', attempt);
    const { body } = await amend(attempt, 'void');
    expect(await server.post('/attempts', attempt)).toMatchObject({
      status: 200,
      body,
    });
  });
});

it('leaves the original as it was, and lists each amendment beside it', async () => {
  const job = await addJob();
  const { job: _, ...original } = await upload(job);
  const row = backend.db
    .selectFrom('attempts')
    .select('record')
    .where('id', '=', original.id);
  const stored = await row.execute();
  await amend(
    original,
    'correct',
    { ...CORRECTION, reason: ' Forgot ' },
    server
  );
  await amend(original, 'review', { reason: undefined });

  const made = { id: expect.any(String), at: expect.any(String) };
  const amended = {
    ...original,
    amendments: [
      {
        ...{ ...made, userId: server.id, userName: 'Sam Server' },
        ...{ kind: 'correct', reason: 'Forgot', ...CORRECTION },
        ...{ replaced: { notes: '' }, flags: [] },
      },
      {
        ...made,
        userId: office.id,
        userName: 'Olive Office',
        kind: 'review',
        reason: '',
      },
    ],
  };
  expect((await server.get(`/attempts/${original.id}`)).body).toEqual(amended);
  expect(await historyOf(job)).toEqual([amended]);
  expect(await list('/attempts?assigned=me', server)).toContainEqual(amended);
  expect((await list('/attempts'))[0]).toMatchObject(amended);
  expect(await row.execute()).toEqual(stored);
});

it('holds a review until the attempt gains a flag', async () => {
  const attempt = await upload(await addJob(), { flags: ['tooFar'] });
  const isReviewedAfter = async (kind, more?) =>
    applyAmendments((await amend(attempt, kind, more)).body).isReviewed;
  expect(await isReviewedAfter('review')).toBe(true);
  expect(await isReviewedAfter('correct', CORRECTION)).toBe(true);
  const changes = { attemptedAt: '2025-03-01T08:00:00-06:00' };
  expect(await isReviewedAfter('correct', { changes })).toBe(false);
});

describe('an amendment that is sent again', () => {
  it.each(['correct', 'void', 'reinstate', 'move', 'review'])(
    'is one %s',
    async (kind) => {
      const [job, other] = [await addJob(), await addJob()];
      const attempt = await upload(job, SERVED);
      if (kind === 'reinstate') await amend(attempt, 'void');
      const input = {
        id: randomUUID(),
        amendmentCount: kind === 'reinstate' ? 1 : 0,
        ...{ correct: CORRECTION, move: { jobId: other.id } }[kind],
      };
      const send = (changes = {}) =>
        amend(attempt, kind, { ...input, ...changes });
      const replies = await Promise.all([send(), send()]);
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 201]);
      expect(replies[0].body).toEqual(replies[1].body);
      expect(replies[0].body.amendments).toHaveLength(input.amendmentCount + 1);
      expect((await send({ reason: 'Another' })).body.code).toBe('conflict');
    }
  );

  it('is refused if it asks for less, or for another address', async () => {
    const attempt = await upload(await addJob());
    const codeOf = async (kind, more) =>
      (await amend(attempt, kind, more)).body.code;
    const move = { id: randomUUID(), jobId: (await addJob()).id };
    await amend(attempt, 'move', { ...move, addressId: 'recorded' });
    expect(await codeOf('move', { ...move, addressId: null })).toBe('conflict');

    const id = randomUUID();
    const changes = { ...CORRECTION.changes, nonServiceReason: 'vacant' };
    await amend(attempt, 'correct', { id, changes });
    expect(await codeOf('correct', { id, ...CORRECTION })).toBe('conflict');
  });

  it('undoes no later one', async () => {
    const job = await addJob();
    const attempt = await upload(job, SERVED);
    const id = randomUUID();
    await amend(attempt, 'void', { id });
    await amend(attempt, 'reinstate');
    const before = await stateOf(job);
    expect((await amend(attempt, 'void', { id })).status).toBe(200);
    expect(await stateOf(job)).toEqual(before);
  });
});

describe('a refused amendment', () => {
  it('gives the news to a caller who has missed another', async () => {
    const attempt = await upload(await addJob());
    await amend(attempt, 'correct', CORRECTION, server);
    expect(await amend(attempt, 'void', { amendmentCount: 0 })).toMatchObject({
      status: 409,
      body: {
        code: 'stale',
        message: 'Sam Server has corrected this attempt since you opened it.',
      },
    });
  });

  it('says that a void attempt must be reinstated first', async () => {
    const attempt = await upload(await addJob());
    const refusalOf = async (kind, more?) =>
      (await amend(attempt, kind, more)).body.message;
    expect(await refusalOf('reinstate')).toBe('This attempt is not void.');
    await amend(attempt, 'void');
    expect(await refusalOf('void')).toBe('This attempt is already void.');
    expect(await refusalOf('correct', CORRECTION)).toMatch(
      'Reinstate it first'
    );
    expect(await refusalOf('move', { jobId: (await addJob()).id })).toMatch(
      'Reinstate it first'
    );
  });

  const correcting = (changes) => ['correct', { changes }];
  it.each([
    ['kind', 'erase', {}],
    ['reason', 'void', { reason: ' ' }],
    ['reason', 'void', { reason: undefined }],
    ['changes', 'void', CORRECTION],
    ['changes', 'correct', {}],
    [
      'changes',
      ...correcting({ notes: '', attemptedAt: '2025-03-02T03:30:00Z' }),
    ],
    [
      'changes.attemptedAt',
      ...correcting({ attemptedAt: '2999-01-01T00:00:00Z' }),
    ],
    ['changes.lat', ...correcting({ notes: 'New', lat: 30 })],
    ['changes.photoIds', ...correcting({ photoIds: [] })],
    ['changes.userId', ...correcting({ userId: office.id })],
    ['changes.nonServiceReason', ...correcting({ nonServiceReason: null })],
    [
      'changes.nonServiceReason',
      ...correcting({ outcome: 'posted', nonServiceReason: 'vacant' }),
    ],
    ['jobId', 'move', {}],
    ['jobId', 'move', { jobId: randomUUID() }],
  ])('names %s, and changes nothing (%#)', async (path, kind, more) => {
    const job = await addJob();
    const attempt = await upload(job);
    const before = await stateOf(job);
    expect(faultsOf(await amend(attempt, kind, more))).toEqual([422, path]);
    expect(await stateOf(job)).toEqual(before);
  });

  it('is a 404 for an attempt that the backend lacks', async () => {
    const id = randomUUID();
    expect((await amend({ id }, 'void')).status).toBe(404);
    expect((await office.get(`/attempts/${id}`)).status).toBe(404);
  });
});
