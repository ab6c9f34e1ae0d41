import { ScrollView } from 'react-native';

import type { FormScrollProps, useFooterHeight as onPhones } from './keyboard';

// A browser moves the focused field into view by itself.
export { Fragment as AboveKeyboard, Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView } from 'react-native';

export const useFooterHeight: typeof onPhones = () => [0, undefined];

export function FormScroll({ footerHeight: _, ...props }: FormScrollProps) {
  return (
    <ScrollView
      tabIndex={0}
      {...props}
    />
  );
}
