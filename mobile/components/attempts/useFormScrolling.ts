import { type RefObject, useEffect, useRef } from 'react';

import {
  AccessibilityInfo,
  Keyboard,
  type ScrollView,
  type View,
} from 'react-native';

import { missingSummary } from '@/lib/attempts/problemWording';
import { haptics } from '@/lib/services/haptics/haptics';

import { useAttemptContext, useAttemptState } from './AttemptContext';

/** The content's own padding, and as much again below the target. */
const MARGIN = 16;

const measure = (view: Pick<View, 'measureInWindow'>) =>
  new Promise<{ top: number; height: number }>((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, height }))
  );

/** Scrolls down just far enough to show the target, and never up. */
async function reveal(scroll: ScrollView, body: View, target: View) {
  const frame = scroll.getNativeScrollRef();
  if (!frame) return;
  const [view, content, part] = await Promise.all([
    measure(frame),
    measure(body),
    measure(target),
  ]);
  if (part.top + part.height <= view.top + view.height) return;
  const spaceAbove = Math.max(0, view.height - part.height - MARGIN);
  scroll.scrollTo({ y: part.top - content.top - spaceAbove });
}

/** Keeps the next thing needed in view. Returns the ref for the form's body. */
export function useFormScrolling(scroll: RefObject<ScrollView | null>) {
  const { controller, scrollTargets } = useAttemptContext();
  const body = useRef<View>(null);

  const blockedSaves = useAttemptState((state) => state.blockedSaves);
  useEffect(() => {
    const [first] = controller.getState().problems;
    if (blockedSaves === 0 || !first || !body.current) return;
    haptics.blocked();
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(
      missingSummary(controller.getState(), Infinity)
    );
    scrollTargets
      .get(first.name)
      ?.measureLayout(body.current, (_, y) => scroll.current?.scrollTo({ y }));
  }, [blockedSaves, controller, scrollTargets, scroll]);

  // Only these taps move the form on. It must stay still while someone types.
  const step = useAttemptState(({ draft }) =>
    [
      draft.outcome,
      draft.nonServiceReason,
      draft.photos.length,
      draft.exceptions.length,
    ].join()
  );
  const lastStep = useRef(step);
  useEffect(() => {
    if (step === lastStep.current) return;
    lastStep.current = step;
    const next = controller.getState().problems.find((it) => it.part !== 'fix');
    const target = next && scrollTargets.get(next.name);
    if (target && scroll.current && body.current) {
      void reveal(scroll.current, body.current, target);
    }
  }, [step, controller, scrollTargets, scroll]);

  return body;
}
