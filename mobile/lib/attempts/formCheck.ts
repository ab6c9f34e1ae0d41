import { type FieldErrors, type Resolver, set } from 'react-hook-form';

import {
  type Draft,
  type FormPlan,
  type FormProblem,
  type RuleWarning,
  findProblems,
  findWarnings,
} from '@psf/core';

import {
  type AnswerName,
  type AttemptFormValues,
  answerName,
  toDraftFields,
} from './formValues';
import type { GpsState } from './gpsTracker';
import type { InitialDraft } from './initialDraft';
import type { CameraState } from './photoCapture';

const FIELD_NAMES = {
  fix: 'fix',
  outcome: 'outcome',
  reason: 'nonServiceReason',
  photos: 'photos',
  time: 'attemptedAt',
} as const;

/** Where an error can be: a path in the form's values, the fix or the photos. */
export type FieldName =
  (typeof FIELD_NAMES)[keyof typeof FIELD_NAMES] | AnswerName;

/** What the check needs besides the form's values. */
interface CheckContext {
  initial: InitialDraft;
  plan: FormPlan;
  gps: GpsState;
  camera: CameraState;
}

export interface CheckedForm {
  draft: Draft;
  plan: FormPlan;
  gps: GpsState;
  /** The form changes a saved attempt, whose fix stays as it is. */
  isEdit: boolean;
  problems: (FormProblem & { name: FieldName })[];
  warnings: RuleWarning[];
  /** A denied permission that disables Save. */
  missingPermission: 'location' | 'camera' | null;
}

/** Joins the values, the fix and the photos into a draft, and checks it. */
export function checkForm(
  values: AttemptFormValues,
  { initial, plan, gps, camera }: CheckContext
): CheckedForm {
  const isEdit = initial.mode === 'edit';
  const draft: Draft = {
    ...initial.draft,
    ...toDraftFields(values),
    fix: gps.fix,
    photos: camera.photos,
  };

  const problems = findProblems(draft, plan, {
    now: Date.now(),
    isLowAccuracyAllowed: gps.isWaitOver || gps.isLowAccuracyAccepted,
  });
  if (values.partialTime !== null) {
    problems.push({ part: 'time', code: 'missing' });
  }

  const needsLocation = gps.access === 'denied' && !isEdit;
  const needsCamera =
    camera.isDenied && problems.some(({ part }) => part === 'photos');
  return {
    draft,
    plan,
    gps,
    isEdit,
    problems: problems.map((problem) => ({
      ...problem,
      name:
        problem.part === 'answer'
          ? answerName(values, problem.field)
          : FIELD_NAMES[problem.part],
    })),
    warnings: findWarnings(draft, plan),
    missingPermission: needsLocation
      ? 'location'
      : needsCamera
        ? 'camera'
        : null,
  };
}

/** The resolver gives Save its draft, so only one that passed can be stored. */
export const createResolver =
  (
    check: (values: AttemptFormValues) => CheckedForm
  ): Resolver<AttemptFormValues, unknown, Draft> =>
  (values) => {
    const { draft, problems } = check(values);
    if (problems.length === 0) return { values: draft, errors: {} };

    const errors: FieldErrors<AttemptFormValues> = {};
    for (const { name, code } of problems) set(errors, name, { type: code });
    return { values: {}, errors };
  };
