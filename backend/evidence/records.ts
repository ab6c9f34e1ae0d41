// What an evidence file tells of a job. It may go to a court or to the other side.
import {
  type Attempt,
  type Job,
  type JobChange,
  type JobEvent,
  type User,
  addressesOf,
  applyAmendments,
  earliestFirst,
} from '@psf/core';

import { listAttemptsEverOn } from '../attempts/queries';
import { doorOffsetsOf } from '../attempts/standing';
import { type Db, inTransaction } from '../db';
import { lockJob, readJob } from '../jobs/service';
import { listMailings } from '../mailings/queries';
import { findPhotos } from '../photos/queries';
import { doorTime } from '../proofs/facts';
import { loadJobRecord } from '../proofs/jobRecords';
import { listStandings } from '../proofs/standing';
import { listJobEvents } from '../timeline/service';

/** Only these are given, so a new field stays in the office until it is listed. */
const JOB_FIELDS = [
  ...['id', 'court', 'plaintiff', 'defendant', 'caseNumber', 'jurisdiction'],
  ...['recipientName', 'recipientKind', 'documents', 'receivedAt', 'status'],
  ...['clientName', 'clientReference', 'dueDate', 'isRush', 'assignedUserId'],
  ...['mailingDueDate', 'isServiceSetAside'],
] as const satisfies (keyof Job)[];

const SHOWN_CHANGES: string[] = [...JOB_FIELDS, 'address', 'otherAddress'];

/** Stands where a text was left out, so that nothing is hidden without a trace. */
export const WITHHELD = '[withheld]';

const withheld = (value: unknown) => (value ? WITHHELD : value);

const shownJob = (job: Job) => ({
  ...Object.fromEntries(JOB_FIELDS.map((field) => [field, job[field]])),
  addresses: addressesOf(job).map(({ zoneOffsets, ...address }) => address),
  instructions: withheld(job.instructions),
  hazard: withheld(job.hazard),
});

const shownAttempt = (attempt: Attempt): Attempt =>
  attempt.hazard ? { ...attempt, hazard: WITHHELD } : attempt;

const shownChange = (change: JobChange) =>
  SHOWN_CHANGES.includes(change.field)
    ? change
    : { ...change, from: withheld(change.from), to: withheld(change.to) };

const shownEvent = (event: JobEvent) =>
  event.kind === 'edited'
    ? { ...event, changes: event.changes.map(shownChange) }
    : event;

/** Whatever changes a job takes its lock, so this reads it as of one moment. */
const readUnderLock = (db: Db, caller: User, jobId: string) =>
  inTransaction(db, async (trx) => {
    const storedJob = await lockJob(trx, jobId);
    const events = await listJobEvents(trx, caller, jobId);
    const amendedIds = events.flatMap((event) =>
      event.kind === 'amended' ? event.attempt.id : []
    );
    const { record, signed } = await loadJobRecord(trx, storedJob);
    return {
      ...{ storedJob, events, signed },
      readAt: new Date(),
      job: await readJob(trx, jobId),
      arrived: await listAttemptsEverOn(trx, jobId, amendedIds),
      mailings: await listMailings(trx, jobId),
      standings: listStandings(record, signed),
    };
  });

export async function readRecords(db: Db, caller: User, jobId: string) {
  const { storedJob, job, events, signed, standings, ...read } =
    await readUnderLock(db, caller, jobId);
  const arrived = read.arrived.map(shownAttempt);
  const attempts = arrived
    .map(applyAmendments)
    .sort(earliestFirst)
    .map((attempt) => ({
      ...attempt,
      isMovedAway: attempt.jobId !== jobId,
    }));
  // The row of a photo that an attempt names never changes.
  const photoRows = await findPhotos(
    db,
    attempts.flatMap(({ photoIds }) => photoIds)
  );

  const photos = attempts.flatMap((attempt) => {
    const { id: attemptId, isVoid, isMovedAway, missingPhotos = [] } = attempt;
    const offsets = doorOffsetsOf(attempt, storedJob);
    return attempt.photoIds.map((id) => {
      const lost = missingPhotos.find((photo) => photo.id === id);
      // A photo counts as missing also if it is someone else's.
      const row = lost ? undefined : photoRows.find((it) => it.id === id);
      const received = row && {
        takenAt: row.takenAt,
        takenAtTheDoor: doorTime(row.takenAt, offsets),
        ...{ lat: row.lat, lon: row.lon, sha256: row.sha256 },
      };
      return { id, attemptId, isVoid, isMovedAway, received };
    });
  });

  const proofs = signed.map((proof) => {
    const standing = standings.find(
      ({ versions }) => versions.at(-1)?.id === proof.id
    );
    const outdatedBecause = standing?.changes ?? ['A later version amends it.'];
    const { id, kind, title, userId, userName, signedAt } = proof;
    const { place, onPaper, sha256 } = proof;
    return {
      ...{ id, kind, title, userId, userName, signedAt, place, onPaper },
      state: outdatedBecause.length > 0 ? 'outdated' : 'current',
      ...{ outdatedBecause, sha256 },
    };
  });

  return {
    ...{ arrived, attempts, photos, proofs },
    readAt: read.readAt,
    heading: { caseNumber: job.caseNumber, recipientName: job.recipientName },
    job: shownJob(job),
    mailings: read.mailings,
    events: events.map(shownEvent),
  };
}
export type Records = Awaited<ReturnType<typeof readRecords>>;
