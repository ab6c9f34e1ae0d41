import { useMemo } from 'react';

import type { Job, Rule } from '@psf/core';

import { jobStandingOf } from '@/lib/session/jobStanding';

import { useJobWithAdded } from './useJobs';

/** Where a job stands, with this phone's unsent attempts. `rules` are all rules. */
export function useJobStanding(shown: Job, rules: readonly Rule[]) {
  const { job, added } = useJobWithAdded(shown);
  return useMemo(() => jobStandingOf(job, rules, added), [job, rules, added]);
}
