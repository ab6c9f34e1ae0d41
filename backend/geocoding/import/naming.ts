// Every download from OpenAddresses has one name, so a source is named for where it lies.
import { tigerNameOf } from '@psf/core';

import { countyOfFips } from '../regions/countyAtlas';
import { countyAt } from '../regions/countyOutlines';
import { townNameOf } from '../regions/nearbyTowns';
import type { PointEntry } from './addressFile';

const SAMPLE_SIZE = 100;
/** Outlines are rough, and a county's file spills a little into the next. */
const NEARLY_ALL = 0.9;

/** Keeps evenly spread items of a stream whose length is not known. */
export class Sample<Item> {
  items: Item[] = [];
  private seen = 0;
  private step = 1;

  add(item: Item) {
    const isDue = this.seen % this.step === 0;
    this.seen += 1;
    if (!isDue) return;
    if (this.items.push(item) < 2 * SAMPLE_SIZE) return;
    this.items = this.items.filter((_, index) => index % 2 === 0);
    this.step *= 2;
  }
}

function commonest<Value>(values: Value[]) {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  const [value, count = 0] = [...counts].sort((a, b) => b[1] - a[1])[0] ?? [];
  return { value, isNearlyAll: count >= NEARLY_ALL * values.length };
}

/** Without its endings, or the `(1)` that a browser gives a second download. */
export const stemOf = (fileName: string) =>
  fileName
    .toLowerCase()
    .replace(/\.(gz|geojson|json|csv|txt)\b| ?\(\d+\)/g, '');

export const isUnnamed = (fileName: string) =>
  /^source[\W\d]*$/.test(stemOf(fileName));

function placeOf(points: PointEntry[]) {
  const counties = commonest(points.flatMap((point) => countyAt(point) ?? []));
  if (!counties.value) return undefined;
  const { name, state } = counties.value;
  const cities = commonest(points.map(({ city }) => city));
  const inCity = points.find(({ city }) => city === cities.value);
  const town = cities.isNearlyAll && inCity && townNameOf(inCity);
  const inCounties = counties.isNearlyAll ? name : `${name} and others`;
  return { state, text: town ? `${town}, ${inCounties}` : inCounties };
}

export function nameOfPoints(fileName: string, sample: PointEntry[]) {
  const place = placeOf(sample);
  if (!place) return { name: fileName, area: '' };
  const { state, text } = place;
  return {
    name: `${state}/${isUnnamed(fileName) ? text : fileName}`,
    area: `${text}, ${state}`,
  };
}

export const nameOfRanges = (fileName: string, fips?: string) => ({
  name: fips ? tigerNameOf(fips) : fileName,
  area: '',
});

/** The county of a source of ranges. Its name is all that 1.5.0 kept of it. */
export function countyOfRanges(name: string) {
  const fips = name.slice(-5);
  return name === tigerNameOf(fips) ? fips : undefined;
}

export function withArea<Source extends { name: string; area: string }>(
  source: Source
) {
  const county = countyOfFips(countyOfRanges(source.name) ?? '');
  return county
    ? { ...source, area: `${county.name}, ${county.state}` }
    : source;
}

export function freeName(wanted: string, taken: string[]) {
  let name = wanted;
  for (let copy = 2; taken.includes(name); copy++) name = `${wanted} (${copy})`;
  return name;
}
