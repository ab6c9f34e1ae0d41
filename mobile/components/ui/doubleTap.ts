/** Longer than a double tap's gap, and too short to see a control and aim at it. */
export const DOUBLE_TAP_MS = 400;

/** How far a thumb strays between two taps, in points. */
export const DOUBLE_TAP_RADIUS = 16;

/** How far a mouse slips between two clicks. One that moves further is aiming anew. */
export const DOUBLE_CLICK_RADIUS = 4;

export interface Spot {
  pageX: number;
  pageY: number;
}

export const isNear = (a: Spot, b: Spot, radius = DOUBLE_TAP_RADIUS) =>
  Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) <= radius;
