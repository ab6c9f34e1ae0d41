import { useState } from 'react';

import { t } from 'i18next';

import { findAddress } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { useJobClosure } from '@/lib/hooks/useJobClosure';
import { useJob } from '@/lib/hooks/useJobs';
import { useLocalAttempts } from '@/lib/hooks/useOutbox';
import { changesTitle, isOnlyBetterPin } from '@/lib/jobs/jobChanges';
import { newHazardText } from '@/lib/jobs/newHazard';

import { useAttemptState } from './AttemptContext';
import { ClosureBanner } from './ClosureBanner';
import { useUndecidedChanges } from './useUndecidedChanges';

interface JobNewsProps {
  /** Left out inside the camera or a dialog, where iOS can open no other. */
  onCompare?: () => void;
}

/**
 * What has happened to an open form's job. It is one banner at most, since two
 * and a keyboard would fill a small phone.
 */
export function JobNews({ onCompare }: JobNewsProps) {
  const jobId = useAttemptState(({ draft }) => draft.jobId);
  const job = useJob(jobId);
  const closure = useJobClosure(jobId, job);
  // One that was ruled out all along is marked at the top of the form.
  const [openedJob] = useState(job);
  const isNewlyRuledOut = useAttemptState(
    ({ address: { isRuledOut, basis } }) =>
      isRuledOut && !!openedJob && !findAddress(openedJob, basis)?.isRuledOut
  );
  const own = useLocalAttempts(jobId);
  const hazard =
    job && openedJob && newHazardText(openedJob.hazard, job.hazard, own);
  const changes = useUndecidedChanges();
  const isEdit = useAttemptState((state) => state.isEdit);
  if (closure) return <ClosureBanner closure={closure} />;
  if (changes.length === 0) {
    const news = [
      hazard && t('attempts.hazard.news', { hazard }),
      isNewlyRuledOut && t('attempts.address.ruledOut'),
    ].filter(Boolean);
    return (
      news.length > 0 && (
        <Banner
          variant="danger"
          title={news.join('\n')}
        />
      )
    );
  }
  const isGoodNews = isOnlyBetterPin(changes);
  const urgency = isEdit ? 'warning' : 'danger';
  return (
    <Banner
      variant={isGoodNews ? 'plain' : urgency}
      icon={isGoodNews ? 'tick' : 'warning'}
      title={changesTitle(changes)}
      detail={isEdit ? t('jobs.editKeepsDetails') : undefined}
      actionLabel={t('attempts.resume.compare')}
      onPress={onCompare}
    />
  );
}
