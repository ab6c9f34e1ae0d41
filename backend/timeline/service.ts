import {
  type Attempt,
  type AttemptBrief,
  type JobEvent,
  type User,
  addressOfAttempt,
  applyAmendments,
  snapshotOfAddress,
} from '@psf/core';

import { seenBy } from '../attempts/amendmentsSeenBy';
import { listAttemptsEverOn } from '../attempts/queries';
import type { Db } from '../db';
import { listStoredEvents } from '../jobs/events';
import { requireJobReader } from '../jobs/service';

function briefOf(original: Attempt, jobId: string): AttemptBrief {
  const { id, outcome, nonServiceReason, attemptedAt, userName } = original;
  const address = addressOfAttempt(original);
  const now = applyAmendments(original);
  return {
    ...{ id, outcome, nonServiceReason, attemptedAt, userName },
    address: address && snapshotOfAddress(address),
    isVoid: now.isVoid,
    isMovedAway: now.jobId !== jobId,
  };
}

const arrivalOf = (attempt: Attempt, brief: AttemptBrief): JobEvent => ({
  id: attempt.id,
  kind: 'attempted',
  userId: attempt.userId,
  userName: attempt.userName,
  at: attempt.filing?.at ?? attempt.receivedAt,
  attempt: brief,
});

/** Within one moment, a job is made and assigned, then attempted, then closed. */
const comesFirst = (arrival: JobEvent, { at, kind }: JobEvent) =>
  arrival.at === at
    ? kind !== 'created' && kind !== 'assigned'
    : arrival.at < at;

/** Stored events keep their order, whatever the clock did between them. */
function mergeByTime(changes: JobEvent[], arrivals: JobEvent[]) {
  const waiting = [...arrivals].sort((a, b) => a.at.localeCompare(b.at));
  const merged: JobEvent[] = [];
  for (const change of changes) {
    const later = waiting.findIndex((it) => !comesFirst(it, change));
    merged.push(
      ...waiting.splice(0, later < 0 ? waiting.length : later),
      change
    );
  }
  return [...merged, ...waiting];
}

/** Oldest first. Jobs of 1.3.0 and earlier have only their attempts from then. */
export async function listJobEvents(db: Db, caller: User, jobId: string) {
  await requireJobReader(db, caller, jobId);
  const stored = await listStoredEvents(db, jobId);
  const amendedIds = stored.flatMap((it) =>
    it.kind === 'amended' ? it.attemptId : []
  );
  const briefs = new Map<string, AttemptBrief>();
  const arrivals: JobEvent[] = [];
  const attempts = (await listAttemptsEverOn(db, jobId, amendedIds)).map(
    seenBy(caller, jobId)
  );
  for (const attempt of attempts) {
    const brief = briefOf(attempt, jobId);
    briefs.set(attempt.id, brief);
    if (attempt.jobId === jobId) arrivals.push(arrivalOf(attempt, brief));
  }
  const changes = stored.flatMap((event): JobEvent[] => {
    if (event.kind !== 'amended') return [event];
    const { attemptId, ...rest } = event;
    const attempt = briefs.get(attemptId);
    // The event's own copy may tell of another job.
    const amendment = attempts
      .find(({ id }) => id === attemptId)
      ?.amendments?.find(({ id }) => id === event.amendment.id);
    return attempt && amendment ? [{ ...rest, attempt, amendment }] : [];
  });
  return mergeByTime(changes, arrivals);
}
