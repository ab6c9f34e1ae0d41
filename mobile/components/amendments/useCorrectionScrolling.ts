import { useEffect, useEffectEvent, useRef } from 'react';

import type { ScrollView, View } from 'react-native';

import type { CorrectionState } from '@/lib/hooks/useCorrection';

import type { FormPlace } from './FieldTarget';

const wantedPlace = ({ plan }: CorrectionState): FormPlace | undefined =>
  plan.fields.wanted
    ? { part: 'answer', field: plan.fields.wanted }
    : undefined;

/** Shows the field that the form was opened for, any news, and what blocks Save. */
export function useCorrectionScrolling(state: CorrectionState) {
  const { sender, subject, errors, submitCount, hasUnsavedChanges } = state;
  const scroll = useRef<ScrollView>(null);
  const body = useRef<View>(null);
  const view = useRef<View>(null);
  const place = submitCount > 0 ? errors[0] : wantedPlace(state);

  const showTarget = useEffectEvent(() => {
    if (!body.current) return;
    view.current?.measureLayout(body.current, (_, y) =>
      scroll.current?.scrollTo({ y, animated: submitCount > 0 })
    );
  });
  useEffect(() => showTarget(), [submitCount]);

  // A coordinator's job loads after the form opens, and its rules can add fields.
  const isAwaitingEdits = !hasUnsavedChanges && subject.job !== undefined;
  const hasShown = useRef(false);
  useEffect(() => {
    if (!isAwaitingEdits || hasShown.current) return;
    hasShown.current = true;
    showTarget();
  }, [isAwaitingEdits]);

  useEffect(() => {
    if (sender.news) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [sender.news]);

  return { scroll, body, target: { place, view } };
}
