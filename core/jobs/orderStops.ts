// Iterated local search: uncross a path until that helps no more, shuffle it a
// little, uncross it again, and keep the shortest that was seen.
import { type Point, distanceBetween } from '../geography/distance';

const SHUFFLES = 1000;
/** Going on from a slightly longer path gets the search out of a dead end. */
const TOLERANCE = 1.02;
/** A gain below this is rounding, and taking it could go on for ever. */
const LEAST_GAIN_M = 1e-6;
/** Their multiples spread evenly, so the same stops always get the same order. */
const CUT_STEPS = [Math.SQRT2, Math.sqrt(3), Math.sqrt(5)];

interface Place {
  index: number;
  /** To each stop, by its index. */
  metres: number[];
  /** The stops, nearest first. */
  nearest: Place[];
}

/** The start, which never moves, and then the stops. */
type Path = Place[];

/** Nothing follows the last stop, and that leg has no length. */
const between = (from?: Place, to?: Place) =>
  (to && from?.metres[to.index]) ?? 0;

const lengthOf = (path: Path) =>
  path.reduce((sum, place, at) => sum + between(place, path[at + 1]), 0);

function placesOf(points: readonly Point[]) {
  const places = points.map((point, index): Place => ({
    index,
    metres: points.map((to) => distanceBetween(point, to)),
    nearest: [],
  }));
  for (const place of places) {
    place.nearest = places
      .filter((other) => other !== place)
      .sort((a, b) => between(place, a) - between(place, b));
  }
  return places;
}

/**
 * 2-opt: joins a place to a nearer one than its next (or, with a `side` of -1, its
 * last) by reversing the stops between. Gives the places whose legs changed.
 */
function uncross(path: Path, place: Place, side: 1 | -1) {
  const at = path.indexOf(place);
  const neighbor = path[at + side];
  const leg = between(place, neighbor);
  for (const near of place.nearest) {
    const saved = leg - between(place, near);
    if (saved <= 0) break;
    const nearAt = path.indexOf(near);
    const beyond = path[nearAt + side];
    const gain = saved + between(near, beyond) - between(neighbor, beyond);
    if (gain < LEAST_GAIN_M || nearAt + side < 0) continue;
    const first = Math.min(at, nearAt) + Math.max(side, 0);
    const run = path.splice(first, Math.abs(at - nearAt));
    path.splice(first, 0, ...run.reverse());
    return [place, neighbor, near, beyond];
  }
  return null;
}

/** Looks only around `changed`, since the rest of the path was already tried. */
function shorten(path: Path, changed: (Place | undefined)[]) {
  const toTry = new Set(changed);
  for (const place of toTry) {
    toTry.delete(place);
    const moved =
      place && (uncross(path, place, 1) ?? uncross(path, place, -1));
    moved?.forEach((it) => toTry.add(it));
  }
  return path;
}

/** Swaps two neighboring runs of stops, which no one reversal would do. */
function shuffleAndShorten(path: Path, round: number) {
  const cuts = CUT_STEPS.map(
    (step) => 1 + Math.floor(((round * step) % 1) * path.length)
  ).sort((a, b) => a - b);
  const [a, b, c] = cuts;
  const runs = [
    path.slice(0, a),
    path.slice(b, c),
    path.slice(a, b),
    path.slice(c),
  ];
  return shorten(
    runs.flat(),
    cuts.flatMap((at) => [path[at - 1], path[at]])
  );
}

/** The indexes of `points`, in the order of a short path by straight lines. */
export function orderStops(start: Point, points: readonly Point[]): number[] {
  const places = placesOf([start, ...points]);
  let best = shorten(places, places);
  let current = best;
  let bestM = lengthOf(best);
  for (let round = 1; round <= SHUFFLES; round++) {
    const next = shuffleAndShorten(current, round);
    const nextM = lengthOf(next);
    if (nextM < bestM * TOLERANCE) current = next;
    if (nextM < bestM) [best, bestM] = [next, nextM];
  }
  return best.slice(1).map(({ index }) => index - 1);
}
