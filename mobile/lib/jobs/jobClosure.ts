import type { JobStatus } from '@psf/core';

import type { PhoneJob } from '@/lib/session/jobList';

export type JobClosure = 'departed' | Exclude<JobStatus, 'open'>;

/** Why a server should not knock. Their own service is not news to them. */
export function closureOf(
  job: PhoneJob | undefined,
  isOwnService: boolean
): JobClosure | null {
  if (!job || job.isNoLongerAssigned) return 'departed';
  if (job.status === 'served' && isOwnService) return null;
  return job.status === 'open' ? null : job.status;
}
