import { type InferType, array, object, string } from 'yup';

import { LIMITS } from '../common/limits';
import { EXCEPTION_KINDS, OUTCOMES } from '../common/outcomes';
import {
  filledText,
  id,
  instant,
  latitude,
  longitude,
  metres,
  text,
} from '../common/primitives';
import { jobProgressSchema } from '../jobs/job';
import { basisSchema } from './basis';
import { PHONE_FLAGS } from './flags';

export const NON_SERVICE_REASONS = [
  'noAnswer',
  'vacant',
  'wrongAddress',
  'refused',
  'other',
] as const;
export type NonServiceReason = (typeof NON_SERVICE_REASONS)[number];

export const detailSchema = object({
  field: filledText(),
  value: text().defined(),
});
/** One answer: a catalogue key or a coordinator's question, and its text. */
export type Detail = InferType<typeof detailSchema>;

const exceptionSchema = object({
  kind: string().oneOf(EXCEPTION_KINDS).required(),
  statement: filledText(LIMITS.statementLength),
});
/** Something that the rules let the server go without, and their reason. */
export type AttemptException = InferType<typeof exceptionSchema>;

const reason = string().oneOf(NON_SERVICE_REASONS).nullable();
const details = array(detailSchema.required());

const commonSchema = object({
  id: id().required(),
  jobId: id().required(),
  outcome: string().oneOf(OUTCOMES).required(),
  attemptedAt: instant().required(),
  // These three are null with the `noGps` exception.
  lat: latitude().nullable().defined(),
  lon: longitude().nullable().defined(),
  accuracyM: metres().nullable().defined(),
  photoIds: array(id().required())
    .max(LIMITS.photosPerAttempt)
    .required()
    .test(
      'distinct',
      'Names a photo twice',
      (ids) => !Array.isArray(ids) || new Set(ids).size === ids.length
    ),
  createdAt: instant().required(),
});

/** What `POST /attempts` takes. Fields that the backend owns are ignored. */
export const attemptInputSchema = commonSchema
  .shape({
    userId: id(),
    nonServiceReason: reason,
    personServed: text().nullable(),
    description: text().nullable(),
    notes: text(LIMITS.notesLength),
    details,
    exceptions: array(exceptionSchema.required()).max(EXCEPTION_KINDS.length),
    fixAt: instant().nullable(),
    flags: array(string().oneOf(PHONE_FLAGS).required()).max(
      PHONE_FLAGS.length
    ),
    basis: basisSchema.nullable().default(undefined),
  })
  .test('reason', (attempt, { createError }) => {
    const needsReason = attempt?.outcome === 'nonservice';
    if (needsReason === (attempt?.nonServiceReason != null)) return true;
    return createError({
      path: 'nonServiceReason',
      message: needsReason
        ? 'Required for a non-service outcome'
        : 'Only a non-service outcome has a reason',
    });
  })
  .test('position', (attempt, { createError }) =>
    attempt?.lat === 0 && attempt.lon === 0
      ? createError({ path: 'lat', message: '0,0 is not a GPS fix' })
      : true
  );
export type AttemptInput = InferType<typeof attemptInputSchema>;

/** An attempt as the backend holds it. */
export const attemptSchema = commonSchema.shape({
  userId: id().required(),
  userName: string().required(),
  nonServiceReason: reason.defined(),
  distanceM: metres().nullable().defined(),
  personServed: string().nullable().defined(),
  description: string().nullable().defined(),
  notes: string().defined(),
  details: details.required(),
  exceptions: array(exceptionSchema.required()),
  fixAt: instant().nullable().defined(),
  // Any name, since the backend may be newer than the app that reads it.
  flags: array(string().required()).required(),
  basis: basisSchema.nullable().defined(),
  receivedAt: instant().required(),
});
export type Attempt = InferType<typeof attemptSchema>;

export const attemptReceiptSchema = attemptSchema.shape({
  job: jobProgressSchema.required(),
});
export type AttemptReceipt = InferType<typeof attemptReceiptSchema>;

/** A row of the coordinator's feed, which spans jobs. */
export const incomingAttemptSchema = attemptSchema.shape({
  caseNumber: string().required(),
  recipientName: string().required(),
});
export type IncomingAttempt = InferType<typeof incomingAttemptSchema>;
