import type { Job } from '@psf/core';

import { serviceToMail } from '@/lib/mailings/serviceToMail';

import { useApi } from './useApi';
import { useOnDemandQuery } from './useOnDemandQuery';

/** Null until the job's attempts have been fetched. Nothing waits for it. */
export function useServiceToMail(job: Job, enabled = true) {
  const api = useApi();
  const { data } = useOnDemandQuery(
    job.id,
    () => api.listJobAttempts(job.id),
    enabled
  );
  return data ? serviceToMail(job, data) : null;
}
