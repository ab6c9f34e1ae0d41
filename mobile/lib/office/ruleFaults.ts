import { t } from 'i18next';

import { type RuleInput, ruleInputSchema } from '@psf/core';

import { isEqual, resolverFor } from './forms';
import { findDiligenceFaults } from './ruleDiligence';
import {
  type RuleValues,
  numbersOf,
  ruleValuesOf,
  toRuleInput,
} from './ruleForm';
import { strandedParts, withoutStrandedParts } from './ruleParts';

/** What keeps the form from being read as one rule, by the form's path. */
export function findTypingFaults(values: RuleValues): Record<string, string> {
  const shown = withoutStrandedParts(values);
  const numbers = Object.entries(numbersOf(shown))
    .filter(([, number]) => Number.isNaN(number))
    .map(([field]) => [
      field,
      t(field.endsWith('M') ? 'rules.notMeters' : 'rules.notWhole'),
    ]);
  return {
    ...(strandedParts(values).length > 0 && {
      appliesTo: t('rules.unusable.fault'),
    }),
    ...Object.fromEntries([...numbers, ...findDiligenceFaults(shown)]),
  };
}

export const ruleResolver = resolverFor<RuleValues>(
  // An exception or a field that only a newer backend knows is sent back to it.
  ruleInputSchema.omit(['exceptions', 'mustBeYes', 'diligence']),
  (values) => toRuleInput(withoutStrandedParts(values)),
  findTypingFaults
);

/**
 * Respells "6pm" or "2 weeks" as the stored rule will read. After a lost reply,
 * the difference would otherwise be taken for a colleague's change.
 */
export function respellRule(
  values: RuleValues,
  stored?: RuleInput
): Partial<RuleValues> {
  const input = toRuleInput(values, stored);
  const isComplete = !Number.isNaN(input.minPhotos + input.maxAccuracyM);
  const hasFaults = Object.keys(findTypingFaults(values)).length > 0;
  if (!isComplete || hasFaults) return {};
  return Object.fromEntries(
    Object.entries(ruleValuesOf(input)).filter(
      ([field, value]) => !isEqual(value, values[field as keyof RuleValues])
    )
  );
}
