import { useSyncExternalStore } from 'react';

import { useAuthController } from '@/contexts/RuntimeContext';

/** True only when the device knows it has no network. */
export function useIsOffline() {
  const { onChange, isOffline } = useAuthController().device.connectivity;
  return useSyncExternalStore(onChange, isOffline);
}
