// One uploaded file is read at a time. Its state is in the database, so that any
// coordinator sees it through any of the backend's processes.
import type { AddressFiles, AddressUpload, User } from '@psf/core';

import type { Db } from '../db';
import { isPostgres } from '../db/portable';
import type { OpenFile } from '../geocoding/import/addressFile';
import {
  insertLoadingSource,
  listRetiredIds,
  listSources,
  retireLoadingSources,
  retireSource,
} from '../geocoding/import/service';
import type { Created } from '../http/edits';
import { HttpError, notFound } from '../http/errors';
import {
  findLatestUpload,
  findReading,
  findUpload,
  insertReading,
  updateReading,
} from './queries';
import type { WorkerEnd, Workers } from './workers';

export interface Importer {
  db: Db;
  workers: Workers;
}

interface Reading {
  id: string;
  sourceId: string;
}

const DEAD_AFTER_MS = 60_000;
const SHOWN_FOR_MS = 7 * 24 * 60 * 60 * 1000;

const BACKEND_FAULT =
  'The backend could not finish reading it. Its log says why. Try again.';

/** Returns false if it had ended. The source goes first, so that it cannot then go live. */
async function endReading(
  db: Db,
  { id, sourceId }: Reading,
  status: AddressUpload['status'],
  failure: string | null = null
) {
  await retireLoadingSources(db, [sourceId]);
  return updateReading(db, id, { status, failure });
}

async function deleteRetiredSoon({ db, workers }: Importer) {
  if ((await listRetiredIds(db)).length === 0) return;
  workers.start(undefined, ({ output }) => {
    if (output) workers.log.error({ output }, 'could not delete addresses');
  });
}

/** The upload that is being read, unless its worker has died unseen. */
async function findLiveReading(importer: Importer) {
  const reading = await findReading(importer.db);
  if (!reading || Date.now() - reading.touchedAt < DEAD_AFTER_MS)
    return reading;
  await endReading(importer.db, reading, 'interrupted');
  await deleteRetiredSoon(importer);
  return undefined;
}

/** On PostgreSQL, a reading may be another process's, and so is given its minute. */
export async function clearUpAfterRestart(importer: Importer) {
  const { db } = importer;
  const reading = await findReading(db);
  if (reading && !isPostgres(db)) await endReading(db, reading, 'interrupted');
  await deleteRetiredSoon(importer);
}

export async function listAddressFiles(
  importer: Importer
): Promise<AddressFiles> {
  const { db } = importer;
  await findLiveReading(importer);
  // In this order, an upload that is done has its source in the list.
  const upload = await findLatestUpload(
    db,
    new Date(Date.now() - SHOWN_FOR_MS)
  );
  return { upload: upload ?? null, sources: await listSources(db) };
}

export async function removeSource(importer: Importer, id: string) {
  if (!(await retireSource(importer.db, { id })))
    throw notFound('address file');
  await deleteRetiredSoon(importer);
}

/** Its worker notices at its next batch, and deletes what it has written. */
export async function stopReading({ db }: Importer, id: string) {
  const reading = await findReading(db);
  if (reading?.id === id) await endReading(db, reading, 'stopped');
  const upload = await findUpload(db, id);
  if (!upload) throw notFound('upload');
  if (upload.status === 'done') {
    throw new HttpError(
      'conflict',
      'This file has already been imported. Remove it from the list.'
    );
  }
}

const anotherIsRead = () =>
  new HttpError(
    'conflict',
    'Another file is being read. Upload this one when that has ended.'
  );

async function afterWorker(importer: Importer, ours: Reading, end: WorkerEnd) {
  const { db, workers } = importer;
  if (end.wasStopped) await endReading(db, ours, 'interrupted');
  else if (await endReading(db, ours, 'failed', BACKEND_FAULT)) {
    workers.log.error({ output: end.output }, 'could not read an address file');
  }
}

async function startReading(
  importer: Importer,
  caller: User,
  id: string,
  file: OpenFile
) {
  const { db, workers } = importer;
  const sourceId = await insertLoadingSource(db);
  const ours = { id, sourceId, fileName: file.name, userName: caller.name };
  if (!(await insertReading(db, ours))) {
    await retireLoadingSources(db, [sourceId]);
    return false;
  }
  const onEnd = (end: WorkerEnd) => afterWorker(importer, ours, end);
  try {
    // The name could be a person's, and an error's message goes to the log.
    workers.start({ id, file: { ...file, sourceId, label: id } }, onEnd);
  } catch (error) {
    await onEnd({ wasStopped: false, output: String(error) });
  }
  return true;
}

/** `receive` is called only if the file is wanted, so a refusal reads no body. */
export async function storeUpload(
  importer: Importer,
  caller: User,
  id: string,
  receive: (take: (file: OpenFile) => Promise<boolean>) => Promise<boolean>
): Promise<Created<AddressUpload>> {
  const { db } = importer;
  const reading = await findLiveReading(importer);
  const isWanted = !reading && !(await findUpload(db, id));
  const isNew =
    isWanted &&
    (await receive((file) => startReading(importer, caller, id, file)));
  const record = await findUpload(db, id);
  if (!record) throw anotherIsRead();
  return { record, isNew };
}
