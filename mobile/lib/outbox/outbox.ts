import type { AttemptInput, Draft, Job } from '@psf/core';

import type { FileStore } from '@/lib/services/types';

import type { AttemptQueue } from './attemptQueue';
import { OutboxError } from './outboxError';
import { checkBody, photoIdsOf, withPhotoMissingFlag } from './records';
import type { Outbox } from './types';

/** What the user can do to their attempts and drafts. */
export function createOutbox(
  queue: AttemptQueue,
  files: FileStore,
  findJob: (id: string) => Job | undefined
): Outbox {
  const { ledger, edits, retries } = queue;
  const { records } = ledger;
  const erasedIds = new Set<string>();
  /** Typing outruns the disk, so a waiting write takes the newest text. */
  const newestDrafts = new Map<string, Draft>();

  const jobOf = ({ id, jobId }: Draft) =>
    findJob(jobId) ?? records.get(id)?.job ?? null;

  function changeable(id: string) {
    const record = records.get(id);
    if (!record || record.stage === 'draft') throw new OutboxError('gone');
    if (record.stage === 'synced' || record.isLocked) {
      throw new OutboxError('locked');
    }
    return record;
  }

  async function closeEdit(id: string, droppedPhotoIds: string[] = []) {
    const taken = edits.get(id) ?? [];
    edits.delete(id);
    await ledger.erasePhotos([...taken, ...droppedPhotoIds]);
  }

  async function erase(id: string) {
    await ledger.erase(id);
    erasedIds.add(id);
    await closeEdit(id);
    retries.reset([id]);
  }

  async function store(form: Draft, body: AttemptInput) {
    const { id, jobId } = form;
    const before = records.get(id);
    const edited = before && before.stage !== 'draft' ? changeable(id) : null;
    const isShort = edited?.content.body.flags?.includes('photoMissing');
    await ledger.putWithCopy({
      stage: 'unsent',
      id,
      jobId,
      job: jobOf(form),
      outcome: body.outcome,
      attemptedAt: body.attemptedAt,
      content: { form, body: isShort ? withPhotoMissingFlag(body) : body },
      sequence: edited?.sequence ?? (queue.saved().at(-1)?.sequence ?? 0) + 1,
      sentPhotoIds: edited?.sentPhotoIds ?? [],
      isLocked: false,
      rejection: null,
      receipt: null,
    });
    newestDrafts.delete(id);
    await closeEdit(id, photoIdsOf(before));
    retries.reset([id]);
  }

  return {
    snapshot: queue.view.get,
    subscribe: queue.view.subscribe,

    keepDraft(draft) {
      const { id, jobId } = draft;
      newestDrafts.set(id, draft);
      return queue.change(async () => {
        const form = newestDrafts.get(id);
        const stage = records.get(id)?.stage ?? 'draft';
        if (form && stage === 'draft' && !erasedIds.has(id)) {
          const { drafts } = queue.view.get();
          if (drafts.some((kept) => kept.jobId === jobId && kept.id !== id)) {
            throw new OutboxError('draftExists');
          }
          const job = jobOf(form);
          await ledger.put({ stage, id, jobId, job, content: { form } });
        }
        if (newestDrafts.get(id) === form) newestDrafts.delete(id);
      });
    },

    discardDraft: (id) =>
      queue.change(async () => {
        if ((records.get(id)?.stage ?? 'draft') === 'draft') await erase(id);
      }),

    keepPhoto(photoId, temporaryUri) {
      for (const taken of edits.values()) taken.add(photoId);
      return ledger.adoptPhoto(photoId, temporaryUri);
    },

    dropPhoto: (photoId) =>
      queue.change(async () => {
        // A stored draft lets go first, so that it never names a missing file.
        for (const record of [...records.values()]) {
          if (record.stage !== 'draft') continue;
          if (!photoIdsOf(record).includes(photoId)) continue;
          const form = withoutPhoto(record.content.form, photoId);
          await ledger.put({ ...record, content: { form } });
        }
        await ledger.erasePhotos([photoId]);
      }),

    photoUri: (photoId) => files.viewUri(ledger.names.photoFile(photoId)),

    save: (form, body) =>
      queue.change(async () => {
        const before = records.get(form.id);
        if (erasedIds.has(form.id)) throw new OutboxError('gone');
        const isSecondTap =
          before?.stage !== 'draft' &&
          !edits.has(form.id) &&
          JSON.stringify(before?.content?.body) === JSON.stringify(body);
        if (isSecondTap) return;
        checkBody(form, body);
        await store(form, body);
      }),

    beginEdit: (id) =>
      queue.change(async () => {
        const { form } = changeable(id).content;
        if (!edits.has(id)) edits.set(id, new Set());
        return form;
      }),

    endEdit: (id) => queue.change(() => closeEdit(id)),

    remove: (id) => queue.change(async () => erase(changeable(id).id)),

    retry: (id) =>
      queue.change(async () => {
        const record = records.get(id);
        if (record?.stage === 'unsent' && record.rejection) {
          await ledger.put({ ...record, rejection: null });
        }
        retries.reset([id]);
      }),

    sendWithoutPhoto: (id) =>
      queue.change(async () => {
        const { content, rejection } = changeable(id);
        const photoId = rejection?.photoId;
        if (!photoId) throw new OutboxError('invalid', 'No photo stopped it');
        const photoIds = content.body.photoIds.filter((it) => it !== photoId);
        await store(
          withoutPhoto(content.form, photoId),
          withPhotoMissingFlag({ ...content.body, photoIds })
        );
      }),
  };
}

const withoutPhoto = (form: Draft, photoId: string): Draft => ({
  ...form,
  photos: form.photos.filter(({ id }) => id !== photoId),
});
