import { useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { type IncomingAttempt, awaitsReview } from '@psf/core';

import { withLaterAmendments } from '@/lib/api/attemptCopies';
import { useAmendedAttempts } from '@/lib/hooks/useReceipts';
import { steadyRows } from '@/lib/office/steadyRows';

import { useIncoming } from './useIncoming';

/** One filter's attempts, which polling does not move while they are held. */
export function useIncomingRows(
  queue: 'flagged' | undefined,
  steadiness: Parameters<typeof steadyRows>[2]
) {
  const { query, attempts } = useIncoming(useIsFocused(), queue);
  const amended = useAmendedAttempts();
  const newestOf = (row: IncomingAttempt) =>
    withLaterAmendments([row], amended)[0] ?? row;
  const live = attempts.filter((row) => !queue || awaitsReview(newestOf(row)));

  const [shown, setShown] = useState<readonly IncomingAttempt[]>([]);
  const next = steadyRows(shown, live, steadiness);
  if (
    next.length !== shown.length ||
    next.some((row, at) => row !== shown[at])
  ) {
    setShown(next);
  }

  return {
    query,
    rows: next.map(newestOf),
    /** It is still shown, but the backend no longer lists it. */
    hasLeft: (id: string) => !live.some((row) => row.id === id),
    arrivalCount: live.filter((row) => !next.includes(row)).length,
    showArrivals: () => setShown(live),
    /** For one that this user has reviewed, which leaves the flagged at once. */
    remove: (id: string) =>
      setShown((before) => before.filter((row) => row.id !== id)),
  };
}

export type IncomingRows = ReturnType<typeof useIncomingRows>;
