import type { ReactElement } from 'react';

interface Stacking {
  presentation: 'card' | 'transparentModal';
  screenLayout?: (screen: { children: ReactElement }) => ReactElement;
}

/** How one screen covers another. A phone's stack keeps the lower one as it was. */
export const stacking: Stacking = { presentation: 'card' };
