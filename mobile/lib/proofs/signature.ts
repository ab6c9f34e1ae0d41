// What a finger leaves on the pad, and how that is drawn.
import {
  LIMITS,
  SIGNATURE_ASPECT,
  type StrokePoint,
  type Strokes,
} from '@psf/core';

/** Each point costs a view or more, so this is well under the backend's limit. */
export const MAX_POINTS = Math.min(1200, LIMITS.signaturePoints);
/** In widths of the pad: about two points on a phone. */
const SHORTEST_STEP = 0.006;
/** A curve is drawn as straight pieces of about this many points. */
const PIECE_LENGTH = 5;
const MAX_PIECES = 6;

const fraction = (value: number) =>
  Math.round(Math.min(1, Math.max(0, value)) * 10_000) / 10_000;

/** A finger that slides off the pad is held at its edge. */
export const pointOnPad = (
  { x, y }: { x: number; y: number },
  width: number
): StrokePoint => [
  fraction(x / width),
  fraction((y / width) * SIGNATURE_ASPECT),
];

const isFull = (strokes: Strokes) =>
  strokes.reduce((count, stroke) => count + stroke.length, 0) >= MAX_POINTS;

/** Drops every other point of a full pad, so that a long signature can go on. */
const withRoom = (strokes: Strokes) =>
  isFull(strokes)
    ? strokes.map((stroke) =>
        stroke.filter((_, at) => at % 2 === 0 || at === stroke.length - 1)
      )
    : strokes;

export function startStroke(drawn: Strokes, point: StrokePoint): Strokes {
  const strokes = withRoom(drawn);
  return isFull(strokes) ? drawn : [...strokes, [point]];
}

export function extendStroke(drawn: Strokes, [x, y]: StrokePoint): Strokes {
  const last = drawn.at(-1)?.at(-1);
  if (!last) return drawn;
  const step = Math.hypot(x - last[0], (y - last[1]) / SIGNATURE_ASPECT);
  const strokes = withRoom(drawn);
  if (step < SHORTEST_STEP || isFull(strokes)) return drawn;
  return [...strokes.slice(0, -1), [...(strokes.at(-1) ?? []), [x, y]]];
}

type Spot = [x: number, y: number];

const between = (from: Spot, to: Spot, share: number): Spot => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

const distance = (from: Spot, to: Spot) =>
  Math.hypot(to[0] - from[0], to[1] - from[1]);

/** Rounds each corner, from the middle of one step to the middle of the next. */
function smooth(spots: Spot[]) {
  return spots.flatMap((corner, at): Spot[] => {
    const [before, after] = [spots[at - 1], spots[at + 1]];
    if (!before || !after) return [corner];
    const from = between(before, corner, 0.5);
    const to = between(corner, after, 0.5);
    const length = distance(from, corner) + distance(corner, to);
    const count = Math.min(MAX_PIECES, Math.ceil(length / PIECE_LENGTH));
    const curve = Array.from({ length: count }, (_, piece) => {
      const share = (piece + 1) / count;
      return between(
        between(from, corner, share),
        between(corner, to, share),
        share
      );
    });
    return at === 1 ? [from, ...curve] : curve;
  });
}

/** A straight piece of ink, by its center. The angle is in radians. */
export interface InkPiece {
  x: number;
  y: number;
  length: number;
  angle: number;
}

/** A stroke on a pad of this width. One point alone is a dot. */
export function inkPieces(stroke: StrokePoint[], width: number): InkPiece[] {
  const height = width / SIGNATURE_ASPECT;
  const spots = smooth(stroke.map(([x, y]) => [x * width, y * height]));
  return spots.map((to, at) => {
    const from = spots[at - 1] ?? to;
    const [x, y] = between(from, to, 0.5);
    const angle = Math.atan2(to[1] - from[1], to[0] - from[0]);
    return { x, y, length: distance(from, to), angle };
  });
}
