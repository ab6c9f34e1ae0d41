import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RulesSummary } from '@/components/jobs/RulesSummary';
import { Text } from '@/components/ui/Text';
import { useClients } from '@/lib/hooks/office/useClients';
import { useOfficeRules } from '@/lib/hooks/office/useOfficeRules';
import type { JobValues } from '@/lib/office/jobForm';

import { QueryPlaceholder } from './QueryPlaceholder';

/** The merged rules that the job being edited will get. */
export function RulesPreview({ control }: { control: Control<JobValues> }) {
  const { t } = useTranslation();
  const rules = useOfficeRules();
  const clients = useClients();
  const [state, county, clientId] = useWatch({
    control,
    name: ['state', 'county', 'clientId'],
  });
  const clientName = clients.data?.find(({ id }) => id === clientId)?.name;

  if (!county || !clientId) {
    return <Text tone="muted">{t('office.job.rulesPending')}</Text>;
  }
  return rules.data ? (
    <RulesSummary
      rules={rules.data}
      job={{ state, county, clientId, clientName }}
    />
  ) : (
    <QueryPlaceholder
      query={rules}
      offlineMessage={t('rules.offline')}
    />
  );
}
