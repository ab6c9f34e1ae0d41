import { useState } from 'react';

import { closureOf, isStandingService } from '@/lib/jobs/jobClosure';
import type { PhoneJob } from '@/lib/session/jobList';

import { useRecentAttemptIds } from './useJobs';
import { useLocalAttempts } from './useOutbox';

/** `job` is undefined once it has left this phone. */
export function useJobClosure(jobId: string, job: PhoneJob | undefined) {
  const recentIds = useRecentAttemptIds();
  const serviceIds = useLocalAttempts(jobId)
    .filter(isStandingService)
    .filter((it) => it.syncState === 'synced' || recentIds.includes(it.id))
    .map(({ id }) => id);
  const isOpen = job?.status === 'open';
  const [wasOpen, setWasOpen] = useState(isOpen);
  // The office reopened the job after these, so they cannot close it again.
  const [reopenedIds, setReopenedIds] = useState(isOpen ? serviceIds : []);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setReopenedIds(serviceIds);
  }
  return closureOf(
    job,
    serviceIds.some((id) => !reopenedIds.includes(id))
  );
}
