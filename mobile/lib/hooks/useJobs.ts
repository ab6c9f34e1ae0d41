import { useSyncExternalStore } from 'react';

import type { Rule } from '@psf/core';

import { type Caseload, hasRulesWaiting } from '@/lib/sync/downloads';

import { useObservable, useUserStore } from './useObservable';

const NO_RULES: readonly Rule[] = [];
const NO_IDS: readonly string[] = [];

/** The jobs on this phone, unsorted. A job that did not change keeps its identity. */
export const useJobs = () => useObservable(useUserStore().jobs.view);

/** Undefined when the job is not on this phone. */
export function useJob(id: string) {
  const { jobs } = useUserStore();
  return useSyncExternalStore(jobs.view.subscribe, () => jobs.find(id));
}

function useCaseloadValue<Value>(select: (from: Caseload | null) => Value) {
  const { subscribe, get } = useUserStore().caseload;
  return useSyncExternalStore(subscribe, () => select(get()));
}

/** Every rule, as of the last sync. */
export const useRules = (): readonly Rule[] =>
  useCaseloadValue((caseload) => caseload?.rules.items ?? NO_RULES);

/** The office has changed its rules since the last sync. */
export const useHasRulesWaiting = () =>
  useCaseloadValue((caseload) => !!caseload && hasRulesWaiting(caseload));

/** The user's last attempts that the backend held when it listed these jobs. */
export const useRecentAttemptIds = (): readonly string[] =>
  useCaseloadValue((caseload) => caseload?.jobs.recentAttemptIds ?? NO_IDS);
