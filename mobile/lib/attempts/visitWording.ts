import { t } from 'i18next';

import {
  type Basis,
  type FormPlan,
  type Visit,
  distanceBetween,
} from '@psf/core';

import { recordedTime } from '@/lib/utils/timeText';

import { accuracyText, distanceText } from './wording';

const AT_THE_PIN_M = 100;

/** One choice of "Where and when did this attempt happen?". */
export const visitText = (
  { at, fix, photoIds }: Visit,
  basis: Basis,
  { maxDistanceM, maxAccuracyM }: FormPlan
) => ({
  time: recordedTime(at, 'datetime', basis.zoneOffsets),
  place: fix
    ? [
        distanceText(
          distanceBetween(fix, basis),
          basis.pinSource,
          maxDistanceM?.value
        ),
        accuracyText(fix.accuracyM, maxAccuracyM.value),
      ].join(', ')
    : t('fields.noPosition'),
  photos: t('attempts.whichVisit.photos', { count: photoIds.length }),
});

/** The only visit that was at an exact pin. An estimated pin proves nothing. */
export function recommendedVisit(visits: Visit[], basis: Basis) {
  const isExact = basis.pinSource === 'manual' || basis.pinSource === 'point';
  // A visit with no fix, or a poor one, may have been at the door too.
  const [visit, ...others] = visits.filter(
    ({ fix }) =>
      !fix || distanceBetween(fix, basis) <= AT_THE_PIN_M + fix.accuracyM
  );
  const isAtPin =
    visit?.fix && distanceBetween(visit.fix, basis) <= AT_THE_PIN_M;
  return isExact && isAtPin && others.length === 0 ? visit : undefined;
}
