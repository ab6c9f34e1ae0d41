import { type InferType, boolean, object, string } from 'yup';

import { NON_SERVICE_REASONS, OUTCOMES } from '../common/outcomes';
import {
  apiPath,
  id,
  instant,
  latitude,
  longitude,
  sha256Hex,
} from '../common/primitives';
import { zoneOffsetsSchema } from '../common/zones';

/** What the phone knows of a photo at the shutter. */
export const photoMetaSchema = object({
  id: id().required(),
  takenAt: instant().required(),
  lat: latitude().nullable().defined(),
  lon: longitude().nullable().defined(),
  sha256: sha256Hex().required(),
});
export type PhotoMeta = InferType<typeof photoMetaSchema>;

/** The text parts of `POST /photos`. */
export const photoInputSchema = photoMetaSchema.shape({
  attemptId: id().required(),
  jobId: id(),
  sha256: sha256Hex(),
  /** Its attempt goes for review, so it is taken whatever its job. */
  forReview: boolean(),
});
export type PhotoInput = InferType<typeof photoInputSchema>;

export const photoReceiptSchema = object({
  id: id().required(),
  remoteId: string().required(),
  sha256: sha256Hex().required(),
});
export type PhotoReceipt = InferType<typeof photoReceiptSchema>;

export const photoSchema = photoMetaSchema.shape({
  attemptId: id().required(),
  remoteId: string().required(),
  thumbnailUrl: apiPath().required(),
  fullUrl: apiPath().required(),
  /** The zone of its attempt. */
  zoneOffsets: zoneOffsetsSchema,
  /** Its attempt is void. */
  isVoid: boolean(),
  /** These three are its attempt's, as amended. Only a job's list has them. */
  attemptedAt: instant(),
  outcome: string().oneOf(OUTCOMES),
  nonServiceReason: string().oneOf(NON_SERVICE_REASONS).nullable(),
});
export type Photo = InferType<typeof photoSchema>;
