import { useMutation, useQuery } from '@tanstack/react-query';

import { t } from 'i18next';

import type { Rule, RuleInput } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { useRefreshDownloads } from '@/lib/hooks/useSyncProgress';
import { type SaveTarget, createOrUpdate } from '@/lib/office/createOrUpdate';
import { ignoreNotFound } from '@/lib/office/saveErrors';

import { officeKeys } from './officeKeys';
import { useClients } from './useClients';
import { useListCache } from './useListCache';

/** The rules as the backend has them now, not as of the last sync. */
export function useOfficeRules(enabled = true) {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.rules,
    queryFn: async () => (await api.downloadRules(null))?.items ?? [],
    enabled,
  });
}

/** Names a rule's client. A rule for every client has none. */
export function useClientName() {
  const clients = useClients();
  return ({ clientId }: RuleInput) =>
    clientId
      ? (clients.data?.find(({ id }) => id === clientId)?.name ??
        t('rules.oneClient'))
      : undefined;
}

export function useAddStarterRules() {
  const api = useApi();
  const list = useListCache<Rule>(officeKeys.rules);
  const refreshDownloads = useRefreshDownloads();
  return useMutation({
    mutationFn: (state: string) =>
      api.addStarterRules(state).catch(list.refetchAndThrow),
    onSuccess: ({ items }) => {
      items.forEach(list.upsert);
      void refreshDownloads();
    },
  });
}

export function useRuleMutations() {
  const api = useApi();
  const list = useListCache<Rule>(officeKeys.rules);
  const refreshDownloads = useRefreshDownloads();
  return {
    save: async (input: RuleInput, target: SaveTarget<Rule>) => {
      const calls = { create: api.createRule, update: api.updateRule };
      const rule = await createOrUpdate(calls, input, target).catch(
        list.refetchAndThrow
      );
      list.upsert(rule);
      void refreshDownloads();
      return rule;
    },
    reload: async (id: string) => {
      const rules = await api.downloadRules(null);
      const rule = rules?.items.find((it) => it.id === id);
      if (!rule) throw new Error(t('rules.gone'));
      list.upsert(rule);
      return rule;
    },
    remove: async ({ id }: Rule) => {
      await api
        .deleteRule(id)
        .catch(ignoreNotFound)
        .catch(list.refetchAndThrow);
      list.remove(id);
      void refreshDownloads();
    },
  };
}
