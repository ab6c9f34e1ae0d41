// Each address has the rules of its own state and county, and its own today.
import { t } from 'i18next';

import { type Job, type Rule, weekdayOf } from '@psf/core';

import { rulesForVisit, rulesKeyAt } from '@/lib/attempts/doorAddress';
import { requirementSource } from '@/lib/attempts/wording';
import { listText } from '@/lib/utils/diligenceText';
import { weekdayName } from '@/lib/utils/timeText';

import type { JobPlace } from './jobPlaces';
import { noServiceRequirementOn } from './summarizeRules';

type Group = [JobPlace, ...JobPlace[]];

function groupPlaces(
  places: JobPlace[],
  keyOf: (place: JobPlace, index: number) => string
) {
  const groups = new Map<string, Group>();
  places.forEach((place, index) => {
    const key = keyOf(place, index);
    const others = groups.get(key);
    groups.set(key, others ? [...others, place] : [place]);
  });
  return groups;
}

/** "12 Elm St and 9 Oak Ave". */
export const placeNames = (places: JobPlace[]) =>
  listText(
    places.map(({ address }) => address.addressLine),
    'and'
  );

/** Addresses that the same rules fit share a group. */
export const groupByRules = (
  job: Job,
  rules: readonly Rule[],
  places: JobPlace[]
) => [
  ...groupPlaces(places, ({ address }) =>
    rulesKeyAt(rules, job, address)
  ).values(),
];

/** `todays` has the calendar day at each place. Null if service is allowed at each. */
export function noServiceWarning(
  job: Job,
  rules: readonly Rule[],
  places: JobPlace[],
  todays: readonly string[]
) {
  const bans = groupPlaces(places, ({ address }, index) => {
    const weekday = weekdayOf(todays[index] ?? '');
    const ban = noServiceRequirementOn(
      rulesForVisit(rules, job, address),
      weekday
    );
    if (!ban) return '';
    return t('jobs.detail.noServiceTodayDetail', {
      day: weekdayName(ban.value),
      source: requirementSource(ban, job.clientName),
    });
  });
  bans.delete('');
  const count = [...bans.values()].flat().length;
  if (count === 0) return null;
  const lines = [...bans].map(([why, group]) =>
    group.length === places.length ? why : `${placeNames(group)}: ${why}`
  );
  return {
    title:
      count === places.length
        ? t('jobs.detail.noServiceToday')
        : t('jobs.detail.noServiceTodayAt', { count }),
    detail: lines.join('\n'),
  };
}
