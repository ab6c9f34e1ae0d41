import { useMemo, useSyncExternalStore } from 'react';

import type { AwaitedProof } from '@psf/core';

import { mostUrgentFirst } from '@/lib/jobs/awaitedProofs';
import { keepIfSame } from '@/lib/storage/observable';

import { useUserStore } from './useObservable';

function selectorFor(jobId: string | undefined) {
  let selected: readonly AwaitedProof[] = [];
  return (proofs: readonly AwaitedProof[]) => {
    const wanted = jobId ? proofs.filter((it) => it.jobId === jobId) : proofs;
    selected = keepIfSame(selected, mostUrgentFirst(wanted));
    return selected;
  };
}

/** The proofs that await this user, or one job's, the most urgent first. */
export function useAwaitedProofs(jobId?: string) {
  const { subscribe, get } = useUserStore().awaitedProofs.view;
  const select = useMemo(() => selectorFor(jobId), [jobId]);
  return useSyncExternalStore(subscribe, () => select(get()));
}
