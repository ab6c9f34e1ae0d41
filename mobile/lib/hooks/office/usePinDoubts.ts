import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { type Job, addressesOf } from '@psf/core';

import { useApi } from '@/lib/hooks/useApi';

import { officeKeys } from './officeKeys';

/** The pins that lie outside their county or zone: one job's, or else every open job's. */
export function usePinDoubts(job?: Job) {
  const api = useApi();
  const mayHaveAny =
    !job || addressesOf(job).some(({ pinSource }) => pinSource !== 'zip');
  const { data = [] } = useQuery({
    queryKey: officeKeys.pinDoubts(job?.id, job?.version),
    queryFn: () => api.listPinDoubts(job?.id),
    enabled: mayHaveAny,
    placeholderData: keepPreviousData,
  });
  return job
    ? data.filter(({ jobId }) => mayHaveAny && jobId === job.id)
    : data;
}
