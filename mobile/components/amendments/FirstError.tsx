import { type ReactNode, type Ref, createContext, use } from 'react';

import { View } from 'react-native';

import type { CorrectionError } from '@/lib/amendments/correctionCheck';

interface FirstError {
  error: CorrectionError | undefined;
  view: Ref<View>;
}

/** The error that a blocked Save scrolls to. */
export const FirstErrorContext = createContext<FirstError | null>(null);

interface ErrorTargetProps extends Pick<CorrectionError, 'part' | 'field'> {
  children: ReactNode;
}

export function ErrorTarget({ part, field, children }: ErrorTargetProps) {
  const { error, view } = use(FirstErrorContext) ?? {};
  return (
    <View
      ref={error?.part === part && error.field === field ? view : undefined}
      collapsable={false}
      className="gap-2"
    >
      {children}
    </View>
  );
}
