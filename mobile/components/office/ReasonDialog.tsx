import type { ReactNode } from 'react';

import { type Resolver, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormInput } from '@/components/ui/FormInput';
import {
  useResumableForm,
  useUnsavedForm,
} from '@/lib/hooks/office/useUnsavedForms';
import type { KeptReason } from '@/lib/office/unsavedForms';

import { FormDialog, type FormDialogProps } from './FormDialog';

interface ReasonDialogProps extends Omit<FormDialogProps, 'editor'> {
  field: { label: string; hint?: string; placeholder?: string };
  /** Where its text is offered again, if the session ends while it is open. */
  keptAs: KeptReason;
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
  keptAs,
  resolver,
  change,
  footer,
  children,
  ...dialog
}: ReasonDialogProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' }, resolver });
  const { control, formState, handleSubmit } = form;
  const isDirty = formState.isDirty && !change.isSuccess;
  const unsaved = useUnsavedForm('reason', keptAs.id);
  const resumed =
    unsaved?.record?.question === keptAs.question ? unsaved : undefined;
  useResumableForm(form, resumed, () =>
    isDirty ? { kind: 'reason', record: keptAs, newId: keptAs.id } : null
  );
  return (
    <FormDialog
      {...dialog}
      // "Cancel" would stand beside "Cancel job".
      cancelLabel={t('office.goBack')}
      editor={{
        isDirty,
        isResumed: resumed !== undefined,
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
