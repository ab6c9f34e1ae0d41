// An attempt keeps three answers in fields of their own, and the rest in a list.
import { type InferType, object } from 'yup';

import { filledText, text } from '../common/primitives';

export const detailSchema = object({
  field: filledText(),
  value: text().defined(),
});
/** One answer: a catalogue key or a coordinator's question, and its text. */
export type Detail = InferType<typeof detailSchema>;

export interface AnswerFields {
  personServed: string | null;
  description: string | null;
  notes: string;
  details: Detail[];
}

const OWN_FIELDS = ['personServed', 'description', 'notes'] as const;

/** Every answer that is not empty, as one list. */
export const answersOf = (attempt: AnswerFields): Detail[] =>
  [
    ...OWN_FIELDS.map((field) => ({ field, value: attempt[field] ?? '' })),
    ...attempt.details,
  ].filter(({ value }) => value !== '');

export function toAnswerFields(answers: Detail[]): AnswerFields {
  const filled = answers.filter(({ value }) => value !== '');
  const valueOf = (name: string) =>
    filled.find(({ field }) => field === name)?.value ?? null;
  return {
    personServed: valueOf('personServed'),
    description: valueOf('description'),
    notes: valueOf('notes') ?? '',
    details: filled.filter(({ field }) =>
      OWN_FIELDS.every((own) => own !== field)
    ),
  };
}
