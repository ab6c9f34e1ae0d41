import type { ReactElement } from 'react';

interface StackOptions {
  presentation: 'card' | 'transparentModal';
  screenLayout?: (screen: { children: ReactElement }) => ReactElement;
}

/** How one screen covers another. A phone's stack keeps the lower one as it was. */
export const stackOptions: StackOptions = { presentation: 'card' };
