import { useCallback, useState } from 'react';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { AwaitedProofsBanner } from '@/components/jobs/AwaitedProofsBanner';
import { JobCard } from '@/components/jobs/JobCard';
import { JobFilters } from '@/components/jobs/JobFilters';
import { JobListTitle } from '@/components/jobs/JobListTitle';
import { MailingsDueBanner } from '@/components/jobs/MailingsDueBanner';
import { BannerStack } from '@/components/ui/BannerStack';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useJobListing } from '@/lib/hooks/useJobListing';
import { usePullToSync } from '@/lib/hooks/usePullToSync';
import { useSyncStatus } from '@/lib/hooks/useSyncProgress';
import type { JobFilter } from '@/lib/jobs/listing';

import { DeviceBanners } from './DeviceBanners';

/** A server's own jobs. A coordinator's list is in `app/desk`. */
export default function JobListScreen({ navigation }: ScreenProps<'JobList'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<JobFilter>('open');
  const [query, setQuery] = useState('');
  const { jobs, hasNoJobs } = useJobListing(filter, query);
  const { isRunning } = useSyncStatus();
  const { sync, ...pull } = usePullToSync();

  const handleOpen = useCallback(
    (jobId: string) => navigation.navigate('JobDetail', { jobId }),
    [navigation]
  );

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
  const noJobs = isRunning ? <Spinner /> : <Notice message={t('jobs.empty')} />;

  return (
    <Screen
      isRoot
      isList
    >
      <JobListTitle
        count={jobs.length}
        onSync={sync}
      />
      <CardList
        isRuled
        data={jobs}
        isSearching={query !== ''}
        renderItem={({ item }) => (
          <JobCard
            job={item}
            onOpen={handleOpen}
          />
        )}
        refreshControl={<PullToRefresh {...pull} />}
        ListHeaderComponent={
          <>
            <BannerStack>
              <DeviceBanners />
              <MailingsDueBanner
                onOpen={handleOpen}
                onShowAll={() => setFilter('served')}
              />
              <AwaitedProofsBanner />
            </BannerStack>
            <JobFilters
              filter={filter}
              onFilter={setFilter}
              onSearch={setQuery}
            />
          </>
        }
        ListEmptyComponent={hasNoJobs ? noJobs : noMatch}
      />
    </Screen>
  );
}
