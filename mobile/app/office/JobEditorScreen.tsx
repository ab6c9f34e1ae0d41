import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import { type Job, stampWithOffset } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { EditorLoader } from '@/components/office/EditorLoader';
import { type JobExits, JobForm } from '@/components/office/JobForm';
import { QueryPlaceholder } from '@/components/office/QueryPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { useOfficeJob } from '@/lib/hooks/office/useOfficeJobs';
import { copyOfJob, nextJobAfter } from '@/lib/office/jobStart';

/** New jobs, one after another. The first may start as a copy. */
function NewJobs({ original, exits }: { original?: Job; exits: JobExits }) {
  const [previous, setPrevious] = useState<Job>();
  const [copy] = useState(
    () =>
      original && copyOfJob(original, stampWithOffset(Date.now()).slice(0, 10))
  );
  return (
    // Each job has a form of its own, and so an id of its own.
    <JobForm
      key={previous?.id}
      start={previous ? nextJobAfter(previous) : copy}
      copyOf={previous ? undefined : original}
      exits={{ ...exits, another: setPrevious }}
    />
  );
}

function CopiedJob({ jobId, exits }: { jobId: string; exits: JobExits }) {
  const { t } = useTranslation();
  const query = useOfficeJob(jobId, true);
  // The form outlasts any later change to the job, even its deletion.
  const [original, setOriginal] = useState<Job>();
  if (!original && query.data && !query.isFetching) setOriginal(query.data);

  if (original)
    return (
      <NewJobs
        original={original}
        exits={exits}
      />
    );
  return (
    <Screen title={t('jobEditor.copy.title')}>
      <QueryPlaceholder
        query={query}
        offlineMessage={t('jobEditor.copy.offline')}
        emptyMessage={query.isFetching ? undefined : t('office.job.gone')}
      />
    </Screen>
  );
}

function StoredJob({ jobId, exits }: { jobId: string; exits: JobExits }) {
  const { t } = useTranslation();
  const query = useOfficeJob(jobId, true);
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

export default function JobEditorScreen({
  route,
  navigation,
}: ScreenProps<'JobEditor'>) {
  const { jobId, copyOf } = route.params;
  const exits = {
    saved: () => navigation.goBack(),
    deleted: () => navigation.popTo('JobList', undefined, { merge: true }),
  };
  if (jobId)
    return (
      <StoredJob
        key={jobId}
        jobId={jobId}
        exits={exits}
      />
    );
  if (copyOf)
    return (
      <CopiedJob
        key={copyOf}
        jobId={copyOf}
        exits={exits}
      />
    );
  return <NewJobs exits={exits} />;
}
