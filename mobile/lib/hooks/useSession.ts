import { useMemo } from 'react';

import { useAuthController } from '@/contexts/RuntimeContext';

import { useObservable } from './useObservable';

/** Of the actions only `changePassword` rejects; the rest report in the state. */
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
      changePassword: auth.changePassword,
    }),
    [auth, state]
  );
}
