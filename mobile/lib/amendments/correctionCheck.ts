import { t } from 'i18next';

import {
  type AmendedAttempt,
  CLOCK_TOLERANCE_MS,
  type FormProblem,
  LIMITS,
  answersOf,
  checkTypedText,
  isCatalogueField,
} from '@psf/core';

import { errorText } from '@/lib/attempts/problemWording';
import { fieldLabel, flagLabel } from '@/lib/attempts/wording';
import { recordedTime } from '@/lib/utils/timeText';

import type { CorrectionPlan } from './correctionForm';
import { valueOf } from './correctionValues';

export interface CorrectionError {
  part: FormProblem['part'] | 'papers';
  /** Set for an answer, a statement, or one of the papers' two fields. */
  field?: string;
  label: string;
  message: string;
  /** Such an error is shown only after Save. */
  isBlank: boolean;
}

export const errorAt = (
  errors: CorrectionError[],
  part: CorrectionError['part'],
  field?: string
) => errors.find((it) => it.part === part && it.field === field)?.message;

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
  // A proof prints the office's question too, and only a blank leaves one out.
  if (field === fields.wanted && !isCatalogueField(field)) return false;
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

function checkFilled(field: string, text: string, limit: number) {
  const problem = text
    ? checkTypedText('', text, limit)
    : { code: 'missing' as const };
  return problem && ({ part: 'answer', field, ...problem } as const);
}

export const statementLabel = (kind: string) =>
  t('amendments.correct.statement', { exception: flagLabel(kind) });

const checkStatements = ({ changes: { exceptions = [] } }: CorrectionPlan) =>
  exceptions.flatMap(({ kind, statement }): CorrectionError[] => {
    const problem = checkFilled(kind, statement, LIMITS.statementLength);
    if (!problem) return [];
    return [{ ...errorOf(statementLabel(kind), problem), part: 'statement' }];
  });

function checkAddress({ place }: CorrectionPlan): CorrectionError[] {
  if (!place.isGone) return [];
  const label = t('amendments.correct.address.title');
  const message = t('amendments.correct.address.gone');
  return [{ part: 'address', label, message, isBlank: false }];
}

function documentsFault(documents: string[], isRequired: boolean) {
  const count = LIMITS.documentsPerJob;
  if (documents.length > count) {
    return t('amendments.correct.papers.tooMany', { count });
  }
  for (const [index, document] of documents.entries()) {
    const problem = checkFilled('documents', document, LIMITS.textLength);
    if (!problem) continue;
    return t('amendments.correct.papers.inDocument', {
      number: index + 1,
      problem: errorText(problem),
    });
  }
  return isRequired && documents.length === 0
    ? t('attempts.error.answer.missing')
    : null;
}

function checkPapers({ papers: { asked, hasDocuments } }: CorrectionPlan) {
  if (!asked) return [];
  const { recipientName, documents } = asked;
  const name = checkFilled('recipientName', recipientName, LIMITS.textLength);
  const messages = {
    recipientName: name && errorText(name),
    documents: documentsFault(documents, hasDocuments),
  };
  return (['recipientName', 'documents'] as const).flatMap(
    (field): CorrectionError[] => {
      const message = messages[field];
      const label = t(`jobs.label.${field}`);
      const isBlank = asked[field].length === 0;
      return message
        ? [{ part: 'papers', field, label, message, isBlank }]
        : [];
    }
  );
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
    ...checkStatements(plan),
    ...checkTime(plan, attempt, now),
    ...checkAddress(plan),
    ...checkPapers(plan),
  ];
}
