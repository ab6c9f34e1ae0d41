import type { UseFormReturn } from 'react-hook-form';

import { type Draft, type Fix, buildAttempt } from '@psf/core';

import type { Outbox } from '@/lib/outbox/types';
import { Observable } from '@/lib/storage/observable';

import { isStale } from './fixSelection';
import type { CheckedForm } from './formCheck';
import type { AttemptFormValues } from './formValues';
import type { GpsTracker } from './gpsTracker';
import { type InitialDraft, wasSavedWith } from './initialDraft';
import { type SaveQuestion, nextSaveStep } from './saveSteps';

export interface SaveState {
  saveStatus: 'idle' | 'saving' | 'saved';
  saveError: string | null;
  question: SaveQuestion | null;
  /** From the first blocked Save on, whatever is missing is highlighted. */
  blockedSaves: number;
}

interface SaveFlowOptions {
  initial: InitialDraft;
  form: Pick<
    UseFormReturn<AttemptFormValues, unknown, Draft>,
    'handleSubmit' | 'setValue'
  >;
  gps: GpsTracker;
  outbox: Pick<Outbox, 'save'>;
  check(): CheckedForm;
}

/** Runs Save: submits the form, asks each question, and stores the attempt. */
export function createSaveFlow(options: SaveFlowOptions) {
  const { initial, form, gps, outbox, check } = options;
  const state = new Observable<SaveState>({
    saveStatus: 'idle',
    saveError: null,
    question: null,
    blockedSaves: 0,
  });
  let chosenFix: Fix | null = null;
  let timeChosenFor: Fix | null = null;

  async function store(draft: Draft) {
    const isFixStale =
      initial.mode === 'edit'
        ? wasSavedWith(initial, 'staleFix')
        : draft.fix !== null && isStale(draft.fix, Date.now());
    state.patch({ saveStatus: 'saving', question: null, saveError: null });
    try {
      await outbox.save(draft, buildAttempt(draft, { isFixStale }));
      state.patch({ saveStatus: 'saved' });
    } catch (error) {
      const saveError = error instanceof Error ? error.message : `${error}`;
      state.patch({ saveStatus: 'idle', saveError });
    }
  }

  async function runNextStep(validDraft: Draft | null, isConfirmed: boolean) {
    const checked = check();
    const { saveStatus, blockedSaves } = state.get();
    // Both taps of a double tap pass the resolver, so the second stops here.
    if (saveStatus !== 'idle' || checked.missingPermission) return;

    const step = nextSaveStep(validDraft, checked, {
      chosenFix,
      timeChosenFor,
      areWarningsConfirmed:
        isConfirmed ||
        checked.warnings.every(({ flag }) => wasSavedWith(initial, flag)),
    });
    if (step.action === 'store') await store(step.draft);
    else if (step.action === 'ask') state.patch({ question: step.question });
    else state.patch({ question: null, blockedSaves: blockedSaves + 1 });
  }

  return {
    state,
    save: ({ isConfirmed = false } = {}) =>
      form.handleSubmit(
        (draft) => runNextStep(draft, isConfirmed),
        () => runNextStep(null, isConfirmed)
      )(),
    chooseFix(fix: Fix) {
      chosenFix = fix;
      gps.hold(fix);
    },
    chooseTime(attemptedAt: string) {
      timeChosenFor = gps.state.get().fix;
      form.setValue('attemptedAt', attemptedAt);
    },
    dismissQuestion: () => state.patch({ question: null }),
  };
}
