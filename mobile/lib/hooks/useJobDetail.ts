import type { PhoneJob } from '@/lib/session/jobList';

import { useOfficeJob } from './office/useOfficeJobs';
import { useJob } from './useJobs';
import { useSession } from './useSession';

export const useIsCoordinator = () => useSession().user?.role === 'coordinator';

/** A job from this device or else, for a coordinator, from the backend. */
export function useJobDetail(id: string) {
  const held = useJob(id);
  const isFetched = useIsCoordinator() && !held;
  const fetched = useOfficeJob(id, isFetched);
  const job: PhoneJob | undefined = isFetched ? fetched.data : held;
  return { job, fetched: isFetched ? fetched : null };
}
