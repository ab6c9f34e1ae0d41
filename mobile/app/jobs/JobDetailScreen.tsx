import { useEffect, useRef, useState } from 'react';

import type { ScrollView } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { JobChangesBanner } from '@/components/jobs/JobChangesBanner';
import { JobGoneNotice } from '@/components/jobs/JobGoneNotice';
import { JobSummary } from '@/components/jobs/JobSummary';
import { JobTiles } from '@/components/jobs/JobTiles';
import { JobWarnings } from '@/components/jobs/JobWarnings';
import { LocalAttempts } from '@/components/jobs/LocalAttempts';
import { NewAttemptButton } from '@/components/jobs/NewAttemptButton';
import { PinMap } from '@/components/jobs/PinMap';
import { RulesSummary } from '@/components/jobs/RulesSummary';
import { JobOfficeActions } from '@/components/office/JobOfficeActions';
import { FailureNotice } from '@/components/sync/Failure';
import { RulesWaitingBanner } from '@/components/sync/SyncBanners';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { useOfficeRules } from '@/lib/hooks/office/useOfficeRules';
import { useIsCoordinator } from '@/lib/hooks/useIsCoordinator';
import { useJobDetail } from '@/lib/hooks/useJobDetail';
import { useRules } from '@/lib/hooks/useJobs';
import { useRequestJobRefresh } from '@/lib/hooks/useSyncProgress';
import { coordinatesText, documentsText } from '@/lib/jobs/jobText';

export default function JobDetailScreen({
  route,
  navigation,
}: ScreenProps<'JobDetail'>) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const isCoordinator = useIsCoordinator();
  const { job, remote } = useJobDetail(jobId);
  const syncedRules = useRules();
  const officeRules = useOfficeRules(remote !== null).data;
  // A job on this device keeps the rules of the last sync.
  const rules = (remote && officeRules) ?? syncedRules;
  const scroll = useRef<ScrollView>(null);
  const [wasOnPhone] = useState(remote === null);
  const requestJobRefresh = useRequestJobRefresh();
  useEffect(() => requestJobRefresh(), [requestJobRefresh]);

  if (!job) {
    return (
      <Screen title={t('jobs.detail.title')}>
        {!remote && <JobGoneNotice jobId={jobId} />}
        {remote?.isPending && <Spinner />}
        {remote?.isError && (
          <FailureNotice
            error={remote.error}
            onRetry={() => void remote.refetch()}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={job.caseNumber}
      scrollRef={scroll}
      action={
        isCoordinator && (
          <Button
            label={t('common.edit')}
            spokenLabel={t('jobs.detail.edit')}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('JobEditor', { jobId })}
          />
        )
      }
      footer={!remote && <NewAttemptButton job={job} />}
    >
      <JobSummary job={job} />
      {remote && wasOnPhone && <Banner title={t('jobs.closure.departed')} />}
      <JobWarnings
        job={job}
        rules={rules}
        scroll={scroll}
      />
      {!remote && (
        <JobChangesBanner
          job={job}
          scroll={scroll}
        />
      )}
      {!remote && <RulesWaitingBanner />}
      <LocalAttempts
        job={job}
        scroll={scroll}
      />
      {job.instructions !== '' && (
        <LabeledValue
          label={t('jobs.label.instructions')}
          value={job.instructions}
        />
      )}
      <JobTiles job={job} />
      {isCoordinator && <JobOfficeActions job={job} />}
      <LabeledValue
        label={t('jobs.detail.documents')}
        value={documentsText(job.documents)}
      />
      <LabeledValue
        label={t('jobs.label.clientId')}
        value={job.clientName}
      />
      <LabeledValue
        label={t(`jobs.pin.${job.pinSource}`)}
        value={coordinatesText(job)}
      />
      <PinMap pin={job} />
      <Section title={t('jobs.rules.title')}>
        <RulesSummary
          rules={rules}
          job={job}
        />
      </Section>
    </Screen>
  );
}
