import { useState } from 'react';

import { type Schema, ValidationError } from 'yup';

import type { FieldProps } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { DiscardDialog } from '@/components/ui/useLeaveGuard';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

interface ReasonDialogProps extends Omit<ConfirmDialogProps, 'onConfirm'> {
  field: FieldProps;
  /** The backend's schema for the request, which has a `reason`. */
  schema: Schema;
  onConfirm: (reason: string) => Promise<unknown>;
}

function faultIn(schema: Schema, reason: string) {
  try {
    schema.validateSyncAt('reason', { reason });
    return undefined;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}

/** Asks before a change, and asks why. */
export function ReasonDialog({
  field,
  schema,
  onConfirm,
  children,
  ...dialog
}: ReasonDialogProps) {
  const [typed, setTyped] = useState('');
  const [fault, setFault] = useState<string>();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const reason = typed.trim();
  useUnloadWarning(reason !== '');

  // This replaces the question, because iOS cannot show two dialogs at once.
  if (isDiscarding) {
    return (
      <DiscardDialog
        onStay={() => setIsDiscarding(false)}
        onDiscard={dialog.onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      {...dialog}
      validate={() => {
        const found = faultIn(schema, reason);
        setFault(found);
        return found === undefined;
      }}
      onConfirm={() => onConfirm(reason)}
      onCancel={reason === '' ? dialog.onClose : () => setIsDiscarding(true)}
    >
      {children}
      <Input
        {...field}
        value={typed}
        error={fault}
        onChangeText={(text) => {
          setTyped(text);
          setFault(undefined);
        }}
      />
    </ConfirmDialog>
  );
}
