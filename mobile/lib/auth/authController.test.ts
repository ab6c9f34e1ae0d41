import { beforeEach, describe, expect, it, vi } from 'vitest';

import { formerUserKey } from '@/lib/storage/storageNames';
import {
  OTHER_SERVER,
  PASSWORD,
  SERVER,
  aDraft,
  aJob,
  aRule,
} from '@/testing/fixtures';
import { settle, signedInPhone, startPhone } from '@/testing/testPhone';

import { hashPassword } from './hashPassword';

const HOUR = 3_600_000;
const job = aJob();
const CAN_SKIP = { blocker: null };
let phone, backend;

beforeEach(async () => {
  phone = await signedInPhone({ jobs: [job], rules: [aRule()] });
  ({ backend } = phone);
});

const answerAll = (status, body) =>
  vi.spyOn(backend, 'send').mockResolvedValue({ status, body, etag: null });
const jobs = () => phone.userStore.jobs.view.get();
const waitingFor = ({ id, email }, count) => ({ id, email, count });
const everythingStored = () =>
  [phone.device.keyValue, phone.device.secrets]
    .flatMap(({ values }) => [...values.values()])
    .join();

describe('the skip dialog', () => {
  beforeEach(() => phone.relaunch());

  it.each([
    ['a refused connection', () => (backend.isUnreachable = true)],
    ['a 5xx', () => (backend.isFailing = true)],
    ["a portal's HTML", () => answerAll(200, '<html></html>')],
    ['airplane mode', () => phone.setOffline()],
  ])('opens on %s, and Skip opens the cached jobs', async (_, fail) => {
    await fail();
    await phone.signIn({ email: ' Dana@Example.com ' });
    expect(phone.state).toMatchObject({
      phase: 'signedOut',
      skipDialog: CAN_SKIP,
    });
    await phone.auth.skipSync();
    expect(phone.state).toMatchObject({ phase: 'ready', skipDialog: null });
    expect(jobs()).toEqual([job]);
    expect(phone.userStore.settings.get().offlineMode).toBe(true);
  });

  it('opens after 15 seconds of silence, and Retry signs in', async () => {
    backend.delayMs = HOUR;
    void phone.auth.continueSession();
    await phone.clock.advance(14_999);
    expect(phone.state).toMatchObject({ isSigningIn: true, skipDialog: null });
    await phone.clock.advance(1);
    expect(phone.state.skipDialog).toEqual(CAN_SKIP);
    backend.delayMs = 0;
    await phone.auth.retrySignIn();
    expect(phone.state.phase).toBe('ready');
  });

  it.each([
    ['otherEmail', () => phone.signIn(OTHER_SERVER)],
    ['wrongPassword', () => phone.signIn(SERVER, 'a guess')],
    [
      'noSession',
      async () => {
        // A reinstall on iOS leaves the secure store behind.
        phone.device.keyValue.values.clear();
        await phone.relaunch();
        await phone.signIn();
      },
    ],
  ])('cannot be skipped for %s', async (blocker, signIn) => {
    await phone.setOffline();
    await signIn();
    await phone.auth.skipSync();
    expect(phone.state).toMatchObject({
      phase: 'signedOut',
      skipDialog: { blocker },
    });
    phone.auth.editCredentials();
    expect(phone.state.skipDialog).toBeNull();
  });

  it.each([
    ['signedOut', () => phone.auth.signOut()],
    ['expired', () => backend.data.endSessions(SERVER.id)],
    ['deactivated', () => backend.data.putUser({ ...SERVER, active: false })],
  ])(
    'says %s to that user alone, also after a relaunch',
    async (blocker, end) => {
      await phone.signIn();
      await end();
      await phone.session.synchronizer.run();
      await phone.setOffline();
      await phone.relaunch();
      await phone.signIn();
      expect(phone.state.skipDialog).toEqual({ blocker });
      await phone.signIn(OTHER_SERVER);
      expect(phone.state.skipDialog).toEqual({ blocker: 'otherEmail' });
    }
  );

  it('stays shut for a wrong password or too many tries', async () => {
    await phone.signIn(SERVER, 'a guess');
    expect(phone.state).toMatchObject({
      skipDialog: null,
      signInError: { cause: 'wrongCredentials' },
    });
    answerAll(429, { code: 'tooManyLogins', message: 'Wait' });
    await phone.signIn();
    expect(phone.state).toMatchObject({
      skipDialog: null,
      signInError: { cause: 'tooManyLogins' },
    });
  });
});

it('offers Continue for 12 hours after the last use, and not after Lock', async () => {
  for (const [hours, user] of [
    [11, SERVER],
    [11, SERVER],
    [12, null],
  ]) {
    await phone.clock.advance(hours * HOUR);
    await phone.relaunch();
    expect(phone.state).toMatchObject({
      continueAs: user,
      lastEmail: SERVER.email,
    });
    await phone.auth.continueSession();
    expect(phone.state.user).toEqual(user);
  }
  await phone.signIn();
  await phone.auth.lock();
  await phone.relaunch();
  expect(phone.state.continueAs).toBeNull();
  await phone.setOffline();
  await phone.signIn();
  expect(phone.state.skipDialog).toEqual(CAN_SKIP);
});

