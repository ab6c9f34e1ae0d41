import { beforeEach, expect, it } from 'vitest';

import { isUnconfirmed } from '@/lib/api/apiError';
import { COORDINATOR, SERVER } from '@/testing/fixtures';
import { loseReply, signedInPhone } from '@/testing/testPhone';

let phone;

beforeEach(async () => {
  phone = await signedInPhone({ user: COORDINATOR });
});

const onReset = (fault) => phone.intercept(`/users/${SERVER.id}`, fault);
const mayHaveReset = () =>
  phone.session.api
    .changeUser(SERVER.id, { password: 'a new password' })
    .catch(isUnconfirmed);
const answer = (status) => async () => ({ status, body: '', etag: null });

it.each([
  ['no reply', true, loseReply],
  ["a proxy's 504", true, answer(504)],
  ['a 429', false, answer(429)],
])('after %s, a change may have gone through: %s', async (_, may, fault) => {
  onReset(fault);
  expect(await mayHaveReset()).toBe(may);
});

it('knows that a change made offline did not go through, unless an earlier try may have', async () => {
  await phone.setOffline();
  expect(await mayHaveReset()).toBe(false);

  await phone.setOffline(false);
  onReset(loseReply);
  await mayHaveReset();
  await phone.setOffline();
  expect(await mayHaveReset()).toBe(true);
});
