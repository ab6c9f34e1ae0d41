import { type InferType, array, object, string } from 'yup';

import { userSchema } from '../users/user';

/** What comes beside a user's own jobs. Backends up to 1.2.0 send none of it. */
export const jobListExtrasSchema = object({
  user: userSchema.optional().default(undefined),
  /** The ETag that `GET /rules` would give now. */
  rulesEtag: string(),
  /** The last attempts that the backend received from this user. */
  recentAttemptIds: array(string().required()),
});
export type JobListExtras = InferType<typeof jobListExtrasSchema>;
