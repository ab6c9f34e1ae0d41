import { beforeEach, describe, expect, it, vi } from 'vitest';

import { SERVER, aJob, aPhoto, bodyOf } from '@/testing/fixtures';
import { answering, settle, signedInPhone } from '@/testing/testPhone';

const MINUTE = 60_000;
const job = aJob();
let phone;

beforeEach(async () => {
  phone = await signedInPhone({ jobs: [job] });
});

const stateOf = ({ id }) => phone.attempt(id).syncState;
const fileCount = () => phone.device.files.values.size;
const countOf = (request) =>
  phone.backend.requests.filter((it) => it === request).length;

const losingTheReply = async (send) => {
  await send();
  throw new Error('Timed out');
};

it('checks the backend, sends photos and then the attempt, and deletes the files', async () => {
  const form = await phone.saveAttempt(job, {
    photoCount: 2,
    outcome: 'personal',
  });
  expect(phone.backend.requests).toEqual([
    'GET /health',
    'POST /photos',
    'POST /photos',
    'POST /attempts',
  ]);
  expect(stateOf(form)).toBe('synced');
  expect(fileCount()).toBe(0);
  expect(phone.userStore.jobs.find(job.id)).toMatchObject({
    status: 'served',
    attemptCount: 1,
  });
});

describe('a reply from a later backend', () => {
  async function uploadWith(changeReceipt) {
    phone.intercept('/attempts', async (send) => {
      const reply = await send();
      return { ...reply, body: changeReceipt(reply.body) };
    });
    const attempt = phone.attempt((await phone.saveAttempt(job)).id);
    expect([attempt.syncState, fileCount()]).toEqual(['synced', 0]);
    return attempt;
  }

  it('confirms the upload despite an unknown flag and field', async () => {
    const later = { flags: ['movedJob'], amendments: [] };
    const { receipt } = await uploadWith((it) => ({ ...it, ...later }));
    expect(receipt.flags).toEqual(['movedJob']);
    expect(phone.userStore.jobs.find(job.id).attemptCount).toBe(1);
  });

  it.each([
    ['only the id', ({ id }) => ({ id })],
    ['an unknown status', (it) => ({ ...it, job: { status: 'onHold' } })],
  ])('confirms it with %s, and leaves the job alone', async (_, change) => {
    expect((await uploadWith(change)).receipt).toBeNull();
    expect(phone.userStore.jobs.find(job.id)).toEqual(job);
  });
});

describe('offline', () => {
  it('stays pending for weeks, spends no retry, and goes on reconnecting', async () => {
    await phone.setOffline();
    const form = await phone.saveAttempt(job);
    await phone.clock.advance(30 * 24 * 60 * MINUTE);
    expect(phone.attempt(form.id)).toMatchObject({
      syncState: 'pending',
      failure: null,
    });
    expect(phone.backend.requests).toEqual([]);
    await phone.setOffline(false);
    expect(stateOf(form)).toBe('synced');
  });
});

