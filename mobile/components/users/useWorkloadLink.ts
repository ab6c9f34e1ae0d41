import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { UserWithWorkload } from '@psf/core';

export interface WorkloadProps {
  user: UserWithWorkload;
  kind: 'open' | 'overdue';
}

/** A user's open or overdue jobs: their number, and the way to their list. */
export function useWorkloadLink({ user, kind }: WorkloadProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOpen = kind === 'open';
  const count = isOpen ? user.openJobs : user.overdueJobs;
  const label = isOpen
    ? t('workloads.open', { count })
    : t('workloads.overdue', { total: count });
  return {
    count,
    label,
    spokenLabel: t('workloads.ofUser', { jobs: label, name: user.name }),
    open: () =>
      navigation.navigate('JobList', {
        assignedUserId: user.id,
        ...(isOpen ? { status: 'open' } : { queue: 'overdue' }),
      }),
  };
}
