import { useMemo, useSyncExternalStore } from 'react';

import { useActiveSession, useObservable } from './useObservable';

export const useSyncProgress = () =>
  useObservable(useActiveSession().synchronizer.progress);

/**
 * For a screen that should not follow each step. `syncNow` resolves to the
 * sync's failure, or null; it never rejects.
 */
export function useSyncStatus() {
  const { progress, run } = useActiveSession().synchronizer;
  const { subscribe, get } = progress;
  const isRunning = useSyncExternalStore(subscribe, () => get().isRunning);
  const failure = useSyncExternalStore(subscribe, () => get().failure);
  return useMemo(
    () => ({ isRunning, failure, syncNow: run }),
    [isRunning, failure, run]
  );
}

/** Asks for a quiet refresh of this user's jobs. */
export const useRequestJobRefresh = () => useActiveSession().refresher.request;

/** Brings an edit just made at the backend onto this device. Never rejects. */
export const useRefreshDownloads = () =>
  useActiveSession().synchronizer.runAgain;
