import { useState } from 'react';

import type { Attempt } from '@psf/core';

import type { LocalAttempt } from '@/lib/outbox/types';

/**
 * The backend's confirmations of these attempts. A full sync drops them from
 * the phone, so they are kept here for as long as the screen is open.
 */
export function useReceipts(attempts: readonly LocalAttempt[]) {
  const [receipts, setReceipts] = useState<readonly Attempt[]>([]);
  const added = attempts
    .flatMap(({ receipt }) => receipt ?? [])
    .filter(({ id }) => !receipts.some((receipt) => receipt.id === id));
  if (added.length > 0) setReceipts([...receipts, ...added]);
  return receipts;
}
