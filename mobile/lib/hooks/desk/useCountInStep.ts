import { useEffect, useEffectEvent } from 'react';

import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { JobFilter } from '@psf/core';

import { isNarrowed } from '@/lib/desk/listFilter';
import { officeKeys } from '@/lib/hooks/office/officeKeys';
import { useApi } from '@/lib/hooks/useApi';

/** A queue's count and its list are polled apart. When they differ, both are read again. */
export function useCountInStep(filter: JobFilter, total: number | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queue = isNarrowed(filter) ? undefined : filter.queue;
  const { data: count } = useQuery({
    queryKey: officeKeys.queues,
    queryFn: api.countQueues,
    select: (counts) => (queue ? counts[queue] : null),
    notifyOnChangeProps: ['data'],
    enabled: false,
  });
  const readBoth = useEffectEvent(() => {
    for (const queryKey of [officeKeys.queues, officeKeys.jobList(filter)]) {
      void queryClient.invalidateQueries({ queryKey, exact: true });
    }
  });
  useEffect(() => {
    if (count != null && total !== undefined && count !== total) readBoth();
  }, [count, total]);
}
