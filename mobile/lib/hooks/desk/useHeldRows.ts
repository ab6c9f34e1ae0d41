import { useCallback, useEffect, useRef, useState } from 'react';

import { inShownOrder } from '@/lib/desk/heldRows';

/** A pointer that has rested this long is not about to click. */
const RESTING_MS = 30_000;

/** Whether the pointer is at work over a list. `hold` hears each of its moves. */
export function useHold() {
  const [isHeld, setIsHeld] = useState(false);
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(resting.current), []);
  const hold = useCallback((isOver: boolean) => {
    setIsHeld(isOver);
    clearTimeout(resting.current);
    if (!isOver) return;
    resting.current = setTimeout(() => setIsHeld(false), RESTING_MS);
  }, []);
  return { isHeld, hold };
}

/** Keeps rows in their places while `isHeld`, and until `key` changes. */
export function useHeldRows<Row extends { id: string }>(
  latest: readonly Row[],
  isHeld: boolean,
  key: string
) {
  const [held, setHeld] = useState({ key, latest, rows: latest });
  const isFree = !isHeld || held.key !== key;
  const isCurrent = held.key === key && held.latest === latest;
  if (isCurrent && (isHeld || held.rows === latest)) return held.rows;
  const rows = isFree ? latest : inShownOrder(held.rows, latest);
  setHeld({ key, latest, rows });
  return rows;
}
