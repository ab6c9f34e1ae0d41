import { useSyncExternalStore } from 'react';

import { onlineManager } from '@tanstack/react-query';

/** True only when the device knows it has no network. */
export const useIsOffline = () =>
  useSyncExternalStore(
    onlineManager.subscribe,
    () => !onlineManager.isOnline()
  );
