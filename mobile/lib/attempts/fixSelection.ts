import {
  type Fix,
  type Point,
  distanceBetween,
  stampWithOffset,
} from '@psf/core';

import type { Reading } from '@/lib/services/location/types';

const CURRENT_FOR_MS = 30_000;
const STALE_AFTER_MS = 10 * 60_000;
const MOVED_THRESHOLD_M = 100;

export interface FixSelection {
  /** The point that Save would record. */
  fix: Fix | null;
  /** The latest reading, which may be somewhere else by now. */
  latest: Fix | null;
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

export interface FixCriteria {
  /** The accuracy at which a fix is good enough. */
  limitM: number;
  /** Null when the job's pin is only an estimate. */
  door: Point | null;
}

/**
 * The mode when no wait is running. Even a poor fix is held then, so that a
 * reading from the road cannot replace the one from the door.
 */
export const holdOrSeek = (fix: Fix | null) => (fix ? 'held' : 'seeking');

/** Returns null for an invalid reading. iOS gives those a negative accuracy. */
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
export const currentPosition = ({ latest }: FixSelection, now: number) =>
  latest && ageOf(latest, now) <= CURRENT_FOR_MS ? latest : null;

const improves = (reading: Fix, fix: Fix) =>
  reading.accuracyM <= fix.accuracyM ||
  distanceBetween(reading, fix) > reading.accuracyM + fix.accuracyM;

const leadsAway = (reading: Fix, fix: Fix, door: Point | null) =>
  door !== null &&
  distanceBetween(reading, door) - distanceBetween(fix, door) >
    MOVED_THRESHOLD_M + fix.accuracyM;

export function applyReading(
  { fix, mode }: FixSelection,
  latest: Fix,
  { limitM, door }: FixCriteria
): FixSelection {
  const replaced: FixSelection = { fix: latest, latest, mode: 'seeking' };
  if (!fix || mode === 'refreshing') return replaced;

  const shouldReplace =
    mode === 'renewing'
      ? (latest.accuracyM <= limitM || improves(latest, fix)) &&
        !leadsAway(latest, fix, door)
      : mode === 'seeking' && fix.accuracyM > limitM && improves(latest, fix);
  return shouldReplace ? replaced : { fix, latest, mode };
}

/** Moves the fix to the first photo, since the form may have opened in the car. */
export function renewFix(
  selection: FixSelection,
  criteria: FixCriteria,
  now: number
): FixSelection {
  const latest = currentPosition(selection, now);
  const renewing: FixSelection = { ...selection, mode: 'renewing' };
  return latest ? applyReading(renewing, latest, criteria) : renewing;
}

/** The distance from the fix to a good latest reading, if over the threshold. */
export function movedSinceFix({ fix, latest }: FixSelection, limitM: number) {
  if (!fix || !latest || latest.accuracyM > limitM) return null;
  const movedM = distanceBetween(fix, latest);
  return movedM > MOVED_THRESHOLD_M ? movedM : null;
}

/** The fix is old, or the phone has moved, so Save asks which position to keep. */
export interface FixConflict {
  fix: Fix;
  isStale: boolean;
  /** A good reading of where the phone is now, when there is one. */
  current: Fix | null;
}

export function findFixConflict(
  selection: FixSelection,
  limitM: number,
  now: number
): FixConflict | null {
  const { fix } = selection;
  if (!fix) return null;
  const latest = currentPosition(selection, now);
  const current = latest && latest.accuracyM <= limitM ? latest : null;
  const hasMoved =
    current !== null && movedSinceFix(selection, limitM) !== null;
  const conflict = { fix, current, isStale: isStale(fix, now) };
  return conflict.isStale || hasMoved ? conflict : null;
}
