import type { Job } from '@psf/core';

import { useJob, useRecentAttemptIds } from './useJobs';
import { useLocalAttempts } from './useOutbox';

/** The backend's count, with the attempts on this phone that it leaves out. */
export function useAttemptCount(job: Job) {
  const onPhone = useJob(job.id);
  const recentIds = useRecentAttemptIds();
  const unsent = useLocalAttempts(job.id).filter(
    ({ syncState }) => syncState !== 'synced'
  );
  if (unsent.length === 0 || !onPhone || onPhone.isNoLongerAssigned) {
    return job.attemptCount + unsent.length;
  }
  // The download already counts an attempt whose reply was lost.
  const uncounted = unsent.filter(({ id }) => !recentIds.includes(id));
  return onPhone.attemptCount + uncounted.length;
}
