import { useId } from 'react';

import { useQuery } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/apiError';

import { useIsOffline } from './useIsOffline';

/** An `offline` fetch starts by itself once the device has a network. */
export type FetchStatus =
  'loading' | 'ready' | 'offline' | 'unreachable' | 'refused';

/**
 * Makes one request each time a screen opens, and caches nothing. A request that
 * failed is made again on `reload`, or when the network returns.
 */
export function useOnDemandQuery<Value>(
  subject: string,
  fetch: () => Promise<Value>,
  enabled = true
) {
  const isOffline = useIsOffline();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['onDemand', useId(), subject],
    queryFn: fetch,
    enabled,
    // Offline, the request waits for the network instead of failing.
    networkMode: 'online',
    staleTime: Infinity,
    gcTime: 0,
    refetchOnWindowFocus: false,
  });

  let status: FetchStatus = 'loading';
  if (!enabled || data !== undefined) status = 'ready';
  else if (isOffline) status = 'offline';
  else if (error && !isFetching) {
    const isRefusal = error instanceof ApiError && error.kind === 'refused';
    status = isRefusal ? 'refused' : 'unreachable';
  }
  return { data, status, reload: () => void refetch() };
}
