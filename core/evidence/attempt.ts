import { type InferType, array, object, string } from 'yup';

import { LIMITS } from '../common/limits';
import {
  EXCEPTION_KINDS,
  NON_SERVICE_REASONS,
  OUTCOMES,
} from '../common/outcomes';
import {
  filledText,
  id,
  instant,
  latitude,
  longitude,
  metres,
  sha256Hex,
  text,
} from '../common/primitives';
import { jobProgressSchema } from '../jobs/job';
import { decisionSchema } from '../users/decision';
import { amendmentListSchema } from './amendment';
import { detailSchema } from './answers';
import { attemptAddressSchema, basisSchema } from './basis';
import { PHONE_FLAGS } from './flags';

const exceptionSchema = object({
  kind: string().oneOf(EXCEPTION_KINDS).required(),
  statement: filledText(LIMITS.statementLength),
});
/** Something that the rules let the server go without, and their reason. */
export type AttemptException = InferType<typeof exceptionSchema>;

const isDistinct = (items: unknown[]) => new Set(items).size === items.length;

/** A schema's tests also run on input of the wrong type. */
const kindsIn = (exceptions: unknown): unknown[] =>
  Array.isArray(exceptions) ? exceptions.map((it) => it?.kind) : [];

const POSITION_FIELDS = ['lat', 'lon', 'accuracyM'] as const;
const FIX_FIELDS = [...POSITION_FIELDS, 'fixAt'] as const;

const reason = string().oneOf(NON_SERVICE_REASONS).nullable();
const details = array(detailSchema.required());

export function findReasonFault(attempt: {
  outcome?: string;
  nonServiceReason?: string | null;
}) {
  const needsReason = attempt.outcome === 'nonservice';
  if (needsReason === (attempt.nonServiceReason != null)) return null;
  return needsReason
    ? 'Required for a non-service outcome'
    : 'Only a non-service outcome has a reason';
}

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
      (ids) => !Array.isArray(ids) || isDistinct(ids)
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
    /** A warning for whoever goes next. It joins the job's. */
    hazard: text().nullable(),
    details,
    exceptions: array(exceptionSchema.required()).test(
      'distinct',
      'Names a kind twice',
      (exceptions) => isDistinct(kindsIn(exceptions))
    ),
    fixAt: instant().nullable(),
    flags: array(string().oneOf(PHONE_FLAGS).required()).max(
      PHONE_FLAGS.length
    ),
    basis: basisSchema.nullable().default(undefined),
  })
  .test('reason', (attempt, { createError }) => {
    const message = findReasonFault(attempt ?? {});
    return !message || createError({ path: 'nonServiceReason', message });
  })
  .test('noGps', (attempt, { createError }) => {
    const isClaimed = kindsIn(attempt?.exceptions).includes('noGps');
    // `fixAt` has always been optional beside a position, and so it stays.
    const path = isClaimed
      ? FIX_FIELDS.find((name) => attempt[name] != null)
      : POSITION_FIELDS.find((name) => attempt?.[name] === null);
    if (!path) return true;
    return createError({
      path,
      message: isClaimed
        ? 'Must be null with the noGps exception'
        : 'Required without the noGps exception',
    });
  })
  .test('position', (attempt, { createError }) =>
    attempt?.lat === 0 && attempt.lon === 0
      ? createError({ path: 'lat', message: '0,0 is not a GPS fix' })
      : true
  );
export type AttemptInput = InferType<typeof attemptInputSchema>;

/** Flags an attempt for each exception that it carries, and for no other. */
function withExceptionFlags({ flags = [], exceptions = [] }: AttemptInput) {
  const claimed = exceptions.map(({ kind }) => kind);
  const all = new Set([...flags, ...claimed]);
  for (const kind of EXCEPTION_KINDS) {
    if (!claimed.includes(kind)) all.delete(kind);
  }
  return [...all];
}

/** What a phone sent, with a default for each field that it left out. */
export const completeAttemptInput = (input: AttemptInput) => ({
  nonServiceReason: null,
  personServed: null,
  description: null,
  notes: '',
  details: [],
  exceptions: [],
  fixAt: null,
  ...input,
  flags: withExceptionFlags(input),
  basis: input.basis ?? null,
});

const missingPhotoSchema = object({
  id: id().required(),
  sha256: sha256Hex().nullable().defined(),
});
/** A photo that an attempt names, and that was lost before the attempt was stored. */
export type MissingPhoto = InferType<typeof missingPhotoSchema>;

/** An attempt as it arrived. `applyAmendments` gives it as it now stands. */
export const attemptSchema = commonSchema.shape({
  userId: id().required(),
  userName: string().required(),
  nonServiceReason: reason.defined(),
  distanceM: metres().nullable().defined(),
  personServed: string().nullable().defined(),
  description: string().nullable().defined(),
  notes: string().defined(),
  details: details.required(),
  fixAt: instant().nullable().defined(),
  // Any flag or kind, since the backend may be newer than the app that reads it.
  flags: array(string().required()).required(),
  // A reply that a phone kept from 1.1.0 has none.
  exceptions: array(
    object({
      kind: string().required(),
      statement: string().defined(),
    }).required()
  ),
  basis: basisSchema.nullable().defined(),
  receivedAt: instant().required(),
  // Left out when there are none.
  missingPhotos: array(missingPhotoSchema.required()),
  // Those of `flags` that its sender left out, and the backend's check of it raised.
  raisedFlags: array(string().required()),
  // Only on an attempt that a coordinator filed after review.
  filing: decisionSchema.optional().default(undefined),
  hazard: string().nullable(),
  // Only on an attempt with no basis. Read it through `addressOfAttempt`.
  address: attemptAddressSchema.optional().default(undefined),
  // Oldest first. A reply that a phone kept from 1.3.0 has none.
  amendments: amendmentListSchema,
});
export type Attempt = InferType<typeof attemptSchema>;

export const attemptReceiptSchema = attemptSchema.shape({
  job: jobProgressSchema.required(),
});
export type AttemptReceipt = InferType<typeof attemptReceiptSchema>;

/** A row of the coordinator's feed, which spans jobs. */
export const incomingAttemptSchema = attemptSchema.shape({
  caseNumber: string().defined(),
  recipientName: string().required(),
});
export type IncomingAttempt = InferType<typeof incomingAttemptSchema>;
