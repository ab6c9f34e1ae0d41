import type { KeyboardEvent } from 'react';

/** Props for a checkbox, radio or switch, which the web gives only Enter. */
export const pressOnSpace = (onPress: () => void) => ({
  onKeyDown: (event: KeyboardEvent) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  },
});