describe('a temporary failure', () => {
  it.each([
    ['a network error', () => Promise.reject(new Error('Reset'))],
    ['a 500', answering(500)],
    ['a 408', answering(408)],
    ['a 429', answering(429)],
    ["a portal's HTML 200", answering(200, '<html></html>')],
  ])(
    '%s is retried after 1, 5 and 15 minutes, then fails',
    async (_, reply) => {
      // Each answer to a refresh would add a try between the scheduled ones.
      phone.session.refresher.stop();
      const spy = phone.intercept('/attempts', reply);
      const form = await phone.saveAttempt(job);
      for (const [done, minutes] of [1, 5, 15].entries()) {
        const { nextRetryAt } = phone.attempt(form.id);
        expect(nextRetryAt).toBe(phone.clock.now() + minutes * MINUTE);
        await phone.clock.advance(minutes * MINUTE - 1);
        expect(countOf('GET /health')).toBe(done + 1);
        await phone.clock.advance(1);
      }
      await phone.clock.advance(600 * MINUTE);
      expect(countOf('GET /health')).toBe(4);
      expect(countOf('POST /photos')).toBe(1);
      expect(stateOf(form)).toBe('failed');
      expect(fileCount()).toBe(2);
      spy.mockRestore();
    }
  );

  it.each([
    ['Retry', ({ id }) => phone.outbox.retry(id)],
    ['Sync', () => phone.session.synchronizer.run()],
    [
      'a reconnect',
      () => phone.setOffline().then(() => phone.setOffline(false)),
    ],
    ['sign-in', () => phone.auth.lock().then(() => phone.signIn())],
  ])('%s starts a failed attempt again', async (_, start) => {
    phone.backend.isFailing = true;
    const form = await phone.saveAttempt(job);
    await phone.clock.advance(21 * MINUTE);
    expect(phone.attempt(form.id)).toMatchObject({
      syncState: 'failed',
      isLocked: false,
    });
    phone.backend.isFailing = false;
    await start(form);
    await settle();
    expect(stateOf(form)).toBe('synced');
  });

  it('catches up on a retry that fell due while the phone slept', async () => {
    phone.backend.isFailing = true;
    const form = await phone.saveAttempt(job);
    phone.backend.isFailing = false;
    phone.clock.wallOffset += 2 * MINUTE;
    phone.device.appActivity.setActive(true);
    await settle();
    expect(stateOf(form)).toBe('synced');
  });

  describe('after a relaunch with the backend still down', () => {
    let form, retryAt;
    beforeEach(async () => {
      phone.backend.isFailing = true;
      form = await phone.saveAttempt(job);
      await phone.clock.advance(2 * MINUTE);
      retryAt = phone.clock.now() + 4 * MINUTE;
    });
    async function relaunchAndSkip() {
      await phone.relaunch();
      await phone.signIn();
      await phone.auth.skipSync();
      await settle();
    }

    it('keeps its retry time and its place in the schedule', async () => {
      await relaunchAndSkip();
      expect(phone.attempt(form.id).nextRetryAt).toBe(retryAt);
      await phone.clock.advance(4 * MINUTE);
      expect(countOf('GET /health')).toBe(3);
      expect(phone.attempt(form.id).nextRetryAt).toBe(retryAt + 15 * MINUTE);
    });

    it('waits no longer than its delay when the clock was set back', async () => {
      phone.clock.wallOffset -= 400 * 24 * 60 * MINUTE;
      await relaunchAndSkip();
      phone.backend.isFailing = false;
      await phone.clock.advance(5 * MINUTE);
      expect(stateOf(form)).toBe('synced');
    });

    it('keeps a retry time that a kill left in the middle of an early try', async () => {
      const later = await phone.saveAttempt(job);
      await phone.userStore.queue.apply({ type: 'triedEarly' }, [later.id]);
      await relaunchAndSkip();
      await phone.clock.advance(MINUTE);
      expect(phone.attempt(later.id).nextRetryAt).toBeNull();
    });

    it('starts again if no retry was left', async () => {
      await phone.clock.advance(19 * MINUTE);
      expect(stateOf(form)).toBe('failed');
      await relaunchAndSkip();
      expect(phone.attempt(form.id)).toMatchObject({
        syncState: 'pending',
        nextRetryAt: phone.clock.now() + MINUTE,
      });
    });
  });

  it('keeps to the schedule when the retry time cannot be stored', async () => {
    await phone.setOffline();
    const form = await phone.saveAttempt(job);
    vi.spyOn(phone.device.keyValue, 'set').mockRejectedValue(
      new Error('Disk full')
    );
    phone.backend.isFailing = true;
    await phone.setOffline(false);
    await phone.clock.advance(6 * MINUTE);
    expect([stateOf(form), countOf('GET /health')]).toEqual(['pending', 3]);
  });

  it('locks an attempt whose reply was lost, and stores it once', async () => {
    const spy = phone.intercept('/attempts', losingTheReply);
    const { id } = await phone.saveAttempt(job);
    for (const change of [phone.outbox.beginEdit, phone.outbox.remove]) {
      await expect(change(id)).rejects.toMatchObject({ reason: 'locked' });
    }
    spy.mockRestore();
    await phone.clock.advance(MINUTE);
    expect(stateOf({ id })).toBe('synced');
    expect(phone.backend.data.jobs.get(job.id).attemptCount).toBe(1);
  });
});

it('returns to sign-in on a 401 in mid-queue, and goes on afterwards', async () => {
  await phone.setOffline();
  const forms = [await phone.saveAttempt(job), await phone.saveAttempt(job)];
  const spy = phone.intercept('/attempts', async (send) => {
    const reply = await send();
    phone.backend.data.endSessions(SERVER.id);
    return reply;
  });
  await phone.setOffline(false);
  expect(phone.state).toMatchObject({
    phase: 'signedOut',
    ending: { reason: 'expired' },
    continueAs: null,
  });
  expect(forms.map(stateOf)).toEqual(['synced', 'pending']);
  expect(phone.attempt(forms[1].id).failure).toBeNull();

  spy.mockRestore();
  await phone.signIn();
  expect(stateOf(forms[1])).toBe('synced');
});

