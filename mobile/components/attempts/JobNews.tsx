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

/** What has happened to the job at the office, as an open form shows it. */
export function JobNews({ changes, onCompare }: JobNewsProps) {
  const { t } = useTranslation();
  const jobId = useAttemptState(({ draft }) => draft.jobId);
  const closure = useJobClosure(jobId, useJob(jobId));
  return (
    <>
      {closure && (
        <Banner
          variant="danger"
          title={t(`jobs.closure.${closure}`)}
          detail={t('attempts.canStillSave')}
        />
      )}
      {changes.length > 0 && (
        <Banner
          variant={onCompare ? 'danger' : 'warning'}
          title={changesTitle(changes)}
          detail={onCompare ? undefined : t('attempts.editKeepsDetails')}
          actionLabel={t('attempts.resume.compare')}
          onPress={onCompare}
        />
      )}
    </>
  );
}
