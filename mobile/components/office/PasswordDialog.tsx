import { useTranslation } from 'react-i18next';

import { LIMITS, type User } from '@psf/core';

import { FormInput } from '@/components/ui/FormInput';
import { useEditor } from '@/lib/hooks/office/useEditor';
import { useUserMutations } from '@/lib/hooks/office/useUsers';
import { passwordResolver } from '@/lib/office/userForm';

import { FormDialog } from './FormDialog';

interface PasswordDialogProps {
  user: User;
  onSaved: () => void;
  onClose: () => void;
}

/** Gives someone else a new password. */
export function PasswordDialog({
  user,
  onSaved,
  onClose,
}: PasswordDialogProps) {
  const { t } = useTranslation();
  const mutations = useUserMutations();
  const editor = useEditor({
    kind: 'password',
    record: user,
    valuesOf: () => ({ password: '' }),
    resolver: passwordResolver,
    save: (values) => mutations.change(user, values),
    onSaved,
  });
  return (
    <FormDialog
      title={t('office.users.reset')}
      message={t('office.users.resetDetail', { name: user.name })}
      editor={editor}
      onClose={onClose}
    >
      <FormInput
        control={editor.form.control}
        name="password"
        label={t('office.users.newPassword')}
        hint={t('office.users.passwordHint', {
          count: LIMITS.passwordMinLength,
        })}
        isPassword
        autoFocus
        autoComplete="new-password"
        onSubmitEditing={editor.submit}
      />
    </FormDialog>
  );
}
