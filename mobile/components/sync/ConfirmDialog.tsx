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
  /** Runs first, and stops the change by returning false. */
  validate?: () => boolean;
  onConfirm: () => Promise<unknown>;
  /** The toast once it has gone through. */
  doneMessage?: string;
  onClose: () => void;
  /** Takes the place of `onClose` when the user backs out. */
  onCancel?: () => void;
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
  validate = () => true,
  onConfirm,
  doneMessage,
  onClose,
  onCancel = onClose,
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
      onDismiss={isPending ? undefined : onCancel}
      actions={[
        {
          label: cancelLabel ?? t('office.goBack'),
          disabled: isPending,
          onPress: onCancel,
        },
        {
          label,
          variant: isDestructive ? 'danger' : 'primary',
          loading: isPending,
          onPress: () => validate() && mutate(),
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
