import { type TouchEvent, useRef } from 'react';

import type { RefreshControlProps } from 'react-native';

const PULL_DISTANCE = 80;

const heightOf = (event: TouchEvent) => event.changedTouches[0]?.clientY ?? 0;

/** react-native-web's own control ignores the gesture. */
export function PullToRefresh({ children, onRefresh }: RefreshControlProps) {
  const startedAt = useRef(Infinity);
  return (
    <div
      className="flex min-h-0 flex-1 flex-col *:overscroll-y-contain"
      onTouchStart={(event) => {
        const isAtTop = event.currentTarget.firstElementChild?.scrollTop === 0;
        startedAt.current = isAtTop ? heightOf(event) : Infinity;
      }}
      onTouchEnd={(event) => {
        if (heightOf(event) - startedAt.current > PULL_DISTANCE) onRefresh?.();
      }}
    >
      {children}
    </div>
  );
}
