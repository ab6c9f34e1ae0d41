import { useMemo, useSyncExternalStore } from 'react';

import type { LocalAttempt, Outbox, OutboxSnapshot } from '@/lib/outbox/types';
import { keepIfSame } from '@/lib/storage/observable';

import { useUserStore } from './useObservable';

export const useOutbox = (): Outbox => useUserStore().outbox;

/** Renders again only when `select` gives a value with another identity. */
export function useOutboxValue<Value>(select: (from: OutboxSnapshot) => Value) {
  const { subscribe, snapshot } = useOutbox();
  return useSyncExternalStore(subscribe, () => select(snapshot()));
}

function selectorFor(jobId: string | undefined) {
  let selected: readonly LocalAttempt[] = [];
  return ({ attempts }: OutboxSnapshot) => {
    if (jobId === undefined) return attempts;
    const ofJob = attempts.filter((attempt) => attempt.jobId === jobId);
    selected = keepIfSame(selected, ofJob);
    return selected;
  };
}

/** The attempts saved on this phone, or one job's, oldest first. */
export const useLocalAttempts = (jobId?: string) =>
  useOutboxValue(useMemo(() => selectorFor(jobId), [jobId]));

/** For a screen that should not follow each keystroke of the draft. */
export const useHasDraft = (jobId: string) =>
  useOutboxValue(({ drafts }) => drafts.some((it) => it.jobId === jobId));

/** Of all the attempts on this phone, or of one job's. */
export const useUnsentCount = (jobId?: string) =>
  useLocalAttempts(jobId).filter((it) => it.syncState !== 'synced').length;
