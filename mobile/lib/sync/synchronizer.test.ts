import { beforeEach, describe, expect, it, vi } from 'vitest';

import { OTHER_SERVER, aDraft, aJob, aRule } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

const job = aJob();
const rule = aRule();
let phone, backend;

beforeEach(async () => {
  phone = await signedInPhone({ jobs: [job], rules: [rule] });
  ({ backend } = phone);
});

const jobs = () => phone.userStore.jobs.view.get();
const rules = () => phone.userStore.caseload.get().rules.items;
/** Leaves out the user's own sent attempts, which are kept against a restore. */
const stored = () =>
  [...phone.device.keyValue.values]
    .filter(([key]) => !key.startsWith('sent/'))
    .map(([, text]) => text)
    .join();
const steps = () =>
  phone.session.synchronizer.progress
    .get()
    .steps.map(({ name, status, count }) => `${name} ${status} ${count}`);

async function sync() {
  const failure = await phone.session.synchronizer.run();
  await settle();
  return failure;
}

function failOn(path) {
  const send = backend.send.bind(backend);
  return vi
    .spyOn(backend, 'send')
    .mockImplementation((request) =>
      request.path === path ? Promise.reject(new Error('Reset')) : send(request)
    );
}

async function reopenOffline() {
  await phone.setOffline();
  await phone.relaunch();
  await phone.signIn();
  await phone.auth.skipSync();
}

it('is the sign-in and two requests when nothing is queued', async () => {
  await phone.relaunch();
  const write = vi.spyOn(phone.device.keyValue, 'set');
  await phone.signIn();
  expect(backend.requests).toEqual([
    'POST /auth/login',
    'GET /jobs',
    'GET /rules',
  ]);
  expect(steps()).toEqual(['uploads done 0', 'jobs done 1', 'rules done 1']);
  expect(write.mock.calls.join()).not.toContain('caseload');
});

it('starts no step before the one above it has ended', async () => {
  failOn('/jobs');
  await sync();
  expect(steps()).toEqual([
    'uploads done 0',
    'jobs failed 0',
    'rules waiting 0',
  ]);
});

it('uploads first, and downloads even if that fails', async () => {
  await phone.setOffline();
  await phone.saveAttempt(job);
  await phone.relaunch();
  await phone.setOffline(false);
  failOn('/attempts');
  await phone.signIn();
  expect(backend.requests.slice(1)).toEqual([
    'GET /health',
    'POST /photos',
    'GET /jobs',
    'GET /rules',
  ]);
  expect(steps()).toEqual(['uploads failed 0', 'jobs done 1', 'rules done 1']);
  expect(phone.state.phase).toBe('ready');
});

it.each(['/jobs', '/rules'])(
  'keeps the old jobs and rules together, for weeks, when %s fails',
  async (path) => {
    const { lastSyncAt } = phone.userStore.settings.get();
    backend.data.putJob(aJob());
    backend.data.rules.set(rule.id, { ...rule, minPhotos: 3 });
    await phone.relaunch();
    const spy = failOn(path);
    await phone.signIn();
    expect(phone.state).toMatchObject({
      phase: 'loginSync',
      skipDialog: { blocker: null },
    });
    await phone.auth.skipSync();
    expect([jobs(), rules()]).toEqual([[job], [rule]]);

    phone.clock.wallOffset += 60 * 86_400_000;
    await reopenOffline();
    expect([jobs(), rules()]).toEqual([[job], [rule]]);
    expect(phone.userStore.settings.get()).toMatchObject({
      lastSyncAt,
      offlineMode: true,
    });

    spy.mockRestore();
    await phone.setOffline(false);
    await sync();
    expect([jobs().length, rules()[0].minPhotos]).toEqual([2, 3]);
    expect(phone.userStore.settings.get().offlineMode).toBe(false);
  }
);

it('reports a download that it could not store, and stores it next time', async () => {
  backend.data.putJob(aJob());
  vi.spyOn(phone.device.keyValue, 'set').mockRejectedValueOnce(
    new Error('Disk full')
  );
  expect(await sync()).toBe('storage');
  expect(await sync()).toBeNull();
  await reopenOffline();
  expect(jobs()).toHaveLength(2);
});

