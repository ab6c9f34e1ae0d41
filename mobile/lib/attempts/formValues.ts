import { CATALOGUE_FIELDS, type Detail, type Draft } from '@psf/core';

/** What the server taps and types. react-hook-form holds the only copy. */
export interface AttemptFormValues extends Pick<
  Draft,
  'outcome' | 'nonServiceReason' | 'attemptedAt'
> {
  /** The time field's text while it is not a whole date and time. */
  partialTime: string | null;
  /** One for each field that any outcome could show, blank or not. */
  answers: Detail[];
}

export type AnswerName = `answers.${number}.value`;

/**
 * An answer is named by its index. A coordinator's own question can be any
 * text, such as `a.b[0]` or `__proto__`, so it cannot be part of a path.
 */
export const answerName = (
  { answers }: AttemptFormValues,
  field: string
): AnswerName =>
  `answers.${answers.findIndex((answer) => answer.field === field)}.value`;

export function toFormValues(draft: Draft): AttemptFormValues {
  const { outcome, nonServiceReason, attemptedAt, basis } = draft;
  const fields = new Set([
    ...CATALOGUE_FIELDS,
    ...basis.rules.flatMap((rule) => rule.requiredFields),
  ]);
  const answers = [...fields].map((field) => ({
    field,
    value: draft.answers.find((answer) => answer.field === field)?.value ?? '',
  }));
  return { outcome, nonServiceReason, attemptedAt, partialTime: null, answers };
}

/** The form's values as a draft stores them. */
export const toDraftFields = (values: AttemptFormValues) => ({
  outcome: values.outcome,
  nonServiceReason: values.nonServiceReason,
  attemptedAt: values.attemptedAt,
  // Each answer is copied, because react-hook-form changes its own in place.
  answers: values.answers
    .filter(({ value }) => value !== '')
    .map((answer) => ({ ...answer })),
});
