import { type InferType, array, object, string } from 'yup';

/** Full names. `possible` begins with `likely`, and is empty if nothing is known. */
export const countySuggestionSchema = object({
  likely: string().nullable().defined(),
  possible: array(string().required()).required(),
});
export type CountySuggestion = InferType<typeof countySuggestionSchema>;
