import { useMemo } from 'react';

import { historyRows } from '@/lib/sync/historyRows';

import { useApi } from './useApi';
import { useJob } from './useJobs';
import { useOnDemand } from './useOnDemand';
import { useLocalAttempts } from './useOutbox';
import { useWatched, useWorkspace } from './useWatched';

/** Whatever the status, `rows` holds this phone's unsent attempts. */
export function useAttemptHistory(jobId: string) {
  const api = useApi();
  const job = useJob(jobId);
  const local = useLocalAttempts(jobId);
  const history = useWatched(useWorkspace().history);

  const receipts = useMemo(
    () => local.flatMap(({ receipt }) => receipt ?? []),
    [local]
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

  const { data, status, reload } = useOnDemand(
    jobId,
    () => api.listJobAttempts(jobId),
    !isWhole
  );
  const rows = useMemo(
    () => historyRows(data ? [...receipts, ...data] : (stored ?? []), local),
    [data, receipts, stored, local]
  );
  return { rows, status, reload };
}
