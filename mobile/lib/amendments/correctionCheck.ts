import { t } from 'i18next';

import {
  type AmendedAttempt,
  CLOCK_TOLERANCE_MS,
  type FormProblem,
  LIMITS,
  answersOf,
  checkTypedText,
} from '@psf/core';

import { errorText } from '@/lib/attempts/problemWording';
import { fieldLabel } from '@/lib/attempts/wording';
import { recordedTime } from '@/lib/utils/timeText';

import { type CorrectionPlan, valueOf } from './correctionForm';

export interface CorrectionError {
  part: FormProblem['part'];
  /** Set for an answer. */
  field?: string;
  label: string;
  message: string;
  /** Such an error is shown only after Save. */
  isBlank: boolean;
}

const errorOf = (label: string, problem: FormProblem): CorrectionError => ({
  ...problem,
  label,
  message: errorText(problem),
  isBlank: problem.code === 'missing',
});

/** A blank that the record already has does not hold back another correction. */
export function isNeeded(
  field: string,
  { fields, corrected, changes }: CorrectionPlan,
  attempt: AmendedAttempt
) {
  const isAsked =
    fields.required.some(({ value }) => value === field) ||
    (field === 'notes' && corrected.nonServiceReason === 'other');
  const isNewlyAsked =
    changes.outcome !== undefined ||
    (field === 'notes' && changes.nonServiceReason === 'other');
  const wasAnswered = valueOf(answersOf(attempt), field) !== undefined;
  return isAsked && (isNewlyAsked || wasAnswered);
}

function checkAnswer(
  field: string,
  plan: CorrectionPlan,
  attempt: AmendedAttempt
) {
  const answer = valueOf(answersOf(plan.corrected), field);
  if (answer === undefined) {
    return isNeeded(field, plan, attempt) ? { code: 'missing' as const } : null;
  }
  if (answer === valueOf(answersOf(attempt), field)) return null;
  const limit = field === 'notes' ? LIMITS.notesLength : LIMITS.textLength;
  return checkTypedText(field, answer, limit);
}

function checkTime(
  { isTimeWhole, changes, zone }: CorrectionPlan,
  { receivedAt }: AmendedAttempt,
  now: number
): CorrectionError[] {
  const label = t('attempts.time');
  if (!isTimeWhole) return [errorOf(label, { part: 'time', code: 'missing' })];
  if (!changes.attemptedAt) return [];
  const asked = Date.parse(changes.attemptedAt);
  const received = Date.parse(receivedAt);
  // This device's clock may be behind the backend's.
  if (asked > Math.max(now, received)) {
    return [errorOf(label, { part: 'time', code: 'future' })];
  }
  if (asked <= received + CLOCK_TOLERANCE_MS) return [];
  const message = t('amendments.correct.afterArrival', {
    time: recordedTime(receivedAt, 'shortDatetime', zone),
  });
  return [{ part: 'time', label, message, isBlank: false }];
}

/** What is wrong with the corrected values, in the order of the form. */
export function checkCorrection(
  plan: CorrectionPlan,
  attempt: AmendedAttempt,
  now = Date.now()
): CorrectionError[] {
  const { corrected, fields } = plan;
  const lacksReason =
    corrected.outcome === 'nonservice' && !corrected.nonServiceReason;
  return [
    ...(lacksReason
      ? [errorOf(t('attempts.reason'), { part: 'reason', code: 'missing' })]
      : []),
    ...[...fields.main, ...fields.more].flatMap((field) => {
      const problem = checkAnswer(field, plan, attempt);
      return problem
        ? errorOf(fieldLabel(field), { part: 'answer', field, ...problem })
        : [];
    }),
    ...checkTime(plan, attempt, now),
  ];
}
