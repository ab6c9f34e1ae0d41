/** Longer than a double tap's gap, and too short to see a control and aim at it. */
export const DOUBLE_TAP_MS = 400;

/** How far a thumb strays between two taps, in points. */
export const DOUBLE_TAP_RADIUS = 16;

export interface Spot {
  pageX: number;
  pageY: number;
}

export const isNear = (a: Spot, b: Spot) =>
  Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) <= DOUBLE_TAP_RADIUS;
