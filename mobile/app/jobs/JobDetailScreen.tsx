import { useEffect, useRef, useState } from 'react';

import type { ScrollView } from 'react-native';

import { useIsFocused, useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { AddressList } from '@/components/jobs/AddressList';
import { DiligencePanel } from '@/components/jobs/DiligencePanel';
import { JobActions } from '@/components/jobs/JobActions';
import { JobChangesBanner } from '@/components/jobs/JobChangesBanner';
import { JobLinks } from '@/components/jobs/JobLinks';
import { JobRules } from '@/components/jobs/JobRules';
import { JobSummary } from '@/components/jobs/JobSummary';
import { JobTiles } from '@/components/jobs/JobTiles';
import { JobWarnings } from '@/components/jobs/JobWarnings';
import { LocalAttempts } from '@/components/jobs/LocalAttempts';
import { MailingDue } from '@/components/jobs/MailingDue';
import { MissingJob } from '@/components/jobs/MissingJob';
import { PinMap } from '@/components/jobs/PinMap';
import { ProofWarnings } from '@/components/jobs/ProofWarnings';
import { SignProofButton } from '@/components/jobs/SignProofButton';
import { useScrollToNews } from '@/components/jobs/useScrollToNews';
import { JobOfficeActions } from '@/components/office/JobOfficeActions';
import { HazardBanner } from '@/components/sync/HazardBanner';
import { RulesWaitingBanner } from '@/components/sync/SyncBanners';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Screen } from '@/components/ui/Screen';
import { useOfficeRules } from '@/lib/hooks/office/useOfficeRules';
import { useIsCoordinator } from '@/lib/hooks/useIsCoordinator';
import { useJobDetail } from '@/lib/hooks/useJobDetail';
import { useJobStanding } from '@/lib/hooks/useJobStanding';
import { useRules } from '@/lib/hooks/useJobs';
import { useProofToSign } from '@/lib/hooks/useProofToSign';
import { useRequestJobRefresh } from '@/lib/hooks/useSyncProgress';
import { placesOf } from '@/lib/jobs/jobPlaces';
import {
  caseLinesOf,
  caseNumberText,
  coordinatesText,
  documentsText,
} from '@/lib/jobs/jobText';
import type { PhoneJob } from '@/lib/session/jobList';

interface JobDetailProps {
  job: PhoneJob;
  /** A coordinator's view of a job that is not on this device. */
  isRemote: boolean;
  wasOnPhone: boolean;
}

function JobDetail({ job, isRemote, wasOnPhone }: JobDetailProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCoordinator = useIsCoordinator();
  const syncedRules = useRules();
  const officeRules = useOfficeRules(isRemote).data;
  // A job on this device keeps the rules of the last sync.
  const rules = (isRemote && officeRules) || syncedRules;
  const standing = useJobStanding(job, rules);
  const { proof, waitsForService } = useProofToSign(job);
  const places = placesOf(job, standing.doorAddresses);
  const hasOneAddress = places.length === 1;
  const scroll = useRef<ScrollView>(null);
  const [knownHazard] = useState(standing.hazard);
  useScrollToNews(
    standing.hazard === knownHazard ? null : standing.hazard,
    scroll
  );

  return (
    <Screen
      title={caseNumberText(job.caseNumber)}
      scrollRef={scroll}
      action={
        isCoordinator && (
          <Button
            label={t('common.edit')}
            spokenLabel={t('jobs.detail.edit')}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
          />
        )
      }
      footer={
        isRemote ? (
          proof && <SignProofButton proof={proof} />
        ) : (
          <JobActions
            job={job}
            proof={proof}
            waitsForService={waitsForService}
          />
        )
      }
    >
      <JobSummary
        job={job}
        places={places}
      />
      <HazardBanner hazard={standing.hazard} />
      {isRemote && wasOnPhone && <Banner title={t('jobs.closure.departed')} />}
      <JobWarnings
        job={job}
        places={places}
        rules={rules}
        scroll={scroll}
      />
      {!isRemote && (
        <JobChangesBanner
          job={job}
          scroll={scroll}
        />
      )}
      {!isRemote && <RulesWaitingBanner />}
      <ProofWarnings jobId={job.id} />
      {standing.mailingDueDate && (
        <MailingDue
          job={job}
          dueDate={standing.mailingDueDate}
        />
      )}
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
      <JobTiles
        job={job}
        places={places}
      />
      <DiligencePanel
        job={job}
        standing={standing}
        places={places}
      />
      {!hasOneAddress && (
        <AddressList
          jobId={job.id}
          places={places}
          visits={standing.visits}
        />
      )}
      {isCoordinator && <JobOfficeActions job={job} />}
      <LabeledValue
        label={t('jobs.detail.documents')}
        value={documentsText(job.documents)}
      />
      {caseLinesOf(job).map((line) => (
        <LabeledValue
          key={line.label}
          {...line}
        />
      ))}
      {hasOneAddress && (
        <>
          <LabeledValue
            label={t(`jobs.pin.${job.pinSource}`)}
            value={coordinatesText(job)}
          />
          <PinMap pin={job} />
        </>
      )}
      <JobLinks job={job} />
      <JobRules
        job={job}
        places={places}
        rules={rules}
      />
    </Screen>
  );
}

export default function JobDetailScreen({ route }: ScreenProps<'JobDetail'>) {
  const { jobId } = route.params;
  const { job, remote } = useJobDetail(jobId, useIsFocused());
  const [wasOnPhone] = useState(remote === null);
  const requestJobRefresh = useRequestJobRefresh();
  useEffect(() => requestJobRefresh(), [requestJobRefresh]);

  if (job) {
    return (
      <JobDetail
        job={job}
        isRemote={remote !== null}
        wasOnPhone={wasOnPhone}
      />
    );
  }
  return (
    <MissingJob
      jobId={jobId}
      remote={remote}
    />
  );
}
