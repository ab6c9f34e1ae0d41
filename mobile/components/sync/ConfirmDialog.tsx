import type { ReactNode } from 'react';

import { useMutation } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import { FailureBanner } from '@/components/sync/Failure';
import { Dialog } from '@/components/ui/Dialog';
import { showConfirmation } from '@/components/ui/toast';

export interface ConfirmDialogProps {
  title: string;
  message: string;
  label: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => Promise<unknown>;
  /** The toast once it has gone through. */
  doneMessage?: string;
  onClose: () => void;
  onDone?: () => void;
  children?: ReactNode;
}

/** Asks before a change, and stays open to say if it failed. */
export function ConfirmDialog({
  title,
  message,
  label,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  doneMessage,
  onClose,
  onDone,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: onConfirm,
    gcTime: 0,
    onSuccess: () => {
      if (doneMessage) showConfirmation(doneMessage);
      onClose();
      onDone?.();
    },
  });
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={isPending ? undefined : onClose}
      actions={[
        {
          label: cancelLabel ?? t('office.goBack'),
          disabled: isPending,
          onPress: onClose,
        },
        {
          label,
          variant: isDestructive ? 'danger' : 'primary',
          loading: isPending,
          onPress: () => mutate(),
        },
      ]}
    >
      {children}
      <FailureBanner
        error={error}
        title={t('office.notDone')}
      />
    </Dialog>
  );
}
