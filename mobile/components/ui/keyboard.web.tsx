import { ScrollView } from 'react-native';

import type { FormScrollProps } from './keyboard';

// A browser moves the focused field into view by itself.
export { Fragment as AboveKeyboard, Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView } from 'react-native';

export function FormScroll({ footerHeight: _, ...props }: FormScrollProps) {
  return (
    <ScrollView
      tabIndex={0}
      {...props}
    />
  );
}
