import { replaceEqualDeep } from '@tanstack/react-query';

import { createFormControl } from 'react-hook-form';

import {
  type AttemptAddress,
  type Basis,
  type Draft,
  type Outcome,
  isVisitOf,
} from '@psf/core';

import type { WatchLocation } from '@/lib/services/location/types';
import type { UserStore } from '@/lib/session/userStore';
import { Observable } from '@/lib/storage/observable';

import type { KnownJob } from './addressList';
import { isTypingAddress } from './addressState';
import { createAddressTracker } from './addressTracker';
import { type AutosaveState, createDraftAutosave } from './draftAutosave';
import { type CheckedForm, checkForm, createResolver } from './formCheck';
import { createFormInputs } from './formInputs';
import { createPlanner } from './formPlans';
import {
  type AttemptFormValues,
  answersToAdd,
  toFormValues,
} from './formValues';
import { createGpsTracker } from './gpsTracker';
import type { InitialDraft } from './initialDraft';
import { createNameTyping } from './nameTyping';
import {
  type OtherJob,
  type VisitStore,
  createOtherJobTracker,
  pickedJobs,
} from './otherJobs';
import { createPhotoCapture } from './photoCapture';
import { type SaveState, createSaveFlow } from './saveFlow';
import { saveVisit } from './saveVisit';

interface AttemptServices {
  store: VisitStore & Pick<UserStore, 'lastContact'>;
  watchLocation: WatchLocation;
  randomId(): string;
}

/** What the screen shows. It is derived after each change, and never edited. */
export interface AttemptState extends CheckedForm, AutosaveState, SaveState {
  isCameraDenied: boolean;
  otherJobs: readonly OtherJob[];
}

export type AttemptController = ReturnType<typeof createAttemptController>;

/**
 * Connects one open form to its job, the GPS, the camera, its stored draft and Save.
 * It needs no screen, so a test can drive it directly.
 */
