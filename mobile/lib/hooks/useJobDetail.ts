import { useEffect, useMemo } from 'react';

import type { Job } from '@psf/core';

import type { PhoneJob } from '@/lib/session/jobList';

import { useOfficeJob, useOwnJobAtOffice } from './office/useOfficeJobs';
import { useIsCoordinator } from './useIsCoordinator';
import { useJob } from './useJobs';
import { useRequestJobRefresh } from './useSyncProgress';

/** A receipt raises the version of a device's copy without bringing its fields. */
const isNewer = (job: Job, than: Job) =>
  job.version > than.version ||
  (job.version === than.version && job.updatedAt > than.updatedAt);

/** A coordinator's own job, as the office has it if this device is behind. */
function usePresentJob(id: string, local?: PhoneJob, isWatched = false) {
  const listed = useOfficeJob(id, false).data;
  const present = useOwnJobAtOffice(id, isWatched && !!local).data;
  const job = useMemo(() => {
    if (!local) return undefined;
    const newest = [listed, present].reduce<PhoneJob>(
      (best, other) => (other && isNewer(other, best) ? other : best),
      local
    );
    return newest !== local && local.isNoLongerAssigned
      ? { ...newest, isNoLongerAssigned: true }
      : newest;
  }, [local, listed, present]);

  // A new attempt is made on the device's copy, so that must catch up too.
  const requestJobRefresh = useRequestJobRefresh();
  const isBehind = isWatched && !!local && (job !== local || present === null);
  useEffect(() => {
    if (isBehind) requestJobRefresh();
  }, [isBehind, present, requestJobRefresh]);
  return job;
}

/**
 * The job on this device. For a coordinator, `remote` fetches one that is not,
 * and a watched job follows the office. A server's job costs no request.
 */
export function useJobDetail(id: string, isWatched = false) {
  const local = useJob(id);
  const isCoordinator = useIsCoordinator();
  const isRemote = isCoordinator && !local;
  const remote = useOfficeJob(id, isRemote, isWatched);
  const own = usePresentJob(id, isCoordinator ? local : undefined, isWatched);
  const job: PhoneJob | undefined = isRemote
    ? (remote.data ?? undefined)
    : (own ?? local);
  return { job, remote: isRemote ? remote : null };
}
