import type { MouseEvent } from 'react';

/** A plain click stays in the app. The browser keeps the clicks that open a tab. */
export const asLink = (
  href: string,
  press: { onPress: (event: MouseEvent) => void }
) => ({
  href,
  role: 'link',
  onPress(event: MouseEvent) {
    if (event.ctrlKey || event.metaKey || event.shiftKey) return;
    event.preventDefault();
    press.onPress(event);
  },
});
