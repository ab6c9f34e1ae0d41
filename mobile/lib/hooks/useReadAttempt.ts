import { useCallback } from 'react';

import { useActiveSession } from './useObservable';

/** Reads one attempt afresh. The screens beneath then show its amendments too. */
export function useReadAttempt() {
  const { api, userStore } = useActiveSession();
  return useCallback(
    async (id: string) => {
      const attempt = await api.readAttempt(id);
      userStore.showAmended(attempt);
      return attempt;
    },
    [api, userStore]
  );
}
