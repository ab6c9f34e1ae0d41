import type { UseQueryResult } from '@tanstack/react-query';

import { t } from 'i18next';

import { FailureNotice } from '@/components/sync/Failure';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';

/** Stands in for a name that is in a list which has not loaded. */
export const placeholderName = (list?: UseQueryResult) =>
  t(list?.isError ? 'office.unknownOffline' : 'common.loading');

export interface QueryPlaceholderProps {
  query: Pick<UseQueryResult, 'isPending' | 'error'> & { refetch(): unknown };
  offlineMessage: string;
  emptyMessage?: string;
  emptyDetail?: string;
}

/** Why there is nothing to show: loading, a failure, or nothing there. */
export function QueryPlaceholder({
  query,
  offlineMessage,
  emptyMessage,
  emptyDetail,
}: QueryPlaceholderProps) {
  if (query.error) {
    return (
      <FailureNotice
        error={query.error}
        offlineMessage={offlineMessage}
        onRetry={() => query.refetch()}
      />
    );
  }
  if (query.isPending || emptyMessage === undefined) return <Spinner />;
  return (
    <Notice
      message={emptyMessage}
      detail={emptyDetail}
    />
  );
}
