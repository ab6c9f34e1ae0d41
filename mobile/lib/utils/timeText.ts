import { format, parseISO } from 'date-fns';
import { t } from 'i18next';

import { formatWallClock, stampWithOffset, zoneOf } from '@psf/core';

type Pattern = 'datetime' | 'shortDatetime' | 'time';

/**
 * A time as the clock read where it was recorded. Its zone is named when that
 * is not the reader's.
 */
export function recordedTime(stamp: string, pattern: Pattern = 'datetime') {
  const time = formatWallClock(stamp, t(`common.patterns.${pattern}`));
  const zone = zoneOf(stamp);
  const readersZone = zoneOf(stampWithOffset(parseISO(stamp)));
  return zone === readersZone ? time : `${time} (${zone})`;
}

/** A moment on the reader's own clock. */
export const localTime = (moment: string | number, pattern: Pattern) =>
  format(moment, t(`common.patterns.${pattern}`));

export const weekdayName = (day: number) =>
  t('common.weekdays', { returnObjects: true })[day] ?? '';
