import type { PressableProps } from 'react-native';

/** A phone has no address bar and no tabs, so a link is only pressed. */
export const asLink = (
  _href: string,
  _press: PressableProps
): PressableProps => ({ role: 'link' });
