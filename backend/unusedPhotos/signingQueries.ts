import type { Db } from '../db';
import type { UnfinishedSigningsTable } from '../db/tables';

export const insertSigning = (db: Db, signing: UnfinishedSigningsTable) =>
  db.insertInto('unfinishedSignings').values(signing).execute();

export const forgetSigning = (db: Db, id: string) =>
  db.deleteFrom('unfinishedSignings').where('id', '=', id).execute();

/** Each has the hash that its proof was stored with, or null if it never was. */
export const listSignings = (db: Db) =>
  db
    .selectFrom('unfinishedSignings')
    .leftJoin('proofs', 'proofs.id', 'proofId')
    .selectAll('unfinishedSignings')
    .select('proofs.sha256 as storedSha256')
    .execute();

/** A restored database cannot tell whether these went on to be signed. */
export const forgetUndecidedSignings = (db: Db) =>
  db
    .deleteFrom('unfinishedSignings')
    .where('proofId', 'not in', db.selectFrom('proofs').select('id'))
    .execute();

export async function findKnownProofIds(db: Db, ids: string[]) {
  const rows = await db
    .selectFrom('proofs')
    .select('id')
    .where('id', 'in', ids)
    .union(
      db
        .selectFrom('unfinishedSignings')
        .select('proofId as id')
        .where('proofId', 'in', ids)
    )
    .execute();
  return new Set(rows.map(({ id }) => id));
}
