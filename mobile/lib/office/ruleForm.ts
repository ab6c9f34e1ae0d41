import { t } from 'i18next';

import {
  CATALOGUE_FIELDS,
  type CatalogueField,
  type Rule,
  type RuleInput,
  type RuleTarget,
  distinctFields,
  isCatalogueField,
  mergeRules,
  questionKey,
  ruleInputSchema,
  specOf,
} from '@psf/core';

import { fieldLabel } from '@/lib/attempts/wording';

import { resolverFor } from './forms';
import { METERS, PHOTOS, YEARS, parseLines, parseNumber } from './parseText';

export interface RuleValues {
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
}

// A rule replaces the defaults, so a new one starts from them.
const DEFAULTS = mergeRules([], 'personal');

export function ruleValuesOf(rule?: Rule): RuleValues {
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

/** A minimum age is only ever checked for a substitute. */
export const coversSubstitute = (target: RuleTarget) =>
  target === 'any' || target === 'service' || target === 'substitute';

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

const numbersOf = (values: RuleValues) => ({
  minPhotos: parseNumber(values.minPhotos, PHOTOS),
  maxAccuracyM: parseNumber(values.maxAccuracyM, METERS),
  maxDistanceM: parseNumber(values.maxDistanceM, METERS),
  minRecipientAge: coversSubstitute(values.appliesTo)
    ? parseNumber(values.minRecipientAge, YEARS)
    : null,
});

/** A question that repeats a catalogue field would have it asked twice. */
const asField = (question: string) =>
  CATALOGUE_FIELDS.find(
    (field) => questionKey(fieldLabel(field)) === questionKey(question)
  ) ?? question;

export function toRuleInput(values: RuleValues): RuleInput {
  const numbers = numbersOf(values);
  return {
    state: values.state,
    county: values.county || null,
    clientId: values.clientId || null,
    appliesTo: values.appliesTo,
    requiredFields: distinctFields([
      ...values.fields,
      ...parseLines(values.questions).map(asField),
    ]),
    noServiceDays: values.noServiceDays,
    exceptions: values.exceptions,
    ...numbers,
    minPhotos: numbers.minPhotos ?? NaN,
    maxAccuracyM: numbers.maxAccuracyM ?? NaN,
  };
}

export const ruleResolver = resolverFor<RuleValues>(
  // A kind of exception that only a newer backend knows is sent back to it.
  ruleInputSchema.omit(['exceptions']),
  toRuleInput,
  (values) =>
    Object.fromEntries(
      Object.entries(numbersOf(values))
        .filter(([, number]) => Number.isNaN(number))
        .map(([field]) => [
          field,
          t(field.endsWith('M') ? 'rules.notMeters' : 'rules.notWhole'),
        ])
    )
);
