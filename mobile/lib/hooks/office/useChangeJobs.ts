import { useQueryClient } from '@tanstack/react-query';

import type { BulkChange } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { useRefreshDownloads } from '@/lib/hooks/useSyncProgress';

import { officeKeys } from './officeKeys';

/** Reads every list, job, count and workload again, after many jobs have changed. */
export function useRenewJobs() {
  const queryClient = useQueryClient();
  const refreshDownloads = useRefreshDownloads();
  return () => {
    for (const queryKey of [officeKeys.jobs, officeKeys.users]) {
      void queryClient.invalidateQueries({ queryKey });
    }
    void refreshDownloads();
  };
}

/** Renews after a failure too: a refusal is news, and a lost reply may hide a change. */
export function useChangeJobs() {
  const api = useApi();
  const renewJobs = useRenewJobs();
  return (change: BulkChange) => api.changeJobs(change).finally(renewJobs);
}
