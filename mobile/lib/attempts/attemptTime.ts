import { type ZoneOffsets, instant, readInZone } from '@psf/core';

const timestampSchema = instant();

/** A timestamp as the time field shows it: `YYYY-MM-DDTHH:mm`. */
export const toLocalTime = (timestamp: string) => timestamp.slice(0, 16);

/** Reads the time field's text. Null unless it is a whole, real date and time. */
export const toTimestamp = (localTime: string, zone: ZoneOffsets) =>
  timestampSchema.isValidSync(`${localTime}Z`)
    ? readInZone(localTime, zone)
    : null;
