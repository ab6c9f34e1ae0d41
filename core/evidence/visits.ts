// A form can be opened in the car, filled in at the door and saved next week.
// Its positions are grouped into visits, and the attempt is exactly one of them.
import { distanceBetween } from '../geography/distance';
import type { Draft, Fix, Position } from './draft';

const SAME_SPOT_M = 100;
const SAME_TIME_MS = 10 * 60_000;

/** Positions that agree in place and time. */
export interface Visit {
  positions: Position[];
  /** The time of its first photo, or else of its fix. */
  at: string;
  fix: Fix | null;
  photoIds: string[];
}

export const isSameSpot = (a: Fix, b: Fix) =>
  distanceBetween(a, b) <= Math.max(SAME_SPOT_M, a.accuracyM + b.accuracyM);

export const isSameTime = (a: string, b: string) =>
  Math.abs(Date.parse(a) - Date.parse(b)) <= SAME_TIME_MS;

type PlaceAndTime = Pick<Position, 'at' | 'fix'>;
type Group = [Position, ...Position[]];

/** No fix can vouch for where the phone was when it had none. */
const agree = (a: PlaceAndTime, b: PlaceAndTime) =>
  isSameTime(a.at, b.at) &&
  (a.fix && b.fix ? isSameSpot(a.fix, b.fix) : a.fix === b.fix);

/**
 * The fix moves to each Refresh, and to the first photo, since the form may
 * have opened at the curb. A reading that misses the limit must be an advance.
 */
function fixOf(group: Group, limitM: number) {
  const firstPhoto = group.find(({ photoId }) => photoId);
  let held: Fix | null = null;
  for (const position of group) {
    const { fix, photoId } = position;
    if (!fix) continue;
    const heldM: number = held?.accuracyM ?? Infinity;
    const movesFix = !photoId || position === firstPhoto;
    const isImprovement = heldM > limitM && fix.accuracyM < heldM;
    if (isImprovement || (movesFix && fix.accuracyM <= limitM)) held = fix;
  }
  return held;
}

/**
 * The first photo sets the visit's time. What follows it must agree with it and
 * with the fix, but no longer with the wait at the curb that came before it.
 */
function belongsTo(group: Group, position: Position, limitM: number) {
  const firstPhoto = group.findIndex(({ photoId }) => photoId);
  const place = { at: position.at, fix: fixOf(group, limitM) };
  return [place, ...group.slice(Math.max(firstPhoto, 0))].every((other) =>
    agree(other, position)
  );
}

/** In time order. `limitM` is the accuracy that the rules ask for. */
export function findVisits(positions: Position[], limitM: number): Visit[] {
  const groups: Group[] = [];
  for (const position of positions) {
    const group = groups.findLast((it) => belongsTo(it, position, limitM));
    if (group) group.push(position);
    else groups.push([position]);
  }
  const visits = groups.map((group) => {
    const fix = fixOf(group, limitM);
    const { at } = group.find(({ photoId }) => photoId) ?? fix ?? group[0];
    const photoIds = group.flatMap(({ photoId }) => photoId ?? []);
    return { positions: group, at, fix, photoIds };
  });
  return visits.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

export const chosenVisit = (visits: Visit[]) =>
  visits.find(({ positions }) => positions.some((it) => it.isChosen)) ??
  visits[0];

/** The photos that are of another place or time than the attempt records. */
export function photosOutside(visit: Visit | undefined, draft: Draft) {
  const { fix, photos, attemptedAt, isTimeEdited } = draft;
  // An edit keeps the saved fix and time, from which its visit can drift.
  const recorded = { fix, at: isTimeEdited && visit ? visit.at : attemptedAt };
  const here = visit?.positions.filter((it) => agree(it, recorded)) ?? [];
  return photos.filter(({ id }) => !here.some(({ photoId }) => photoId === id));
}

export const wasClockBehind = (visit: Visit | undefined) =>
  visit?.positions.some(({ isClockBehind }) => isClockBehind) ?? false;
