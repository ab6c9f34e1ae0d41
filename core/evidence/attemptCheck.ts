import { LIMITS } from '../common/limits';
import type { ExceptionKind } from '../common/outcomes';
import { text } from '../common/primitives';
import {
  type NumberRange,
  parseNumberAnswer,
  specOf,
} from '../rules/catalogue';
import { type FormPlan, answerTo, shownFields } from './attemptForm';
import type { Draft } from './draft';
import { claimedExceptions, hasException } from './exceptions';
import { findWarnings } from './warnings';

/** Appended to the notes of an attempt whose fix missed the limit. */
export const LOW_ACCURACY_NOTE = 'lowAccuracy';

type AnswerProblem =
  | { code: 'missing' | 'unexplained' | 'invalidText' }
  | { code: 'outOfRange'; range: NumberRange }
  | { code: 'tooLong'; excess: number };

/** Something that blocks Save. */
export type FormProblem =
  | { part: 'fix'; code: 'missing' | 'imprecise' }
  | { part: 'outcome' | 'reason'; code: 'missing' }
  | { part: 'photos'; code: 'missing'; count: number }
  | { part: 'time'; code: 'missing' | 'future' }
  | ({ part: 'answer'; field: string } & AnswerProblem)
  | ({ part: 'statement'; kind: ExceptionKind } & AnswerProblem);

export const hasLowAccuracy = ({ fix }: Pick<Draft, 'fix'>, plan: FormPlan) =>
  fix !== null && fix.accuracyM > plan.maxAccuracyM.value;

/** "Other" says nothing by itself, so it needs a note. */
export const hasOtherReason = (draft: Draft) =>
  draft.outcome === 'nonservice' && draft.nonServiceReason === 'other';

const validText = text(Infinity);

function checkTypedText(
  field: string,
  answer: string,
  maxLength: number
): AnswerProblem | null {
  if (answer === '') return null;
  if (answer.length > maxLength) {
    return { code: 'tooLong', excess: answer.length - maxLength };
  }
  const spec = specOf(field);
  if (
    spec.kind === 'number' &&
    parseNumberAnswer(answer, spec.range) === null
  ) {
    return { code: 'outOfRange', range: spec.range };
  }
  return validText.isValidSync(answer) ? null : { code: 'invalidText' };
}

function checkAnswer(
  draft: Draft,
  plan: FormPlan,
  field: string
): AnswerProblem | null {
  const answer = answerTo(draft, field);
  const isRequired = plan.fields.some(({ value }) => value === field);
  if (field !== 'notes') {
    return isRequired && answer === ''
      ? { code: 'missing' }
      : checkTypedText(field, answer, LIMITS.textLength);
  }

  if (answer.replaceAll(LOW_ACCURACY_NOTE, '').trim() === '') {
    if (findWarnings(draft, plan).length > 0) return { code: 'unexplained' };
    if (isRequired || hasOtherReason(draft)) return { code: 'missing' };
  }
  const reserved = hasLowAccuracy(draft, plan)
    ? LOW_ACCURACY_NOTE.length + 1
    : 0;
  return checkTypedText(field, answer, LIMITS.notesLength - reserved);
}

function checkStatement(
  draft: Draft,
  plan: FormPlan,
  kind: ExceptionKind
): FormProblem[] {
  const claimed = claimedExceptions(draft, plan).find((it) => it.kind === kind);
  if (!claimed) return [];
  const statement = claimed.statement.trim();
  const problem = statement
    ? checkTypedText(kind, statement, LIMITS.statementLength)
    : ({ code: 'missing' } as const);
  return problem ? [{ part: 'statement', kind, ...problem }] : [];
}

interface CheckOptions {
  /** Epoch milliseconds. */
  now: number;
  /** The wait for a better fix has run out. */
  isLowAccuracyAllowed: boolean;
}

/** Everything that blocks Save, in the order of the form. */
export function findProblems(
  draft: Draft,
  plan: FormPlan,
  { now, isLowAccuracyAllowed }: CheckOptions
): FormProblem[] {
  const problems: FormProblem[] = [];

  if (!draft.fix && !hasException(draft, plan, 'noGps')) {
    problems.push({ part: 'fix', code: 'missing' });
  }
  problems.push(...checkStatement(draft, plan, 'noGps'));
  if (hasLowAccuracy(draft, plan) && !isLowAccuracyAllowed) {
    problems.push({ part: 'fix', code: 'imprecise' });
  }
  if (!draft.outcome) problems.push({ part: 'outcome', code: 'missing' });
  if (draft.outcome === 'nonservice' && !draft.nonServiceReason) {
    problems.push({ part: 'reason', code: 'missing' });
  }

  const count = plan.minPhotos.value - draft.photos.length;
  if (count > 0 && !hasException(draft, plan, 'unsafePhoto')) {
    problems.push({ part: 'photos', code: 'missing', count });
  }
  problems.push(
    ...checkStatement(draft, plan, 'unsafePhoto'),
    ...checkStatement(draft, plan, 'noDoorAccess')
  );

  for (const field of shownFields(plan)) {
    const code = checkAnswer(draft, plan, field);
    if (code) problems.push({ part: 'answer', field, ...code });
  }

  // Only an edited time is checked, so setting the clock back cannot block Save.
  if (draft.isTimeEdited && Date.parse(draft.attemptedAt) > now) {
    problems.push({ part: 'time', code: 'future' });
  }
  return problems;
}
