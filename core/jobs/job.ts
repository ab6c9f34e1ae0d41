import { type InferType, array, boolean, number, object, string } from 'yup';

import { LIMITS } from '../common/limits';
import {
  calendarDay,
  filledText,
  id,
  instant,
  text,
} from '../common/primitives';
import {
  ADDRESS_KINDS,
  addressInputSchema,
  otherAddressInputSchema,
  otherAddressSchema,
  pinnedAddressSchema,
} from './address';

export const JOB_STATUSES = [
  'open',
  'served',
  'nonserved',
  'cancelled',
] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const RECIPIENT_KINDS = ['person', 'business'] as const;
export type RecipientKind = (typeof RECIPIENT_KINDS)[number];

/** A job's jurisdiction is this, or a state's code. */
export const FEDERAL = 'federal';

const commonFields = {
  recipientName: filledText(),
  documents: array(filledText()).max(LIMITS.documentsPerJob).required(),
  clientId: id().required(),
  dueDate: calendarDay().required(),
  /** `manual` when the office chose the jurisdiction. */
  jurisdictionSource: string().oneOf(['address', 'manual'] as const),
};

export const jobInputSchema = addressInputSchema.shape(commonFields).shape({
  id: id(),
  caseNumber: text().nullable(),
  assignedUserId: id().nullable(),
  instructions: text(LIMITS.notesLength).nullable(),
  court: text().nullable(),
  plaintiff: text().nullable(),
  defendant: text().nullable(),
  clientReference: text().nullable(),
  /** Null or empty follows the main address's state. */
  jurisdiction: text().nullable(),
  receivedAt: instant().nullable(),
  recipientKind: string().oneOf(RECIPIENT_KINDS),
  isRush: boolean(),
  hazard: text(LIMITS.notesLength).nullable(),
  otherAddresses: array(otherAddressInputSchema.required())
    .max(LIMITS.otherAddresses, 'A job can have at most ${max} other addresses')
    .nullable(),
  updatedAt: instant(),
});
export type JobInput = InferType<typeof jobInputSchema>;

const jobVisitSchema = object({
  /** Tells which attempt it is: see `isVisitOf`. */
  ref: string().required(),
  /** As the clocks read at the door. */
  attemptedAt: string().required(),
  /** Null for the main address. Left out for one that the job does not have. */
  addressId: id().nullable(),
  addressKind: string().oneOf(ADDRESS_KINDS).required(),
});
/** An attempt that counts towards diligence. */
export type JobVisit = InferType<typeof jobVisitSchema>;

const briefProgress = {
  status: string().oneOf(JOB_STATUSES).required(),
  /** Leaves out void attempts, so it can fall. */
  attemptCount: number().integer().min(0).required(),
  /** Rises with every change to the job, so the higher of two copies is newer. */
  version: number().integer().min(0).required(),
};

const visits = array(jobVisitSchema.required());

/** What a receipt says of its job. Only those who may read the job get it all. */
export const jobProgressSchema = object(briefProgress).shape({
  /** Oldest first. */
  visits,
  /** Null unless a service waits for its copy to be mailed. */
  mailingDueDate: string().nullable(),
  /** It has had an attempt, even one that is now void or moved. */
  hasAttempts: boolean(),
  /** The office reopened it after a service, which therefore does not close it. */
  isServiceSetAside: boolean(),
});
export type JobProgress = InferType<typeof jobProgressSchema>;

export const jobSchema = pinnedAddressSchema
  .shape(commonFields)
  .shape(briefProgress)
  .shape({
    visits: visits.required(),
    mailingDueDate: string().nullable().defined(),
    hasAttempts: boolean().required(),
    isServiceSetAside: boolean().required(),
    id: id().required(),
    /** Empty until the case is filed. */
    caseNumber: string().defined(),
    assignedUserId: id().nullable().defined(),
    clientName: string().required(),
    instructions: string().defined(),
    court: string().defined(),
    plaintiff: string().defined(),
    defendant: string().defined(),
    clientReference: string().defined(),
    jurisdiction: string().required(),
    /** When the company got the papers. */
    receivedAt: instant().nullable().defined(),
    recipientKind: string().oneOf(RECIPIENT_KINDS).required(),
    isRush: boolean().required(),
    /** Warnings for whoever goes next, one on each line. */
    hazard: string().defined(),
    otherAddresses: array(otherAddressSchema.required()).required(),
    /** By the office's rules of this moment. Null if none asks for diligence. */
    isDiligent: boolean().nullable().defined(),
    updatedAt: instant().required(),
  });
export type Job = InferType<typeof jobSchema>;

export const statusChangeSchema = object({
  /** `served` only brings back a service that was set aside. */
  status: string().oneOf(JOB_STATUSES).required(),
  /** The status that the caller saw. */
  from: string().oneOf(JOB_STATUSES),
  reason: text().nullable(),
});
export type StatusChange = InferType<typeof statusChangeSchema>;
