import { t } from 'i18next';

import {
  accuracyText,
  answerText,
  distanceText,
  fieldLabel,
} from '@/lib/attempts/wording';
import { addressText, coordinatesText } from '@/lib/jobs/jobText';
import { localTime, recordedTime } from '@/lib/utils/timeText';

import type { AttemptView } from './attemptView';

type Line = [label: string, value: string | null | undefined];

const filled = (lines: Line[]) =>
  lines.flatMap(([label, value]) => (value ? [{ label, value }] : []));

/** A whole record in words: where it was, what was answered, how it was made. */
export function attemptSections(attempt: AttemptView) {
  const { basis, fixAt, receivedAt, details = [] } = attempt;
  return {
    place: filled([
      [t('history.record.position'), coordinatesText(attempt)],
      [t('history.record.accuracy'), accuracyText(attempt.accuracyM)],
      [
        t('history.record.distance'),
        distanceText(attempt.distanceM, basis?.pinSource),
      ],
    ]),
    answers: filled([
      [fieldLabel('personServed'), attempt.personServed],
      [fieldLabel('description'), attempt.description],
      ...details.map((detail): Line => [
        fieldLabel(detail.field),
        answerText(detail),
      ]),
      [fieldLabel('notes'), attempt.notes],
    ]),
    trail: filled([
      [t('history.record.server'), attempt.userName],
      [
        t('history.record.recipient'),
        basis && `${basis.recipientName}, ${addressText(basis)}`,
      ],
      [t('history.record.started'), recordedTime(attempt.createdAt)],
      [t('history.record.fixAt'), fixAt && recordedTime(fixAt)],
      [
        t('history.record.received'),
        receivedAt && localTime(receivedAt, 'datetime'),
      ],
    ]),
  };
}
