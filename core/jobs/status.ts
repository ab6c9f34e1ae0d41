import type { Outcome } from '../common/outcomes';
import type { JobStatus } from './job';

/** A cancelled job stays cancelled, so that the office sees the conflict. */
export const statusAfterAttempt = (
  status: JobStatus,
  outcome: Outcome
): JobStatus =>
  outcome === 'nonservice' || status === 'cancelled' ? status : 'served';
