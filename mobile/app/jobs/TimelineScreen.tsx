import { useMemo } from 'react';

import { FlatList, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { FetchNotice } from '@/components/history/FetchNotice';
import { TimelineRow } from '@/components/timeline/TimelineRow';
import { Banner } from '@/components/ui/Banner';
import { SCROLL_CONTENT, Screen } from '@/components/ui/Screen';
import { useJobDetail } from '@/lib/hooks/useJobDetail';
import { useTimeline } from '@/lib/hooks/useJobRecords';
import { useActiveSession } from '@/lib/hooks/useObservable';
import { useUnsentCount } from '@/lib/hooks/useOutbox';
import {
  type TimelineEntry,
  isOlderThanTimeline,
  timelineEntries,
} from '@/lib/timeline/timelineEntries';

export default function TimelineScreen({
  route,
  navigation,
}: ScreenProps<'Timeline'>) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const { job } = useJobDetail(jobId);
  const { items: events, status, reload } = useTimeline(jobId);
  const unsentCount = useUnsentCount(jobId);
  const { user } = useActiveSession();
  const zone = job?.zoneOffsets;
  const entries = useMemo(
    () => timelineEntries(events ?? [], zone, user),
    [events, zone, user]
  );

  function openerOf({ attemptId: remoteId, proof }: TimelineEntry) {
    if (remoteId) {
      return () => navigation.navigate('AttemptRecord', { remoteId });
    }
    if (!proof) return undefined;
    const { userId, kind } = proof;
    return () => navigation.navigate('Proof', { jobId, userId, kind });
  }

  return (
    <Screen
      isList
      title={t('timeline.title')}
      subtitle={job?.recipientName}
    >
      <FlatList
        data={entries}
        tabIndex={0}
        contentContainerStyle={SCROLL_CONTENT}
        ListHeaderComponent={
          <View className="gap-3 pb-4">
            {events && isOlderThanTimeline(events) && (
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
            />
          </View>
        }
        renderItem={({ item, index }) => (
          <TimelineRow
            entry={item}
            isLast={index === entries.length - 1}
            onOpen={openerOf(item)}
          />
        )}
      />
    </Screen>
  );
}