it('goes on after the user leaves it, and then fails without a dialog', async () => {
  await phone.relaunch();
  backend.delayMs = 1000;
  void phone.signIn();
  backend.delayMs = 60_000;
  await phone.clock.advance(2000);
  phone.auth.leaveSyncRunning();
  expect(phone.session.synchronizer.progress.get().isRunning).toBe(true);
  await phone.clock.advance(15_000);
  expect(phone.state).toMatchObject({ phase: 'ready', skipDialog: null });
  expect(phone.userStore.settings.get().offlineMode).toBe(true);
});

it('does not let a download from before an upload reopen a served job', async () => {
  backend.data.putJob({ ...job, instructions: 'Gate code 12' });
  backend.delayMs = 5000;
  const syncing = sync();
  await settle();
  backend.delayMs = 0;
  await phone.saveAttempt(job, { outcome: 'personal' });
  await phone.clock.advance(5000);
  await syncing;
  expect(jobs()).toMatchObject([
    { status: 'served', instructions: 'Gate code 12' },
  ]);
});

it('follows the higher version, even if the attempt count has not risen', async () => {
  const send = backend.send.bind(backend);
  vi.spyOn(backend, 'send').mockImplementation(async (request) => {
    const reply = await send(request);
    if (request.path === '/attempts') reply.body.job.attemptCount = 0;
    return reply;
  });
  await phone.saveAttempt(job, { outcome: 'personal' });
  expect(jobs()).toMatchObject([
    { status: 'served', attemptCount: 0, version: job.version + 1 },
  ]);
});

describe.each([
  [
    'reassigned',
    () => backend.data.putJob({ ...job, assignedUserId: OTHER_SERVER.id }),
  ],
  [
    'deleted',
    () => {
      backend.data.jobs.delete(job.id);
      backend.data.deletedJobs.set(job.id, job);
    },
  ],
])('a %s job', (_, takeAway) => {
  it('stays, through a sign-out too, until its draft is settled', async () => {
    const draft = aDraft(job);
    await phone.outbox.keepDraft(draft);
    takeAway();
    await phone.auth.signOut();
    await phone.signIn();
    expect(jobs()).toEqual([{ ...job, isNoLongerAssigned: true }]);
    await phone.outbox.discardDraft(draft.id);
    expect(jobs()).toEqual([]);
  });

  it('stays for a draft that replaces the first after a relaunch', async () => {
    const first = aDraft(job);
    await phone.outbox.keepDraft(first);
    takeAway();
    await sync();
    await reopenOffline();
    await phone.outbox.discardDraft(first.id);
    await phone.outbox.keepDraft(aDraft(job));
    expect(jobs()).toEqual([{ ...job, isNoLongerAssigned: true }]);
  });

  it('still counts an attempt that was synced since its download', async () => {
    await phone.saveAttempt(job);
    await phone.outbox.keepDraft(aDraft(job));
    takeAway();
    await sync();
    await reopenOffline();
    expect(jobs()).toMatchObject([
      { isNoLongerAssigned: true, attemptCount: 1 },
    ]);
  });

  it('takes an attempt from a form that was open, and then leaves', async () => {
    takeAway();
    await sync();
    await phone.setOffline();
    const { id } = await phone.saveAttempt(job);
    expect(jobs()).toMatchObject([{ isNoLongerAssigned: true }]);
    await phone.setOffline(false);
    expect(backend.data.attempts.has(id)).toBe(true);
    expect(jobs()).toEqual([]);
  });
});

it('stores history only while the setting is on', async () => {
  const { setHistoryDownload } = phone.session.synchronizer;
  const answers = [{ field: 'notes', value: 'Dog in the yard' }];
  const { id } = await phone.saveAttempt(job, { answers });
  await sync();
  expect(phone.attempt(id)).toMatchObject({
    syncState: 'synced',
    content: null,
  });
  expect(stored()).not.toContain('Dog');
  expect(backend.requests).not.toContain('GET /attempts');

  await setHistoryDownload(true);
  await settle();
  expect(stored()).toContain('Dog');
  backend.requests.length = 0;
  await sync();
  expect(backend.requests).toEqual([
    'GET /jobs',
    'GET /rules',
    'GET /attempts',
  ]);
  expect(steps().at(-1)).toBe('history done 1');

  await setHistoryDownload(false);
  expect(stored()).not.toContain('Dog');
});
