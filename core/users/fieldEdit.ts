import { type InferType, string } from 'yup';

import { decisionSchema } from './decision';

/** The records whose edits are noted. A job has its timeline instead. */
export const EDITED_KINDS = [
  'rule',
  'client',
  'user',
  'profile',
  'company',
  'wording',
] as const;
export type EditedKind = (typeof EDITED_KINDS)[number];

/** There is one company, but every edited record has an id. */
export const COMPANY_ID = 'company';

/** Who last changed one field of a record. */
export const fieldEditSchema = decisionSchema.shape({
  field: string().required(),
});
export type FieldEdit = InferType<typeof fieldEditSchema>;
