import { createContext, use, useSyncExternalStore } from 'react';

import type { View } from 'react-native';

import type { Control } from 'react-hook-form';

import type { AttemptState, Place } from '@/lib/attempts/attemptState';
import type { AttemptStore } from '@/lib/attempts/attemptStore';
import type { Entries } from '@/lib/attempts/entries';
import { errorAt } from '@/lib/attempts/problemWording';

export interface OpenAttempt {
  store: AttemptStore;
  control: Control<Entries>;
  /** See `answerSlots`. */
  slots: string[];
  /** What a blocked Save can scroll to. */
  anchors: Map<Place, View>;
  clientName: string | undefined;
}

export const AttemptContext = createContext<OpenAttempt | null>(null);

export function useOpenAttempt() {
  const attempt = use(AttemptContext);
  if (!attempt) throw new Error('No attempt is open');
  return attempt;
}

/** Redraws only when the selection changes, so it must build no new object. */
export function useAttemptState<Selected>(
  select: (state: AttemptState) => Selected
) {
  const { store } = useOpenAttempt();
  return useSyncExternalStore(store.subscribe, () => select(store.current()));
}

export const useErrorAt = (place: Place) =>
  useAttemptState((state) => errorAt(state, place));
