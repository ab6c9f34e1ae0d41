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
  sentPhotoIds: string[];
  failure: UploadFailure | null;
  /** Tries that have failed since the retries last started afresh. */
  failureCount: number;
  /** Epoch milliseconds. */
  retryAt: number | null;
}

interface FailedTry {
  failure: UploadFailure;
  now: number;
}

interface EventFields {
  healthCheckFailed: FailedTry;
  uploadStarted: object;
  photoSent: { photoId: string };
  postStarted: object;
  confirmed: object;
  /** The backend lacks a photo that it once confirmed. */
  photosLost: object;
  /** The try ended through no fault of the backend's, so it spends no retry. */
  uploadInterrupted: object;
  uploadFailed: FailedTry;
  /** `isInvalid`: the reply proves that the backend does not hold it. */
  rejected: { failure: UploadFailure; isInvalid: boolean };
  retryDue: object;
  /** The user is back in the app. */
  resumed: object;
  /** A reconnect, a sign-in or Sync. */
  restarted: object;
  retryPressed: object;
  editOpened: object;
  /** `unsavedEdit` is null when the form is back to what was saved. */
  editChanged: Pick<UploadState, 'unsavedEdit'>;
  /** The form went away with no decision, as when the session ends. */
  editClosed: object;
  editDiscarded: object;
  editSaved: object;
  questionOpened: object;
  questionClosed: object;
  deleted: object;
}

type EventType = keyof EventFields;

export type UploadEvent<Type extends EventType = EventType> = {
  [Each in Type]: { type: Each } & EventFields[Each];
}[Type];

interface Transition<Type extends EventType> {
  from: readonly UploadState['status'][];
  unless?(state: UploadState): boolean;
  change(state: UploadState, event: EventFields[Type]): Partial<UploadState>;
}

const RETRY_DELAYS_MS = [1, 5, 15].map((minutes) => minutes * 60_000);
const RETRYING = ['pending', 'uploading', 'waiting', 'failed'] as const;
const UNSENT = [...RETRYING, 'rejected'] as const;
const NO_FAILURE = { failure: null, failureCount: 0, retryAt: null };
const NO_EDIT = { isEditing: false, unsavedEdit: null };

export const JUST_SAVED: UploadState = {
  status: 'pending',
  isLocked: false,
  isQuestionOpen: false,
  sentPhotoIds: [],
  ...NO_EDIT,
  ...NO_FAILURE,
};

/** The attempt waits for a decision of the user's, and none of it is sent. */
export const isHeld = (state: UploadState) =>
  state.isEditing || state.unsavedEdit !== null || state.isQuestionOpen;

const isLocked = (state: UploadState) => state.isLocked;

const stopUpload = ({ status }: UploadState) => ({
  status: status === 'uploading' ? 'pending' : status,
});

function spendRetry(
  { failureCount }: UploadState,
  { failure, now }: FailedTry
): Partial<UploadState> {
  const delay = RETRY_DELAYS_MS[failureCount];
  const spent = { failure, failureCount: failureCount + 1 };
  return delay === undefined
    ? { ...spent, status: 'failed' }
    : { ...spent, status: 'waiting', retryAt: now + delay };
}

const TRANSITIONS: { [Type in EventType]: Transition<Type> } = {
  healthCheckFailed: {
    from: ['pending'],
    unless: isHeld,
    change: spendRetry,
  },
  uploadStarted: {
    from: ['pending'],
    unless: isHeld,
    change: () => ({ status: 'uploading' }),
  },
  photoSent: {
    from: UNSENT,
    change: ({ sentPhotoIds }, { photoId }) => ({
      sentPhotoIds: [...sentPhotoIds, photoId],
    }),
  },
  postStarted: { from: ['uploading'], change: () => ({ isLocked: true }) },
  confirmed: {
    from: UNSENT,
    change: () => ({ status: 'synced', sentPhotoIds: [], ...NO_FAILURE }),
  },
  photosLost: {
    from: ['uploading'],
    change: () => ({ status: 'pending', sentPhotoIds: [] }),
  },
  uploadInterrupted: {
    from: ['uploading'],
    change: () => ({ status: 'pending' }),
  },
  uploadFailed: { from: ['uploading'], change: spendRetry },
  rejected: {
    from: ['uploading'],
    change: (state, { failure, isInvalid }) => ({
      status: 'rejected',
      failure,
      isLocked: state.isLocked && !isInvalid,
    }),
  },
  retryDue: {
    from: ['waiting'],
    change: () => ({ status: 'pending', retryAt: null }),
  },
  resumed: {
    from: ['failed'],
    change: () => ({ status: 'pending', ...NO_FAILURE }),
  },
  restarted: {
    from: RETRYING,
    change: ({ status }) => ({
      status: status === 'uploading' ? status : 'pending',
      ...NO_FAILURE,
    }),
  },
  retryPressed: {
    from: ['pending', 'waiting', 'failed', 'rejected'],
    change: () => ({ status: 'pending', ...NO_FAILURE }),
  },
  editOpened: {
    from: UNSENT,
    unless: isLocked,
    change: (state) => ({ ...stopUpload(state), isEditing: true }),
  },
  editChanged: {
    from: UNSENT,
    unless: ({ isEditing }) => !isEditing,
    change: (_, { unsavedEdit }) => ({ unsavedEdit }),
  },
  editClosed: { from: UNSENT, change: () => ({ isEditing: false }) },
  editDiscarded: { from: UNSENT, change: () => NO_EDIT },
  editSaved: {
    from: UNSENT,
    unless: isLocked,
    change: () => ({ status: 'pending', ...NO_EDIT, ...NO_FAILURE }),
  },
  questionOpened: {
    from: UNSENT,
    unless: isLocked,
    change: (state) => ({ ...stopUpload(state), isQuestionOpen: true }),
  },
  questionClosed: { from: UNSENT, change: () => ({ isQuestionOpen: false }) },
  // The record is then erased, so there is no state to change.
  deleted: { from: UNSENT, unless: isLocked, change: () => ({}) },
};

/** Null when the event is not allowed in this state. */
export function nextState<Type extends EventType>(
  state: UploadState,
  event: UploadEvent<Type>
): UploadState | null {
  const { from, unless, change } = TRANSITIONS[event.type];
  if (!from.includes(state.status) || unless?.(state)) return null;
  return { ...state, ...change(state, event) };
}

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
