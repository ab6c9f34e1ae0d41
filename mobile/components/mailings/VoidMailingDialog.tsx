import { useMutation } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import { ReasonDialog } from '@/components/office/ReasonDialog';
import { showConfirmation } from '@/components/ui/toast';
import { voidingResolver } from '@/lib/office/unmatched';

interface VoidMailingDialogProps {
  onVoid: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export function VoidMailingDialog({ onVoid, onClose }: VoidMailingDialogProps) {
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
      resolver={voidingResolver}
      change={change}
      onClose={onClose}
    />
  );
}
