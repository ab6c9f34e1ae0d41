import { t } from 'i18next';

import {
  type AttemptAddress,
  type FormPlan,
  type Visit,
  distanceIfKnown,
} from '@psf/core';

import { recordedTime } from '@/lib/utils/timeText';

import { accuracyText, distanceText } from './wording';

const AT_THE_PIN_M = 100;

/** One choice of "Where and when did this attempt happen?". */
export const visitText = (
  { at, fix, photoIds }: Visit,
  address: AttemptAddress,
  { maxDistanceM, maxAccuracyM }: FormPlan
) => ({
  time: recordedTime(at, 'datetime', address.zoneOffsets),
  place: fix
    ? [
        distanceText(
          distanceIfKnown(fix, address),
          address.pinSource,
          maxDistanceM?.value
        ),
        accuracyText(fix.accuracyM, maxAccuracyM.value),
      ].join(', ')
    : t('fields.noPosition'),
  photos: t('attempts.whichVisit.photos', { count: photoIds.length }),
});

/** The only visit that was at an exact pin. An estimated pin proves nothing. */
export function recommendedVisit(
  visits: Visit[],
  addressAt: (visit: Visit) => AttemptAddress
) {
  function metresFromPin(visit: Visit) {
    const address = addressAt(visit);
    const isExact =
      address.pinSource === 'manual' || address.pinSource === 'point';
    return isExact && visit.fix ? distanceIfKnown(visit.fix, address) : null;
  }
  // A visit with no fix, or a poor one, may have been at the door too.
  const [visit, ...others] = visits.filter(
    (it) => (metresFromPin(it) ?? 0) <= AT_THE_PIN_M + (it.fix?.accuracyM ?? 0)
  );
  const isAtPin = visit && (metresFromPin(visit) ?? Infinity) <= AT_THE_PIN_M;
  return isAtPin && others.length === 0 ? visit : undefined;
}
