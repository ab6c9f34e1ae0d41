import { t } from 'i18next';

import type { Rule, RuleInput } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { useRefreshDownloads } from '@/lib/hooks/useSyncProgress';
import { unlessGone } from '@/lib/office/refusals';
import { type Target, saveOnce } from '@/lib/office/saveOnce';

import { officeKeys } from './officeKeys';
import { useHeldList } from './useHeldList';
import { useOfficeQuery } from './useOfficeQuery';

/** The rules as the backend has them now, not as of the last sync. */
export function useOfficeRules(enabled = true) {
  const api = useApi();
  return useOfficeQuery<Rule[]>({
    queryKey: officeKeys.rules,
    queryFn: async () => (await api.downloadRules(null))?.items ?? [],
    enabled,
  });
}

export function useRuleStore() {
  const api = useApi();
  const list = useHeldList<Rule>(officeKeys.rules);
  const refreshDownloads = useRefreshDownloads();
  return {
    save: async (input: RuleInput, target: Target<Rule>) => {
      const calls = { create: api.createRule, update: api.updateRule };
      const rule = await saveOnce(calls, input, target);
      list.put(rule);
      void refreshDownloads();
      return rule;
    },
    reread: async (opened: Rule) => {
      const rules = await api.downloadRules(null);
      const rule = rules?.items.find(({ id }) => id === opened.id);
      if (!rule) throw new Error(t('rules.gone'));
      list.put(rule);
      return rule;
    },
    remove: async ({ id }: Rule) => {
      await api.deleteRule(id).catch(unlessGone);
      list.drop(id);
      void refreshDownloads();
    },
  };
}
