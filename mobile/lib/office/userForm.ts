import {
  type NewUser,
  type User,
  type UserChange,
  canonicalEmail,
  newUserSchema,
  userChangeSchema,
} from '@psf/core';

import { resolverFor } from './forms';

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

/** Only what changed, so that another coordinator's change is not undone. */
export function toUserChange(values: UserValues, user: User): UserChange {
  const { name, email, role } = accountOf(values);
  return {
    ...(name !== user.name && { name }),
    ...(email !== user.email && { email }),
    ...(role !== user.role && { role }),
  };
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
