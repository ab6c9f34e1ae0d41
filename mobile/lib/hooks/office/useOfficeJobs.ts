import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { Job, Page } from '@psf/core';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useApi } from '@/lib/hooks/useApi';
import { ignoreNotFound } from '@/lib/office/saveErrors';

import { officeKeys } from './officeKeys';
import { CURSOR_PAGING, rowsOf } from './paging';
import { REFRESH_MS } from './useIncoming';

/** What every query under `officeKeys.searches` holds. */
export interface JobPages {
  pages: Page<Job>[];
}

/** A search of all of the company's jobs, a page at a time, for choosing one. */
export function useOfficeJobs({ q }: { q: string }) {
  const api = useApi();
  const words = useDebouncedValue(q.trim());
  const query = useInfiniteQuery({
    queryKey: officeKeys.search(words),
    queryFn: ({ pageParam: cursor }) =>
      api.searchJobs({ q: words || undefined, cursor }),
    placeholderData: keepPreviousData,
    ...CURSOR_PAGING,
  });
  return { ...query, jobs: rowsOf(query.data) };
}

/** Null is kept like any answer, so a later failure cannot bring a deleted job back. */
function useReadJobOrNull(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return () =>
    api.readJob(id).catch((error: unknown) => {
      ignoreNotFound(error);
      void queryClient.invalidateQueries({ queryKey: officeKeys.searches });
      return null;
    });
}

/** Starts from the job's row in a list, if one has loaded. Null once it is deleted. */
export function useOfficeJob(id: string, enabled = true, isPolling = false) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: officeKeys.job(id),
    queryFn: useReadJobOrNull(id),
    refetchInterval: ({ state }) =>
      isPolling && state.data !== null && REFRESH_MS,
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

/**
 * Polls a job that is also on this device. It is kept apart from `useOfficeJob`,
 * whose copy counts as seen, so that a colleague's change is still announced.
 */
export const useOwnJobAtOffice = (id: string, enabled: boolean) =>
  useQuery({
    queryKey: officeKeys.ownJob(id),
    queryFn: useReadJobOrNull(id),
    refetchInterval: REFRESH_MS,
    enabled,
  });
