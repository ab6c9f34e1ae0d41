import { beforeEach, describe, expect, it, vi } from 'vitest';

import { fakeCoordinator } from '@/lib/api/testing/fakeCoordinator';
import { GATHER_MS } from '@/lib/sync/jobRefresher';
import { OTHER_SERVER, SERVER, aJob, anAwaitedProof } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';
import { reopenOffline } from '@/testing/releasedStorage';
import { settle, signedInPhone } from '@/testing/testPhone';

const job = aJob();
const proof = anAwaitedProof(job);
const onAnotherPhone = anAwaitedProof(aJob(), { reason: 'outdated' });
let phone, office;

beforeEach(async () => {
  phone = await signedInPhone({ jobs: [job] });
  office = fakeCoordinator(phone.backend.data);
});

const awaited = () => phone.userStore.awaitedProofs.view.get();
const refresh = () => phone.session.synchronizer.refreshJobs();
const serve = (served = job) =>
  phone.saveAttempt(served, { outcome: 'posted' });
const officeAwaits = (...proofs) =>
  phone.backend.data.awaitedProofs.set(SERVER.id, proofs);

describe('the downloaded list', () => {
  beforeEach(async () => {
    officeAwaits(onAnotherPhone);
    await refresh();
  });

  it('opens offline after a restart, also for a job that is not on the phone', async () => {
    await phone.setOffline();
    await reopenOffline(phone);
    expect(awaited()).toEqual([onAnotherPhone]);
  });

  it('is not shown to the next user, and is erased by a sign-out', async () => {
    await phone.auth.signOut();
    await phone.signIn(OTHER_SERVER);
    expect(awaited()).toEqual([]);
    expect([...phone.device.keyValue.values.values()].join()).not.toContain(
      onAnotherPhone.jobId
    );
  });

  it('outlasts an unchanged login sync, which is three requests', async () => {
    await phone.relaunch();
    phone.backend.requests.length = 0;
    await phone.signIn();
    expect(phone.backend.requests).toEqual([
      'POST /auth/login',
      'GET /jobs',
      'GET /rules',
    ]);
    expect(awaited()).toEqual([onAnotherPhone]);
  });

  it('tells no screen of a change to something else', async () => {
    const onChange = vi.fn();
    phone.userStore.awaitedProofs.view.subscribe(onChange);
    await phone.saveAttempt(job);
    await refresh();
    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('a service', () => {
  it('awaits its proof from its receipt on, also after a restart with no signal', async () => {
    await phone.setOffline();
    await serve();
    expect(awaited()).toEqual([]);
    await phone.setOffline(false);
    expect(phone.backend.requests).not.toContain('GET /jobs');
    expect(awaited()).toEqual([proof]);
    await phone.setOffline();
    await reopenOffline(phone);
    expect(awaited()).toEqual([proof]);
  });

  it('is listed once when the download has it, and not at all once it is signed', async () => {
    await serve();
    officeAwaits(proof);
    await refresh();
    expect(awaited()).toEqual([proof]);
    officeAwaits();
    await refresh();
    expect(awaited()).toEqual([]);
  });

  it('stays signed on a job since reassigned, which an unsent attempt keeps on the phone', async () => {
    await serve();
    await phone.setOffline();
    await phone.saveAttempt(job);
    const [, unsent] = phone.outbox.snapshot().attempts;
    phone.outbox.holdForQuestion(unsent.id);
    await office.updateJob(job.id, { assignedUserId: OTHER_SERVER.id });
    await phone.setOffline(false);
    await refresh();
    expect(phone.userStore.jobs.find(job.id)).toMatchObject({
      status: 'served',
      isNoLongerAssigned: true,
    });
    expect(awaited()).toEqual([]);
  });

  it('needs no proof once it is void, even if the next download fails', async () => {
    const { id } = await serve();
    officeAwaits(proof);
    await refresh();
    phone.intercept('/jobs', () => Promise.reject(new Error('Lost')));
    await phone.session.amendAttempt(id, {
      id: testId(),
      kind: 'void',
      reason: 'Wrong door',
    });
    await settle();
    expect(awaited()).toEqual([]);
  });

  it('needs no proof on a cancelled job', async () => {
    await office.setJobStatus(job.id, { status: 'cancelled' });
    await serve();
    expect(awaited()).toEqual([]);
  });

  it('awaits nothing with a backend that makes no proofs', async () => {
    phone.intercept('/jobs', async (send) => {
      const reply = await send();
      return { ...reply, body: { items: reply.body.items } };
    });
    await office.updateJob(job.id, { instructions: 'Gate code 12' });
    await refresh();
    await serve();
    expect(phone.userStore.jobs.find(job.id).status).toBe('served');
    expect(awaited()).toEqual([]);
  });
});

it('does not take a visit to a job that is already served for a service', async () => {
  phone.backend.data.putJob({ ...job, status: 'served', version: 2 });
  await refresh();
  await phone.saveAttempt(job);
  expect(phone.userStore.jobs.find(job.id).status).toBe('served');
  expect(awaited()).toEqual([]);
});

it('asks once after 20 uploads, and lists them meanwhile, newest first', async () => {
  const jobs = Array.from({ length: 20 }, () => aJob());
  phone = await signedInPhone({ jobs });
  await phone.setOffline();
  for (const it of jobs) await serve(it);
  await phone.setOffline(false);
  const proofs = jobs.map((it) => anAwaitedProof(it)).reverse();
  expect(awaited()).toEqual(proofs);
  officeAwaits(...proofs, onAnotherPhone);
  await phone.clock.advance(10 * GATHER_MS);
  expect(awaited()).toHaveLength(21);
  expect(
    phone.backend.requests.filter((it) => it === 'GET /jobs')
  ).toHaveLength(1);
});
