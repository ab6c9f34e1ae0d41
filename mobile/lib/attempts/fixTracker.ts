import {
  type Fix,
  type Point,
  distanceBetween,
  stampWithOffset,
} from '@psf/core';

import type { Reading } from '@/lib/services/location/types';

/** How long to wait for a fix within the limit before offering a poor one. */
export const FIX_WAIT_MS = 30_000;
const LIVE_FOR_MS = 30_000;
const STALE_AFTER_MS = 10 * 60_000;
const MOVED_AFTER_M = 100;

export interface Tracker {
  /** The point that Save would record. */
  fix: Fix | null;
  /** The latest reading, which may be somewhere else by now. */
  live: Fix | null;
  /**
   * What the next reading does to the fix.
   * - `seeking`: improves it until it meets the limit.
   * - `held`: nothing.
   * - `refreshing`: replaces it.
   * - `renewing`: replaces it, unless it is a worse reading of the same spot
   *   or leads away from the door.
   */
  mode: 'seeking' | 'held' | 'refreshing' | 'renewing';
}

/** What a fix is judged by. */
export interface Aim {
  limitM: number;
  /** Null when the job's pin is only an estimate. */
  door: Point | null;
}

/** A fix from an earlier sitting is held, however poor: it was at the door. */
export const startTracker = (fix: Fix | null): Tracker => ({
  fix,
  live: null,
  mode: fix ? 'held' : 'seeking',
});

/** Null for a reading that is no evidence. iOS marks one by accuracy below 0. */
export function toFix(reading: Reading, now: number): Fix | null {
  const { lat, lon, accuracyM, isMocked } = reading;
  if (accuracyM === null || !(accuracyM >= 0)) return null;
  if (lat === 0 && lon === 0) return null;
  return { lat, lon, accuracyM, isMocked, at: stampWithOffset(now) };
}

const ageOf = (fix: Fix, now: number) => Math.abs(now - Date.parse(fix.at));

export const isStale = (fix: Fix, now: number) =>
  ageOf(fix, now) > STALE_AFTER_MS;

/** Where the phone is at this moment, if that is known. */
export const currentPosition = ({ live }: Tracker, now: number) =>
  live && ageOf(live, now) <= LIVE_FOR_MS ? live : null;

const improves = (reading: Fix, fix: Fix) =>
  reading.accuracyM <= fix.accuracyM ||
  distanceBetween(reading, fix) > reading.accuracyM + fix.accuracyM;

const leadsAway = (reading: Fix, fix: Fix, door: Point | null) =>
  door !== null &&
  distanceBetween(reading, door) - distanceBetween(fix, door) >
    MOVED_AFTER_M + fix.accuracyM;

export function takeReading(
  { fix, mode }: Tracker,
  live: Fix,
  { limitM, door }: Aim
): Tracker {
  const taken: Tracker = { fix: live, live, mode: 'seeking' };
  if (!fix || mode === 'refreshing') return taken;

  const isWanted =
    mode === 'renewing'
      ? (live.accuracyM <= limitM || improves(live, fix)) &&
        !leadsAway(live, fix, door)
      : mode === 'seeking' && fix.accuracyM > limitM && improves(live, fix);
  return isWanted ? taken : { fix, live, mode };
}

/** The old fix stays until there is a new one, so Refresh can lose nothing. */
export const refresh = (tracker: Tracker): Tracker => ({
  ...tracker,
  mode: 'refreshing',
});

/** The first photo is taken at the door; the form may have opened in the car. */
export function renew(tracker: Tracker, aim: Aim, now: number): Tracker {
  const live = currentPosition(tracker, now);
  const renewing: Tracker = { ...tracker, mode: 'renewing' };
  return live ? takeReading(renewing, live, aim) : renewing;
}

/** Holds even a poor fix, so that a reading from the road cannot replace it. */
export const stopWaiting = ({ fix, live }: Tracker): Tracker => ({
  ...startTracker(fix),
  live,
});

/** How far a good live reading is from the fix, when that is far enough to say. */
export function movedSinceFix({ fix, live }: Tracker, limitM: number) {
  if (!fix || !live || live.accuracyM > limitM) return null;
  const movedM = distanceBetween(fix, live);
  return movedM > MOVED_AFTER_M ? movedM : null;
}

/** Why the server should say, at Save, which position to keep. */
export interface FixDoubt {
  fix: Fix;
  isStale: boolean;
  /** A good reading of where the phone is now, when there is one. */
  here: Fix | null;
}

export function doubtFix(
  tracker: Tracker,
  limitM: number,
  now: number
): FixDoubt | null {
  const { fix } = tracker;
  if (!fix) return null;
  const live = currentPosition(tracker, now);
  const here = live && live.accuracyM <= limitM ? live : null;
  const hasMoved = here !== null && movedSinceFix(tracker, limitM) !== null;
  const doubt = { fix, here, isStale: isStale(fix, now) };
  return doubt.isStale || hasMoved ? doubt : null;
}
