import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { Point } from '@psf/core';

import {
  type County,
  allCounties,
  outlineIdOf,
  readAtlasFile,
} from './countyAtlas';
import { METRES_PER_DEGREE } from './zipCentres';

interface Outline {
  /** Each is longitude, latitude, longitude and so on. A hole is a ring too. */
  rings: Float32Array[];
  south: number;
  north: number;
  west: number;
  east: number;
}

function outlineOf(rings: number[][][]): Outline {
  const corners = rings.flat();
  const lons = corners.map(([lon = 0]) => lon);
  const lats = corners.map(([, lat = 0]) => lat);
  return {
    rings: rings.map((ring) => Float32Array.from(ring.flat())),
    south: Math.min(...lats),
    north: Math.max(...lats),
    west: Math.min(...lons),
    east: Math.max(...lons),
  };
}

function readOutlines() {
  const atlas = readAtlasFile() as Topology<{ counties: GeometryCollection }>;
  const { features } = feature(atlas, atlas.objects.counties);
  return new Map(
    features.map(({ id, geometry }) => [
      String(id),
      outlineOf(
        geometry?.type === 'MultiPolygon'
          ? geometry.coordinates.flat()
          : geometry?.type === 'Polygon'
            ? geometry.coordinates
            : []
      ),
    ])
  );
}

let outlines: Map<string, Outline> | undefined;

const findOutline = (county: County) =>
  (outlines ??= readOutlines()).get(outlineIdOf(county));

/** A few small cities in Virginia are drawn as a triangle, or less. */
export const isCollapsed = (county: County) =>
  findOutline(county)?.rings.every((ring) => ring.length <= 8) ?? true;

/** From the origin to the nearest point between two others. */
function distanceToEdge(x1: number, y1: number, x2: number, y2: number) {
  const [dx, dy] = [x2 - x1, y2 - y1];
  const along = -(x1 * dx + y1 * dy) / (dx * dx + dy * dy) || 0;
  const share = Math.max(0, Math.min(1, along));
  return Math.sqrt((x1 + share * dx) ** 2 + (y1 + share * dy) ** 2);
}

/** Metres from a point to a county, and 0 inside it. Infinity if beyond `reach`. */
export function distanceToCounty(point: Point, county: County, reach: number) {
  const outline = findOutline(county);
  if (!outline) return Infinity;
  // Over these distances the ground is as good as flat.
  const eastward = METRES_PER_DEGREE * Math.cos((point.lat * Math.PI) / 180);
  const x = (lon = 0) => (lon - point.lon) * eastward;
  const y = (lat = 0) => (lat - point.lat) * METRES_PER_DEGREE;
  const { rings, south, north, west, east } = outline;
  if (Math.max(x(west), -x(east), y(south), -y(north)) > reach) return Infinity;

  let [isInside, nearest] = [false, Infinity];
  for (const ring of rings) {
    for (let at = 0; at + 3 < ring.length; at += 2) {
      const [x1, y1] = [x(ring[at]), y(ring[at + 1])];
      const [x2, y2] = [x(ring[at + 2]), y(ring[at + 3])];
      const crossesEastward =
        y1 > 0 !== y2 > 0 && x1 - (y1 * (x2 - x1)) / (y2 - y1) > 0;
      if (crossesEastward) isInside = !isInside;
      nearest = Math.min(nearest, distanceToEdge(x1, y1, x2, y2));
    }
  }
  if (isInside) return 0;
  return nearest <= reach ? nearest : Infinity;
}

/** The county whose outline holds a point. Near a border it may be the neighbour. */
export const countyAt = (point: Point) =>
  allCounties().find((county) => distanceToCounty(point, county, 0) === 0);
