// The parts of a rule that only some outcomes can use. The editor hides such a
// part, but never drops what it holds: the coordinator removes it, or cannot save.
import { t } from 'i18next';

import { type RuleTarget, findUnusableParts } from '@psf/core';

import { diligenceValuesOf, hasDiligence } from './ruleDiligence';
import type { RuleValues } from './ruleForm';

/** The form's fields for each part, as they are when it is not set. */
export const EMPTY_PARTS = {
  mustBeYes: { mustBeYes: [] },
  minRecipientAge: { minRecipientAge: '' },
  diligence: diligenceValuesOf(),
  mailWithinDays: { mailWithinDays: '' },
} satisfies Record<string, Partial<RuleValues>>;

export type RulePart = keyof typeof EMPTY_PARTS;
const PARTS = Object.keys(EMPTY_PARTS) as RulePart[];

/** A minimum age is only ever checked for a substitute. */
const coversSubstitute = (target: RuleTarget) =>
  target === 'any' || target === 'service' || target === 'substitute';

/** Undefined if a rule for this outcome can use the part. */
function whyUnusable(part: RulePart, appliesTo: RuleTarget) {
  if (part === 'minRecipientAge') {
    return coversSubstitute(appliesTo) ? undefined : t('rules.unusable.age');
  }
  return findUnusableParts({
    appliesTo,
    diligence: { visits: 1 },
    mustBeYes: ['livesHere'],
    mailWithinDays: 0,
  })[part];
}

export const canUse = (part: RulePart, appliesTo: RuleTarget) =>
  whyUnusable(part, appliesTo) === undefined;

function isSet(part: RulePart, values: RuleValues) {
  if (part === 'diligence') return hasDiligence(values);
  if (part === 'mustBeYes') return values.mustBeYes.length > 0;
  return values[part].trim() !== '';
}

/** The parts that are set, but that the chosen outcome cannot use. */
export const strandedParts = (values: RuleValues) =>
  PARTS.flatMap((part) => {
    const reason = whyUnusable(part, values.appliesTo);
    return reason && isSet(part, values) ? { part, reason } : [];
  });

export const withoutStrandedParts = (values: RuleValues): RuleValues =>
  Object.assign(
    { ...values },
    ...strandedParts(values).map(({ part }) => EMPTY_PARTS[part])
  );
