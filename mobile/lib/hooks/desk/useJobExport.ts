import { useState } from 'react';

import { t } from 'i18next';

import {
  type ExportFormat,
  type JobFilter,
  LIMITS,
  exportNameOf,
} from '@psf/core';

import { exportPathOf } from '@/lib/api/deskApi';
import type { JobPages } from '@/lib/desk/jobPages';
import { keyOfJobs } from '@/lib/desk/listFilter';
import { useSharing } from '@/lib/hooks/proofs/useSharing';

export type JobExport = ReturnType<typeof useJobExport>;

/** Hands the list over as a file. A failure is shown until the list is another. */
export function useJobExport(filter: JobFilter, list: JobPages | undefined) {
  const { share, pendingPath, error } = useSharing();
  const total = list?.total;
  const clientName = filter.clientId && list?.pages[0]?.items[0]?.clientName;
  const [asked, setAsked] = useState<{ key: string; refusal?: Error }>();
  const key = keyOfJobs(filter);
  const limit = LIMITS.jobsPerExport;
  return {
    isBusy: pendingPath !== null,
    error: asked?.key === key ? (asked.refusal ?? error) : null,
    dismiss: () => setAsked(undefined),
    start(format: ExportFormat) {
      if (total !== undefined && total > limit) {
        const refusal = new Error(t('desk.export.tooMany', { limit, total }));
        return setAsked({ key, refusal });
      }
      setAsked({ key });
      share({
        path: exportPathOf(filter, format),
        name: exportNameOf(clientName ?? '', format),
      });
    },
  };
}
