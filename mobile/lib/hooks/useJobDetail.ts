import type { PhoneJob } from '@/lib/session/jobList';

import { useOfficeJob } from './office/useOfficeJobs';
import { useIsCoordinator } from './useIsCoordinator';
import { useJob } from './useJobs';

/** The job on this device. For a coordinator, `remote` fetches one that is not. */
export function useJobDetail(id: string) {
  const local = useJob(id);
  const isRemote = useIsCoordinator() && !local;
  const remote = useOfficeJob(id, isRemote);
  const job: PhoneJob | undefined = isRemote ? remote.data : local;
  return { job, remote: isRemote ? remote : null };
}
