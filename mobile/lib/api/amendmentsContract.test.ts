import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { applyAmendments, basisOf, visitRefOf } from '@psf/core';

import { aDoorAddress } from '@/testing/fixtures';

import { ruleInput } from '../../../backend/testing/office';
import { COMPANIES, expectFailure } from './testing/company';

const reason = 'A slip';
const MAILING = {
  ...{ date: '2027-01-04', class: 'certified' },
  ...{ city: 'Houston', address: '901 Bagby St' },
};

describe.each(Object.keys(COMPANIES))('the %s backend', (name) => {
  let company, office;

  beforeAll(async () => {
    company = await COMPANIES[name]();
    office = company.office;
    await office.createRule(
      ruleInput({
        county: null,
        appliesTo: 'posted',
        mailWithinDays: 3,
        diligence: { visits: 1 },
      })
    );
  });
  afterAll(() => company.close());

  async function send(change, bodyChange = () => ({})) {
    const { server, job, ...ready } = await company.prepareAttempt(change);
    const body = { ...ready.body, ...bodyChange(job) };
    await ready.sendPhoto();
    const { receipt } = await server.uploadAttempt(body);
    const amend = (kind, rest) =>
      server.amendAttempt(body.id, { kind, reason, ...rest });
    const listed = async () => (await server.downloadJobs(null)).items[0];
    return { server, job, body, receipt, amend, listed };
  }

  it('adds a visit, its address and its hazard to the job, in one version', async () => {
    const door = aDoorAddress({ postcode: '77002' });
    const { job, body, receipt, listed } = await send({}, (on) => ({
      hazard: 'Dog loose',
      basis: basisOf(on, [], door),
    }));
    const { attemptedAt } = body;
    expect(receipt).toMatchObject({ distanceM: null, amendments: [] });
    expect(receipt.job).toEqual({
      ...{ status: 'open', attemptCount: 1, version: job.version + 1 },
      ...{ mailingDueDate: null, hasAttempts: true, isServiceSetAside: false },
      visits: [
        {
          ref: visitRefOf(body),
          attemptedAt,
          addressId: door.addressId,
          addressKind: 'work',
        },
      ],
    });
    expect(await listed()).toMatchObject({
      ...receipt.job,
      hazard: 'Dog loose',
      isDiligent: true,
      otherAddresses: [
        { id: door.addressId, lat: body.lat, pinSource: 'visit' },
      ],
    });
  });

  it('voids and reinstates once each, and keeps the original', async () => {
    const { server, job, body, receipt, amend } = await send({
      outcome: 'personal',
    });
    const id = randomUUID();
    const voided = await amend('void', { id });
    expect(voided.job).toMatchObject({
      status: 'open',
      attemptCount: 0,
      version: receipt.job.version + 1,
    });
    expect(await amend('void', { id })).toEqual(voided);
    expect((await server.uploadAttempt(body)).receipt).toEqual(voided);
    expect(await server.findMissingAttempts([body.id])).toEqual([]);
    await expectFailure(amend('void'), 409, 'conflict');
    await expectFailure(
      amend('reinstate', { amendmentCount: 0 }),
      409,
      'stale'
    );

    const { job: progress, ...attempt } = await amend('reinstate');
    expect(progress).toMatchObject({ status: 'served', attemptCount: 1 });
    expect({ ...attempt, amendments: [], job: receipt.job }).toEqual(receipt);
    expect(await server.readAttempt(body.id)).toEqual(attempt);
    const events = (await server.listJobEvents(job.id)).filter(
      ({ kind }) => kind !== 'created' && kind !== 'assigned'
    );
    expect(events).toMatchObject([
      { kind: 'attempted', attempt: { id: body.id, isVoid: false } },
      { kind: 'closed', to: 'served' },
      { kind: 'amended', amendment: { id }, userId: server.id },
      { kind: 'reopened', reason },
      { kind: 'amended', amendment: { kind: 'reinstate' } },
      { kind: 'closed' },
    ]);
  });

  it('gives each photo its attempt’s time and outcome, as amended', async () => {
    const { server, job, body, amend } = await send({ outcome: 'personal' });
    expect(await server.listJobPhotos(job.id)).toMatchObject([
      { attemptedAt: body.attemptedAt, outcome: 'personal', isVoid: false },
    ]);
    const changes = {
      outcome: 'nonservice',
      nonServiceReason: 'vacant',
      attemptedAt: '2025-02-01T08:15:00.000-06:00',
    };
    await amend('correct', { changes });
    await amend('void');
    expect(await server.listJobPhotos(job.id)).toMatchObject([
      { ...changes, attemptId: body.id, isVoid: true },
    ]);
  });

  it('turns a service into a visit by a correction', async () => {
    const { body, amend } = await send({ outcome: 'personal' });
    const correct = (changes) => amend('correct', { changes });
    await expectFailure(correct({ outcome: 'nonservice' }), 422, 'invalid');
    await expectFailure(
      correct({ attemptedAt: '2099-01-01T00:00:00.000Z' }),
      422,
      'invalid'
    );
    const changes = { outcome: 'nonservice', nonServiceReason: 'vacant' };
    expect(await correct(changes)).toMatchObject({
      outcome: 'personal',
      amendments: [{ changes, replaced: { outcome: 'personal' } }],
      job: {
        status: 'open',
        attemptCount: 1,
        visits: [{ ref: visitRefOf(body) }],
      },
    });
  });

  it("corrects the papers, and takes no address but the job's and no new exception", async () => {
    const { job, amend } = await send({});
    const correct = (changes) => amend('correct', { changes });
    for (const refused of [
      { address: { ...job, addressLine: '1 Nowhere Ln' } },
      { exceptions: [{ kind: 'noDoorAccess', statement: 'Gate' }] },
    ]) {
      await expectFailure(correct(refused), 422, 'invalid');
    }
    const { recipientName, documents } = job;
    const papers = { recipientName: 'Lee Park', documents: ['Writ'] };
    expect((await correct({ papers })).amendments).toMatchObject([
      {
        changes: { papers },
        replaced: { papers: { recipientName, documents } },
      },
    ]);
  });

  it('lets only the office move an attempt, and no stranger near it', async () => {
    const { server, job, body, amend, listed } = await send({
      outcome: 'personal',
    });
    const stranger = await company.addServer();
    await expectFailure(stranger.readAttempt(body.id), 403, 'forbidden');
    await expectFailure(
      stranger.amendAttempt(body.id, { kind: 'void', reason }),
      403,
      'forbidden'
    );
    const { id: jobId } = await office.createJob(company.jobInput(stranger));
    await expectFailure(amend('move', { jobId }), 403, 'forbidden');
    const move = (to) =>
      office.amendAttempt(body.id, { kind: 'move', jobId: to, reason });
    await expectFailure(move(job.id), 422, 'invalid');

    const moved = await move(jobId);
    expect([moved.jobId, applyAmendments(moved).jobId]).toEqual([
      job.id,
      jobId,
    ]);
    expect(moved.job.status).toBe('served');
    expect(await listed()).toMatchObject({
      status: 'open',
      attemptCount: 0,
      hasAttempts: true,
    });
    expect(await server.listJobAttempts(job.id)).toEqual([]);
    expect((await server.downloadJobs(null)).recentAttemptIds).toEqual([
      body.id,
    ]);
    expect((await stranger.downloadHistory(null)).items).toMatchObject([
      { id: body.id },
    ]);
  });

  it('sets a service aside when the office reopens its job', async () => {
    const { job, listed } = await send({ outcome: 'personal' });
    await office.setJobStatus(job.id, { status: 'open' });
    expect(await listed()).toMatchObject({
      status: 'open',
      attemptCount: 1,
      isServiceSetAside: true,
    });
  });

  it('keeps a mailing due until one is recorded that is not void', async () => {
    const { server, job, receipt, listed } = await send({ outcome: 'posted' });
    const record = (change) =>
      server.recordMailing(job.id, { ...MAILING, ...change });
    expect(receipt.job.mailingDueDate).toBe('2027-01-07');
    await expectFailure(record({ date: '2099-01-01' }), 422, 'invalid');

    const id = randomUUID();
    expect(await record({ id })).toEqual(await record({ id }));
    expect((await listed()).mailingDueDate).toBeNull();
    const voided = await server.voidMailing(job.id, id, reason);
    expect(voided).toMatchObject({
      ...MAILING,
      sender: server.name,
      voiding: { reason },
    });
    expect(await server.listMailings(job.id)).toEqual([voided]);
    expect((await listed()).mailingDueDate).toBe('2027-01-07');
    expect((await server.listJobEvents(job.id)).slice(-2)).toMatchObject([
      { kind: 'mailed' },
      { kind: 'mailingVoided' },
    ]);
    const stranger = await company.addServer();
    await expectFailure(stranger.listMailings(job.id), 403, 'forbidden');
    await expectFailure(stranger.listJobEvents(job.id), 403, 'forbidden');
  });
});
