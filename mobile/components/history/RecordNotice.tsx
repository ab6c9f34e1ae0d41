import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Notice } from '@/components/ui/Notice';
import type { FetchStatus } from '@/lib/hooks/useOnDemandQuery';

import { FetchNotice } from './FetchNotice';

interface RecordNoticeProps {
  status: FetchStatus;
  onRetry: () => void;
}

/** Stands in for a record of which this device has no copy. */
export function MissingRecord({ status, onRetry }: RecordNoticeProps) {
  const { t } = useTranslation();
  if (status === 'refused') {
    return (
      <Notice
        message={t('history.record.unavailable')}
        detail={t('history.record.unavailableDetail')}
      />
    );
  }
  return (
    <FetchNotice
      isEmpty
      subject={{
        needsConnection: t('history.record.needsConnection'),
        empty: t('history.record.gone'),
        emptyDetail: t('history.record.goneDetail'),
      }}
      status={status}
      onRetry={onRetry}
    />
  );
}

/** Says that the office could not be asked whether a copy is its latest. */
export function UncheckedCopy({ status, onRetry }: RecordNoticeProps) {
  const { t } = useTranslation();
  if (status === 'ready' || status === 'loading') return null;
  const cause = status === 'refused' ? 'unavailable' : 'unchecked';
  return (
    <Banner
      title={t(`history.record.${cause}`)}
      detail={t(`history.record.${cause}Detail`)}
      actionLabel={t('common.retry')}
      onPress={status === 'unreachable' ? onRetry : undefined}
    />
  );
}
