import { replaceEqualDeep } from '@tanstack/react-query';

import { Mutex } from 'async-mutex';

import { type AttemptReceipt, applyAmendments } from '@psf/core';

import { jobIdOf } from '@/lib/api/attemptCopies';
import type { Confirmation } from '@/lib/api/types';
import type { Device } from '@/lib/device';
import type { CrashLog } from '@/lib/services/types';
import { Observable, keepIfSame } from '@/lib/storage/observable';

import { OutboxStorage } from './outboxStorage';
import {
  type SavedRecord,
  type UnsentRecord,
  isSynced,
  isUnsent,
  sentVersionOf,
  toLocalAttempt,
} from './records';
import { type UploadEvent, nextState } from './transitions';
import type { LocalAttempt, OutboxSnapshot } from './types';
import { storedState } from './uploadState';

const isStoredAlike = (a: SavedRecord, b: SavedRecord) =>
  JSON.stringify(storedState(a.upload)) ===
  JSON.stringify(storedState(b.upload));

/** The records that the user and the uploader both change, under one lock. */
export class AttemptQueue {
  readonly storage: OutboxStorage;
  readonly view = new Observable<OutboxSnapshot>({
    attempts: [],
    drafts: [],
    unreadableCount: 0,
  });
  private readonly crashLog: CrashLog;
  private readonly mutex = new Mutex();
  /** An unchanged record keeps its identity, so that its row is not redrawn. */
  private readonly localAttempts = new WeakMap<SavedRecord, LocalAttempt>();

  constructor(device: Device, userId: string) {
    this.storage = new OutboxStorage(device, userId);
    this.crashLog = device.crashLog;
  }

  /** Runs one change at a time, and then shows its result. */
  change<Value>(work: () => Promise<Value> | Value) {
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
    return [...this.storage.records.values()]
      .filter((record) => record.stage === 'saved')
      .sort((a, b) => a.sequence - b.sequence);
  }

  /** Oldest first. */
  unsent() {
    return this.saved().filter(isUnsent);
  }

  nextSequence() {
    return Math.max(this.saved().at(-1)?.sequence ?? 0, 0) + 1;
  }

  /** The record as the event would leave it. Null if that is not allowed. */
  preview(id: string, event: UploadEvent): UnsentRecord | null {
    const record = this.storage.records.get(id);
    if (!isUnsent(record) || this.storage.isReadOnly) return null;
    const upload = nextState(record.upload, event);
    return upload && { ...record, upload };
  }

  /**
   * For events that need not be stored before they take effect: a lost write
   * only repeats a request. Resolves to the records that allowed the event.
   */
  async apply(event: UploadEvent, ids?: readonly string[]) {
    const { records } = this.storage;
    const idsToStore: string[] = [];
    const changed = await this.change(() =>
      (ids ?? [...records.keys()]).flatMap((id) => {
        const before = records.get(id);
        const after = this.preview(id, event);
        if (!after || !isUnsent(before)) return [];
        if (!isStoredAlike(before, after)) idsToStore.push(id);
        records.set(id, after);
        return after;
      })
    );
    // Each write takes the lock anew, so that Save never waits for them all.
    for (const id of idsToStore) {
      await this.change(async () => {
        const record = records.get(id);
        if (record) await this.storage.put(record);
      }).catch(this.crashLog.reportError);
    }
    return changed;
  }

  /** Resolves to true once the lock is stored and the POST may leave. */
  lock(id: string) {
    return this.change(async () => {
      const before = this.storage.records.get(id);
      const locked = this.preview(id, { type: 'postStarted' });
      if (locked && isUnsent(before) && !before.upload.isLocked) {
        await this.storage.putWithCopy(locked);
      }
      return locked !== null;
    });
  }

  /** Stores the attempt as synced, and only then deletes its files. */
  confirm(id: string, { receipt, receivedAt }: Confirmation) {
    return this.change(async () => {
      const synced = this.preview(id, { type: 'confirmed' });
      if (!synced) return;
      await this.storage.sent.add(synced, receivedAt);
      await this.storage.put({ ...synced, receipt });
      await this.storage.deleteFiles(id);
    });
  }

  /** Leaves out a moved attempt's, which may tell of either job. */
  receipts() {
    return this.view
      .get()
      .attempts.flatMap(({ receipt }) => receipt ?? [])
      .filter((receipt) => jobIdOf(receipt) === receipt.jobId);
  }

  /** A sent attempt's record follows its amendment, but gains no text back. */
  keepAmended(receipt: AttemptReceipt) {
    return this.change(async () => {
      const record = this.storage.records.get(receipt.id);
      if (record?.stage !== 'saved' || !isSynced(record)) return;
      if (this.storage.isReadOnly) return;
      const { outcome, attemptedAt } = applyAmendments(receipt);
      await this.storage.put({
        ...record,
        ...{ outcome, attemptedAt, jobVersion: undefined },
        receipt: record.receipt && receipt,
      });
    });
  }

  /** One that went for review stays in view until the user dismisses it. */
  syncedIds() {
    return this.saved()
      .filter((record) => isSynced(record) && !record.upload.review)
      .map(({ id }) => id);
  }

  /**
   * Drops the content of these synced attempts, and erases those whose job is
   * not among `jobIds`. Each takes the lock anew, so Save never waits long.
   */
  async prune(syncedIds: readonly string[], jobIds: ReadonlySet<string>) {
    const { storage } = this;
    const emptied = { content: null, job: null, receipt: null };
    for (const id of syncedIds) {
      const record = storage.records.get(id);
      if (record?.stage !== 'saved' || !isSynced(record)) continue;
      const isListed = jobIds.has(record.jobId);
      if (isListed && !record.content) continue;
      await this.change(async () => {
        // It may have been erased meanwhile, or be queued to be sent again.
        if (storage.records.get(id) !== record) return;
        const jobVersion = sentVersionOf(record);
        await (isListed
          ? storage.put({ ...record, ...emptied, jobVersion })
          : storage.erase(id));
      });
    }
    await this.change(() => storage.cleanUp());
  }

  private localAttemptOf(record: SavedRecord, shown: LocalAttempt | undefined) {
    // Each keystroke of an edit changes its record, but nothing that a row shows.
    const attempt =
      this.localAttempts.get(record) ??
      replaceEqualDeep(shown, toLocalAttempt(record));
    this.localAttempts.set(record, attempt);
    return attempt;
  }

  private publish() {
    const before = this.view.get();
    const attempts = keepIfSame(
      before.attempts,
      this.saved().map((record, at) =>
        this.localAttemptOf(record, before.attempts[at])
      )
    );
    const drafts = keepIfSame(
      before.drafts,
      [...this.storage.records.values()]
        .filter((record) => record.stage === 'draft')
        .map((record) => record.content.form)
    );
    const unreadableCount = this.storage.unreadableIds.size;
    const isSame =
      attempts === before.attempts &&
      drafts === before.drafts &&
      unreadableCount === before.unreadableCount;
    if (!isSame) this.view.set({ attempts, drafts, unreadableCount });
  }
}
