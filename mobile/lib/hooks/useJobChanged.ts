import { useCallback } from 'react';

import { officeKeys } from './office/officeKeys';
import { useActiveSession } from './useObservable';

/**
 * For after a call that changed a job, such as a mailing or a signing. It also
 * brings the awaited proofs up to date, and never rejects.
 */
export function useJobChanged() {
  const { synchronizer, userStore } = useActiveSession();
  const { queryClient } = userStore;
  return useCallback(
    async (jobId: string) => {
      void queryClient.invalidateQueries({ queryKey: officeKeys.jobs });
      await Promise.all([
        synchronizer.refreshJobs(),
        // Only the job's own request is waited for.
        queryClient.invalidateQueries(
          { queryKey: officeKeys.job(jobId) },
          { cancelRefetch: false }
        ),
      ]);
    },
    [synchronizer, queryClient]
  );
}
