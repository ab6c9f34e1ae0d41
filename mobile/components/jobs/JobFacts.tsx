import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { LabeledValue } from '@/components/ui/LabeledValue';
import { caseLinesOf, documentsText } from '@/lib/jobs/jobText';

/** Draws nothing if there are none. */
export function JobInstructions({ job }: { job: Job }) {
  const { t } = useTranslation();
  if (job.instructions === '') return null;
  return (
    <LabeledValue
      label={t('jobs.label.instructions')}
      value={job.instructions}
    />
  );
}

/** The documents, and the facts of the case that are filled in. */
export function JobFacts({ job }: { job: Job }) {
  const { t } = useTranslation();
  return (
    <>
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
    </>
  );
}
