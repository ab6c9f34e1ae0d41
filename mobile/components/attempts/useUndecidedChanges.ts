import { useMemo } from 'react';

import { useJob } from '@/lib/hooks/useJobs';
import { findDraftChanges, hasDeclined } from '@/lib/jobs/jobChanges';

import { useAttemptState } from './AttemptContext';

/** How the job differs from the form's snapshot, unless the server chose that. */
export function useUndecidedChanges() {
  const job = useJob(useAttemptState(({ draft }) => draft.jobId));
  const basis = useAttemptState(({ draft }) => draft.basis);
  const declinedBasis = useAttemptState(({ draft }) => draft.declinedBasis);
  const addressSource = useAttemptState(({ draft }) => draft.addressSource);
  return useMemo(() => {
    const draft = { basis, declinedBasis, addressSource };
    return !job || hasDeclined(draft, job) ? [] : findDraftChanges(draft, job);
  }, [job, basis, declinedBasis, addressSource]);
}
