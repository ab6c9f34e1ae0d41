import { t } from 'i18next';

import { stampWithOffset, zoneOf } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { recordedTime } from '@/lib/utils/timeText';

import { useAttemptContext, useAttemptState } from './AttemptContext';

/** Says so when the attempt's time or place is not what the phone suggests. */
export function PlaceAndTimeNotices() {
  const { controller } = useAttemptContext();
  const attemptedAt = useAttemptState(({ draft }) => draft.attemptedAt);
  const zone = useAttemptState(({ draft }) => draft.basis.zoneOffsets);
  const isClockBehind = useAttemptState((state) => state.isClockBehind);
  const hasOtherVisits = useAttemptState(
    ({ visits, isEdit }) => visits.length > 1 && !isEdit
  );
  const time = recordedTime(attemptedAt, 'datetime', zone);
  const isInOtherZone =
    zoneOf(attemptedAt) !== zoneOf(stampWithOffset(Date.parse(attemptedAt)));

  return (
    <>
      {isClockBehind && (
        <Banner
          title={t('attempts.clockBehind')}
          detail={t('attempts.clockBehindDetail', {
            time: recordedTime(attemptedAt, 'datetime', zone),
          })}
        />
      )}
      {isInOtherZone && (
        <Banner
          title={t('attempts.otherZone')}
          detail={t('attempts.otherZoneDetail', { time })}
        />
      )}
      {hasOtherVisits && (
        <Banner
          title={t('attempts.whichVisit.several')}
          detail={t('attempts.whichVisit.showing', { time })}
          actionLabel={t('common.choose')}
          onPress={controller.askWhichVisit}
        />
      )}
    </>
  );
}
