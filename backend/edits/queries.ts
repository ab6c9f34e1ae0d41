// Each edited record has a row in `settings`, so that no reply which a phone
// downloads carries an editor's name.
import type { EditedKind, FieldEdit } from '@psf/core';

import type { Db } from '../db';
import { EDITS_PREFIX } from '../db/proofTables';

export interface EditedRecord {
  kind: EditedKind;
  id: string;
}

const nameOf = ({ kind, id }: EditedRecord) => `${EDITS_PREFIX}${kind}:${id}`;

export async function listEdits(db: Db, edited: EditedRecord) {
  const row = await db
    .selectFrom('settings')
    .select('record')
    .where('name', '=', nameOf(edited))
    .executeTakeFirst();
  return row ? (JSON.parse(row.record) as FieldEdit[]) : [];
}

export function saveEdits(trx: Db, edited: EditedRecord, edits: FieldEdit[]) {
  const record = JSON.stringify(edits);
  return trx
    .insertInto('settings')
    .values({ name: nameOf(edited), record })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ record }))
    .execute();
}

export const deleteEdits = (trx: Db, edited: EditedRecord) =>
  trx.deleteFrom('settings').where('name', '=', nameOf(edited)).execute();
