import fc from 'fast-check';
import { expect, it } from 'vitest';

import { COORDINATOR, SERVER, aDraft, aJob, bodyOf } from '@/testing/fixtures';
import { startBrowser } from '@/testing/testBrowser';
import { settle } from '@/testing/testPhone';

const ownJob = () => aJob({ assignedUserId: COORDINATOR.id });
const receivedIds = ({ backend }) => [...backend.data.attempts.keys()];

/** Any tab may write these. */
const SHARED = /^(session$|droppedToken\/|formerUser\/)/;
const strayWrites = ({ writes }) =>
  writes.filter(({ name, isByOwner }) => !isByOwner && !SHARED.test(name));

async function twoTabs() {
  const job = ownJob();
  const browser = startBrowser({ jobs: [job] });
  const [owner, other] = await browser.openSignedIn(2);
  return { browser, job, owner, other };
}

it('lets another tab see the unsent attempts, and neither change nor send them', async () => {
  const { browser, job, owner, other } = await twoTabs();
  await browser.setOffline();
  const { id } = await owner.saveAttempt(job);
  await settle();
  expect(other.session.userStore.unsentCount()).toBe(1);

  const form = aDraft(job);
  for (const change of [
    () => other.outbox.keepDraft(form),
    () => other.outbox.keepPhoto(form.id, 'camera:1'),
    () => other.outbox.save(form, bodyOf(form)),
    () => other.outbox.beginEdit(id),
    () => other.outbox.remove(id),
  ]) {
    await expect(change()).rejects.toThrow(/Another tab|locked/);
  }
  other.crashLog.errors.length = 0;
  owner.freeze();
  await browser.setOffline(false);
  await other.session.synchronizer.run();
  expect(receivedIds(browser)).toEqual([]);

  await owner.wake();
  expect(receivedIds(browser)).toEqual([id]);
  expect(other.session.userStore.unsentCount()).toBe(0);
  expect(strayWrites(browser)).toEqual([]);
  expect(other.crashLog.errors).toEqual([]);
});

it('has the owner send what has failed, when another tab syncs', async () => {
  const { browser, job, owner, other } = await twoTabs();
  await owner.show(false);
  browser.backend.isUnreachable = true;
  const { id } = await owner.saveAttempt(job);
  await browser.clock.advance(30 * 60_000);
  browser.backend.isUnreachable = false;
  await other.session.synchronizer.run();
  await settle();
  expect(receivedIds(browser)).toEqual([id]);
});

it('counts them in a hidden tab when it is next looked at', async () => {
  const { browser, job, owner, other } = await twoTabs();
  await other.show(false);
  await browser.setOffline();
  await owner.saveAttempt(job);
  await other.show();
  expect(other.session.userStore.unsentCount()).toBe(1);
});

it('takes over what is stored, not what it last saw, within the same session', async () => {
  const { browser, job, owner, other } = await twoTabs();
  const { session } = other;
  await browser.setOffline();
  const deleted = await owner.saveAttempt(job);
  await settle();
  other.isDeaf = true;
  const kept = await owner.saveAttempt(job);
  await owner.outbox.remove(deleted.id);
  const draft = aDraft(job);
  await owner.outbox.keepDraft(draft);
  await owner.session.synchronizer.setHistoryDownload(true);
  await owner.close();
  await browser.setOffline(false);

  expect(other.auth.activeSession).toBe(session);
  expect(other.ownsOutbox).toBe(true);
  expect(receivedIds(browser)).toEqual([kept.id]);
  expect(other.outbox.snapshot().drafts).toEqual([draft]);
  expect(session.userStore.settings.get().downloadAttemptHistory).toBe(true);
});

it('stores a job that the last owner never downloaded, before New Attempt opens', async () => {
  const { browser, owner, other } = await twoTabs();
  const job = ownJob();
  browser.backend.data.putJob(job);
  await other.session.synchronizer.refreshJobs();
  let found;
  other.auth.ownership.isOwner.subscribe(() => {
    found = other.session.userStore.jobs.find(job.id);
  });
  await owner.close();
  expect(found?.id).toBe(job.id);

  await other.close();
  await browser.setOffline();
  const next = await browser.open();
  await next.continueSession();
  await next.auth.skipSync();
  expect(next.session.userStore.jobs.find(job.id)).toBeDefined();
});

it('goes on uploading when the tab that takes over was still at Sign-in', async () => {
  const job = ownJob();
  const browser = startBrowser({ jobs: [job] });
  const [owner] = await browser.openSignedIn(1);
  browser.backend.isUnreachable = true;
  const { id } = await owner.saveAttempt(job);
  await browser.open();
  browser.backend.isUnreachable = false;
  await owner.close();
  expect(receivedIds(browser)).toEqual([id]);
});

it('sends on a reconnect, when Skip was pressed in another tab than the owner', async () => {
  const job = ownJob();
  const browser = startBrowser({ jobs: [job] });
  const [first] = await browser.openSignedIn(1);
  await browser.setOffline();
  const { id } = await first.saveAttempt(job);
  await first.close();
  const [, other] = [await browser.open(), await browser.open()];
  await other.continueSession();
  await other.auth.skipSync();
  await settle();
  await browser.setOffline(false);
  expect(receivedIds(browser)).toEqual([id]);
});

