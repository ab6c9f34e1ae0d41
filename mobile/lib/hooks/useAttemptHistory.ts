import { useMemo, useState } from 'react';

import { historyRows } from '@/lib/history/historyRows';

import { useApi } from './useApi';
import { useJob } from './useJobs';
import { useObservable, useUserStore } from './useObservable';
import { useOnDemandQuery } from './useOnDemandQuery';
import { useLocalAttempts } from './useOutbox';
import { useReceipts } from './useReceipts';

/** Whatever the status, `rows` holds the attempts that were unsent on opening. */
export function useAttemptHistory(jobId: string) {
  const api = useApi();
  const job = useJob(jobId);
  const local = useLocalAttempts(jobId);
  const history = useObservable(useUserStore().history);
  const receipts = useReceipts(local);
  const [unsentAtFirst] = useState(() =>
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
  // A sync can bring a job and then fail before its history.
  const isWhole =
    !!stored && !!job && !job.hasDeparted && stored.length >= job.attemptCount;

  const { data, status, reload } = useOnDemandQuery(
    jobId,
    () => api.listJobAttempts(jobId),
    !isWhole
  );
  const rows = useMemo(() => {
    const sentSince = receipts.filter(({ id }) => unsentAtFirst.includes(id));
    return historyRows([...sentSince, ...(data ?? stored ?? [])], local);
  }, [receipts, unsentAtFirst, data, stored, local]);
  return { rows, status, reload };
}
