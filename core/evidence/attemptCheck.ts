import { LIMITS } from '../common/limits';
import { text } from '../common/primitives';
import { weekdayOf } from '../common/time';
import { distanceBetween } from '../geography/distance';
import { specOf } from '../rules/catalogue';
import type { Requirement } from '../rules/merge';
import { type FormPlan, answerTo, shownFields } from './attemptForm';
import type { Draft } from './draft';

/** Appended to the notes of an attempt whose fix missed the limit. */
export const LOW_ACCURACY_NOTE = 'lowAccuracy';
export const OLDEST_AGE = 120;

/** A rule that the attempt breaks. It is saved once confirmed and explained. */
export interface Concern {
  flag: 'tooFar' | 'approximatePin' | 'noServiceDay' | 'underAge';
  /** Metres, a weekday or an age, in the unit of the limit. */
  found: number;
  limit: Requirement<number>;
}

type AnswerFault =
  | { fault: 'missing' | 'unexplained' | 'notAnAge' | 'unstorable' }
  | { fault: 'tooLong'; excess: number };

/** Something that blocks Save. */
export type FormProblem =
  | { part: 'fix'; fault: 'missing' | 'imprecise' }
  | { part: 'outcome' | 'reason'; fault: 'missing' }
  | { part: 'photos'; fault: 'missing'; count: number }
  | { part: 'time'; fault: 'missing' | 'future' }
  | ({ part: 'answer'; field: string } & AnswerFault);

export const hasPoorFix = ({ fix }: Pick<Draft, 'fix'>, plan: FormPlan) =>
  fix !== null && fix.accuracyM > plan.maxAccuracyM.value;

/** The app itself vouches for two times: the form's start, and the fix's. */
export const hasEditedTime = ({ attemptedAt, createdAt, fix }: Draft) =>
  Date.parse(attemptedAt) !== Date.parse(createdAt) && attemptedAt !== fix?.at;

/** "Other" says nothing by itself, so it needs a note. */
export const hasOtherReason = (draft: Draft) =>
  draft.outcome === 'nonservice' && draft.nonServiceReason === 'other';

const ageIn = (answer: string) =>
  /^\d+$/.test(answer) && Number(answer) <= OLDEST_AGE ? Number(answer) : null;

export function findConcerns(draft: Draft, plan: FormPlan): Concern[] {
  const { fix, basis } = draft;
  const { maxDistanceM, minRecipientAge } = plan;
  const concerns: Concern[] = [];

  const distanceM = fix ? distanceBetween(fix, basis) : 0;
  if (maxDistanceM && distanceM > maxDistanceM.value) {
    const flag = basis.pinSource === 'zip' ? 'approximatePin' : 'tooFar';
    concerns.push({ flag, found: distanceM, limit: maxDistanceM });
  }

  const weekday = weekdayOf(draft.attemptedAt);
  const day = plan.noServiceDays.find(({ value }) => value === weekday);
  if (day) concerns.push({ flag: 'noServiceDay', found: weekday, limit: day });

  const age = ageIn(answerTo(draft, 'age'));
  if (minRecipientAge && age !== null && age < minRecipientAge.value) {
    concerns.push({ flag: 'underAge', found: age, limit: minRecipientAge });
  }
  return concerns;
}

const storableText = text(Infinity);

function findTypingFault(
  field: string,
  answer: string,
  maxLength: number
): AnswerFault | null {
  if (answer === '') return null;
  if (answer.length > maxLength) {
    return { fault: 'tooLong', excess: answer.length - maxLength };
  }
  if (specOf(field).kind === 'number' && ageIn(answer) === null) {
    return { fault: 'notAnAge' };
  }
  return storableText.isValidSync(answer) ? null : { fault: 'unstorable' };
}

function findAnswerFault(
  draft: Draft,
  plan: FormPlan,
  field: string
): AnswerFault | null {
  const answer = answerTo(draft, field);
  const isRequired = plan.fields.some(({ value }) => value === field);
  if (field !== 'notes') {
    return isRequired && answer === ''
      ? { fault: 'missing' }
      : findTypingFault(field, answer, LIMITS.textLength);
  }

  if (answer.replaceAll(LOW_ACCURACY_NOTE, '').trim() === '') {
    if (findConcerns(draft, plan).length > 0) return { fault: 'unexplained' };
    if (isRequired || hasOtherReason(draft)) return { fault: 'missing' };
  }
  const reserved = hasPoorFix(draft, plan) ? LOW_ACCURACY_NOTE.length + 1 : 0;
  return findTypingFault(field, answer, LIMITS.notesLength - reserved);
}

interface Circumstances {
  /** Epoch milliseconds. */
  now: number;
  /** The wait for a better fix has run out. */
  isPoorFixAllowed: boolean;
}

/** Everything that blocks Save, in the order of the form. */
export function findProblems(
  draft: Draft,
  plan: FormPlan,
  { now, isPoorFixAllowed }: Circumstances
): FormProblem[] {
  const problems: FormProblem[] = [];

  if (!draft.fix) problems.push({ part: 'fix', fault: 'missing' });
  if (hasPoorFix(draft, plan) && !isPoorFixAllowed) {
    problems.push({ part: 'fix', fault: 'imprecise' });
  }
  if (!draft.outcome) problems.push({ part: 'outcome', fault: 'missing' });
  if (draft.outcome === 'nonservice' && !draft.nonServiceReason) {
    problems.push({ part: 'reason', fault: 'missing' });
  }

  const count = plan.minPhotos.value - draft.photos.length;
  if (count > 0) problems.push({ part: 'photos', fault: 'missing', count });

  for (const field of shownFields(plan)) {
    const fault = findAnswerFault(draft, plan, field);
    if (fault) problems.push({ part: 'answer', field, ...fault });
  }

  // The time that the app filled in stands even if the clock is then set back.
  if (hasEditedTime(draft) && Date.parse(draft.attemptedAt) > now) {
    problems.push({ part: 'time', fault: 'future' });
  }
  return problems;
}
