// What a coordinator reads of the attempts that were sent for review.
import {
  type Attempt,
  type Basis,
  type JobInput,
  type MissingPhoto,
  type TrayStatus,
  type UnmatchedAttempt,
  type UnmatchedDetail,
  agreementWith,
  offsetsOfRecord,
} from '@psf/core';

import { findClientByName } from '../clients/queries';
import type { Db } from '../db';
import { timeZoneAt } from '../geocoding';
import { notFound } from '../http/errors';
import { findJob, findStoredJob } from '../jobs/queries';
import { listJobs } from '../jobs/service';
import { describePhotos } from '../photos/service';
import { findUser } from '../users/queries';
import { readBody, summarizeBody } from './body';
import {
  type UnmatchedRow,
  countUnmatched,
  findUnmatched,
  listUnmatched,
  listWaitingForJob,
} from './queries';

const MAX_LIKELY_JOBS = 10;

export function toUnmatched(row: UnmatchedRow): UnmatchedAttempt {
  const { id, userId, userName, receivedAt, cause, refusal } = row;
  const stored: Attempt | null = JSON.parse(row.record ?? 'null');
  const inTray = row.voiding ? 'void' : 'waiting';
  return {
    id,
    userId,
    userName,
    receivedAt,
    cause,
    refusal,
    attempt: summarizeBody(JSON.parse(row.body)),
    status: stored ? 'onJob' : inTray,
    jobId: row.presentJobId,
    filing: stored?.filing ?? null,
    voiding: JSON.parse(row.voiding ?? 'null'),
  };
}

export async function requireUnmatched(db: Db, id: string) {
  const row = await findUnmatched(db, id);
  if (!row) throw notFound('unmatched attempt');
  return row;
}

export async function listTray(db: Db, status: TrayStatus, cursor?: string) {
  const { items, nextCursor } = await listUnmatched(db, status, cursor);
  const total = await countUnmatched(db, status);
  return { items: items.map(toUnmatched), nextCursor, total };
}

export const countWaiting = async (db: Db) => ({
  total: await countUnmatched(db, 'waiting'),
});

/** The id of the job that the attempt names, unless the backend has that job. */
export const findLostJobId = async (db: Db, { jobId }: UnmatchedRow) =>
  jobId && !(await findStoredJob(db, jobId)) ? jobId : undefined;

/** The other attempts that wait for the same lost job, and for nothing else. */
export async function listSiblings(db: Db, row: UnmatchedRow) {
  const jobId = await findLostJobId(db, row);
  const waiting = jobId ? await listWaitingForJob(db, jobId) : [];
  return waiting.filter(
    ({ id, cause }) => id !== row.id && cause === 'noSuchJob'
  );
}

/** Gives only what the office chose. A geocoded pin and its zone are found again. */
function chosenPlaceOf({ lat, lon, pinSource, timeZone }: Partial<Basis>) {
  if (lat == null || lon == null) return {};
  return {
    ...(pinSource === 'manual' && { lat, lon }),
    ...(timeZone && timeZone !== timeZoneAt({ lat, lon }) && { timeZone }),
  };
}

async function describeLostJob(
  db: Db,
  row: UnmatchedRow,
  basis: Partial<Basis>
): Promise<Partial<JobInput>> {
  const client = await findClientByName(db, basis.clientName ?? '');
  const sender = await findUser(db, row.userId);
  return {
    id: await findLostJobId(db, row),
    caseNumber: basis.caseNumber,
    recipientName: basis.recipientName,
    recipientKind: basis.recipientKind,
    addressKind: basis.addressKind,
    documents: basis.documents,
    addressLine: basis.addressLine,
    city: basis.city,
    state: basis.state,
    county: basis.county,
    postcode: basis.postcode,
    ...chosenPlaceOf(basis),
    clientId: client?.id,
    assignedUserId: sender?.active ? sender.id : undefined,
  };
}

export async function readUnmatched(
  db: Db,
  id: string
): Promise<UnmatchedDetail> {
  const row = await requireUnmatched(db, id);
  const body = JSON.parse(row.body);
  const { attempt, problems } = readBody(body);
  return {
    ...toUnmatched(row),
    attempt,
    problems,
    body,
    lostJob: await describeLostJob(db, row, attempt.basis),
    siblingCount: (await listSiblings(db, row)).length,
  };
}

/** A photo that anyone else uploaded counts as missing, and is never shown. */
export function photosOf(row: UnmatchedRow) {
  const named: string[] = JSON.parse(row.photoIds);
  const missing: MissingPhoto[] = JSON.parse(row.missingPhotos);
  const heldIds = named.filter((id) => missing.every((it) => it.id !== id));
  return { heldIds, missing };
}

export async function listUnmatchedPhotos(db: Db, id: string) {
  const row = await requireUnmatched(db, id);
  const zoneOffsets = offsetsOfRecord(readBody(JSON.parse(row.body)).attempt);
  const { heldIds } = photosOf(row);
  return describePhotos(
    db,
    heldIds.map((photoId) => ({
      photoId,
      facts: { zoneOffsets, isVoid: row.voiding !== null },
    }))
  );
}

/** The job that it names, then those that share most with its snapshot. */
export async function listLikelyJobs(db: Db, id: string) {
  const { jobId = '', basis } = toUnmatched(
    await requireUnmatched(db, id)
  ).attempt;
  const { caseNumber, recipientName, addressLine } = basis;
  // One case can have more than a page of jobs, so the pair is searched too.
  const pair = caseNumber && recipientName && `${caseNumber} ${recipientName}`;
  const pages = await Promise.all(
    [pair, caseNumber, recipientName, addressLine]
      .filter(Boolean)
      .map((q) => listJobs(db, { q }))
  );
  const found = new Map(
    pages.flatMap(({ items }) => items.map((job) => [job.id, job]))
  );
  const similar = [...found.values()]
    .map((job) => ({
      job,
      shared: Object.values(agreementWith(basis, job)).filter(Boolean).length,
    }))
    .filter(({ job, shared }) => shared > 0 && job.id !== jobId)
    .sort((a, b) => b.shared - a.shared)
    .map(({ job }) => job);
  const named = await findJob(db, jobId);
  return [...(named ? [named] : []), ...similar].slice(0, MAX_LIKELY_JOBS);
}