it('sends nothing after a sign-out that the next owner had missed', async () => {
  const { browser, job, owner, other } = await twoTabs();
  browser.backend.isUnreachable = true;
  await owner.saveAttempt(job);
  other.isDeaf = true;
  await owner.auth.signOut();
  browser.backend.isUnreachable = false;
  await owner.close();

  expect(receivedIds(browser)).toEqual([]);
  expect(other.state).toMatchObject({
    phase: 'signedOut',
    waiting: [{ email: COORDINATOR.email, count: 1 }],
  });
});

it('stays a reader until it can read the outbox, and tries again', async () => {
  const { browser, job, owner, other } = await twoTabs();
  browser.backend.isUnreachable = true;
  const { id } = await owner.saveAttempt(job);
  await settle();
  const { files } = browser.disk;
  const { list } = files;
  files.list = () => Promise.reject(new Error('Unreadable'));
  browser.backend.isUnreachable = false;
  await owner.close();
  expect(other.ownsOutbox).toBe(false);

  files.list = list;
  await browser.clock.advance(15_000);
  expect(other.ownsOutbox).toBe(true);
  expect(receivedIds(browser)).toEqual([id]);
});

it('has a server wait until the first tab closes', async () => {
  const browser = startBrowser();
  const [owner] = await browser.openSignedIn(1, SERVER);
  const other = await browser.open();
  expect(other.mustWait).toBe(true);
  expect(browser.backend.requests).toEqual([]);

  await owner.close();
  expect(other.mustWait).toBe(false);
  expect(other.state).toMatchObject({ phase: 'signedOut', continueAs: SERVER });
});

const ACTIONS = [
  ...['open', 'close', 'crashSoon', 'freeze', 'wake', 'hide', 'show'],
  ...['save', 'save', 'draft', 'offline', 'online', 'lock', 'signOut'],
  ...['signIn', 'signIn', 'sync'],
];

/** Nothing is awaited, since any tab may stop before it answers. */
function act(browser, job, [action, which, steps], kept) {
  const tab = browser.tabs[which % browser.tabs.length];
  if (action === 'open' || !tab) {
    return browser.open().then((opened) => void opened.continueSession());
  }
  if (action === 'close') return tab.close();
  if (action === 'wake') return tab.wake();
  if (action === 'offline') return browser.setOffline();
  if (action === 'online') return browser.setOffline(false);
  if (!tab.process.isRunning) return;
  const session = tab.auth.activeSession;
  const ifKept = (ids) => [({ id }) => ids.push(id), () => {}];
  const draft = aDraft(job);
  void {
    crashSoon: () => (tab.process.stepsToCrash = steps),
    freeze: tab.freeze,
    hide: () => tab.show(false),
    show: () => tab.show(),
    lock: tab.auth.lock,
    signOut: tab.auth.signOut,
    signIn: () => tab.signIn(),
    sync: () => session?.synchronizer.run(),
    save: () => session && tab.saveAttempt(job).then(...ifKept(kept.attempts)),
    draft: () =>
      session &&
      tab.outbox
        .keepDraft(draft)
        .then(() => draft)
        .then(...ifKept(kept.drafts)),
  }[action]();
}

it('loses and doubles nothing, however tabs come, go, crash and freeze', async () => {
  const events = fc.array(
    fc.tuple(
      fc.constantFrom(...ACTIONS),
      fc.nat(2),
      fc.integer({ min: 1, max: 40 })
    ),
    { minLength: 10, maxLength: 30 }
  );
  const property = fc.asyncProperty(events, async (list) => {
    const job = ownJob();
    const browser = startBrowser({ jobs: [job] });
    await browser.openSignedIn(3);
    const kept = { attempts: [], drafts: [] };
    for (const event of list) {
      await act(browser, job, event, kept);
      await settle();
    }

    await browser.setOffline(false);
    for (const tab of [...browser.tabs]) tab.process.stepsToCrash = Infinity;
    for (const tab of [...browser.tabs]) await tab.wake();
    await (await browser.open()).signIn();
    const [owner] = browser.tabs;
    await owner.session.synchronizer.run();

    const { attempts, photos, tokens } = browser.backend.data;
    expect(receivedIds(browser)).toEqual(expect.arrayContaining(kept.attempts));
    for (const { photoIds } of attempts.values()) {
      expect(photoIds.map((id) => photos.has(id))).toEqual([true]);
    }
    const drafts = owner.outbox.snapshot().drafts.map(({ id }) => id);
    expect(drafts).toEqual(expect.arrayContaining(kept.drafts));
    expect(drafts.length).toBeLessThan(2);
    expect(strayWrites(browser)).toEqual([]);
    for (const { state, session } of browser.tabs) {
      expect([state.phase, tokens.has(session.token)]).toEqual(['ready', true]);
    }
  });
  await fc.assert(property, { numRuns: 50, seed: 1 });
}, 120_000);
