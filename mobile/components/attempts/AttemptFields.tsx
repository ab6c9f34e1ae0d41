import { type RefObject, useEffect, useRef } from 'react';

import {
  AccessibilityInfo,
  Keyboard,
  type ScrollView,
  View,
} from 'react-native';

import { placeOf } from '@/lib/attempts/attemptState';
import { missingLine } from '@/lib/attempts/problemWording';
import { haptics } from '@/lib/services/haptics/haptics';

import { useAttemptState, useOpenAttempt } from './AttemptContext';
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
  const { store, anchors } = useOpenAttempt();
  const blockedSaves = useAttemptState((state) => state.blockedSaves);
  const body = useRef<View>(null);

  useEffect(() => {
    const [first] = store.current().problems;
    if (blockedSaves === 0 || !first || !body.current) return;
    haptics.blocked();
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(
      missingLine(store.current(), Infinity)
    );
    anchors
      .get(placeOf(first))
      ?.measureLayout(body.current, (_, y) => scroll.current?.scrollTo({ y }));
  }, [blockedSaves, store, anchors, scroll]);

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
