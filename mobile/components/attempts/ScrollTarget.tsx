import type { ReactNode } from 'react';

import { View } from 'react-native';

import type { FieldName } from '@/lib/attempts/formCheck';

import { useAttemptContext } from './AttemptContext';

/** Marks a part of the form that a blocked Save can scroll to. */
export function ScrollTarget({
  name,
  children,
}: {
  name: FieldName;
  children: ReactNode;
}) {
  const { scrollTargets } = useAttemptContext();
  return (
    <View
      ref={(view) => {
        if (view) scrollTargets.set(name, view);
        else scrollTargets.delete(name);
      }}
      collapsable={false}
      className="gap-2"
    >
      {children}
    </View>
  );
}
