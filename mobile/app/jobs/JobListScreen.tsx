import { useCallback, useState } from 'react';

import { View } from 'react-native';

import { useFocusEffect } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { AwaitedProofsBanner } from '@/components/jobs/AwaitedProofsBanner';
import { JobCard } from '@/components/jobs/JobCard';
import { JobFilters } from '@/components/jobs/JobFilters';
import { MailingsDueBanner } from '@/components/jobs/MailingsDueBanner';
import { OfficeShortcuts } from '@/components/jobs/OfficeShortcuts';
import { UnsavedForms } from '@/components/office/UnsavedForms';
import { LostAccountOffer } from '@/components/sync/LostAccountOffer';
import {
  HistoryTooLargeBanner,
  NotSyncedBanner,
  RulesWaitingBanner,
  SentForReviewBanner,
  UnreadableBanner,
  UnsentBanner,
} from '@/components/sync/SyncBanners';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { UnmatchedBanner } from '@/components/unmatched/UnmatchedBanner';
import { useIsCoordinator } from '@/lib/hooks/useIsCoordinator';
import { useJobListing } from '@/lib/hooks/useJobListing';
import { useSyncStatus } from '@/lib/hooks/useSyncProgress';
import type { JobFilter } from '@/lib/jobs/listing';

export default function JobListScreen({ navigation }: ScreenProps<'JobList'>) {
  const { t } = useTranslation();
  const isCoordinator = useIsCoordinator();
  const [filter, setFilter] = useState<JobFilter>(
    isCoordinator ? 'all' : 'open'
  );
  const [query, setQuery] = useState('');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { jobs, hasNoJobs, office } = useJobListing(filter, query);
  const { isRunning, syncNow } = useSyncStatus();

  const refetch = office?.refetch;
  useFocusEffect(
    useCallback(() => void refetch?.({ cancelRefetch: false }), [refetch])
  );
  const sync = () => syncNow().then(() => refetch?.());
  const handleRefresh = () => {
    setIsRefreshing(true);
    void sync().finally(() => setIsRefreshing(false));
  };
  const handleOpen = useCallback(
    (jobId: string) => navigation.navigate('JobDetail', { jobId }),
    [navigation]
  );

  const isLoading =
    office?.isPending || office?.isPlaceholderData || (hasNoJobs && isRunning);
  const noMatch = (
    <Notice
      message={t('jobs.noMatch')}
      action={
        filter === 'all'
          ? undefined
          : { label: t('jobs.showAll'), onPress: () => setFilter('all') }
      }
    />
  );
  const empty = hasNoJobs ? (
    <Notice
      message={t('jobs.empty')}
      detail={isCoordinator ? t('jobs.emptyOffice') : undefined}
    />
  ) : (
    noMatch
  );

  return (
    <Screen
      isRoot
      isList
      footer={
        isCoordinator && (
          <Button
            label={t('jobs.newJob')}
            icon="plus"
            onPress={() => navigation.navigate('JobEditor', {})}
          />
        )
      }
    >
      <View className="w-full max-w-column flex-row flex-wrap items-center gap-2 self-center px-6 pb-1 pt-4">
        <View className="grow flex-row gap-2">
          <Text
            role="heading"
            variant="title"
          >
            {t('jobs.title')}
          </Text>
          {!office?.isError && (
            <Text
              variant="title"
              tone="muted"
            >
              {office?.hasNextPage ? `${jobs.length}+` : jobs.length}
            </Text>
          )}
        </View>
        <Button
          label={t('sync.sync')}
          variant="secondary"
          size="snug"
          loading={isRunning}
          onPress={() => void sync()}
        />
        <Button
          label={t('settings.title')}
          variant="secondary"
          size="snug"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <CardList
        data={jobs}
        isSearching={query !== ''}
        renderItem={({ item }) => (
          <JobCard
            job={item}
            onOpen={handleOpen}
          />
        )}
        refreshControl={
          <PullToRefresh
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
          />
        }
        ListHeaderComponent={
          <View className="gap-3 pb-4">
            {isCoordinator && <OfficeShortcuts />}
            {isCoordinator && <UnmatchedBanner />}
            <UnsavedForms />
            <NotSyncedBanner />
            <RulesWaitingBanner />
            <HistoryTooLargeBanner />
            <LostAccountOffer />
            <UnreadableBanner />
            <UnsentBanner />
            <SentForReviewBanner />
            {!isCoordinator && (
              <MailingsDueBanner
                onOpen={handleOpen}
                onShowAll={() => setFilter('served')}
              />
            )}
            <AwaitedProofsBanner />
            {office?.isError && (
              <Banner
                title={t('jobs.officeUnreachable')}
                detail={t('jobs.officeUnreachableDetail')}
                actionLabel={t('common.retry')}
                onPress={() => void office.refetch()}
              />
            )}
            <JobFilters
              filter={filter}
              onFilter={setFilter}
              onSearch={setQuery}
            />
          </View>
        }
        ListEmptyComponent={
          isLoading ? <Spinner /> : office?.isError ? null : empty
        }
        ListFooterComponent={office?.isFetchingNextPage ? <Spinner /> : null}
        onEndReached={() => {
          if (office?.hasNextPage && !office.isError) {
            void office.fetchNextPage({ cancelRefetch: false });
          }
        }}
      />
    </Screen>
  );
}
