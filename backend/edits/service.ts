// Who last changed each field, for a colleague whose save is refused as stale.
import { isDeepStrictEqual } from 'node:util';

import type { User } from '@psf/core';

import type { Db } from '../db';
import { type EditedRecord, listEdits, saveEdits } from './queries';

export { deleteEdits, listEdits } from './queries';

/** Undefined for a change that no user made, as from the command line. */
export type Editor = Pick<User, 'id' | 'name'> | undefined;

/** `trx` must hold the record's lock. */
export async function recordEdit<Item extends object>(
  trx: Db,
  edited: EditedRecord,
  editor: Editor,
  { from, to }: { from: Item; to: Item }
) {
  const changed = (Object.keys(to) as (keyof Item & string)[]).filter(
    (field) =>
      field !== 'updatedAt' && !isDeepStrictEqual(from[field], to[field])
  );
  if (changed.length === 0) return;
  const earlier = (await listEdits(trx, edited)).filter(
    ({ field }) => !changed.some((name) => name === field)
  );
  const at = new Date().toISOString();
  const latest = changed.flatMap((field) =>
    editor ? { field, userId: editor.id, userName: editor.name, at } : []
  );
  await saveEdits(trx, edited, [...earlier, ...latest]);
}
