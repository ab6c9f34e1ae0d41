import { useTranslation } from 'react-i18next';

import type { UserWithWorkload } from '@psf/core';

import { Banner } from '@/components/ui/Banner';

interface StrandedJobsProps {
  users: UserWithWorkload[];
  onMove: (user: UserWithWorkload) => void;
}

/** A banner for each deactivated user whose open jobs nobody is working on. */
export function StrandedJobs({ users, onMove }: StrandedJobsProps) {
  const { t } = useTranslation();
  return users.map((user) => (
    <Banner
      key={user.id}
      title={t('workloads.stranded', {
        name: user.name,
        count: user.openJobs,
      })}
      actionLabel={t('workloads.move.confirm')}
      onPress={() => onMove(user)}
    />
  ));
}