export function createAttemptController(
  initial: InitialDraft,
  { store, watchLocation, randomId }: AttemptServices
) {
  const { draft: stored } = initial;
  const { outbox } = store;
  let { declinedBasis, jobVisits } = stored;
  const planUnder = createPlanner();
  const address = createAddressTracker({ initial, randomId, planUnder });
  const planFor = (outcome: Outcome | null) =>
    planUnder(address.get().basis, outcome);

  const form = createFormControl<AttemptFormValues, unknown, Draft>({
    defaultValues: toFormValues(stored, planFor),
    resolver: createResolver(check),
    // Fields select their error from `AttemptState`, since a GPS reading or a
    // photo can change it too, and validating again would redraw them all.
    reValidateMode: 'onSubmit',
    shouldFocusError: false,
  });
  const autosave = createDraftAutosave({
    initial,
    outbox,
    getDraft: (): Draft => state.get().draft,
  });
  const gps = createGpsTracker({
    initial,
    watchLocation,
    getLimitM: () => planFor(form.getValues('outcome')).maxAccuracyM.value,
    getLastContact: store.lastContact.get,
    randomId,
    onPositionsChange() {
      saveFlow.updateChoices();
      void autosave.write();
    },
  });
  const camera = createPhotoCapture({
    initial,
    gps,
    outbox,
    randomId,
    onPhotosChange: autosave.handleInput,
  });
  const saveFlow = createSaveFlow({
    initial,
    form,
    gps,
    address,
    check,
    discardDraft: () => outbox.discardDraft(stored.id),
    saveDraft: (draft): Promise<number> =>
      saveVisit(draft, pickedJobs(state.get()), { outbox, randomId }),
  });
  const mayOffer = initial.mode !== 'edit' && !stored.sameVisit;
  // The list rests during Save, whose own copies would empty it.
  const otherJobs = createOtherJobTracker(
    store,
    () => mayOffer && saveFlow.state.get().saveStatus === 'idle'
  );
  const nameTyping = createNameTyping(stored);

  function check(
    values: AttemptFormValues = form.getValues(),
    isTypingName = false
  ): CheckedForm {
    return checkForm(values, {
      initial,
      declinedBasis,
      jobVisits,
      isTypingName,
      address: address.get(),
      plan: planFor(values.outcome),
      gps: gps.state.get(),
      camera: camera.state.get(),
      isClockBehindNow: gps.isClockBehind(),
    });
  }

  function deriveState(): AttemptState {
    const checked = check(form.getValues(), nameTyping.state.get());
    return {
      ...checked,
      ...autosave.state.get(),
      ...saveFlow.state.get(),
      isCameraDenied: camera.state.get().isDenied,
      otherJobs: otherJobs.listFor(checked.draft),
    };
  }
  const state = new Observable(deriveState());

  let isAddingAnswers = false;
  function updateAddress() {
    const { rules } = address.get().basis;
    const { typedAddress: typed, outcome, answers } = form.getValues();
    address.update({ typed, outcome, positions: gps.state.get().positions });
    if (address.get().basis.rules === rules) return;
    isAddingAnswers = true;
    for (const { index, answer } of answersToAdd(answers, planFor)) {
      form.setValue(`answers.${index}`, answer);
    }
    isAddingAnswers = false;
  }

  function updateState() {
    updateAddress();
    const next = deriveState();
    const warnings = replaceEqualDeep(state.get().warnings, next.warnings);
    state.set({ ...next, warnings });
  }

  function handleInput() {
    const { warnings, draft } = state.get();
    const isWarned = warnings.some((it) => it.flag === 'nameDiffers');
    nameTyping.noteInput(form.getValues(), isWarned);
    gps.noteInput();
    updateState();
    if (state.get().draft.outcome !== draft.outcome) saveFlow.afterOutcome();
    void autosave.handleInput();
  }

  for (const part of [autosave, gps, camera, saveFlow, nameTyping]) {
    part.state.subscribe(updateState);
  }
  form.subscribe({
    formState: { values: true },
    callback() {
      if (!isAddingAnswers) handleInput();
    },
  });

  return {
    form,
    getState: state.get,
    subscribe: state.subscribe,

    /** Call it when the form opens, and whenever the phone learns more of the job. */
    setJob(known: KnownJob) {
      const { basis } = address.get();
      jobVisits = known.visits.filter((it) => !isVisitOf(it, stored));
      address.setJob(known);
      updateState();
      // Confirming it would store an address that the server has not seen.
      if (address.get().basis !== basis) saveFlow.dismissQuestion();
    },
    /** Returns the function that stops it. */
    watchOtherJobs: () => otherJobs.watch(updateState),
    addressAt: address.addressAt,
    askWhichAddress: saveFlow.askWhichAddress,
    /** Null is somewhere else. */
    chooseAddress(picked: AttemptAddress | null) {
      const isComplete = !!picked || isTypingAddress(address.get().source);
      address.choose(picked);
      if (picked || form.getValues('typedAddress.state')) handleInput();
      else form.setValue('typedAddress.state', address.get().basis.state);
      return saveFlow.afterAddress(isComplete);
    },
    leaveName: nameTyping.leaveField,

    ...createFormInputs({ form, gps, getState: state.get }),

    /** Notes that the server was offered this changed job, and did not take it. */
    keepOldDetails(offered: Basis) {
      declinedBasis = offered;
      updateState();
      void autosave.write();
    },

    startGps: gps.start,
    stopGps: gps.stop,
    acceptLowAccuracy: gps.acceptLowAccuracy,
    refreshFix() {
      saveFlow.dismissQuestion();
      gps.refresh();
    },

    setCameraDenied: camera.setDenied,
    addPhoto: camera.addPhoto,
    removePhoto: camera.removePhoto,

    save(options?: { isConfirmed?: boolean }) {
      nameTyping.finish();
      return saveFlow.save(options);
    },
    discard: saveFlow.discard,
    askWhichVisit: saveFlow.askWhichVisit,
    chooseVisit: saveFlow.chooseVisit,
    dismissQuestion: saveFlow.dismissQuestion,
  };
}
