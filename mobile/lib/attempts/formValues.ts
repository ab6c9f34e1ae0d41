import {
  type Answer,
  type AttemptException,
  type Draft,
  EXCEPTION_KINDS,
  type ExceptionKind,
  type FormPlan,
  OUTCOMES,
  type Outcome,
  isAnswerTo,
  shownFields,
  storedAnswer,
} from '@psf/core';

/** What the server taps and types. react-hook-form holds the only copy. */
export interface AttemptFormValues extends Pick<
  Draft,
  'outcome' | 'nonServiceReason'
> {
  /** Null while the attempt has the time of its visit. */
  editedTime: string | null;
  /** The time field's text while it is not a whole date and time. */
  partialTime: string | null;
  /** One for each field of each outcome, blank or not. */
  answers: Answer[];
  /** One for each kind. A statement outlasts a claim that is taken back. */
  exceptions: (AttemptException & { isClaimed: boolean })[];
}

export type AnswerName = `answers.${number}.value`;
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

export function toFormValues(
  draft: Draft,
  planFor: (outcome: Outcome) => FormPlan
): AttemptFormValues {
  const answersUnder = (outcome: Outcome) =>
    shownFields(planFor(outcome))
      .filter((field) => field !== 'notes')
      .map((field) => ({
        field,
        value: storedAnswer(draft, field, outcome),
        outcome,
      }));
  return {
    outcome: draft.outcome,
    nonServiceReason: draft.nonServiceReason,
    editedTime: draft.isTimeEdited ? draft.attemptedAt : null,
    partialTime: null,
    answers: [
      ...OUTCOMES.flatMap(answersUnder),
      { field: 'notes', value: storedAnswer(draft, 'notes', null) },
    ],
    exceptions: EXCEPTION_KINDS.map((kind) => {
      const claimed = draft.exceptions.find((it) => it.kind === kind);
      return { kind, statement: '', ...claimed, isClaimed: !!claimed };
    }),
  };
}

// Each item is copied, because react-hook-form changes its own in place.
export const filledAnswers = ({ answers }: AttemptFormValues) =>
  answers.filter(({ value }) => value !== '').map((answer) => ({ ...answer }));

export const claimsIn = ({ exceptions }: AttemptFormValues) =>
  exceptions
    .filter(({ isClaimed }) => isClaimed)
    .map(({ kind, statement }) => ({ kind, statement }));
