import { useState } from 'react';

import { useMutation } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { FailureBanner } from '@/components/sync/Failure';
import { Dialog } from '@/components/ui/Dialog';
import { showConfirmation } from '@/components/ui/toast';
import { useChangeJobs } from '@/lib/hooks/office/useChangeJobs';

import { AssigneeChoices, assigneeIdOf } from './AssigneeChoices';

interface ReassignDialogProps {
  job: Job;
  onClose: () => void;
}

export function ReassignDialog({ job, onClose }: ReassignDialogProps) {
  const { t } = useTranslation();
  const changeJobs = useChangeJobs();
  // A refetch under the dialog must not take away what was chosen.
  const [holderId] = useState(job.assignedUserId);
  const [choice, setChoice] = useState<string>();
  const [isMissed, setIsMissed] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (assignedUserId: string | null) =>
      changeJobs({ ids: [job.id], change: { assignedUserId } }),
    gcTime: 0,
    onSuccess(_result, assignedUserId) {
      showConfirmation(
        t(`jobPage.assign.${assignedUserId ? 'done' : 'undone'}`)
      );
      onClose();
    },
  });
  return (
    <Dialog
      title={t('jobPage.assign.title', { name: job.recipientName })}
      message={t('jobPage.assign.detail')}
      onDismiss={isPending ? undefined : onClose}
      actions={[
        { label: t('common.cancel'), disabled: isPending, onPress: onClose },
        {
          label: t('common.save'),
          loading: isPending,
          onPress: () =>
            choice ? mutate(assigneeIdOf(choice)) : setIsMissed(true),
        },
      ]}
    >
      <AssigneeChoices
        label={t('jobs.label.assignedUserId')}
        holderId={holderId}
        value={choice}
        onChange={setChoice}
        isMissed={isMissed}
      />
      <FailureBanner error={error} />
    </Dialog>
  );
}
