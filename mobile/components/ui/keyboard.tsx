import { type ReactNode, type Ref, useState } from 'react';

import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';

import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export {
  KeyboardAvoidingView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

export interface FormScrollProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** The height of the footer that stays above the keyboard. */
  footerHeight: number;
}

/** The height for `FormScroll`, and the footer's `onLayout` that measures it. */
export function useFooterHeight(): [number, ViewProps['onLayout']] {
  const [height, setHeight] = useState(0);
  return [height, (event) => setHeight(event.nativeEvent.layout.height)];
}

/** Room for the error line under a field. */
const CLEARANCE = 40;

/** Keeps the focused field above the keyboard and the footer. */
export function FormScroll({ ref, footerHeight, ...props }: FormScrollProps) {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={footerHeight + CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}

export function AboveKeyboard({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      {children}
    </KeyboardStickyView>
  );
}
