import { useTranslation } from 'react-i18next';

import { type Job, type UnmatchedDetail, isService } from '@psf/core';

import { ConfirmDialog } from '@/components/sync/ConfirmDialog';
import { Banner } from '@/components/ui/Banner';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { useUnmatchedDecisions } from '@/lib/hooks/office/useUnmatched';
import { filingWarnings } from '@/lib/office/unmatched';
import { addressText } from '@/lib/utils/addressText';

interface FileDialogProps {
  unmatched: UnmatchedDetail;
  job: Job;
  onClose: () => void;
  onDone: () => void;
}

export function FileDialog({ unmatched, job, ...exits }: FileDialogProps) {
  const { t } = useTranslation();
  const decisions = useUnmatchedDecisions(unmatched);
  const { caseNumber, status } = job;
  const { outcome = 'nonservice' } = unmatched.attempt;
  return (
    <ConfirmDialog
      title={t('unmatched.file.title', { caseNumber })}
      message={t('unmatched.file.detail', { name: unmatched.userName })}
      label={t('unmatched.file.confirm')}
      onConfirm={() => decisions.file(job)}
      doneMessage={t('unmatched.file.done', { caseNumber })}
      {...exits}
    >
      <LabeledValue
        label={job.recipientName}
        value={addressText(job)}
      />
      {filingWarnings(unmatched, job).map((warning) => (
        <Banner
          key={warning.title}
          {...warning}
        />
      ))}
      {isService({ outcome }) &&
        (status === 'open' || status === 'nonserved') && (
          <Banner
            variant="plain"
            title={t('unmatched.file.serves')}
          />
        )}
    </ConfirmDialog>
  );
}
