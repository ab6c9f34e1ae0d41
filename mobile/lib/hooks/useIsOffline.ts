import { useSyncExternalStore } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';

/** True only when the device knows it has no network. */
export function useIsOffline() {
  const { onChange, isOffline } = useRuntime().device.connectivity;
  return useSyncExternalStore(onChange, isOffline);
}
