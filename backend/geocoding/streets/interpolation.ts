import { type Point, distanceBetween } from '@psf/core';

import type { AddressRangeRow } from '../../db/addressTables';

/** From the middle of the road to about where a front door stands. */
const SETBACK_M = 15;

type Range = Pick<
  AddressRangeRow,
  'firstHouse' | 'lastHouse' | 'parity' | 'side' | 'path'
>;

/** How far along the range a house is, taking the middle of equal lots. */
function fractionAlong(
  { firstHouse, lastHouse, parity }: Range,
  house: number
) {
  const lot = parity === 'both' ? 1 : 2;
  return (
    (Math.abs(house - firstHouse) + lot / 2) /
    (Math.abs(lastHouse - firstHouse) + lot)
  );
}

/** Where a house number falls along a range, set back on its side. */
export function interpolate(range: Range, house: number): Point | null {
  const path = (JSON.parse(range.path) as [number, number][]).map(
    ([lon, lat]) => ({ lat, lon })
  );
  const legs = path.slice(1).map((to, at) => {
    const from = path[at] ?? to;
    return { from, to, length: distanceBetween(from, to) };
  });
  let remaining =
    fractionAlong(range, house) *
    legs.reduce((sum, leg) => sum + leg.length, 0);

  for (const { from, to, length } of legs) {
    if (remaining < length) {
      const along = remaining / length;
      const leftward = ((range.side === 'left' ? 1 : -1) * SETBACK_M) / length;
      const [north, east] = [to.lat - from.lat, to.lon - from.lon];
      const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
      return {
        lat: from.lat + north * along + east * longitudeScale * leftward,
        lon: from.lon + east * along - (north / longitudeScale) * leftward,
      };
    }
    remaining -= length;
  }
  return null;
}
