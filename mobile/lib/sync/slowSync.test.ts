import { expect, it } from 'vitest';

import { aJob } from '@/testing/fixtures';
import { signedInPhone } from '@/testing/testPhone';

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
