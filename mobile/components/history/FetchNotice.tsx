import type { ComponentProps, ComponentType } from 'react';

import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import type { FetchStatus } from '@/lib/hooks/useOnDemandQuery';

type Words = Record<'needsConnection' | 'empty' | 'emptyDetail', string>;

export interface FetchNoticeProps {
  subject: 'attempts' | 'photos' | Words;
  status: FetchStatus;
  isEmpty: boolean;
  onRetry: () => void;
  /** Draws it, for a list that has only a part of its screen. */
  Shape?: ComponentType<ComponentProps<typeof Notice>>;
}

/** Says why a list that is fetched on demand is missing or empty. */
export function FetchNotice({
  subject,
  status,
  isEmpty,
  onRetry,
  Shape = Notice,
}: FetchNoticeProps) {
  const { t } = useTranslation();
  if (status === 'loading') return <Spinner />;
  if (status === 'ready' && !isEmpty) return null;

  const { needsConnection, empty, emptyDetail } =
    typeof subject === 'string'
      ? t(`history.${subject}`, { returnObjects: true })
      : subject;
  const notice = {
    ready: { message: empty, detail: emptyDetail },
    offline: { message: needsConnection, detail: t('history.offline') },
    unreachable: {
      message: needsConnection,
      detail: t('sync.failure.unavailable'),
      action: { label: t('common.retry'), onPress: onRetry },
    },
    refused: {
      message: t('history.refused'),
      detail: t('history.refusedDetail'),
    },
  }[status];
  return <Shape {...notice} />;
}
