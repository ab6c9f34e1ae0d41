import { type InferType, array, boolean, object, string } from 'yup';

import { NON_SERVICE_REASONS, OUTCOMES, basisSchema } from './attempt';
import { shotSchema } from './photo';
import { id, instant, latitude, longitude, metres } from './primitives';

export const fixSchema = object({
  lat: latitude().required(),
  lon: longitude().required(),
  accuracyM: metres().required(),
  at: instant().required(),
  isMocked: boolean().required(),
});
export type Fix = InferType<typeof fixSchema>;

/**
 * The New Attempt form at any moment. It is stored as typed, past any limit,
 * so that nothing is lost before Save says what is wrong.
 */
export const draftSchema = object({
  id: id().required(),
  jobId: id().required(),
  createdAt: instant().required(),
  basis: basisSchema.required(),
  outcome: string().oneOf(OUTCOMES).nullable().defined(),
  nonServiceReason: string().oneOf(NON_SERVICE_REASONS).nullable().defined(),
  attemptedAt: instant().required(),
  // A list, not a map: a coordinator's question can be any text at all.
  answers: array(
    object({ field: string().required(), value: string().defined() }).required()
  ).required(),
  fix: fixSchema.nullable().defined(),
  photos: array(shotSchema.required()).required(),
});
export type Draft = InferType<typeof draftSchema>;
