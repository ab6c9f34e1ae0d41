import { useState } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { DeviceBanners } from '@/app/jobs/DeviceBanners';
import {
  ActionNotices,
  EmptyList,
  ListFailure,
} from '@/components/desk/ListNotices';
import { OfficeJobCard } from '@/components/desk/OfficeJobCard';
import { PlaceStrip, QueueStrip } from '@/components/desk/OfficeStrips';
import { PhoneFilters } from '@/components/desk/PhoneFilters';
import { SelectionBar } from '@/components/desk/SelectionBar';
import type { PageProps } from '@/components/desk/types';
import { useCardPlace } from '@/components/desk/useCardPlace';
import { useServerNames } from '@/components/desk/useServerNames';
import { AwaitedProofsBanner } from '@/components/jobs/AwaitedProofsBanner';
import { JobListTitle } from '@/components/jobs/JobListTitle';
import { toggled } from '@/components/table/rowKeys';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { UnmatchedBanner } from '@/components/unmatched/UnmatchedBanner';
import { totalText } from '@/lib/desk/listText';
import { usePullToSync } from '@/lib/hooks/usePullToSync';

export function JobCardsPage({ list, onAsk }: PageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { jobs, total, selection } = list;
  const { sync, ...pull } = usePullToSync(list.refresh);
  const serverNames = useServerNames(jobs);
  const place = useCardPlace(list);
  // From Select until the first job is chosen, the selection is empty.
  const [isStarting, setIsStarting] = useState(false);
  const hasSelection = selection.jobs.length > 0;
  if (isStarting && hasSelection) setIsStarting(false);
  const isSelecting = isStarting || hasSelection;

  const handlePress = (jobId: string) =>
    isSelecting
      ? selection.onChange(toggled(selection.ids, jobId))
      : navigation.navigate('JobDetail', { jobId });

  return (
    <Screen
      isRoot
      isList
      footer={
        <>
          <ActionNotices list={list} />
          {isSelecting ? (
            <SelectionBar
              list={list}
              onAsk={onAsk}
              onEnd={() => {
                setIsStarting(false);
                selection.clear();
              }}
            />
          ) : (
            <Button
              label={t('jobs.newJob')}
              icon="plus"
              onPress={() => navigation.navigate('JobEditor', {})}
            />
          )}
        </>
      }
    >
      <JobListTitle
        count={total && !list.error ? totalText(total) : undefined}
        onSync={sync}
      />
      <CardList
        {...place}
        data={jobs}
        renderItem={({ item: job }) => (
          <View className={list.isSlow ? 'opacity-50' : undefined}>
            <OfficeJobCard
              job={job}
              serverName={serverNames.get(job.assignedUserId ?? '')}
              isSelected={isSelecting ? selection.ids.has(job.id) : undefined}
              onPress={handlePress}
            />
          </View>
        )}
        refreshControl={<PullToRefresh {...pull} />}
        ListHeaderComponent={
          <View className="-mt-2 gap-3 pb-4">
            <View className="gap-1">
              <PlaceStrip />
              <QueueStrip list={list} />
            </View>
            <UnmatchedBanner />
            <DeviceBanners />
            <AwaitedProofsBanner />
            <ListFailure list={list} />
            <PhoneFilters
              list={list}
              onSelect={() => setIsStarting(true)}
            />
          </View>
        }
        ListEmptyComponent={<EmptyList list={list} />}
        ListFooterComponent={
          list.isLoadingMore && !list.error ? <Spinner /> : null
        }
        onEndReached={list.loadMore}
      />
    </Screen>
  );
}
