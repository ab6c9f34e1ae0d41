import { t } from 'i18next';

import {
  type FormPlan,
  type Job,
  OUTCOMES,
  type Outcome,
  type Rule,
  planForm,
} from '@psf/core';

import {
  allowedExceptionsText,
  exactLengthText,
  fieldLabel,
  ruleScope,
} from '@/lib/attempts/wording';
import { weekdayName } from '@/lib/utils/timeText';

import {
  capitalize,
  diligenceLine,
  mailingClause,
  mustBeYesClause,
} from './ruleClauses';

export interface RuleSummary {
  title: string;
  figures: { label: string; value: string }[];
  lines: string[];
  sources: string;
}

const SERVICE_MANNERS = OUTCOMES.filter((outcome) => outcome !== 'nonservice');

// Not a comma, because two sources would then read as "Harris County, Texas".
const SEPARATOR = ' · ';

function sourcesOf(plan: FormPlan, clientName?: string) {
  const names = [
    plan.minPhotos,
    plan.maxAccuracyM,
    plan.maxDistanceM,
    plan.minRecipientAge,
    ...plan.fields,
    ...plan.noServiceDays,
    ...plan.diligence,
    ...plan.mustBeYes,
    plan.mailWithinDays,
  ]
    .flatMap((requirement) => requirement?.rule ?? [])
    .map((rule) => ruleScope(rule, clientName));
  return names.length > 0
    ? t('jobs.rules.sources', { scopes: [...new Set(names)].join(SEPARATOR) })
    : t('jobs.rules.defaults');
}

function describe(
  plan: FormPlan,
  clientName?: string
): Omit<RuleSummary, 'title'> {
  const yeses = plan.mustBeYes.map(({ value }) => value);
  const visits = plan.diligence.flatMap(({ rule }) =>
    rule ? diligenceLine(rule) : []
  );
  const fields = plan.fields
    .filter(({ value }) => !yeses.includes(value))
    .map(({ value }) => fieldLabel(value))
    .join(SEPARATOR);
  const days = plan.noServiceDays.map(({ value }) => weekdayName(value));
  return {
    figures: [
      {
        label: t('jobs.rules.photos'),
        value: t('jobs.rules.atLeast', { count: plan.minPhotos.value }),
      },
      {
        label: t('jobs.rules.accuracy'),
        value: exactLengthText(plan.maxAccuracyM.value),
      },
      {
        label: t('jobs.rules.distance'),
        value: plan.maxDistanceM
          ? t('jobs.rules.upTo', {
              distance: exactLengthText(plan.maxDistanceM.value),
            })
          : t('jobs.rules.anyDistance'),
      },
    ],
    lines: [
      fields && t('jobs.rules.fields', { fields }),
      capitalize(mustBeYesClause(yeses)),
      days.length > 0 && t('jobs.rules.days', { days: days.join(', ') }),
      plan.minRecipientAge &&
        t('jobs.rules.age', { age: plan.minRecipientAge.value }),
      ...new Set(visits),
      capitalize(mailingClause(plan.mailWithinDays?.value)),
      allowedExceptionsText(plan.exceptions),
    ].flatMap((line) => line || []),
    sources: sourcesOf(plan, clientName),
  };
}

/** A non-service's form never asks for earlier visits, but its job counts them. */
const diligenceToGiveUp = (jobRules: readonly Rule[]) =>
  jobRules.flatMap((rule) =>
    rule.appliesTo === 'nonservice' && rule.diligence
      ? { value: rule.diligence, rule }
      : []
  );

/**
 * What a job's rules ask for service and for non-service. Manners of service
 * are told apart only where their rules differ.
 */
export function summarizeRules(
  jobRules: readonly Rule[],
  {
    clientName,
    recipientKind,
  }: Partial<Pick<Job, 'clientName' | 'recipientKind'>> = {}
): RuleSummary[] {
  function summaryFor(outcome: Outcome) {
    const plan = planForm({ rules: jobRules, recipientKind }, outcome);
    const diligence =
      outcome === 'nonservice' ? diligenceToGiveUp(jobRules) : plan.diligence;
    return describe({ ...plan, diligence }, clientName);
  }

  const groups = new Map<string, [Outcome, ...Outcome[]]>();
  for (const manner of SERVICE_MANNERS) {
    const key = JSON.stringify(summaryFor(manner));
    const others = groups.get(key);
    groups.set(key, others ? [...others, manner] : [manner]);
  }
  return [...groups.values(), ['nonservice'] as const].map((outcomes) => ({
    title:
      outcomes.length === SERVICE_MANNERS.length
        ? t('jobs.rules.service')
        : outcomes.map((outcome) => t(`fields.outcome.${outcome}`)).join(' / '),
    ...summaryFor(outcomes[0]),
  }));
}

/** The requirement that forbids some manner of service on that weekday, if any. */
export const noServiceRequirementOn = (
  jobRules: readonly Rule[],
  weekday: number
) =>
  SERVICE_MANNERS.flatMap(
    (manner) => planForm({ rules: jobRules }, manner).noServiceDays
  ).find(({ value }) => value === weekday);
