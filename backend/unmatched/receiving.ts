import { randomUUID } from 'node:crypto';

import {
  type AttemptInput,
  type ReadableAttempt,
  type ReviewReceipt,
  type UnmatchedCause,
  type UnmatchedInput,
  photoMetaSchema,
} from '@psf/core';

import { findAttempt, listMissingAttemptIds } from '../attempts/queries';
import { type AttemptUpload, isReplayOf } from '../attempts/record';
import type { Db } from '../db';
import type { Created } from '../http/edits';
import { isJsonObject } from '../http/validation';
import { findStoredJob, wasEverAssigned } from '../jobs/queries';
import { rejoinPhotos } from '../photos/attachments';
import type { Stores } from '../stores';
import { digestOf, readBody, tryInput } from './body';
import { findByDigest, insertUnmatched } from './queries';

type Arrival = Pick<AttemptUpload, 'user' | 'sentAt' | 'receivedAt'>;

/** The sender's `refusal` could say anything, so the backend looks for itself. */
async function findCause(
  db: Db,
  userId: string,
  input: AttemptInput | undefined,
  isIdFree: boolean
): Promise<UnmatchedCause> {
  if (!input) return 'invalid';
  if ((input.userId ?? userId) !== userId) return 'otherUser';
  if (!isIdFree) return 'idTaken';
  if (!(await findStoredJob(db, input.jobId))) return 'noSuchJob';
  const wasAssigned = await wasEverAssigned(db, userId, input.jobId);
  return wasAssigned ? 'other' : 'neverAssigned';
}

async function findMissingPhotos(
  stores: Stores,
  userId: string,
  { id, jobId, photoIds = [] }: ReadableAttempt,
  photos: unknown[]
) {
  // A photo is uploaded under its attempt's id, so without one there are none.
  if (!id) return photoIds.map((photoId) => ({ id: photoId, sha256: null }));
  const descriptions = photos
    .filter((it) => isJsonObject(it) && photoIds.some((own) => own === it.id))
    .flatMap((it) => tryInput(photoMetaSchema, it).input ?? []);
  const owner = { id, jobId: jobId ?? null, userId, photoIds };
  return rejoinPhotos(stores, owner, descriptions);
}

/** Keeps any attempt for review, unless the office has it already. */
export async function receiveUnmatched(
  stores: Stores,
  arrival: Arrival,
  { attempt: body, photos, refusal = null }: UnmatchedInput
): Promise<Created<ReviewReceipt>> {
  const { db } = stores;
  const userId = arrival.user.id;
  const digest = digestOf(body);
  const receipt = ({ receivedAt }: { receivedAt: string }, isNew = false) => ({
    record: { id: (isJsonObject(body) ? body.id : null) ?? null, receivedAt },
    isNew,
  });

  const earlier = await findByDigest(db, userId, digest);
  if (earlier) return receipt(earlier);
  const { input, attempt } = readBody(body);
  const { id: attemptId = null, jobId = null } = attempt;
  // Asked first, so that an upload that lands meanwhile is seen as a replay.
  const [unusedId] = attemptId
    ? await listMissingAttemptIds(db, userId, [attemptId])
    : [];
  const stored = attemptId ? await findAttempt(db, attemptId) : undefined;
  if (
    input &&
    stored?.userId === userId &&
    isReplayOf({ ...arrival, input }, stored)
  ) {
    return receipt(stored);
  }

  const freeId = stored ? undefined : unusedId;
  const row = {
    id: randomUUID(),
    userId,
    body: JSON.stringify(body),
    digest,
    attemptId,
    jobId,
    photoIds: JSON.stringify(attempt.photoIds),
    missingPhotos: JSON.stringify(
      await findMissingPhotos(stores, userId, attempt, photos)
    ),
    recordId: freeId ?? randomUUID(),
    cause: await findCause(db, userId, input, Boolean(freeId)),
    refusal,
    sentAt: arrival.sentAt ?? null,
    receivedAt: arrival.receivedAt.toISOString(),
  };
  if (await insertUnmatched(db, row)) return receipt(row, true);
  // Another request with this body or this id got in first.
  return receiveUnmatched(stores, arrival, { attempt: body, photos, refusal });
}
