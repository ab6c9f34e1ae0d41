import { useMemo } from 'react';

import { useOpenSession, useUserStore, useWatched } from './useWatched';

/** `setHistoryDownload` rejects when the change could not be stored. */
export function useSettings() {
  const { userStore, synchronizer } = useOpenSession();
  const settings = useWatched(userStore.settings);
  const { setHistoryDownload } = synchronizer;
  return useMemo(
    () => ({ ...settings, setHistoryDownload }),
    [settings, setHistoryDownload]
  );
}

export const useHasStoredHistory = () =>
  useWatched(useUserStore().history) !== null;
