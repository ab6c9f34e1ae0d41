import type {
  AttemptInput,
  AttemptReceipt,
  Draft,
  Job,
  Outcome,
} from '@psf/core';

export type SyncState = 'pending' | 'uploading' | 'synced' | 'failed';

export interface UploadFailure {
  /** The first two are temporary, and are retried. The rest need the user. */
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
  /** These two follow a correction that is made on this phone. */
  outcome: Outcome;
  attemptedAt: string;
  syncState: SyncState;
  /**
   * The form as saved, and the body that goes to the backend. Null after
   * the first full sync that follows its upload.
   */
  content: { form: Draft; body: AttemptInput } | null;
  /** The job as the phone knew it, which outlives a reassignment. */
  job: Job | null;
  /** The backend's copy, if this release can read it. Dropped with `content`. */
  receipt: AttemptReceipt | null;
  /** What `sentVersionOf` gave when the receipt was dropped. */
  jobVersion?: number;
  /** The backend may hold it, so it can no longer be edited or deleted. */
  isLocked: boolean;
  /** The office lost it in a restore, after this phone had deleted its photos. */
  isResend: boolean;
  /** It goes, or went, to the office's review tray and not to its job. */
  isForReview: boolean;
  /** Epoch milliseconds. */
  nextRetryAt: number | null;
  /** Why it failed or, while a retry waits, why the last try did. */
  failure: UploadFailure | null;
  /** An edit whose form closed undecided. It holds the attempt back. */
  unfinishedEdit: Draft | null;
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
  /** Gives another draft a file of its own, which outlives the first one's upload. */
  copyPhoto(fromId: string, toId: string): Promise<void>;
  /** Erases a photo's file, unless a saved attempt still names it. */
  dropPhoto(photoId: string): Promise<void>;
  photoUri(photoId: string): Promise<string | null>;

  /**
   * Turns a draft pending, or stores an edit, and erases the photos that it no
   * longer names. Rejects a body that the backend would refuse as invalid.
   * Saving an edit also ends it.
   */
  save(form: Draft, body: AttemptInput): Promise<void>;
  /**
   * Holds an attempt back from the uploader, and resolves to its unfinished
   * edit or else its saved form. Rejects when it is locked.
   */
  beginEdit(id: string): Promise<Draft>;
  /** Stores an open edit beside its attempt. Ignored once the edit has ended. */
  keepEdit(form: Draft): Promise<void>;
  /** Closes the form. Any changes stay stored, and go on holding the attempt. */
  endEdit(id: string): Promise<void>;
  /** Erases an edit and the photos that it took, and sends the saved version. */
  discardEdit(id: string): Promise<void>;
  /** Holds an attempt back until the function that this returns is called. */
  holdForQuestion(id: string): () => void;
  /** Rejects when it is locked. */
  remove(id: string): Promise<void>;
  retry(id: string): Promise<void>;
  /** Sends a failed attempt without the photo that stopped it, flagged. */
  sendWithoutPhoto(id: string): Promise<void>;
  /** Sends an attempt that the backend refused to the office's review tray. */
  sendForReview(id: string): Promise<void>;
  /** Stops showing an attempt that the review tray has received. */
  dismiss(id: string): Promise<void>;
}
