import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { IncomingDesk } from '@/components/incoming/IncomingDesk';
import { IncomingList } from '@/components/incoming/IncomingList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useIsDesk } from '@/lib/hooks/useIsDesk';

export default function IncomingScreen({
  route,
  navigation,
}: ScreenProps<'Incoming'>) {
  const { t } = useTranslation();
  const queue = route.params?.queue === 'flagged' ? 'flagged' : undefined;
  const Attempts = useIsDesk() ? IncomingDesk : IncomingList;
  return (
    <Screen
      isList
      isWide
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
      <Attempts
        key={queue}
        queue={queue}
        onFilter={(chosen) => navigation.setParams({ queue: chosen })}
      />
    </Screen>
  );
}
