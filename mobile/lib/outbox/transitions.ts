import type { UploadFailure } from './types';
import {
  NO_EDIT,
  NO_FAILURE,
  RETRY_DELAYS_MS,
  type UploadState,
  isHeld,
  stopUpload,
} from './uploadState';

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
  reviewNeeded: { refusal: string | null };
  retryDue: object;
  /** A try ahead of the schedule. If it fails, the schedule stands. */
  triedEarly: object;
  /** Any sign that a backend which was out of reach may answer now. */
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

const RETRYING = ['pending', 'uploading', 'waiting', 'failed'] as const;
const UNSENT = [...RETRYING, 'rejected'] as const;
const isLocked = (state: UploadState) => state.isLocked;

const makeDue = ({ status }: UploadState) =>
  ({ status: status === 'uploading' ? status : 'pending' }) as const;

function spendRetry(
  { failureCount, retryAt }: UploadState,
  { failure, now }: FailedTry
): Partial<UploadState> {
  if (retryAt !== null) return { status: 'waiting', failure };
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
    // The tray never asks for a lost photo, so each try sends it all of them.
    unless: ({ review }) => review !== null,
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
  uploadFailed: {
    from: ['uploading'],
    change: (state, event) => ({
      ...spendRetry(state, event),
      failedUploadCount:
        state.failedUploadCount + (state.retryAt === null ? 1 : 0),
    }),
  },
  rejected: {
    from: ['uploading'],
    change: ({ isLocked, review }, { failure, isInvalid }) => ({
      status: 'rejected',
      failure,
      retryAt: null,
      isLocked: isLocked && (!isInvalid || review !== null),
    }),
  },
  reviewNeeded: {
    from: ['uploading', 'rejected'],
    change: (_, { refusal }) => ({
      status: 'pending',
      review: { refusal },
      sentPhotoIds: [],
      ...NO_FAILURE,
    }),
  },
  retryDue: {
    from: ['pending', 'uploading', 'waiting'],
    change: (state) => ({ ...makeDue(state), retryAt: null }),
  },
  triedEarly: { from: ['waiting', 'failed'], unless: isHeld, change: makeDue },
  restarted: {
    from: RETRYING,
    change: (state) => ({ ...makeDue(state), ...NO_FAILURE }),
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
    change: () => ({
      status: 'pending',
      review: null,
      ...NO_EDIT,
      ...NO_FAILURE,
    }),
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
