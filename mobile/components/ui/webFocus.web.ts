import { useEffect, useState } from 'react';

/** Scrolling to it would displace a sheet that is still sliding in. */
export const focusForTyping = (input: HTMLElement | null) =>
  input?.focus({ preventScroll: true });

/** Gives the focus back to whatever had it, which `autoFocus` makes a modal forget. */
export function useFocusReturn() {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus();
    },
    [opener]
  );
}

export const canFocusButtons = true;
