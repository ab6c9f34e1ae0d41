import { useEffect, useState } from 'react';

/** Scrolling to it would displace a sheet that is still sliding in. */
export const focusForTyping = (input: HTMLElement | null) =>
  input?.focus({ preventScroll: true });

/** Returns the focus when a modal closes. One with `autoFocus` fails to by itself. */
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

export function bringIntoView(id: string | undefined) {
  if (id) document.getElementById(id)?.scrollIntoView({ block: 'nearest' });
}
