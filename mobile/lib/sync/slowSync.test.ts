import { expect, it } from 'vitest';

import { aJob } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

const job = aJob();

const stepsOf = ({ session }) =>
  session.synchronizer.progress
    .get()
    .steps.map(({ name, status, count }) => `${name} ${status} ${count}`);

it('downloads after 15 seconds while a stalled photo goes on', async () => {
  const phone = await signedInPhone({ jobs: [job] });
  const { backend, clock } = phone;
  await phone.setOffline();
  const { id } = await phone.saveAttempt(job);
  await phone.relaunch();
  await phone.setOffline(false);
  backend.data.putJob(aJob());
  phone.intercept('/photos', (send) =>
    new Promise((resolve) => clock.after(40_000, resolve)).then(() => send())
  );

  void phone.signIn();
  await clock.advance(14_999);
  expect(phone.state.phase).toBe('loginSync');
  expect(stepsOf(phone)).toContain('jobs waiting 0');
  await clock.advance(1);
  expect(phone.state).toMatchObject({ phase: 'ready', skipDialog: null });
  expect(stepsOf(phone)).toEqual([
    'uploads running 0',
    'jobs done 2',
    'rules done 0',
  ]);

  await clock.advance(25_000);
  expect(stepsOf(phone)).toContain('uploads done 1');
  expect(phone.attempt(id).syncState).toBe('synced');
});

it('says that a history is too large to store, and finishes the sync', async () => {
  const phone = await signedInPhone({ jobs: [job] });
  const { synchronizer } = phone.session;
  const { attempts } = phone.backend.data;
  const { id } = await phone.saveAttempt(job);
  await synchronizer.setHistoryDownload(true);
  await settle();
  const attempt = attempts.get(id);

  attempts.set(id, { ...attempt, notes: 'x'.repeat(20_000_000) });
  phone.backend.data.putJob(aJob());
  expect(await synchronizer.run()).toBeNull();
  expect(synchronizer.history.isTooLarge.get()).toBe(true);
  expect(stepsOf(phone).slice(1)).toEqual([
    'jobs done 2',
    'rules done 0',
    'history failed 0',
  ]);
  expect(phone.userStore.history.get()).toBeNull();
  expect((await phone.device.keyValue.keys()).join()).not.toContain('history');

  attempts.set(id, attempt);
  await synchronizer.run();
  expect(synchronizer.history.isTooLarge.get()).toBe(false);
  expect(phone.userStore.history.get().items).toEqual([attempt]);
});
