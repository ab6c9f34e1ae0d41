import { useMemo, useState } from 'react';

import { historyRows } from '@/lib/history/historyRows';

import { useApi } from './useApi';
import { useJob } from './useJobs';
import { useObservable, useUserStore } from './useObservable';
import { useOnDemandQuery } from './useOnDemandQuery';
import { useLocalAttempts } from './useOutbox';
import { useReceipts } from './useReceipts';

/** `rows` always includes the attempts that were unsent when the screen opened. */
export function useAttemptHistory(jobId: string) {
  const api = useApi();
  const job = useJob(jobId);
  const local = useLocalAttempts(jobId);
  const history = useObservable(useUserStore().history);
  const receipts = useReceipts(local);
  const [initiallyUnsent] = useState(() =>
    local.filter(({ syncState }) => syncState !== 'synced').map(({ id }) => id)
  );

  const stored = useMemo(
    () =>
      history &&
      historyRows(
        [...receipts, ...history.items.filter((it) => it.jobId === jobId)],
        []
      ).flatMap(({ attempt }) => attempt ?? []),
    [history, receipts, jobId]
  );
  // A job can be newer than the stored history, after a refresh or a failed sync.
  const isComplete =
    !!stored &&
    !!job &&
    !job.isNoLongerAssigned &&
    stored.length >= job.attemptCount;

  const { data, status, reload } = useOnDemandQuery(
    // With the setting off, only opening the screen may cause a request.
    history ? `${jobId} ${job?.attemptCount}` : jobId,
    () => api.listJobAttempts(jobId),
    !isComplete
  );
  const rows = useMemo(() => {
    const sentSince = receipts.filter(({ id }) => initiallyUnsent.includes(id));
    return historyRows([...sentSince, ...(data ?? stored ?? [])], local);
  }, [receipts, initiallyUnsent, data, stored, local]);
  return { rows, status, reload };
}
