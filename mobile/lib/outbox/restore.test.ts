import { beforeEach, describe, expect, it, vi } from 'vitest';

import { fakeCoordinator } from '@/lib/api/testing/fakeCoordinator';
import { OTHER_SERVER, aJob } from '@/testing/fixtures';
import { answering, settle, signedInPhone } from '@/testing/testPhone';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const job = aJob();
let phone, data, office;

beforeEach(async () => {
  phone = await signedInPhone({ jobs: [job] });
  data = phone.backend.data;
  office = fakeCoordinator(data);
});

const sync = () => phone.session.synchronizer.run().then(settle);
const idsOf = (forms) => forms.map(({ id }) => id);
const isKept = (key) => key.startsWith('sent/');
const keptCount = () =>
  [...phone.device.keyValue.values.keys()].filter(isKept).length;

async function saveMany(count) {
  const forms = [];
  while (forms.length < count) forms.push(await phone.saveAttempt(job));
  return forms;
}

describe('an attempt that synced after the backup', () => {
  it('is sent again unchanged, also after a sign-out', async () => {
    const [earlier] = await saveMany(1);
    const restore = office.backUp();
    const { id } = await phone.saveAttempt(job, { outcome: 'personal' });
    const { receivedAt, ...first } = data.attempts.get(id);
    await sync();
    await phone.auth.signOut();
    restore();
    await phone.relaunch();
    await phone.signIn();

    expect([...data.attempts.keys()]).toEqual([earlier.id, id]);
    expect(data.attempts.get(id)).toMatchObject({
      ...first,
      flags: ['sentAfterRestore'],
    });
    expect(phone.attempt(id).syncState).toBe('synced');
    expect(phone.userStore.jobs.find(job.id).status).toBe('served');
  });

  it('is found behind more new uploads than a download names', async () => {
    const restore = office.backUp();
    const lost = await saveMany(25);
    await sync();
    await phone.setOffline();
    const queued = await saveMany(25);
    restore({ endsSessions: false });
    await phone.setOffline(false);
    await sync();
    expect([...data.attempts.keys()].sort()).toEqual(
      idsOf([...lost, ...queued])
    );
  });

  it('is sent again after each of two restores', async () => {
    const restore = office.backUp();
    const forms = await saveMany(3);
    for (let round = 0; round < 2; round++) {
      restore({ endsSessions: false });
      await sync();
      expect([...data.attempts.keys()]).toEqual(idsOf(forms));
    }
  });

  it.each([1, 25])(
    'is found when a later backup, which holds the %i resent after it, replaces an earlier',
    async (count) => {
      const restoreEarlier = office.backUp();
      const resent = await saveMany(count);
      const restoreLater = office.backUp();
      await phone.setOffline();
      const queued = await saveMany(1);
      restoreEarlier({ endsSessions: false });
      await phone.setOffline(false);
      await phone.clock.advance(2 * MINUTE);
      expect([...data.attempts.keys()]).toEqual(idsOf([...queued, ...resent]));

      restoreLater();
      await phone.relaunch();
      await phone.signIn();
      expect([...data.attempts.keys()]).toEqual(idsOf([...resent, ...queued]));
      expect(keptCount()).toBe(count + 1);
    }
  );

  it('stays read-only, and goes for review if it is refused', async () => {
    const restore = office.backUp();
    const [{ id }] = await saveMany(1);
    restore({ endsSessions: false });
    phone.intercept('/attempts/resent', answering(422));
    await sync();
    expect([...data.unmatched.keys()]).toEqual([id]);
    await expect(phone.outbox.beginEdit(id)).rejects.toThrow();
  });
});

it.each([
  [
    'the backend fails it',
    () => phone.intercept('/attempts/missing', answering(503)),
  ],
  [
    'the disk is full',
    () =>
      vi
        .spyOn(phone.device.files, 'writeText')
        .mockRejectedValue(new Error('Full')),
  ],
])('shows new jobs, and checks again later, when %s', async (_, startFault) => {
  const restore = office.backUp();
  const forms = await saveMany(1);
  restore({ endsSessions: false });
  const fault = startFault();
  const newJob = data.putJob(aJob());
  await phone.clock.advance(MINUTE);
  expect(phone.userStore.jobs.find(newJob.id)).toEqual(newJob);
  fault.mockRestore();
  await phone.clock.advance(MINUTE);
  expect([...data.attempts.keys()]).toEqual(idsOf(forms));
});

it('asks nothing more while the backend holds everything', async () => {
  await saveMany(30);
  await sync();
  await saveMany(2);
  await phone.relaunch();
  phone.backend.requests.length = 0;
  await phone.signIn();
  expect(phone.backend.requests).toEqual([
    'POST /auth/login',
    'GET /jobs',
    'GET /rules',
  ]);
});

it("erases the text after 30 days, at anyone's sync", async () => {
  await saveMany(1);
  await phone.auth.signOut();
  await phone.signIn(OTHER_SERVER);
  phone.clock.wallOffset += 29 * DAY;
  await sync();
  expect(keptCount()).toBe(1);
  phone.clock.wallOffset += 2 * DAY;
  await sync();
  expect(keptCount()).toBe(0);
});

it("keeps the text while only the phone's clock is 30 days on", async () => {
  const date = new Date(phone.clock.now()).toUTCString();
  phone.intercept(null, async (send) => ({ ...(await send()), date }));
  await saveMany(1);
  phone.clock.wallOffset += 365 * DAY;
  await sync();
  await phone.auth.signOut();
  expect(keptCount()).toBe(1);
});

it('does not make Save wait while old text is erased', async () => {
  await saveMany(1);
  const { keyValue } = phone.device;
  const { remove } = keyValue;
  const neverEnding = vi.fn(() => new Promise(() => {}));
  keyValue.remove = (key) => (isKept(key) ? neverEnding() : remove(key));
  phone.clock.wallOffset += 31 * DAY;
  await sync();
  expect(neverEnding).toHaveBeenCalled();
  void saveMany(1);
  await settle();
  expect(data.attempts.size).toBe(2);
});

describe('an attempt on a job that was made after the backup', () => {
  let sent, queued;
  beforeEach(async () => {
    const restore = office.backUp();
    const newJob = data.putJob(aJob());
    await sync();
    sent = await phone.saveAttempt(newJob);
    await phone.setOffline();
    queued = await phone.saveAttempt(newJob);
    restore({ endsSessions: false });
    await phone.setOffline(false);
    await sync();
  });

  it('goes for review by itself, with its photos', () => {
    expect([...data.unmatched.keys()].sort()).toEqual([sent.id, queued.id]);
    expect(data.photos.has(queued.photos[0].id)).toBe(true);
    expect(phone.device.files.values.size).toBe(0);
  });

  it('stays in view until it is dismissed', async () => {
    await sync();
    expect(phone.attempt(queued.id)).toMatchObject({
      syncState: 'synced',
      isForReview: true,
    });
    await phone.outbox.dismiss(queued.id);
    expect(phone.attempt(queued.id)).toBeUndefined();
  });
});

it.each([403, 409, 422])(
  'sends an attempt for review after a %i, if the user asks',
  async (status) => {
    phone.intercept('/attempts', answering(status));
    const [{ id }] = await saveMany(1);
    expect(data.unmatched.size).toBe(0);
    await Promise.all([id, id].map(phone.outbox.sendForReview));
    await settle();
    expect([...data.unmatched.keys()]).toEqual([id]);
  }
);
