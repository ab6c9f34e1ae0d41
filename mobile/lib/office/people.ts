import { t } from 'i18next';

import type { User } from '@psf/core';

export const byName = (a: { name: string }, b: { name: string }) =>
  a.name.localeCompare(b.name);

const sortRank = ({ active, role }: User) =>
  active ? Number(role === 'coordinator') : 2;

/** Active servers, then coordinators, then whoever is deactivated. */
export const serversFirst = (a: User, b: User) =>
  sortRank(a) - sortRank(b) || byName(a, b);

/** The user's name, marked if they are deactivated or a coordinator. */
export function assigneeLabel({ name, active, role }: User) {
  if (!active) return t('office.users.deactivatedName', { name });
  return role === 'server' ? name : t('office.users.coordinatorName', { name });
}

/** Everyone, as the options of a picker. Namesakes are told apart by email. */
export function userOptions(offered: readonly User[]) {
  return [...offered].sort(serversFirst).map((user) => {
    const label = assigneeLabel(user);
    const hasNamesake = offered.some(
      ({ id, name }) => name === user.name && id !== user.id
    );
    return {
      value: user.id,
      label: hasNamesake ? `${label}, ${user.email}` : label,
    };
  });
}

/** Who can take a job. The current assignee is listed even if deactivated. */
export const assigneeOptions = (users: User[], assigneeId?: string | null) =>
  userOptions(users.filter(({ id, active }) => active || id === assigneeId));
