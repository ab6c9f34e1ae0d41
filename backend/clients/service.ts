import { randomUUID } from 'node:crypto';

import type { Client, ClientChange, ClientInput } from '@psf/core';

import { type Db, inTransaction } from '../db';
import { type Editor, recordEdit } from '../edits/service';
import { type Created, hasValues, requireUnchanged } from '../http/edits';
import { idTaken, invalid, notFound } from '../http/errors';
import { collapseSpaces } from '../http/validation';
import { lockClientJobs } from '../jobs/queries';
import {
  findClient,
  findClientByName,
  insertClient,
  lockClient,
  saveClient,
} from './queries';
import { finishClientRenames, startRename } from './renaming';

export { listClients } from './queries';

const nameTaken = () => invalid({ name: 'Another client has this name' });

const clientFields = (input: ClientInput) => ({
  name: collapseSpaces(input.name),
});

export async function requireClient(db: Db, id: string) {
  if (!(await findClient(db, id))) {
    throw invalid({ clientId: 'No such client' });
  }
}

export const addClient = (db: Db, input: ClientInput) =>
  inTransaction(db, async (trx): Promise<Created<Client>> => {
    const client = { id: input.id ?? randomUUID(), ...clientFields(input) };
    if (await insertClient(trx, client)) return { record: client, isNew: true };

    const stored = await findClient(trx, client.id);
    if (!stored) throw nameTaken();
    if (!hasValues(stored, client)) throw idTaken('client');
    return { record: stored, isNew: false };
  });

const saveChange = (db: Db, id: string, change: ClientChange, editor: Editor) =>
  inTransaction(db, async (trx): Promise<Client> => {
    // An upload locks its job and then, by the foreign key, the job's client.
    // Locking them in the other order would deadlock on PostgreSQL.
    await lockClientJobs(trx, id);
    const stored = await lockClient(trx, id);
    if (!stored) throw notFound('client');
    const client = { id, ...clientFields({ ...stored, ...change }) };
    requireUnchanged('client', stored, client, change.from);
    const sameName = await findClientByName(trx, client.name);
    if (sameName && sameName.id !== id) throw nameTaken();

    await saveClient(trx, client);
    await recordEdit(trx, { kind: 'client', id }, editor, {
      from: stored,
      to: client,
    });
    if (client.name !== stored.name) await startRename(trx, client);
    return client;
  });

/** Answers only once all of the client's jobs are found by its new name. */
export async function changeClient(
  db: Db,
  id: string,
  change: ClientChange,
  editor: Editor
) {
  const client = await saveChange(db, id, change, editor);
  await finishClientRenames(db);
  return client;
}
