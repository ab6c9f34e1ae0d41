import { useMemo, useSyncExternalStore } from 'react';

import { useOpenSession, useWatched } from './useWatched';

/** `syncNow` resolves to the sync's failure, or null; it never rejects. */
export function useSyncProgress() {
  const { progress, run } = useOpenSession().synchronizer;
  const state = useWatched(progress);
  return useMemo(() => ({ ...state, syncNow: run }), [state, run]);
}

/** The same without the steps, for a screen that should not follow each one. */
export function useSyncStatus() {
  const { progress, run } = useOpenSession().synchronizer;
  const { subscribe, get } = progress;
  const isRunning = useSyncExternalStore(subscribe, () => get().isRunning);
  const failure = useSyncExternalStore(subscribe, () => get().failure);
  return useMemo(
    () => ({ isRunning, failure, syncNow: run }),
    [isRunning, failure, run]
  );
}

/** Brings an edit just made at the backend onto this device. Never rejects. */
export const useRefreshDownloads = () =>
  useOpenSession().synchronizer.runAfresh;
