import { useEffect, useRef } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { useQuery } from '@tanstack/react-query';

import type { ProofKey } from '@psf/core';

import { ApiError } from '@/lib/api/apiError';
import { useApi } from '@/lib/hooks/useApi';
import { useUnsentCount } from '@/lib/hooks/useOutbox';
import { useRequestJobRefresh } from '@/lib/hooks/useSyncProgress';

const keyOfJob = (jobId: string) => ['proofs', jobId];
export const keyOfProof = ({ jobId, userId, kind }: ProofKey) => [
  ...keyOfJob(jobId),
  userId,
  kind,
];

/**
 * Read when its screen opens, on each return to it or to the app, when the
 * network returns, and when one of the job's attempts is sent. It is held in
 * memory only, until the screen closes.
 */
function useFreshQuery<Value>(
  jobId: string,
  queryKey: string[],
  queryFn: () => Promise<Value>
) {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn,
    enabled: useIsFocused(),
    gcTime: 0,
  });

  const unsentCount = useUnsentCount(jobId);
  const lastCount = useRef(unsentCount);
  useEffect(() => {
    if (unsentCount < lastCount.current) void refetch();
    lastCount.current = unsentCount;
  }, [unsentCount, refetch]);

  // So that the job's screens, underneath, agree with what was read.
  const requestJobRefresh = useRequestJobRefresh();
  useEffect(() => {
    if (data) requestJobRefresh();
  }, [data, requestJobRefresh]);

  const isRefused = error instanceof ApiError && error.kind === 'refused';
  return {
    data: isRefused ? undefined : data,
    error: isFetching ? null : error,
    unsentCount,
    /** Never rejects. */
    reload: async () => void (await refetch()),
  };
}

export function useProofs(jobId: string) {
  const api = useApi();
  return useFreshQuery(jobId, keyOfJob(jobId), () => api.listProofs(jobId));
}

export function useProof(key: ProofKey) {
  const api = useApi();
  return useFreshQuery(key.jobId, keyOfProof(key), () => api.readProof(key));
}

/** With its words. A signed proof never changes. */
export function useSignedProof(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['signedProof', id],
    queryFn: () => api.readSignedProof(id),
    staleTime: Infinity,
    gcTime: 0,
  });
}
