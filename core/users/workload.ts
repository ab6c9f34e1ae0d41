import { type InferType, number } from 'yup';

import { instant } from '../common/primitives';
import { userSchema } from './user';

/** A row of `GET /users`. */
export const userWithWorkloadSchema = userSchema.shape({
  openJobs: number().integer().min(0).required(),
  overdueJobs: number().integer().min(0).required(),
  /** Up to five minutes before their latest call. Null if none is known. */
  lastCallAt: instant().nullable().defined(),
});
export type UserWithWorkload = InferType<typeof userWithWorkloadSchema>;
