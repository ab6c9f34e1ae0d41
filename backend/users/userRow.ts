import type { User } from '@psf/core';

import type { UsersTable } from '../db/tables';

export const USER_COLUMNS = ['id', 'email', 'name', 'role', 'active'] as const;

export const toUser = (row: Omit<UsersTable, 'passwordHash'>): User => ({
  id: row.id,
  email: row.email,
  name: row.name,
  role: row.role,
  active: row.active === 1,
});
