import { randomUUID } from 'node:crypto';

import {
  type Decision,
  type Mailing,
  type MailingInput,
  type User,
  addressesOf,
  stampInZone,
} from '@psf/core';

import { type Db, inTransaction } from '../db';
import { zoneOffsetsOf } from '../geocoding';
import { type Created, hasValues } from '../http/edits';
import { HttpError, idTaken, invalid, notFound } from '../http/errors';
import { collapseSpaces } from '../http/validation';
import { decisionBy } from '../jobs/events';
import type { StoredJob } from '../jobs/rows';
import { saveJob } from '../jobs/saveJob';
import { lockJob, requireJobReader, requireReaderOf } from '../jobs/service';
import { insertMailing, listMailings, saveMailing } from './queries';

export async function listJobMailings(db: Db, caller: User, jobId: string) {
  await requireJobReader(db, caller, jobId);
  return listMailings(db, jobId);
}

async function lockOwnJob(trx: Db, caller: User, jobId: string) {
  const job = await lockJob(trx, jobId);
  requireReaderOf(job, caller);
  return job;
}

async function updateJob(
  trx: Db,
  job: StoredJob,
  by: Decision,
  mailing: Mailing
) {
  const dates = (await listMailings(trx, job.id))
    .filter(({ voiding }) => !voiding)
    .map(({ date }) => date);
  await saveJob(trx, job, by, {
    facts: { lastMailedOn: dates.sort().at(-1) ?? null },
    cause: { kind: mailing.voiding ? 'mailingVoided' : 'mailed', mailing },
  });
}

/** The sender may be east of the door, where it is already tomorrow. */
const EASTMOST_ZONE = 'America/Puerto_Rico';

function requireNotFuture(date: string, job: StoredJob) {
  const zones = addressesOf(job).map(({ timeZone = 'UTC' }) => timeZone);
  const todayIn = (zone: string) =>
    stampInZone(Date.now(), zoneOffsetsOf(zone)).slice(0, 10);
  if ([...zones, EASTMOST_ZONE].every((zone) => date > todayIn(zone))) {
    throw invalid({ date: 'Is in the future' });
  }
}

export const recordMailing = (
  db: Db,
  caller: User,
  jobId: string,
  input: MailingInput,
  at?: Date
) =>
  inTransaction(db, async (trx): Promise<Created<Mailing>> => {
    const job = await lockOwnJob(trx, caller, jobId);
    requireNotFuture(input.date, job);
    const fields = {
      id: input.id ?? randomUUID(),
      jobId,
      date: input.date,
      sender: collapseSpaces(input.sender ?? '') || caller.name,
      city: collapseSpaces(input.city),
      address: collapseSpaces(input.address),
      class: input.class,
      trackingNumber: collapseSpaces(input.trackingNumber ?? ''),
    };
    const mailing = {
      ...fields,
      recording: decisionBy(caller, at),
      voiding: null,
    };
    if (await insertMailing(trx, mailing)) {
      await updateJob(trx, job, mailing.recording, mailing);
      return { record: mailing, isNew: true };
    }
    const stored = (await listMailings(trx, jobId)).find((it) =>
      hasValues(it, fields)
    );
    if (!stored) throw idTaken('mailing');
    return { record: stored, isNew: false };
  });

/** A mailing that was recorded wrongly stays in view, and no longer counts. */
export const voidMailing = (
  db: Db,
  caller: User,
  { id: jobId, mailingId }: { id: string; mailingId: string },
  reason: string
) =>
  inTransaction(db, async (trx) => {
    const job = await lockOwnJob(trx, caller, jobId);
    const mailings = await listMailings(trx, jobId);
    const stored = mailings.find(({ id }) => id === mailingId);
    if (!stored) throw notFound('mailing');
    if (
      caller.role !== 'coordinator' &&
      caller.id !== stored.recording.userId
    ) {
      throw new HttpError(
        'forbidden',
        'Only whoever recorded this mailing, or a coordinator, may void it.'
      );
    }
    if (stored.voiding) return stored;
    const by = decisionBy(caller);
    const mailing = { ...stored, voiding: { ...by, reason: reason.trim() } };
    await saveMailing(trx, mailing);
    await updateJob(trx, job, by, mailing);
    return mailing;
  });
