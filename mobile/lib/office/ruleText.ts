import { t } from 'i18next';

import {
  RULE_TARGETS,
  type Rule,
  type RuleInput,
  distinctFields,
  stateName,
} from '@psf/core';

import { allowedExceptionsText, fieldLabel } from '@/lib/attempts/wording';
import {
  capitalize,
  diligenceLine,
  mailingClause,
  mustBeYesClause,
} from '@/lib/jobs/ruleClauses';
import { weekdayName } from '@/lib/utils/timeText';

/** "Harris County, Texas", or "Texas". */
export const rulePlace = ({
  state,
  county,
}: Pick<RuleInput, 'state' | 'county'>) =>
  county ? `${county}, ${stateName(state)}` : stateName(state);

/** Includes the outcome, because one place can have a rule for each. */
export const ruleTitle = (rule: RuleInput) =>
  `${rulePlace(rule)} · ${t(`rules.target.${rule.appliesTo}`)}`;

/** By state, and within it the broadest first. */
export const byPlace = (a: Rule, b: Rule) =>
  stateName(a.state).localeCompare(stateName(b.state)) ||
  (a.county ?? '').localeCompare(b.county ?? '') ||
  (a.clientId ?? '').localeCompare(b.clientId ?? '') ||
  RULE_TARGETS.indexOf(a.appliesTo) - RULE_TARGETS.indexOf(b.appliesTo) ||
  a.id.localeCompare(b.id);

/** What a rule asks for, in a few short lines. */
export function ruleLines(rule: RuleInput): string[] {
  const { maxDistanceM, minRecipientAge, noServiceDays = [] } = rule;
  const days = noServiceDays.map(weekdayName).join(', ');
  const fields = distinctFields(rule.requiredFields).map(fieldLabel).join(', ');
  return [
    [
      t('rules.summary.photos', { count: rule.minPhotos }),
      t('rules.summary.accuracy', { meters: rule.maxAccuracyM }),
      maxDistanceM && t('rules.summary.distance', { meters: maxDistanceM }),
    ],
    [fields && t('jobs.rules.fields', { fields })],
    [capitalize(mustBeYesClause(rule.mustBeYes))],
    [
      days && t('rules.summary.days', { days }),
      minRecipientAge && t('rules.summary.age', { age: minRecipientAge }),
    ],
    [diligenceLine(rule)],
    [capitalize(mailingClause(rule.mailWithinDays))],
    [allowedExceptionsText(rule.exceptions)],
  ]
    .map((parts) => parts.filter(Boolean).join(' · '))
    .filter(Boolean);
}
