import { placesOf } from '@/lib/jobs/jobPlaces';
import type { PhoneJob } from '@/lib/session/jobList';

import { useOfficeRules } from './office/useOfficeRules';
import { useJobStanding } from './useJobStanding';
import { useRules } from './useJobs';

/** `isRemote` is a coordinator's view of a job that is not on this device. */
export function useJobView(job: PhoneJob, isRemote: boolean) {
  const syncedRules = useRules();
  const officeRules = useOfficeRules(isRemote).data;
  // A job on this device keeps the rules of the last sync.
  const rules = (isRemote && officeRules) || syncedRules;
  const standing = useJobStanding(job, rules);
  const places = placesOf(job, standing.doorAddresses);
  return { job, isRemote, rules, standing, places };
}

export type JobView = ReturnType<typeof useJobView>;