describe('with work on the phone', () => {
  let form, draft;
  beforeEach(async () => {
    await phone.setOffline();
    form = await phone.saveAttempt(job);
    draft = aDraft(job);
    await phone.outbox.keepDraft(draft);
  });

  it('a second user sees and sends none of it, and it waits for its owner', async () => {
    await phone.auth.signOut();
    expect(phone.device.secrets.values.size).toBe(0);
    expect([...phone.device.keyValue.values.keys()].join()).not.toContain(
      'downloads'
    );
    await phone.setOffline(false);
    await phone.signIn(OTHER_SERVER);
    expect(phone.outbox.snapshot()).toMatchObject({ attempts: [], drafts: [] });
    expect(jobs()).toEqual([]);
    expect(backend.data.attempts.size).toBe(0);

    await phone.auth.lock();
    await phone.signIn();
    expect([...backend.data.attempts.keys()]).toEqual([form.id]);
    expect(phone.outbox.snapshot().drafts).toEqual([draft]);
  });

  it.each(['lock', 'signOut'])(
    'Sign-in counts what waits after %s, and at the next launch',
    async (leave) => {
      await phone.auth[leave]();
      expect(phone.state.waiting).toEqual([waitingFor(SERVER, 1)]);
      await phone.relaunch();
      expect(phone.state.waiting).toEqual([waitingFor(SERVER, 1)]);

      await phone.setOffline(false);
      await phone.signIn();
      await phone.auth[leave]();
      expect(phone.state.waiting).toEqual([]);
    }
  );

  describe('once a second user has saved two attempts and signed out', () => {
    beforeEach(async () => {
      await phone.auth.signOut();
      await phone.setOffline(false);
      const theirs = backend.data.putJob(
        aJob({ assignedUserId: OTHER_SERVER.id })
      );
      await phone.signIn(OTHER_SERVER);
      await phone.setOffline();
      await phone.saveAttempt(theirs);
      await phone.saveAttempt(theirs);
      await phone.auth.signOut();
    });

    it('Sign-in names both, also at the next launch', async () => {
      const both = [waitingFor(OTHER_SERVER, 2), waitingFor(SERVER, 1)];
      expect(phone.state.waiting).toEqual(both);
      await phone.relaunch();
      expect(phone.state.waiting).toEqual(both);
    });

    it('Sign-in counts the first even if, as in older releases, no name was kept', async () => {
      phone.device.keyValue.values.delete(formerUserKey(SERVER.id));
      await phone.relaunch();
      expect(phone.state.waiting).toEqual([
        waitingFor(OTHER_SERVER, 2),
        waitingFor({ ...SERVER, email: null }, 1),
      ]);
    });

    it('Sign-in counts both from their recovery copies alone', async () => {
      phone.device.keyValue.values.clear();
      await phone.relaunch();
      expect(phone.state.waiting).toMatchObject([{ count: 1 }, { count: 2 }]);
    });
  });

  it('a deactivated user is told how much waits, and can no longer skip', async () => {
    backend.data.putUser({ ...SERVER, active: false });
    await phone.relaunch();
    await phone.setOffline(false);
    await phone.signIn();
    expect(phone.state.ending).toEqual({
      reason: 'deactivated',
      waitingCount: 1,
    });
    await phone.setOffline();
    await phone.signIn();
    expect(phone.state.skipDialog).toEqual({ blocker: 'deactivated' });
  });
});

describe('after a change to their own profile', () => {
  const renamed = { ...SERVER, name: 'Dana Cruz', email: 'cruz@example.com' };
  beforeEach(() => {
    phone.auth.updateOwnProfile(backend.data.putUser(renamed));
    phone.auth.updateOwnProfile(OTHER_SERVER);
  });

  it('a user is shown by it, and skips with the new email', async () => {
    expect(phone.state.user).toEqual(renamed);
    await phone.auth.lock();
    await phone.relaunch();
    expect(phone.state.lastEmail).toBe(renamed.email);
    await phone.setOffline();
    await phone.signIn(renamed);
    expect(phone.state.skipDialog).toEqual(CAN_SKIP);
  });

  it('a 401 still erases the token', async () => {
    backend.refusesTokens = true;
    await phone.session.synchronizer.run();
    await settle();
    expect(phone.state.lastEmail).toBe(renamed.email);
    expect(phone.device.secrets.values.size).toBe(0);
  });
});

it('ignores a 401 that answers an ended session', async () => {
  Object.assign(backend, { delayMs: 5000, refusesTokens: true });
  const late = phone.session.api.whoAmI().catch(({ kind }) => kind);
  Object.assign(backend, { delayMs: 0, refusesTokens: false });
  await phone.auth.lock();
  await phone.signIn(OTHER_SERVER);
  await phone.clock.advance(5000);
  expect(await late).toBe('unauthorized');
  expect(phone.state).toMatchObject({ phase: 'ready', user: OTHER_SERVER });
});

it('syncs while the verifier is made, and stores no password', async () => {
  phone = await startPhone({ jobs: [job] });
  const gate = {};
  phone.device.hashPassword = (...args) =>
    new Promise((open) => (gate.open = open)).then(() => hashPassword(...args));
  const signingIn = phone.signIn();
  await settle();
  expect(jobs()).toEqual([job]);
  gate.open();
  await signingIn;
  expect(everythingStored()).toMatch(/"hash":"[0-9a-f]{64}"/);
  expect(everythingStored()).not.toContain(PASSWORD);
  expect([...phone.device.keyValue.values.values()].join()).not.toContain(
    phone.session.token
  );
});
