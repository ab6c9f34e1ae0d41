import { describe, expect, it } from 'vitest';

import { faultsOf, startJobOffice } from '../testing/jobOffice';
import { SERVED } from '../testing/office';

const {
  office,
  server,
  addJob,
  readJob,
  eventsOf,
  changeStatus,
  amend,
  upload,
} = await startJobOffice();

async function addServedJob() {
  const job = await addJob();
  return { job, service: await upload(job, SERVED) };
}
const statusAfter = async (job, status, more = {}) =>
  (await changeStatus(job, status, more)).body.status;

describe('a change of status', () => {
  it.each(['cancelled', 'nonserved'])(
    'to %s is refused with the news of a service',
    async (status) => {
      const { job } = await addServedJob();
      const before = await readJob(job);
      expect(await changeStatus(job, status, { from: 'open' })).toMatchObject({
        status: 409,
        body: {
          code: 'stale',
          message: 'This job has been served since you opened it (Sam Server).',
        },
      });
      expect(await readJob(job)).toEqual(before);
    }
  );

  it('is made once if it is repeated, and keeps its reason', async () => {
    const job = await addJob();
    const change = { from: 'open', reason: ' Settled ' };
    const { body } = await changeStatus(job, 'cancelled', change);
    expect(await changeStatus(job, 'cancelled', change)).toMatchObject({
      status: 200,
      body,
    });
    expect((await eventsOf(job)).slice(2)).toMatchObject([
      {
        kind: 'closed',
        from: 'open',
        to: 'cancelled',
        reason: 'Settled',
        userId: office.id,
      },
    ]);
  });

  it('cannot make a job served', async () => {
    expect(faultsOf(await changeStatus(await addJob(), 'served'))).toEqual([
      422,
      'status',
    ]);
  });
});

describe('a job that was cancelled after a service', () => {
  it('is served once reopened, also if that is repeated', async () => {
    const { job } = await addServedJob();
    expect(await statusAfter(job, 'cancelled', { from: 'served' })).toBe(
      'cancelled'
    );
    expect(await statusAfter(job, 'open', { from: 'cancelled' })).toBe(
      'served'
    );
    expect(await statusAfter(job, 'open', { from: 'cancelled' })).toBe(
      'served'
    );
  });

  it('cannot be closed as non-served', async () => {
    const { job } = await addServedJob();
    await changeStatus(job, 'cancelled');
    expect((await changeStatus(job, 'nonserved')).body.code).toBe('conflict');
    expect((await readJob(job)).status).toBe('cancelled');
  });
});

describe('reopening a served job', () => {
  it('sets its service aside until the office brings it back', async () => {
    const { job } = await addServedJob();
    expect(
      (await changeStatus(job, 'open', { from: 'served' })).body
    ).toMatchObject({
      status: 'open',
      attemptCount: 1,
      isServiceSetAside: true,
    });
    expect((await upload(job)).job.status).toBe('open');
    const { body } = await changeStatus(job, 'served', { from: 'open' });
    expect(body).toMatchObject({ status: 'served', isServiceSetAside: false });
    expect((await changeStatus(job, 'served', { from: 'open' })).body).toEqual(
      body
    );
  });

  it('lets a new service close it, and only that one', async () => {
    const { job } = await addServedJob();
    await changeStatus(job, 'open');
    const second = await upload(job, SERVED);
    expect(second).toMatchObject({ flags: [], job: { status: 'served' } });
    expect((await amend(second, 'void')).body.job).toMatchObject({
      status: 'open',
      isServiceSetAside: true,
    });
  });

  it('is not undone by moving the service away and back', async () => {
    const [{ job, service }, other] = [await addServedJob(), await addJob()];
    await changeStatus(job, 'open');
    const moveTo = async ({ id }) =>
      (await amend(service, 'move', { jobId: id })).body.job.status;
    expect([await moveTo(other), await moveTo(job)]).toEqual([
      'served',
      'open',
    ]);
  });

  it('is undone without an earlier reopening', async () => {
    const { job } = await addServedJob();
    await changeStatus(job, 'open');
    const second = await upload(job, SERVED);
    await changeStatus(job, 'open');
    expect(await statusAfter(job, 'served')).toBe('served');
    expect((await amend(second, 'void')).body.job.status).toBe('open');
  });

  it('is not on offer to undo on a job that was served again and cancelled', async () => {
    const { job } = await addServedJob();
    await changeStatus(job, 'open');
    await upload(job, SERVED);
    const { body } = await changeStatus(job, 'cancelled');
    expect(body.isServiceSetAside).toBe(false);
    expect(faultsOf(await changeStatus(job, 'served'))).toEqual([
      422,
      'status',
    ]);
  });

  it("is not undone by any of the author's amendments", async () => {
    const { job, service } = await addServedJob();
    await changeStatus(job, 'open');
    for (const [kind, changes] of [
      ['void'],
      ['reinstate'],
      ['correct', { outcome: 'nonservice', nonServiceReason: 'refused' }],
      ['correct', { outcome: 'posted' }],
    ]) {
      const { body } = await amend(service, kind, { changes }, server);
      expect(body.job.status).toBe('open');
    }
    expect(await statusAfter(job, 'served')).toBe('served');
  });
});

it("returns to the office's decision when a late service is voided", async () => {
  const job = await addJob();
  await changeStatus(job, 'nonserved');
  const service = await upload(job, SERVED);
  expect(service.job.status).toBe('served');
  expect((await amend(service, 'void')).body.job.status).toBe('nonserved');
});

it.each(['void', 'move'])(
  'deletes no job that had an attempt before a %s',
  async (kind) => {
    const job = await addJob();
    const more = kind === 'move' ? { jobId: (await addJob()).id } : {};
    await amend(await upload(job), kind, more);
    expect(await readJob(job)).toMatchObject({
      attemptCount: 0,
      hasAttempts: true,
    });
    expect((await office.delete(`/jobs/${job.id}`)).status).toBe(409);
  }
);
