import { useEffect, useMemo } from 'react';

import {
  type JobFilter,
  findJobs,
  prepareSearch,
  soonestDueFirst,
} from '@/lib/jobs/listing';

import { useJobs } from './useJobs';

/** The jobs on this device that pass a filter and a search. */
export function useJobListing(filter: JobFilter, query: string) {
  const storedJobs = useJobs();
  const sorted = useMemo(() => soonestDueFirst(storedJobs), [storedJobs]);
  useEffect(() => prepareSearch(sorted), [sorted]);
  const jobs = useMemo(
    () => findJobs(sorted, filter, query),
    [sorted, filter, query]
  );
  return { jobs, hasNoJobs: storedJobs.length === 0 };
}
