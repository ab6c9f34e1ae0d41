import { beforeEach, describe, expect, it } from 'vitest';

import { OTHER_SERVER, aJob } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

const job = aJob();
let phone, backend;

beforeEach(async () => {
  phone = await signedInPhone({ jobs: [job] });
  ({ backend } = phone);
});

const jobs = () => phone.userStore.jobs.view.get();
const refresh = () => phone.session.synchronizer.refreshJobs().then(settle);

describe('history, at a refresh,', () => {
  async function attemptByColleague() {
    const colleague = await signedInPhone({
      user: OTHER_SERVER,
      transport: backend,
    });
    backend.data.assignments.add(`${job.id} ${OTHER_SERVER.id}`);
    const { id } = await colleague.saveAttempt(job);
    backend.requests.length = 0;
    return id;
  }

  it('is not asked for while the setting is off', async () => {
    await attemptByColleague();
    await refresh();
    expect(jobs()[0].attemptCount).toBe(1);
    expect(backend.requests).toEqual(['GET /jobs']);
  });

  it("follows a colleague's attempt while it is on, but not the user's own", async () => {
    await phone.session.synchronizer.setHistoryDownload(true);
    await settle();
    backend.requests.length = 0;
    await phone.saveAttempt(job);
    await refresh();
    expect(backend.requests).not.toContain('GET /attempts');

    const id = await attemptByColleague();
    await refresh();
    expect(phone.userStore.history.get().items[0].id).toBe(id);
  });
});

it('says that a history is too large to store, and finishes the sync', async () => {
  const { synchronizer } = phone.session;
  const { attempts } = backend.data;
  const { id } = await phone.saveAttempt(job);
  await synchronizer.setHistoryDownload(true);
  await settle();
  const attempt = attempts.get(id);

  attempts.set(id, { ...attempt, notes: 'x'.repeat(20_000_000) });
  backend.data.putJob(aJob());
  expect(await synchronizer.run()).toBeNull();
  expect(synchronizer.history.isTooLarge.get()).toBe(true);
  expect(jobs()).toHaveLength(2);
  expect(synchronizer.progress.get().steps.at(-1)).toMatchObject({
    name: 'history',
    status: 'failed',
  });
  expect(phone.userStore.history.get()).toBeNull();
  expect((await phone.device.keyValue.keys()).join()).not.toContain('history');

  attempts.set(id, attempt);
  await synchronizer.run();
  expect(synchronizer.history.isTooLarge.get()).toBe(false);
  expect(phone.userStore.history.get().items).toEqual([attempt]);
});
