import { formatWallClock } from '@psf/core';

import type { DoorTime } from '../facts';

export const formatDay = (day: string, pattern: string) =>
  formatWallClock(`${day.slice(0, 10)}T00:00`, pattern);

/** "January 5, 2027" */
export const dayText = (day: string) => formatDay(day, 'MMMM d, yyyy');

/** "January 5, 2027, at 6:42 PM CST" */
export const timeText = ({ stamp, zone }: DoorTime) =>
  `${dayText(stamp)}, at ${formatWallClock(stamp, 'h:mm a')} ${zone}`;

/** "Tuesday, January 5, 2027, at 6:42 PM CST" */
export const weekdayTimeText = (time: DoorTime) =>
  `${formatDay(time.stamp, 'EEEE')}, ${timeText(time)}`;

/** A proof prints whole minutes, so two moments within one do not differ. */
export const minuteOf = ({ stamp }: DoorTime) =>
  Math.floor(Date.parse(stamp) / 60_000);
