import {
  type Answer,
  type AttemptException,
  type Draft,
  EXCEPTION_KINDS,
  type ExceptionKind,
  type FormPlan,
  OUTCOMES,
  type Outcome,
  type OutcomeAndAnswers,
  type TypedAddress,
  fieldKey,
  isAnswerTo,
  shownFields,
  storedAnswer,
} from '@psf/core';

import { BLANK_ADDRESS } from './doorAddress';

/** What the server taps and types. react-hook-form holds the only copy. */
export interface AttemptFormValues extends Pick<
  Draft,
  'outcome' | 'nonServiceReason'
> {
  /** Null while the attempt has the time of its visit. */
  editedTime: string | null;
  /** The time field's text while it is not a whole date and time. */
  partialTime: string | null;
  /**
   * One for each field of each outcome, blank or not. One that only another
   * address's rules ask for stays here, unseen and unsent.
   */
  answers: Answer[];
  /** One for each kind. A statement outlasts a claim that is taken back. */
  exceptions: (AttemptException & { isClaimed: boolean })[];
  typedAddress: TypedAddress;
  hazard: string;
  otherJobIds: string[];
}

export type AnswerName = `answers.${number}.value`;
export type TypedAddressName = `typedAddress.${keyof TypedAddress}`;
export type StatementName = `exceptions.${number}.statement`;

/**
 * An answer is named by its index. A coordinator's own question can be any
 * text, such as `a.b[0]` or `__proto__`, so it cannot be part of a path.
 */
export const answerName = (
  { answers, outcome }: AttemptFormValues,
  field: string
): AnswerName =>
  `answers.${answers.findIndex(isAnswerTo(field, outcome))}.value`;

export const exceptionName = (kind: ExceptionKind) =>
  `exceptions.${EXCEPTION_KINDS.indexOf(kind)}` as const;

type PlanFor = (outcome: Outcome) => FormPlan;

const blankAnswers = (planFor: PlanFor) =>
  OUTCOMES.flatMap((outcome) =>
    shownFields(planFor(outcome))
      .filter((field) => field !== 'notes')
      .map((field) => ({ field, value: '', outcome }))
  );

const keyOf = ({ field, outcome }: Answer) => `${outcome} ${fieldKey(field)}`;

/**
 * What to write into the answers, and where, when other rules come to apply. No
 * answer moves, so no field's name changes. One may take a new spelling.
 */
export function answersToAdd(answers: Answer[], planFor: PlanFor) {
  const indexes = new Map(answers.map((answer, at) => [keyOf(answer), at]));
  let nextIndex = answers.length;
  return blankAnswers(planFor).flatMap((blank) => {
    const index = indexes.get(keyOf(blank)) ?? nextIndex;
    if (index === nextIndex) nextIndex += 1;
    const { field, value = '' } = answers[index] ?? {};
    return field === blank.field ? [] : { index, answer: { ...blank, value } };
  });
}

export function toFormValues(
  draft: Draft,
  planFor: PlanFor
): AttemptFormValues {
  const asked = blankAnswers(planFor).map(({ field, outcome }) => ({
    field,
    value: storedAnswer(draft, field, outcome),
    outcome,
  }));
  const askedKeys = new Set(asked.map(keyOf));
  const unasked = draft.answers.filter(
    (it) => it.outcome && it.field !== 'notes' && !askedKeys.has(keyOf(it))
  );
  const claims = [...draft.exceptions, ...(draft.disallowedExceptions ?? [])];
  return {
    outcome: draft.outcome,
    nonServiceReason: draft.nonServiceReason,
    editedTime: draft.isTimeEdited ? draft.attemptedAt : null,
    partialTime: null,
    answers: [
      ...asked,
      ...unasked,
      { field: 'notes', value: storedAnswer(draft, 'notes', null) },
    ],
    exceptions: EXCEPTION_KINDS.map((kind) => {
      const claimed = claims.find((it) => it.kind === kind);
      return { kind, statement: '', ...claimed, isClaimed: !!claimed };
    }),
    typedAddress: draft.typedAddress ?? BLANK_ADDRESS,
    hazard: draft.hazard ?? '',
    otherJobIds: draft.otherJobIds ?? [],
  };
}

/** The blank answers that a suggestion can fill. What was typed stays. */
export const suggestedAnswers = (
  { answers }: AttemptFormValues,
  suggestion: OutcomeAndAnswers
) =>
  answers.flatMap(({ field, value: typed, outcome = null }, index) => {
    const value = storedAnswer(suggestion, field, outcome);
    return typed === '' && value !== '' ? { index, value } : [];
  });

// Each item is copied, because react-hook-form changes its own in place.
export const filledAnswers = ({ answers }: AttemptFormValues) =>
  answers.filter(({ value }) => value !== '').map((answer) => ({ ...answer }));

export const claimsIn = ({ exceptions }: AttemptFormValues) =>
  exceptions
    .filter(({ isClaimed }) => isClaimed)
    .map(({ kind, statement }) => ({ kind, statement }));
