import type { ReactNode } from 'react';

import { View } from 'react-native';

import { useIsFocused } from '@react-navigation/native';

import { clsx } from 'clsx';

import type { stackOptions as onPhones } from './stackOptions';

function HiddenWhenCovered({ children }: { children: ReactNode }) {
  const isCovered = !useIsFocused();
  return (
    <View
      className={clsx('flex-1', isCovered && 'web:[content-visibility:hidden]')}
    >
      {children}
    </View>
  );
}

/**
 * The navigator would hide a covered screen with `display: none`, which costs a
 * list its place. So it is told to hide none, and each screen hides itself.
 */
export const stackOptions: typeof onPhones = {
  presentation: 'transparentModal',
  screenLayout: ({ children }) => (
    <HiddenWhenCovered>{children}</HiddenWhenCovered>
  ),
};
