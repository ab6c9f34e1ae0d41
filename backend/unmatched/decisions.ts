// Each decision locks the attempt first. Repeating one changes nothing, and
// one that comes too late is refused with what was decided.
import { randomUUID } from 'node:crypto';

import type { JobInput, UnmatchedAttempt, User } from '@psf/core';

import { findAttempt } from '../attempts/queries';
import { storeNewAttempt } from '../attempts/service';
import { type Db, inTransaction } from '../db';
import { HttpError, invalid } from '../http/errors';
import { decisionBy } from '../jobs/events';
import { findStoredJob } from '../jobs/queries';
import { createJob, lockJob, readJob } from '../jobs/service';
import { readBody } from './body';
import {
  type UnmatchedRow,
  lockWithSiblings,
  savePhotoAttemptId,
  saveUnmatched,
} from './queries';
import {
  findLostJobId,
  listSiblings,
  photosOf,
  readUnmatched,
  requireUnmatched,
  toUnmatched,
} from './service';

/** Its field tells it from the conflict of a job that is sent twice with changes. */
const tooLate = (message: string) =>
  new HttpError('conflict', message, { status: message });

async function alreadyDecided(
  db: Db,
  { jobId, filing, voiding }: UnmatchedAttempt
) {
  if (!jobId)
    return tooLate(`${voiding?.userName} has already voided this attempt.`);
  const { caseNumber, recipientName } = await readJob(db, jobId);
  const job = caseNumber ? `${caseNumber} (${recipientName})` : recipientName;
  return tooLate(
    filing
      ? `${filing.userName} has already filed this attempt on ${job}.`
      : `This attempt has since reached ${job} from its phone.`
  );
}

const withLocked = <Result>(
  db: Db,
  id: string,
  decide: (
    trx: Db,
    unmatched: UnmatchedAttempt,
    row: UnmatchedRow
  ) => Promise<Result>
) =>
  inTransaction(db, async (trx) => {
    await lockWithSiblings(trx, id);
    const row = await requireUnmatched(trx, id);
    return decide(trx, toUnmatched(row), row);
  });

function requireValid(row: UnmatchedRow) {
  const { input, problems } = readBody(JSON.parse(row.body));
  if (input) return input;
  const paths = Object.entries(problems).map(([path, fault]) => [
    `attempt.${path}`,
    fault,
  ]);
  throw invalid(Object.fromEntries(paths));
}

/** If a different attempt has its id, it takes another, and so do its photos. */
async function claimRecordId(trx: Db, row: UnmatchedRow, sentId: string) {
  const other = await findAttempt(trx, sentId);
  if (!other && row.recordId === sentId) return sentId;
  const recordId = randomUUID();
  await saveUnmatched(trx, row.id, { recordId });
  for (const photoId of photosOf(row).heldIds) {
    if (other?.photoIds.includes(photoId)) continue;
    await savePhotoAttemptId(trx, photoId, recordId);
  }
  return recordId;
}

async function file(trx: Db, row: UnmatchedRow, jobId: string, caller: User) {
  const { userId, userName } = row;
  const input = requireValid(row);
  const id = await claimRecordId(trx, row, input.id);
  await storeNewAttempt(trx, {
    user: { id: userId, name: userName },
    input: { ...input, id, jobId, userId },
    sentAt: row.sentAt ?? undefined,
    receivedAt: new Date(row.receivedAt),
    missingPhotos: photosOf(row).missing,
    filing: decisionBy(caller),
  });
}

export const fileOnJob = (db: Db, caller: User, id: string, jobId: string) =>
  withLocked(db, id, async (trx, unmatched, row) => {
    if (unmatched.status === 'waiting') {
      await lockJob(trx, jobId);
      await file(trx, row, jobId, caller);
    } else if (unmatched.jobId !== jobId) {
      throw await alreadyDecided(trx, unmatched);
    }
    return readUnmatched(trx, id);
  });

const timeOf = (row: UnmatchedRow) => Date.parse(requireValid(row).attemptedAt);

/** Creates a job, and files the attempt and its siblings on it, oldest first. */
export const makeJobFor = (db: Db, caller: User, id: string, input: JobInput) =>
  withLocked(db, id, async (trx, unmatched, row) => {
    if (unmatched.status !== 'waiting') {
      const { jobId, filing } = unmatched;
      const isRepeat =
        filing?.userId === caller.id && jobId === (input.id ?? row.jobId);
      if (!jobId || !isRepeat) throw await alreadyDecided(trx, unmatched);
      return createJob(trx, caller, { ...input, id: jobId });
    }

    const jobId = input.id ?? (await findLostJobId(trx, row)) ?? randomUUID();
    if (await findStoredJob(trx, jobId)) {
      throw tooLate('This job has already been made. File the attempt on it.');
    }
    const rows = [row, ...(await listSiblings(trx, row))];
    await createJob(trx, caller, { ...input, id: jobId });
    for (const each of rows.sort((a, b) => timeOf(a) - timeOf(b))) {
      await file(trx, each, jobId, caller);
    }
    return { record: await readJob(trx, jobId), isNew: true };
  });

export const voidUnmatched = (
  db: Db,
  caller: User,
  id: string,
  reason: string
) =>
  withLocked(db, id, async (trx, unmatched) => {
    const { status, voiding } = unmatched;
    // After a lost reply, its own author may send it again with another reason.
    if (status !== 'waiting' && voiding?.userId !== caller.id) {
      throw await alreadyDecided(trx, unmatched);
    }
    if (voiding?.reason !== reason) {
      const decision = { ...decisionBy(caller), reason };
      await saveUnmatched(trx, id, { voiding: JSON.stringify(decision) });
    }
    return readUnmatched(trx, id);
  });

export const undoVoid = (db: Db, id: string) =>
  withLocked(db, id, async (trx, unmatched) => {
    if (unmatched.status === 'onJob')
      throw await alreadyDecided(trx, unmatched);
    await saveUnmatched(trx, id, { voiding: null });
    return readUnmatched(trx, id);
  });
