import { FlatList, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { TimelineNotices } from '@/components/timeline/TimelineNotices';
import { TimelineRow } from '@/components/timeline/TimelineRow';
import { SCROLL_CONTENT, Screen } from '@/components/ui/Screen';
import { useJobDetail } from '@/lib/hooks/useJobDetail';
import { useTimelineEntries } from '@/lib/hooks/useTimelineEntries';

export default function TimelineScreen({ route }: ScreenProps<'Timeline'>) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const { job } = useJobDetail(jobId);
  const timeline = useTimelineEntries(jobId, job?.zoneOffsets);
  const { entries } = timeline;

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
            <TimelineNotices timeline={timeline} />
          </View>
        }
        renderItem={({ item, index }) => (
          <TimelineRow
            jobId={jobId}
            entry={item}
            isLast={index === entries.length - 1}
          />
        )}
      />
    </Screen>
  );
}
