import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { basisOf, mailingSchema } from '@psf/core';

import { faultsOf, startJobOffice } from '../testing/jobOffice';
import { SERVED, mailingInput, ruleInput } from '../testing/office';

const {
  backend,
  office,
  server,
  addJob,
  addJobUnder,
  list,
  readJob,
  changeStatus,
  amend,
  upload,
} = await startJobOffice();

const SUBSTITUTE = { ...SERVED, outcome: 'substitute' };
const RULE = { appliesTo: 'substitute', mailWithinDays: 10 };

const mail = ({ id }, changes = {}, caller = server) =>
  caller.post(`/jobs/${id}/mailings`, mailingInput(changes));
const voidMailing = ({ jobId, id }, caller = server, reason = 'Wrong job') =>
  caller.post(`/jobs/${jobId}/mailings/${id}/void`, { reason });
const dueDateOf = async (job) => (await readJob(job)).mailingDueDate;

/** Served on the evening of March 1, when it was March 2 in UTC. */
async function addServedJob(rules = [RULE]) {
  const job = await addJobUnder(rules);
  const attemptedAt = '2025-03-02T03:30:00Z';
  return {
    job,
    service: await upload(job, { ...SUBSTITUTE, attemptedAt, basis: null }),
  };
}

describe('a mailing falls due', () => {
  it("by the shortest rule, from the door's day", async () => {
    const { service } = await addServedJob([RULE, { mailWithinDays: 3 }]);
    expect(service.job.mailingDueDate).toBe('2025-03-04');
  });

  it('only for an outcome that the rule fits, also after a correction', async () => {
    const service = await upload(await addJobUnder([RULE]), SERVED);
    expect(service.job.mailingDueDate).toBeNull();
    const { body } = await amend(service, 'correct', {
      changes: { outcome: 'substitute' },
    });
    expect(body.job.mailingDueDate).toBe('2025-03-11');
  });

  it('by a rule that the phone had, though the office has deleted it', async () => {
    const job = await addJobUnder([]);
    const { body: rule } = await office.post(
      '/rules',
      ruleInput({ ...RULE, clientId: job.clientId })
    );
    await office.delete(`/rules/${rule.id}`);
    await upload(job, { ...SUBSTITUTE, basis: basisOf(job, [rule]) });
    expect(await dueDateOf(job)).toBe('2025-03-11');
  });

  it('by no rule that was added after the service', async () => {
    const { job, service } = await addServedJob([]);
    await office.post('/rules', ruleInput({ ...RULE, clientId: job.clientId }));
    for (const kind of ['review', 'void', 'reinstate'])
      await amend(service, kind);
    expect(await readJob(job)).toMatchObject({
      status: 'served',
      mailingDueDate: null,
    });
  });

  it('only while the service closes the job', async () => {
    const { job, service } = await addServedJob();
    for (const [stop, resume] of [
      [() => amend(service, 'void'), () => amend(service, 'reinstate')],
      [() => changeStatus(job, 'open'), () => changeStatus(job, 'served')],
      [() => changeStatus(job, 'cancelled'), () => changeStatus(job, 'open')],
    ]) {
      await stop();
      expect(await dueDateOf(job)).toBeNull();
      await resume();
      expect(await dueDateOf(job)).toBe('2025-03-11');
    }
  });

  it("and keeps the job on its server's list until it is recorded", async () => {
    const { job } = await addServedJob();
    const daysListed = async () => {
      const { listedUntil } = await backend.db
        .selectFrom('jobs')
        .select('listedUntil')
        .where('id', '=', job.id)
        .executeTakeFirstOrThrow();
      return Math.round((listedUntil - Date.now()) / 86_400_000);
    };
    expect(await daysListed()).toBeGreaterThan(36_500);
    await mail(job);
    expect(await daysListed()).toBe(30);
  });
});

