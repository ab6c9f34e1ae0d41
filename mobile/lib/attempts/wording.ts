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
  isKnownFlag,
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

/** An exception is named as its flag is. An unknown one is shown by its name. */
export const flagLabel = (flag: string): string =>
  isKnownFlag(flag) ? t(`fields.flag.${flag}`) : flag;

/** Empty when none is allowed. */
export const allowedExceptionsText = (kinds: readonly string[] = []): string =>
  kinds.length > 0
    ? t('rules.summary.exceptions', { kinds: kinds.map(flagLabel).join(' · ') })
    : '';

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

/** "Required: office rule for Texas". Only a business needs a field by no rule. */
export const requiredFieldHint = (
  field: Requirement<string>,
  clientName?: string
): string =>
  field.rule
    ? t('attempts.requiredBy', { source: requirementSource(field, clientName) })
    : t('attempts.requiredForBusiness');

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

/** "200 m", or "1.25 km". A limit is never rounded. */
export const exactLengthText = (metres: number): string =>
  metres < 1000
    ? t('fields.distance.meters', { amount: metres })
    : t('fields.distance.kilometers', { amount: metres / 1000 });

/**
 * "48 m", or "1.2 km". Where that rounding would carry a length across its
 * limit, which is in whole metres, it is rounded up to the metre instead.
 */
export function lengthText(metres: number, limitM = Infinity): string {
  const whole = Math.round(metres);
  const rounded = whole < 1000 ? whole : Math.round(whole / 100) * 100;
  const isPast = (length: number) => length > limitM;
  return exactLengthText(
    isPast(rounded) === isPast(metres) ? rounded : Math.ceil(metres)
  );
}

/** "±8 m". A part of a metre counts as a whole one. */
export const accuracyText = (metres: number, limitM?: number): string =>
  `±${lengthText(Math.ceil(metres), limitM)}`;

/** "48 m from the address". A ZIP center is never called the address. */
export function distanceText(
  metres: number | null,
  pinSource?: PinSource | null,
  limitM?: number
): string {
  if (pinSource === null) return t('fields.noPin');
  if (metres === null) return t('fields.noPosition');
  const origin = pinSource === 'zip' ? 'fromZipCenter' : 'fromAddress';
  return t(`fields.distance.${origin}`, {
    distance: lengthText(metres, limitM),
  });
}
