import { t } from 'i18next';

import {
  CATALOGUE_FIELDS,
  type CatalogueField,
  type Rule,
  type RuleInput,
  type RuleTarget,
  isCatalogueField,
  mergeRules,
  ruleInputSchema,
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
  };
}

/** Where each group begins in the catalogue, whose order they keep. */
const GROUP_STARTS = [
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
    (field) => fieldLabel(field).toLowerCase() === question.toLowerCase()
  ) ?? question;

export function toRuleInput(values: RuleValues): RuleInput {
  const numbers = numbersOf(values);
  return {
    state: values.state,
    county: values.county || null,
    clientId: values.clientId || null,
    appliesTo: values.appliesTo,
    requiredFields: [
      ...new Set([
        ...values.fields,
        ...parseLines(values.questions).map(asField),
      ]),
    ],
    noServiceDays: values.noServiceDays,
    ...numbers,
    minPhotos: numbers.minPhotos ?? NaN,
    maxAccuracyM: numbers.maxAccuracyM ?? NaN,
  };
}

export const ruleResolver = resolverFor<RuleValues>(
  ruleInputSchema,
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
