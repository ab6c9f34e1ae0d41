// The time at a door. A phone's own time zone data cannot be relied on, so the
// backend sends each job's UTC offsets. With none, these use the device's zone.
import { parseISO } from 'date-fns';
import { mixed } from 'yup';

import { stampWithOffset, zoneOf } from './time';

const MINUTE_MS = 60_000;

interface ZoneOffset {
  /** Epoch milliseconds. */
  from: number;
  minutes: number;
  /** Such as `CST`. */
  name: string;
}

/** Oldest first. Each holds until the next, and the first also for all before. */
export type ZoneOffsets = ZoneOffset[] | undefined;

const MAX_OFFSET_MINUTES = 14 * 60;

const isZoneOffset = (offset: Partial<ZoneOffset> | null) =>
  typeof offset?.name === 'string' &&
  Number.isInteger(offset.from) &&
  Number.isInteger(offset.minutes) &&
  Math.abs(Number(offset.minutes)) <= MAX_OFFSET_MINUTES;

// A schema for each field would be a quarter of the cost of checking an attempt.
export const zoneOffsetsSchema = mixed(
  (value): value is ZoneOffset[] =>
    Array.isArray(value) && value.every(isZoneOffset)
).typeError('Must be a list of { from, minutes, name }');

const offsetAt = (moment: number, offsets: ZoneOffsets = []) =>
  offsets.findLast(({ from }) => from <= moment) ?? offsets[0];

/** The moment as ISO 8601, with the zone's offset. */
export function stampInZone(moment: number, offsets: ZoneOffsets) {
  const minutes = offsetAt(moment, offsets)?.minutes;
  if (minutes === undefined) return stampWithOffset(moment);
  const wallClock = new Date(moment + minutes * MINUTE_MS).toISOString();
  const size = new Date(Math.abs(minutes) * MINUTE_MS).toISOString();
  return `${wallClock.slice(0, -1)}${minutes < 0 ? '-' : '+'}${size.slice(11, 16)}`;
}

/** The same moment as the zone's clocks read it. Unchanged with no offsets. */
export const toZone = (stamp: string, offsets: ZoneOffsets) =>
  offsets?.length ? stampInZone(Date.parse(stamp), offsets) : stamp;

/** `CST`, or with no offsets the stamp's own, such as `UTC-06:00`. */
export const zoneNameOf = (stamp: string, offsets: ZoneOffsets) =>
  offsetAt(Date.parse(stamp), offsets)?.name ?? zoneOf(stamp);

/**
 * Reads `YYYY-MM-DDTHH:mm` in a zone. An hour that comes twice is taken the
 * first time, and one that is skipped moves forward.
 */
export function readInZone(localTime: string, offsets: ZoneOffsets) {
  if (!offsets?.length) return stampWithOffset(parseISO(localTime));
  const asUtc = Date.parse(`${localTime}Z`);
  const [before = '', after = ''] = [-1, 1].map((days) => {
    const { minutes = 0 } = offsetAt(asUtc + days * 86_400_000, offsets) ?? {};
    return stampInZone(asUtc - minutes * MINUTE_MS, offsets);
  });
  return [before, after].find((it) => it.startsWith(localTime)) ?? before;
}

/**
 * The one zone in which a record shows all of its times. A record that holds no
 * zone has only the offset of its own time.
 */
export function offsetsOfRecord(record: {
  attemptedAt?: string;
  basis?: { zoneOffsets?: ZoneOffsets } | null;
  address?: { zoneOffsets?: ZoneOffsets } | null;
}) {
  const { attemptedAt, address, basis } = record;
  const recorded = (address ?? basis)?.zoneOffsets;
  if (recorded?.length || !attemptedAt) return recorded;
  const wallClock = Date.parse(attemptedAt.replace(/[+-]\d\d:\d\d$/, 'Z'));
  const minutes = (wallClock - Date.parse(attemptedAt)) / MINUTE_MS;
  return [{ from: 0, minutes, name: zoneOf(attemptedAt) }];
}
