import { useEffect, useEffectEvent, useRef } from 'react';

import { type ScrollView, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import JobDetailScreen, {
  JobDetail,
  type JobDetailProps,
} from '@/app/jobs/JobDetailScreen';
import type { ScreenProps } from '@/app/routes';
import { AddressesPart } from '@/components/jobPage/AddressesPart';
import { MailingsPart } from '@/components/jobPage/MailingsPart';
import { PhotosPart } from '@/components/jobPage/PhotosPart';
import { ProofsPart } from '@/components/jobPage/ProofsPart';
import { StandingStrip } from '@/components/jobPage/StandingStrip';
import { TimelinePart } from '@/components/jobPage/TimelinePart';
import { useNextSteps } from '@/components/jobPage/useNextSteps';
import { DiligencePanel } from '@/components/jobs/DiligencePanel';
import { JobActions } from '@/components/jobs/JobActions';
import { JobFacts, JobInstructions } from '@/components/jobs/JobFacts';
import { JobNotices } from '@/components/jobs/JobNotices';
import { JobRules } from '@/components/jobs/JobRules';
import { LocalAttempts } from '@/components/jobs/LocalAttempts';
import {
  AddRecipientButton,
  JobOfficeActions,
} from '@/components/office/JobOfficeActions';
import { PinDoubts } from '@/components/office/PinDoubts';
import { EvidenceButton } from '@/components/proofs/EvidenceButton';
import { UncheckedBanner } from '@/components/proofs/ProofBanners';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useProofs } from '@/lib/hooks/proofs/useProofs';
import { useIsDesk } from '@/lib/hooks/useIsDesk';
import { useFreshAttempts } from '@/lib/hooks/useJobRecords';
import { useJobView } from '@/lib/hooks/useJobView';
import { useProofToSign } from '@/lib/hooks/useProofToSign';
import { caseNumberText } from '@/lib/jobs/jobText';

/** Reads the proofs again whenever the job changes. */
function useFreshProofs({ id, version }: Job) {
  const proofs = useProofs(id);
  const reload = useEffectEvent(proofs.reload);
  const readAt = useRef(version);
  useEffect(() => {
    if (readAt.current !== version) void reload();
    readAt.current = version;
  }, [version]);
  return proofs;
}

function JobPage({ job, remote, wasOnPhone }: JobDetailProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = useJobView(job, remote !== null);
  const { standing, places, rules, isRemote } = view;
  const attempts = useFreshAttempts(job.id);
  const proofs = useFreshProofs(job);
  const steps = useNextSteps(job, attempts.items, proofs.data);
  const ownProof = useProofToSign(job);
  const scroll = useRef<ScrollView>(null);
  const [next] = steps;

  return (
    <Screen
      isWide
      title={job.recipientName}
      subtitle={`${caseNumberText(job.caseNumber)} · ${job.clientName}`}
      scrollRef={scroll}
      action={
        <View className="flex-row gap-2">
          <AddRecipientButton job={job} />
          <Button
            label={t('common.edit')}
            spokenLabel={t('jobs.detail.edit')}
            variant={isRemote && !next ? 'primary' : 'secondary'}
            size="small"
            onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
          />
          {next && (
            <Button
              key={next.key}
              label={next.actionLabel}
              size="small"
              onPress={next.onPress}
            />
          )}
        </View>
      }
    >
      <View className="gap-2">
        <StandingStrip job={job} />
        {remote && (
          <UncheckedBanner
            error={remote.error}
            onRetry={() => void remote.refetch()}
          />
        )}
        <JobNotices
          view={view}
          wasOnPhone={wasOnPhone}
          scroll={scroll}
        />
        <PinDoubts job={job} />
        {steps.map(({ key, ...step }) => (
          <Banner
            key={key}
            {...step}
          />
        ))}
      </View>
      <View className="flex-row items-start gap-6">
        <View className="flex-1 flex-row flex-wrap items-start gap-6">
          <View className="flex-1 grow-[5] basis-80 gap-5">
            <LocalAttempts
              job={job}
              scroll={scroll}
            />
            <AddressesPart
              view={view}
              attempts={attempts}
            />
            <DiligencePanel
              job={job}
              standing={standing}
              places={places}
              listsVisits={false}
            />
            <TimelinePart job={job} />
          </View>
          <View className="flex-1 grow-[4] basis-72 gap-5">
            <ProofsPart proofs={proofs} />
            <PhotosPart jobId={job.id} />
            <MailingsPart job={job} />
          </View>
        </View>
        <View className="w-72 gap-5 border-l border-line pl-6">
          {!isRemote && (
            <JobActions
              job={job}
              {...ownProof}
            />
          )}
          <EvidenceButton
            jobId={job.id}
            caseNumber={job.caseNumber}
            size="small"
          />
          <Section title={t('jobPage.details')}>
            <LabeledValue
              label={t('jobs.label.caseNumber')}
              value={caseNumberText(job.caseNumber)}
            />
            <JobInstructions job={job} />
            <JobFacts job={job} />
          </Section>
          <JobRules
            job={job}
            places={places}
            rules={rules}
          />
        </View>
      </View>
    </Screen>
  );
}

function JobOnPhone(props: JobDetailProps) {
  return (
    <JobDetail {...props}>
      <PinDoubts job={props.job} />
      <JobOfficeActions job={props.job} />
    </JobDetail>
  );
}

/** A coordinator's job: one wide page at the desk, and Job Detail on a phone. */
export default function JobPageScreen(props: ScreenProps<'JobDetail'>) {
  return (
    <JobDetailScreen
      {...props}
      Layout={useIsDesk() ? JobPage : JobOnPhone}
    />
  );
}
