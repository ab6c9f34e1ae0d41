import { AppState } from 'react-native';

import { focusManager, onlineManager } from '@tanstack/react-query';

import type { Connectivity } from '@/lib/services/types';

/** Tells React Query when the device has a network and the app is in front. */
export function connectQueryManagers(connectivity: Connectivity) {
  onlineManager.setEventListener((setOnline) => {
    const update = () => setOnline(!connectivity.isOffline());
    update();
    return connectivity.onChange(update);
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active')
    );
    return () => subscription.remove();
  });
}
