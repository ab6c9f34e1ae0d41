import type {
  AttemptInput,
  AttemptReceipt,
  Draft,
  Job,
  Outcome,
} from '@psf/core';

import type { Transport } from '@/lib/api/transport';
import type {
  Connectivity,
  CrashLog,
  FileStore,
  KeyValueStore,
  SecretStore,
} from '@/lib/services/types';

export interface Clock {
  /** Epoch milliseconds, which jump when someone sets the phone's clock. */
  now(): number;
  /** Calls back after that much real time. Returns the way to cancel. */
  after(ms: number, callback: () => void): () => void;
}

/** Everything that the runtime knows of the world outside it. */
export interface Device {
  clock: Clock;
  keyValue: KeyValueStore;
  files: FileStore;
  secrets: SecretStore;
  connectivity: Connectivity;
  crashLog: CrashLog;
  transport: Transport;
  randomId(): string;
  /** A slow hash, for checking a password while offline. */
  stretch(password: string, salt: string): Promise<string>;
}

export type SyncState = 'pending' | 'uploading' | 'synced' | 'failed';

export interface UploadFailure {
  /** The first two pass, and are retried. The rest wait for the user. */
  cause:
    'unavailable' | 'storage' | 'refused' | 'photoMissing' | 'photoRefused';
  /** The backend's own words, when it gave any. */
  message: string | null;
  photoId: string | null;
}

/** An attempt that was saved on this phone. */
export interface LocalAttempt {
  id: string;
  jobId: string;
  outcome: Outcome;
  attemptedAt: string;
  syncState: SyncState;
  /**
   * The form as saved, and the body that goes to the backend. Null once a
   * synced record has shrunk to the fields above.
   */
  content: { form: Draft; body: AttemptInput } | null;
  /** The job as the phone knew it, which outlives a reassignment. */
  job: Job | null;
  /** The backend's confirmation, until the record shrinks. */
  receipt: AttemptReceipt | null;
  /** The backend may hold it, so it can no longer be edited or deleted. */
  isLocked: boolean;
  /** Epoch milliseconds. */
  nextRetryAt: number | null;
  /** Why it failed or, while a retry waits, why the last try did. */
  failure: UploadFailure | null;
}

export interface OutboxSnapshot {
  /** Oldest first. */
  attempts: readonly LocalAttempt[];
  /** At most one for each job. */
  drafts: readonly Draft[];
  /** Stored records that could not be read. They are kept as they are. */
  unreadableCount: number;
}

/**
 * One user's attempts and drafts. A call resolves once its change is stored,
 * and otherwise rejects having changed nothing: with an `OutboxError` when it
 * is not allowed, or with the storage's own error.
 */
export interface Outbox {
  snapshot(): OutboxSnapshot;
  subscribe(listener: () => void): () => void;

  /** Ignored once the draft has been saved or discarded. */
  keepDraft(draft: Draft): Promise<void>;
  /** Erases the draft and its photos. */
  discardDraft(id: string): Promise<void>;
  /** Takes a new photo's file for a draft or an edit. Resolves to its hash. */
  keepPhoto(photoId: string, temporaryUri: string): Promise<string>;
  /** Erases a photo's file, unless a saved attempt still names it. */
  dropPhoto(photoId: string): Promise<void>;
  photoUri(photoId: string): Promise<string | null>;

  /**
   * Turns a draft pending, or stores an edit, and erases the photos that it no
   * longer names. Rejects a body that the backend would refuse as invalid.
   * Saving an edit also ends it.
   */
  save(form: Draft, body: AttemptInput): Promise<void>;
  /** Holds an attempt back from the uploader. Rejects when it is locked. */
  beginEdit(id: string): Promise<Draft>;
  /** Lets it go again, erasing photos that the edit took and did not save. */
  endEdit(id: string): Promise<void>;
  /** Rejects when it is locked. */
  remove(id: string): Promise<void>;
  retry(id: string): Promise<void>;
  /** Sends a failed attempt without the photo that stopped it, flagged. */
  sendWithoutPhoto(id: string): Promise<void>;
}
