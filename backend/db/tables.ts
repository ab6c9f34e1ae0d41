import type { Generated } from 'kysely';

import type {
  Job,
  JobFacts,
  JobStatus,
  Role,
  SearchTexts,
  UnmatchedCause,
} from '@psf/core';

import type { AddressTables } from './addressTables';
import type { ImportTables } from './importTables';
import type { JobListTable } from './listTable';
import type { ProofTables } from './proofTables';

// Columns are text, integer or double precision, which both databases return
// alike. Times that are only compared are milliseconds since 1970.

type Bit = 0 | 1;

export interface UsersTable {
  id: string;
  email: string;
  name: string;
  role: Role;
  active: Bit;
  passwordHash: string;
  /** Apart from the sessions, so that it outlasts them. */
  lastCallAt?: number | null;
}

export interface SessionsTable {
  tokenHash: string;
  userId: string;
  /** 0 once ended: the row stays, to tell a deactivated user why. */
  usedAt: number;
  /** The hash of a token that ends when this one is first used. */
  replaces: string | null;
}

export interface ClientsTable {
  id: string;
  name: string;
  /** The name without case or spacing, which is unique. */
  nameKey: string;
  /** While it is being renamed, the last of its jobs that the new name finds. */
  renamedUpToSeq?: number | null;
}

export interface RulesTable {
  id: string;
  updatedAt: string;
  /** The `Rule`, as JSON. */
  record: string;
}

/** The fields of a `Job` that are worked out on reading. */
export const DERIVED_FIELDS = [
  'clientName',
  'isDiligent',
  'jurisdictionSource',
  'zoneOffsets',
] as const;
export type DerivedField = (typeof DERIVED_FIELDS)[number];

type JobLists = 'documents' | 'otherAddresses' | 'visits';
type JobBits = 'isRush' | 'isRuledOut' | 'hasAttempts' | 'isServiceSetAside';

/** Has a column for each other field of a `Job`. Its lists are JSON. */
export interface JobsTable
  extends
    Omit<Job, JobLists | JobBits | DerivedField | 'status'>,
    Omit<JobFacts, 'standingAttempts'>,
    Record<JobLists, string>,
    Record<JobBits, Bit> {
  /** The order of creation. */
  seq: Generated<number>;
  /** Null in a job of 1.3.0 or earlier, until the backend next starts. */
  standingAttempts: string | null;
  /** The same of those that are void or moved away, in case they come back. */
  formerAttempts: string;
  /** A deleted job is kept, because a phone may still hold an attempt on it. */
  status: JobStatus | 'deleted';
  /** When the job leaves its assignee's list. */
  listedUntil: number;
  /** Empty in a job of 1.1.0, until the backend next starts. */
  timeZone: string;
  /**
   * Whether `awaitedProofs` is up to date with it. Null until the job closes or a
   * proof is signed, so a job that closed before 1.5.0 awaits nobody.
   */
  proofCheck: 'due' | 'done' | null;
}

/** All that a search reads of each job. A narrow table is faster to scan. */
export interface JobSearchTable
  extends SearchTexts, Pick<JobsTable, 'status' | 'dueDate'> {
  seq: number;
  /** This and `numbers` are explained in `jobs/searchPrefilter.ts`. */
  compact: string;
  numbers: string;
}

/** Everyone to whom a job was ever assigned. */
export interface AssignmentsTable {
  userId: string;
  jobId: string;
}

export interface AttemptsTable {
  /** The order of arrival. */
  seq: Generated<number>;
  id: string;
  /** The job that it is on now. Its record names the one that it arrived on. */
  jobId: string;
  userId: string;
  /** As first recorded. */
  attemptedAt: number;
  /** Empty in new rows. Releases up to 1.1.0 recognised a replay by it. */
  digest: string;
  /** The `Attempt` as it arrived, as JSON. It never changes. */
  record: string;
  /** A JSON list of `Amendment`, which only grows. */
  amendments: Generated<string>;
  /**
   * The `seq` of its job while it awaits review, and else null. It is 0 in an
   * attempt of 1.4.0 or earlier that may await one, until the backend next starts.
   */
  reviewJobSeq: number | null;
}

/** A job's events, or its mailings, each as JSON. */
export interface JobRecordsTable {
  seq: Generated<number>;
  id: string;
  jobId: string;
  record: string;
}

/** Attempts that were sent for review. A row stays after it is filed or voided. */
export interface UnmatchedAttemptsTable {
  /** The order of arrival. */
  seq: Generated<number>;
  id: string;
  /** The sender, whoever the body names. */
  userId: string;
  /** The attempt as it was sent, as JSON. It need not be valid. */
  body: string;
  /** A hash of the body, by which a replay is recognised. */
  digest: string;
  /** This and `jobId` are null if the body has no valid one. */
  attemptId: string | null;
  jobId: string | null;
  /** A JSON list of the ids of the photos that the body names. */
  photoIds: string;
  /** Those that the backend did not have, as a JSON list of `MissingPhoto`. */
  missingPhotos: string;
  /** Its id once it is on a job: `attemptId`, unless a different attempt has that. */
  recordId: string;
  cause: UnmatchedCause;
  refusal: string | null;
  sentAt: string | null;
  receivedAt: string;
  /** Who voided it, when and why, as JSON. */
  voiding: string | null;
}

export interface PhotosTable {
  id: string;
  attemptId: string;
  jobId: string | null;
  userId: string;
  takenAt: string;
  lat: number | null;
  lon: number | null;
  sha256: string;
  /** When it was last uploaded. Null once it has been found to be in use. */
  unusedSince?: number | null;
}

/** A photo's file with no row: one that a restore left, or that is being deleted. */
export interface LooseFilesTable {
  photoId: string;
  key: string;
  /** 0 until its deletion starts. */
  deletingSince: Generated<number>;
}

/** A request that is storing a proof's PDF, or that failed or was killed doing so. */
export interface UnfinishedSigningsTable {
  id: string;
  proofId: string;
  /** Of the PDF. */
  sha256: string;
  startedAt: number;
}

/** Who last changed each field. Apart from the records, which phones download. */
interface FieldEditsTable {
  kind: string;
  recordId: string;
  field: string;
  userId: string;
  userName: string;
  at: string;
}

export interface Tables extends AddressTables, ImportTables, ProofTables {
  users: UsersTable;
  sessions: SessionsTable;
  clients: ClientsTable;
  rules: RulesTable;
  jobs: JobsTable;
  jobSearch: JobSearchTable;
  jobList: JobListTable;
  jobEvents: JobRecordsTable;
  mailings: JobRecordsTable;
  assignments: AssignmentsTable;
  attempts: AttemptsTable;
  unmatchedAttempts: UnmatchedAttemptsTable;
  photos: PhotosTable;
  looseFiles: LooseFilesTable;
  unfinishedSignings: UnfinishedSigningsTable;
  fieldEdits: FieldEditsTable;
  restores: { restoredAt: number };
}
