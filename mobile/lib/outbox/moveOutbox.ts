import type { FileStore } from '@/lib/services/types';

import type { AttemptQueue } from './attemptQueue';
import { OutboxError } from './outboxError';
import {
  type OutboxRecord,
  type UnsentRecord,
  isSynced,
  isUnsent,
  photoIdsOf,
} from './records';
import { requeueSent } from './restoreCheck';
import { NO_FAILURE, storedState } from './uploadState';

interface Move {
  files: FileStore;
  from: AttemptQueue;
  to: AttemptQueue;
  toUserId: string;
}

/**
 * A restore that lost an account lost all that it had sent. Back in the queue,
 * that text no longer expires.
 */
export async function requeueAllSent(queue: AttemptQueue) {
  const { sent } = queue.storage;
  const entries = sent.list();
  await requeueSent(queue, entries);
  for (const entry of entries) await queue.change(() => sent.remove(entry));
}

/** The backend holds nothing of the old account's, so each upload starts afresh. */
function asNewUsers(record: UnsentRecord, userId: string): UnsentRecord {
  const { form, body } = record.content;
  return {
    ...record,
    content: { form, body: body.userId ? { ...body, userId } : body },
    upload: {
      ...storedState(record.upload),
      ...NO_FAILURE,
      status: 'pending',
      sentPhotoIds: [],
    },
  };
}

async function moveRecord({ files, from, to }: Move, record: OutboxRecord) {
  const { storage } = to;
  const { id, jobId, stage } = record;
  await to.change(async () => {
    // A move that was cut short may have brought it already.
    const wasSent = storage.sent.list().some((it) => it.id === id);
    if (wasSent || storage.records.has(id)) return;
    const { drafts } = to.view.get();
    if (stage === 'draft' && drafts.some((it) => it.jobId === jobId)) {
      throw new OutboxError('draftExists');
    }
    for (const photoId of photoIdsOf(record)) {
      await files.copy(
        from.storage.names.photoFile(photoId),
        storage.names.photoFile(photoId)
      );
    }
    // The record goes first: a copy alone would come back without its edit.
    await storage.put(record);
    if (isUnsent(record)) await storage.putWithCopy(record);
  });
  await from.change(() => from.storage.erase(id));
}

/**
 * Gives one account's attempts, edits, drafts and photos to another. Each record
 * is whole in the new outbox before it leaves the old, so after a kill or a
 * failed write, a second call finishes the move.
 */
export async function moveOutbox(move: Move) {
  const { from, toUserId } = move;
  // They go before the new account's own. The last to move sets the offset, so
  // it is the same in a second call.
  const offset = Math.max(from.unsent().at(-1)?.sequence ?? 0, 0);
  for (const record of from.unsent()) {
    const sequence = record.sequence - offset;
    await moveRecord(move, { ...asNewUsers(record, toUserId), sequence });
  }
  for (const { id } of from.saved().filter(isSynced)) {
    await from.change(() => from.storage.erase(id));
  }
  // A job has one draft at most, and one that must wait stops no other.
  const moving = [...from.storage.records.values()]
    .filter(({ stage }) => stage === 'draft')
    .map((draft) => moveRecord(move, draft));
  await Promise.allSettled(moving);
  await Promise.all(moving);
}
