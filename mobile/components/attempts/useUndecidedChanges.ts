import { useMemo } from 'react';

import { useJob } from '@/lib/hooks/useJobs';
import { findJobChanges, hasDeclined } from '@/lib/jobs/jobChanges';

import { useAttemptState } from './AttemptContext';

/** How the job differs from the form's snapshot, unless the server chose that. */
export function useUndecidedChanges() {
  const job = useJob(useAttemptState(({ draft }) => draft.jobId));
  const basis = useAttemptState(({ draft }) => draft.basis);
  const declinedBasis = useAttemptState(({ draft }) => draft.declinedBasis);
  return useMemo(
    () =>
      !job || hasDeclined({ declinedBasis }, job)
        ? []
        : findJobChanges(basis, job),
    [job, basis, declinedBasis]
  );
}
