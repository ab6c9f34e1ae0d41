import type { Client } from '@psf/core';

import { type Db, insertIfNew } from '../db';

/** Names that differ only in case have one key, which is unique. */
const nameKeyOf = (name: string) => name.toLowerCase().normalize();

const selectClients = (db: Db) =>
  db.selectFrom('clients').select(['id', 'name']);

export const listClients = (db: Db): Promise<Client[]> =>
  selectClients(db).orderBy('nameKey').execute();

export const findClient = (db: Db, id: string) =>
  selectClients(db).where('id', '=', id).executeTakeFirst();

export const lockClient = (trx: Db, id: string) =>
  selectClients(trx).where('id', '=', id).forUpdate().executeTakeFirst();

export const findClientByName = (db: Db, name: string) =>
  selectClients(db).where('nameKey', '=', nameKeyOf(name)).executeTakeFirst();

/** Returns false if the id or the name is taken. */
export const insertClient = (db: Db, client: Client) =>
  insertIfNew(db, 'clients', { ...client, nameKey: nameKeyOf(client.name) });

export const saveClient = (db: Db, { id, ...fields }: Client) =>
  db
    .updateTable('clients')
    .set({ ...fields, nameKey: nameKeyOf(fields.name) })
    .where('id', '=', id)
    .execute();

export const markAsRenamed = (trx: Db, id: string) =>
  trx
    .updateTable('clients')
    .set({ renamedUpToSeq: 0 })
    .where('id', '=', id)
    .execute();

interface Rename {
  id: string;
  renamedUpToSeq: number;
}

export const findUnfinishedRename = (db: Db): Promise<Rename | undefined> =>
  db
    .selectFrom('clients')
    .select(['id', 'renamedUpToSeq'])
    .where('renamedUpToSeq', 'is not', null)
    .$narrowType<Rename>()
    .limit(1)
    .executeTakeFirst();

/** Null ends it. Nothing changes if a later rename has started it over. */
export const advanceRename = (trx: Db, from: Rename, toSeq: number | null) =>
  trx
    .updateTable('clients')
    .set({ renamedUpToSeq: toSeq })
    .where((eb) => eb.and(from))
    .execute();
