import { useEffect, useRef } from 'react';

import { useTranslation } from 'react-i18next';

import type { User } from '@psf/core';

import { showConfirmation } from '@/components/ui/toast';

/** Says why the office's screens have just appeared or gone. */
export function useRoleNotice(user: User | null) {
  const { t } = useTranslation();
  const role = user?.role;
  const lastRole = useRef(role);
  useEffect(() => {
    if (role && lastRole.current && role !== lastRole.current) {
      showConfirmation(t(`sync.newRole.${role}`));
    }
    lastRole.current = role;
  }, [role, t]);
}
