import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/lib/hooks/useApi';

import { officeKeys } from './officeKeys';
import { REFRESH_MS } from './useIncoming';

/** How much waits in each of the office's queues. */
export function useQueueCounts(isShown = true) {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.queues,
    queryFn: api.countQueues,
    refetchInterval: REFRESH_MS,
    enabled: isShown,
  });
}
