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

/** Leaves one that is in view alone: a scroll to it moves where Tab starts from. */
export function bringIntoView(id: string | undefined) {
  const element = id && document.getElementById(id);
  if (!element) return;
  const observer = new IntersectionObserver(([seen]) => {
    observer.disconnect();
    if (seen?.intersectionRatio !== 1)
      element.scrollIntoView({ block: 'nearest' });
  });
  observer.observe(element);
}
