import { type Attempt, type AttemptInput, distanceBetween } from '@psf/core';

import type { LocalAttempt } from '@/lib/outbox/types';

/** What can be shown of an attempt, whether or not the office has it yet. */
export type AttemptView = Omit<AttemptInput, 'flags'> &
  Pick<Attempt, 'distanceM'> &
  Partial<Pick<Attempt, 'flags' | 'userName' | 'receivedAt'>>;

/** Null once a synced record has shrunk. */
export function toAttemptView({
  receipt,
  content,
}: LocalAttempt): AttemptView | null {
  if (receipt || !content) return receipt;
  const { body, form } = content;
  return { ...body, distanceM: distanceBetween(body, form.basis) };
}
