import { type InferType, array, mixed, number, object, string } from 'yup';

import { LIMITS } from '../common/limits';
import { NON_SERVICE_REASONS, OUTCOMES } from '../common/outcomes';
import { filledText, id, instant, text } from '../common/primitives';
import { postcodeOrEmpty, streetAddressSchema } from '../jobs/address';
import type { Decision } from '../users/decision';
import { detailSchema } from './answers';
import type { AttemptAddress } from './basis';
import { papersSchema } from './papers';

export const AMENDMENT_KINDS = [
  'correct',
  'void',
  'reinstate',
  'move',
  'review',
] as const;
export type AmendmentKind = (typeof AMENDMENT_KINDS)[number];

/** All that a correction can change. Each list replaces the whole list. */
export const correctionSchema = object({
  outcome: string().oneOf(OUTCOMES),
  nonServiceReason: string().oneOf(NON_SERVICE_REASONS).nullable(),
  attemptedAt: instant(),
  personServed: text().nullable(),
  description: text().nullable(),
  notes: text(LIMITS.notesLength),
  details: array(detailSchema.required()),
  exceptions: array(
    object({
      kind: filledText(),
      statement: filledText(LIMITS.statementLength),
    }).required()
  ),
  papers: papersSchema.optional().default(undefined),
  /** One of the job's, by its words, since an edit can give an id to another place. */
  address: streetAddressSchema
    .shape({ postcode: postcodeOrEmpty().defined() })
    .optional()
    .default(undefined),
});
export type Correction = InferType<typeof correctionSchema>;

/** A correction as it is stored, with its address whole and measured again. */
export interface CorrectedValues extends Omit<Correction, 'address'> {
  /** As replaced, it is left out for an old attempt that recorded none. */
  address?: AttemptAddress;
  distanceM?: number | null;
}

/** As a move's `addressId`: the attempt was made at the address that it recorded. */
export const RECORDED_ADDRESS = 'recorded';

const onlyFor = (kind: AmendmentKind) => ({
  name: 'kind',
  message: `Only for the kind ${kind}`,
  test: (value: unknown, { parent }: { parent: { kind?: unknown } }) =>
    value === undefined || parent.kind === kind,
});

export const amendmentInputSchema = object({
  id: id(),
  kind: string().oneOf(AMENDMENT_KINDS).required(),
  /** Only a review needs none. */
  reason: text(LIMITS.statementLength).when('kind', {
    is: 'review',
    otherwise: () => filledText(LIMITS.statementLength),
  }),
  changes: correctionSchema
    .optional()
    .default(undefined)
    .when('kind', { is: 'correct', then: (schema) => schema.required() })
    .test(onlyFor('correct')),
  jobId: id()
    .when('kind', { is: 'move', then: (schema) => schema.required() })
    .test(onlyFor('move')),
  /** One of that job's, with null for its main one. By default, the likeliest. */
  addressId: text().nullable().test(onlyFor('move')),
  /** How many amendments the caller saw. With any other number it is refused. */
  amendmentCount: number().integer().min(0),
});
export type AmendmentInput = InferType<typeof amendmentInputSchema>;

/** A job as it was named at the time of a move. */
export interface JobHeading {
  id: string;
  caseNumber: string;
  recipientName: string;
}

export type AmendmentContent =
  | { kind: 'void' | 'reinstate' | 'review' }
  // The backend adds this one, when it is sent a photo that was missing.
  | { kind: 'photoArrived'; photoId: string }
  | {
      kind: 'correct';
      /** Only what differs. `replaced` has the same fields, as they were. */
      changes: CorrectedValues;
      replaced: CorrectedValues;
      /** The flags that the attempt gains by it. */
      flags: string[];
    }
  | {
      kind: 'move';
      jobId: string;
      from: JobHeading;
      to: JobHeading;
      /** Where the attempt was made. Left out for one who may not read that job. */
      address?: AttemptAddress;
      distanceM: number | null;
      flags: string[];
    };

export type Amendment = AmendmentContent &
  Decision & { id: string; reason: string };

/** Unchecked, since the backend may know a kind that the app does not. */
export const amendmentListSchema = mixed((value): value is Amendment[] =>
  Array.isArray(value)
);
