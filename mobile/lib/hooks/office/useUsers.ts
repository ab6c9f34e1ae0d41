import { useQuery, useQueryClient } from '@tanstack/react-query';

import { t } from 'i18next';

import type { NewUser, User, UserChange, UserWithWorkload } from '@psf/core';

import { useAuthController } from '@/contexts/RuntimeContext';
import { useApi } from '@/lib/hooks/useApi';
import { type SaveTarget, createOrUpdate } from '@/lib/office/createOrUpdate';

import { officeKeys } from './officeKeys';
import { REFRESH_MS } from './useIncoming';
import { useListCache } from './useListCache';

const NO_WORKLOAD = { openJobs: 0, overdueJobs: 0, lastCallAt: null };

export function useUsers(isPolling = false) {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.users,
    queryFn: () => api.listUsers(),
    refetchInterval: isPolling && REFRESH_MS,
  });
}

export function useUserMutations() {
  const api = useApi();
  const { updateOwnProfile } = useAuthController();
  const queryClient = useQueryClient();
  const list = useListCache<UserWithWorkload>(officeKeys.users);
  const updateCache = (user: User) => {
    // A change is answered without the workload, which the row keeps.
    const row = queryClient
      .getQueryData<UserWithWorkload[]>(officeKeys.users)
      ?.find(({ id }) => id === user.id);
    list.upsert({ ...NO_WORKLOAD, ...row, ...user });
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
      api.changeUser(id, change).then(updateCache, list.refetchAndThrow),
  };
}
