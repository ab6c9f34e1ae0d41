import { rulesInScope, stampWithOffset, startDraft } from '@psf/core';

import { aJob, aRule } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';
import { settle, signedInPhone } from '@/testing/testPhone';

import { createAttemptController } from '../attemptController';
import { answerName, exceptionName } from '../formValues';

export const JOB = aJob();

/** The latitude so many metres north of the job's door. */
export const north = (metres) => JOB.lat + metres / 111_194.93;

/** A form with no screen, on a real outbox and a GPS that the test drives. */
export function openForm(phone, initial) {
  let watcher;
  const controller = createAttemptController(initial, {
    outbox: phone.outbox,
    randomId: testId,
    getLastContact: phone.userStore.lastContact.get,
    watchLocation(started) {
      watcher = started;
      return () => undefined;
    },
  });
  controller.startGps();
  watcher.onAccess('granted');

  const form = {
    phone,
    controller,
    get state() {
      return controller.getState();
    },
    get saved() {
      return phone.attempt(initial.draft.id)?.content.body;
    },
    setAccess: (access) => watcher.onAccess(access),
    standAt: (metres, accuracyM = 8, isMocked = false) =>
      watcher.onReading({
        lat: north(metres),
        lon: JOB.lon,
        accuracyM,
        isMocked,
      }),
    sendReading: (reading) => watcher.onReading(reading),
    async setValue(name, value) {
      controller.form.setValue(name, value);
      await settle();
    },
    answer: (field, value) =>
      form.setValue(answerName(controller.form.getValues(), field), value),
    takePhoto: () => controller.addPhoto(async () => `camera:${testId()}`),
    /** Answers "Where and when did this attempt happen?". */
    chooseVisit: (index) =>
      controller.chooseVisit(form.state.question.visits[index]),
    async claim(kind, statement) {
      controller.claimException(kind, true);
      await form.setValue(`${exceptionName(kind)}.statement`, statement);
    },
    async edit() {
      const isResumed = !!phone.attempt(initial.draft.id).unfinishedEdit;
      const draft = await phone.outbox.beginEdit(initial.draft.id);
      return openForm(phone, {
        mode: 'edit',
        draft,
        flags: form.saved.flags,
        isResumed,
      });
    },
    async relaunchAndResume() {
      controller.stopGps();
      await phone.setOffline(false);
      await phone.relaunch();
      await phone.signIn();
      if (initial.mode === 'edit') return form.edit();
      const [draft] = phone.outbox.snapshot().drafts;
      return openForm(phone, { mode: 'resumed', draft });
    },
  };
  return form;
}

/** A blank form on an offline phone, under a rule that needs no photo. */
export async function openBlank(rule = {}, jobChange = {}) {
  const rules = [aRule({ minPhotos: 0, ...rule })];
  const phone = await signedInPhone({ jobs: [JOB], rules });
  await phone.setOffline();
  const start = { id: testId(), createdAt: stampWithOffset(Date.now()) };
  const draft = startDraft(
    { ...JOB, ...jobChange },
    rulesInScope(rules, JOB),
    start
  );
  return openForm(phone, { mode: 'new', draft });
}

/** The same with an outcome, so that only the fix is missing. */
export async function openPosted(rule, jobChange) {
  const form = await openBlank(rule, jobChange);
  await form.setValue('outcome', 'posted');
  return form;
}
