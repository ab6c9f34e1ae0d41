import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { LIMITS } from '@psf/core';

import { failureText, isUnreachable } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { isNarrowed } from '@/lib/desk/listFilter';

import type { ListProps } from './types';

export function ListFailure({ list: { error, isOwnOnly, retry } }: ListProps) {
  const { t } = useTranslation();
  if (!error && !isOwnOnly) return null;
  const isRefusal = error !== null && !isUnreachable(error);
  return (
    <Banner
      title={isRefusal ? failureText(error) : t('jobs.officeUnreachable')}
      detail={t(isOwnOnly ? 'desk.ownOnly' : 'jobs.officeUnreachableDetail')}
      actionLabel={t('common.retry')}
      onPress={retry}
    />
  );
}

/** What came of selecting or exporting, if it was not what was asked. */
export function ActionNotices({ list: { selection, exporting } }: ListProps) {
  const { t } = useTranslation();
  const { notice } = selection;
  const limit = LIMITS.jobsPerBulkChange;
  return (
    <>
      {notice && (
        <View role="status">
          <Banner
            variant={'count' in notice ? 'plain' : 'danger'}
            title={
              notice.kind === 'failed'
                ? failureText(notice.error)
                : 'count' in notice
                  ? t(`desk.selection.${notice.kind}`, { count: notice.count })
                  : t('desk.selection.tooMany', { limit })
            }
            actionLabel={t('desk.selection.dismiss')}
            onPress={selection.dismissNotice}
          />
        </View>
      )}
      {exporting.error && (
        <View role="alert">
          <Banner
            variant="danger"
            title={t('desk.export.failed')}
            detail={failureText(exporting.error)}
            actionLabel={t('desk.selection.dismiss')}
            onPress={exporting.dismiss}
          />
        </View>
      )}
    </>
  );
}

export function EmptyList({
  list,
  isTable,
}: ListProps & { isTable?: boolean }) {
  const { t } = useTranslation();
  const { filter, setFilter } = list;
  if (list.isLoading) return <Spinner />;
  // Nothing is known of the office's jobs, and the banner says so.
  if (list.isOwnOnly) return null;
  if (isNarrowed(filter)) {
    const isSearchInStatus = filter.q !== undefined && filter.status;
    return (
      <Notice
        message={t('jobs.noMatch')}
        action={
          isSearchInStatus
            ? {
                label: t('jobs.showAll'),
                onPress: () => setFilter({ status: undefined }),
              }
            : { label: t('desk.filter.clear'), onPress: list.clearFilters }
        }
      />
    );
  }
  const { queue } = filter;
  // A table cannot be pulled down, as the phone's message asks.
  const noJobs = isTable ? 'jobs.emptyTable' : 'jobs.empty';
  return (
    <Notice
      message={t(queue ? `desk.queue.${queue}.empty` : noJobs)}
      detail={t(queue ? `desk.queue.${queue}.detail` : 'jobs.emptyOffice')}
    />
  );
}
