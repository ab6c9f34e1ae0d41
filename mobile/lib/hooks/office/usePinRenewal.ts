import { useState } from 'react';

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { takeRenewalSteps } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';
import { useRefreshDownloads } from '@/lib/hooks/useSyncProgress';

import { officeKeys } from './officeKeys';

/** Counts the ZIP-center pins that these sources would improve, and renews them. */
export function usePinRenewal(sourceIds: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshDownloads = useRefreshDownloads();
  const [checked, setChecked] = useState(0);

  const preview = useQuery({
    queryKey: officeKeys.pinRenewal(sourceIds),
    queryFn: ({ signal }) =>
      takeRenewalSteps((cursor) =>
        signal.aborted
          ? Promise.reject(new Error('Nobody waits for the count.'))
          : api.previewPinRenewal(cursor)
      ),
    // It looks every pin up, so it runs when the screen opens and after a change.
    gcTime: 0,
    staleTime: Infinity,
  });

  const renewal = useMutation({
    mutationFn: () =>
      takeRenewalSteps(api.renewPins, (soFar) => setChecked(soFar.checked)),
    onMutate: () => setChecked(0),
    onSuccess: (counts) =>
      queryClient.setQueryData(officeKeys.pinRenewal(sourceIds), {
        checked: counts.checked - counts.improved,
        improved: 0,
      }),
    onError: () => void preview.refetch(),
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: officeKeys.jobs });
      void refreshDownloads();
    },
  });

  const fraction = Math.min(1, checked / (preview.data?.checked || 1));
  return { preview, renewal, fraction };
}
