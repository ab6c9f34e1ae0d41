import { t } from 'i18next';

import type { FormPlan, RuleWarning } from '@psf/core';

import { diligenceText, gapsText } from '@/lib/utils/diligenceText';
import { weekdayName } from '@/lib/utils/timeText';

import { NAME_FIELD } from './nameTyping';
import {
  distanceText,
  exactLengthText,
  fieldLabel,
  flagLabel,
  requirementSource,
} from './wording';

/** Beside the answer to a field or, with no field, beside the outcome. */
interface WarningPlace {
  field?: string;
}

/** A warning stands beside the choice that causes it. Null is above the notes. */
export function placeOf(warning: RuleWarning): WarningPlace | null {
  switch (warning.flag) {
    case 'noServiceDay':
    case 'diligenceShort':
      return {};
    case 'answeredNo':
      return { field: warning.limit.value };
    case 'nameDiffers':
      return { field: NAME_FIELD };
    default:
      return null;
  }
}

/** With no field, whether it stands beside the outcome. */
export function isBeside(warning: RuleWarning, field?: string) {
  const place = placeOf(warning);
  return place !== null && place.field === field;
}

export const isAboutDistance = ({ flag }: RuleWarning) =>
  flag === 'tooFar' || flag === 'approximatePin';

/** What the attempt does, and the rule that it breaks. */
export function warningText(warning: RuleWarning, clientName?: string) {
  if (warning.flag === 'nameDiffers') {
    return {
      title: t('attempts.warning.name'),
      detail: t('attempts.warning.nameDetail', { name: warning.recipientName }),
    };
  }
  const source = requirementSource(warning.limit, clientName);
  const byRule = t('attempts.warning.byRule', { source });
  switch (warning.flag) {
    case 'diligenceShort':
      return {
        title: flagLabel(warning.flag),
        detail: [
          diligenceText(warning.progress),
          gapsText(warning.limit.value),
          byRule,
        ]
          .filter(Boolean)
          .join(' '),
      };
    case 'answeredNo':
      return {
        title: t('attempts.warning.mustBeYes', {
          field: fieldLabel(warning.limit.value),
        }),
        detail: byRule,
      };
    case 'noServiceDay':
      return {
        title: t('attempts.warning.day', { day: weekdayName(warning.actual) }),
        detail: byRule,
      };
    case 'underAge':
      return {
        title: t('attempts.warning.age', { age: warning.actual }),
        detail: t('attempts.warning.ageRule', {
          source,
          age: warning.limit.value,
        }),
      };
    default: {
      const { flag, actual, limit } = warning;
      return {
        title: distanceText(
          actual,
          flag === 'tooFar' ? undefined : 'zip',
          limit.value
        ),
        detail: t(`attempts.warning.${flag}Rule`, {
          source,
          limit: exactLengthText(limit.value),
        }),
      };
    }
  }
}

/** The hint beside the notes. It names the warnings that are further up the form. */
export function explanationHint(warnings: RuleWarning[]) {
  const labels = new Set(
    warnings.filter(placeOf).map(({ flag }) => flagLabel(flag))
  );
  return labels.size > 0
    ? t('attempts.requiredToExplain', { warnings: [...labels].join(' · ') })
    : t('attempts.required');
}

export const mailingText = (
  days: NonNullable<FormPlan['mailWithinDays']>,
  clientName?: string
) => ({
  title: t('attempts.mailing.title', { count: days.value }),
  detail: t('attempts.mailing.detail', {
    source: requirementSource(days, clientName),
  }),
});
