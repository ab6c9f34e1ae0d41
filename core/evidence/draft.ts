import type { Outcome } from '../common/outcomes';
import type { Point } from '../geography/distance';
import type { Detail, NonServiceReason } from './attempt';
import type { Basis } from './basis';
import type { PhotoMeta } from './photo';

export interface Fix extends Point {
  accuracyM: number;
  at: string;
  isMocked: boolean;
}

/**
 * The New Attempt form as it is stored. Answers are kept as typed, even when
 * they are invalid, so that nothing is lost before the server corrects them.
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
