import type { UseFormReturn } from 'react-hook-form';

import {
  type Draft,
  type Visit,
  chosenVisit,
  findVisits,
  isSameTime,
  isService,
} from '@psf/core';

import { Observable } from '@/lib/storage/observable';

import { isAskingAddress } from './addressState';
import type { AddressTracker } from './addressTracker';
import type { CheckedForm } from './formCheck';
import type { AttemptFormValues } from './formValues';
import type { GpsTracker } from './gpsTracker';
import { type InitialDraft, wasSavedWith } from './initialDraft';
import { type SaveQuestion, nextSaveStep } from './saveSteps';

export interface SaveState {
  saveStatus: 'idle' | 'saving' | 'saved' | 'discarded';
  /** This attempt, and those of other jobs at the door. */
  savedCount: number;
  saveError: string | null;
  question: SaveQuestion | null;
  /** From the first blocked Save on, whatever is missing is highlighted. */
  blockedSaves: number;
}

interface SaveFlowOptions {
  initial: InitialDraft;
  form: Pick<UseFormReturn<AttemptFormValues, unknown, Draft>, 'handleSubmit'>;
  gps: GpsTracker;
  address: Pick<AddressTracker, 'addressAt' | 'doRulesDiffer'>;
  /** Resolves to the number of attempts that it saved. */
  saveDraft(draft: Draft): Promise<number>;
  discardDraft(): Promise<void>;
  check(): CheckedForm;
}

const positionIds = (visit: Visit | undefined) =>
  visit?.positions.map(({ id }) => id) ?? [];

/** Runs Save: submits the form, asks each question, and stores the attempt. */
export function createSaveFlow(options: SaveFlowOptions) {
  const { initial, form, gps, address, saveDraft, check } = options;
  const state = new Observable<SaveState>({
    saveStatus: 'idle',
    savedCount: 0,
    saveError: null,
    question: null,
    blockedSaves: 0,
  });
  /** The positions that the server was last offered, and those they picked. */
  let answer: { offeredIds: string[]; pickedIds: string[] } | null = null;

  function visitsToChooseFrom({ draft, plan, visits }: CheckedForm) {
    if (draft.photos.length > 0) return visits;
    // With no photo, nothing shows that the attempt is not happening right now.
    const live = gps.livePosition();
    // Until a reading comes, the present can differ only in its time.
    const isRecent = visits.some(({ at }) => isSameTime(at, live.at));
    if (isRecent && !gps.state.get().latest) return visits;
    return findVisits([...draft.positions, live], plan.maxAccuracyM.value);
  }

  /** An answer stands until a position is taken outside the visit that it picked. */
  function isDecided({ draft, visits, isEdit }: CheckedForm) {
    if (isEdit || !answer) return isEdit;
    const chosenIds = positionIds(chosenVisit(visits));
    const knownIds = [...answer.offeredIds, ...chosenIds];
    return (
      answer.pickedIds.some((id) => chosenIds.includes(id)) &&
      draft.positions.every(({ id }) => knownIds.includes(id))
    );
  }

  async function store(draft: Draft) {
    state.patch({ saveStatus: 'saving', question: null, saveError: null });
    try {
      state.patch({ savedCount: await saveDraft(draft), saveStatus: 'saved' });
    } catch (error) {
      const saveError = error instanceof Error ? error.message : `${error}`;
      state.patch({ saveStatus: 'idle', saveError });
    }
  }

  async function runNextStep(validDraft: Draft | null, isConfirmed: boolean) {
    const checked = check();
    const { saveStatus, blockedSaves } = state.get();
    // Both taps of a double tap pass the resolver, so the second stops here.
    if (saveStatus !== 'idle') return;
    // An answer can bring rules that need the camera, and the form says so.
    if (checked.missingPermission) return state.patch({ question: null });

    const undecidedVisits = isDecided(checked)
      ? []
      : visitsToChooseFrom(checked);
    const step = nextSaveStep(validDraft, checked, {
      undecidedVisits,
      doAddressesDiffer:
        new Set(undecidedVisits.map(address.addressAt)).size > 1,
      areWarningsConfirmed:
        isConfirmed ||
        checked.warnings.every(({ flag }) => wasSavedWith(initial, flag)),
    });
    if (step.action === 'store') await store(step.draft);
    else if (step.action === 'ask') state.patch({ question: step.question });
    else state.patch({ question: null, blockedSaves: blockedSaves + 1 });
  }

  const save = ({ isConfirmed = false } = {}) =>
    form.handleSubmit(
      (draft) => runNextStep(draft, isConfirmed),
      () => runNextStep(null, isConfirmed)
    )();

  const askWhichAddress = () =>
    state.patch({ question: { kind: 'whichAddress', isSaving: false } });

  return {
    state,
    save,
    async discard() {
      await options.discardDraft();
      state.patch({ saveStatus: 'discarded' });
    },
    askWhichVisit() {
      const visits = visitsToChooseFrom(check());
      state.patch({
        question: { kind: 'whichVisit', visits, isSaving: false },
      });
    },
    /** A reading can change the visits while their question is open. */
    updateChoices() {
      const { question } = state.get();
      if (question?.kind !== 'whichVisit') return;
      const visits = visitsToChooseFrom(check());
      state.patch({ question: { ...question, visits } });
    },
    async chooseVisit(visit: Visit) {
      const { question } = state.get();
      if (question?.kind !== 'whichVisit') return;
      answer = {
        offeredIds: question.visits.flatMap(positionIds),
        pickedIds: positionIds(visit),
      };
      gps.choose(visit.positions);
      // The dialog stays open for Save's next question, if it has one.
      if (question.isSaving) await save();
      else state.patch({ question: null });
    },
    askWhichAddress,
    /** Save would ask too, but an address's warnings must come before the papers go. */
    afterOutcome() {
      const checked = check();
      const { outcome } = checked.draft;
      if (!outcome || !isService({ outcome }) || !isAskingAddress(checked))
        return;
      if (address.doRulesDiffer()) askWhichAddress();
    },
    /** Save goes on if it asked, unless the address has yet to be typed. */
    async afterAddress(isComplete: boolean) {
      const { question } = state.get();
      const wasSaving = question?.kind === 'whichAddress' && question.isSaving;
      if (wasSaving && isComplete) await save();
      else state.patch({ question: null });
    },
    dismissQuestion: () => state.patch({ question: null }),
  };
}
