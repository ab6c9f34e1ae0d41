import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';

import { startTestBackend } from '../testing';
import { SERVED, setUpOffice } from '../testing/office';
import { BASIS, addToTray, lostAttempt } from './testing/tray';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server, client, addJob, jobInput, addSignedInUser } =
  await setUpOffice(backend.url);
const colleague = await addSignedInUser('coordinator');

const addLost = (changes = {}, sender = server) =>
  addToTray(office, sender, lostAttempt(changes));
const historyOf = async (job) =>
  (await office.get(`/jobs/${job.id}/attempts`)).body.items;

describe('the job that a snapshot describes', () => {
  it('has the original id, and what the office had chosen', async () => {
    const timeZone = 'America/Denver';
    const basis = { ...BASIS, clientName: client.name, timeZone };
    const { lostJob, attempt } = await (await addLost({ basis })).read();
    const { dueDate, ...known } = jobInput();
    expect(lostJob).toEqual({ ...known, id: attempt.jobId, timeZone });
  });

  it('leaves out an approximate pin, its zone, a lost client and a sender who has left', async () => {
    const sender = await addSignedInUser();
    const basis = {
      ...BASIS,
      pinSource: 'zip',
      clientName: 'Gone LLP',
      timeZone: 'America/Chicago',
    };
    const item = await addLost({ basis }, sender);
    await office.put(`/users/${sender.id}`, { active: false });
    const { lostJob } = await item.read();
    for (const field of [
      'lat',
      'lon',
      'timeZone',
      'clientId',
      'assignedUserId',
    ]) {
      expect(lostJob).not.toHaveProperty(field);
    }
    const { clientId, assignedUserId, dueDate } = jobInput();
    const made = await item.makeJob({
      ...lostJob,
      clientId,
      assignedUserId,
      dueDate,
    });
    expect(made.body).toMatchObject({
      pinSource: 'zip',
      timeZoneSource: 'pin',
    });
  });
});

describe('making the job', () => {
  it("files its attempts in time order, and takes the phone's later ones", async () => {
    const jobId = randomUUID();
    const on = (day, changes = {}) =>
      addLost({
        jobId,
        attemptedAt: `2025-03-0${day}T12:00:00-06:00`,
        ...changes,
      });
    const service = await on(3, SERVED);
    await on(1);
    await on(2);
    const leftOut = [
      await on(4, { lat: 91 }),
      await on(5, { userId: office.id }),
      await on(6),
    ];
    await leftOut[2].void();
    expect((await service.read()).siblingCount).toBe(2);

    const { status, body: job } = await service.makeJob(jobInput());
    expect([status, job]).toMatchObject([
      201,
      { id: jobId, status: 'served', attemptCount: 3 },
    ]);
    const incoming = (await office.get('/attempts')).body.items.slice(0, 3);
    expect(
      incoming.map(({ attemptedAt, flags }) => [
        attemptedAt.slice(0, 10),
        flags,
      ])
    ).toEqual([
      ['2025-03-03', []],
      ['2025-03-02', []],
      ['2025-03-01', []],
    ]);
    const others = await Promise.all(leftOut.map((item) => item.read()));
    expect(others.map((it) => it.status)).toEqual([
      'waiting',
      'waiting',
      'void',
    ]);
    expect(
      (await server.post('/attempts', lostAttempt({ jobId }))).status
    ).toBe(201);
  });

  it('takes a new id, and no other attempt, if the named job is there', async () => {
    const { id: jobId } = await addJob({ assignedUserId: colleague.id });
    const [item] = [await addLost({ jobId }), await addLost({ jobId })];
    expect((await item.makeJob(jobInput({ id: jobId }))).body.message).toBe(
      'This job has already been made. File the attempt on it.'
    );
    const job = (await item.makeJob(jobInput())).body;
    expect(job.id).not.toBe(jobId);
    expect(job.attemptCount).toBe(1);
  });

  it('gives the same job again after a lost reply', async () => {
    const item = await addLost();
    const [first, second] = [
      await item.makeJob(jobInput()),
      await item.makeJob(jobInput()),
    ];
    expect([first.status, second.status]).toEqual([201, 200]);
    expect(second.body).toEqual(first.body);
  });

  it('makes one job when two coordinators start from two of its attempts', async () => {
    const jobId = randomUUID();
    const items = [await addLost({ jobId }), await addLost({ jobId })];
    const replies = await Promise.all([
      items[0].makeJob(jobInput()),
      items[1].makeJob(jobInput(), colleague),
    ]);
    const [made, refused] = replies.sort((a, b) => a.status - b.status);
    expect([made.status, refused.status]).toEqual([201, 409]);
    expect(refused.body.message).toMatch(/has already filed this attempt/);
    expect(await historyOf(made.body)).toHaveLength(2);
  });

  it.each([
    ['clientId', {}, { clientId: randomUUID() }],
    ['attempt.lat', { lat: 91 }, {}],
  ])('changes nothing if %s is wrong', async (field, attempt, job) => {
    const item = await addLost(attempt);
    expect(
      Object.keys((await item.makeJob(jobInput(job))).body.fields)
    ).toEqual([field]);
    const { status, lostJob } = await item.read();
    expect([status, lostJob.id]).toEqual(['waiting', expect.any(String)]);
  });
});

it('lists the named job first, and then those that share most with the snapshot', async () => {
  const facts = {
    caseNumber: '77-X-9',
    recipientName: 'Ana Núñez',
    addressLine: '5 Elm St',
  };
  const named = await addJob({ assignedUserId: colleague.id });
  const whole = await addJob({ ...facts, recipientName: 'ANA NUNEZ' });
  const two = await addJob({ ...facts, caseNumber: 'Other' });
  const one = await addJob({ addressLine: '5 Elm St.' });
  await addJob({
    addressLine: '5 Elm St',
    city: 'Katy',
    recipientName: 'Ana Núñez Ruiz',
  });

  const { path } = await addLost({
    jobId: named.id,
    basis: { ...BASIS, ...facts },
  });
  const { items } = (await office.get(`${path}/matches`)).body;
  expect(items).toEqual([named, whole, two, one]);
});
