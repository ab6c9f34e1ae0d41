import { useSyncExternalStore } from 'react';

import type { Job, Rule } from '@psf/core';

import type { PhoneJob } from '@/lib/session/jobList';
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

/**
 * The newer of a job and this phone's copy of it, with the attempts that the
 * phone has added since. A change to another job causes no render.
 */
export function useJobWithAdded(shown: Job) {
  const { jobs } = useUserStore();
  const onPhone = useJob(shown.id);
  const added = useSyncExternalStore(jobs.added.subscribe, () =>
    jobs.addedTo(shown.id)
  );
  // The office's copy does not say whether it has an attempt whose reply was lost.
  const isInDoubt =
    !onPhone?.isNoLongerAssigned &&
    added.some(({ isLocked, receipt }) => isLocked && !receipt);
  const job: PhoneJob =
    onPhone && (isInDoubt || onPhone.version > shown.version) ? onPhone : shown;
  return { job, added };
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

/** False while the jobs are from a backend older than 1.5.0, which has none. */
export const useHasProofs = () =>
  useCaseloadValue((caseload) => !!caseload?.jobs.awaitedProofs);

export const useOwnChanges = () =>
  useCaseloadValue((caseload) => caseload?.ownChanges);
