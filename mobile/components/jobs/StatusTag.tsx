import { t } from 'i18next';

import type { JobStatus } from '@psf/core';

import { type Fill, Tag } from '@/components/ui/Tag';

const FILL_BY_STATUS: Record<JobStatus, Fill> = {
  open: 'open',
  served: 'served',
  nonserved: 'alert',
  cancelled: 'neutral',
};

interface StatusTagProps {
  status: JobStatus;
  isRibbon?: boolean;
  isSlim?: boolean;
}

export function StatusTag({ status, ...shape }: StatusTagProps) {
  return (
    <Tag
      label={t(`jobs.status.${status}`)}
      variant={FILL_BY_STATUS[status]}
      {...shape}
    />
  );
}
