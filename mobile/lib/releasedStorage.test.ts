import { beforeEach, describe, expect, it } from 'vitest';

import { buildAttempt, jobSchema } from '@psf/core';

import { SERVER, aPhoto } from '@/testing/fixtures';
// Each was written by that release's own code, and is never edited or made again.
import storage100 from '@/testing/released/storage-1.0.0.json';
import storage110 from '@/testing/released/storage-1.1.0.json';
import storage120 from '@/testing/released/storage-1.2.0.json';
import storage130 from '@/testing/released/storage-1.3.0.json';
import {
  caseloadIn,
  downloadIn,
  openPhoneWith,
  reconnect,
  recordsIn,
  reopenOffline,
} from '@/testing/releasedStorage';
import { settle } from '@/testing/testPhone';

let phone;

const open = async (storage) => void (phone = await openPhoneWith(storage));

describe.each([
  ['1.0.0', storage100],
  ['1.1.0', storage110],
])('storage that %s wrote', (_, storage) => {
  const unsent = recordsIn(storage, 'unsent');
  beforeEach(() => open(storage));

  it('opens offline with the same password, downloads and settings', () => {
    const { settings, caseload, history } = phone.userStore;
    expect(phone.state).toMatchObject({ phase: 'ready', user: SERVER });
    expect(settings.get()).toMatchObject({
      downloadAttemptHistory: true,
      lastSyncAt: expect.stringMatching(/^2027-/),
    });
    expect(caseload.get()).toMatchObject(caseloadIn(storage));
    expect(history.get()).toMatchObject(downloadIn(storage, 'history'));
    expect(phone.device.crashLog.errors).toEqual([]);
  });

  it('shows the receipt that came after the last download', () => {
    const { jobId, job, receipt } = recordsIn(storage, 'synced')[1];
    expect([job.attemptCount, receipt.job.attemptCount]).toEqual([1, 2]);
    expect(phone.userStore.jobs.find(jobId)).toMatchObject({
      ...job,
      ...receipt.job,
      version: 2,
    });
  });

  it('has every attempt, draft and photo, also at the next launch', async () => {
    const saved = [...recordsIn(storage, 'synced'), ...unsent];
    const snapshot = phone.outbox.snapshot();
    expect(snapshot).toMatchObject({
      attempts: saved.map(({ stage, sequence, sentPhotoIds, ...record }) => {
        const { rejection: failure, ...attempt } = record;
        const unsentState = failure ? 'failed' : 'pending';
        const syncState = stage === 'synced' ? stage : unsentState;
        return { ...attempt, failure, syncState };
      }),
      drafts: recordsIn(storage, 'draft').map(({ content }) => content.form),
      unreadableCount: 0,
    });
    await reopenOffline(phone);
    expect(phone.outbox.snapshot()).toEqual(snapshot);
    expect([...phone.device.files.values.keys()]).toEqual(
      Object.keys(storage.files)
    );
  });

  it.each([
    ['their records', () => true],
    ['their recovery copies alone', (key) => !key.startsWith('outbox/')],
  ])('sends the unsent attempts whole, from %s', async (_, isKept) => {
    const entries = Object.entries(storage.keyValue);
    const keyValue = Object.fromEntries(entries.filter(([key]) => isKept(key)));
    await open({ ...storage, keyValue });
    const { attempts, photos } = await reconnect(phone, storage);

    for (const { id, content, rejection } of unsent) {
      if (rejection) await phone.outbox.retry(id).then(settle);
      expect(attempts.get(id)).toMatchObject(content.body);
      for (const photo of content.form.photos) {
        expect(photos.get(photo.id)).toMatchObject(photo);
      }
    }
    expect(attempts.size).toBe(unsent.length);
  });
});

describe("forms from 1.1.0, under rules with a coordinator's own question", () => {
  const GATE = 'Gate code (if any)?';
  beforeEach(() => open(storage110));

  it('lets the queued attempt be edited, and changes nothing else', async () => {
    const { id, content } = recordsIn(storage110, 'unsent').at(-1);
    const form = await phone.outbox.beginEdit(id);
    const answers = form.answers.map((answer) =>
      answer.field === 'notes' ? { ...answer, value: 'Works days.' } : answer
    );
    const edited = { ...form, answers };
    await phone.outbox.save(edited, buildAttempt(edited));
    const { attempts } = await reconnect(phone, storage110);
    expect(attempts.get(id)).toMatchObject({
      ...content.body,
      notes: 'Works days.',
    });
    expect(content.body.details).toContainEqual({
      field: GATE,
      value: '#4412',
    });
  });

  it('lets the draft be finished and sent', async () => {
    const [draft] = phone.outbox.snapshot().drafts;
    const photos = [...draft.photos, await aPhoto(phone.outbox)];
    const form = { ...draft, photos };
    await phone.outbox.save(form, buildAttempt(form));
    const { attempts } = await reconnect(phone, storage110);
    expect(attempts.get(draft.id)).toMatchObject({
      outcome: 'posted',
      notes: 'Taped to the',
      details: [{ field: GATE, value: '#90' }],
      photoIds: photos.map(({ id }) => id),
      basis: draft.basis,
    });
  });
});

describe('storage that 1.2.0 wrote', () => {
  const [synced, waiting, edited] = recordsIn(storage120, 'saved');
  beforeEach(() => open(storage120));

  it('has every attempt, draft and unfinished edit', () => {
    expect(phone.state).toMatchObject({ phase: 'ready', user: SERVER });
    expect(phone.userStore.caseload.get()).toMatchObject(
      caseloadIn(storage120)
    );
    expect(phone.outbox.snapshot()).toMatchObject({
      attempts: [
        { content: synced.content, syncState: 'synced' },
        { content: waiting.content, nextRetryAt: waiting.upload.retryAt },
        { content: edited.content, unfinishedEdit: edited.upload.unsavedEdit },
      ],
      drafts: recordsIn(storage120, 'draft').map(({ content }) => content.form),
      unreadableCount: 0,
    });
  });

  it('sends the waiting attempt to its job, and holds the edited one', async () => {
    const { attempts } = await reconnect(phone, storage120);
    expect([...attempts.values()]).toMatchObject([waiting.content.body]);
  });
});

it.each([
  ['1.0.0', storage100],
  ['1.1.0', storage110],
  ['1.2.0', storage120],
  ['1.3.0', storage130],
])('gives each job that %s stored every field of today', async (_, storage) => {
  await open(storage);
  const { jobs, queue } = phone.userStore;
  const inRecords = [...queue.storage.records.values()].flatMap(
    ({ job }) => job ?? []
  );
  expect(inRecords).not.toEqual([]);
  for (const job of [...jobs.view.get(), ...inRecords]) {
    expect(jobSchema.validateSync(job, { strict: true })).toMatchObject({
      ...{ court: '', hazard: '', receivedAt: null, isRush: false },
      ...{ jurisdiction: job.state, otherAddresses: [], visits: [] },
    });
  }
});
