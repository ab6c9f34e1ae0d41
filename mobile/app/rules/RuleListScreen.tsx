import { useLinkBuilder } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Rule } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { ListScreen } from '@/components/office/ListScreen';
import { RuleRow } from '@/components/rules/RuleRow';
import { Button } from '@/components/ui/Button';
import {
  useClientName,
  useOfficeRules,
} from '@/lib/hooks/office/useOfficeRules';
import { byPlace, ruleTitle } from '@/lib/office/ruleText';

export default function RuleListScreen({ navigation }: ScreenProps<'Rules'>) {
  const { t } = useTranslation();
  const { buildHref } = useLinkBuilder();
  const rules = useOfficeRules();
  const clientName = useClientName();
  const clientOf = (rule: Rule) => clientName(rule) ?? t('rules.anyClient');
  const openStarters = () => navigation.navigate('StarterRules');

  return (
    <ListScreen
      title={t('rules.title')}
      action={
        <Button
          label={t('rules.starters.title')}
          variant="secondary"
          size="small"
          onPress={openStarters}
        />
      }
      query={rules}
      rows={[...(rules.data ?? [])].sort(byPlace)}
      textOf={(rule) => `${ruleTitle(rule)} ${rule.state} ${clientOf(rule)}`}
      renderRow={(rule) => (
        <RuleRow
          rule={rule}
          clientName={clientOf(rule)}
          href={buildHref('RuleEditor', { ruleId: rule.id })}
          onPress={() => navigation.navigate('RuleEditor', { ruleId: rule.id })}
        />
      )}
      addAction={{
        label: t('rules.add'),
        onPress: () => navigation.navigate('RuleEditor', {}),
      }}
      footer={
        rules.isSuccess && rules.data.length === 0 ? (
          <Button
            label={t('rules.starters.begin')}
            className="self-center"
            onPress={openStarters}
          />
        ) : null
      }
      offlineMessage={t('rules.offline')}
      emptyMessage={t('rules.empty')}
      emptyDetail={t('rules.emptyDetail')}
    />
  );
}
