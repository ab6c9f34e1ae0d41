import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { EditorLoader } from '@/components/office/EditorLoader';
import { JobForm } from '@/components/office/JobForm';
import { useOfficeJob } from '@/lib/hooks/office/useOfficeJobs';

export default function JobEditorScreen({
  route,
  navigation,
}: ScreenProps<'JobEditor'>) {
  const { t } = useTranslation();
  const { jobId = '' } = route.params;
  const query = useOfficeJob(jobId, jobId !== '');
  const exits = {
    saved: () => navigation.goBack(),
    deleted: () => navigation.popTo('JobList'),
  };

  if (!jobId) return <JobForm exits={exits} />;
  return (
    <EditorLoader
      kind="job"
      id={jobId}
      title={t('office.job.edit')}
      record={query.data ?? undefined}
      query={query}
      offlineMessage={t('office.job.offline')}
      goneMessage={t('office.job.gone')}
    >
      {(job) => (
        <JobForm
          job={job}
          exits={exits}
        />
      )}
    </EditorLoader>
  );
}
