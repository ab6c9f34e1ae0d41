import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import type { FetchStatus } from '@/lib/hooks/useOnDemand';

interface FetchNoticeProps {
  status: FetchStatus;
  offlineMessage: string;
  /** Shown once the fetch is done; leave it out when there is content. */
  emptyMessage?: string;
  onRetry: () => void;
}

/** Stands in for a list that is fetched on demand. */
export function FetchNotice({
  status,
  offlineMessage,
  emptyMessage,
  onRetry,
}: FetchNoticeProps) {
  const { t } = useTranslation();
  switch (status) {
    case 'loading':
      return <Spinner />;
    case 'refused':
      return <Notice message={t('history.refused')} />;
    case 'offline':
      return (
        <Notice
          message={offlineMessage}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      );
    case 'ready':
      return emptyMessage ? <Notice message={emptyMessage} /> : null;
  }
}
