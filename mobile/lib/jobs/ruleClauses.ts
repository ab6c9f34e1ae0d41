// Words for a rule's parts, which the editor, the rule list and a job all use.
import { t } from 'i18next';

import {
  type Diligence,
  type RuleTarget,
  type VisitWindow,
  requiredVisits,
} from '@psf/core';

import { fieldLabel } from '@/lib/attempts/wording';
import { listText, windowText } from '@/lib/utils/diligenceText';

/** Makes a line of a clause. */
export const capitalize = (clause: string) =>
  clause.charAt(0).toUpperCase() + clause.slice(1);

/** "a morning and an evening (2 times)". */
function windowsText(windows: VisitWindow[]) {
  const texts = windows.map(windowText);
  return listText(
    [...new Set(texts)].map((window) => {
      const count = texts.filter((text) => text === window).length;
      return t('rules.clause.window', { window, count });
    }),
    'and'
  );
}

/** "3 visits, on 3 different days, including an evening". Empty if it asks for none. */
export function visitsText(diligence: Diligence) {
  const { days, hoursApart, clockHoursApart, atHome, windows } = diligence;
  const count = requiredVisits(diligence);
  if (count === 0) return '';
  const isSeveral = count > 1;
  return [
    t('rules.clause.visits', { count }),
    days && days > 1 && t('rules.clause.days', { days }),
    isSeveral &&
      hoursApart &&
      t('rules.clause.hoursApart', { count: hoursApart }),
    isSeveral &&
      clockHoursApart &&
      t('rules.clause.clockHoursApart', { count: clockHoursApart }),
    atHome &&
      t(isSeveral ? 'rules.clause.someAtHome' : 'rules.clause.atHome', {
        atHome,
      }),
    windows?.length &&
      t('rules.clause.including', { windows: windowsText(windows) }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** "Before a substitute: 3 visits". Empty if the rule asks for none. */
export function diligenceLine({
  appliesTo,
  diligence,
}: {
  appliesTo: RuleTarget;
  diligence?: Diligence | null;
}) {
  const visits = visitsText(diligence ?? {});
  if (!visits || appliesTo === 'personal') return '';
  const step = appliesTo === 'any' ? 'service' : appliesTo;
  return t(`rules.clause.before.${step}`, { visits });
}

export const quotedList = (texts: readonly string[]) =>
  listText(
    texts.map((text) => t('rules.clause.quoted', { text })),
    'and'
  );

/** Empty for no fields. */
export const mustBeYesClause = (fields: readonly string[] = []) =>
  fields.length > 0
    ? t('rules.clause.mustBeYes', {
        count: fields.length,
        fields: quotedList(fields.map(fieldLabel)),
      })
    : '';

/** Empty if no copy is to be mailed. */
export const mailingClause = (days?: number | null) =>
  days == null ? '' : t('rules.clause.mail', { count: days });

export const sourceLine = (source?: string | null) =>
  source ? t('rules.clause.source', { source }) : '';
