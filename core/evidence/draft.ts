import type { NonServiceReason, Outcome } from '../common/outcomes';
import type { Point } from '../geography/distance';
import type { AddressKind } from '../jobs/address';
import type { JobVisit } from '../jobs/job';
import type { Detail } from './answers';
import type { AttemptException } from './attempt';
import type { Basis } from './basis';
import type { PhotoMeta } from './photo';

export interface Fix extends Point {
  accuracyM: number;
  at: string;
  isMocked: boolean;
}

/**
 * Where the phone was at the first fix, at a Refresh, or at a photo. A form
 * that is filled in before any of these has one for that moment.
 */
export interface Position {
  id: string;
  at: string;
  /** Null when the GPS gave nothing near that time. */
  fix: Fix | null;
  photoId: string | null;
  /** The attempt takes its place and time from the visit that holds this. */
  isChosen: boolean;
  /** The phone's clock was behind its last contact with the backend. */
  isClockBehind: boolean;
}

export interface Answer extends Detail {
  /** The outcome that it was given under. The notes, being shared, have none. */
  outcome?: Outcome;
}

/** The fields of "Somewhere else", as typed. An empty county is not known. */
export interface TypedAddress {
  addressLine: string;
  city: string;
  state: string;
  postcode: string;
  county: string;
  addressKind: AddressKind | null;
}

/**
 * The New Attempt form at any moment. It is stored as typed, past any limit,
 * so that nothing is lost before Save says what is wrong.
 */
export interface Draft {
  id: string;
  jobId: string;
  createdAt: string;
  basis: Basis;
  /** The changed job that the server was last offered, and did not take. */
  declinedBasis?: Basis;
  outcome: Outcome | null;
  nonServiceReason: NonServiceReason | null;
  /** The chosen visit's time, unless the server has edited it. */
  attemptedAt: string;
  isTimeEdited: boolean;
  /** A list, not a map: a coordinator's question can be any text at all. */
  answers: Answer[];
  /** The chosen visit's fix. */
  fix: Fix | null;
  /** In the order that they were taken, whatever the clock did. */
  positions: Position[];
  photos: PhotoMeta[];
  exceptions: AttemptException[];
  /** The job's other visits, as the phone last knew them. */
  jobVisits?: JobVisit[];
  /**
   * How `basis` got its address. Left out when the job has only one.
   * - `nearest`: from the fix, which it goes on following.
   * - `unsure`: it is only the likeliest, and the server must choose.
   * - `chosen`: the server picked it.
   * - `typed`: from `typedAddress`.
   * - `recognized`: `typedAddress` spells one that the phone already has.
   */
  addressSource?: 'nearest' | 'unsure' | 'chosen' | 'typed' | 'recognized';
  /** Kept when another address is picked, in case the server comes back to it. */
  typedAddress?: TypedAddress;
  /** Claims made under another address's or outcome's rules. They are not sent. */
  disallowedExceptions?: AttemptException[];
  /** A warning for whoever goes next. */
  hazard?: string;
  /** The other jobs at this door that Save records the same visit for. */
  otherJobIds?: string[];
  /** Set on such a copy. It stays on the phone, since it names another job. */
  sameVisit?: {
    /** The visit's first attempt. */
    attemptId: string;
    /** Whose attempt it was copied from. */
    recipientName: string;
    suggestion: OutcomeAndAnswers;
  };
}

export type OutcomeAndAnswers = Pick<
  Draft,
  'outcome' | 'nonServiceReason' | 'answers'
>;
