import type { AttemptInput, Draft, Job } from '@psf/core';

import type { FileStore } from '@/lib/services/types';

import type { AttemptQueue } from './attemptQueue';
import { checkBody } from './checkBody';
import { OutboxError } from './outboxError';
import { isSynced, photoIdsOf } from './records';
import type { UploadEvent } from './transitions';
import type { Outbox } from './types';
import { JUST_SAVED } from './uploadState';

interface OutboxOptions {
  queue: AttemptQueue;
  files: FileStore;
  findJob(id: string): Job | undefined;
  /** Called when the user has made an attempt ready to be sent. */
  requestUpload(): void;
}

const withoutPhoto = (form: Draft, photoId: string): Draft => ({
  ...form,
  photos: form.photos.filter(({ id }) => id !== photoId),
});

const withPhotoMissingFlag = (body: AttemptInput): AttemptInput => ({
  ...body,
  flags: [...new Set([...(body.flags ?? []), 'photoMissing' as const])],
});

const isSameJson = (a: unknown, b: unknown) =>
  JSON.stringify(a) === JSON.stringify(b);

/** What the user can do to their attempts and drafts. */
export function createOutbox(options: OutboxOptions): Outbox {
  const { queue, files, findJob, requestUpload } = options;
  const { storage } = queue;
  const { records } = storage;
  const erasedIds = new Set<string>();
  /** The photos taken since each open edit began. */
  const editPhotoIds = new Map<string, Set<string>>();

  const jobOf = ({ id, jobId }: Draft) =>
    findJob(jobId) ?? records.get(id)?.job ?? null;

  /** The record as the event would leave it. Throws if that is not allowed. */
  function previewOrThrow(id: string, event: UploadEvent) {
    const record = queue.preview(id, event);
    if (record) return record;
    const isSaved = records.get(id)?.stage === 'saved';
    throw new OutboxError(isSaved ? 'locked' : 'gone');
  }

  async function eraseUnusedPhotos(id: string, oldPhotoIds: string[] = []) {
    const takenInEdit = editPhotoIds.get(id) ?? [];
    editPhotoIds.delete(id);
    await storage.erasePhotos([...takenInEdit, ...oldPhotoIds]);
  }

  async function erase(id: string) {
    await storage.erase(id);
    erasedIds.add(id);
    await eraseUnusedPhotos(id);
  }

  /** Typing outruns the disk, so a waiting write takes the newest text. */
  function newestOnly(write: (form: Draft) => Promise<void>) {
    const newest = new Map<string, Draft>();
    return (draft: Draft) => {
      const { id } = draft;
      newest.set(id, draft);
      return queue.change(async () => {
        const form = newest.get(id);
        if (form) await write(form);
        if (newest.get(id) === form) newest.delete(id);
      });
    };
  }

  async function storeDraft(form: Draft) {
    const { id, jobId } = form;
    if (erasedIds.has(id) || records.get(id)?.stage === 'saved') return;
    const { drafts } = queue.view.get();
    if (drafts.some((kept) => kept.jobId === jobId && kept.id !== id)) {
      throw new OutboxError('draftExists');
    }
    const job = jobOf(form);
    await storage.put({ stage: 'draft', id, jobId, job, content: { form } });
  }

  async function storeEdit(form: Draft) {
    const isAsSaved = isSameJson(form, records.get(form.id)?.content?.form);
    const unsavedEdit = isAsSaved ? null : form;
    const record = queue.preview(form.id, { type: 'editChanged', unsavedEdit });
    if (record) await storage.put(record);
  }

  async function store(form: Draft, body: AttemptInput) {
    const { id, jobId } = form;
    const before = records.get(id);
    const edited =
      before?.stage === 'saved'
        ? previewOrThrow(id, { type: 'editSaved' })
        : null;
    const lostPhoto = edited?.content.body.flags?.includes('photoMissing');
    await storage.putWithCopy({
      stage: 'saved',
      id,
      jobId,
      job: jobOf(form),
      outcome: body.outcome,
      attemptedAt: body.attemptedAt,
      content: { form, body: lostPhoto ? withPhotoMissingFlag(body) : body },
      sequence: edited?.sequence ?? queue.nextSequence(),
      upload: edited?.upload ?? JUST_SAVED,
      receipt: null,
    });
    await eraseUnusedPhotos(id, photoIdsOf(before));
  }

  return {
    snapshot: queue.view.get,
    subscribe: queue.view.subscribe,

    keepDraft: newestOnly(storeDraft),
    keepEdit: newestOnly(storeEdit),

    discardDraft: (id) =>
      queue.change(async () => {
        if ((records.get(id)?.stage ?? 'draft') === 'draft') await erase(id);
      }),

    keepPhoto(photoId, temporaryUri) {
      for (const taken of editPhotoIds.values()) taken.add(photoId);
      return storage.addPhoto(photoId, temporaryUri);
    },

    copyPhoto: (fromId, toId) => storage.copyPhoto(fromId, toId),

    dropPhoto: (photoId) =>
      queue.change(async () => {
        // A stored draft drops it first, so that it never names a missing file.
        for (const record of [...records.values()]) {
          if (record.stage !== 'draft') continue;
          if (!photoIdsOf(record).includes(photoId)) continue;
          const form = withoutPhoto(record.content.form, photoId);
          await storage.put({ ...record, content: { form } });
        }
        await storage.erasePhotos([photoId]);
      }),

    photoUri: (photoId) => files.viewUri(storage.names.photoFile(photoId)),

    async save(form, body) {
      await queue.change(async () => {
        const before = records.get(form.id);
        if (erasedIds.has(form.id)) throw new OutboxError('gone');
        const isSecondTap =
          before?.stage === 'saved' &&
          !before.upload.isEditing &&
          isSameJson(before.content?.body, body);
        if (isSecondTap) return;
        checkBody(form, body);
        await store(form, body);
      });
      requestUpload();
    },

    beginEdit: (id) =>
      queue.change(() => {
        const record = previewOrThrow(id, { type: 'editOpened' });
        records.set(id, record);
        if (!editPhotoIds.has(id)) editPhotoIds.set(id, new Set());
        return record.upload.unsavedEdit ?? record.content.form;
      }),

    async endEdit(id) {
      // Both take their turn at the lock now, ahead of any later edit.
      await Promise.all([
        queue.change(() => eraseUnusedPhotos(id)),
        queue.apply({ type: 'editClosed' }, [id]),
      ]);
      requestUpload();
    },

    async discardEdit(id) {
      await queue.change(async () => {
        const photoIds = photoIdsOf(records.get(id));
        await storage.put(previewOrThrow(id, { type: 'editDiscarded' }));
        await eraseUnusedPhotos(id, photoIds);
      });
      requestUpload();
    },

    holdForQuestion(id) {
      void queue.apply({ type: 'questionOpened' }, [id]);
      return () =>
        void queue.apply({ type: 'questionClosed' }, [id]).then(requestUpload);
    },

    remove: (id) =>
      queue.change(() => erase(previewOrThrow(id, { type: 'deleted' }).id)),

    async retry(id) {
      await queue.apply({ type: 'retryPressed' }, [id]);
      requestUpload();
    },

    async sendWithoutPhoto(id) {
      await queue.change(async () => {
        const { content, upload } = previewOrThrow(id, { type: 'editOpened' });
        const photoId = upload.failure?.photoId;
        if (!photoId) throw new OutboxError('invalid', 'No photo stopped it');
        if (upload.unsavedEdit) {
          throw new OutboxError('invalid', 'It has an unfinished edit');
        }
        const photoIds = content.body.photoIds.filter((it) => it !== photoId);
        await store(
          withoutPhoto(content.form, photoId),
          withPhotoMissingFlag({ ...content.body, photoIds })
        );
      });
      requestUpload();
    },

    async sendForReview(id) {
      const { failure } =
        queue.unsent().find((it) => it.id === id)?.upload ?? {};
      if (failure?.cause !== 'refused') return;
      const refusal = failure.message;
      await queue.apply({ type: 'reviewNeeded', refusal }, [id]);
      requestUpload();
    },

    dismiss: (id) =>
      queue.change(async () => {
        if (isSynced(records.get(id))) await erase(id);
      }),
  };
}
