import { t } from 'i18next';

import type { Rule, RuleInput } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { useRefreshDownloads } from '@/lib/hooks/useSyncProgress';
import { unlessGone } from '@/lib/office/refusals';

import { officeKeys } from './officeKeys';
import { useCreation } from './useCreation';
import { useHeldList } from './useHeldList';

export function useRuleStore() {
  const api = useApi();
  const list = useHeldList<Rule>(officeKeys.rules);
  const refreshDownloads = useRefreshDownloads();
  const create = useCreation(api.createRule, api.updateRule);
  return {
    /** Creates a rule, or changes the one given if nobody else has since. */
    save: async (input: RuleInput, opened?: Rule) => {
      const rule = await (opened
        ? api.updateRule(opened.id, { ...input, updatedAt: opened.updatedAt })
        : create(input));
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
