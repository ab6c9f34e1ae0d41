import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useJobClosure } from '@/lib/hooks/useJobClosure';
import { useJob } from '@/lib/hooks/useJobs';
import { type JobChange, changesTitle } from '@/lib/jobs/jobChanges';

import { useAttemptState } from './AttemptContext';

interface JobNewsProps {
  changes: JobChange[];
  /** Left out for an edit, which keeps the snapshot that it was saved with. */
  onCompare?: () => void;
}

/**
 * What has happened to an open form's job. It is one banner at most, since two
 * and a keyboard would fill a small phone.
 */
export function JobNews({ changes, onCompare }: JobNewsProps) {
  const { t } = useTranslation();
  const jobId = useAttemptState(({ draft }) => draft.jobId);
  const closure = useJobClosure(jobId, useJob(jobId));
  if (closure) {
    return (
      <Banner
        variant="danger"
        title={t(`jobs.closure.${closure}`)}
        detail={t('jobs.canStillSave')}
      />
    );
  }
  if (changes.length === 0) return null;
  return (
    <Banner
      variant={onCompare ? 'danger' : 'warning'}
      title={changesTitle(changes)}
      detail={onCompare ? undefined : t('jobs.editKeepsDetails')}
      actionLabel={t('attempts.resume.compare')}
      onPress={onCompare}
    />
  );
}
