import type { Draft } from '@psf/core';

import type { UploadFailure } from './types';

/** How far a saved attempt is on its way to the backend. */
export interface UploadState {
  /**
   * - `pending`: due to be sent.
   * - `waiting`: a try failed, and the next is at `retryAt`.
   * - `failed`: no retry is left.
   * - `rejected`: trying again would not help until the user acts.
   */
  status:
    'pending' | 'uploading' | 'waiting' | 'failed' | 'rejected' | 'synced';
  /** Its POST has left, so the backend may hold it. */
  isLocked: boolean;
  /** Its form is open. */
  isEditing: boolean;
  /** The form with changes that are neither saved nor discarded yet. */
  unsavedEdit: Draft | null;
  /** The user is being asked about it, such as whether to delete it. */
  isQuestionOpen: boolean;
  /** It was synced before the office restored a backup. Its photos are gone. */
  isResend: boolean;
  /** Set when it goes to the office's review tray, and not to its job. */
  review: { refusal: string | null } | null;
  sentPhotoIds: string[];
  failure: UploadFailure | null;
  /** Tries that have failed since the retries last started afresh. */
  failureCount: number;
  /** Scheduled tries that failed though the backend was up. Nothing resets it. */
  failedUploadCount: number;
  /** Epoch milliseconds. It stays set through an early try. */
  retryAt: number | null;
}

export const RETRY_DELAYS_MS = [1, 5, 15].map((minutes) => minutes * 60_000);
export const NO_FAILURE = { failure: null, failureCount: 0, retryAt: null };
export const NO_EDIT = { isEditing: false, unsavedEdit: null };

export const JUST_SAVED: UploadState = {
  status: 'pending',
  isLocked: false,
  isQuestionOpen: false,
  isResend: false,
  review: null,
  sentPhotoIds: [],
  failedUploadCount: 0,
  ...NO_EDIT,
  ...NO_FAILURE,
};

/** The attempt waits for a decision of the user's, and none of it is sent. */
export const isHeld = (state: UploadState) =>
  state.isEditing || state.unsavedEdit !== null || state.isQuestionOpen;

/**
 * A job's later attempts wait for this one's retry, so that they arrive in order.
 * They wait for one schedule's worth of tries, however often that starts afresh.
 */
export const holdsBackJob = (state: UploadState) =>
  state.status === 'waiting' &&
  !isHeld(state) &&
  state.failedUploadCount <= RETRY_DELAYS_MS.length;

export const stopUpload = ({ status }: UploadState) => ({
  status: status === 'uploading' ? 'pending' : status,
});

/** The state as it is stored. No upload, form or dialog outlives the app. */
export const storedState = (state: UploadState): UploadState => ({
  ...state,
  ...stopUpload(state),
  isEditing: false,
  isQuestionOpen: false,
});

/** Never more than the retry's full delay, even if the clock was set back. */
export function msUntilRetry(state: UploadState, now: number) {
  const fullDelay = RETRY_DELAYS_MS[state.failureCount - 1] ?? 0;
  return Math.max(0, Math.min((state.retryAt ?? now) - now, fullDelay));
}
