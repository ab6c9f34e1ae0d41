import type { ImportResult, Job } from '@psf/core';

import type { Db } from '../db';
import { inChunks } from '../db/chunks';
import type { ImportsTable } from '../db/importTables';
import { sortKeyOf } from '../db/listTable';
import type { Layout } from './columns';

const VALUES_PER_QUERY = 2000;
const LAYOUTS_REMEMBERED = 20;

export type KnownJob = Pick<Job, 'id' | 'status' | 'dueDate'>;

async function readInChunks<Row>(
  values: string[],
  read: (some: string[]) => Promise<Row[]>
) {
  const found: Row[][] = [];
  for (const some of inChunks([...new Set(values)], VALUES_PER_QUERY)) {
    found.push(await read(some));
  }
  return found.flat();
}

/** Newest first. */
export async function listLayouts(db: Db, clientId: string) {
  const rows = await db
    .selectFrom('imports')
    .select('layout')
    .where('clientId', '=', clientId)
    .orderBy('seq', 'desc')
    .limit(LAYOUTS_REMEMBERED)
    .execute();
  return rows.map(({ layout }): Layout => JSON.parse(layout));
}

export async function listJobsOfRecipients(
  db: Db,
  clientId: string,
  names: string[]
) {
  const rows = await readInChunks(names.map(sortKeyOf), (keys) =>
    db
      .selectFrom('jobList')
      .innerJoin('jobs', 'jobs.seq', 'jobList.seq')
      .select(['id', 'jobs.seq', 'jobList.status', 'jobs.dueDate'])
      .select(['recipientName', 'caseNumber', 'clientReference'])
      .select(['plaintiff', 'addressLine', 'postcode', 'documents'])
      .where('recipientOrder', 'in', keys)
      .where('jobList.clientId', '=', clientId)
      .execute()
  );
  return rows.map((row) => ({
    ...row,
    documents: JSON.parse(row.documents) as string[],
  }));
}

/** A deleted job may be imported again. */
export const listImportedJobs = (db: Db, keys: string[]) =>
  readInChunks(keys, (some) =>
    db
      .selectFrom('importedRows')
      .innerJoin('jobs', 'jobs.id', 'jobId')
      .select(['key', 'id', 'seq', 'status', 'dueDate'])
      .where('key', 'in', some)
      .where('status', '!=', 'deleted')
      .$narrowType<Pick<Job, 'status'>>()
      .execute()
  );

/** It changes whenever the client gains a job. */
export async function newestJobSeq(db: Db, clientId: string) {
  const newest = await db
    .selectFrom('jobList')
    .select('seq')
    .where('clientId', '=', clientId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return newest?.seq;
}

/** One import for a client at a time. A stronger lock would hold up uploads. */
export const lockClientImports = (trx: Db, clientId: string) =>
  trx
    .selectFrom('clients')
    .select('id')
    .where('id', '=', clientId)
    .forNoKeyUpdate()
    .execute();

export const findImport = (
  db: Db,
  id: string
): Promise<ImportResult | undefined> =>
  db
    .selectFrom('imports')
    .select(['id', 'created', 'duplicates'])
    .where('id', '=', id)
    .executeTakeFirst();

export async function insertImport(
  trx: Db,
  record: Omit<ImportsTable, 'seq'>,
  rows: { key: string; jobId: string }[]
) {
  await trx.insertInto('imports').values(record).execute();
  for (const some of inChunks(rows, VALUES_PER_QUERY)) {
    await trx.insertInto('importedRows').values(some).execute();
  }
}
