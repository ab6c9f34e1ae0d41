import { tzName, tzOffset, tzScan } from '@date-fns/tz';
import { find, setCache } from 'geo-tz';
import { LRUCache } from 'lru-cache';

import { type Point, type ZoneOffsets, zoneGroupOf } from '@psf/core';

import { invalid } from '../http/errors';

// Left alone, geo-tz keeps every tile that it reads: 95 MB for the United States.
setCache({ store: new LRUCache({ max: 32 }) });

const KM_PER_DEGREE = 111;
const SEARCH_RADII_KM = [1, 3, 10, 30, 100];
const BEARINGS = [0, 1, 2, 3, 4, 5, 6, 7].map((n) => (n * Math.PI) / 4);

const ringAround = ({ lat, lon }: Point, km: number) =>
  BEARINGS.map((bearing) => ({
    lat: lat + (km * Math.cos(bearing)) / KM_PER_DEGREE,
    lon:
      lon +
      (km * Math.sin(bearing)) /
        (KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  })).filter((at) => Math.abs(at.lat) <= 90 && Math.abs(at.lon) <= 180);

/**
 * Every job's address is in the United States. So a pin just offshore, or just
 * over the border, takes the nearest zone of the United States.
 */
export function timeZoneAt(pin: Point): string {
  const zones = find(pin.lat, pin.lon);
  const own = zones.find(zoneGroupOf);
  if (own) return own;
  for (const km of SEARCH_RADII_KM) {
    for (const { lat, lon } of ringAround(pin, km)) {
      const near = find(lat, lon).find(zoneGroupOf);
      if (near) return near;
    }
  }
  return zones[0] ?? 'UTC';
}

/** Intl alone would also take `EST`, which has no daylight saving time. */
export function requireTimeZone(name: string) {
  if (zoneGroupOf(name) || Intl.supportedValuesOf('timeZone').includes(name)) {
    return name;
  }
  throw invalid({
    timeZone: 'Unknown time zone. Give an IANA name, such as America/Chicago.',
  });
}

/** Intl names these by their offsets alone. */
const SHORT_NAMES: Record<string, string> = {
  'Pacific/Guam': 'ChST',
  'Pacific/Pago_Pago': 'SST',
};
const JULY = 6;
const MAX_YEARS_BACK = 10;

function scanOffsets(timeZone: string, firstYear: number, year: number) {
  const start = new Date(Date.UTC(firstYear - 1, JULY));
  const end = new Date(Date.UTC(year + 1, JULY));
  return [
    { date: start, offset: tzOffset(timeZone, start) },
    ...tzScan(timeZone, { start, end }),
  ].map(({ date, offset }) => ({
    from: date.getTime(),
    // Before standard time, an offset had seconds too.
    minutes: Math.round(offset),
    name: SHORT_NAMES[timeZone] ?? tzName(timeZone, date, 'short'),
  }));
}

const scans = new LRUCache<string, NonNullable<ZoneOffsets>>({ max: 500 });

function offsetsInYear(timeZone: string, year: number, firstYear = year) {
  const key = `${firstYear} ${year} ${timeZone}`;
  const known = scans.get(key);
  if (known) return known;
  const offsets = scanOffsets(timeZone, firstYear, year);
  scans.set(key, offsets);
  return offsets;
}

/**
 * A zone's offsets from the middle of last year to the middle of next, and back
 * to `since` if that is earlier. They change only at New Year, so a list's ETag
 * holds from day to day.
 */
export function zoneOffsetsOf(timeZone: string, since?: string | null) {
  const year = new Date().getUTCFullYear();
  if (!since || Date.parse(since) >= Date.UTC(year - 1, JULY)) {
    return offsetsInYear(timeZone, year);
  }
  const firstYear = new Date(since).getUTCFullYear();
  return offsetsInYear(
    timeZone,
    year,
    Math.max(firstYear, year - MAX_YEARS_BACK)
  );
}

/** The same span about the year of a stamp, however old it is. */
export const zoneOffsetsAround = (timeZone: string, stamp: string) =>
  offsetsInYear(timeZone, new Date(stamp).getUTCFullYear());
