import { useQuery } from '@tanstack/react-query';

import { t } from 'i18next';

import type { NewUser, User, UserChange } from '@psf/core';

import { useAuthController } from '@/contexts/RuntimeContext';
import { useApi } from '@/lib/hooks/useApi';
import { type SaveTarget, createOrUpdate } from '@/lib/office/createOrUpdate';

import { officeKeys } from './officeKeys';
import { useListCache } from './useListCache';

export function useUsers() {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.users,
    queryFn: () => api.listUsers(),
  });
}

export function useUserMutations() {
  const api = useApi();
  const { updateOwnProfile } = useAuthController();
  const list = useListCache<User>(officeKeys.users);
  const updateCache = (user: User) => {
    list.upsert(user);
    updateOwnProfile(user);
    return user;
  };
  return {
    add: (user: NewUser, target: SaveTarget<User>) =>
      createOrUpdate<NewUser, User>(
        { create: api.addUser, update: api.changeUser },
        user,
        target
      ).then(updateCache),
    reload: async (id: string) => {
      const user = (await api.listUsers()).find((it) => it.id === id);
      if (!user) throw new Error(t('office.users.gone'));
      return updateCache(user);
    },
    change: ({ id }: User, change: UserChange) =>
      api.changeUser(id, change).then(updateCache),
  };
}
