import { randomUUID } from 'node:crypto';

import type { Client, ClientInput } from '@psf/core';

import { type Db, inTransaction } from '../db';
import type { Created } from '../http/edits';
import { idTaken, invalid, notFound } from '../http/errors';
import { collapseSpaces } from '../http/validation';
import { nextVersion } from '../jobs/jobRow';

const nameTaken = () => invalid({ name: 'Another client has this name' });

const named = (text: string) => ({
  name: collapseSpaces(text),
  nameKey: collapseSpaces(text).toLowerCase().normalize(),
});

const clients = (db: Db) => db.selectFrom('clients').select(['id', 'name']);
const findClient = (db: Db, id: string) =>
  clients(db).where('id', '=', id).executeTakeFirst();

export const listClients = (db: Db): Promise<Client[]> =>
  clients(db).orderBy('nameKey').execute();

export async function requireClient(db: Db, id: string) {
  if (!(await findClient(db, id))) {
    throw invalid({ clientId: 'No such client' });
  }
}

export async function addClient(
  db: Db,
  { id = randomUUID(), name }: ClientInput
): Promise<Created<Client>> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('clients')
    .values({ id, ...named(name) })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  const record = await findClient(db, id);
  if (!record) throw nameTaken();
  if (record.name !== collapseSpaces(name)) throw idTaken('client');
  return { record, isNew: Boolean(numInsertedOrUpdatedRows) };
}

export const renameClient = (db: Db, id: string, input: ClientInput) =>
  inTransaction(db, async (trx): Promise<Client> => {
    const { name, nameKey } = named(input.name);
    if (!(await findClient(trx, id))) throw notFound('client');
    const namesake = await clients(trx)
      .where('nameKey', '=', nameKey)
      .executeTakeFirst();
    if (namesake && namesake.id !== id) throw nameTaken();
    await trx
      .updateTable('clients')
      .set({ name, nameKey })
      .where('id', '=', id)
      .execute();
    // Jobs carry their client's name, so phones must fetch them again.
    await trx
      .updateTable('jobs')
      .set(nextVersion())
      .where('clientId', '=', id)
      .where('listedUntil', '>', Date.now())
      .execute();
    return { id, name };
  });
