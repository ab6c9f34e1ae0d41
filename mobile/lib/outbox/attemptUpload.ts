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

/** The backend has no such job for this user, which only the office can mend. */
const isUnmatched = ({ status, problem }: ApiError) =>
  status !== 422 && problem?.fields?.jobId !== undefined;

/** One try at sending one attempt: its photos, and then its body. */
export class AttemptUpload {
  /** The step under way, for the crash log. */
  step: UploadFailureReport['step'] = 'photo';
  private readonly device: Device;
  private readonly api: FieldApi;
  private readonly queue: AttemptQueue;
  private readonly record: UnsentRecord;
  private readonly photos: PhotoMeta[];

  constructor(
    device: Device,
    api: FieldApi,
    queue: AttemptQueue,
    record: UnsentRecord
  ) {
    const { form, body } = record.content;
    this.device = device;
    this.api = api;
    this.queue = queue;
    this.record = record;
    this.photos = form.photos.filter(({ id }) => body.photoIds.includes(id));
  }

  /** Rejects when a later try may succeed, leaving the attempt uploading. */
  async run() {
    const { queue } = this;
    const { id, upload } = this.record;
    try {
      const photoFailure = upload.isResend ? null : await this.sendPhotos();
      // The backend may already hold a locked attempt, and only it can say.
      if (photoFailure && !upload.isLocked) {
        return await this.reject(photoFailure);
      }
      this.step = 'attempt';
      if (await queue.lock(id)) await queue.confirm(id, await this.sendBody());
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await this.handleRefusal(error);
    }
  }

  /** Resolves to the first failure that a retry would not cure. */
  private async sendPhotos() {
    const { queue } = this;
    const { id, upload } = this.record;
    let firstFailure: UploadFailure | null = null;
    for (const photo of this.photos) {
      // The user may have opened or deleted the attempt meanwhile.
      if (!queue.preview(id, { type: 'postStarted' })) break;
      if (upload.sentPhotoIds.includes(photo.id)) continue;
      const failure = await this.sendPhoto(photo);
      if (failure) firstFailure ??= failure;
      else await queue.apply({ type: 'photoSent', photoId: photo.id }, [id]);
    }
    return firstFailure;
  }

  private async sendPhoto(photo: PhotoMeta): Promise<UploadFailure | null> {
    const { id: attemptId, jobId, upload } = this.record;
    const photoId = photo.id;
    const name = this.queue.storage.names.photoFile(photoId);
    const file = await this.device.files.uploadPart(name);
    if (!file) return { cause: 'photoMissing', message: null, photoId };
    const forReview = upload.review ? true : undefined;
    try {
      await this.api.uploadPhoto(
        { ...photo, attemptId, jobId, forReview },
        file
      );
      return null;
    } catch (error) {
      const isBadPhoto =
        isRefusal(error) && BAD_PHOTO_STATUSES.includes(error.status ?? 0);
      if (!isBadPhoto) throw error;
      return { cause: 'photoRefused', message: error.message, photoId };
    }
  }

  private sendBody() {
    const { api, photos } = this;
    const { review, isResend } = this.record.upload;
    const attempt = this.record.content.body;
    if (review) return api.sendForReview({ attempt, photos, ...review });
    if (isResend) return api.resendAttempt({ attempt, photos });
    return api.uploadAttempt(attempt);
  }

  private async handleRefusal(error: ApiError) {
    const { queue } = this;
    const { id, upload } = this.record;
    const { message, status, problem } = error;
    const lacksPhoto = problem?.code === 'photoNotHeld';
    if (lacksPhoto && upload.sentPhotoIds.length > 0) {
      await queue.apply({ type: 'photosLost' }, [id]);
    } else if (!upload.review && (isUnmatched(error) || upload.isResend)) {
      await queue.apply({ type: 'reviewNeeded', refusal: message }, [id]);
    } else {
      // The backend also asks for a lost photo of an attempt that it holds.
      const isInvalid = status === 422 && !(lacksPhoto && upload.isLocked);
      await this.reject(
        { cause: 'refused', message, photoId: null },
        status,
        isInvalid
      );
    }
  }

  private async reject(
    failure: UploadFailure,
    status: number | null = null,
    isInvalid = false
  ) {
    const { step, queue, record } = this;
    const [rejected] = await queue.apply(
      { type: 'rejected', failure, isInvalid },
      [record.id]
    );
    if (!rejected) return;
    const { cause } = failure;
    this.device.crashLog.reportUploadFailure({ step, cause, status });
  }
}
