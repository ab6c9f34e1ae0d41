import { type Draft, type Fix, hasLowAccuracy } from '@psf/core';

import { laterFixTime } from './attemptTime';
import { type FixConflict, findFixConflict } from './fixSelection';
import type { CheckedForm } from './formCheck';

/** What Save asks before it stores anything. */
export type SaveQuestion =
  | ({ kind: 'whichFix' } & FixConflict)
  | { kind: 'lowAccuracy'; accuracyM: number }
  | { kind: 'whichTime'; fixAt: string }
  | { kind: 'warnings' };

type SaveStep =
  | { action: 'ask'; question: SaveQuestion }
  | { action: 'block' }
  | { action: 'store'; draft: Draft };

/** The server's answers so far. One about a fix holds only for that fix. */
interface SaveChoices {
  chosenFix: Fix | null;
  timeChosenFor: Fix | null;
  areWarningsConfirmed: boolean;
}

function nextFixQuestion(
  { draft, plan, gps, isEdit }: CheckedForm,
  { chosenFix, timeChosenFor }: SaveChoices
): SaveQuestion | null {
  const { fix } = draft;
  if (!fix) return null;

  const conflict = findFixConflict(gps, plan.maxAccuracyM.value, Date.now());
  if (conflict && !isEdit && fix !== chosenFix) {
    return { kind: 'whichFix', ...conflict };
  }
  if (hasLowAccuracy(draft, plan) && !gps.isLowAccuracyAccepted) {
    return { kind: 'lowAccuracy', accuracyM: fix.accuracyM };
  }
  const fixAt = laterFixTime(draft);
  const isTimeChosen =
    isEdit || fix === timeChosenFor || draft.attemptedAt !== draft.createdAt;
  return fixAt && !isTimeChosen ? { kind: 'whichTime', fixAt } : null;
}

/** What a press of Save does. `validDraft` is null if the resolver refused it. */
export function nextSaveStep(
  validDraft: Draft | null,
  form: CheckedForm,
  choices: SaveChoices
): SaveStep {
  // A fix taken in the car may be the only cause of a warning, so the fix and
  // its time are chosen before the warning's note is required.
  if (form.problems.every(({ code }) => code === 'unexplained')) {
    const question = nextFixQuestion(form, choices);
    if (question) return { action: 'ask', question };
  }
  if (!validDraft) return { action: 'block' };
  return choices.areWarningsConfirmed
    ? { action: 'store', draft: validDraft }
    : { action: 'ask', question: { kind: 'warnings' } };
}
