import { t } from 'i18next';

import {
  type NewUser,
  type User,
  type UserChange,
  canonicalEmail,
  newUserSchema,
  userChangeSchema,
} from '@psf/core';

import { changedFields, resolverFor } from './forms';
import { formMerge, valuePart } from './merging/merge';

export type UserValues = Omit<NewUser, 'id'>;

export const userValuesOf = (user?: Partial<User>): UserValues => ({
  name: user?.name ?? '',
  email: user?.email ?? '',
  role: user?.role ?? 'server',
  password: '',
});

const accountOf = ({ name, email, role }: Omit<UserValues, 'password'>) => ({
  name: name.trim(),
  email: canonicalEmail(email),
  role,
});

export const toNewUser = (values: UserValues): NewUser => ({
  ...accountOf(values),
  password: values.password,
});

/** Only what changed, and from what, so that another coordinator's change is not undone. */
export function toUserChange(values: UserValues, user: User): UserChange {
  const [opened, typed] = [accountOf(user), accountOf(values)];
  return {
    ...changedFields(opened, typed),
    from: changedFields(typed, opened),
    // Only a new user's form has one, and it may be saved more than once.
    ...(values.password !== '' && { password: values.password }),
  };
}

/** Spells the email as it will be stored, lest the difference seem a colleague's. */
export const respellEmail = ({ email }: UserValues) =>
  email === canonicalEmail(email) ? {} : { email: canonicalEmail(email) };

export function userMerge() {
  const labels = t('office.users.label', { returnObjects: true });
  return formMerge<UserValues>(labels, [
    valuePart(['role'], {
      label: labels.role,
      text: ({ role }) => t(`office.users.role.${role}`),
    }),
    // The stored password cannot be read, so there is nothing to compare.
    {
      fields: ['password'],
      merge: ({ mine }) => ({
        values: { password: mine.password },
        changes: [],
      }),
    },
  ]);
}

export const newUserResolver = resolverFor(newUserSchema, toNewUser);

export const userChangeResolver = resolverFor<UserValues>(
  userChangeSchema,
  accountOf
);

export const passwordResolver = resolverFor(
  newUserSchema.pick(['password']),
  (values: Pick<UserValues, 'password'>) => values
);
