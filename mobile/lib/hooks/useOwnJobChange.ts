import { useState } from 'react';

import { useUserStore } from './useObservable';

/**
 * For a form whose call raises a job's version by one and amends no attempt.
 * Call the result once that has gone through.
 */
export function useOwnJobChange(jobId: string) {
  const userStore = useUserStore();
  // Read before the first try, since a refresh follows one whose reply is lost.
  const [known] = useState(() => userStore.jobs.find(jobId)?.version);
  return () => {
    if (known !== undefined)
      userStore.keepOwnChange({ jobId, version: known + 1 });
  };
}
