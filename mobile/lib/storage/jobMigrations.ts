// Steps for the jobs inside other stored values: the caseload and the outbox.

export interface UnversionedJob {
  attemptCount: number;
}

/**
 * The backend started each job's version above its attempt count, so anything
 * that it sends later counts as newer. A version that it sent is kept.
 */
export const addJobVersion = (job: UnversionedJob) => ({
  version: job.attemptCount,
  ...job,
});
