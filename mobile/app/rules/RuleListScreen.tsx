import { useTranslation } from 'react-i18next';

import type { Rule } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { OfficeList } from '@/components/office/OfficeList';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { useClients } from '@/lib/hooks/office/useClients';
import { useOfficeRules } from '@/lib/hooks/office/useOfficeRules';
import { byPlace, ruleLines, ruleTitle } from '@/lib/office/ruleText';

export default function RuleListScreen({ navigation }: ScreenProps<'Rules'>) {
  const { t } = useTranslation();
  const rules = useOfficeRules();
  const clients = useClients();
  const clientOf = ({ clientId }: Rule) =>
    clientId === null
      ? t('rules.anyClient')
      : (clients.data?.find(({ id }) => id === clientId)?.name ??
        t('rules.oneClient'));

  return (
    <Screen
      isList
      title={t('rules.title')}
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
          </ListRow>
        )}
        addAction={{
          label: t('rules.add'),
          onPress: () => navigation.navigate('RuleEditor', {}),
        }}
        offlineMessage={t('rules.offline')}
        emptyMessage={t('rules.empty')}
        emptyDetail={t('rules.emptyDetail')}
      />
    </Screen>
  );
}
