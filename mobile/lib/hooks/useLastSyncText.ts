import { useTranslation } from 'react-i18next';

import { localTime } from '@/lib/utils/timeText';

import { useSettings } from './useSettings';

export function useLastSyncText() {
  const { t } = useTranslation();
  const { lastSyncAt } = useSettings();
  return lastSyncAt ? localTime(lastSyncAt, 'shortDatetime') : t('sync.never');
}
