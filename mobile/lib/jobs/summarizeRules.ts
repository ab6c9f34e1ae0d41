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
  mailingClause,
  mustBeYesClause,
  visitsText,
} from './ruleClauses';

/** What these outcomes ask for, and no other does. */
export interface RuleGroup {
  outcomes: Outcome[];
  title: string;
  figures: { label: string; value: string }[];
  lines: string[];
}

const FIGURES = ['photos', 'accuracy', 'distance'] as const;

/** One thing that the rules ask of an outcome. A `line` is already worded. */
interface RulePart {
  kind:
    (typeof FIGURES)[number] | 'field' | 'yes' | 'day' | 'line' | 'exception';
  value: string;
}

const SERVICE_MANNERS = OUTCOMES.filter((outcome) => outcome !== 'nonservice');

// Not a comma, because two sources would then read as "Harris County, Texas".
const SEPARATOR = ' · ';

function partsOf(plan: FormPlan, outcome: Outcome): RulePart[] {
  const { maxDistanceM, minRecipientAge } = plan;
  const yeses = plan.mustBeYes.map(({ value }) => value);
  const visitsLines = plan.diligence.map(({ value }) => {
    const visits = visitsText(value);
    if (!visits) return '';
    return outcome === 'nonservice'
      ? t('rules.clause.before.nonservice', { visits })
      : t('jobs.rules.after', { visits });
  });
  const values: Record<RulePart['kind'], readonly string[]> = {
    photos: [t('jobs.rules.atLeast', { count: plan.minPhotos.value })],
    accuracy: [exactLengthText(plan.maxAccuracyM.value)],
    distance: [
      maxDistanceM
        ? t('jobs.rules.upTo', {
            distance: exactLengthText(maxDistanceM.value),
          })
        : t('jobs.rules.anyDistance'),
    ],
    field: plan.fields
      .map(({ value }) => value)
      .filter((it) => !yeses.includes(it)),
    yes: yeses,
    day: plan.noServiceDays.map(({ value }) => weekdayName(value)),
    line: [
      minRecipientAge
        ? t('jobs.rules.age', { age: minRecipientAge.value })
        : '',
      ...visitsLines,
      capitalize(mailingClause(plan.mailWithinDays?.value)),
    ].filter(Boolean),
    exception: plan.exceptions,
  };
  return (Object.keys(values) as RulePart['kind'][]).flatMap((kind) =>
    [...new Set(values[kind])].map((value) => ({ kind, value }))
  );
}

function titleOf(outcomes: readonly Outcome[]) {
  if (outcomes.length === OUTCOMES.length) return t('jobs.rules.everyOutcome');
  return outcomes.join() === SERVICE_MANNERS.join()
    ? t('jobs.rules.service')
    : outcomes.map((outcome) => t(`fields.outcome.${outcome}`)).join(' / ');
}

function describe(outcomes: Outcome[], parts: RulePart[]): RuleGroup {
  const valuesOf = (kind: RulePart['kind']) =>
    parts.filter((it) => it.kind === kind).map(({ value }) => value);
  const fields = valuesOf('field').map(fieldLabel).join(SEPARATOR);
  const days = valuesOf('day').join(', ');
  return {
    outcomes,
    title: titleOf(outcomes),
    figures: FIGURES.flatMap((kind) =>
      valuesOf(kind).map((value) => ({ label: t(`jobs.rules.${kind}`), value }))
    ),
    lines: [
      fields && t('jobs.rules.fields', { fields }),
      capitalize(mustBeYesClause(valuesOf('yes'))),
      days && t('jobs.rules.days', { days }),
      ...valuesOf('line'),
      allowedExceptionsText(valuesOf('exception')),
    ].filter(Boolean),
  };
}

interface OutcomePlan {
  outcome: Outcome;
  plan: FormPlan;
}

/** Each part once, under just the outcomes that have it. Widest first. */
function groupsOf(plans: OutcomePlan[]) {
  const byKey = new Map<string, RulePart & { outcomes: Outcome[] }>();
  for (const { outcome, plan } of plans) {
    for (const part of partsOf(plan, outcome)) {
      const key = `${part.kind} ${part.value}`;
      const outcomes = [...(byKey.get(key)?.outcomes ?? []), outcome];
      byKey.set(key, { ...part, outcomes });
    }
  }
  const all = [...byKey.values()];
  const sets = new Map(all.map(({ outcomes }) => [outcomes.join(), outcomes]));
  return [...sets]
    .map(([key, outcomes]) =>
      describe(
        outcomes,
        all.filter((it) => it.outcomes.join() === key)
      )
    )
    .sort((a, b) => b.outcomes.length - a.outcomes.length);
}

const rulesBehind = (plan: FormPlan) =>
  [
    plan.minPhotos,
    plan.maxAccuracyM,
    plan.maxDistanceM,
    plan.minRecipientAge,
    ...plan.fields,
    ...plan.noServiceDays,
    ...plan.diligence,
    ...plan.mustBeYes,
    plan.mailWithinDays,
  ].flatMap((requirement) => requirement?.rule ?? []);

function sourcesOf(plans: OutcomePlan[], clientName?: string) {
  const scopes = plans
    .flatMap(({ plan }) => rulesBehind(plan))
    .map((rule) => ruleScope(rule, clientName));
  if (scopes.length === 0) return [t('jobs.rules.defaults')];
  const unruled = plans
    .filter(({ plan }) => rulesBehind(plan).length === 0)
    .map(({ outcome }) => outcome);
  return [
    t('jobs.rules.sources', { scopes: [...new Set(scopes)].join(SEPARATOR) }),
    unruled.length > 0 &&
      t('jobs.rules.defaultsFor', { outcomes: titleOf(unruled) }),
  ].flatMap((line) => line || []);
}

/** A non-service's form never asks for earlier visits, but its job counts them. */
const diligenceToGiveUp = (jobRules: readonly Rule[]) =>
  jobRules.flatMap((rule) =>
    rule.appliesTo === 'nonservice' && rule.diligence
      ? { value: rule.diligence, rule }
      : []
  );

/** What a job's rules ask of every outcome, and then only what differs. */
export function summarizeRules(
  jobRules: readonly Rule[],
  {
    clientName,
    recipientKind,
  }: Partial<Pick<Job, 'clientName' | 'recipientKind'>> = {}
) {
  const plans = OUTCOMES.map((outcome) => {
    const plan = planForm({ rules: jobRules, recipientKind }, outcome);
    const diligence =
      outcome === 'nonservice' ? diligenceToGiveUp(jobRules) : plan.diligence;
    return { outcome, plan: { ...plan, diligence } };
  });
  return { groups: groupsOf(plans), sources: sourcesOf(plans, clientName) };
}

/** The requirement that forbids some manner of service on that weekday, if any. */
export const noServiceRequirementOn = (
  jobRules: readonly Rule[],
  weekday: number
) =>
  SERVICE_MANNERS.flatMap(
    (manner) => planForm({ rules: jobRules }, manner).noServiceDays
  ).find(({ value }) => value === weekday);
