import type { NewUser, User, UserChange } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';

import { officeKeys } from './officeKeys';
import { useCreation } from './useCreation';
import { useHeldList } from './useHeldList';

export function useUserStore() {
  const api = useApi();
  const list = useHeldList<User>(officeKeys.users);
  const create = useCreation<NewUser, User>(api.addUser, api.changeUser);
  const show = (user: User) => {
    list.put(user);
    return user;
  };
  return {
    add: (user: NewUser) => create(user).then(show),
    change: ({ id }: User, change: UserChange) =>
      api.changeUser(id, change).then(show),
  };
}
