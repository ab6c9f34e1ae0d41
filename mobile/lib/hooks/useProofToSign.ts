import { useSyncExternalStore } from 'react';

import { type Job, isService } from '@psf/core';

import { firstToSign } from '@/lib/jobs/awaitedProofs';

import { useAwaitedProofs } from './useAwaitedProofs';
import { useHasProofs } from './useJobs';
import { useUserStore } from './useObservable';

/** The proof that is a job's main action, if one is. It makes no request. */
export function useProofToSign(job: Job) {
  const awaited = useAwaitedProofs(job.id);
  const { jobs } = useUserStore();
  const hasUnsentService = useSyncExternalStore(jobs.added.subscribe, () =>
    jobs
      .addedTo(job.id)
      .some((it) => it.syncState !== 'synced' && isService(it))
  );
  const waitsForService = useHasProofs() && hasUnsentService;
  // While a job is open, the next attempt matters more than an amended proof.
  const isTimeToSign = job.status !== 'open' && !waitsForService;
  return {
    proof: isTimeToSign ? firstToSign(awaited) : undefined,
    waitsForService,
  };
}
