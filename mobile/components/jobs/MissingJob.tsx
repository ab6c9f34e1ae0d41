import type { UseQueryResult } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import { FailureNotice } from '@/components/sync/Failure';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useAwaitedProofs } from '@/lib/hooks/useAwaitedProofs';
import { useUserStore } from '@/lib/hooks/useObservable';
import { firstToSign } from '@/lib/jobs/awaitedProofs';

import { ProofWarnings } from './ProofWarnings';
import { SignProofButton } from './SignProofButton';

/** Says why a job is not on this phone. */
function JobGoneNotice({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const job = useUserStore().jobs.seenSinceLaunch.get(jobId);
  // A closed job also leaves by itself, after 30 days.
  return job?.status === 'open' ? (
    <Notice
      message={t('jobs.closure.departed')}
      detail={t('jobs.detail.takenAway', { name: job.recipientName })}
    />
  ) : (
    <Notice
      message={t('jobs.detail.gone')}
      detail={t('jobs.detail.goneDetail')}
    />
  );
}

interface MissingJobProps {
  jobId: string;
  /** A coordinator's request for it. */
  remote: UseQueryResult | null;
}

/** Stands in for a job's screen while there is no job to show. */
export function MissingJob({ jobId, remote }: MissingJobProps) {
  const { t } = useTranslation();
  // A reassigned job leaves the phone as soon as its service is sent.
  const proof = firstToSign(useAwaitedProofs(jobId));
  return (
    <Screen
      title={t('jobs.detail.title')}
      footer={proof && <SignProofButton proof={proof} />}
    >
      <ProofWarnings jobId={jobId} />
      {!remote && <JobGoneNotice jobId={jobId} />}
      {remote?.isPending && <Spinner />}
      {remote?.data === null && <Notice message={t('office.job.gone')} />}
      {remote?.isError && remote.data !== null && (
        <FailureNotice
          error={remote.error}
          onRetry={() => void remote.refetch()}
        />
      )}
    </Screen>
  );
}
