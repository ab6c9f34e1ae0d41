import { useQuery, useQueryClient } from '@tanstack/react-query';

import { t } from 'i18next';

import type { Client, ClientChange, ClientInput } from '@psf/core';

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
    const from = target.opened && { name: target.opened.name };
    const client = await createOrUpdate<ClientChange, Client>(
      calls,
      { ...input, from },
      target
    );
    list.upsert(client);
    // Jobs carry their client's name.
    if (target.opened) {
      void queryClient.invalidateQueries({ queryKey: officeKeys.jobs });
      void refreshDownloads();
    }
    return client;
  };
}

export function useReloadClient() {
  const api = useApi();
  const list = useListCache<Client>(officeKeys.clients);
  return async (id: string) => {
    const client = (await api.listClients()).find((it) => it.id === id);
    if (!client) throw new Error(t('office.clients.gone'));
    list.upsert(client);
    return client;
  };
}
