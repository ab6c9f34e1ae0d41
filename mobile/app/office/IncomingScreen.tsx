import { useIsFocused } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { AttemptRow } from '@/components/history/AttemptRow';
import { OfficeList } from '@/components/office/OfficeList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { attemptHeading } from '@/lib/history/attemptView';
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
    >
      <OfficeList
        query={query}
        rows={attempts}
        renderRow={(attempt) => (
          <AttemptRow
            attempt={attempt}
            context={[
              attemptHeading(attempt),
              t('office.incoming.by', { name: attempt.userName }),
            ]}
            onPress={() => navigation.navigate('AttemptRecord', { attempt })}
          />
        )}
        offlineMessage={t('office.incoming.offline')}
        emptyMessage={t('office.incoming.empty')}
        emptyDetail={t('office.incoming.emptyDetail')}
        footer={
          query.hasNextPage ? (
            <Button
              label={t('office.incoming.older')}
              variant="outline"
              className="mt-4"
              loading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          ) : null
        }
      />
    </Screen>
  );
}
