import { format, parseISO } from 'date-fns';
import { t } from 'i18next';

import {
  type ZoneOffsets,
  formatWallClock,
  stampWithOffset,
  toZone,
  zoneNameOf,
  zoneOf,
} from '@psf/core';

type Pattern = 'datetime' | 'shortDatetime' | 'time';

/**
 * A time as the clocks read at the door, with its zone's name. An attempt that
 * recorded no zone shows its own offset, when that is not the reader's.
 */
export function recordedTime(
  stamp: string,
  pattern: Pattern = 'datetime',
  zone?: ZoneOffsets
) {
  const layout = t(`common.patterns.${pattern}`);
  const atTheDoor = toZone(stamp, zone);
  const time = formatWallClock(atTheDoor, layout);
  const name = zoneNameOf(stamp, zone);
  if (name !== zoneOf(atTheDoor)) return `${time} ${name}`;
  const readersOffset = zoneOf(stampWithOffset(parseISO(stamp)));
  return name === readersOffset ? time : `${time} (${name})`;
}

/**
 * A time in a job's life. Its zone's offsets begin at some date, and before that
 * they would give a winter's time as a summer's. It then keeps its own offset.
 */
export function timeOnJob(stamp: string, zone: ZoneOffsets) {
  const isCovered = zone?.some(({ from }) => from <= Date.parse(stamp));
  return recordedTime(stamp, 'datetime', isCovered ? zone : undefined);
}

/** A moment on the reader's own clock. */
export const localTime = (moment: string | number, pattern: Pattern) =>
  format(moment, t(`common.patterns.${pattern}`));

export const weekdayName = (day: number) =>
  t('common.weekdays', { returnObjects: true })[day] ?? '';
