import type { AttemptInput, Draft, Job } from '@psf/core';

import type { LocalAttempt, SyncState } from './types';
import { JUST_SAVED, type UploadState } from './uploadState';

export interface DraftRecord {
  stage: 'draft';
  id: string;
  jobId: string;
  job: Job | null;
  content: { form: Draft };
}

export interface SavedRecord extends Omit<
  LocalAttempt,
  | 'syncState'
  | 'isLocked'
  | 'nextRetryAt'
  | 'failure'
  | 'unfinishedEdit'
  | 'isResend'
  | 'isForReview'
> {
  stage: 'saved';
  /** The order of saving, which a changed clock cannot upset. */
  sequence: number;
  upload: UploadState;
}

export interface UnsentRecord extends SavedRecord {
  content: { form: Draft; body: AttemptInput };
}

export type OutboxRecord = DraftRecord | SavedRecord;

export const isSynced = (record: OutboxRecord | undefined) =>
  record?.stage === 'saved' && record.upload.status === 'synced';

export const isUnsent = (
  record: OutboxRecord | undefined
): record is UnsentRecord => record?.stage === 'saved' && !isSynced(record);

/** The version of its job at which a sent attempt was known to be unamended. */
export function sentVersionOf({
  receipt,
  jobVersion,
}: Pick<LocalAttempt, 'receipt' | 'jobVersion'>) {
  if (!receipt) return jobVersion;
  return receipt.amendments?.length ? undefined : receipt.job.version;
}

/** A copy cannot say how far its record got, so it counts as perhaps sent. */
export function recoveryCopyOf(record: UnsentRecord): UnsentRecord {
  const { isResend, review } = record.upload;
  const upload = { ...JUST_SAVED, isResend, review, isLocked: true };
  return { ...record, upload };
}

/** The photos that the record names, those of an unsaved edit included. */
export function photoIdsOf(record: OutboxRecord | undefined) {
  const edit = record?.stage === 'saved' ? record.upload.unsavedEdit : null;
  const photos = [record?.content?.form, edit].flatMap(
    (it) => it?.photos ?? []
  );
  return [...new Set(photos.map(({ id }) => id))];
}

const SYNC_STATES: Record<UploadState['status'], SyncState> = {
  pending: 'pending',
  waiting: 'pending',
  uploading: 'uploading',
  failed: 'failed',
  rejected: 'failed',
  synced: 'synced',
};

/** A saved record as the screens see it. */
export function toLocalAttempt(record: SavedRecord): LocalAttempt {
  const { stage, sequence, upload, ...attempt } = record;
  return {
    ...attempt,
    syncState: SYNC_STATES[upload.status],
    isLocked: upload.isLocked,
    isResend: upload.isResend,
    isForReview: upload.review !== null,
    nextRetryAt: upload.retryAt,
    failure: upload.failure,
    unfinishedEdit: upload.isEditing ? null : upload.unsavedEdit,
  };
}
