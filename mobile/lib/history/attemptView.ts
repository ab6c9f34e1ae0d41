import {
  type Attempt,
  type AttemptInput,
  type IncomingAttempt,
  distanceIfKnown,
  offsetsOfRecord,
} from '@psf/core';

import type { LocalAttempt } from '@/lib/outbox/types';
import { recordedTime } from '@/lib/utils/timeText';

/** What can be shown of an attempt, whether or not the office has it yet. */
export type AttemptView = Omit<AttemptInput, 'flags' | 'exceptions'> &
  Pick<Attempt, 'distanceM'> &
  Partial<
    Pick<
      Attempt,
      'flags' | 'exceptions' | 'userName' | 'receivedAt' | 'missingPhotos'
    >
  > &
  Partial<Pick<IncomingAttempt, 'recipientName' | 'caseNumber'>>;

/**
 * The recipient and the case that an attempt recorded. In Incoming, an older
 * attempt that lacks one is headed by its job's, so that it can be told apart.
 */
export const attemptHeading = ({
  basis,
  recipientName,
  caseNumber,
}: AttemptView) =>
  [basis?.recipientName ?? recipientName, basis?.caseNumber ?? caseNumber]
    .filter(Boolean)
    .join(' · ');

export const attemptTimeText = (attempt: AttemptView) =>
  recordedTime(attempt.attemptedAt, 'datetime', offsetsOfRecord(attempt));

/** Null once the phone has dropped the content of a synced attempt. */
export function toAttemptView({
  receipt,
  content,
}: LocalAttempt): AttemptView | null {
  if (receipt || !content) return receipt;
  const { body, form } = content;
  return { ...body, distanceM: distanceIfKnown(body, form.basis) };
}
