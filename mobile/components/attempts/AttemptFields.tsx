import { type RefObject, useEffect, useRef } from 'react';

import {
  AccessibilityInfo,
  Keyboard,
  type ScrollView,
  View,
} from 'react-native';

import { missingSummary } from '@/lib/attempts/problemWording';
import { haptics } from '@/lib/services/haptics/haptics';

import { useAttemptContext, useAttemptState } from './AttemptContext';
import { GpsPanel } from './GpsPanel';
import { MoreDetails } from './MoreDetails';
import { OutcomeChoices } from './OutcomeChoices';
import { PhotoSection } from './PhotoSection';
import { RuleFields } from './RuleFields';
import { TimeField } from './TimeField';

interface AttemptFieldsProps {
  scroll: RefObject<ScrollView | null>;
}

/** The body of the form. A blocked Save scrolls it to the first problem. */
export function AttemptFields({ scroll }: AttemptFieldsProps) {
  const { controller, scrollTargets } = useAttemptContext();
  const blockedSaves = useAttemptState((state) => state.blockedSaves);
  const body = useRef<View>(null);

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

  return (
    <View
      ref={body}
      collapsable={false}
      className="gap-5"
    >
      <GpsPanel />
      <OutcomeChoices />
      <PhotoSection />
      <RuleFields />
      <MoreDetails />
      <TimeField />
    </View>
  );
}
