import type { NewUser, User, UserChange } from '@psf/core';

import { useAuthController } from '@/contexts/RuntimeContext';
import { useApi } from '@/lib/hooks/useApi';
import { type Target, saveOnce } from '@/lib/office/saveOnce';

import { officeKeys } from './officeKeys';
import { useHeldList } from './useHeldList';
import { useOfficeQuery } from './useOfficeQuery';

export function useUsers() {
  const api = useApi();
  return useOfficeQuery<User[]>({
    queryKey: officeKeys.users,
    queryFn: () => api.listUsers(),
  });
}

export function useUserStore() {
  const api = useApi();
  const { noteProfile } = useAuthController();
  const list = useHeldList<User>(officeKeys.users);
  const show = (user: User) => {
    list.put(user);
    noteProfile(user);
    return user;
  };
  return {
    add: (user: NewUser, target: Target<User>) =>
      saveOnce<NewUser, User>(
        { create: api.addUser, update: api.changeUser },
        user,
        target
      ).then(show),
    change: ({ id }: User, change: UserChange) =>
      api.changeUser(id, change).then(show),
  };
}
