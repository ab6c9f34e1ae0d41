import { t } from 'i18next';

import {
  type Choice,
  type Detail,
  type NonServiceReason,
  type Outcome,
  type PinSource,
  type Requirement,
  type RuleSnapshot,
  choicesOf,
  isCatalogueField,
  stateName,
} from '@psf/core';

/** A coordinator's own question is shown as typed, never looked up as a key. */
export const fieldLabel = (field: string): string =>
  isCatalogueField(field) ? t(`fields.label.${field}`) : field;

export const choiceLabel = (choice: Choice): string =>
  t(`fields.choice.${choice}`);

/** An answer as people read it. Typed text comes back untouched. */
export function answerText({ field, value }: Detail): string {
  const choice = choicesOf(field).find((offered) => offered === value);
  return choice ? choiceLabel(choice) : value;
}

/** The client or the place that the office wrote a rule for. */
export function ruleScope(rule: RuleSnapshot, clientName?: string): string {
  if (rule.clientId !== null) return clientName ?? t('fields.source.client');
  return rule.county ?? stateName(rule.state);
}

/** "office rule for Texas". A place's name alone would read as its law. */
export const requirementSource = (
  { rule }: Pick<Requirement<unknown>, 'rule'>,
  clientName?: string
): string =>
  rule
    ? t('fields.source.office', { scope: ruleScope(rule, clientName) })
    : t('fields.source.default');

/** "Posted", or "Non-service: No answer". */
export function outcomeText(attempt: {
  outcome: Outcome;
  nonServiceReason?: NonServiceReason | null;
}): string {
  const outcome = t(`fields.outcome.${attempt.outcome}`);
  if (attempt.outcome !== 'nonservice' || !attempt.nonServiceReason) {
    return outcome;
  }
  return t('fields.outcomeWithReason', {
    outcome,
    reason: t(`fields.reason.${attempt.nonServiceReason}`),
  });
}

/** "48 m", or "1.2 km". */
export function lengthText(metres: number): string {
  const whole = Math.round(metres);
  return whole < 1000
    ? t('fields.distance.meters', { amount: whole })
    : t('fields.distance.kilometers', { amount: Math.round(whole / 100) / 10 });
}

/** "±8 m". Rounded up, so that a fix past its limit never reads as within it. */
export const accuracyText = (metres: number): string =>
  `±${lengthText(Math.ceil(metres))}`;

/** "48 m from the address". A ZIP center is never called the address. */
export function distanceText(
  metres: number | null,
  pinSource?: PinSource
): string {
  if (metres === null) return t('fields.noPosition');
  const origin = pinSource === 'zip' ? 'fromZipCenter' : 'fromAddress';
  return t(`fields.distance.${origin}`, { distance: lengthText(metres) });
}
