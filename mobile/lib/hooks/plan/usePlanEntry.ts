import { useToday } from '@/hooks/useToday';

import { useJobs } from '../useJobs';
import { useObservable, useUserStore } from '../useObservable';

/** What the Job List offers. It runs at launch, so it imports nothing of `lib/plan`. */
export function usePlanEntry() {
  const plan = useObservable(useUserStore().plan.stored);
  const today = useToday(undefined);
  const hasOpenJobs = useJobs().some(({ status }) => status === 'open');
  if (plan?.day === today) return 'resume';
  return hasOpenJobs ? 'start' : null;
}
