import { beforeEach, describe, expect, it } from 'vitest';

import { isUnconfirmed } from '@/lib/api/apiError';
import { PASSWORD, SERVER, aJob } from '@/testing/fixtures';
import {
  loseReply,
  loseRequest,
  settle,
  signedInPhone,
} from '@/testing/testPhone';

const NEW_PASSWORD = 'a different password';
const job = aJob();
let phone, backend;

beforeEach(async () => {
  phone = await signedInPhone({ jobs: [job] });
  ({ backend } = phone);
});

const onChange = (intercept) => phone.intercept('/auth/password', intercept);
const change = (currentPassword = PASSWORD) =>
  phone.auth.passwordChanger
    .change({ currentPassword, newPassword: NEW_PASSWORD })
    .then(
      () => 'changed',
      (error) => (isUnconfirmed(error) ? 'unknown' : 'unchanged')
    );

/** Delivers the change, and holds its reply for a second. */
async function changeSlowly() {
  onChange(async (deliver) => {
    const reply = await deliver();
    await new Promise((done) => phone.clock.after(1000, done));
    return reply;
  });
  const changing = change();
  await settle();
  return () => phone.clock.advance(1000).then(() => changing);
}

/** The signal goes with the request, so that nothing can be asked afterwards. */
async function changeAsSignalGoes(fault, currentPassword) {
  const outage = onChange((deliver) =>
    fault(deliver).finally(() => phone.setOffline())
  );
  expect(await change(currentPassword)).toBe('unknown');
  outage.mockRestore();
}

async function passwordsThatSkip() {
  await phone.setOffline();
  await phone.relaunch();
  const taken = [];
  for (const password of [PASSWORD, NEW_PASSWORD]) {
    await phone.signIn(SERVER, password);
    if (phone.state.skipDialog.blocker === null) taken.push(password);
  }
  return taken;
}

async function expectSignedInWith(password) {
  expect(await phone.session.synchronizer.run()).toBeNull();
  expect(phone.state.phase).toBe('ready');
  expect(phone.auth.passwordChanger.confirmedCount.get()).toBe(
    password === NEW_PASSWORD ? 1 : 0
  );
  expect(await passwordsThatSkip()).toEqual([password]);
  await phone.setOffline(false);
  await phone.auth.continueSession();
  expect(phone.state.phase).toBe('ready');
}

it('renews the token and the verifier with the password', async () => {
  const finish = await changeSlowly();
  // This upload carries the token that has just ended.
  const form = await phone.saveAttempt(job);
  expect(await finish()).toBe('changed');
  expect(phone.attempt(form.id).syncState).toBe('synced');
  await expectSignedInWith(NEW_PASSWORD);
});

it.each([
  ['reply', loseReply, 'changed', NEW_PASSWORD],
  ['request', loseRequest, 'unchanged', PASSWORD],
])(
  'finds out what happened when the %s is lost',
  async (_, fault, outcome, password) => {
    onChange(fault);
    expect(await change()).toBe(outcome);
    await expectSignedInWith(password);
  }
);

it('leaves no doubt when the backend is down, or the password is wrong', async () => {
  backend.isUnreachable = true;
  expect(await change()).toBe('unchanged');
  backend.isUnreachable = false;
  expect(await change('a guess')).toBe('unchanged');
  await expectSignedInWith(PASSWORD);
});

it('follows a request that arrives after it was given up', async () => {
  let arrive;
  onChange((deliver) => {
    arrive = deliver;
    return loseRequest();
  });
  await change();
  await arrive();
  await expectSignedInWith(NEW_PASSWORD);
});

describe('when the outcome cannot be known', () => {
  it.each([
    ['reply', loseReply, NEW_PASSWORD],
    ['request', loseRequest, PASSWORD],
  ])('a lost %s is settled on the reconnect', async (_, fault, password) => {
    await changeAsSignalGoes(fault);
    expect(await change()).toBe('unknown');
    await phone.setOffline(false);
    await expectSignedInWith(password);
  });

  it.each([
    ['reply', loseReply],
    ['request', loseRequest],
  ])('a second Save succeeds after a lost %s', async (_, fault) => {
    await changeAsSignalGoes(fault);
    await settle();
    backend.isUnreachable = false;
    expect(await change()).toBe('changed');
    await phone.setOffline(false);
    await expectSignedInWith(NEW_PASSWORD);
  });

  it('Skip takes both passwords until the backend says which', async () => {
    await changeAsSignalGoes(loseReply);
    await phone.auth.lock();
    expect(await passwordsThatSkip()).toEqual([PASSWORD, NEW_PASSWORD]);
    await phone.auth.skipSync();
    await phone.setOffline(false);
    await phone.session.synchronizer.run();
    expect(phone.state.ending).toEqual({ reason: 'newPassword' });

    await phone.signIn(SERVER, NEW_PASSWORD);
    expect(await passwordsThatSkip()).toEqual([NEW_PASSWORD]);
  });

  it('Skip takes no new password from someone who lacks the old', async () => {
    await changeAsSignalGoes(loseRequest, 'a guess');
    expect(await passwordsThatSkip()).toEqual([PASSWORD]);
  });
});

it('keeps the new password, and stays locked, after Lock during the change', async () => {
  const finish = await changeSlowly();
  await phone.auth.lock();
  await finish();
  expect(await passwordsThatSkip()).toEqual([NEW_PASSWORD]);
  expect(phone.state.continueAs).toBeNull();
});

it('leaves no token anywhere after Sign out during the change', async () => {
  const finish = await changeSlowly();
  await phone.auth.signOut();
  await finish();
  expect(backend.data.tokens.size).toBe(0);
  expect(phone.device.secrets.values.size).toBe(0);
});
