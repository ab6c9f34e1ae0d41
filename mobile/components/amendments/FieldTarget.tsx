import { type ReactNode, type Ref, createContext, use } from 'react';

import { View } from 'react-native';

import type { CorrectionError } from '@/lib/amendments/correctionCheck';

export type FormPlace = Pick<CorrectionError, 'part' | 'field'>;

interface Target {
  place: FormPlace | undefined;
  view: Ref<View>;
}

/** Where the form scrolls to: what it was opened for, and later its first error. */
export const FieldTargetContext = createContext<Target | null>(null);

export function FieldTarget({
  part,
  field,
  children,
}: FormPlace & { children: ReactNode }) {
  const { place, view } = use(FieldTargetContext) ?? {};
  return (
    <View
      ref={place?.part === part && place.field === field ? view : undefined}
      collapsable={false}
      className="gap-2"
    >
      {children}
    </View>
  );
}
