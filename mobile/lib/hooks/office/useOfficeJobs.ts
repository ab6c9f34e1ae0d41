import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { Job, JobStatus, Page } from '@psf/core';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useApi } from '@/lib/hooks/useApi';

import { officeKeys } from './officeKeys';
import { CURSOR_PAGING, rowsOf } from './paging';

export type JobPages = InfiniteData<Page<Job>>;

interface OfficeJobsFilter {
  status?: JobStatus;
  q: string;
}

/** All of the company's jobs, a page at a time. */
export function useOfficeJobs({ status, q }: OfficeJobsFilter, enabled = true) {
  const api = useApi();
  const words = useDebouncedValue(q.trim());
  const query = useInfiniteQuery({
    queryKey: officeKeys.search(status, words),
    queryFn: ({ pageParam: cursor }) =>
      api.searchJobs({ status, q: words || undefined, cursor }),
    placeholderData: keepPreviousData,
    enabled,
    ...CURSOR_PAGING,
  });
  // A job whose status has just changed leaves the filter before the refetch.
  const jobs = rowsOf(query.data).filter(
    (job) => status === undefined || job.status === status
  );
  return { ...query, jobs };
}

/** Starts from the job's row in a list, if one has loaded. */
export function useOfficeJob(id: string, enabled = true) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: officeKeys.job(id),
    queryFn: () => api.readJob(id),
    initialData: () =>
      queryClient
        .getQueriesData<JobPages>({ queryKey: officeKeys.searches })
        .flatMap(([, data]) => rowsOf(data))
        .filter((job) => job.id === id)
        .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))[0],
    initialDataUpdatedAt: 0,
    enabled,
  });
}
