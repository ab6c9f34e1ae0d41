export interface Point {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_000;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

/** Great-circle distance in metres. */
export function distanceBetween(from: Point, to: Point): number {
  const chord =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      haversine(to.lon - from.lon);
  // Rounding can pass 1 between antipodes.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, chord)));
}

/** Coordinates that are null where there was no GPS fix. */
export type MaybePoint = { [Axis in keyof Point]?: number | null };

export const pointOf = ({ lat, lon }: MaybePoint): Point | null =>
  lat == null || lon == null ? null : { lat, lon };

/** Null, and never 0, when there is no position or no pin. */
export function distanceIfKnown(from: MaybePoint, to: MaybePoint) {
  const [position, pin] = [pointOf(from), pointOf(to)];
  return position && pin && distanceBetween(position, pin);
}
