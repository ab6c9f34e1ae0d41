import { parseISO } from 'date-fns';

import { type Draft, instant, stampWithOffset, zoneOf } from '@psf/core';

import { isStale } from './fixSelection';

const timestampSchema = instant();

/** A timestamp as the time field shows it: `YYYY-MM-DDTHH:mm`. */
export const toLocalTime = (timestamp: string) => timestamp.slice(0, 16);

/** The fix's time, when the form was opened long before the fix was taken. */
export const laterFixTime = ({ fix, createdAt }: Draft) =>
  fix && isStale(fix, Date.parse(createdAt)) ? fix.at : null;

/**
 * Reads the time field's text in the zone where the attempt was made. Returns
 * null unless it is a whole, real date and time.
 */
export function toTimestamp(localTime: string, draft: Draft): string | null {
  // A time that is put back gets its seconds back, so it is not seen as edited.
  const known = [draft.createdAt, laterFixTime(draft), draft.attemptedAt].find(
    (timestamp) => timestamp && toLocalTime(timestamp) === localTime
  );
  if (known) return known;
  if (!timestampSchema.isValidSync(`${localTime}Z`)) return null;

  // The phone's daylight saving rules apply only while it is still in that zone.
  const zone = zoneOf(draft.createdAt);
  return zoneOf(stampWithOffset(parseISO(draft.createdAt))) === zone
    ? stampWithOffset(parseISO(localTime))
    : `${localTime}:00.000${zone.slice('UTC'.length) || 'Z'}`;
}
