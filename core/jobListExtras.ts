import { type InferType, array, object, string } from 'yup';

import { awaitedProofSchema } from './proofs/proof';
import { userSchema } from './users/user';

/** What comes beside a user's own jobs. Backends up to 1.2.0 send none of it. */
export const jobListExtrasSchema = object({
  user: userSchema.optional().default(undefined),
  /** The ETag that `GET /rules` would give now. */
  rulesEtag: string(),
  /** The last attempts that the backend received from this user. */
  recentAttemptIds: array(string().required()),
  /** Newest first, also on jobs since reassigned. Sent from 1.5.0. */
  awaitedProofs: array(awaitedProofSchema.required()),
});
export type JobListExtras = InferType<typeof jobListExtrasSchema>;
