import { useMemo } from 'react';

import { useActiveSession, useObservable, useUserStore } from './useObservable';

/** `setHistoryDownload` rejects when the change could not be stored. */
export function useSettings() {
  const { userStore, synchronizer } = useActiveSession();
  const settings = useObservable(userStore.settings);
  const { setHistoryDownload } = synchronizer;
  return useMemo(
    () => ({ ...settings, setHistoryDownload }),
    [settings, setHistoryDownload]
  );
}

export const useHasStoredHistory = () =>
  useObservable(useUserStore().history) !== null;

export const useIsHistoryTooLarge = () =>
  useObservable(useActiveSession().synchronizer.history.isTooLarge);
