import { useEffect, useEffectEvent } from 'react';

import {
  type InfiniteData,
  type UseQueryOptions,
  useQuery,
} from '@tanstack/react-query';

import type { Page } from '@psf/core';

import { useIsOffline } from '@/lib/hooks/useIsOffline';

/** Tries a failed query again as soon as the device has a network. */
export function useRetryOnReconnect(isFailed: boolean, refetch: () => unknown) {
  const isOffline = useIsOffline();
  const retry = useEffectEvent(() => isFailed && refetch());
  useEffect(() => {
    if (!isOffline) retry();
  }, [isOffline]);
}

export function useOfficeQuery<Value>(options: UseQueryOptions<Value>) {
  const query = useQuery(options);
  useRetryOnReconnect(
    query.isError && query.isEnabled && !query.isFetching,
    query.refetch
  );
  return query;
}

export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: Page<unknown>) => nextCursor,
};

/** The rows of every page. One that moved between two fetches comes once. */
export function rowsOf<Row extends { id: string }>(
  data: InfiniteData<Page<Row>> | undefined
): Row[] {
  const rows = data?.pages.flatMap(({ items }) => items) ?? [];
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}
