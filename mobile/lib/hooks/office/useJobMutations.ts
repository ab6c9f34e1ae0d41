import { useQueryClient } from '@tanstack/react-query';

import type { Job, JobInput, StatusChange } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { useJobChanged } from '@/lib/hooks/useJobChanged';
import { useRefreshDownloads } from '@/lib/hooks/useSyncProgress';
import { type SaveTarget, createOrUpdate } from '@/lib/office/createOrUpdate';
import { ignoreNotFound, isConflict } from '@/lib/office/saveErrors';

import { officeKeys } from './officeKeys';
import type { JobPages } from './useOfficeJobs';

/** Puts a changed job in every cached query. Null removes it from the lists. */
function useUpdateJobCache() {
  const queryClient = useQueryClient();
  const refreshDownloads = useRefreshDownloads();
  return (id: string, job: Job | null) => {
    void queryClient.cancelQueries({ queryKey: officeKeys.job(id) });
    if (job) queryClient.setQueryData(officeKeys.job(id), job);
    queryClient.setQueriesData<JobPages>(
      { queryKey: officeKeys.searches },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            items: page.items.flatMap((row) =>
              row.id === id ? (job ?? []) : row
            ),
          })),
        }
    );
    for (const queryKey of [
      officeKeys.searches,
      officeKeys.queues,
      officeKeys.pinDoubts(),
    ]) {
      void queryClient.invalidateQueries({ queryKey });
    }
    void refreshDownloads();
  };
}

export function useJobMutations() {
  const api = useApi();
  const updateCache = useUpdateJobCache();
  const jobChanged = useJobChanged();
  const reload = async (id: string) => {
    const job = await api.readJob(id);
    updateCache(id, job);
    return job;
  };
  const catchUp = (job: Job) => async (error: unknown) => {
    // The refusal is the news, so it is reported even if the job cannot be read.
    if (isConflict(error)) await reload(job.id).catch(() => undefined);
    // It may be only the reply that was lost.
    else void jobChanged(job.id);
    throw error;
  };
  return {
    save: async (input: JobInput, target: SaveTarget<Job>) => {
      const calls = { create: api.createJob, update: api.updateJob };
      const job = await createOrUpdate(calls, input, target).catch(
        (error: unknown) => {
          if (!isConflict(error))
            void jobChanged(target.opened?.id ?? target.newId);
          throw error;
        }
      );
      updateCache(job.id, job);
      return job;
    },
    reload,
    remove: async (job: Job) => {
      await api.deleteJob(job.id).catch(ignoreNotFound).catch(catchUp(job));
      updateCache(job.id, null);
    },
    setStatus: async (job: Job, change: StatusChange) => {
      const changed = await api
        .setJobStatus(job.id, change)
        .catch(catchUp(job));
      updateCache(job.id, changed);
      return changed;
    },
  };
}
