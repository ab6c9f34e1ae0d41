import { beforeEach, describe, expect, it } from 'vitest';

import {
  OTHER_SERVER,
  PASSWORD,
  SERVER,
  aDraft,
  aJob,
  aPhoto,
  bodyOf,
} from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';
import {
  loseRequest,
  settle,
  signedInPhone,
  startPhone,
} from '@/testing/testPhone';

const DAY = 86_400_000;
const AGAIN = { ...SERVER, id: testId() };
const WRITES = {
  keyValue: ['set', 'remove'],
  secrets: ['set', 'remove'],
  files: ['copy', 'writeText', 'remove'],
};
const job = aJob();
let phone, backend, work;

const offers = () => phone.auth.lostAccounts.offers.get();
const accept = () => phone.auth.lostAccounts.accept(SERVER.id).then(settle);

/** One attempt that was sent, two that wait, one with an edit, and a draft. */
async function doWork() {
  phone = await signedInPhone({ jobs: [job] });
  ({ backend } = phone);
  const { outbox } = phone;
  const sent = await phone.saveAttempt(job);
  await phone.setOffline();
  const first = await phone.saveAttempt(job, { photoCount: 2 });
  const second = aDraft(job, { photos: [await aPhoto(outbox)] });
  await outbox.save(second, { ...bodyOf(second), userId: SERVER.id });
  const edited = await phone.saveAttempt(job);
  await outbox.beginEdit(edited.id);
  const edit = { ...edited, photos: [...edited.photos, await aPhoto(outbox)] };
  await outbox.keepEdit(edit);
  await outbox.endEdit(edit.id);
  const draft = aDraft(job, { photos: [await aPhoto(outbox)] });
  await outbox.keepDraft(draft);
  work = { sent, first, second, edit, draft };
}

function restoreAndAddAgain() {
  const { data } = backend;
  for (const table of ['attempts', 'submissions', 'photos', 'tokens']) {
    data[table].clear();
  }
  data.users.delete(SERVER.id);
  data.putUser(AGAIN, PASSWORD);
  data.putJob({ ...job, assignedUserId: AGAIN.id });
}

async function signInAgain() {
  await phone.auth.lock();
  await phone.setOffline(false);
  await phone.signIn();
}

async function expectAllMoved() {
  const { sent, first, second, edit, draft } = work;
  const { attempts, photos } = backend.data;
  expect([...attempts.keys()]).toEqual([sent.id, first.id, second.id]);
  for (const form of [first, second]) {
    expect(attempts.get(form.id)).toMatchObject({
      ...bodyOf(form),
      userId: AGAIN.id,
    });
    for (const photo of form.photos) {
      expect(photos.get(photo.id).sha256).toBe(photo.sha256);
    }
  }
  expect(phone.attempt(edit.id).unfinishedEdit).toEqual(edit);
  expect(phone.outbox.snapshot().drafts).toEqual([draft]);
  for (const { id } of [...edit.photos, ...draft.photos]) {
    expect(await phone.outbox.photoUri(id)).not.toBeNull();
  }
  expect(offers()).toEqual([]);
  expect([...phone.device.files.values.keys()].join()).not.toContain(SERVER.id);
}

