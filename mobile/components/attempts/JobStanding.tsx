import { useLayoutEffect } from 'react';

import type { Job } from '@psf/core';

import { HazardBanner } from '@/components/sync/HazardBanner';
import { useJobStanding } from '@/lib/hooks/useJobStanding';
import { useJob, useRules } from '@/lib/hooks/useJobs';

import { useAttemptContext, useAttemptState } from './AttemptContext';

function StandingOf({ job }: { job: Job }) {
  const { controller } = useAttemptContext();
  const rules = useRules();
  const { visits, doorAddresses, hazard } = useJobStanding(job, rules);
  useLayoutEffect(
    () => controller.setJob({ job, rules, visits, doorAddresses }),
    [controller, job, rules, visits, doorAddresses]
  );
  return <HazardBanner hazard={hazard} />;
}

/**
 * Shows the job's hazard, and tells the form of its addresses and visits. It has
 * no children, so that news of the job redraws no field.
 */
export function JobStanding() {
  const job = useJob(useAttemptState(({ draft }) => draft.jobId));
  return job ? <StandingOf job={job} /> : null;
}
