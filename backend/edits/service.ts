// Who last changed each field, for a colleague whose save is refused as stale.
import { isDeepStrictEqual } from 'node:util';

import type { User } from '@psf/core';

import type { Db } from '../db';
import { type EditedRecord, deleteEdits, insertEdits } from './queries';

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
  await deleteEdits(trx, edited, changed);
  if (!editor) return;
  const by = {
    userId: editor.id,
    userName: editor.name,
    at: new Date().toISOString(),
  };
  await insertEdits(
    trx,
    edited,
    changed.map((field) => ({ field, ...by }))
  );
}
