import { rulesInScope, stampWithOffset, startDraft } from '@psf/core';

import { aJob, aRule } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';
import { settle, signedInPhone } from '@/testing/testPhone';

import { createAttemptStore } from '../attemptStore';
import { entriesOf } from '../entries';

export const JOB = aJob();

/** The latitude so many metres north of the job's door. */
export const north = (metres) => JOB.lat + metres / 111_194.93;

/** A form's store over a phone's real outbox, with a GPS that the test drives. */
export function openOn(phone, opening) {
  let watcher;
  const store = createAttemptStore(opening, {
    outbox: phone.outbox,
    randomId: testId,
    watchLocation(started) {
      watcher = started;
      return () => undefined;
    },
  });
  store.startWatching();
  watcher.onAccess('granted');

  const form = {
    phone,
    store,
    get state() {
      return store.current();
    },
    get saved() {
      return phone.attempt(opening.draft.id)?.content.body;
    },
    setAccess: (access) => watcher.onAccess(access),
    standAt: (metres, accuracyM = 8, isMocked = false) =>
      watcher.onReading({
        lat: north(metres),
        lon: JOB.lon,
        accuracyM,
        isMocked,
      }),
    report: (reading) => watcher.onReading(reading),
    async enter(change) {
      store.enter({ ...entriesOf(form.state.draft), ...change });
      await settle();
    },
    note: (value) => form.enter({ answers: [{ field: 'notes', value }] }),
    shoot: () => store.addPhoto(async () => `camera:${testId()}`),
    async edit() {
      const draft = await phone.outbox.beginEdit(opening.draft.id);
      return openOn(phone, { as: 'edit', draft, flags: form.saved.flags });
    },
    async relaunchAndResume() {
      store.stopWatching();
      await phone.setOffline(false);
      await phone.relaunch();
      await phone.signIn();
      const [draft] = phone.outbox.snapshot().drafts;
      return openOn(phone, { as: 'resumed', draft });
    },
  };
  return form;
}

/** A blank form on an offline phone, under a rule that needs no photo. */
export async function openBlank(rule = {}) {
  const rules = [aRule({ minPhotos: 0, ...rule })];
  const phone = await signedInPhone({ jobs: [JOB], rules });
  await phone.setOffline();
  const start = { id: testId(), createdAt: stampWithOffset(Date.now()) };
  const draft = startDraft(JOB, rulesInScope(rules, JOB), start);
  return openOn(phone, { as: 'new', draft });
}

/** The same with an outcome, so that only the fix is missing. */
export async function openPosted(rule) {
  const form = await openBlank(rule);
  await form.enter({ outcome: 'posted' });
  return form;
}
