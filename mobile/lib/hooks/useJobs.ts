import { useSyncExternalStore } from 'react';

import type { Rule } from '@psf/core';

import { useObservable, useUserStore } from './useObservable';

const NO_RULES: readonly Rule[] = [];

/** The jobs on this phone, unsorted. A job that did not change keeps its identity. */
export const useJobs = () => useObservable(useUserStore().jobs.view);

/** Undefined when the job is not on this phone. */
export function useJob(id: string) {
  const { jobs } = useUserStore();
  return useSyncExternalStore(jobs.view.subscribe, () => jobs.find(id));
}

/** Every rule, as of the last sync. */
export function useRules(): readonly Rule[] {
  const { subscribe, get } = useUserStore().caseload;
  return useSyncExternalStore(subscribe, () => get()?.rules.items ?? NO_RULES);
}
