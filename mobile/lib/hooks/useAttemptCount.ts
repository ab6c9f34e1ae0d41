import type { Job } from '@psf/core';

import { attemptCountOf } from '@/lib/session/jobStanding';

import { useJobWithAdded } from './useJobs';

/** The backend's count, with the attempts on this phone that it leaves out. */
export function useAttemptCount(shown: Job) {
  const { job, added } = useJobWithAdded(shown);
  return attemptCountOf(job, added);
}
