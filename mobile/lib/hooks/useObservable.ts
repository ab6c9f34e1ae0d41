import { useSyncExternalStore } from 'react';

import { useAuthController } from '@/contexts/RuntimeContext';
import type { Watchable } from '@/lib/storage/observable';

export const useObservable = <Value>({ subscribe, get }: Watchable<Value>) =>
  useSyncExternalStore(subscribe, get);

/** The session behind a signed-in screen, also while that screen closes. */
export function useActiveSession() {
  const session = useObservable(useAuthController().session);
  if (!session) throw new Error('This screen needs a signed-in user');
  return session;
}

export const useUserStore = () => useActiveSession().userStore;
