import { useTranslation } from 'react-i18next';

import type { Job, UnmatchedDetail } from '@psf/core';

import { ConfirmDialog } from '@/components/sync/ConfirmDialog';
import { Banner } from '@/components/ui/Banner';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { useUnmatchedDecisions } from '@/lib/hooks/office/useUnmatched';
import { jobName } from '@/lib/office/jobLabels';
import {
  addressLinesOf,
  filingEffects,
  filingWarnings,
} from '@/lib/office/unmatched';

interface FileDialogProps {
  unmatched: UnmatchedDetail;
  job: Job;
  onClose: () => void;
  onDone: () => void;
}

export function FileDialog({ unmatched, job, ...exits }: FileDialogProps) {
  const { t } = useTranslation();
  const decisions = useUnmatchedDecisions(unmatched);
  const effects = filingEffects(unmatched, job);
  return (
    <ConfirmDialog
      title={t('unmatched.file.title', { job: jobName(job) })}
      message={t('unmatched.file.detail', { name: unmatched.userName })}
      label={t('unmatched.file.confirm')}
      onConfirm={() => decisions.file(job)}
      doneMessage={t('unmatched.file.done', { job: jobName(job) })}
      {...exits}
    >
      <LabeledValue
        label={job.recipientName}
        value={addressLinesOf(job)}
      />
      {filingWarnings(unmatched, job).map((warning) => (
        <Banner
          key={warning.title}
          {...warning}
        />
      ))}
      {effects.length > 0 && (
        <Banner
          variant="plain"
          title={effects.join('\n')}
        />
      )}
    </ConfirmDialog>
  );
}
