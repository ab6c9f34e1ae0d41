import { type Selectable, sql } from 'kysely';

import { LIMITS, type ProofDocument, type SignedProof } from '@psf/core';

import { type Db, insertIfNew } from '../db';
import type { AwaitedProofsTable, ProofsTable } from '../db/proofTables';
import { toStoredJob } from '../jobs/rows';
import type { ProofFacts } from './facts';

export interface StoredProof extends Omit<SignedProof, 'pdfUrl' | 'pageUrls'> {
  pageCount: number;
  facts: ProofFacts;
  /** A hash of what it says of the signer and the company, and of its closing. */
  settingsHash: string;
}

const selectProofs = (db: Db) =>
  db
    .selectFrom('proofs')
    .select(['id', 'jobId', 'userId', 'kind', 'sha256', 'record', 'facts']);

function toStoredProof({
  record,
  facts,
  ...columns
}: Omit<Selectable<ProofsTable>, 'seq' | 'document'>): StoredProof {
  const signing = JSON.parse(record);
  // Up to 1.6.0, only the title told.
  const isNonService = signing.title?.endsWith(' of Non-Service') ?? false;
  return {
    ...columns,
    ...signing,
    facts: { isNonService, ...JSON.parse(facts) },
  };
}

/** Oldest first. */
export async function listProofsOfJobs(db: Db, jobIds: string[]) {
  const rows = await selectProofs(db)
    .where('jobId', 'in', jobIds)
    .orderBy('seq')
    .execute();
  return rows.map(toStoredProof);
}

export async function findProof(db: Db, id: string) {
  const row = await selectProofs(db)
    .select('document')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return undefined;
  const { document, ...rest } = row;
  return {
    proof: toStoredProof(rest),
    document: JSON.parse(document) as ProofDocument,
  };
}

/** Returns false if the id is taken. */
export const insertProof = (
  trx: Db,
  { id, jobId, userId, kind, sha256, facts, ...record }: StoredProof,
  document: ProofDocument
) =>
  insertIfNew(trx, 'proofs', {
    ...{ id, jobId, userId, kind, sha256 },
    record: JSON.stringify(record),
    facts: JSON.stringify(facts),
    document: JSON.stringify(document),
  });

// A literal, or neither database would use the index of these jobs.
const selectJobsToCheck = (db: Db) =>
  db.selectFrom('jobs').where('proofCheck', '=', sql.lit('due'));

export const hasJobsToCheck = async (db: Db) =>
  Boolean(
    await selectJobsToCheck(db).select('seq').limit(1).executeTakeFirst()
  );

/** A job that is being changed is left for next time, so that no sync waits for it. */
export async function lockJobsToCheck(trx: Db, limit: number) {
  const rows = await selectJobsToCheck(trx)
    .selectAll()
    .orderBy('seq')
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
  return rows.map(toStoredJob);
}

export const markJobsChecked = (trx: Db, jobIds: string[]) =>
  trx
    .updateTable('jobs')
    .set({ proofCheck: 'done' })
    .where('id', 'in', jobIds)
    .execute();

export const deleteAwaited = (trx: Db, jobIds: string[]) =>
  trx
    .deleteFrom('awaitedProofs')
    .where('jobId', 'in', jobIds)
    .returningAll()
    .execute();

export async function insertAwaited(trx: Db, rows: AwaitedProofsTable[]) {
  if (rows.length === 0) return;
  await trx.insertInto('awaitedProofs').values(rows).execute();
}

/** Signing cannot take a withdrawn proof off the list, so time does. */
const WITHDRAWN_LISTED_MS = 30 * 24 * 60 * 60 * 1000;

/** Newest first. */
export const listAwaitedProofs = (db: Db, userId: string) =>
  db
    .selectFrom('awaitedProofs')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select(['jobId', 'kind', 'reason', 'caseNumber', 'recipientName'])
    .where('userId', '=', userId)
    .where((eb) =>
      eb('reason', '!=', 'withdrawn').or(
        'since',
        '>',
        Date.now() - WITHDRAWN_LISTED_MS
      )
    )
    .orderBy('since', 'desc')
    .orderBy('jobs.seq', 'desc')
    .orderBy('kind', 'desc')
    .limit(LIMITS.awaitedProofs)
    .execute();
