import { type InferType, array, object } from 'yup';

import { LIMITS } from '../common/limits';
import { id } from '../common/primitives';
import { attemptInputSchema } from './attempt';
import { photoMetaSchema } from './photo';

/** What `POST /attempts/missing` takes, and what it answers. */
export const attemptIdsSchema = object({
  ids: array(id().required()).max(LIMITS.idsPerRequest).required(),
});

/**
 * An attempt that a restore took from the backend. The phone has deleted its
 * photos, so it describes them, and the backend looks for their files.
 */
export const resentAttemptSchema = object({
  attempt: attemptInputSchema.required(),
  photos: array(photoMetaSchema.required())
    .max(LIMITS.photosPerAttempt)
    .required(),
});
export type ResentAttempt = InferType<typeof resentAttemptSchema>;
