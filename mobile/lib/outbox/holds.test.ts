import { beforeEach, describe, expect, it, vi } from 'vitest';

import { OTHER_SERVER, SERVER, aJob, aPhoto, bodyOf } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

const MINUTE = 60_000;
const job = aJob();
let phone, saved;

beforeEach(async () => {
  phone = await signedInPhone({ jobs: [job] });
  await phone.setOffline();
  saved = await phone.saveAttempt(job);
});

const received = () => [...phone.backend.data.attempts.values()];
const fileCount = () => phone.device.files.values.size;
const failNextWrite = () =>
  vi
    .spyOn(phone.device.keyValue, 'set')
    .mockRejectedValueOnce(new Error('Disk full'));

function expectNothingSent() {
  expect([received(), phone.backend.data.photos.size]).toEqual([[], 0]);
}

async function relaunchOnline() {
  await phone.relaunch();
  await phone.setOffline(false);
  await phone.signIn();
}

describe('an edit with a new photo in place of the old', () => {
  let edit;
  beforeEach(async () => {
    const form = await phone.outbox.beginEdit(saved.id);
    const photos = [await aPhoto(phone.outbox)];
    edit = { ...form, nonServiceReason: 'vacant', photos };
    await phone.outbox.keepEdit(edit);
    await phone.outbox.dropPhoto(saved.photos[0].id);
  });

  it('outlives a kill beside the saved attempt, and nothing is sent', async () => {
    await relaunchOnline();
    await phone.outbox.retry(saved.id);
    await phone.clock.advance(60 * MINUTE);
    expectNothingSent();
    expect(phone.attempt(saved.id)).toMatchObject({
      syncState: 'pending',
      content: { form: saved, body: bodyOf(saved) },
      unfinishedEdit: edit,
    });
  });

  it('is resumed after a kill, and only it is sent', async () => {
    await relaunchOnline();
    expect(await phone.outbox.beginEdit(saved.id)).toEqual(edit);
    await phone.outbox.save(edit, bodyOf(edit)).then(settle);
    expect([received(), fileCount()]).toMatchObject([[bodyOf(edit)], 0]);
  });

  it('is discarded after a kill, and the saved version is sent', async () => {
    await relaunchOnline();
    await phone.outbox.discardEdit(saved.id).then(settle);
    expect([received(), fileCount()]).toMatchObject([[bodyOf(saved)], 0]);
  });

  it('stops no other attempt, and is no failure of the login sync', async () => {
    const other = await phone.saveAttempt(job);
    await relaunchOnline();
    expect(received()).toMatchObject([{ id: other.id }]);
    const { steps, failure } = phone.session.synchronizer.progress.get();
    expect([steps[0], failure]).toEqual([
      { name: 'uploads', status: 'done', count: 1, total: 1 },
      null,
    ]);
  });

  it('outlives a 401, and can then be saved', async () => {
    await phone.saveAttempt(job);
    const { outbox } = phone;
    phone.backend.data.endSessions(SERVER.id);
    await phone.setOffline(false);
    expect(phone.state).toMatchObject({
      phase: 'signedOut',
      waiting: [{ count: 2 }],
    });
    await outbox.endEdit(saved.id);

    await phone.signIn();
    const form = await phone.outbox.beginEdit(saved.id);
    await phone.outbox.save(form, bodyOf(form)).then(settle);
    expect(received()[1]).toMatchObject(bodyOf(edit));
  });

  it("outlives a sign-out and another user's session", async () => {
    await phone.outbox.endEdit(saved.id);
    await phone.auth.signOut();
    await phone.setOffline(false);
    await phone.signIn(OTHER_SERVER);
    await relaunchOnline();
    expectNothingSent();
    expect(phone.attempt(saved.id).unfinishedEdit).toEqual(edit);
    expect(await phone.outbox.photoUri(edit.photos[0].id)).not.toBeNull();
  });

  it('leaves the recovery copy as it was saved', async () => {
    phone.device.keyValue.values.clear();
    await relaunchOnline();
    expect([received(), fileCount()]).toMatchObject([[bodyOf(saved)], 0]);
  });

  it('stays whole when discarding it cannot be stored', async () => {
    failNextWrite();
    await expect(phone.outbox.discardEdit(saved.id)).rejects.toThrow('full');
    await phone.outbox.endEdit(saved.id);
    expect(phone.attempt(saved.id).unfinishedEdit).toEqual(edit);
    expect(await phone.outbox.photoUri(edit.photos[0].id)).not.toBeNull();
  });

  it('stays gone when a late keystroke follows Discard', async () => {
    await phone.outbox.discardEdit(saved.id);
    await phone.outbox.keepEdit(edit);
    await relaunchOnline();
    expect(received()).toMatchObject([bodyOf(saved)]);
  });

  it('holds nothing once its changes are undone', async () => {
    await phone.outbox.keepEdit({ ...saved });
    await relaunchOnline();
    expect([received(), fileCount()]).toMatchObject([[bodyOf(saved)], 0]);
  });

  it('is erased with its attempt', async () => {
    await relaunchOnline();
    await phone.outbox.remove(saved.id);
    expect(fileCount()).toBe(0);
  });

  it('redraws no list at a keystroke', async () => {
    const before = phone.outbox.snapshot();
    await phone.outbox.keepEdit({ ...edit, nonServiceReason: 'other' });
    expect(phone.outbox.snapshot()).toBe(before);
  });
});

it('holds nothing after a kill for an edit that was only opened', async () => {
  await phone.outbox.beginEdit(saved.id);
  await relaunchOnline();
  expect(received()).toMatchObject([bodyOf(saved)]);
});

describe('a question that is open when the connection returns', () => {
  let release;
  beforeEach(async () => {
    release = phone.outbox.holdForQuestion(saved.id);
    await phone.setOffline(false);
    await phone.clock.advance(60 * MINUTE);
  });

  it('can still be answered with Delete', async () => {
    await phone.outbox.remove(saved.id);
    release();
    await settle();
    expectNothingSent();
    expect(fileCount()).toBe(0);
  });

  it('holds only its own attempt, until it closes', async () => {
    const other = await phone.saveAttempt(job);
    expect(received()).toMatchObject([{ id: other.id }]);
    release();
    await settle();
    expect(received()[1]).toMatchObject(bodyOf(saved));
  });

  it('holds nothing after a kill', async () => {
    await relaunchOnline();
    expect(received()).toMatchObject([bodyOf(saved)]);
  });
});

it('stops an upload short of its lock when a question opens', async () => {
  phone.backend.delayMs = 1000;
  await phone.setOffline(false);
  await phone.clock.advance(1500);
  expect(phone.attempt(saved.id).syncState).toBe('uploading');
  phone.outbox.holdForQuestion(saved.id);
  await phone.clock.advance(MINUTE);
  expect(phone.attempt(saved.id).isLocked).toBe(false);
  expect(received()).toEqual([]);
});
