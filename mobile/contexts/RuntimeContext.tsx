import {
  type ReactNode,
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { QueryClientProvider } from '@tanstack/react-query';

import type { AuthController } from '@/lib/auth/authController';
import { connectQueryManagers } from '@/lib/services/network/queryManagers';
import { createQueryClient } from '@/lib/storage/queryClient';

const RuntimeContext = createContext<AuthController | null>(null);

interface RuntimeProviderProps {
  auth: AuthController;
  children: ReactNode;
}

/** Provides the runtime, and the query client of whoever is signed in. */
export function RuntimeProvider({ auth, children }: RuntimeProviderProps) {
  const [nobodysClient] = useState(createQueryClient);
  const { subscribe, get } = auth.session;
  const session = useSyncExternalStore(subscribe, get);
  const client = session?.userStore.queryClient ?? nobodysClient;
  // A layout effect runs before any screen's query starts.
  useLayoutEffect(() => connectQueryManagers(auth.device.connectivity), [auth]);
  return (
    <RuntimeContext value={auth}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useAuthController() {
  const auth = useContext(RuntimeContext);
  if (!auth)
    throw new Error('useAuthController needs a RuntimeProvider above it');
  return auth;
}
