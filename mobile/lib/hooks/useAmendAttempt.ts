import { useCallback } from 'react';

import type { AmendmentInput } from '@psf/core';

import { officeKeys } from './office/officeKeys';
import { useActiveSession } from './useObservable';

/** Sends an amendment, and brings all that this device shows up to date. */
export function useAmendAttempt() {
  const session = useActiveSession();
  return useCallback(
    (attemptId: string, amendment: AmendmentInput) =>
      // Also after a failure: the reply may be lost, or a colleague was first.
      session.amendAttempt(attemptId, amendment).finally(() => {
        for (const queryKey of [officeKeys.jobs, officeKeys.incoming]) {
          void session.userStore.queryClient.invalidateQueries({ queryKey });
        }
      }),
    [session]
  );
}
