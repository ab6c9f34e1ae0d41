import { useMutation } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import type { Mailing } from '@psf/core';

import { ReasonDialog } from '@/components/office/ReasonDialog';
import { showConfirmation } from '@/components/ui/toast';
import { voidingResolver } from '@/lib/office/unmatched';

interface VoidMailingDialogProps {
  mailing: Mailing;
  onVoid: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export function VoidMailingDialog({
  mailing: { id, jobId },
  onVoid,
  onClose,
}: VoidMailingDialogProps) {
  const { t } = useTranslation();
  const change = useMutation({
    mutationFn: onVoid,
    gcTime: 0,
    onSuccess: () => {
      showConfirmation(t('mailings.void.done'));
      onClose();
    },
  });
  return (
    <ReasonDialog
      title={t('mailings.void.title')}
      message={t('mailings.void.detail')}
      saveLabel={t('mailings.void.confirm')}
      isDestructive
      field={{ label: t('mailings.void.reason') }}
      keptAs={{
        id,
        question: 'void',
        screen: { name: 'Mailings', params: { jobId } },
      }}
      resolver={voidingResolver}
      change={change}
      onClose={onClose}
    />
  );
}
