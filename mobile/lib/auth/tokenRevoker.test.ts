import { beforeEach, describe, expect, it, vi } from 'vitest';

import { droppedTokenKey, idsIn } from '@/lib/storage/storageNames';
import { OTHER_SERVER, SERVER } from '@/testing/fixtures';
import {
  loseReply,
  loseRequest,
  settle,
  signedInPhone,
} from '@/testing/testPhone';

let phone, backend;

beforeEach(async () => {
  phone = await signedInPhone();
  ({ backend } = phone);
});

const validTokens = () => [...backend.data.tokens.keys()];
const notedHashes = () =>
  idsIn([...phone.device.keyValue.values.keys()], droppedTokenKey);
const portal = (body) => async () => ({ status: 200, body, etag: null });

it('ends the token at once when there is a connection', async () => {
  await phone.auth.signOut().then(settle);
  expect([validTokens(), notedHashes()]).toEqual([[], []]);
});

it('keeps no token after a sign-out made offline, and ends it on the reconnect', async () => {
  const { token } = phone.session;
  const { keyValue, secrets, files } = phone.device;
  await phone.setOffline();
  await phone.auth.signOut();
  const stored = [keyValue, secrets, files].flatMap((it) => [...it.values]);
  expect(stored.join()).not.toContain(token);
  expect(validTokens()).toEqual([token]);

  await phone.setOffline(false);
  expect([validTokens(), notedHashes()]).toEqual([[], []]);
});

it.each([
  ['a relaunch', () => phone.relaunch()],
  ['coming to the front', () => phone.device.appActivity.setActive(true)],
  ['a wait', () => phone.clock.advance(15_000)],
  ["someone else's sign-in", () => phone.signIn(OTHER_SERVER)],
])('ends it after %s, if the backend was down', async (_, act) => {
  const { token } = phone.session;
  backend.isUnreachable = true;
  await phone.auth.signOut().then(settle);
  backend.isUnreachable = false;
  await act();
  await settle();
  expect(validTokens()).not.toContain(token);
  expect(notedHashes()).toEqual([]);
});

it.each([
  ['a lost request', loseRequest],
  ['a lost reply', loseReply],
  ["a portal's page", portal('<html></html>')],
  ["a portal's JSON", portal({ ok: true })],
])('keeps asking about several sign-outs through %s', async (_, fault) => {
  const outage = phone.intercept('/auth/revoke', fault);
  await phone.auth.signOut();
  await phone.signIn(OTHER_SERVER);
  await phone.auth.signOut();
  await phone.clock.advance(3_600_000);
  expect(notedHashes()).toHaveLength(2);

  outage.mockRestore();
  await phone.clock.advance(15 * 60_000);
  expect([validTokens(), notedHashes()]).toEqual([[], []]);
});

it('signs out and ends the token though nothing can be stored', async () => {
  await phone.setOffline();
  vi.spyOn(phone.device.keyValue, 'set').mockRejectedValue(new Error('Full'));
  await phone.auth.signOut();
  await phone.setOffline(false);
  expect([phone.state.phase, validTokens()]).toEqual(['signedOut', []]);
});

describe.each([
  ['the same user', SERVER],
  ['another user', OTHER_SERVER],
])('when %s signs in over a cached session', (_, user) => {
  beforeEach(() => phone.auth.lock());

  it('its token ends, with no extra request', async () => {
    await phone.signIn(user);
    expect(validTokens()).toEqual([phone.session.token]);
    await phone.relaunch();
    expect(backend.requests).toEqual([
      'POST /auth/login',
      'GET /jobs',
      'GET /rules',
    ]);
  });

  it('its token ends though the login sync fails', async () => {
    phone.intercept('/jobs', loseRequest);
    await phone.signIn(user);
    expect(validTokens()).toEqual([phone.session.token]);
  });

  it('its token still serves Skip if the reply was lost', async () => {
    phone.intercept('/auth/login', loseReply);
    await phone.signIn(user);
    await phone.signIn(SERVER);
    await phone.auth.skipSync();
    expect(await phone.session.synchronizer.run()).toBeNull();
  });
});
