import type { KeyboardEvent } from 'react';

/** Lets Space press a checkbox, radio or switch. The web handles only Enter. */
export const pressOnSpace = (onPress: () => void) => ({
  onKeyDown: (event: KeyboardEvent) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  },
});
