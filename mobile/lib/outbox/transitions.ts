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
  isEditing: boolean;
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
  editClosed: object;
  editSaved: object;
  deleted: object;
}

type EventType = keyof EventFields;

export type UploadEvent<Type extends EventType = EventType> = {
  [Each in Type]: { type: Each } & EventFields[Each];
}[Type];

interface Transition<Type extends EventType> {
  from: readonly UploadState['status'][];
  unless?: 'isLocked' | 'isEditing';
  change(state: UploadState, event: EventFields[Type]): Partial<UploadState>;
}

const RETRY_DELAYS_MS = [1, 5, 15].map((minutes) => minutes * 60_000);
const RETRYING = ['pending', 'uploading', 'waiting', 'failed'] as const;
const UNSENT = [...RETRYING, 'rejected'] as const;
const NO_FAILURE = { failure: null, failureCount: 0, retryAt: null };

export const JUST_SAVED: UploadState = {
  status: 'pending',
  isLocked: false,
  isEditing: false,
  sentPhotoIds: [],
  ...NO_FAILURE,
};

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
    unless: 'isEditing',
    change: spendRetry,
  },
  uploadStarted: {
    from: ['pending'],
    unless: 'isEditing',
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
    change: ({ isLocked }, { failure, isInvalid }) => ({
      status: 'rejected',
      failure,
      isLocked: isLocked && !isInvalid,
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
    unless: 'isLocked',
    change: ({ status }) => ({
      status: status === 'uploading' ? 'pending' : status,
      isEditing: true,
    }),
  },
  editClosed: { from: UNSENT, change: () => ({ isEditing: false }) },
  editSaved: {
    from: UNSENT,
    unless: 'isLocked',
    change: () => ({ status: 'pending', isEditing: false, ...NO_FAILURE }),
  },
  // The record is then erased, so there is no state to change.
  deleted: { from: UNSENT, unless: 'isLocked', change: () => ({}) },
};

/** Null when the event is not allowed in this state. */
export function nextState<Type extends EventType>(
  state: UploadState,
  event: UploadEvent<Type>
): UploadState | null {
  const { from, unless, change } = TRANSITIONS[event.type];
  if (!from.includes(state.status) || (unless && state[unless])) return null;
  return { ...state, ...change(state, event) };
}

/** The state as it is stored. No upload or open edit outlives the app. */
export const storedState = (state: UploadState): UploadState => ({
  ...(nextState(state, { type: 'uploadInterrupted' }) ?? state),
  isEditing: false,
});

/** Never more than the retry's full delay, even if the clock was set back. */
export function msUntilRetry(state: UploadState, now: number) {
  const fullDelay = RETRY_DELAYS_MS[state.failureCount - 1] ?? 0;
  return Math.max(0, Math.min((state.retryAt ?? now) - now, fullDelay));
}
