import { useMemo } from 'react';

import type { Job } from '@psf/core';

import { withoutOutdated } from '@/lib/session/jobStanding';

import { useJobWithAdded, useOwnChanges } from './useJobs';
import { useLocalAttempts } from './useOutbox';

/** A job's attempts on this phone, oldest first, but none that may be amended. */
export function useCurrentAttempts(shown: Job) {
  const { job } = useJobWithAdded(shown);
  const attempts = useLocalAttempts(job.id);
  const ownChanges = useOwnChanges();
  return useMemo(
    () => withoutOutdated(job, attempts, ownChanges),
    [job, attempts, ownChanges]
  );
}
