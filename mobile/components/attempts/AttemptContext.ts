import { createContext, use, useSyncExternalStore } from 'react';

import type { View } from 'react-native';

import { useController } from 'react-hook-form';

import type {
  AttemptController,
  AttemptState,
} from '@/lib/attempts/attemptController';
import type { FieldName } from '@/lib/attempts/formCheck';
import { answerName } from '@/lib/attempts/formValues';
import { fieldError } from '@/lib/attempts/problemWording';

export interface AttemptContextValue {
  controller: AttemptController;
  /** What a blocked Save can scroll to. */
  scrollTargets: Map<FieldName, View>;
  clientName: string | undefined;
}

export const AttemptContext = createContext<AttemptContextValue | null>(null);

export function useAttemptContext() {
  const context = use(AttemptContext);
  if (!context) throw new Error('No attempt is open');
  return context;
}

/** Redraws only when the selected value changes, so select no new object. */
export function useAttemptState<Selected>(
  select: (state: AttemptState) => Selected
) {
  const { subscribe, getState } = useAttemptContext().controller;
  return useSyncExternalStore(subscribe, () => select(getState()));
}

export const useFieldError = (name: FieldName) =>
  useAttemptState((state) => fieldError(state, name));

/** The chosen outcome's answer. Its component must be keyed by the outcome. */
export function useAnswer(field: string) {
  const { control, getValues } = useAttemptContext().controller.form;
  return useController({ control, name: answerName(getValues(), field) }).field;
}
