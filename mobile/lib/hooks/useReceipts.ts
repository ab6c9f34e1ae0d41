import { useState } from 'react';

import type { AttemptReceipt } from '@psf/core';

import { withLaterAmendments, withNewestCopies } from '@/lib/api/attemptCopies';
import type { LocalAttempt } from '@/lib/outbox/types';

import { useObservable, useUserStore } from './useObservable';

/** The amended attempts that this session has made or read. */
export const useAmendedAttempts = () => useObservable(useUserStore().amended);

/**
 * The backend's confirmations of these attempts, with the amendments that
 * this session knows of. A full sync drops them from the phone, so they are kept
 * here for as long as the screen is open.
 */
export function useReceipts(attempts: readonly LocalAttempt[]) {
  const amended = useAmendedAttempts();
  const [kept, setKept] = useState<readonly AttemptReceipt[]>([]);
  const sent = withNewestCopies(
    kept,
    attempts.flatMap(({ receipt }) => receipt ?? [])
  );
  const receipts = withLaterAmendments(sent, amended);
  if (receipts !== kept) setKept(receipts);
  return receipts;
}
