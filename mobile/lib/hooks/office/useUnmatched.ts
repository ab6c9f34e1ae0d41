import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { Job, JobInput, TrayStatus, UnmatchedDetail } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { useRefreshDownloads } from '@/lib/hooks/useSyncProgress';
import { type SaveTarget, createOrUpdate } from '@/lib/office/createOrUpdate';

import { officeKeys } from './officeKeys';
import { CURSOR_PAGING, rowsOf } from './paging';
import { REFRESH_MS } from './useIncoming';

/** How many attempts wait for review. */
export function useUnmatchedCount(isPolling: boolean) {
  const api = useApi();
  const { data } = useQuery({
    queryKey: officeKeys.unmatchedCount,
    queryFn: () => api.countUnmatched(),
    refetchInterval: REFRESH_MS,
    enabled: isPolling,
  });
  return data?.total ?? 0;
}

export function useUnmatchedList(status: TrayStatus, isPolling: boolean) {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: officeKeys.unmatchedList(status),
    queryFn: ({ pageParam }) => api.listUnmatched(status, pageParam),
    refetchInterval: isPolling && REFRESH_MS,
    gcTime: 0,
    ...CURSOR_PAGING,
  });
  return { query, rows: rowsOf(query.data) };
}

/** Polling shows a colleague's decision. */
export function useUnmatched(id: string, isPolling = false) {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.unmatchedAttempt(id),
    queryFn: () => api.readUnmatched(id),
    refetchInterval: isPolling && REFRESH_MS,
    gcTime: 0,
  });
}

export function useLikelyJobs(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.likelyJobs(id),
    queryFn: () => api.listLikelyJobs(id),
    gcTime: 0,
  });
}

export function useUnmatchedDecisions({ id, lostJob }: UnmatchedDetail) {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshDownloads = useRefreshDownloads();

  // Also after a failure: the reply may be lost, or a colleague was first.
  const decide = <Result>(call: Promise<Result>) =>
    call.finally(() => {
      for (const queryKey of [
        officeKeys.unmatched,
        officeKeys.jobs,
        officeKeys.incoming,
      ]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    });
  const show = (decided: UnmatchedDetail) => {
    queryClient.setQueryData(officeKeys.unmatchedAttempt(id), decided);
    return decided;
  };

  return {
    file: async (job: Job) => {
      await decide(api.fileUnmatched(id, job.id).then(show));
      void refreshDownloads();
    },
    makeJob: async (input: JobInput, { opened, newId }: SaveTarget<Job>) => {
      const create = (job: JobInput) => api.makeJobForUnmatched(id, job);
      const target = { opened, newId: lostJob.id ?? newId };
      const calls = { create, update: api.updateJob };
      const job = await decide(createOrUpdate(calls, input, target));
      void refreshDownloads();
      return job;
    },
    void: (reason: string) => decide(api.voidUnmatched(id, reason).then(show)),
    undoVoid: () => decide(api.undoUnmatchedVoid(id).then(show)),
  };
}
