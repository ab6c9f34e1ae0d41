import type { Connectivity } from '@/lib/services/types';

export const connectivity: Connectivity = {
  isOffline: () => !navigator.onLine,
  onChange(listener) {
    const subscription = new AbortController();
    for (const event of ['online', 'offline']) {
      addEventListener(event, () => listener(), {
        signal: subscription.signal,
      });
    }
    return () => subscription.abort();
  },
};
