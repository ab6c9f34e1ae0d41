import { offsetsOfRecord } from '../common/zones';
import { applyAmendments } from './applyAmendments';
import type { Attempt } from './attempt';

/** What a job's list of photos says of the attempt that each belongs to. */
export function attemptFactsForPhotos(original: Attempt) {
  const attempt = applyAmendments(original);
  const { isVoid, attemptedAt, outcome, nonServiceReason } = attempt;
  const zoneOffsets = offsetsOfRecord(attempt);
  return { zoneOffsets, isVoid, attemptedAt, outcome, nonServiceReason };
}
