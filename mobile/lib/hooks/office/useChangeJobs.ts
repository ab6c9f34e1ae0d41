import { useQueryClient } from '@tanstack/react-query';

import type { BulkChange } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { useRefreshDownloads } from '@/lib/hooks/useSyncProgress';

import { officeKeys } from './officeKeys';

/**
 * Sends a bulk change, and renews every list, job, count and workload. It does
 * so after a failure too: a refusal is news, and a lost reply may hide a change.
 */
export function useChangeJobs() {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshDownloads = useRefreshDownloads();
  return (change: BulkChange) =>
    api.changeJobs(change).finally(() => {
      for (const queryKey of [officeKeys.jobs, officeKeys.users]) {
        void queryClient.invalidateQueries({ queryKey });
      }
      void refreshDownloads();
    });
}
