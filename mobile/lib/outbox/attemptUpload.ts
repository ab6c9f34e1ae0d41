import type { PhotoMeta } from '@psf/core';

import { ApiError } from '@/lib/api/apiError';
import type { FieldApi } from '@/lib/api/types';
import type { Device } from '@/lib/device';
import type { UploadFailureReport } from '@/lib/services/types';

import type { AttemptQueue } from './attemptQueue';
import type { UnsentRecord } from './records';
import type { UploadFailure } from './types';

/** Statuses that blame the photo itself, and not the job or the sender. */
const BAD_PHOTO_STATUSES = [409, 413, 415, 422];

const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.kind === 'refused';

const refusedBy = ({ message }: ApiError): UploadFailure => ({
  cause: 'refused',
  message,
  photoId: null,
});

/** One try at sending one attempt: its photos, and then its body. */
export class AttemptUpload {
  /** The step under way, for the crash log. */
  step: UploadFailureReport['step'] = 'photo';
  private readonly device: Device;
  private readonly api: FieldApi;
  private readonly queue: AttemptQueue;
  private readonly record: UnsentRecord;

  constructor(
    device: Device,
    api: FieldApi,
    queue: AttemptQueue,
    record: UnsentRecord
  ) {
    this.device = device;
    this.api = api;
    this.queue = queue;
    this.record = record;
  }

  /** Rejects when a later try may succeed, leaving the attempt uploading. */
  async run() {
    const { api, queue } = this;
    const { id, content, upload } = this.record;
    const photoFailure = await this.sendPhotos();
    // The backend may already hold a locked attempt, and only it can say.
    if (photoFailure && !upload.isLocked) return this.reject(photoFailure);

    this.step = 'attempt';
    if (!(await queue.lock(id))) return;
    try {
      await queue.confirm(id, await api.uploadAttempt(content.body));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const lacksPhoto = error.problem?.code === 'photoNotHeld';
      if (lacksPhoto && upload.sentPhotoIds.length > 0) {
        await queue.apply({ type: 'photosLost' }, [id]);
      } else {
        const failure = (lacksPhoto && photoFailure) || refusedBy(error);
        await this.reject(failure, error.status);
      }
    }
  }

  /** Resolves to the first failure that a retry would not cure. */
  private async sendPhotos() {
    const { queue } = this;
    const { id, content, upload } = this.record;
    let firstFailure: UploadFailure | null = null;
    for (const photo of content.form.photos) {
      // The user may have opened or deleted the attempt meanwhile.
      if (!queue.preview(id, { type: 'postStarted' })) break;
      if (upload.sentPhotoIds.includes(photo.id)) continue;
      if (!content.body.photoIds.includes(photo.id)) continue;
      const failure = await this.sendPhoto(photo);
      if (failure) firstFailure ??= failure;
      else await queue.apply({ type: 'photoSent', photoId: photo.id }, [id]);
    }
    return firstFailure;
  }

  private async sendPhoto(photo: PhotoMeta): Promise<UploadFailure | null> {
    const { id: attemptId, jobId } = this.record;
    const photoId = photo.id;
    const name = this.queue.storage.names.photoFile(photoId);
    const file = await this.device.files.uploadPart(name);
    if (!file) return { cause: 'photoMissing', message: null, photoId };
    try {
      await this.api.uploadPhoto({ ...photo, attemptId, jobId }, file);
      return null;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return BAD_PHOTO_STATUSES.includes(error.status ?? 0)
        ? { cause: 'photoRefused', message: error.message, photoId }
        : refusedBy(error);
    }
  }

  private async reject(failure: UploadFailure, status: number | null = null) {
    const { step, queue, record } = this;
    const [rejected] = await queue.apply(
      { type: 'rejected', failure, isInvalid: status === 422 },
      [record.id]
    );
    if (!rejected) return;
    const { cause } = failure;
    this.device.crashLog.reportUploadFailure({ step, cause, status });
  }
}
