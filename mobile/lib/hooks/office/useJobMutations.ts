import { useQueryClient } from '@tanstack/react-query';

import type { Job, JobInput, StatusChange } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { useRefreshDownloads } from '@/lib/hooks/useSyncProgress';
import { type SaveTarget, createOrUpdate } from '@/lib/office/createOrUpdate';
import { ignoreNotFound } from '@/lib/office/saveErrors';

import { officeKeys } from './officeKeys';
import type { JobPages } from './useOfficeJobs';

/** Shows a job's new state, or with null its deletion, wherever it is held. */
function useUpdateJobCache() {
  const queries = useQueryClient();
  const refreshDownloads = useRefreshDownloads();
  return (id: string, job: Job | null) => {
    void queries.cancelQueries({ queryKey: officeKeys.job(id) });
    if (job) queries.setQueryData(officeKeys.job(id), job);
    queries.setQueriesData<JobPages>(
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
    void queries.invalidateQueries({ queryKey: officeKeys.searches });
    void refreshDownloads();
  };
}

export function useJobMutations() {
  const api = useApi();
  const show = useUpdateJobCache();
  return {
    save: async (input: JobInput, target: SaveTarget<Job>) => {
      const calls = { create: api.createJob, update: api.updateJob };
      const job = await createOrUpdate(calls, input, target);
      show(job.id, job);
      return job;
    },
    reread: async ({ id }: Job) => {
      const job = await api.readJob(id);
      show(id, job);
      return job;
    },
    remove: async ({ id }: Job) => {
      await api.deleteJob(id).catch(ignoreNotFound);
      show(id, null);
    },
    setStatus: async ({ id }: Job, change: StatusChange) =>
      show(id, await api.setJobStatus(id, change)),
  };
}
