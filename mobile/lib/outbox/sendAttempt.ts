import type { PhotoMeta } from '@psf/core';

import { ApiError } from '@/lib/api/apiError';
import type { Api } from '@/lib/api/types';
import type { UploadFailureReport } from '@/lib/services/types';

import type { AttemptQueue } from './attemptQueue';
import type { UnsentRecord } from './records';
import type { Device, UploadFailure } from './types';

/** Statuses that fault a photo itself, and not the job or the sender. */
const BAD_PHOTO_STATUSES = [409, 413, 415, 422];

const refusalIn = (error: unknown) =>
  error instanceof ApiError && error.kind === 'refused' ? error : null;

/** One try at getting one attempt to the backend. */
export class Delivery {
  /** The step under way, for the crash log. */
  step: UploadFailureReport['step'] = 'photo';
  private readonly device: Device;
  private readonly api: Api;
  private readonly queue: AttemptQueue;
  private readonly record: UnsentRecord;

  constructor(
    device: Device,
    api: Api,
    queue: AttemptQueue,
    record: UnsentRecord
  ) {
    this.device = device;
    this.api = api;
    this.queue = queue;
    this.record = record;
  }

  /**
   * Resolves when the attempt is synced, rejected or taken back by the user.
   * Rejects when a later try may succeed.
   */
  async run(confirmedPhotoIds = this.record.sentPhotoIds): Promise<void> {
    const { queue, record } = this;
    const { isWithdrawn, badPhoto } = await this.sendPhotos(confirmedPhotoIds);
    if (isWithdrawn) return;
    // The backend may already hold a locked attempt, and only it can say.
    if (badPhoto && !record.isLocked) return this.reject(badPhoto);

    this.step = 'attempt';
    if (!(await queue.lock(record))) return;
    try {
      const receipt = await this.api.uploadAttempt(record.content.body);
      await queue.confirm(record, receipt);
    } catch (error) {
      const refusal = refusalIn(error);
      if (!refusal) throw error;
      const lacksPhoto = refusal.problem?.code === 'photoNotHeld';
      if (lacksPhoto && confirmedPhotoIds.length > 0) {
        await queue.note(record, { sentPhotoIds: [] });
        return new Delivery(this.device, this.api, queue, {
          ...record,
          isLocked: true,
        }).run([]);
      }
      await this.reject(
        (lacksPhoto && badPhoto) || refused(refusal),
        refusal.status,
        // Only a 422 proves that the backend does not hold it.
        refusal.status === 422 ? { isLocked: false } : {}
      );
    }
  }

  private async sendPhotos(confirmedIds: string[]) {
    const { queue, record } = this;
    const { form, body } = record.content;
    let sentPhotoIds = confirmedIds;
    let badPhoto: UploadFailure | null = null;
    for (const shot of form.photos) {
      if (!queue.stillAs(record)) return { isWithdrawn: true, badPhoto };
      if (sentPhotoIds.includes(shot.id)) continue;
      if (!body.photoIds.includes(shot.id)) continue;
      const failure = await this.sendPhoto(shot);
      badPhoto ??= failure;
      if (failure) continue;
      sentPhotoIds = [...sentPhotoIds, shot.id];
      await queue.note(record, { sentPhotoIds });
    }
    return { isWithdrawn: false, badPhoto };
  }

  private async sendPhoto(shot: PhotoMeta): Promise<UploadFailure | null> {
    const { id: attemptId, jobId } = this.record;
    const name = this.queue.ledger.names.photoFile(shot.id);
    const file = await this.device.files.uploadPart(name);
    if (!file)
      return { cause: 'photoMissing', message: null, photoId: shot.id };
    try {
      await this.api.uploadPhoto({ ...shot, attemptId, jobId }, file);
      return null;
    } catch (error) {
      const refusal = refusalIn(error);
      if (!refusal) throw error;
      return BAD_PHOTO_STATUSES.includes(refusal.status ?? 0)
        ? { cause: 'photoRefused', message: refusal.message, photoId: shot.id }
        : refused(refusal);
    }
  }

  private async reject(
    rejection: UploadFailure,
    status: number | null = null,
    change: Partial<UnsentRecord> = {}
  ) {
    const { step, queue, record } = this;
    if (!queue.stillAs(record)) return;
    const { cause } = rejection;
    this.device.crashLog.reportUploadFailure({ step, cause, status });
    await queue.note(record, { ...change, rejection });
  }
}

const refused = ({ message }: ApiError): UploadFailure => ({
  cause: 'refused',
  message,
  photoId: null,
});
