import { LIMITS } from '../common/limits';
import type { ExceptionKind } from '../common/outcomes';
import { text } from '../common/primitives';
import { normalizedWords } from '../common/text';
import { postcodeOrEmpty } from '../jobs/address';
import {
  type NumberRange,
  parseNumberAnswer,
  specOf,
} from '../rules/catalogue';
import { type FormPlan, answerTo, shownFields } from './attemptForm';
import type { Draft, TypedAddress } from './draft';
import { claimedExceptions, hasException } from './exceptions';
import { type RuleWarning, findWarnings } from './warnings';

/** Appended to the notes of an attempt whose fix missed the limit. */
export const LOW_ACCURACY_NOTE = 'lowAccuracy';

export type AnswerProblem =
  | { code: 'missing' | 'unexplained' | 'invalidText' }
  | { code: 'outOfRange'; range: NumberRange }
  | { code: 'tooLong'; excess: number };

type TypedField = Exclude<keyof TypedAddress, 'county'>;
type AddressProblem = AnswerProblem | { code: 'partialZip' | 'invalidZip' };

/** Something that blocks Save. */
export type FormProblem =
  | ({ part: 'typedAddress'; field: TypedField } & AddressProblem)
  | ({ part: 'hazard' } & AnswerProblem)
  | { part: 'fix'; code: 'missing' | 'imprecise' }
  | { part: 'address' | 'outcome' | 'reason'; code: 'missing' }
  | { part: 'photos'; code: 'missing'; count: number }
  | { part: 'time'; code: 'missing' | 'future' }
  | ({ part: 'answer'; field: string } & AnswerProblem)
  | ({ part: 'statement'; kind: ExceptionKind } & AnswerProblem);

export const hasLowAccuracy = ({ fix }: Pick<Draft, 'fix'>, plan: FormPlan) =>
  fix !== null && fix.accuracyM > plan.maxAccuracyM.value;

/** "Other" says nothing by itself, so it needs a note. */
export const hasOtherReason = (draft: Draft) =>
  draft.outcome === 'nonservice' && draft.nonServiceReason === 'other';

export const reportedHazard = ({ hazard = '' }: Draft) => hazard.trim();

const validText = text(Infinity);

export function checkTypedText(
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

const validZip = postcodeOrEmpty();
const START_OF_ZIP = /^(\d{1,4}|\d{5}[\s-]*\d{0,3})$/;

function checkZip(postcode: string): AddressProblem | null {
  if (validZip.isValidSync(postcode)) return null;
  return { code: START_OF_ZIP.test(postcode) ? 'partialZip' : 'invalidZip' };
}

const checkWords = (field: string, words: string): AnswerProblem | null =>
  normalizedWords(words).length === 0
    ? { code: 'missing' }
    : checkTypedText(field, words, LIMITS.textLength);

function checkAddress({ addressSource, basis }: Draft): FormProblem[] {
  if (addressSource === 'unsure') return [{ part: 'address', code: 'missing' }];
  if (addressSource !== 'typed') return [];
  const found: [TypedField, AddressProblem | null][] = [
    ['addressLine', checkWords('addressLine', basis.addressLine)],
    ['city', checkWords('city', basis.city)],
    ['state', checkWords('state', basis.state)],
    ['postcode', checkZip(basis.postcode)],
    ['addressKind', basis.addressKind ? null : { code: 'missing' }],
  ];
  return found.flatMap(([field, problem]) =>
    problem ? { part: 'typedAddress', field, ...problem } : []
  );
}

function checkAnswer(
  draft: Draft,
  plan: FormPlan,
  field: string,
  warnings: RuleWarning[]
): AnswerProblem | null {
  const answer = answerTo(draft, field);
  const isRequired = plan.fields.some(({ value }) => value === field);
  if (field !== 'notes') {
    return isRequired && answer === ''
      ? { code: 'missing' }
      : checkTypedText(field, answer, LIMITS.textLength);
  }

  if (answer.replaceAll(LOW_ACCURACY_NOTE, '').trim() === '') {
    if (warnings.length > 0) return { code: 'unexplained' };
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
  /** Those that the notes must explain. By default, all of the draft's. */
  warnings?: RuleWarning[];
}

/** Everything that blocks Save, in the order of the form. */
export function findProblems(
  draft: Draft,
  plan: FormPlan,
  {
    now,
    isLowAccuracyAllowed,
    warnings = findWarnings(draft, plan),
  }: CheckOptions
): FormProblem[] {
  const problems = checkAddress(draft);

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
    const code = checkAnswer(draft, plan, field, warnings);
    if (code) problems.push({ part: 'answer', field, ...code });
  }

  const hazard = checkTypedText(
    'hazard',
    reportedHazard(draft),
    LIMITS.textLength
  );
  if (hazard) problems.push({ part: 'hazard', ...hazard });

  // Only an edited time is checked, so setting the clock back cannot block Save.
  if (draft.isTimeEdited && Date.parse(draft.attemptedAt) > now) {
    problems.push({ part: 'time', code: 'future' });
  }
  return problems;
}
