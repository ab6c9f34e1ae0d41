import { replaceEqualDeep } from '@tanstack/react-query';

import { createFormControl } from 'react-hook-form';

import {
  type Basis,
  type Draft,
  type ExceptionKind,
  type FormPlan,
  type Outcome,
  chosenVisit,
  planForm,
} from '@psf/core';

import type { Outbox } from '@/lib/outbox/types';
import type { WatchLocation } from '@/lib/services/location/types';
import { Observable } from '@/lib/storage/observable';

import { toLocalTime, toTimestamp } from './attemptTime';
import { type AutosaveState, createDraftAutosave } from './draftAutosave';
import { type CheckedForm, checkForm, createResolver } from './formCheck';
import {
  type AttemptFormValues,
  exceptionName,
  toFormValues,
} from './formValues';
import { createGpsTracker } from './gpsTracker';
import type { InitialDraft } from './initialDraft';
import { createPhotoCapture } from './photoCapture';
import { type SaveState, createSaveFlow } from './saveFlow';

interface AttemptServices {
  outbox: Pick<
    Outbox,
    'keepDraft' | 'keepEdit' | 'keepPhoto' | 'dropPhoto' | 'save'
  >;
  watchLocation: WatchLocation;
  randomId(): string;
  /** The backend's time when the phone last heard from it, in milliseconds. */
  getLastContact(): number | null;
}

/** What the screen shows. It is derived after each change, and never edited. */
export interface AttemptState extends CheckedForm, AutosaveState, SaveState {
  isCameraDenied: boolean;
}

export type AttemptController = ReturnType<typeof createAttemptController>;

/**
 * Connects one open form to the GPS, the camera, its stored draft and Save.
 * It needs no screen, so a test can drive it directly.
 */
export function createAttemptController(
  initial: InitialDraft,
  { outbox, watchLocation, randomId, getLastContact }: AttemptServices
) {
  // Each plan is made once, since a new object would redraw every field.
  const plans = new Map<Outcome | null, FormPlan>();
  function planFor(outcome: Outcome | null): FormPlan {
    const plan = plans.get(outcome) ?? planForm(initial.draft.basis, outcome);
    plans.set(outcome, plan);
    return plan;
  }

  let { declinedBasis } = initial.draft;
  const form = createFormControl<AttemptFormValues, unknown, Draft>({
    defaultValues: toFormValues(initial.draft, planFor),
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
    getLastContact,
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
  const saveFlow = createSaveFlow({ initial, form, gps, outbox, check });

  function check(values: AttemptFormValues = form.getValues()): CheckedForm {
    return checkForm(values, {
      initial,
      declinedBasis,
      plan: planFor(values.outcome),
      gps: gps.state.get(),
      camera: camera.state.get(),
      isClockBehindNow: gps.isClockBehind(),
    });
  }

  const deriveState = (): AttemptState => ({
    ...check(),
    ...autosave.state.get(),
    ...saveFlow.state.get(),
    isCameraDenied: camera.state.get().isDenied,
  });
  const state = new Observable(deriveState());

  function updateState() {
    const next = deriveState();
    const warnings = replaceEqualDeep(state.get().warnings, next.warnings);
    state.set({ ...next, warnings });
  }

  for (const part of [autosave, gps, camera, saveFlow]) {
    part.state.subscribe(updateState);
  }
  form.subscribe({
    formState: { values: true },
    callback() {
      gps.noteInput();
      updateState();
      void autosave.handleInput();
    },
  });

  return {
    form,
    getState: state.get,
    subscribe: state.subscribe,

    /** Takes the time field's text. Until it is whole, the last time stands. */
    setLocalTime(text: string) {
      const time = toTimestamp(text, initial.draft.basis.zoneOffsets);
      const isPutBack = text === toLocalTime(state.get().recordedAt);
      if (time) form.setValue('editedTime', isPutBack ? null : time);
      form.setValue('partialTime', time ? null : text);
    },

    claimException(kind: ExceptionKind, isClaimed: boolean) {
      form.setValue(`${exceptionName(kind)}.isClaimed`, isClaimed);
      // Once the visit is chosen, a later reading cannot take the claim's place.
      const visit = chosenVisit(state.get().visits);
      if (visit && kind === 'noGps' && isClaimed) gps.choose(visit.positions);
    },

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

    save: saveFlow.save,
    askWhichVisit: saveFlow.askWhichVisit,
    chooseVisit: saveFlow.chooseVisit,
    dismissQuestion: saveFlow.dismissQuestion,
  };
}
