import { useEffect } from 'react';

import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/lib/hooks/useApi';

import { officeKeys } from './officeKeys';
import { CURSOR_PAGING, rowsOf } from './paging';

export const REFRESH_MS = 10_000;

/** Every server's attempts, the last to arrive first, polled while `isPolling`. */
export function useIncoming(isPolling: boolean, queue?: 'flagged') {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: [...officeKeys.incoming, queue ?? 'all'],
    queryFn: ({ pageParam }) => api.listIncoming(pageParam, queue),
    // A refresh reads every loaded page, so a long list gets fewer of them, and
    // each visit starts from one page.
    refetchInterval: ({ state }) =>
      isPolling && REFRESH_MS * (state.data?.pages.length ?? 1),
    gcTime: 0,
    ...CURSOR_PAGING,
  });
  const attempts = rowsOf(query.data);

  // A new attempt or amendment changes its job, and the queues' counts.
  const newestId = attempts[0]?.id;
  const amendmentCount = attempts.flatMap((it) => it.amendments ?? []).length;
  const total = query.data?.pages[0]?.total;
  useEffect(() => {
    if (total !== undefined)
      void queryClient.invalidateQueries({ queryKey: officeKeys.jobs });
  }, [newestId, amendmentCount, total, queryClient]);

  return { query, attempts };
}
