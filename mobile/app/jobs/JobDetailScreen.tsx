import {
  type ComponentType,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';

import type { ScrollView } from 'react-native';

import { useIsFocused, useNavigation } from '@react-navigation/native';

import type { UseQueryResult } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { AddressList } from '@/components/jobs/AddressList';
import { DiligencePanel } from '@/components/jobs/DiligencePanel';
import { JobActions } from '@/components/jobs/JobActions';
import { JobFacts, JobInstructions } from '@/components/jobs/JobFacts';
import { JobLinks } from '@/components/jobs/JobLinks';
import { JobNotices } from '@/components/jobs/JobNotices';
import { JobRules } from '@/components/jobs/JobRules';
import { JobSummary } from '@/components/jobs/JobSummary';
import { JobTiles } from '@/components/jobs/JobTiles';
import { LocalAttempts } from '@/components/jobs/LocalAttempts';
import { MailingDue } from '@/components/jobs/MailingDue';
import { MissingJob } from '@/components/jobs/MissingJob';
import { PinMap } from '@/components/jobs/PinMap';
import { ProofWarnings } from '@/components/jobs/ProofWarnings';
import { SignProofButton } from '@/components/jobs/SignProofButton';
import type { ScrollRef } from '@/components/jobs/useScrollToNews';
import { Button } from '@/components/ui/Button';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Screen } from '@/components/ui/Screen';
import { useIsCoordinator } from '@/lib/hooks/useIsCoordinator';
import { useJobDetail } from '@/lib/hooks/useJobDetail';
import { useJobView } from '@/lib/hooks/useJobView';
import { useProofToSign } from '@/lib/hooks/useProofToSign';
import { useRequestJobRefresh } from '@/lib/hooks/useSyncProgress';
import { caseNumberText, coordinatesText } from '@/lib/jobs/jobText';
import type { PhoneJob } from '@/lib/session/jobList';

export interface JobDetailProps {
  job: PhoneJob;
  /** A coordinator's request for a job that is not on this device. */
  remote: UseQueryResult | null;
  wasOnPhone: boolean;
}

interface JobSectionsProps extends Omit<JobDetailProps, 'remote'> {
  isRemote: boolean;
  scroll: ScrollRef;
  children: ReactNode;
}

/** Apart from the frame, which a saved attempt then does not draw again. */
function JobSections({
  job,
  isRemote,
  wasOnPhone,
  scroll,
  children,
}: JobSectionsProps) {
  const { t } = useTranslation();
  const view = useJobView(job, isRemote);
  const { rules, standing, places } = view;
  const hasOneAddress = places.length === 1;
  return (
    <>
      <JobSummary
        job={job}
        places={places}
      />
      <JobNotices
        view={view}
        wasOnPhone={wasOnPhone}
        scroll={scroll}
      />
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
      <JobInstructions job={job} />
      <JobTiles
        job={job}
        places={places}
      />
      <DiligencePanel
        job={job}
        standing={standing}
        listsVisits={hasOneAddress}
        places={places}
      />
      {!hasOneAddress && (
        <AddressList
          jobId={job.id}
          places={places}
          visits={standing.visits}
        />
      )}
      {children}
      <JobFacts job={job} />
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
    </>
  );
}

/** `children` are a coordinator's part of it. */
export function JobDetail({
  job,
  remote,
  wasOnPhone,
  children,
}: JobDetailProps & { children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCoordinator = useIsCoordinator();
  const isRemote = remote !== null;
  const { proof, waitsForService } = useProofToSign(job);
  const scroll = useRef<ScrollView>(null);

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
      <JobSections
        job={job}
        isRemote={isRemote}
        wasOnPhone={wasOnPhone}
        scroll={scroll}
      >
        {children}
      </JobSections>
    </Screen>
  );
}

interface JobDetailScreenProps extends ScreenProps<'JobDetail'> {
  /** Draws the job instead of the phone's layout. */
  Layout?: ComponentType<JobDetailProps>;
}

export default function JobDetailScreen({
  route,
  Layout = JobDetail,
}: JobDetailScreenProps) {
  const { jobId } = route.params;
  const { job, remote } = useJobDetail(jobId, useIsFocused());
  const [wasOnPhone] = useState(remote === null);
  const requestJobRefresh = useRequestJobRefresh();
  useEffect(() => requestJobRefresh(), [requestJobRefresh]);

  return job ? (
    <Layout
      key={jobId}
      job={job}
      remote={remote}
      wasOnPhone={wasOnPhone}
    />
  ) : (
    <MissingJob
      jobId={jobId}
      remote={remote}
    />
  );
}
