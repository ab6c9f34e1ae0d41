import { useNavigation } from '@react-navigation/native';

import { useMutation } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import { type Job, statusChangeSchema } from '@psf/core';

import { failureText } from '@/components/sync/Failure';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { showConfirmation } from '@/components/ui/toast';
import { useJobMutations } from '@/lib/hooks/office/useJobMutations';
import {
  STATUS_OF_ACTION,
  type StatusQuestion,
} from '@/lib/jobs/statusActions';
import { resolverFor } from '@/lib/office/forms';
import { hasErrorCode } from '@/lib/office/saveErrors';

import { ReasonDialog } from './ReasonDialog';

interface StatusDialogProps extends StatusQuestion {
  job: Job;
  onClose: () => void;
}

const resolver = resolverFor(
  statusChangeSchema.pick(['reason']),
  (values: { reason: string }) => values
);

/** Changes a job's status, or says why it did not come out as asked. */
export function StatusDialog({
  job,
  action,
  from,
  onClose,
}: StatusDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setStatus } = useJobMutations();
  const status = STATUS_OF_ACTION[action];
  const change = useMutation({
    mutationFn: (reason: string) => setStatus(job, { status, from, reason }),
    gcTime: 0,
    onSuccess: (saved) => {
      if (saved.status !== status) return;
      showConfirmation(t(`jobStatus.${action}.done`));
      onClose();
    },
  });

  const news = (title: string, message: string) => (
    <Dialog
      title={title}
      message={message}
      onDismiss={onClose}
      actions={[{ label: t('common.close'), onPress: onClose }]}
    />
  );
  if (hasErrorCode('stale', change.error)) {
    return news(t('jobStatus.refused'), failureText(change.error));
  }
  if (change.data && change.data.status !== status) {
    return news(t('jobStatus.becameServed'), t('jobStatus.becameServedDetail'));
  }
  return (
    <ReasonDialog
      title={t(`jobStatus.${action}.title`)}
      message={t(`jobStatus.${action}.detail`)}
      saveLabel={t(`jobStatus.${action}.confirm`)}
      isDestructive={action === 'cancel'}
      field={{ label: t('jobStatus.reason'), hint: t('jobStatus.reasonHint') }}
      keptAs={{
        id: job.id,
        question: action,
        statusQuestion: { action, from },
        screen: { name: 'JobDetail', params: { jobId: job.id } },
      }}
      resolver={resolver}
      change={change}
      onClose={onClose}
    >
      {action === 'setAside' && (
        <Button
          label={t('jobStatus.findAttempt')}
          variant="secondary"
          size="small"
          className="self-start"
          onPress={() => {
            onClose();
            navigation.navigate('AttemptHistory', { jobId: job.id });
          }}
        />
      )}
    </ReasonDialog>
  );
}
