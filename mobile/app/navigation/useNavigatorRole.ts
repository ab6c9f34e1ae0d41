import { useState } from 'react';

import type { User } from '@psf/core';

import { fieldScreens } from './fieldScreens';

/**
 * Whose navigator to show. Changing it closes every screen, so a new role waits
 * while a field screen such as New Attempt is open.
 */
export function useNavigatorRole(user: User | null) {
  const [atWork, setAtWork] = useState<User | null>(null);
  if (atWork && atWork.id !== user?.id) setAtWork(null);
  return {
    role: (atWork ?? user)?.role,
    onScreen(name = '') {
      const isAtWork = name !== 'JobList' && name in fieldScreens;
      setAtWork((earlier) => (isAtWork ? (earlier ?? user) : null));
    },
  };
}
