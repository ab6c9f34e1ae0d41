import type { UseQueryResult } from '@tanstack/react-query';

import { FailureNotice } from '@/components/sync/Failure';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';

export interface NoRowsProps {
  query: Pick<UseQueryResult, 'isPending' | 'error'> & { refetch(): unknown };
  offlineMessage: string;
  emptyMessage?: string;
  emptyDetail?: string;
}

/** Why there is nothing to show: loading, a failure, or nothing there. */
export function NoRows({
  query,
  offlineMessage,
  emptyMessage,
  emptyDetail,
}: NoRowsProps) {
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
