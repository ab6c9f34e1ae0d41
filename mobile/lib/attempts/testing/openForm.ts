import { rulesInScope, stampWithOffset, startDraft } from '@psf/core';

import { aJob, aRule } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';
import { settle, signedInPhone } from '@/testing/testPhone';

import { createAttemptController } from '../attemptController';
import { answerName, exceptionName } from '../formValues';

export const JOB = aJob();

/** The latitude so many metres north of the job's door. */
export const north = (metres) => JOB.lat + metres / 111_194.93;

/** Another address of the job, in another county and due north of its door. */
export const workAt = (metres, change = {}) => ({
  id: testId(),
  ...{
    addressLine: '12 Mill Rd',
    city: 'Katy',
    state: 'TX',
    postcode: '77494',
  },
  ...{ county: 'Fort Bend County', addressKind: 'work', isRuledOut: false },
  ...{ lat: north(metres), lon: JOB.lon, pinSource: 'point' },
  ...change,
});

/** An address that was typed for an attempt that is not sent yet. */
export const UNSENT_ADDRESS = {
  ...{ addressLine: '5 Oak St', city: 'Houston', state: 'TX', postcode: '' },
  ...{ county: 'Harris County', addressKind: 'other', addressId: testId() },
  ...{ lat: null, lon: null, pinSource: null },
};

/** A form with no screen, on a real outbox and a GPS that the test drives. */
export function openForm(phone, initial, knownAtFirst) {
  let known = knownAtFirst;
  let watcher;
  const controller = createAttemptController(initial, {
    store: phone.userStore,
    randomId: testId,
    watchLocation(started) {
      watcher = started;
      return () => undefined;
    },
  });
  if (known) controller.setJob(known);
  controller.watchOtherJobs();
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
    /** The phone learns more of the job. */
    learn(change) {
      known = { ...known, ...change };
      controller.setJob(known);
    },
    /** Picks the listed address on this street or, with none, somewhere else. */
    async chooseAddress(street) {
      const { listed } = form.state.address;
      const address = listed.find((it) => it.addressLine === street);
      if (street && !address) throw new Error(`${street} is not offered`);
      await controller.chooseAddress(address ?? null);
      await settle();
    },
    async typeAddress(parts) {
      for (const [part, value] of Object.entries(parts)) {
        await form.setValue(`typedAddress.${part}`, value);
      }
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
      return openForm(
        phone,
        {
          mode: 'edit',
          draft,
          flags: form.saved.flags,
          isResumed,
        },
        known
      );
    },
    async relaunchAndResume() {
      controller.stopGps();
      await phone.setOffline(false);
      await phone.relaunch();
      await phone.signIn();
      if (initial.mode === 'edit') return form.edit();
      const [draft] = phone.outbox.snapshot().drafts;
      return openForm(phone, { mode: 'resumed', draft }, known);
    },
  };
  return form;
}

/** A blank form on an offline phone. `standing` has any visits and door addresses. */
export async function openJob(jobChange, rules, standing = {}) {
  const job = { ...JOB, ...jobChange };
  const phone = await signedInPhone({ jobs: [JOB], rules });
  await phone.setOffline();
  const start = { id: testId(), createdAt: stampWithOffset(Date.now()) };
  const draft = startDraft(job, rulesInScope(rules, job), start);
  const known = { job, rules, visits: [], doorAddresses: [], ...standing };
  return openForm(phone, { mode: 'new', draft }, known);
}

/** The same under one rule that needs no photo. */
export const openBlank = (rule = {}, jobChange = {}) =>
  openJob(jobChange, [aRule({ minPhotos: 0, ...rule })]);

/** The same with an outcome, so that only the fix is missing. */
export async function openPosted(rule, jobChange) {
  const form = await openBlank(rule, jobChange);
  await form.setValue('outcome', 'posted');
  return form;
}
