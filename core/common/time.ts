import { utc } from '@date-fns/utc';
import { format, parseISO } from 'date-fns';

/** A phone's clock may differ from the backend's by this much unflagged. */
export const CLOCK_TOLERANCE_MS = 5 * 60_000;

/** The moment as ISO 8601 with this device's UTC offset. */
export const stampWithOffset = (moment: Date | number) =>
  format(moment, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");

/**
 * Formats a stamp as the clock read where it was made, whatever the reader's
 * zone: Saturday 21:30 in Houston is never Sunday.
 */
export function formatWallClock(stamp: string, pattern: string) {
  return format(parseISO(`${stamp.slice(0, 16)}Z`), pattern, { in: utc });
}

/** The day of the week where the stamp was made. 0 is Sunday. */
export const weekdayOf = (stamp: string) =>
  parseISO(stamp.slice(0, 10)).getDay();

/** A stamp's offset as people write it, such as `UTC-06:00`. */
export const zoneOf = (stamp: string) =>
  stamp.endsWith('Z') ? 'UTC' : `UTC${stamp.slice(-6)}`;
