import { t } from 'i18next';

import {
  type Attempt,
  type AttemptInput,
  type Basis,
  type Decision,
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
      | 'flags'
      | 'exceptions'
      | 'userName'
      | 'receivedAt'
      | 'missingPhotos'
      | 'filing'
    >
  > &
  Partial<Pick<IncomingAttempt, 'recipientName' | 'caseNumber'>>;

/** The same, for an unmatched attempt, of which any part may be unreadable. */
export type PartialView = Partial<Omit<AttemptView, 'basis'>> & {
  basis?: Partial<Basis> | null;
};

/**
 * The recipient and the case that an attempt recorded. In Incoming, an older
 * attempt that lacks one is headed by its job's, so that it can be told apart.
 */
export const attemptHeading = ({
  basis,
  recipientName,
  caseNumber,
}: PartialView) =>
  [basis?.recipientName ?? recipientName, basis?.caseNumber ?? caseNumber]
    .filter(Boolean)
    .join(' · ');

export const attemptTimeText = (attempt: PartialView) =>
  attempt.attemptedAt
    ? recordedTime(attempt.attemptedAt, 'datetime', offsetsOfRecord(attempt))
    : '';

/** Who filed or voided an attempt, and when, in the attempt's own zone. */
export const decisionText = (
  { userName, at }: Decision,
  attempt: PartialView
) =>
  t('history.record.decision', {
    name: userName,
    time: recordedTime(at, 'datetime', offsetsOfRecord(attempt)),
  });

/** Null once the phone has dropped the content of a synced attempt. */
export function toAttemptView({
  receipt,
  content,
}: LocalAttempt): AttemptView | null {
  if (receipt || !content) return receipt;
  const { body, form } = content;
  return { ...body, distanceM: distanceIfKnown(body, form.basis) };
}
