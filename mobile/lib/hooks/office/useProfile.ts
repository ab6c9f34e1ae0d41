import { useQuery } from '@tanstack/react-query';

import type { UserWithProfile } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { profileMerge } from '@/lib/office/merging/profileMerge';
import {
  profileFieldFor,
  profileResolver,
  profileValuesOf,
  respellDays,
  toProfileChange,
} from '@/lib/office/profileForm';

import { officeKeys } from './officeKeys';
import { usePartialEditor } from './usePartialEditor';

/** A profile may hold a birth date, so it leaves the cache with its screen. */
export function useProfile(userId: string) {
  const api = useApi();
  return useQuery({
    queryKey: officeKeys.profile(userId),
    queryFn: () => api.readUser(userId),
    gcTime: 0,
  });
}

export function useProfileEditor(user: UserWithProfile, onSaved: () => void) {
  const api = useApi();
  return usePartialEditor({
    kind: 'profile',
    record: user,
    valuesOf: profileValuesOf,
    normalize: respellDays,
    resolver: profileResolver,
    fieldFor: profileFieldFor,
    send: (changed, { id, profile }) =>
      api.changeProfile(id, {
        ...toProfileChange(changed),
        updatedAt: profile.updatedAt,
      }),
    sharing: {
      kind: 'profile',
      reload: api.readUser,
      merge: profileMerge(),
    },
    onSaved,
  });
}
