import { useQueryClient } from '@tanstack/react-query';

import type { Client, ClientInput } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { useRefreshDownloads } from '@/lib/hooks/useSyncProgress';

import { officeKeys } from './officeKeys';
import { useCreation } from './useCreation';
import { useHeldList } from './useHeldList';
import { useOfficeQuery } from './useOfficeQuery';

export function useClients() {
  const api = useApi();
  return useOfficeQuery<Client[]>({
    queryKey: officeKeys.clients,
    queryFn: () => api.listClients(),
  });
}

/** Adds a client, or renames the one given. */
export function useSaveClient() {
  const api = useApi();
  const queries = useQueryClient();
  const list = useHeldList<Client>(officeKeys.clients);
  const refreshDownloads = useRefreshDownloads();
  const create = useCreation(api.addClient, api.renameClient);
  return async (input: ClientInput, opened?: Client) => {
    const client = await (opened
      ? api.renameClient(opened.id, input)
      : create(input));
    list.put(client);
    // Jobs carry their client's name.
    if (opened) {
      void queries.invalidateQueries({ queryKey: officeKeys.jobs });
      void refreshDownloads();
    }
    return client;
  };
}
