import { useTranslation } from 'react-i18next';

import type { Rule } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { OfficeList } from '@/components/office/OfficeList';
import { SourceNote } from '@/components/rules/SourceNote';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import {
  useClientName,
  useOfficeRules,
} from '@/lib/hooks/office/useOfficeRules';
import { byPlace, ruleLines, ruleTitle } from '@/lib/office/ruleText';

export default function RuleListScreen({ navigation }: ScreenProps<'Rules'>) {
  const { t } = useTranslation();
  const rules = useOfficeRules();
  const clientName = useClientName();
  const clientOf = (rule: Rule) => clientName(rule) ?? t('rules.anyClient');
  const openStarters = () => navigation.navigate('StarterRules');

  return (
    <Screen
      isList
      title={t('rules.title')}
      action={
        <Button
          label={t('rules.starters.title')}
          variant="secondary"
          size="small"
          onPress={openStarters}
        />
      }
    >
      <OfficeList
        query={rules}
        rows={[...(rules.data ?? [])].sort(byPlace)}
        textOf={(rule) => `${ruleTitle(rule)} ${rule.state} ${clientOf(rule)}`}
        renderRow={(rule) => (
          <ListRow
            title={ruleTitle(rule)}
            lines={ruleLines(rule)}
            onPress={() =>
              navigation.navigate('RuleEditor', { ruleId: rule.id })
            }
          >
            {rule.clientId !== null && (
              <Tag
                label={clientOf(rule)}
                variant="success"
              />
            )}
            <SourceNote source={rule.source} />
          </ListRow>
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
    </Screen>
  );
}
