// How an upload and the deletion of unused photos keep out of each other's way.
// The deletion itself is in `unusedPhotos/`.
import type { ExpressionBuilder } from 'kysely';

import type { Db } from '../db';
import type { Tables } from '../db/tables';

/** Far longer than a store may take, so a deletion this old was cut short. */
const DELETION_TIMEOUT_MS = 5 * 60 * 1000;

/** A start far in the future was written by a wrong clock, and is over too. */
export const isNotBeingDeleted = (
  eb: ExpressionBuilder<Tables, 'looseFiles'>
) =>
  eb.not(
    eb.between(
      'deletingSince',
      Date.now() - DELETION_TIMEOUT_MS,
      Date.now() + DELETION_TIMEOUT_MS
    )
  );

/**
 * Puts off the deletion of these photos. Call it before writing or rejoining
 * their files. If one is being deleted now it throws, and the phone tries again.
 */
export async function keepPhotos(db: Db, ids: string[]) {
  if (ids.length === 0) return;
  // This comes first, because it waits for a deletion that is taking the row.
  await db
    .updateTable('photos')
    .set({ unusedSince: Date.now() })
    .where('id', 'in', ids)
    .where('unusedSince', 'is not', null)
    .execute();
  await db
    .deleteFrom('looseFiles')
    .where('photoId', 'in', ids)
    .where(isNotBeingDeleted)
    .execute();
  const file = await db
    .selectFrom('looseFiles')
    .select('photoId')
    .where('photoId', 'in', ids)
    .executeTakeFirst();
  if (file) throw new Error(`Photo ${file.photoId} is being deleted.`);
}
