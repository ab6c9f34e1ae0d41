import {
  type ReactNode,
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { QueryClientProvider } from '@tanstack/react-query';

import type { Runtime } from '@/lib/runtime';
import { connectQueryManagers } from '@/lib/services/network/queryManagers';
import { createQueryClient } from '@/lib/storage/queryClient';

const RuntimeContext = createContext<Runtime | null>(null);

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

/** Provides the runtime, and the query client of whoever is signed in. */
export function RuntimeProvider({ runtime, children }: RuntimeProviderProps) {
  const { auth, device } = runtime;
  const [signedOutClient] = useState(createQueryClient);
  const { subscribe, get } = auth.session;
  const session = useSyncExternalStore(subscribe, get);
  const client = session?.userStore.queryClient ?? signedOutClient;
  // A layout effect runs before any screen's query starts.
  useLayoutEffect(() => connectQueryManagers(device), [device]);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime() {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeProvider above it');
  return runtime;
}

export const useAuthController = () => useRuntime().auth;
