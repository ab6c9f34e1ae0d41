import {
  type ReactNode,
  createContext,
  useContext,
  useState,
  useSyncExternalStore,
} from 'react';

import { QueryClientProvider } from '@tanstack/react-query';

import type { Engine } from '@/lib/sync/engine';
import { createQueryClient } from '@/lib/sync/workspace';

const EngineContext = createContext<Engine | null>(null);

interface EngineProviderProps {
  engine: Engine;
  children: ReactNode;
}

/** Provides the engine, and the query client of whoever is signed in. */
export function EngineProvider({ engine, children }: EngineProviderProps) {
  const [nobodysClient] = useState(createQueryClient);
  const { subscribe, get } = engine.session;
  const session = useSyncExternalStore(subscribe, get);
  const client = session?.workspace.queryClient ?? nobodysClient;
  return (
    <EngineContext value={engine}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </EngineContext>
  );
}

export function useEngine() {
  const engine = useContext(EngineContext);
  if (!engine) throw new Error('useEngine needs an EngineProvider above it');
  return engine;
}
