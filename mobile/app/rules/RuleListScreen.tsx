import { useTranslation } from 'react-i18next';

import type { Rule } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { OfficeList } from '@/components/office/OfficeList';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { useClients } from '@/lib/hooks/office/useClients';
import { useOfficeRules } from '@/lib/hooks/office/useOfficeJobs';
import { byPlace, ruleLines, rulePlace } from '@/lib/office/ruleWording';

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
        textOf={(rule) => `${rulePlace(rule)} ${rule.state} ${clientOf(rule)}`}
        renderRow={(rule) => (
          <ListRow
            title={rulePlace(rule)}
            lines={ruleLines(rule)}
            onPress={() =>
              navigation.navigate('RuleEditor', { ruleId: rule.id })
            }
          >
            <Tag label={t(`rules.target.${rule.appliesTo}`)} />
            {rule.clientId !== null && (
              <Tag
                label={clientOf(rule)}
                variant="success"
              />
            )}
          </ListRow>
        )}
        addition={{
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
