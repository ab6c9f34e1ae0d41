import type { Point } from '../geography/distance';
import type { Detail, NonServiceReason, Outcome } from './attempt';
import type { Basis } from './basis';
import type { PhotoMeta } from './photo';

export interface Fix extends Point {
  accuracyM: number;
  at: string;
  isMocked: boolean;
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
  outcome: Outcome | null;
  nonServiceReason: NonServiceReason | null;
  attemptedAt: string;
  /** A list, not a map: a coordinator's question can be any text at all. */
  answers: Detail[];
  fix: Fix | null;
  photos: PhotoMeta[];
}
