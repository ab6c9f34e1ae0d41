import { useQueryClient } from '@tanstack/react-query';

import type { PinAdoption } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { useJobChanged } from '@/lib/hooks/useJobChanged';

import { officeKeys } from './officeKeys';

/** Renews the job after a failure too: it was changed, or only the reply was lost. */
export function useAdoptPin(jobId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const jobChanged = useJobChanged();
  return async (adoption: PinAdoption) => {
    try {
      const job = await api.adoptPin(jobId, adoption);
      queryClient.setQueryData(officeKeys.job(jobId), job);
    } finally {
      void jobChanged(jobId);
    }
  };
}
