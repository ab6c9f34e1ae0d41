import { type InferType, mixed, object, string } from 'yup';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The body of every API error. `fields` maps a path to what is wrong there. */
export const problemSchema = object({
  code: string().required(),
  message: string().required(),
  fields: mixed<Record<string, string>>(),
});
export type Problem = InferType<typeof problemSchema>;
