import { beforeEach, describe, expect, it, vi } from 'vitest';

import { fakeCoordinator } from '@/lib/api/testing/fakeCoordinator';
import { SERVER, aJob, aRule } from '@/testing/fixtures';
import { answering, signedInPhone, startPhone } from '@/testing/testPhone';

import { hasRulesWaiting } from './downloads';
import { GATHER_MS } from './jobRefresher';

const MINUTE = 60_000;
const [job, second] = [aJob(), aJob()];
const rule = aRule();
let phone, backend, office;

beforeEach(async () => {
  phone = await signedInPhone({ jobs: [job, second], rules: [rule] });
  ({ backend } = phone);
  office = fakeCoordinator(backend.data);
});

const jobs = () => phone.userStore.jobs.view.get();
const caseload = () => phone.userStore.caseload.get();
const sync = () => phone.session.synchronizer.run();
const cancel = () => office.setJobStatus(job.id, { status: 'cancelled' });
const setActive = (isActive) => phone.device.appActivity.setActive(isActive);
const refreshCount = () =>
  backend.requests.filter((request) => request === 'GET /jobs').length;

function refresh() {
  phone.session.refresher.request();
  return phone.clock.advance(GATHER_MS);
}

const changeReplies = (change) =>
  phone.intercept(null, async (send) => change(await send()));

describe('when it happens', () => {
  it.each([
    ['on foreground', () => setActive(true)],
    [
      'on reconnect',
      () => phone.setOffline().then(() => phone.setOffline(false)),
    ],
    ['after an upload', () => phone.saveAttempt(second)],
  ])('%s', async (_, trigger) => {
    await cancel();
    await trigger();
    await phone.clock.advance(GATHER_MS);
    expect(jobs()[0].status).toBe('cancelled');
    expect(refreshCount()).toBe(1);
  });

  it('each minute, also after one has failed', async () => {
    backend.isUnreachable = true;
    await phone.clock.advance(3 * MINUTE - 1);
    expect(refreshCount()).toBe(2);
    backend.isUnreachable = false;
    await cancel();
    await phone.clock.advance(1);
    expect(jobs()[0].status).toBe('cancelled');
  });

  it.each([
    ['in the background', () => setActive(false)],
    ['offline', () => phone.setOffline()],
    ['locked', () => phone.auth.lock()],
    ['signed out', () => phone.auth.signOut()],
  ])('never %s', async (_, leave) => {
    phone.session.refresher.request();
    await leave();
    await phone.clock.advance(5 * MINUTE);
    await refresh();
    expect(refreshCount()).toBe(0);
  });

  it('once for triggers that come together, and once more for those during it', async () => {
    backend.delayMs = 5000;
    setActive(true);
    await refresh();
    await cancel();
    await refresh();
    await refresh();
    expect(refreshCount()).toBe(1);
    await phone.clock.advance(30_000);
    expect(refreshCount()).toBe(2);
    expect(jobs()[0].status).toBe('cancelled');
  });

  it('not before the phone has any rules', async () => {
    phone = await startPhone({ jobs: [job], rules: [rule] });
    ({ backend } = phone);
    phone.intercept('/rules', answering(503));
    await phone.signIn();
    await phone.auth.skipSync();
    await refresh();
    expect([phone.state.phase, jobs()]).toEqual(['ready', []]);
  });
});

describe('what it leaves alone', () => {
  it('is one 304 when nothing has changed, and stores and redraws nothing', async () => {
    const statuses = [];
    changeReplies((reply) => (statuses.push(reply.status), reply));
    const write = vi.spyOn(phone.device.keyValue, 'set');
    const before = jobs();
    await refresh();
    expect(statuses).toEqual([304]);
    expect(write).not.toHaveBeenCalled();
    expect(jobs()).toBe(before);
  });

  it('shows no progress or failure, and is not the last sync', async () => {
    const onChange = vi.fn();
    phone.session.synchronizer.progress.subscribe(onChange);
    phone.userStore.settings.subscribe(onChange);
    await cancel();
    await refresh();
    backend.isFailing = true;
    await refresh();
    expect(refreshCount()).toBe(2);
    expect(onChange).not.toHaveBeenCalled();
    expect(phone.device.crashLog.errors).toEqual([]);
  });

  it('keeps the identity of a job when the one above it leaves', async () => {
    changeReplies(structuredClone);
    const [, before] = jobs();
    await office.deleteJob(job.id);
    await refresh();
    expect(jobs()).toHaveLength(1);
    expect(jobs()[0]).toBe(before);
  });
});

describe('beside a sync or a sign-out', () => {
  it('does not put an older list over a later sync', async () => {
    await office.updateJob(job.id, { instructions: 'Gate code 12' });
    backend.delayMs = 5000;
    await refresh();
    backend.delayMs = 0;
    await cancel();
    const syncing = sync();
    await phone.clock.advance(5000);
    expect(await syncing).toBeNull();
    expect(jobs()[0].status).toBe('cancelled');
  });

  it('is not undone by a sync that was waiting for its rules', async () => {
    await office.updateJob(job.id, { instructions: 'Gate code 12' });
    backend.delayMs = 5000;
    void sync();
    await phone.clock.advance(5000);
    backend.delayMs = 0;
    await cancel();
    await refresh();
    await phone.clock.advance(5000);
    expect(jobs()[0].status).toBe('cancelled');
  });

  it('stores nothing that arrives after a sign-out', async () => {
    await cancel();
    backend.delayMs = 5000;
    await refresh();
    await phone.auth.signOut();
    await phone.clock.advance(5000);
    expect(caseload()).toBeNull();
    expect((await phone.device.keyValue.keys()).join()).not.toContain(
      'caseload'
    );
  });
});

describe('rules', () => {
  const addRule = () => office.createRule({ minPhotos: 3 });

  it('wait for a sync, also for a new job and across a launch', async () => {
    expect(hasRulesWaiting(caseload())).toBe(false);
    await addRule();
    backend.data.putJob(aJob());
    await refresh();
    await phone.setOffline();
    await phone.relaunch();
    await phone.signIn();
    await phone.auth.skipSync();
    expect(jobs()).toHaveLength(3);
    expect(caseload().rules.items).toEqual([rule]);
    expect(hasRulesWaiting(caseload())).toBe(true);

    await phone.setOffline(false);
    await sync();
    expect(caseload().rules.items).toHaveLength(2);
    expect(hasRulesWaiting(caseload())).toBe(false);
  });

  it('are not said to wait because a proxy alters their ETag', async () => {
    changeReplies((reply) => ({ ...reply, etag: `${reply.etag}-gzip` }));
    await addRule();
    await sync();
    await refresh();
    expect(hasRulesWaiting(caseload())).toBe(false);
    await addRule();
    await refresh();
    expect(hasRulesWaiting(caseload())).toBe(true);
  });
});

it.each([
  ['a refresh', refresh],
  ['a sync', sync],
])('%s brings a new role, which an offline sign-in keeps', async (_, run) => {
  backend.data.putUser({ ...SERVER, role: 'coordinator' });
  await run();
  expect(phone.state.user.role).toBe('coordinator');
  await phone.setOffline();
  await phone.relaunch();
  await phone.signIn();
  await phone.auth.skipSync();
  expect(phone.state.user.role).toBe('coordinator');
});

it('works with a backend that sends only the jobs', async () => {
  changeReplies((reply) => ({ ...reply, body: { items: reply.body.items } }));
  await cancel();
  await refresh();
  expect(jobs()[0].status).toBe('cancelled');
  expect(phone.state.user).toEqual(SERVER);
  expect(hasRulesWaiting(caseload())).toBe(false);
});
