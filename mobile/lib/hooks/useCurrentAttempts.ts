import { useMemo } from 'react';

import type { Job } from '@psf/core';

import { withoutOutdated } from '@/lib/session/jobStanding';

import { useJobWithAdded } from './useJobs';
import { useLocalAttempts } from './useOutbox';

/** A job's attempts on this phone, oldest first, but none that may be amended. */
export function useCurrentAttempts(shown: Job) {
  const { job } = useJobWithAdded(shown);
  const attempts = useLocalAttempts(job.id);
  return useMemo(() => withoutOutdated(job, attempts), [job, attempts]);
}
