import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { Text } from '@/components/ui/Text';
import { useJobMutations } from '@/lib/hooks/office/useJobMutations';
import { jobName } from '@/lib/office/jobLabels';

import { DeleteButton } from './DeleteButton';

interface DeleteJobButtonProps {
  job: Job;
  onDeleted: () => void;
}

/** Deletes a job, or says why it cannot be. */
export function DeleteJobButton({ job, onDeleted }: DeleteJobButtonProps) {
  const { t } = useTranslation();
  const { remove } = useJobMutations();
  if (job.hasAttempts) {
    return (
      <Text
        variant="caption"
        tone="muted"
      >
        {t('office.job.undeletable')}
      </Text>
    );
  }
  return (
    <DeleteButton
      label={t('office.job.delete')}
      title={t('office.job.deleteTitle', { job: jobName(job) })}
      message={t(
        job.assignedUserId
          ? 'office.job.deleteDetail'
          : 'office.job.deleteUnassigned'
      )}
      onConfirm={() => remove(job)}
      doneMessage={t('office.job.deleted')}
      onDone={onDeleted}
    />
  );
}
