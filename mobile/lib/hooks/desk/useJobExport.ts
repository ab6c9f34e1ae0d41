import { useState } from 'react';

import { useQueryClient } from '@tanstack/react-query';

import { t } from 'i18next';

import {
  type Client,
  type ExportFormat,
  type JobFilter,
  LIMITS,
  exportNameOf,
} from '@psf/core';

import { exportPathOf } from '@/lib/api/deskApi';
import { keyOfJobs } from '@/lib/desk/listFilter';
import { officeKeys } from '@/lib/hooks/office/officeKeys';
import { useSharing } from '@/lib/hooks/proofs/useSharing';

/** Hands the list over as a file. A failure is shown until the list is another. */
export function useJobExport(filter: JobFilter, total: number | undefined) {
  const { share, pendingPath, error } = useSharing();
  const queryClient = useQueryClient();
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
      // The filter that shows the client's name has read them.
      const client = queryClient
        .getQueryData<Client[]>(officeKeys.clients)
        ?.find(({ id }) => id === filter.clientId);
      share({
        path: exportPathOf(filter, format),
        name: exportNameOf(client?.name ?? '', format),
      });
    },
  };
}
