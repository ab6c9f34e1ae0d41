import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useJobClosure } from '@/lib/hooks/useJobClosure';
import { useJob } from '@/lib/hooks/useJobs';
import { changesTitle } from '@/lib/jobs/jobChanges';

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
  const { t } = useTranslation();
  const jobId = useAttemptState(({ draft }) => draft.jobId);
  const closure = useJobClosure(jobId, useJob(jobId));
  const changes = useUndecidedChanges();
  const isEdit = useAttemptState((state) => state.isEdit);
  if (closure) return <ClosureBanner closure={closure} />;
  if (changes.length === 0) return null;
  return (
    <Banner
      variant={isEdit ? 'warning' : 'danger'}
      title={changesTitle(changes)}
      detail={isEdit ? t('jobs.editKeepsDetails') : undefined}
      actionLabel={t('attempts.resume.compare')}
      onPress={onCompare}
    />
  );
}
