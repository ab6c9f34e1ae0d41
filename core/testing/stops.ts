import { type Point, distanceBetween } from '../geography/distance';

export const pathLength = (start: Point, stops: readonly Point[]) =>
  stops.reduce(
    (sum, stop, at) => sum + distanceBetween(stops[at - 1] ?? start, stop),
    0
  );

/** The exact length of the shortest open path, by Held and Karp's method. */
export function shortestLength(start: Point, points: readonly Point[]) {
  const count = points.length;
  const metres = points.map((a) => points.map((b) => distanceBetween(a, b)));
  // By the set of stops visited, as bits, and then by the last of them.
  const best = new Float64Array(count << count).fill(Infinity);
  points.forEach((point, at) => {
    best[(1 << at) * count + at] = distanceBetween(start, point);
  });
  for (let visited = 1; visited < 1 << count; visited++) {
    for (let last = 0; last < count; last++) {
      const soFar = best[visited * count + last]!;
      if (soFar === Infinity) continue;
      for (let next = 0; next < count; next++) {
        if (visited & (1 << next)) continue;
        const at = (visited | (1 << next)) * count + next;
        best[at] = Math.min(best[at]!, soFar + metres[last]![next]!);
      }
    }
  }
  return Math.min(...best.subarray(-count));
}
