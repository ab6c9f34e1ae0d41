// A form can be opened in the car, filled in at the door and saved next week.
// Its positions are grouped into visits, and the attempt is exactly one of them.
import { distanceBetween } from '../geography/distance';
import type { Draft, Fix, Position } from './draft';

const SAME_SPOT_M = 100;
const SAME_TIME_MS = 10 * 60_000;

/** Positions that all agree with each other in place and time. */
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

const agree = (a: PlaceAndTime, b: PlaceAndTime) =>
  isSameTime(a.at, b.at) && (!a.fix || !b.fix || isSameSpot(a.fix, b.fix));

function belongsTo(group: Group, position: Position) {
  // A later fix cannot vouch for where the phone was when it had none.
  if (position.fix && !group.some(({ fix }) => fix)) return false;
  return group.every((other) => agree(other, position));
}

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

/** In time order. `limitM` is the accuracy that the rules ask for. */
export function findVisits(positions: Position[], limitM: number): Visit[] {
  const groups: Group[] = [];
  for (const position of positions) {
    const group = groups.findLast((it) => belongsTo(it, position));
    if (group) group.push(position);
    else groups.push([position]);
  }
  const visits = groups.map((group) => {
    const fix = fixOf(group, limitM);
    const { at } = group.find(({ photoId }) => photoId) ?? fix ?? group[0];
    // A photo can miss the group's first position, yet match what is recorded.
    const isHere = (position: Position) =>
      group.includes(position) ||
      (fix && position.fix && agree(position, { at, fix }));
    const photoIds = positions.filter(isHere).flatMap((it) => it.photoId ?? []);
    return { positions: group, at, fix, photoIds };
  });
  return visits.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

export const chosenVisit = (visits: Visit[]) =>
  visits.find(({ positions }) => positions.some((it) => it.isChosen)) ??
  visits[0];

/** The draft's photos that are not of this visit. */
export const photosOutside = (visit: Visit | undefined, { photos }: Draft) =>
  photos.filter(({ id }) => !visit?.photoIds.includes(id));

export const wasClockBehind = (visit: Visit | undefined) =>
  visit?.positions.some(({ isClockBehind }) => isClockBehind) ?? false;
