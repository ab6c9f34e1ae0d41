import { type TouchEvent, useRef } from 'react';

import type { RefreshControlProps } from 'react-native';

const PULL_DISTANCE = 80;

const touchY = (event: TouchEvent) => event.changedTouches[0]?.clientY ?? 0;

/** react-native-web's own control ignores the gesture. */
export function PullToRefresh({ children, onRefresh }: RefreshControlProps) {
  const startY = useRef(Infinity);
  return (
    <div
      className="flex min-h-0 flex-1 flex-col *:overscroll-y-contain"
      onTouchStart={(event) => {
        const isAtTop = event.currentTarget.firstElementChild?.scrollTop === 0;
        startY.current = isAtTop ? touchY(event) : Infinity;
      }}
      // eslint-disable-next-line no-restricted-syntax -- A pull is not a tap.
      onTouchEnd={(event) => {
        if (touchY(event) - startY.current > PULL_DISTANCE) onRefresh?.();
      }}
    >
      {children}
    </div>
  );
}
