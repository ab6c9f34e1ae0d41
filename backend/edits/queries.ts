import type { EditedKind, FieldEdit } from '@psf/core';

import type { Db } from '../db';

export interface EditedRecord {
  kind: EditedKind;
  id: string;
}

export const listEdits = (
  db: Db,
  { kind, id }: EditedRecord
): Promise<FieldEdit[]> =>
  db
    .selectFrom('fieldEdits')
    .select(['field', 'userId', 'userName', 'at'])
    .where('kind', '=', kind)
    .where('recordId', '=', id)
    .orderBy('at')
    .execute();

export const insertEdits = (
  trx: Db,
  { kind, id }: EditedRecord,
  edits: FieldEdit[]
) =>
  trx
    .insertInto('fieldEdits')
    .values(edits.map((edit) => ({ kind, recordId: id, ...edit })))
    .execute();

/** Of these fields, or else of the whole record. */
export function deleteEdits(
  trx: Db,
  { kind, id }: EditedRecord,
  fields?: string[]
) {
  const all = trx
    .deleteFrom('fieldEdits')
    .where('kind', '=', kind)
    .where('recordId', '=', id);
  return (fields ? all.where('field', 'in', fields) : all).execute();
}
