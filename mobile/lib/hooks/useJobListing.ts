import { useEffect, useMemo } from 'react';

import {
  type JobFilter,
  findJobs,
  prepareSearch,
  soonestDueFirst,
  withNewerCopies,
} from '@/lib/jobs/listing';

import { useOfficeJobs } from './office/useOfficeJobs';
import { useIsCoordinator } from './useIsCoordinator';
import { useJobs } from './useJobs';

/**
 * The jobs on this device or, for a coordinator who can reach the backend, all
 * of the company's.
 */
export function useJobListing(filter: JobFilter, query: string) {
  const isCoordinator = useIsCoordinator();
  const storedJobs = useJobs();
  const sorted = useMemo(() => soonestDueFirst(storedJobs), [storedJobs]);
  useEffect(() => prepareSearch(sorted), [sorted]);
  const found = useMemo(
    () => findJobs(sorted, filter, query),
    [sorted, filter, query]
  );
  const status = filter === 'all' ? undefined : filter;
  const office = useOfficeJobs({ status, q: query }, isCoordinator);

  if (!isCoordinator || (office.isError && !office.data)) {
    return {
      jobs: found,
      hasNoJobs: storedJobs.length === 0,
      office: isCoordinator ? office : null,
    };
  }
  const isUnfiltered = filter === 'all' && query.trim() === '';
  const jobs = withNewerCopies(office.jobs, storedJobs);
  return { jobs, hasNoJobs: isUnfiltered, office };
}
