import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { StoredPhotos } from '@/components/history/StoredPhotos';
import { Screen } from '@/components/ui/Screen';
import { useJobDetail } from '@/lib/hooks/useJobDetail';

export default function PhotoHistoryScreen({
  route,
}: ScreenProps<'PhotoHistory'>) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  return (
    <Screen
      title={t('jobs.detail.photoHistory')}
      subtitle={useJobDetail(jobId).job?.recipientName}
    >
      <StoredPhotos jobId={jobId} />
    </Screen>
  );
}