describe('recording a mailing', () => {
  it('keeps who recorded it, and settles what was due', async () => {
    const { job, service } = await addServedJob();
    const { status, body } = await mail(job, { trackingNumber: ' 9400  1 ' });
    expect(status).toBe(201);
    expect(mailingSchema.validateSync(body, { strict: true })).toEqual({
      ...mailingInput({ id: expect.any(String), jobId: job.id }),
      sender: 'Sam Server',
      trackingNumber: '9400 1',
      recording: {
        userId: server.id,
        userName: 'Sam Server',
        at: expect.any(String),
      },
      voiding: null,
    });
    expect(await list(`/jobs/${job.id}/mailings`)).toEqual([body]);
    expect(await readJob(job)).toMatchObject({
      mailingDueDate: null,
      version: service.job.version + 1,
    });
  });

  it.each([
    ['2025-02-28', '2025-03-11'],
    ['2025-03-01', null],
    ['2025-04-01', null],
  ])('of %s leaves the due date %s', async (date, dueDate) => {
    const { job } = await addServedJob();
    await mail(job, { date });
    expect(await dueDateOf(job)).toBe(dueDate);
  });

  it('counts for a service that was still on the phone', async () => {
    const job = await addJobUnder([RULE]);
    await mail(job);
    expect((await upload(job, SUBSTITUTE)).job.mailingDueDate).toBeNull();
  });

  it('twice stores it once, and no other under its id', async () => {
    const [job, id] = [await addJob(), randomUUID()];
    const replies = await Promise.all([mail(job, { id }), mail(job, { id })]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 201]);
    expect((await mail(job, { id, city: 'Katy' })).status).toBe(409);
    expect((await mail(await addJob(), { id })).status).toBe(409);
    expect(await list(`/jobs/${job.id}/mailings`)).toEqual([replies[0].body]);
  });

  it.each([
    [{ date: '2999-01-01' }, 'date'],
    [{ date: '2025-02-30' }, 'date'],
    [{ city: ' ' }, 'city'],
    [{ address: undefined }, 'address'],
    [{ class: 'pigeon' }, 'class'],
  ])('with %j names the fault, and changes nothing', async (changes, path) => {
    const job = await addJob();
    expect(faultsOf(await mail(job, changes))).toEqual([422, path]);
    expect(await list(`/jobs/${job.id}/mailings`)).toEqual([]);
    expect(await readJob(job)).toEqual(job);
  });
});

describe('voiding a mailing', () => {
  it('keeps it in view, and makes it due again unless another counts', async () => {
    const { job } = await addServedJob();
    const mailings = [(await mail(job)).body, (await mail(job)).body];
    const { body } = await voidMailing(mailings[0]);
    expect(body.voiding).toMatchObject({
      userId: server.id,
      reason: 'Wrong job',
    });
    expect((await voidMailing(mailings[0], office)).body).toEqual(body);
    expect(await list(`/jobs/${job.id}/mailings`)).toEqual([body, mailings[1]]);
    expect(await dueDateOf(job)).toBeNull();
    await voidMailing(mailings[1], office);
    expect(await dueDateOf(job)).toBe('2025-03-11');
  });

  it('needs a reason, its own job, and whoever recorded it or a coordinator', async () => {
    const { body: mailing } = await mail(await addJob(), {}, office);
    expect(faultsOf(await voidMailing(mailing, office, ' '))).toEqual([
      422,
      'reason',
    ]);
    const elsewhere = { ...mailing, jobId: (await addJob()).id };
    expect((await voidMailing(elsewhere, office)).status).toBe(404);
    expect((await voidMailing(mailing, server)).status).toBe(403);
  });
});

it("refuses tomorrow's date in the evening, when it is that day in UTC", async () => {
  const job = await addJob();
  const tomorrow = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(`${tomorrow}T01:00Z`) });
  onTestFinished(() => void vi.useRealTimers());
  expect(faultsOf(await mail(job, { date: tomorrow }))).toEqual([422, 'date']);
});