describe('a server who is added again after a restore', () => {
  beforeEach(async () => {
    await doWork();
    restoreAndAddAgain();
  });

  it('is offered their work, and none of it moves until they accept', async () => {
    await signInAgain();
    const { id, name, email } = SERVER;
    expect(offers()).toMatchObject([
      { id, name, email, attemptCount: 4, draftCount: 1 },
    ]);
    expect(phone.outbox.snapshot().attempts).toEqual([]);
    expect(backend.data.attempts.size).toBe(0);

    await Promise.all([accept(), accept()]);
    await expectAllMoved();
    expect(phone.device.crashLog.errors).toEqual([]);
  });

  it('can put it off for longer than sent text is kept, and accept offline', async () => {
    await signInAgain();
    await phone.auth.signOut();
    phone.clock.wallOffset += 40 * DAY;
    await phone.signIn();
    await phone.setOffline();
    await phone.relaunch();
    await phone.signIn();
    await phone.auth.skipSync();
    await accept();
    await phone.setOffline(false);
    await expectAllMoved();
  });

  it('is the only one who can take it', async () => {
    await signInAgain();
    await phone.auth.signOut();
    await phone.signIn(OTHER_SERVER);
    await accept();
    expect([offers(), phone.outbox.snapshot().attempts]).toEqual([[], []]);

    await signInAgain();
    await accept();
    await expectAllMoved();
  });

  it('is offered it only once the backend has answered', async () => {
    const outage = phone.intercept('/auth/missing-users', loseRequest);
    await signInAgain();
    expect(offers()).toEqual([]);
    outage.mockRestore();
    await phone.clock.advance(15_000);
    expect(offers()).toHaveLength(1);
  });

  it('keeps both drafts if they have begun another on the same job', async () => {
    await signInAgain();
    const newer = aDraft(job);
    await phone.outbox.keepDraft(newer);
    await expect(accept()).rejects.toThrow('draftExists');
    expect(offers()).toMatchObject([{ attemptCount: 0, draftCount: 1 }]);
    expect(phone.outbox.snapshot().drafts).toEqual([newer]);

    await phone.outbox.discardDraft(newer.id);
    await accept();
    await expectAllMoved();
  });

  it('sends the old attempts before any that were saved since', async () => {
    await signInAgain();
    await phone.setOffline();
    const newer = await phone.saveAttempt(job);
    await accept();
    await phone.setOffline(false);
    expect([...backend.data.attempts.keys()]).toEqual(
      [work.sent, work.first, work.second, newer].map(({ id }) => id)
    );
  });
});

it('offers attempts that had all been sent, also after a sign-out and a relaunch', async () => {
  phone = await signedInPhone({ jobs: [job] });
  ({ backend } = phone);
  const { id } = await phone.saveAttempt(job);
  await phone.auth.signOut();
  await phone.signIn(OTHER_SERVER);
  restoreAndAddAgain();
  await phone.relaunch();
  await phone.signIn();
  expect(offers()).toMatchObject([{ attemptCount: 1, draftCount: 0 }]);
  await accept();
  expect(backend.data.attempts.get(id).userId).toBe(AGAIN.id);
});

it('offers nothing to a colleague who was given the email', async () => {
  await doWork();
  backend.data.putUser({ ...SERVER, email: 'left@example.com', active: false });
  backend.data.putUser(AGAIN, PASSWORD);
  await signInAgain();
  await accept();
  expect(phone.state.user.id).toBe(AGAIN.id);
  expect([offers(), phone.outbox.snapshot().attempts]).toEqual([[], []]);
});

/** Signs in and accepts, with every write failing after so many. True if one did. */
async function acceptUntilFault(allowedWrites, fail) {
  let writeCount = 0;
  for (const [name, methods] of Object.entries(WRITES)) {
    const store = phone.device[name];
    for (const method of methods) {
      const write = store[method];
      store[method] = (...args) => {
        writeCount += 1;
        return writeCount > allowedWrites ? fail() : write(...args);
      };
    }
  }
  await phone.setOffline(false);
  void phone.signIn();
  await settle();
  void Promise.allSettled([accept()]);
  await settle();
  return writeCount > allowedWrites;
}

/** Another phone with the same storage, so that nothing of the old run goes on. */
async function startAfresh() {
  const { device } = phone;
  phone = await startPhone({ transport: backend });
  for (const name of Object.keys(WRITES)) {
    for (const entry of device[name].values) {
      phone.device[name].values.set(...entry);
    }
  }
  await phone.relaunch();
}

it.each([
  ['a kill', () => new Promise(() => {})],
  ['a full disk', () => Promise.reject(new Error('Full'))],
])(
  'loses nothing to %s at any write, from sign-in to upload',
  async (_, fail) => {
    for (let allowedWrites = 0, hadFault = true; hadFault; allowedWrites += 1) {
      await doWork();
      await phone.auth.lock();
      restoreAndAddAgain();
      hadFault = await acceptUntilFault(allowedWrites, fail);
      if (!hadFault) await expectAllMoved();

      await startAfresh();
      await phone.signIn();
      if (offers().length > 0) await accept();
      await expectAllMoved();
    }
  }
);
