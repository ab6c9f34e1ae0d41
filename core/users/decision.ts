import { type InferType, object, string } from 'yup';

import { id, instant } from '../common/primitives';

/** Who decided or recorded something, and when. */
export const decisionSchema = object({
  userId: id().required(),
  userName: string().required(),
  at: instant().required(),
});
export type Decision = InferType<typeof decisionSchema>;
