import { type Fix, type Position, isSameSpot } from '@psf/core';

import type { Reading } from '@/lib/services/location/types';

const CURRENT_FOR_MS = 30_000;
/** Long enough for a cold GPS to start, and too short to have driven far. */
const FIX_MAY_FOLLOW_MS = 60_000;

/** Returns null for an invalid reading. iOS gives those a negative accuracy. */
export function toFix(reading: Reading, at: string): Fix | null {
  const { lat, lon, accuracyM, isMocked } = reading;
  if (accuracyM === null || !(accuracyM >= 0)) return null;
  if (lat === 0 && lon === 0) return null;
  return { lat, lon, accuracyM, isMocked, at };
}

/** The position's fix, unless that is only where the phone was last seen. */
export const currentFixOf = ({ at, fix }: Position) =>
  fix && Date.parse(at) - Date.parse(fix.at) <= CURRENT_FOR_MS ? fix : null;

/** Whether a fix came soon enough to stand for a position that had none. */
const isJustAfter = (fix: Fix, position: Position) =>
  Math.abs(Date.parse(fix.at) - Date.parse(position.at)) <= FIX_MAY_FOLLOW_MS;

/** Gives a position that has no current fix a reading that soon followed it. */
export const withLateFix = (position: Position, reading: Fix | null) =>
  reading && !currentFixOf(position) && isJustAfter(reading, position)
    ? { ...position, fix: reading }
    : position;

/** Whether it only notes that the form was filled in with no fix. */
export const isPlaceholder = ({ fix, photoId, isChosen }: Position) =>
  !fix && !photoId && !isChosen;

/** Gives the last first fix or Refresh a better reading of the same spot. */
export function improveLastFix(
  positions: Position[],
  reading: Fix,
  limitM: number
) {
  const last = positions.findLast(({ photoId }) => !photoId);
  const isBetter =
    last?.fix &&
    last.fix.accuracyM > Math.max(limitM, reading.accuracyM) &&
    isSameSpot(last.fix, reading) &&
    isJustAfter(reading, last);
  return positions.map((it) =>
    isBetter && it === last ? { ...it, fix: reading } : it
  );
}

/** Marks these positions and no others, adding any that the list lacks. */
export function withChosen(positions: Position[], chosen: Position[]) {
  const isIn = (list: Position[], { id }: Position) =>
    list.some((it) => it.id === id);
  return [...positions, ...chosen.filter((it) => !isIn(positions, it))].map(
    (position) => ({ ...position, isChosen: isIn(chosen, position) })
  );
}

/** A removed photo takes its position along, unless it is chosen or the only one. */
export const withoutPhoto = (positions: Position[], photoId: string) =>
  positions.flatMap((position) => {
    if (position.photoId !== photoId) return position;
    const isKept = position.isChosen || positions.length === 1;
    return isKept ? { ...position, photoId: null } : [];
  });
