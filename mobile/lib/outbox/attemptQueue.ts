import { Mutex } from 'async-mutex';

import type { AttemptReceipt } from '@psf/core';

import { Observable, keepIfSame } from '@/lib/storage/observable';

import { OutboxStorage } from './outboxStorage';
import type { SyncedRecord, UnsentRecord } from './records';
import { RetrySchedule } from './retrySchedule';
import type { Device, LocalAttempt, OutboxSnapshot, SyncState } from './types';

type SavedRecord = UnsentRecord | SyncedRecord;

function withoutBookkeeping(record: SavedRecord) {
  const { stage, sequence, sentPhotoIds, rejection, ...facts } = record;
  return facts;
}

/**
 * The state that the user's changes and the uploader share, under one lock:
 * the records, which are open for editing, and which is being sent.
 */
export class AttemptQueue {
  readonly ledger: OutboxStorage;
  readonly retries: RetrySchedule;
  /** Attempts open for editing, each with the photos taken since. */
  readonly edits = new Map<string, Set<string>>();
  readonly view = new Observable<OutboxSnapshot>({
    attempts: [],
    drafts: [],
    unreadableCount: 0,
  });
  private readonly mutex = new Mutex();
  private readonly shown = new WeakMap<SavedRecord, LocalAttempt>();
  private uploadingId: string | null = null;

  constructor(device: Device, userId: string) {
    this.ledger = new OutboxStorage(device, userId);
    this.retries = new RetrySchedule(device.clock, () => this.publish());
  }

  /** Runs one change at a time, and then shows its result. */
  change<Value>(work: () => Promise<Value>) {
    return this.mutex.runExclusive(async () => {
      try {
        return await work();
      } finally {
        this.publish();
      }
    });
  }

  /** Oldest first. */
  saved() {
    return [...this.ledger.records.values()]
      .filter((record) => record.stage !== 'draft')
      .sort((a, b) => a.sequence - b.sequence);
  }

  /** What the uploader may send now, oldest first. */
  due() {
    return this.view
      .get()
      .attempts.filter(
        ({ id, syncState, nextRetryAt }) =>
          syncState === 'pending' && nextRetryAt === null && !this.edits.has(id)
      )
      .map(({ id }) => this.ledger.records.get(id))
      .filter((record) => record?.stage === 'unsent');
  }

  /** Runs `work` now or, with an edit open, once that is saved or dropped. */
  afterEdits(work: () => void) {
    if (this.edits.size === 0) return work();
    const unsubscribe = this.view.subscribe(() => {
      if (this.edits.size > 0) return;
      unsubscribe();
      work();
    });
  }

  markUploading(id: string | null) {
    this.uploadingId = id;
    this.publish();
  }

  /** The record now, unless the user has since changed, opened or deleted it. */
  stillAs({ id, content }: UnsentRecord) {
    const record = this.ledger.records.get(id);
    const isSame = record?.stage === 'unsent' && record.content === content;
    return isSame && !this.edits.has(id) ? record : null;
  }

  /** Stores the uploader's progress, if it still applies. */
  note(sent: UnsentRecord, change: Partial<UnsentRecord>) {
    return this.change(async () => {
      const record = this.stillAs(sent);
      if (record) await this.ledger.put({ ...record, ...change });
    });
  }

  /** Resolves to true once the attempt may be posted. */
  lock(sent: UnsentRecord) {
    return this.change(async () => {
      const record = this.stillAs(sent);
      if (record && !record.isLocked) {
        await this.ledger.putWithCopy({ ...record, isLocked: true });
      }
      return record !== null;
    });
  }

  confirm(sent: UnsentRecord, receipt: AttemptReceipt) {
    return this.change(async () => {
      const record = this.stillAs(sent);
      if (!record) return;
      await this.ledger.put({ ...record, stage: 'synced', receipt });
      this.retries.reset([record.id]);
      await this.ledger.releaseFiles(record.id);
    });
  }

  /**
   * Shrinks synced records that a download has since covered, and erases those
   * whose job has left. Each is a change of its own, so Save never waits long.
   */
  async prune(covered: readonly SavedRecord[], jobIds: ReadonlySet<string>) {
    for (const record of covered) {
      if (record.stage !== 'synced') continue;
      if (!jobIds.has(record.jobId)) {
        await this.change(() => this.ledger.erase(record.id));
      } else if (record.content) {
        const shrunk = { content: null, job: null, receipt: null };
        await this.change(async () => {
          if (!this.ledger.records.has(record.id)) return;
          await this.ledger.put({ ...record, ...shrunk, sentPhotoIds: [] });
        });
      }
    }
    await this.change(() => this.ledger.sweep());
  }

  private show(record: SavedRecord): LocalAttempt {
    const { stage, rejection } = record;
    const setback = stage === 'unsent' ? this.retries.of(record.id) : undefined;
    const failure = rejection ?? setback?.failure ?? null;
    const nextRetryAt = setback?.retryAt ?? null;

    let syncState: SyncState = 'pending';
    if (stage === 'synced') syncState = 'synced';
    else if (rejection || setback?.isExhausted) syncState = 'failed';
    else if (record.id === this.uploadingId) syncState = 'uploading';

    const before = this.shown.get(record);
    if (
      before?.syncState === syncState &&
      before.nextRetryAt === nextRetryAt &&
      before.failure === failure
    ) {
      return before;
    }
    const attempt = {
      ...withoutBookkeeping(record),
      syncState,
      nextRetryAt,
      failure,
    };
    this.shown.set(record, attempt);
    return attempt;
  }

  private publish() {
    const before = this.view.get();
    const attempts = keepIfSame(
      before.attempts,
      this.saved().map((record) => this.show(record))
    );
    const drafts = keepIfSame(
      before.drafts,
      [...this.ledger.records.values()]
        .filter((record) => record.stage === 'draft')
        .map((record) => record.content.form)
    );
    const unreadableCount = this.ledger.unreadableIds.size;
    const isSame =
      attempts === before.attempts &&
      drafts === before.drafts &&
      unreadableCount === before.unreadableCount;
    // Listeners hear even then: an edit that ends changes only what is due.
    this.view.set(isSame ? before : { attempts, drafts, unreadableCount });
  }
}
