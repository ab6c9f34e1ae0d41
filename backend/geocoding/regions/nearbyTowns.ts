// Many published files give neither a ZIP code nor a city. Their points are
// stored under the towns of the ZIP centres nearest to them.
import { LRUCache } from 'lru-cache';

import { type Point, distanceBetween, normalizedKey } from '@psf/core';

import { type ZipCentre, listZipCentres } from './zipCentres';

const MAX_TOWNS = 3;
/** A point matches by its town only this near to the ZIP code's centre. */
export const MAX_TOWN_M = 30_000;
/** ZIP codes are of uneven size, so the nearest centre is often not a point's own. */
const reachBeyond = (nearestM: number) => 1.5 * nearestM + 2000;
/** A point is clearly in a town if every other is this many times as far. */
const CLEAR_LEAD = 1.5;
/** Points within about a kilometre share their towns. */
const CELLS_PER_DEGREE = 100;

const squareOf = (lat: number, lon: number) =>
  `${Math.floor(lat)} ${Math.floor(lon)}`;

function readSquares() {
  const read = new Map<string, ZipCentre[]>();
  for (const centre of listZipCentres().filter(({ state }) => state)) {
    const square = squareOf(centre.lat, centre.lon);
    if (!read.get(square)?.push(centre)) read.set(square, [centre]);
  }
  return read;
}

let squares: ReturnType<typeof readSquares> | undefined;

/** All of those within half a degree, and some more. */
const centresAround = ({ lat, lon }: Point) =>
  [lat - 0.5, lat + 0.5].flatMap((row) =>
    [lon - 0.5, lon + 0.5].flatMap(
      (column) => (squares ??= readSquares()).get(squareOf(row, column)) ?? []
    )
  );

/** Nearest first. */
const distancesFrom = (point: Point) =>
  centresAround(point)
    .map((it) => ({ town: it.town, metres: distanceBetween(it, point) }))
    .filter(({ metres }) => metres <= MAX_TOWN_M)
    .sort((one, other) => one.metres - other.metres);

function findTowns(cell: string) {
  const [lat = 0, lon = 0] = cell
    .split(' ')
    .map((count) => Number(count) / CELLS_PER_DEGREE);
  const near = distancesFrom({ lat, lon });
  const reach = reachBeyond(near[0]?.metres ?? 0);
  const towns = near.flatMap((it) => (it.metres <= reach ? it.town : []));
  return [...new Set(towns)].slice(0, MAX_TOWNS).map(normalizedKey);
}

// With `max`, every slot would be allocated as the backend starts.
const townsByCell = new LRUCache({
  maxSize: 200_000,
  sizeCalculation: () => 1,
  memoMethod: findTowns,
});

/** As match keys, the likeliest first. */
export const townsNear = ({ lat, lon }: Point) =>
  townsByCell.memo(
    `${Math.round(lat * CELLS_PER_DEGREE)} ${Math.round(lon * CELLS_PER_DEGREE)}`
  );

/** Whether a point between towns can only be in this one, and near this ZIP centre. */
export function isClearlyIn(point: Point, city: string, zipCentre: Point) {
  const [nearest, ...rest] = distancesFrom(point);
  if (!nearest || normalizedKey(nearest.town) !== city) return false;
  const rival = rest.find(({ town }) => town !== nearest.town);
  return (
    (rival?.metres ?? Infinity) >= CLEAR_LEAD * nearest.metres &&
    distanceBetween(point, zipCentre) <= reachBeyond(nearest.metres)
  );
}

/** A point's city as people write it, if the post office knows it nearby. */
export const townNameOf = (point: Point & { city: string }) =>
  centresAround(point).find(({ town }) => normalizedKey(town) === point.city)
    ?.town;
