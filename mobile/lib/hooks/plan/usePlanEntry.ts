import { useMinute } from '@/hooks/useToday';
import { isUnderWay } from '@/lib/session/planStore';

import { useJobs } from '../useJobs';
import { useObservable, useUserStore } from '../useObservable';

/** What the Job List offers. It runs at launch, so it imports nothing of `lib/plan`. */
export function usePlanEntry() {
  const plan = useObservable(useUserStore().plan.stored);
  const now = useMinute();
  const hasOpenJobs = useJobs().some(({ status }) => status === 'open');
  if (plan && isUnderWay(plan, now)) return 'resume';
  return hasOpenJobs ? 'start' : null;
}
