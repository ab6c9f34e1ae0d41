// Tells an earlier download of the same addresses by its content. In doubt, both stay.
import { sql } from 'kysely';

import type { AddressSource } from '@psf/core';

import type { Db } from '../../db';
import type { PointEntry } from './addressFile';
import { countyOfRanges, isUnnamed, stemOf } from './naming';

type Source = Omit<AddressSource, 'importedAt' | 'area'>;
type Door = Pick<PointEntry, 'street' | 'house' | 'lat' | 'lon'>;
type Likeness = 'street' | 'door';

const SAMPLE_SIZE = 500;
const MIN_SIZE_SHARE = 0.9;
/** What a publisher drops and adds between two downloads. */
const mayBeDropped = (sampled: number) => 0.03 * sampled;
const mayBeAdded = (sampled: number) => Math.max(1, 0.2 * sampled);
/** About 2 km, and 200 m. */
const NEAR_DEGREES = { street: 0.02, door: 0.002 };

/** Evenly spread through the source's index. A small source gives every door. */
async function* sampleOf(db: Db, { id, count }: Source) {
  let door: Door | undefined = { street: '', house: '', lat: 0, lon: 0 };
  for (;;) {
    const { street, house }: Door = door;
    door = await db
      .selectFrom('addressPoints')
      .select(['street', 'house', 'lat', 'lon'])
      .where('sourceId', '=', id)
      .where(sql<boolean>`(street, house) > (${street}, ${house})`)
      .orderBy('street')
      .orderBy('house')
      .limit(1)
      .offset(Math.floor(count / SAMPLE_SIZE))
      .executeTakeFirst();
    if (!door) return;
    yield door;
  }
}

async function has(db: Db, { id }: Source, door: Door, likeness: Likeness) {
  const { street, house, lat, lon } = door;
  const near = NEAR_DEGREES[likeness];
  const found = await db
    .selectFrom('addressPoints')
    .select('house')
    .where((eb) => eb.and({ sourceId: id, street }))
    .$if(likeness === 'door', (query) => query.where('house', '=', house))
    .where((eb) => eb.between('lat', lat - near, lat + near))
    .where((eb) => eb.between('lon', lon - near, lon + near))
    .limit(1)
    .executeTakeFirst();
  return found !== undefined;
}

async function isWithin(
  db: Db,
  [part, whole]: [Source, Source],
  likeness: Likeness,
  mayLack: (sampled: number) => number
) {
  let [sampled, lacking] = [0, 0];
  for await (const door of sampleOf(db, part)) {
    sampled += 1;
    if (!(await has(db, whole, door, likeness))) lacking += 1;
    if (lacking > mayLack(SAMPLE_SIZE)) return false;
  }
  return sampled > 0 && lacking <= mayLack(sampled);
}

/**
 * The new file must have what the old one had: its streets if they share a name,
 * and else its very doors. Unless someone gave them the same name, the old one
 * must also have most of the new, so that a county leaves its city's file alone.
 */
export async function replaces(db: Db, next: Source, old: Source) {
  if (next.kind === 'ranges' || old.kind === 'ranges') {
    return next.name === old.name && countyOfRanges(old.name) !== undefined;
  }
  if (next.count + 1 < MIN_SIZE_SHARE * old.count) return false;
  const isSameName = stemOf(next.fileName) === stemOf(old.fileName);
  const likeness = isSameName ? 'street' : 'door';
  if (!(await isWithin(db, [old, next], likeness, mayBeDropped))) return false;
  if (isSameName && !isUnnamed(old.fileName)) return true;
  return isWithin(db, [next, old], likeness, mayBeAdded);
}
