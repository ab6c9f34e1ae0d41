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
