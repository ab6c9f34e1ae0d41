import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen({
  navigation,
}: ScreenProps<'NotFound'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.notFound.title')}>
      <Notice
        message={t('navigation.notFound.message')}
        detail={t('navigation.notFound.detail')}
        action={{
          label: t('navigation.notFound.action'),
          onPress: () => navigation.popTo('JobList'),
        }}
      />
    </Screen>
  );
}
