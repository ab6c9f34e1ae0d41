import { OUTCOMES, type Outcome } from '../common/outcomes';
import { toZone } from '../common/zones';
import type { JobAddress } from '../jobs/address';
import type { Job } from '../jobs/job';
import {
  CATALOGUE_FIELDS,
  type Choice,
  choicesOf,
  specOf,
} from '../rules/catalogue';
import {
  type MergedRules,
  type Requirement,
  inFormOrder,
  mergeRules,
} from '../rules/merge';
import { fieldKey } from '../rules/questions';
import type { Rule } from '../rules/rule';
import type { RuleSnapshot } from '../rules/snapshot';
import { type Basis, basisOf } from './basis';
import type { Answer, Draft } from './draft';

/** What the form asks for, given a job's rules and the outcome so far. */
export interface FormPlan extends MergedRules {
  /** Fields that suit the outcome and that no rule requires. */
  optionalFields: string[];
}

/** A blank form. It keeps the job and its rules as they are at this moment. */
export function startDraft(
  job: Job,
  jobRules: Rule[],
  { id, createdAt }: Pick<Draft, 'id' | 'createdAt'>,
  address?: JobAddress
): Draft {
  const basis = basisOf(job, jobRules, address);
  const openedAt = toZone(createdAt, basis.zoneOffsets);
  return {
    id,
    jobId: job.id,
    createdAt: openedAt,
    basis,
    outcome: null,
    nonServiceReason: null,
    attemptedAt: openedAt,
    isTimeEdited: false,
    answers: [],
    fix: null,
    positions: [],
    photos: [],
    exceptions: [],
  };
}

const lowest = (requirements: Requirement<number>[]) =>
  requirements.reduce((low, next) => (next.value < low.value ? next : low));

/**
 * Before an outcome is chosen, the form asks for the fewest photos of any
 * outcome, and for a fix that is accurate enough for all of them.
 */
function planWithoutOutcome(jobRules: readonly RuleSnapshot[]): FormPlan {
  const merged = OUTCOMES.map((outcome) => mergeRules(jobRules, outcome));
  return {
    fields: [],
    optionalFields: ['notes'],
    minPhotos: lowest(merged.map(({ minPhotos }) => minPhotos)),
    maxAccuracyM: lowest(merged.map(({ maxAccuracyM }) => maxAccuracyM)),
    maxDistanceM: null,
    noServiceDays: [],
    minRecipientAge: null,
    diligence: [],
    mustBeYes: [],
    mailWithinDays: null,
    exceptions: [...new Set(merged.flatMap(({ exceptions }) => exceptions))],
  };
}

interface FormBasis extends Pick<Basis, 'recipientKind'> {
  rules: readonly RuleSnapshot[];
}

/** Someone must take a business's papers for it, whatever the rules say. */
const BUSINESS_FIELDS = ['personServed', 'capacity'];

/** Nobody lives at a business, so a No there breaks no rule. */
const HOME_FIELDS = ['livesHere', 'usualAbode'];

const withoutHomeYeses = (rule: RuleSnapshot): RuleSnapshot => ({
  ...rule,
  mustBeYes: rule.mustBeYes?.filter((field) => !HOME_FIELDS.includes(field)),
});

const BUSINESS_CAPACITIES: Choice[] = [
  'registeredAgent',
  'officer',
  'inCharge',
];

/** A field's choices, with those that suit a business first when it is one. */
export function choicesFor(
  field: string,
  { recipientKind }: Pick<Basis, 'recipientKind'>
) {
  const choices = choicesOf(field);
  return field === 'capacity' && recipientKind === 'business'
    ? [...new Set([...BUSINESS_CAPACITIES, ...choices])]
    : choices;
}

export function planForm(
  { rules: jobRules, recipientKind }: FormBasis,
  outcome: Outcome | null
): FormPlan {
  if (outcome === null) return planWithoutOutcome(jobRules);

  // A minimum age applies only to a substitute, whose age it makes required.
  const rules = jobRules.map((rule) => {
    if (rule.minRecipientAge === null) return rule;
    return outcome === 'substitute'
      ? { ...rule, requiredFields: [...rule.requiredFields, 'age'] }
      : { ...rule, minRecipientAge: null };
  });
  const isBusiness = recipientKind === 'business';
  const merged = mergeRules(
    isBusiness ? rules.map(withoutHomeYeses) : rules,
    outcome
  );
  const isHandedToBusiness =
    isBusiness && (outcome === 'personal' || outcome === 'substitute');
  const businessFields = (isHandedToBusiness ? BUSINESS_FIELDS : [])
    .filter((field) => merged.fields.every(({ value }) => value !== field))
    .map((value) => ({ value, rule: null }));
  const fields = [...merged.fields, ...businessFields].sort(inFormOrder);
  const required = new Set(fields.map(({ value }) => value));
  return {
    ...merged,
    fields,
    optionalFields: CATALOGUE_FIELDS.filter(
      (field) =>
        !required.has(field) && specOf(field).offeredFor.includes(outcome)
    ),
  };
}

/** The fields of a plan in the order shown: required, then optional. */
export const shownFields = (plan: FormPlan): string[] => [
  ...plan.fields.map(({ value }) => value),
  ...plan.optionalFields,
];

export const isAnswerTo =
  (field: string, outcome: Outcome | null) => (answer: Answer) =>
    answer.field === field && (answer.outcome ?? outcome) === outcome;

/** The chosen outcome's answer, trimmed. Empty when there is none. */
export const answerTo = (
  { answers, outcome }: Pick<Draft, 'answers' | 'outcome'>,
  field: string
) => answers.find(isAnswerTo(field, outcome))?.value.trim() ?? '';

/**
 * A stored answer, as typed, under any spelling of its question. Releases up to
 * 1.1.0 asked once for each spelling, so answers that differ are all kept.
 */
export function storedAnswer(
  { answers }: Pick<Draft, 'answers'>,
  field: string,
  outcome: Outcome | null
) {
  const values = answers
    .map((answer) => ({ ...answer, field: fieldKey(answer.field) }))
    .filter(isAnswerTo(fieldKey(field), outcome))
    .map(({ value }) => value);
  return [...new Set(values)].filter((value) => value.trim()).join(' / ');
}
