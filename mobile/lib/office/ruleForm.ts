import {
  CATALOGUE_FIELDS,
  type CatalogueField,
  type RuleInput,
  type RuleTarget,
  distinctFields,
  isCatalogueField,
  mergeRules,
  questionKey,
  specOf,
} from '@psf/core';

import { fieldLabel } from '@/lib/attempts/wording';

import { METERS, PHOTOS, YEARS, parseLines, parseNumber } from './parseText';
import {
  type DiligenceValues,
  diligenceValuesOf,
  toDiligence,
} from './ruleDiligence';

export interface RuleValues extends DiligenceValues {
  state: string;
  /** Blank for every county; likewise the client. */
  county: string;
  clientId: string;
  appliesTo: RuleTarget;
  minPhotos: string;
  maxAccuracyM: string;
  maxDistanceM: string;
  fields: CatalogueField[];
  /** The coordinator's own, one on each line. */
  questions: string;
  noServiceDays: number[];
  minRecipientAge: string;
  exceptions: string[];
  mustBeYes: string[];
  mailWithinDays: string;
  source: string;
}

// A rule replaces the defaults, so a new one starts from them.
const DEFAULTS = mergeRules([], 'personal');

export function ruleValuesOf(rule?: RuleInput): RuleValues {
  const required = rule?.requiredFields ?? [];
  return {
    state: rule?.state ?? '',
    county: rule?.county ?? '',
    clientId: rule?.clientId ?? '',
    appliesTo: rule?.appliesTo ?? 'any',
    minPhotos: String(rule?.minPhotos ?? DEFAULTS.minPhotos.value),
    maxAccuracyM: String(rule?.maxAccuracyM ?? DEFAULTS.maxAccuracyM.value),
    maxDistanceM: String(rule?.maxDistanceM ?? ''),
    fields: CATALOGUE_FIELDS.filter((field) => required.includes(field)),
    questions: required.filter((field) => !isCatalogueField(field)).join('\n'),
    noServiceDays: [...new Set(rule?.noServiceDays)].sort(),
    minRecipientAge: String(rule?.minRecipientAge ?? ''),
    exceptions: rule?.exceptions ?? [],
    ...diligenceValuesOf(rule?.diligence),
    mustBeYes: rule?.mustBeYes ?? [],
    mailWithinDays: String(rule?.mailWithinDays ?? ''),
    source: rule?.source ?? '',
  };
}

/** Where each group begins in the catalogue, whose order they keep. */
const GROUP_STARTS = [
  ['nonService', 'nonServiceCause'],
  ['person', 'personServed'],
  ['appearance', 'description'],
  ['posting', 'postedWhere'],
  ['other', 'spokeWith'],
] as const;

export const FIELD_GROUPS = GROUP_STARTS.map(([name, first], index) => {
  const next = GROUP_STARTS[index + 1]?.[1];
  const fields = CATALOGUE_FIELDS.slice(
    CATALOGUE_FIELDS.indexOf(first),
    next && CATALOGUE_FIELDS.indexOf(next)
  );
  return { name, fields };
});

/**
 * The required fields that would be asked where they have no true answer: those
 * about a service at a non-service, and the other way round.
 */
export function unanswerableFields(
  fields: CatalogueField[],
  target: RuleTarget
) {
  const offeredOnlyFor = (isService: boolean) =>
    fields.filter((field) =>
      specOf(field).offeredFor.every(
        (outcome) => (outcome !== 'nonservice') === isService
      )
    );
  const coversNonService = target === 'any' || target === 'nonservice';
  return {
    atNonService: coversNonService ? offeredOnlyFor(true) : [],
    atService: target === 'nonservice' ? [] : offeredOnlyFor(false),
  };
}

const DAYS = [
  [/^days?$/, 1],
  [/^weeks?$/, 7],
] as const;

/** Null where blank, and NaN where unreadable. */
export const numbersOf = (values: RuleValues) => ({
  minPhotos: parseNumber(values.minPhotos, PHOTOS),
  maxAccuracyM: parseNumber(values.maxAccuracyM, METERS),
  maxDistanceM: parseNumber(values.maxDistanceM, METERS),
  minRecipientAge: parseNumber(values.minRecipientAge, YEARS),
  mailWithinDays: parseNumber(values.mailWithinDays, DAYS),
});

/** A question that repeats a catalogue field would have it asked twice. */
const asField = (question: string) =>
  CATALOGUE_FIELDS.find(
    (field) => questionKey(fieldLabel(field)) === questionKey(question)
  ) ?? question;

export function toRuleInput(values: RuleValues, stored?: RuleInput): RuleInput {
  const numbers = numbersOf(values);
  return {
    state: values.state,
    county: values.county || null,
    clientId: values.clientId || null,
    appliesTo: values.appliesTo,
    requiredFields: distinctFields([
      ...values.fields,
      ...parseLines(values.questions, stored?.requiredFields).map(asField),
    ]),
    noServiceDays: values.noServiceDays,
    exceptions: values.exceptions,
    diligence: toDiligence(values),
    mustBeYes: values.mustBeYes,
    source: values.source.trim().replace(/\s+/g, ' '),
    ...numbers,
    minPhotos: numbers.minPhotos ?? NaN,
    maxAccuracyM: numbers.maxAccuracyM ?? NaN,
  };
}
