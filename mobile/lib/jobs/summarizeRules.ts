import { t } from 'i18next';

import {
  type FormPlan,
  OUTCOMES,
  type Outcome,
  type Rule,
  planForm,
} from '@psf/core';

import {
  fieldLabel,
  lengthText,
  requirementSource,
} from '@/lib/attempts/wording';

import { weekdayName } from './jobText';

export interface RuleSummary {
  title: string;
  figures: { label: string; value: string }[];
  lines: string[];
  sources: string;
}

const SERVICE_MANNERS = OUTCOMES.filter((outcome) => outcome !== 'nonservice');

// A comma would make one place of "Harris County, Texas".
const SEPARATOR = ' · ';

function sourcesOf(needs: FormPlan, clientName?: string) {
  const names = [
    needs.minPhotos,
    needs.maxAccuracyM,
    needs.maxDistanceM,
    needs.minRecipientAge,
    ...needs.fields,
    ...needs.noServiceDays,
  ]
    .filter((requirement) => requirement !== null)
    .map((requirement) => requirementSource(requirement, clientName));
  return [...new Set(names)].join(SEPARATOR);
}

function describe(
  needs: FormPlan,
  clientName?: string
): Omit<RuleSummary, 'title'> {
  const fields = needs.fields
    .map(({ value }) => fieldLabel(value))
    .join(SEPARATOR);
  const days = needs.noServiceDays.map(({ value }) => weekdayName(value));
  return {
    figures: [
      {
        label: t('jobs.rules.photos'),
        value: t('jobs.rules.atLeast', { count: needs.minPhotos.value }),
      },
      {
        label: t('jobs.rules.accuracy'),
        value: lengthText(needs.maxAccuracyM.value),
      },
      {
        label: t('jobs.rules.distance'),
        value: needs.maxDistanceM
          ? t('jobs.rules.upTo', {
              distance: lengthText(needs.maxDistanceM.value),
            })
          : t('jobs.rules.anyDistance'),
      },
    ],
    lines: [
      fields && t('jobs.rules.fields', { fields }),
      days.length > 0 && t('jobs.rules.days', { days: days.join(', ') }),
      needs.minRecipientAge &&
        t('jobs.rules.age', { age: needs.minRecipientAge.value }),
    ].flatMap((line) => line || []),
    sources: t('jobs.rules.sources', { sources: sourcesOf(needs, clientName) }),
  };
}

/**
 * What a job's rules ask for service and for non-service. Manners of service
 * are told apart only where their rules differ.
 */
export function summarizeRules(
  jobRules: readonly Rule[],
  clientName?: string
): RuleSummary[] {
  const outlineFor = (outcome: Outcome) =>
    describe(planForm(jobRules, outcome), clientName);

  const alike = new Map<string, [Outcome, ...Outcome[]]>();
  for (const manner of SERVICE_MANNERS) {
    const key = JSON.stringify(outlineFor(manner));
    const others = alike.get(key);
    alike.set(key, others ? [...others, manner] : [manner]);
  }
  return [...alike.values(), ['nonservice'] as const].map((outcomes) => ({
    title:
      outcomes.length === SERVICE_MANNERS.length
        ? t('jobs.rules.service')
        : outcomes.map((outcome) => t(`fields.outcome.${outcome}`)).join(' / '),
    ...outlineFor(outcomes[0]),
  }));
}

/** The requirement that forbids some manner of service on that weekday, if any. */
export const noServiceRequirementOn = (
  jobRules: readonly Rule[],
  weekday: number
) =>
  SERVICE_MANNERS.flatMap(
    (manner) => planForm(jobRules, manner).noServiceDays
  ).find(({ value }) => value === weekday);
