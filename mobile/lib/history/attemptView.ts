import { t } from 'i18next';

import {
  type AmendmentMarks,
  type Attempt,
  type AttemptAddress,
  type AttemptInput,
  type Basis,
  type Decision,
  type IncomingAttempt,
  type JobHeading,
  addressOfAttempt,
  addressText,
  distanceIfKnown,
  offsetsOfRecord,
} from '@psf/core';

import type { LocalAttempt } from '@/lib/outbox/types';
import { recordedTime } from '@/lib/utils/timeText';

import { jobHeadingText } from './amendmentText';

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
      | 'address'
      | 'amendments'
    >
  > &
  Partial<AmendmentMarks> &
  Partial<Pick<IncomingAttempt, 'recipientName' | 'caseNumber'>>;

/** The same, for an unmatched attempt, of which any part may be unreadable. */
export type PartialView = Partial<Omit<AttemptView, 'basis'>> & {
  basis?: Partial<Basis> | null;
};

/**
 * The recipient and the case that an attempt recorded, as amended. One that
 * lacks them is headed by its job's, which a row of Incoming carries itself.
 */
export function attemptHeading(
  attempt: PartialView,
  job: Partial<JobHeading> = attempt
) {
  const { basis, lastMove, papers } = attempt;
  const named = lastMove?.to ?? basis;
  return jobHeadingText({
    recipientName:
      papers?.recipientName ?? named?.recipientName ?? job.recipientName,
    caseNumber: named?.caseNumber ?? job.caseNumber,
  });
}

/** Empty unless it was moved. */
export const movedFromText = ({ lastMove }: PartialView) =>
  lastMove
    ? t('amendments.movedFrom', { job: jobHeadingText(lastMove.from) })
    : '';

/** Never the job's address, which may have been edited since. */
export function attemptAddressText(attempt: PartialView) {
  const address = addressOfAttempt<Partial<AttemptAddress>>(attempt);
  return address ? addressText(address) : t('history.noAddress');
}

export const attemptTimeText = (attempt: PartialView) =>
  attempt.attemptedAt
    ? recordedTime(attempt.attemptedAt, 'datetime', offsetsOfRecord(attempt))
    : '';

/** Who filed or amended an attempt, and when, in the attempt's own zone. */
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
