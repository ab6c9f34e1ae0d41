import type { ReactNode } from 'react';

import { type Resolver, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormInput } from '@/components/ui/FormInput';

import { FormDialog, type FormDialogProps } from './FormDialog';

interface ReasonDialogProps extends Omit<FormDialogProps, 'editor'> {
  field: { label: string; hint?: string; placeholder?: string };
  resolver: Resolver<{ reason: string }>;
  /** A mutation that takes the reason. */
  change: {
    mutate: (reason: string) => void;
    isPending: boolean;
    isSuccess: boolean;
    error: unknown;
  };
  /** Drawn under the field. */
  footer?: ReactNode;
}

/** Asks before a change, and asks why. */
export function ReasonDialog({
  field,
  resolver,
  change,
  footer,
  children,
  ...dialog
}: ReasonDialogProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { reason: '' },
    resolver,
  });
  return (
    <FormDialog
      {...dialog}
      // "Cancel" would stand beside "Cancel job".
      cancelLabel={t('office.goBack')}
      editor={{
        isDirty: formState.isDirty && !change.isSuccess,
        isSaving: change.isPending,
        failure: change.error,
        submit: () =>
          void handleSubmit(({ reason }) => change.mutate(reason.trim()))(),
      }}
    >
      {children}
      <FormInput
        control={control}
        name="reason"
        {...field}
        multiline
        style={{ minHeight: 48 }}
      />
      {footer}
    </FormDialog>
  );
}
