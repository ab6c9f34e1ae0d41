import { useTranslation } from 'react-i18next';

import {
  FetchNotice,
  type FetchNoticeProps,
} from '@/components/history/FetchNotice';
import { Banner } from '@/components/ui/Banner';
import type { Timeline } from '@/lib/hooks/useTimelineEntries';

interface TimelineNoticesProps extends Pick<FetchNoticeProps, 'Shape'> {
  timeline: Timeline;
}

/** What a timeline lacks, and why. */
export function TimelineNotices({ timeline, Shape }: TimelineNoticesProps) {
  const { t } = useTranslation();
  const { entries, isJobOlder, unsentCount, status, reload } = timeline;
  return (
    <>
      {isJobOlder && (
        <Banner
          variant="plain"
          title={t('timeline.older')}
          detail={t('timeline.olderDetail')}
        />
      )}
      {unsentCount > 0 && (
        <Banner
          variant="plain"
          title={t('timeline.unsent', { count: unsentCount })}
        />
      )}
      <FetchNotice
        subject={t('timeline.list', { returnObjects: true })}
        status={status}
        isEmpty={entries.length === 0}
        onRetry={reload}
        Shape={Shape}
      />
    </>
  );
}
