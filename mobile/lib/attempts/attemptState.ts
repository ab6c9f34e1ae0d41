import {
  type Draft,
  type FormPlan,
  type FormProblem,
  type RuleWarning,
  findProblems,
  findWarnings,
} from '@psf/core';

import type { Gps } from './fixWatch';
import type { Question } from './saveSteps';

/** What the form has been told and what has happened to it. */
export interface FormFacts {
  draft: Draft;
  plan: FormPlan;
  /** It changes a saved attempt, whose fix stays as it is. */
  isEdit: boolean;
  hasInput: boolean;
  isTimeIncomplete: boolean;
  isCameraDenied: boolean;
  isLowAccuracyAccepted: boolean;
  /** The last write of the draft failed. */
  isDraftAtRisk: boolean;
  /** From the first blocked Save on, whatever is missing is highlighted. */
  blockedSaves: number;
  question: Question | null;
  progress: 'open' | 'saving' | 'saved';
  saveFailure: string | null;
}

export interface AttemptState extends FormFacts {
  gps: Gps;
  problems: FormProblem[];
  warnings: RuleWarning[];
  /** The permission whose absence disables Save. */
  lacks: 'location' | 'camera' | null;
}

export function review(facts: FormFacts, gps: Gps): AttemptState {
  const { draft, plan } = facts;
  const problems = findProblems(draft, plan, {
    now: Date.now(),
    isLowAccuracyAllowed: gps.isWaitOver || facts.isLowAccuracyAccepted,
  });
  if (facts.isTimeIncomplete) problems.push({ part: 'time', code: 'missing' });

  const lacksLocation = gps.access === 'denied' && !facts.isEdit;
  const lacksCamera =
    facts.isCameraDenied && problems.some(({ part }) => part === 'photos');
  return {
    ...facts,
    gps,
    problems,
    warnings: findWarnings(draft, plan),
    lacks: lacksLocation ? 'location' : lacksCamera ? 'camera' : null,
  };
}

/** Where on the form something sits: a part, or one answer. */
export type Place = Exclude<FormProblem['part'], 'answer'> | `answer:${string}`;

export const placeOf = (problem: FormProblem): Place =>
  problem.part === 'answer' ? `answer:${problem.field}` : problem.part;
