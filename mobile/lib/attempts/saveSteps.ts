import { type Draft, type Visit, hasLowAccuracy } from '@psf/core';

import type { CheckedForm } from './formCheck';

/** What Save asks before it stores anything. */
export type SaveQuestion =
  | { kind: 'whichVisit'; visits: Visit[]; isSaving: boolean }
  | { kind: 'whichAddress'; isSaving: boolean }
  | { kind: 'lowAccuracy'; accuracyM: number }
  | { kind: 'warnings' };

type SaveStep =
  | { action: 'ask'; question: SaveQuestion }
  | { action: 'block' }
  | { action: 'store'; draft: Draft };

interface SaveContext {
  /** The visits that the server has yet to choose between, if any. */
  undecidedVisits: Visit[];
  /** They are not all at one address. */
  doAddressesDiffer: boolean;
  areWarningsConfirmed: boolean;
}

const ask = (question: SaveQuestion): SaveStep => ({ action: 'ask', question });

/** What a press of Save does. `validDraft` is null if the resolver refused it. */
export function nextSaveStep(
  validDraft: Draft | null,
  { draft, address, plan, gps, problems }: CheckedForm,
  {
    undecidedVisits: visits,
    doAddressesDiffer,
    areWarningsConfirmed,
  }: SaveContext
): SaveStep {
  // The wrong visit may be the only cause of a poor fix or of a warning, so the
  // visit is chosen before either of those blocks Save.
  const blockers = problems.filter(({ code }) => code !== 'unexplained');
  const isUnsure = address.source === 'unsure' || address.isContradicted;
  // The visit decides the address, whose rules decide what else is missing.
  const isVisitFirst =
    isUnsure ||
    doAddressesDiffer ||
    blockers.every(({ part }) => part === 'fix');
  if (visits.length > 1 && isVisitFirst) {
    return ask({ kind: 'whichVisit', visits, isSaving: true });
  }
  if (isUnsure) return ask({ kind: 'whichAddress', isSaving: true });
  const isPoor = hasLowAccuracy(draft, plan) && !gps.isLowAccuracyAccepted;
  if (draft.fix && isPoor && blockers.length === 0) {
    return ask({ kind: 'lowAccuracy', accuracyM: draft.fix.accuracyM });
  }
  if (!validDraft) return { action: 'block' };
  return areWarningsConfirmed
    ? { action: 'store', draft: validDraft }
    : ask({ kind: 'warnings' });
}
