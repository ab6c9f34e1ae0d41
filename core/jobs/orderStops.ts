// Iterated local search: shorten a path until no small change helps, shuffle it
// a little, shorten it again, and keep the better of the two.
import { type Point, distanceBetween } from '../geography/distance';

const SHUFFLES = 60;
/** A gain below this is rounding, and taking it could go on for ever. */
const LEAST_GAIN_M = 1e-6;
const MOVED_RUNS = [1, 2, 3];
/** Their multiples spread evenly, so the same stops always get the same order. */
const CUT_STEPS = [Math.SQRT2, Math.sqrt(3), Math.sqrt(5)];

interface Place {
  index: number;
  /** To every place, by its index. */
  metres: number[];
}

/** Its first and last places never move. Leg `at` runs from `at` to `at + 1`. */
type Path = Place[];

const between = (from?: Place, to?: Place) =>
  (to && from?.metres[to.index]) ?? 0;

const lengthOf = (path: Path) =>
  path.reduce((sum, place, at) => sum + between(place, path[at + 1]), 0);

/** It ends at a place that is no distance from any other, so any stop can be last. */
function nearestFirst(start: Point, points: readonly Point[]): Path {
  const placeOf = (point: Point, index: number) => ({
    index,
    metres: points.map((to) => distanceBetween(point, to)),
  });
  const left = points.map(placeOf);
  const first = placeOf(start, points.length);
  for (const stop of left) stop.metres.push(between(first, stop));

  const path = [first];
  while (left.length > 0) {
    const distances = left.map((stop) => between(path.at(-1), stop));
    path.push(...left.splice(distances.indexOf(Math.min(...distances)), 1));
  }
  return [...path, { index: points.length + 1, metres: [] }];
}

/** 2-opt: drives the stops between this leg and another in reverse, if that is shorter. */
function uncross(path: Path, at: number) {
  const [from, to] = [path[at], path[at + 1]];
  const leg = between(from, to);
  for (let other = 0; other < path.length - 1; other++) {
    const otherFrom = path[other];
    const otherTo = path[other + 1];
    const before = leg + between(otherFrom, otherTo);
    const after = between(from, otherFrom) + between(to, otherTo);
    if (other === at || before - after < LEAST_GAIN_M) continue;
    const [first, end] = [Math.min(at, other) + 1, Math.max(at, other) + 1];
    const reversed = path.slice(first, end).reverse();
    return [...path.slice(0, first), ...reversed, ...path.slice(end)];
  }
  return null;
}

/** Or-opt: visits a run of stops elsewhere, either way round, if that is shorter. */
function moveRun(path: Path, first: number, end: number) {
  if (first < 1 || end >= path.length) return null;
  const run = path.slice(first, end);
  const rest = [...path.slice(0, first), ...path.slice(end)];
  const [head, tail] = [run[0], run.at(-1)];
  const saved =
    between(path[first - 1], head) +
    between(tail, path[end]) -
    between(path[first - 1], path[end]);
  for (let gap = 1; gap < rest.length; gap++) {
    const from = rest[gap - 1];
    const to = rest[gap];
    const forwards = between(from, head) + between(tail, to);
    const backwards = between(from, tail) + between(head, to);
    const added = Math.min(forwards, backwards) - between(from, to);
    if (saved - added < LEAST_GAIN_M) continue;
    if (backwards < forwards) run.reverse();
    return [...rest.slice(0, gap), ...run, ...rest.slice(gap)];
  }
  return null;
}

function shortenAt(path: Path, at: number) {
  let shorter = uncross(path, at);
  for (const count of MOVED_RUNS) {
    shorter ??= moveRun(path, at + 1, at + 1 + count);
  }
  return shorter ?? moveRun(path, at, at + 1);
}

/** Looks only at legs that `settled` lacks, since the rest were already tried. */
function shorten(start: Path, settled: Path) {
  const tried = new Map(settled.map((place, at) => [place, settled[at + 1]]));
  let path = start;
  for (;;) {
    const at = path.findIndex((place, index, all) => {
      const next = all[index + 1];
      return next && tried.get(place) !== next && tried.get(next) !== place;
    });
    const from = path[at];
    if (!from) return path;
    const shorter = shortenAt(path, at);
    if (shorter) path = shorter;
    else tried.set(from, path[at + 1]);
  }
}

/** Swaps two neighboring runs of stops, which no single shortening would do. */
function shuffle(path: Path, round: number) {
  const [a, b, c] = CUT_STEPS.map(
    (step) => 1 + Math.floor(((round * step) % 1) * (path.length - 1))
  ).sort((x, y) => x - y);
  return [
    ...path.slice(0, a),
    ...path.slice(b, c),
    ...path.slice(a, b),
    ...path.slice(c),
  ];
}

/** The indexes of `points`, in the order of a short path by straight lines. */
export function orderStops(start: Point, points: readonly Point[]): number[] {
  let best = shorten(nearestFirst(start, points), []);
  for (let round = 1; round <= SHUFFLES; round++) {
    const next = shorten(shuffle(best, round), best);
    if (lengthOf(next) < lengthOf(best)) best = next;
  }
  return best.slice(1, -1).map(({ index }) => index);
}
