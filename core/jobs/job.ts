import { type InferType, array, number, object, string } from 'yup';

import { LIMITS } from '../common/limits';
import {
  calendarDay,
  filledText,
  id,
  instant,
  latitude,
  longitude,
  text,
} from '../common/primitives';
import { zoneOffsetsSchema } from '../common/zones';

export const JOB_STATUSES = [
  'open',
  'served',
  'nonserved',
  'cancelled',
] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

/** Where a job's coordinates came from, most exact first. */
export const PIN_SOURCES = ['manual', 'point', 'range', 'zip'] as const;
export type PinSource = (typeof PIN_SOURCES)[number];

export const streetAddressSchema = object({
  addressLine: filledText(),
  city: filledText(),
  state: filledText(),
  postcode: filledText().matches(
    /^\s*\d{5}([\s-]*\d{4})?\s*$/,
    'Use five digits, or ZIP+4'
  ),
});
export type Address = InferType<typeof streetAddressSchema>;

export const pinSchema = object({
  lat: latitude().required(),
  lon: longitude().required(),
  pinSource: string().oneOf(PIN_SOURCES).required(),
});
export type Pin = InferType<typeof pinSchema>;

/** The IANA time zone at a pin, such as `America/Chicago`. */
export const pinZoneSchema = object({ timeZone: filledText() });

const jobFields = {
  caseNumber: filledText(),
  recipientName: filledText(),
  documents: array(filledText()).max(LIMITS.documentsPerJob).required(),
  county: filledText(),
  clientId: id().required(),
  assignedUserId: id().required(),
  dueDate: calendarDay().required(),
  /** `manual` when the office chose the time zone. */
  timeZoneSource: string().oneOf(['pin', 'manual'] as const),
};

/** With `lat` and `lon` the pin is manual; without, the backend geocodes. */
export const jobInputSchema = streetAddressSchema.shape(jobFields).shape({
  id: id(),
  instructions: text(LIMITS.notesLength),
  lat: latitude().nullable(),
  lon: longitude().nullable(),
  /** Null or empty asks for the pin's zone. */
  timeZone: text().nullable(),
  updatedAt: instant(),
});
export type JobInput = InferType<typeof jobInputSchema>;

export const jobProgressSchema = object({
  status: string().oneOf(JOB_STATUSES).required(),
  attemptCount: number().integer().min(0).required(),
  /** Rises with every change to the job, so the higher of two copies is newer. */
  version: number().integer().min(0).required(),
});
export type JobProgress = InferType<typeof jobProgressSchema>;

export const jobSchema = streetAddressSchema
  .shape(jobFields)
  .concat(pinSchema)
  .concat(jobProgressSchema)
  .shape({
    id: id().required(),
    clientName: string().required(),
    instructions: string().defined(),
    updatedAt: instant().required(),
    // A job that 1.1.0 stored on a phone has no zone until the next sync.
    timeZone: string(),
    zoneOffsets: zoneOffsetsSchema,
  });
export type Job = InferType<typeof jobSchema>;

/** `served` is missing: only a service attempt sets it. */
export const statusChangeSchema = object({
  status: string()
    .oneOf(['open', 'nonserved', 'cancelled'] as const)
    .required(),
});
export type StatusChange = InferType<typeof statusChangeSchema>;
