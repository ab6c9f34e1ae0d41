import { useMemo } from 'react';

import { useOpenSession, useWatched, useWorkspace } from './useWatched';

/** `setHistoryDownload` rejects when the change could not be stored. */
export function useSettings() {
  const { workspace, synchronizer } = useOpenSession();
  const settings = useWatched(workspace.settings);
  const { setHistoryDownload } = synchronizer;
  return useMemo(
    () => ({ ...settings, setHistoryDownload }),
    [settings, setHistoryDownload]
  );
}

export const useHasStoredHistory = () =>
  useWatched(useWorkspace().history) !== null;
