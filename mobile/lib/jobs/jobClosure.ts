import { type JobStatus, applyAmendments, isService } from '@psf/core';

import type { LocalAttempt } from '@/lib/outbox/types';
import type { PhoneJob } from '@/lib/session/jobList';

export type JobClosure = 'departed' | Exclude<JobStatus, 'open'>;

/** As far as this phone has heard of its amendments. */
export function isStandingService({ receipt, ...saved }: LocalAttempt) {
  if (!receipt) return isService(saved);
  const amended = applyAmendments(receipt);
  return isService(amended) && !amended.isVoid && amended.jobId === saved.jobId;
}

/** Why a server should not knock. Their own service is not news to them. */
export function closureOf(
  job: PhoneJob | undefined,
  isOwnService: boolean
): JobClosure | null {
  if (!job || job.isNoLongerAssigned) return 'departed';
  if (job.status === 'served' && isOwnService) return null;
  return job.status === 'open' ? null : job.status;
}
