import { QueryObserver } from '@tanstack/react-query';

import { describe, expect, it, vi } from 'vitest';

import { COORDINATOR, PASSWORD, SERVER, aJob } from '@/testing/fixtures';
import { startBrowser } from '@/testing/testBrowser';
import { settle } from '@/testing/testPhone';

const HOUR = 60 * 60_000;
const NEW_PASSWORD = 'a brand new password';

const phasesOf = ({ tabs }) => tabs.map(({ state }) => state.phase);
const tokensOf = ({ tabs }) => [...new Set(tabs.map((it) => it.session.token))];
const liveTokens = ({ backend }) => [...backend.data.tokens.keys()];

async function threeTabs() {
  const jobs = [aJob({ assignedUserId: COORDINATOR.id })];
  const browser = startBrowser({ jobs });
  const [first, second, third] = await browser.openSignedIn(3);
  return { browser, first, second, third };
}

describe('opening a tab', () => {
  it('needs no password, waits for no sync, and downloads nothing anew', async () => {
    const job = aJob({ assignedUserId: COORDINATOR.id });
    const browser = startBrowser({ jobs: [job] });
    const [first] = await browser.openSignedIn(1);
    await first.session.synchronizer.setHistoryDownload(true);
    await settle();
    const second = await browser.open();
    const phases = new Set();
    second.auth.state.subscribe(() => phases.add(second.state.phase));
    const send = vi.spyOn(browser.backend, 'send');
    await second.continueSession();

    expect([...phases]).toEqual(['signedOut', 'ready']);
    expect(second.session.userStore.jobs.find(job.id)).toBeDefined();
    expect(
      send.mock.calls.map(([{ path }], at) => [
        path,
        send.mock.settledResults[at].value.status,
      ])
    ).toEqual([
      ['/auth/me', 200],
      ['/jobs', 304],
      ['/rules', 304],
    ]);
  });

  it('counts a day of work in a tab that never left the front', async () => {
    const browser = startBrowser();
    const [first, second] = await browser.openSignedIn(2);
    await first.show(false);
    await browser.clock.advance(13 * HOUR);
    expect((await browser.open()).state.continueAs).toEqual(COORDINATOR);

    await second.show(false);
    await browser.clock.advance(13 * HOUR);
    expect((await browser.open()).state.continueAs).toBeNull();
  });
});

describe('signing in', () => {
  it.each([0, 1])('in tab %i brings the other in, on one token', async (at) => {
    const browser = startBrowser();
    const tabs = [await browser.open(), await browser.open()];
    await tabs[at].signIn();
    expect(phasesOf(browser)).toEqual(['ready', 'ready']);
    expect(tokensOf(browser)).toEqual(liveTokens(browser));
    expect(browser.storedKeys('downloads/')).not.toEqual([]);
  });

  it.each([false, true])(
    'again leaves the other tabs working (news lost: %s)',
    async (isDeaf) => {
      const { browser, first, second } = await threeTabs();
      const { session } = first;
      first.isDeaf = isDeaf;
      await (await browser.open()).signIn();

      expect(await session.api.whoAmI()).toEqual(COORDINATOR);
      expect(await second.session.api.whoAmI()).toEqual(COORDINATOR);
      expect(first.auth.activeSession).toBe(session);
      expect(tokensOf(browser)).toEqual(liveTokens(browser));
    }
  );

  it('as another user ends the last one’s session and downloads everywhere', async () => {
    const { browser, first, second } = await threeTabs();
    const sessions = [first.session, second.session];
    await (await browser.open()).signIn(SERVER);

    expect(sessions.map((it) => it.hasEnded)).toEqual([true, true]);
    expect(first.state).toMatchObject({ phase: 'ready', user: SERVER });
    expect(browser.tabs.map((it) => it.mustWait)).toEqual([
      ...[false, true, true, true],
    ]);
    expect(browser.storedKeys(`downloads/${COORDINATOR.id}`)).toEqual([]);
    expect(liveTokens(browser)).toEqual([first.session.token]);
  });

  it('as two users at once never gives one the other’s token', async () => {
    const browser = startBrowser();
    const tabs = [await browser.open(), await browser.open()];
    const finishHashes = [];
    for (const [at, user] of [SERVER, COORDINATOR].entries()) {
      tabs[at].runtime.device.hashPassword = () =>
        new Promise((resolve) => finishHashes.push(() => resolve('hash')));
      void tabs[at].signIn(user);
      await settle();
    }
    const { token } = tabs[1].session;
    for (const finish of finishHashes) {
      finish();
      await settle();
    }

    expect((await browser.open()).auth.storedSignIn).toMatchObject({
      user: COORDINATOR,
      token,
    });
    expect(tokensOf({ tabs })).toEqual([token]);
  });
});

