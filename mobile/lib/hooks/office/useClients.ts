import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Client, ClientInput } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { useRefreshDownloads } from '@/lib/hooks/useSyncProgress';
import { type SaveTarget, createOrUpdate } from '@/lib/office/createOrUpdate';

import { officeKeys } from './officeKeys';
import { useListCache } from './useListCache';

export function useClients() {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.clients,
    queryFn: () => api.listClients(),
  });
}

export function useSaveClient() {
  const api = useApi();
  const queryClient = useQueryClient();
  const list = useListCache<Client>(officeKeys.clients);
  const refreshDownloads = useRefreshDownloads();
  return async (input: ClientInput, target: SaveTarget<Client>) => {
    const calls = { create: api.addClient, update: api.renameClient };
    const client = await createOrUpdate(calls, input, target);
    list.upsert(client);
    // Jobs carry their client's name.
    if (target.opened) {
      void queryClient.invalidateQueries({ queryKey: officeKeys.jobs });
      void refreshDownloads();
    }
    return client;
  };
}
