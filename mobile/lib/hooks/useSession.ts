import { useMemo } from 'react';

import { useEngine } from '@/contexts/EngineContext';

import { useWatched } from './useWatched';

/** Of the actions only `changePassword` rejects; the rest report in the state. */
export function useSession() {
  const engine = useEngine();
  const state = useWatched(engine.state);
  return useMemo(
    () => ({
      ...state,
      signIn: engine.signIn,
      continueSession: engine.continueSession,
      skipSync: engine.skipSync,
      retrySignIn: engine.retrySignIn,
      editCredentials: engine.editCredentials,
      leaveSyncRunning: engine.leaveSyncRunning,
      lock: engine.lock,
      signOut: engine.signOut,
      changePassword: engine.changePassword,
    }),
    [engine, state]
  );
}
