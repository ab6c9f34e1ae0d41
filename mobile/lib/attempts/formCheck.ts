import { type FieldErrors, type Resolver, set } from 'react-hook-form';

import {
  type Draft,
  type ExceptionKind,
  type FormPlan,
  type FormProblem,
  type RuleWarning,
  type Visit,
  chosenVisit,
  findProblems,
  findVisits,
  findWarnings,
  possibleExceptions,
  toZone,
  wasClockBehind,
} from '@psf/core';

import type { AddressState } from './addressState';
import {
  type AnswerName,
  type AttemptFormValues,
  type StatementName,
  type TypedAddressName,
  answerName,
  claimsIn,
  exceptionName,
  filledAnswers,
} from './formValues';
import type { GpsState } from './gpsTracker';
import { type InitialDraft, wasSavedWith } from './initialDraft';
import type { CameraState } from './photoCapture';

const FIELD_NAMES = {
  address: 'address',
  hazard: 'hazard',
  fix: 'fix',
  outcome: 'outcome',
  reason: 'nonServiceReason',
  photos: 'photos',
  time: 'editedTime',
} as const;

/** Where an error can be: a path in the form's values, or a part outside them. */
export type FieldName =
  | (typeof FIELD_NAMES)[keyof typeof FIELD_NAMES]
  | AnswerName
  | StatementName
  | TypedAddressName;

/** What the check needs besides the form's values. */
interface CheckContext {
  initial: InitialDraft;
  declinedBasis: Draft['declinedBasis'];
  jobVisits: Draft['jobVisits'];
  address: AddressState;
  plan: FormPlan;
  gps: GpsState;
  camera: CameraState;
  isClockBehindNow: boolean;
  /** Holds back the warning about the name. Save never does. */
  isTypingName: boolean;
}

export interface CheckedForm {
  draft: Draft;
  address: AddressState;
  plan: FormPlan;
  gps: GpsState;
  /** The form changes a saved attempt, whose fix stays as it is. */
  isEdit: boolean;
  visits: Visit[];
  /** The attempt's time unless the server edits it. */
  recordedAt: string;
  isClockBehind: boolean;
  offeredExceptions: ExceptionKind[];
  problems: (FormProblem & { name: FieldName })[];
  warnings: RuleWarning[];
  /** A denied permission that disables Save. */
  missingPermission: 'location' | 'camera' | null;
}

function nameOf(problem: FormProblem, values: AttemptFormValues): FieldName {
  if (problem.part === 'answer') return answerName(values, problem.field);
  if (problem.part === 'typedAddress') return `typedAddress.${problem.field}`;
  return problem.part === 'statement'
    ? `${exceptionName(problem.kind)}.statement`
    : FIELD_NAMES[problem.part];
}

/** A permission that is denied, or location that is off, is never an exception. */
function isExcusable(kind: ExceptionKind, context: CheckContext) {
  const { initial, gps, camera } = context;
  if (wasSavedWith(initial, kind)) return true;
  if (kind === 'noGps') return gps.isWaitOver && gps.access === 'granted';
  return kind !== 'unsafePhoto' || !camera.isDenied;
}

/** Joins the values, the visit and the photos into a draft, and checks it. */
export function checkForm(
  values: AttemptFormValues,
  context: CheckContext
): CheckedForm {
  const { initial, address, plan, gps, camera, isClockBehindNow } = context;
  const { draft: stored } = initial;
  const isEdit = initial.mode === 'edit';
  const { positions } = gps;
  const { photos } = camera;

  const visits = findVisits(positions, plan.maxAccuracyM.value);
  const visit = chosenVisit(visits);
  const fix = isEdit ? stored.fix : (visit?.fix ?? null);
  const savedAt = isEdit && !stored.isTimeEdited ? stored.attemptedAt : null;
  const atTheDoor = (stamp: string) => toZone(stamp, address.basis.zoneOffsets);
  const recordedAt = atTheDoor(savedAt ?? visit?.at ?? stored.createdAt);
  const offeredExceptions = possibleExceptions({ fix, photos }, plan).filter(
    (kind) => isExcusable(kind, context)
  );
  const claims = claimsIn(values);
  const disallowed = claims.filter(
    ({ kind }) => !plan.exceptions.includes(kind)
  );
  const draft: Draft = {
    ...stored,
    createdAt: atTheDoor(stored.createdAt),
    basis: address.basis,
    addressSource: address.source,
    // The state is filled in when "Somewhere else" is first chosen.
    typedAddress: values.typedAddress.state
      ? { ...values.typedAddress }
      : undefined,
    jobVisits: context.jobVisits,
    hazard: values.hazard || undefined,
    otherJobIds: values.otherJobIds.length > 0 ? values.otherJobIds : undefined,
    declinedBasis: context.declinedBasis,
    outcome: values.outcome,
    nonServiceReason: values.nonServiceReason,
    attemptedAt: values.editedTime ? atTheDoor(values.editedTime) : recordedAt,
    isTimeEdited: values.editedTime !== null,
    answers: filledAnswers(values),
    fix,
    positions,
    photos,
    exceptions: claims.filter(({ kind }) => offeredExceptions.includes(kind)),
    disallowedExceptions: disallowed.length > 0 ? disallowed : undefined,
  };

  const warnings = findWarnings(draft, plan).filter(
    ({ flag }) => !context.isTypingName || flag !== 'nameDiffers'
  );
  const problems = findProblems(draft, plan, {
    // To a clock that is behind, the true time would seem to be in the future.
    now: isClockBehindNow ? Infinity : Date.now(),
    isLowAccuracyAllowed: gps.isWaitOver || gps.isLowAccuracyAccepted,
    warnings,
  });
  if (values.partialTime !== null) {
    problems.push({ part: 'time', code: 'missing' });
  }

  const needsLocation = gps.access === 'denied' && !isEdit;
  const needsCamera =
    camera.isDenied && problems.some(({ part }) => part === 'photos');
  return {
    draft,
    address,
    plan,
    gps,
    isEdit,
    visits,
    recordedAt,
    isClockBehind: visit ? wasClockBehind(visit) : isClockBehindNow,
    offeredExceptions,
    problems: problems.map((it) => ({ ...it, name: nameOf(it, values) })),
    warnings,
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
