import { useCallback, useId } from 'react';

import { useQuery } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/apiError';

import { useIsOffline } from './useIsOffline';

/** An `offline` fetch starts by itself once the device has a network. */
export type FetchStatus =
  'loading' | 'ready' | 'offline' | 'unreachable' | 'refused';

/** One request for each opening of a screen: no retry, refetch or cache. */
export function useOnDemandQuery<Value>(
  subject: string,
  fetch: () => Promise<Value>,
  isWanted = true
) {
  const isOffline = useIsOffline();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['onDemand', useId(), subject],
    queryFn: fetch,
    enabled: isWanted && !isOffline,
    staleTime: Infinity,
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  const reload = useCallback(() => void refetch(), [refetch]);

  let status: FetchStatus = 'loading';
  if (!isWanted || data !== undefined) status = 'ready';
  else if (isOffline) status = 'offline';
  else if (error && !isFetching) {
    const isRefusal = error instanceof ApiError && error.kind === 'refused';
    status = isRefusal ? 'refused' : 'unreachable';
  }
  return { data, status, reload };
}
