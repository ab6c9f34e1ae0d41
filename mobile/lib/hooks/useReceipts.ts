import { useState } from 'react';

import type { Attempt } from '@psf/core';

import type { LocalAttempt } from '@/lib/outbox/types';

/**
 * The backend's confirmations of these attempts. They last as long as the
 * screen, although a full sync drops them from the phone.
 */
export function useReceipts(attempts: readonly LocalAttempt[]) {
  const [kept, setKept] = useState<readonly Attempt[]>([]);
  const fresh = attempts
    .flatMap(({ receipt }) => receipt ?? [])
    .filter(({ id }) => !kept.some((receipt) => receipt.id === id));
  if (fresh.length > 0) setKept([...kept, ...fresh]);
  return kept;
}
