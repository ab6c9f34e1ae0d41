import { expect, it } from 'vitest';

import { aJob } from '@/testing/fixtures';
import { signedInPhone } from '@/testing/testPhone';

import { getRuntime } from './runtime';

it('gives every caller one runtime, which sends the queue with no screen', async () => {
  const job = aJob();
  const phone = await signedInPhone({ jobs: [job] });
  await phone.setOffline();
  const { id } = await phone.saveAttempt(job);
  phone.session.end();
  await phone.setOffline(false);

  const newProcess = { ...phone.device };
  const runtime = getRuntime(newProcess);
  expect(getRuntime(newProcess)).toBe(runtime);
  await runtime.started;
  await runtime.auth.continueSession();
  expect([...phone.backend.data.attempts.keys()]).toEqual([id]);
});
