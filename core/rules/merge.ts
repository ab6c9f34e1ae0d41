import {
  EXCEPTION_KINDS,
  type ExceptionKind,
  type Outcome,
} from '../common/outcomes';
import type { Diligence } from '../jobs/diligence';
import type { Job } from '../jobs/job';
import { CATALOGUE_FIELDS, isCatalogueField } from './catalogue';
import { fieldKey } from './questions';
import type { Rule, RuleTarget } from './rule';
import type { RuleSnapshot } from './snapshot';

/** A value, and the rule that asks for it: null for a default. */
export interface Requirement<Value> {
  value: Value;
  rule: RuleSnapshot | null;
}

export interface MergedRules {
  fields: Requirement<string>[];
  minPhotos: Requirement<number>;
  maxAccuracyM: Requirement<number>;
  maxDistanceM: Requirement<number> | null;
  noServiceDays: Requirement<number>[];
  minRecipientAge: Requirement<number> | null;
  /** Each must be met by itself. */
  diligence: Requirement<Diligence>[];
  mustBeYes: Requirement<string>[];
  mailWithinDays: Requirement<number> | null;
  exceptions: ExceptionKind[];
}

export type JobScope = Pick<Job, 'state' | 'county' | 'clientId'>;

const DEFAULT_PHOTOS = { value: 1, rule: null };
const DEFAULT_ACCURACY = { value: 100, rule: null };

/** The rules whose state, county and client fit a job, for any outcome. */
export const rulesInScope = (rules: readonly Rule[], job: JobScope): Rule[] =>
  rules.filter(
    (rule) =>
      rule.state === job.state &&
      (rule.county === null || rule.county === job.county) &&
      (rule.clientId === null || rule.clientId === job.clientId)
  );

/** The rules for a visit to one address, which may be in another county or state. */
export const rulesAt = (
  rules: readonly Rule[],
  { clientId }: Pick<Job, 'clientId'>,
  { state, county = '' }: { state: string; county?: string }
) => rulesInScope(rules, { state, county, clientId });

const fits = (target: RuleTarget, outcome: Outcome) =>
  target === 'any' ||
  target === outcome ||
  (target === 'service' && outcome !== 'nonservice');

// When two rules ask for the same thing, the form names the broader rule.
const specificity = (rule: RuleSnapshot) =>
  (rule.clientId === null ? 0 : 2) + (rule.county === null ? 0 : 1);
const broadestFirst = (a: RuleSnapshot, b: RuleSnapshot) =>
  specificity(a) - specificity(b) || (a.id < b.id ? -1 : 1);

function strictest(
  rules: RuleSnapshot[],
  key:
    | 'minPhotos'
    | 'maxAccuracyM'
    | 'maxDistanceM'
    | 'minRecipientAge'
    | 'mailWithinDays',
  choose: (a: number, b: number) => number
): Requirement<number> | null {
  let best: Requirement<number> | null = null;
  for (const rule of rules) {
    const value = rule[key];
    if (value == null) continue;
    if (!best || choose(value, best.value) !== best.value) {
      best = { value, rule };
    }
  }
  return best;
}

function union<Value>(
  rules: RuleSnapshot[],
  valuesOf: (rule: RuleSnapshot) => Value[],
  keyOf = (value: Value) => value
) {
  const requirements = new Map<Value, Requirement<Value>>();
  for (const rule of rules) {
    for (const value of valuesOf(rule)) {
      const key = keyOf(value);
      if (!requirements.has(key)) requirements.set(key, { value, rule });
    }
  }
  return [...requirements.values()];
}

/** Catalogue order, with a coordinator's own questions just before the notes. */
const fieldRank = ({ value }: Requirement<string>) =>
  isCatalogueField(value)
    ? CATALOGUE_FIELDS.indexOf(value)
    : CATALOGUE_FIELDS.indexOf('notes') - 0.5;

export const inFormOrder = (a: Requirement<string>, b: Requirement<string>) =>
  fieldRank(a) - fieldRank(b);

/**
 * Merges a job's rules (see `rulesInScope`) for one outcome. The defaults stand
 * only when no rule fits: they are not a floor.
 */
export function mergeRules(
  jobRules: readonly RuleSnapshot[],
  outcome: Outcome
): MergedRules {
  const rules = jobRules
    .filter((rule) => fits(rule.appliesTo, outcome))
    .sort(broadestFirst);
  const isService = outcome !== 'nonservice';
  const yesesOf = (rule: RuleSnapshot) => (isService && rule.mustBeYes) || [];
  // Serving the recipient in person needs no earlier visit.
  const needsDiligence = isService && outcome !== 'personal';
  return {
    fields: union(
      rules,
      (rule) => [...rule.requiredFields, ...yesesOf(rule)],
      fieldKey
    ).sort(inFormOrder),
    minPhotos: strictest(rules, 'minPhotos', Math.max) ?? DEFAULT_PHOTOS,
    maxAccuracyM:
      strictest(rules, 'maxAccuracyM', Math.min) ?? DEFAULT_ACCURACY,
    maxDistanceM: strictest(rules, 'maxDistanceM', Math.min),
    noServiceDays: union(rules, (rule) => rule.noServiceDays).sort(
      (a, b) => a.value - b.value
    ),
    minRecipientAge: strictest(rules, 'minRecipientAge', Math.max),
    diligence: union(rules, ({ diligence }) =>
      needsDiligence && diligence ? [diligence] : []
    ),
    mustBeYes: union(rules, yesesOf).sort(inFormOrder),
    mailWithinDays: isService
      ? strictest(rules, 'mailWithinDays', Math.min)
      : null,
    exceptions: EXCEPTION_KINDS.filter((kind) =>
      rules.some((rule) => rule.exceptions?.includes(kind))
    ),
  };
}
