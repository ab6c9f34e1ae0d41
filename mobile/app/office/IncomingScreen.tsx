import { useIsFocused } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { AttemptRow } from '@/components/history/AttemptRow';
import { NextPageButton } from '@/components/office/NextPageButton';
import { OfficeList } from '@/components/office/OfficeList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { UnmatchedBanner } from '@/components/unmatched/UnmatchedBanner';
import { useIncoming } from '@/lib/hooks/office/useIncoming';

export default function IncomingScreen({
  navigation,
}: ScreenProps<'Incoming'>) {
  const { t } = useTranslation();
  const { query, attempts } = useIncoming(useIsFocused());
  return (
    <Screen
      isList
      title={t('office.incoming.title')}
      subtitle={t('office.incoming.subtitle')}
      action={
        <Button
          label={t('unmatched.shortTitle')}
          spokenLabel={t('unmatched.title')}
          variant="secondary"
          size="snug"
          onPress={() => navigation.navigate('Unmatched')}
        />
      }
    >
      <OfficeList
        query={query}
        rows={attempts}
        header={<UnmatchedBanner />}
        renderRow={(attempt) => (
          <AttemptRow
            showsJob
            original={attempt}
            onPress={() => navigation.navigate('AttemptRecord', { attempt })}
          />
        )}
        offlineMessage={t('office.incoming.offline')}
        emptyMessage={t('office.incoming.empty')}
        emptyDetail={t('office.incoming.emptyDetail')}
        footer={
          <NextPageButton
            label={t('office.incoming.older')}
            query={query}
          />
        }
      />
    </Screen>
  );
}