describe('a refusal', () => {
  it.each([
    [403, true],
    [409, true],
    [422, false],
  ])(
    '%i fails with its reason and waits for Retry',
    async (status, isLocked) => {
      const spy = phone.intercept('/attempts', answering(status));
      const form = await phone.saveAttempt(job);
      spy.mockRestore();
      const next = await phone.saveAttempt(job);
      await phone.relaunch();
      await phone.signIn();
      expect(stateOf(next)).toBe('synced');
      expect(phone.attempt(form.id)).toMatchObject({
        syncState: 'failed',
        failure: { cause: 'refused', message: 'Not so' },
        isLocked,
      });
      expect(fileCount()).toBe(2);

      await phone.outbox.retry(form.id);
      await settle();
      expect(stateOf(form)).toBe('synced');
    }
  );

  it('sends photos again when the backend has lost them', async () => {
    const spy = phone.intercept('/attempts', answering(503));
    const form = await phone.saveAttempt(job);
    spy.mockRestore();
    phone.backend.data.photos.clear();
    await phone.clock.advance(MINUTE);
    expect(countOf('POST /photos')).toBe(2);
    expect(stateOf(form)).toBe('synced');
  });

  it('stays locked after a lost reply, if both sides then lose a photo', async () => {
    phone.intercept('/attempts', losingTheReply);
    const { id, photos } = await phone.saveAttempt(job);
    phone.device.files.values.delete(`${SERVER.id}_${photos[0].id}.jpg`);
    const problem = { code: 'photoNotHeld', message: 'Not held' };
    phone.intercept('/attempts', answering(422, problem));
    await phone.clock.advance(MINUTE);
    expect(phone.attempt(id)).toMatchObject({
      syncState: 'failed',
      isLocked: true,
    });

    await phone.outbox.sendForReview(id).then(settle);
    expect(stateOf({ id })).toBe('synced');
    expect(phone.backend.data.unmatched.size).toBe(0);
  });

  it.each(['photoMissing', 'photoRefused'])(
    '%s lets the attempt go without that photo, flagged',
    async (cause) => {
      await phone.setOffline();
      const { id, photos } = await phone.saveAttempt(job, { photoCount: 2 });
      if (cause === 'photoMissing') {
        phone.device.files.values.delete(`${SERVER.id}_${photos[0].id}.jpg`);
      } else {
        const replies = [answering(422), (send) => send()];
        phone.intercept('/photos', (send) => replies.shift()(send));
      }
      await phone.setOffline(false);
      expect(phone.attempt(id).failure).toMatchObject({
        cause,
        photoId: photos[0].id,
      });
      expect(phone.device.crashLog.uploadFailures).toMatchObject([
        { step: 'photo', cause },
      ]);

      await phone.outbox.sendWithoutPhoto(id);
      await settle();
      expect(phone.backend.data.attempts.get(id)).toMatchObject({
        photoIds: [photos[1].id],
        flags: ['photoMissing'],
      });
    }
  );
});

describe('while a photo takes two minutes', () => {
  let first;
  beforeEach(async () => {
    phone.intercept('/photos', (send) => {
      phone.backend.delayMs = 2 * MINUTE;
      const reply = send();
      phone.backend.delayMs = 0;
      return reply;
    });
    first = await phone.saveAttempt(job);
  });

  it('another attempt saves at once, and follows it', async () => {
    const second = await phone.saveAttempt(job);
    expect([first, second].map(stateOf)).toEqual(['uploading', 'pending']);
    await phone.clock.advance(4 * MINUTE);
    expect([...phone.backend.data.attempts.keys()]).toEqual([
      first.id,
      second.id,
    ]);
  });

  it('an edit holds the attempt back, and only the edit is sent', async () => {
    const form = await phone.outbox.beginEdit(first.id);
    await phone.clock.advance(10 * MINUTE);
    expect(countOf('POST /attempts')).toBe(0);
    const edit = { ...form, photos: [await aPhoto(phone.outbox)] };
    await phone.outbox.save(edit, bodyOf(edit));
    await phone.clock.advance(2 * MINUTE);
    expect(phone.backend.data.attempts.get(first.id).photoIds).toEqual([
      edit.photos[0].id,
    ]);
    expect(fileCount()).toBe(0);
  });

  it('a deleted attempt is never sent', async () => {
    await phone.outbox.remove(first.id);
    await phone.clock.advance(30 * MINUTE);
    expect(countOf('POST /attempts')).toBe(0);
    expect(fileCount()).toBe(0);
  });
});

it('keeps the files until "synced" is stored', async () => {
  phone.intercept('/attempts', (send) => {
    if (countOf('POST /attempts') === 0) {
      vi.spyOn(phone.device.keyValue, 'set').mockRejectedValueOnce(
        new Error('Disk full')
      );
    }
    return send();
  });
  const form = await phone.saveAttempt(job);
  expect(phone.attempt(form.id).failure.cause).toBe('storage');
  expect(fileCount()).toBe(2);
  await phone.clock.advance(MINUTE);
  expect(stateOf(form)).toBe('synced');
});