describe.each([
  ['a sign-out', (tab) => tab.auth.signOut(), 'otherTab'],
  ['a lock', (tab) => tab.auth.lock(), 'otherTab'],
  [
    'a 401',
    (tab, { backend }) => {
      backend.data.tokens.clear();
      return tab.session.api.whoAmI().catch(() => {});
    },
    'expired',
  ],
])('%s', (_, leave, reason) => {
  it.each([0, 1])(
    'in tab %i is followed at once, as is the return',
    async (at) => {
      const { browser, third } = await threeTabs();
      const { userStore } = third.session;
      await leave(browser.tabs[at], browser);
      await settle();
      expect(phasesOf(browser)).toEqual([
        'signedOut',
        'signedOut',
        'signedOut',
      ]);
      expect(third.state).toMatchObject({
        continueAs: null,
        ending: { reason },
      });

      await browser.tabs[1].signIn();
      expect(phasesOf(browser)).toEqual(['ready', 'ready', 'ready']);
      // Its unsaved office forms are kept by this.
      expect(third.session.userStore).toBe(userStore);
    }
  );

  it('is not undone by a tab that has missed it', async () => {
    const { browser, first, second } = await threeTabs();
    first.isDeaf = true;
    await leave(second, browser);
    await settle();
    const stored = () => [
      browser.disk.keyValue.values.get('session'),
      browser.disk.secrets.values.get('session'),
    ];
    const before = stored();
    await browser.clock.advance(1000);
    await first.show(false);

    expect(first.state.phase).toBe('signedOut');
    expect(stored()).toEqual(before);
  });

  it('is not undone by a Continue that was under way', async () => {
    const { browser, first } = await threeTabs();
    const late = await browser.open();
    const release = browser.holdReply('/auth/me');
    void late.auth.continueSession();
    await settle();
    await leave(first, browser);
    await settle();
    await release();

    expect(new Set(phasesOf(browser))).toEqual(new Set(['signedOut']));
    expect((await browser.open()).state.continueAs).toBeNull();
  });
});

it('lets no tab that has missed another user’s sign-in write the last user back', async () => {
  const { browser, first, second, third } = await threeTabs();
  for (const tab of [first, second, third]) tab.isDeaf = true;
  const fourth = await browser.open();
  await fourth.signIn(SERVER);
  first.auth.updateOwnProfile({ ...COORDINATOR, name: 'Lee T.' });
  await second.auth.lock();
  await third.auth.signOut();
  await settle();

  expect(fourth.state).toMatchObject({ phase: 'ready', user: SERVER });
  expect((await browser.open()).state.continueAs).toEqual(SERVER);
});

it('does not let an open skip dialog get past a lock in another tab', async () => {
  const { browser, first } = await threeTabs();
  await browser.setOffline();
  const tabs = [await browser.open(), await browser.open()];
  for (const tab of tabs) await tab.continueSession();
  tabs[1].isDeaf = true;
  await first.auth.lock();
  await settle();
  expect(tabs[0].state.skipDialog).toBeNull();

  await tabs[1].auth.skipSync();
  expect(tabs[1].state).toMatchObject({ phase: 'signedOut', continueAs: null });
});

it('erases the downloads of a sign-out that a frozen owner never saw', async () => {
  const { browser, first, second, third } = await threeTabs();
  await third.close();
  first.freeze();
  await browser.setOffline();
  await second.auth.signOut();
  await second.close();
  await first.close();
  await browser.setOffline(false);
  await browser.open();

  expect(browser.storedKeys('downloads/')).toEqual([]);
  expect(liveTokens(browser)).toEqual([]);
});

it('keeps every tab in through a change of password, even one refused meanwhile', async () => {
  const { browser, first, second } = await threeTabs();
  const release = browser.holdReply('/auth/password');
  const changing = second.auth.passwordChanger.change({
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
  });
  await settle();
  const crossing = first.session.api.whoAmI();
  const fourth = await browser.open();
  const continuing = fourth.continueSession();
  await settle();
  await release();
  await Promise.all([changing, continuing]);

  expect(await crossing).toEqual(COORDINATOR);
  expect(phasesOf(browser)).toEqual(['ready', 'ready', 'ready', 'ready']);
  expect(tokensOf(browser)).toEqual(liveTokens(browser));
});

it('shows a new role in every tab as soon as one learns of it', async () => {
  const { browser, second } = await threeTabs();
  browser.backend.data.users.set(COORDINATOR.id, {
    ...COORDINATOR,
    role: 'server',
  });
  await second.session.synchronizer.refreshJobs();
  await settle();

  expect(browser.tabs.map((it) => [it.state.user.role, it.mustWait])).toEqual([
    ['server', false],
    ['server', true],
    ['server', true],
  ]);
});

it('fetches what a window shows again when it gets the focus', async () => {
  const { second } = await threeTabs();
  const queryFn = vi.fn(async () => 'rows');
  const { queryClient } = second.session.userStore;
  const list = new QueryObserver(queryClient, { queryKey: ['list'], queryFn });
  const unsubscribe = list.subscribe(() => {});
  await settle();
  second.emit('focus');
  await settle();
  unsubscribe();
  expect(queryFn).toHaveBeenCalledTimes(2);
});
