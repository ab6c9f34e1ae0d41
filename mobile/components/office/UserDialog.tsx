import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS, ROLES, type User } from '@psf/core';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormInput } from '@/components/ui/FormInput';
import { useEditor } from '@/lib/hooks/office/useEditor';
import { useUserStore } from '@/lib/hooks/office/useUserStore';
import {
  newUserResolver,
  profileResolver,
  toNewUser,
  toUserChange,
  userValuesOf,
} from '@/lib/office/peopleForms';

import { FormDialog } from './FormDialog';

interface UserDialogProps {
  title: string;
  /** The user to edit. Without one it adds a user. */
  user?: User;
  suggestedName?: string;
  /** False keeps the role as it is, and makes a new user a server. */
  offersRole: boolean;
  onSaved: (user: User) => void;
  onClose: () => void;
}

export function UserDialog({
  title,
  user,
  suggestedName,
  offersRole,
  onSaved,
  onClose,
}: UserDialogProps) {
  const { t } = useTranslation();
  const store = useUserStore();
  const editor = useEditor({
    record: user,
    valuesOf: (opened) => userValuesOf(opened ?? { name: suggestedName }),
    resolver: user ? profileResolver : newUserResolver,
    save: (values, opened) =>
      opened
        ? store.change(opened, toUserChange(values, opened))
        : store.add(toNewUser(values)),
    onSaved,
  });
  const { control } = editor.form;
  const roleLabel = t('office.users.label.role');

  return (
    <FormDialog
      title={title}
      message={user ? undefined : t('office.users.passwordDetail')}
      editor={editor}
      onClose={onClose}
    >
      <FormInput
        control={control}
        name="name"
        label={t('office.users.label.name')}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormInput
        control={control}
        name="email"
        label={t('office.users.label.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {!user && (
        <FormInput
          control={control}
          name="password"
          label={t('office.users.label.password')}
          hint={t('office.users.passwordHint', {
            count: LIMITS.passwordMinLength,
          })}
          isPassword
          autoComplete="new-password"
          onSubmitEditing={editor.submit}
        />
      )}
      {offersRole && (
        <Controller
          control={control}
          name="role"
          render={({ field, fieldState }) => (
            <Field
              label={roleLabel}
              error={fieldState.error?.message}
            >
              <ChipGroup label={roleLabel}>
                {ROLES.map((role) => (
                  <Chip
                    key={role}
                    label={t(`office.users.role.${role}`)}
                    isChosen={field.value === role}
                    onPress={() => field.onChange(role)}
                  />
                ))}
              </ChipGroup>
            </Field>
          )}
        />
      )}
    </FormDialog>
  );
}
