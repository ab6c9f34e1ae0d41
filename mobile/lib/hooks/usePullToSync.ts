import { useState } from 'react';

import { useSyncStatus } from './useSyncProgress';

/** A list's Sync button and its pull. Only a pull shows the pull's spinner. */
export function usePullToSync(afterwards?: () => Promise<void>) {
  const { syncNow } = useSyncStatus();
  const [refreshing, setRefreshing] = useState(false);
  const run = () => syncNow().then(() => afterwards?.());
  return {
    sync: () => void run(),
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void run().finally(() => setRefreshing(false));
    },
  };
}
