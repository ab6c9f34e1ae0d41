import { useMemo, useState } from 'react';

import {
  isNewTo,
  withLaterAmendments,
  withNewestCopies,
} from '@/lib/api/attemptCopies';
import { historyRows } from '@/lib/history/historyRows';
import {
  attemptsOn,
  currentReceipts,
  historyOf,
} from '@/lib/sync/storedHistory';

import { useApi } from './useApi';
import { useJob } from './useJobs';
import { useObservable, useUserStore } from './useObservable';
import { useOnDemandQuery } from './useOnDemandQuery';
import { useLocalAttempts } from './useOutbox';
import { useAmendedAttempts, useReceipts } from './useReceipts';

/** `rows` includes the attempts that were unsent when the screen opened. */
export function useAttemptHistory(jobId: string) {
  const api = useApi();
  const job = useJob(jobId);
  const local = useLocalAttempts(jobId);
  const history = useObservable(useUserStore().history);
  const receipts = useReceipts(local);
  const amended = useAmendedAttempts();
  const [initiallyUnsent] = useState(() =>
    local.filter(({ syncState }) => syncState !== 'synced').map(({ id }) => id)
  );

  const stored = useMemo(
    () => history && job && historyOf(job, history, receipts),
    [history, job, receipts]
  );
  // A job can be newer than the stored history, after a refresh or a failed sync.
  const isComplete = !!stored?.isComplete && !job?.isNoLongerAssigned;

  const replies = useMemo(
    () => withNewestCopies(amended, receipts),
    [receipts, amended]
  );
  const { data, status, reload } = useOnDemandQuery(
    // With the setting off, only opening the screen may cause a request.
    history ? `${jobId} ${job?.version}` : jobId,
    async () => ({ earlier: replies, items: await api.listJobAttempts(jobId) }),
    !isComplete
  );

  const received = useMemo(() => {
    if (data) {
      // The list overrules an earlier reply, whose attempt may have moved away.
      const later = replies.filter((it) => isNewTo(data.earlier, it));
      return attemptsOn(jobId, data.items, later);
    }
    if (stored) {
      return attemptsOn(jobId, withLaterAmendments(stored.attempts, amended));
    }
    const sentSince = receipts.filter(({ id }) => initiallyUnsent.includes(id));
    const current = job ? currentReceipts(job, sentSince).current : sentSince;
    return attemptsOn(jobId, current);
  }, [data, stored, amended, replies, receipts, initiallyUnsent, job, jobId]);

  const rows = useMemo(() => historyRows(received, local), [received, local]);
  return { rows, status, reload };
}
