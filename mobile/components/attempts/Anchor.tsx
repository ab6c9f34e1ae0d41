import type { ReactNode } from 'react';

import { View } from 'react-native';

import type { Place } from '@/lib/attempts/attemptState';

import { useOpenAttempt } from './AttemptContext';

/** Marks a part of the form that a blocked Save can scroll to. */
export function Anchor({
  place,
  children,
}: {
  place: Place;
  children: ReactNode;
}) {
  const { anchors } = useOpenAttempt();
  return (
    <View
      ref={(view) => {
        if (view) anchors.set(place, view);
        else anchors.delete(place);
      }}
      collapsable={false}
      className="gap-2"
    >
      {children}
    </View>
  );
}
