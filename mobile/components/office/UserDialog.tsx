import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS, ROLES, type User } from '@psf/core';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormInput } from '@/components/ui/FormInput';
import { useEditor } from '@/lib/hooks/office/useEditor';
import { useUserMutations } from '@/lib/hooks/office/useUsers';
import { useSession } from '@/lib/hooks/useSession';
import {
  newUserResolver,
  respellEmail,
  toNewUser,
  toUserChange,
  userChangeResolver,
  userMerge,
  userValuesOf,
} from '@/lib/office/userForm';

import { FormDialog } from './FormDialog';
import { PROPER_NAME, VERBATIM } from './inputPresets';

interface UserDialogProps {
  /** The user to edit. Without one it adds a user. */
  user?: User;
  suggestedName?: string;
  onSaved: (user: User) => void;
  onClose: () => void;
}

export function UserDialog({
  user,
  suggestedName,
  onSaved,
  onClose,
}: UserDialogProps) {
  const { t } = useTranslation();
  const mutations = useUserMutations();
  const isSelf = useSession().user?.id === user?.id;
  const editor = useEditor({
    kind: 'user',
    record: user,
    valuesOf: (opened) => userValuesOf(opened ?? { name: suggestedName }),
    normalize: respellEmail,
    resolver: user ? userChangeResolver : newUserResolver,
    save: (values, target) =>
      target.opened
        ? mutations.change(target.opened, toUserChange(values, target.opened))
        : mutations.add(toNewUser(values), target),
    sharing: {
      kind: 'user',
      reload: mutations.reload,
      merge: userMerge(),
    },
    onSaved,
  });
  const { control } = editor.form;
  const roleLabel = t('office.users.label.role');

  return (
    <FormDialog
      title={t(user ? 'office.users.edit' : 'office.users.add')}
      message={user ? undefined : t('office.users.passwordDetail')}
      editor={editor}
      onClose={onClose}
    >
      <FormInput
        control={control}
        name="name"
        label={t('office.users.label.name')}
        autoFocus
        {...PROPER_NAME}
        onSubmitEditing={editor.submit}
      />
      <FormInput
        control={control}
        name="email"
        label={t('office.users.label.email')}
        inputMode="email"
        {...VERBATIM}
        onSubmitEditing={editor.submit}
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
      {!isSelf && (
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
