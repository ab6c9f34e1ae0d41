import { View } from 'react-native';

import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RulesSummary } from '@/components/jobs/RulesSummary';
import { Text } from '@/components/ui/Text';
import { useClients } from '@/lib/hooks/office/useClients';
import { useOfficeRules } from '@/lib/hooks/office/useOfficeRules';
import type { JobValues } from '@/lib/office/jobForm';
import { groupByRules } from '@/lib/office/rulesByPlace';

import { QueryPlaceholder } from './QueryPlaceholder';

/** The merged rules that the job being edited will get at each address. */
export function RulesPreview({ control }: { control: Control<JobValues> }) {
  const { t } = useTranslation();
  const rules = useOfficeRules();
  const clients = useClients();
  const [clientId, recipientKind] = useWatch({
    control,
    name: ['clientId', 'recipientKind'],
  });
  const addresses = useWatch({
    control,
    name: 'addresses',
    compute: (all) =>
      all.map(({ addressLine, state, county }) => ({
        addressLine,
        state,
        county,
      })),
  });
  const clientName = clients.data?.find(({ id }) => id === clientId)?.name;

  if (!addresses[0]?.county || !clientId) {
    return <Text tone="muted">{t('office.job.rulesPending')}</Text>;
  }
  if (!rules.data) {
    return (
      <QueryPlaceholder
        query={rules}
        offlineMessage={t('rules.offline')}
      />
    );
  }
  const groups = groupByRules(addresses, rules.data, clientId);
  return groups.map(({ state, county, streets, hasNoCounty }) => (
    <View
      key={`${state} ${county}`}
      className="gap-3"
    >
      {groups.length > 1 && (
        <View className="border-t border-line pt-3">
          <Text
            variant="large"
            tone="strong"
          >
            {t('jobEditor.rulesAt', { streets: streets.join('; ') })}
          </Text>
          {hasNoCounty && (
            <Text
              variant="caption"
              tone="muted"
            >
              {t('jobEditor.rulesWithoutCounty')}
            </Text>
          )}
        </View>
      )}
      <RulesSummary
        rules={rules.data}
        job={{ state, county, clientId, clientName, recipientKind }}
      />
    </View>
  ));
}
