import { type InferType, mixed, number, object, string } from 'yup';

import { LIMITS } from '../common/limits';
import { filledText, id, instant, text } from '../common/primitives';
import { findAddress } from '../jobs/addresses';
import type { Job, JobInput } from '../jobs/job';
import { sameWords } from '../jobs/sameAddress';
import { decisionSchema } from '../users/decision';
import type { AttemptInput } from './attempt';
import type { Basis } from './basis';
import type { PhotoMeta } from './photo';

/** What `POST /unmatched-attempts` takes. The attempt itself may be invalid. */
export const unmatchedInputSchema = object({
  attempt: mixed().required(),
  photos: mixed((value): value is PhotoMeta[] => Array.isArray(value))
    .typeError('Must be of type array')
    .required(),
  /** The message with which the backend refused the attempt. */
  refusal: text(LIMITS.notesLength).nullable(),
});
export type UnmatchedInput = InferType<typeof unmatchedInputSchema>;

/** All that the sender is told, since it may know nothing of the job. */
export interface ReviewReceipt {
  id: unknown;
  receivedAt: string;
}

/** Why an attempt did not fit its job, as the backend found on its arrival. */
export type UnmatchedCause =
  'invalid' | 'otherUser' | 'idTaken' | 'noSuchJob' | 'neverAssigned' | 'other';

/** Those fields of an attempt and its snapshot that are valid by themselves. */
export type ReadableAttempt = Partial<Omit<AttemptInput, 'basis'>> & {
  basis: Partial<Basis>;
};

/** An attempt that was sent for review, as a coordinator sees it. */
export const unmatchedAttemptSchema = object({
  /** Not the attempt's own id, which a different attempt may have. */
  id: id().required(),
  userId: id().required(),
  userName: string().required(),
  receivedAt: instant().required(),
  cause: string<UnmatchedCause>().required(),
  refusal: string().nullable().defined(),
  /** In a list, only its outcome, time, case, recipient and address. */
  attempt: mixed<ReadableAttempt>().required(),
  status: string<'waiting' | 'onJob' | 'void'>().required(),
  /** The job that it is on. It has no `filing` if its phone got it there. */
  jobId: id().nullable().defined(),
  filing: decisionSchema.nullable().defined(),
  voiding: decisionSchema
    .shape({ reason: string().required() })
    .nullable()
    .defined(),
});
export type UnmatchedAttempt = InferType<typeof unmatchedAttemptSchema>;

export const unmatchedDetailSchema = unmatchedAttemptSchema.shape({
  /** What is wrong at each path. It can be filed only if this is empty. */
  problems: mixed<Record<string, string>>().required(),
  /** The attempt exactly as it was sent. */
  body: mixed().required(),
  /** What its snapshot gives of a job. It has an `id` if the original is free. */
  lostJob: mixed<Partial<JobInput>>().required(),
  /** How many other attempts would be filed with it if its job were made. */
  siblingCount: number().required(),
});
export type UnmatchedDetail = InferType<typeof unmatchedDetailSchema>;

/** The tray's two lists. An attempt that is on a job is found with that job. */
export const TRAY_STATUSES = ['waiting', 'void'] as const;
export type TrayStatus = (typeof TRAY_STATUSES)[number];

export const unmatchedCountSchema = object({ total: number().required() });

export const filingInputSchema = object({ jobId: id().required() });

export const voidingInputSchema = object({ reason: filledText() });

const NO_ADDRESS = { addressLine: '', city: '', state: '', postcode: '' };

/** In which of three things a job agrees with an attempt's snapshot. */
export const agreementWith = (basis: Partial<Basis>, job: Job) => ({
  caseNumber:
    job.caseNumber !== '' && sameWords(basis.caseNumber ?? '', job.caseNumber),
  recipient: sameWords(basis.recipientName ?? '', job.recipientName),
  address: Boolean(findAddress(job, { ...NO_ADDRESS, ...basis })),
});
