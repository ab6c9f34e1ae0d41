import { focusManager, onlineManager } from '@tanstack/react-query';

import type { AppActivity, Connectivity } from '@/lib/services/types';

/** Tells React Query when the device has a network and the app is in front. */
export function connectQueryManagers(device: {
  connectivity: Connectivity;
  appActivity: AppActivity;
}) {
  const { connectivity, appActivity } = device;
  onlineManager.setEventListener((setOnline) => {
    const update = () => setOnline(!connectivity.isOffline());
    update();
    return connectivity.onChange(update);
  });
  focusManager.setEventListener(appActivity.onChange);
}
