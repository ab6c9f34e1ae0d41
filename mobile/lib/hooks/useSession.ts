import { useMemo } from 'react';

import { useAuthController } from '@/contexts/RuntimeContext';

import { useObservable } from './useObservable';

/** No action rejects: each reports in the state. */
export function useSession() {
  const auth = useAuthController();
  const state = useObservable(auth.state);
  return useMemo(
    () => ({
      ...state,
      signIn: auth.signIn,
      continueSession: auth.continueSession,
      skipSync: auth.skipSync,
      retrySignIn: auth.retrySignIn,
      editCredentials: auth.editCredentials,
      leaveSyncRunning: auth.leaveSyncRunning,
      lock: auth.lock,
      signOut: auth.signOut,
    }),
    [auth, state]
  );
}
