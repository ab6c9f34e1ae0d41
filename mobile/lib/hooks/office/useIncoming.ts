import { useEffect } from 'react';

import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/lib/hooks/useApi';

import { officeKeys } from './officeKeys';
import { CURSOR_PAGING, rowsOf, useRetryOnReconnect } from './paging';

const REFRESH_MS = 10_000;

/** Every server's attempts, newest first, kept fresh while they are watched. */
export function useIncoming(isWatched: boolean) {
  const api = useApi();
  const queries = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: officeKeys.incoming,
    queryFn: ({ pageParam }) => api.listIncoming(pageParam),
    refetchInterval: isWatched && REFRESH_MS,
    // A refresh reads every loaded page, so each visit starts from one.
    gcTime: 0,
    ...CURSOR_PAGING,
  });
  useRetryOnReconnect(query.isError, query.refetch);
  const attempts = rowsOf(query.data);

  // An arrival changes its job's status and count.
  const newestId = attempts[0]?.id;
  useEffect(() => {
    if (newestId) void queries.invalidateQueries({ queryKey: officeKeys.jobs });
  }, [newestId, queries]);

  return { query, attempts };
}
