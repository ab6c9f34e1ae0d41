import { useSyncExternalStore } from 'react';

import { useEngine } from '@/contexts/EngineContext';

/** True only when the device knows it has no network. */
export function useIsOffline() {
  const { onChange, isOffline } = useEngine().device.connectivity;
  return useSyncExternalStore(onChange, isOffline);
}
