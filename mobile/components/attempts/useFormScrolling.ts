import { type RefObject, useEffect, useRef } from 'react';

import {
  AccessibilityInfo,
  Keyboard,
  type ScrollView,
  type View,
} from 'react-native';

import { isTypingAddress } from '@/lib/attempts/addressState';
import type { AttemptState } from '@/lib/attempts/attemptController';
import type { FieldName } from '@/lib/attempts/formCheck';
import { type AttemptFormValues, answerName } from '@/lib/attempts/formValues';
import { missingSummary } from '@/lib/attempts/problemWording';
import { isBeside, placeOf } from '@/lib/attempts/warningWording';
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

const TOP_PARTS = ['address', 'typedAddress', 'fix'];

/** Only these taps move the form on. It must stay still while someone types. */
const stepOf = ({ draft }: AttemptState) =>
  [
    draft.outcome,
    draft.nonServiceReason,
    draft.photos.length,
    draft.exceptions.length,
  ].join();

const warnedFields = ({ warnings }: AttemptState) =>
  warnings.flatMap((warning) => placeOf(warning)?.field ?? []);

/** What stands under the outcome. Empty if nothing does. */
const outcomeNoticeOf = ({ warnings, plan }: AttemptState) =>
  [
    plan.mailWithinDays && 'mailing',
    ...warnings.filter((it) => isBeside(it)).map(({ flag }) => flag),
  ]
    .filter(Boolean)
    .join();

/** A new warning must be seen before the papers change hands, so it comes first. */
function targetAfter(
  before: AttemptState,
  now: AttemptState,
  values: AttemptFormValues
): FieldName | undefined {
  const isNewOutcome = now.draft.outcome !== before.draft.outcome;
  const notice = outcomeNoticeOf(now);
  // Another address can bring one too.
  const isNewNotice =
    notice !== outcomeNoticeOf(before) && !isTypingAddress(now.address.source);
  const isService = now.draft.outcome !== 'nonservice';
  if (isService && notice && (isNewOutcome || isNewNotice)) return 'outcome';
  const known = warnedFields(before);
  const warned = warnedFields(now).find((field) => !known.includes(field));
  if (warned) return answerName(values, warned);
  if (stepOf(now) === stepOf(before)) return undefined;
  return now.problems.find(({ part }) => !TOP_PARTS.includes(part))?.name;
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

  // The choice can be made from the foot of the form, and its fields are at the top.
  const isElsewhere = useAttemptState(({ draft }) =>
    isTypingAddress(draft.addressSource)
  );
  useEffect(() => {
    if (isElsewhere) scroll.current?.scrollTo({ y: 0 });
  }, [isElsewhere, scroll]);

  const step = useAttemptState((state) =>
    [stepOf(state), outcomeNoticeOf(state), ...warnedFields(state)].join()
  );
  const last = useRef({ step, state: controller.getState() });
  useEffect(() => {
    if (step === last.current.step) return;
    const state = controller.getState();
    const name = targetAfter(
      last.current.state,
      state,
      controller.form.getValues()
    );
    last.current = { step, state };
    const target = name && scrollTargets.get(name);
    if (target && scroll.current && body.current) {
      void reveal(scroll.current, body.current, target);
    }
  }, [step, controller, scrollTargets, scroll]);

  return body;
}
