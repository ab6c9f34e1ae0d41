// A whole rule in prose, for the coordinator to check before saving it.
import { t } from 'i18next';

import type { RuleInput } from '@psf/core';

import { exactLengthText, fieldLabel, flagLabel } from '@/lib/attempts/wording';
import {
  diligenceLine,
  mailingClause,
  mustBeYesClause,
  quotedList,
} from '@/lib/jobs/ruleClauses';
import { listText } from '@/lib/utils/diligenceText';
import { weekdayName } from '@/lib/utils/timeText';

import { rulePlace } from './ruleText';

const filled = (parts: unknown[]) =>
  parts.filter((part): part is string => typeof part === 'string' && !!part);

function dutiesOf(rule: RuleInput) {
  const { minPhotos, maxAccuracyM, maxDistanceM, mustBeYes } = rule;
  const fields = rule.requiredFields.filter((it) => !mustBeYes?.includes(it));
  const duties = filled([
    minPhotos > 0 && t('rules.sentence.photos', { count: minPhotos }),
    maxAccuracyM > 0
      ? t('rules.sentence.accuracy', { length: exactLengthText(maxAccuracyM) })
      : t('rules.sentence.fix'),
    maxDistanceM &&
      t('rules.sentence.distance', { length: exactLengthText(maxDistanceM) }),
    fields.length > 0 &&
      t('rules.sentence.fields', {
        fields: quotedList(fields.map(fieldLabel)),
      }),
  ]);
  const afterService = filled([
    mustBeYesClause(mustBeYes),
    Number.isFinite(rule.mailWithinDays) && mailingClause(rule.mailWithinDays),
  ]);
  // A non-service never needs these two, though the rule covers it.
  return rule.appliesTo === 'any'
    ? { duties, forServiceOnly: afterService }
    : { duties: [...duties, ...afterService], forServiceOnly: [] };
}

/** A number that could not be read is NaN, and is left out. */
export function ruleSentence(rule: RuleInput, clientName?: string) {
  const { minRecipientAge: age, noServiceDays = [], exceptions = [] } = rule;
  const { duties, forServiceOnly } = dutiesOf(rule);
  const scope = filled([
    t(`rules.sentence.at.${rule.appliesTo}`),
    rule.state && t('rules.sentence.place', { place: rulePlace(rule) }),
    clientName && t('rules.sentence.client', { client: clientName }),
  ]).join(' ');
  return filled([
    t('rules.sentence.main', { scope, duties: listText(duties, 'and') }),
    forServiceOnly.length > 0 &&
      t('rules.sentence.forService', {
        duties: listText(forServiceOnly, 'and'),
      }),
    diligenceLine(rule),
    age && t('jobs.rules.age', { age }),
    noServiceDays.length > 0 &&
      t('rules.summary.days', {
        days: listText(noServiceDays.map(weekdayName), 'or'),
      }),
    exceptions.length > 0 &&
      t('rules.sentence.exceptions', {
        kinds: quotedList(exceptions.map(flagLabel)),
      }),
  ])
    .map((text) => t('rules.sentence.ended', { text }))
    .join(' ');
}
