import { beforeEach, expect, it } from 'vitest';

import { SERVER } from '@/testing/fixtures';
// Written by that release's own code. It must never be edited or made again.
import released from '@/testing/released/storage-1.0.0.json';
import { startPhone } from '@/testing/testPhone';

import { hashPassword } from './auth/hashPassword';

let phone;

async function openReleasedPhone(keyValue = released.keyValue) {
  phone = await startPhone();
  phone.device.stretch = hashPassword;
  for (const [name, values] of Object.entries({ ...released, keyValue })) {
    for (const entry of Object.entries(values)) {
      phone.device[name].values.set(...entry);
    }
  }
  await phone.setOffline();
  await phone.relaunch();
  await phone.signIn();
  await phone.auth.skipSync();
}

const storedRecords = Object.entries(released.keyValue)
  .filter(([key]) => key.startsWith('outbox/'))
  .map(([, text]) => JSON.parse(text).value);
const [draft, unsent] = ['draft', 'unsent'].map((wanted) =>
  storedRecords.find(({ stage }) => stage === wanted)
);

beforeEach(() => openReleasedPhone());

it('opens offline with the same password, downloads and settings', () => {
  const { settings, caseload, history, jobs } = phone.userStore;
  expect(phone.state).toMatchObject({ phase: 'ready', user: SERVER });
  expect(settings.get()).toMatchObject({
    downloadAttemptHistory: true,
    lastSyncAt: expect.stringMatching(/^2027-/),
  });
  expect(jobs.view.get()).toEqual([{ ...unsent.job, attemptCount: 2 }]);
  expect(caseload.get().rules.items).toMatchObject([{ minPhotos: 1 }]);
  expect(history.get().items).toMatchObject([{ nonServiceReason: 'noAnswer' }]);
  expect(phone.device.crashLog.errors).toEqual([]);
});

it('has every attempt and the draft, with their photos', () => {
  expect(phone.outbox.snapshot()).toMatchObject({
    attempts: [
      { syncState: 'synced', content: null },
      { syncState: 'synced', receipt: { nonServiceReason: 'vacant' } },
      { syncState: 'pending', isLocked: false, content: unsent.content },
    ],
    drafts: [draft.content.form],
    unreadableCount: 0,
  });
  expect([...phone.device.files.values.keys()]).toEqual(
    Object.keys(released.files)
  );
});

it.each([
  ['its record', released.keyValue],
  [
    'its recovery copy alone',
    Object.fromEntries(
      Object.entries(released.keyValue).filter(
        ([key]) => !key.endsWith(unsent.id)
      )
    ),
  ],
])('sends the unsent attempt whole, from %s', async (_, keyValue) => {
  await openReleasedPhone(keyValue);
  const { data } = phone.backend;
  const { token } = JSON.parse(released.secrets.session).value;
  data.tokens.set(token, SERVER.id);
  data.putJob(unsent.job);
  await phone.setOffline(false);

  const { form, body } = unsent.content;
  expect([...data.attempts.values()]).toMatchObject([body]);
  expect([...data.photos.values()]).toMatchObject(form.photos);
});
