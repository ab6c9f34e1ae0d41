import { Mutex } from 'async-mutex';

import type { Attempt } from '@psf/core';

import { withNewestCopies } from '@/lib/api/attemptCopies';
import { type Device, ownsStorage } from '@/lib/device';
import { AttemptQueue } from '@/lib/outbox/attemptQueue';
import { createOutbox } from '@/lib/outbox/outbox';
import type { Outbox } from '@/lib/outbox/types';
import { Observable } from '@/lib/storage/observable';
import { STORED } from '@/lib/storage/persistedQuery';
import { createQueryClient } from '@/lib/storage/queryClient';
import {
  type Downloads,
  type OwnChange,
  createDownloads,
} from '@/lib/sync/downloads';

import { AwaitedProofs } from './awaitedProofs';
import { JobList } from './jobList';
import { PlanStore } from './planStore';

/** Storing the time of every reply would slow a long upload. */
const CONTACT_STEP_MS = 60_000;

/** Everything that one user keeps on this phone. */
export class UserStore {
  readonly queryClient = createQueryClient();
  readonly settings: Downloads['settings'];
  readonly caseload: Downloads['caseload'];
  readonly history: Downloads['history'];
  readonly lastContact: Downloads['lastContact'];
  readonly queue: AttemptQueue;
  readonly jobs: JobList;
  readonly awaitedProofs: AwaitedProofs;
  readonly plan: PlanStore;
  readonly outbox: Outbox;
  /** The amended attempts that this session has heard of, for open screens. Never stored. */
  readonly amended = new Observable<readonly Attempt[]>([]);
  /** True in a browser's tab until it has opened the storage as its owner. */
  readonly isReadOnly: Observable<boolean>;
  private readonly device: Device;
  private readonly loadMutex = new Mutex();
  private isLoadedAsOwner = false;
  private loading: Promise<boolean> | null = null;

  constructor(device: Device, userId: string, requestUpload: () => void) {
    const { keyValue, files } = device;
    this.isReadOnly = new Observable(!ownsStorage(device));
    const downloads = createDownloads(
      this.queryClient,
      keyValue,
      userId,
      this.isReadOnly
    );
    this.device = device;
    this.settings = downloads.settings;
    this.caseload = downloads.caseload;
    this.history = downloads.history;
    this.lastContact = downloads.lastContact;
    this.queue = new AttemptQueue(device, userId);
    this.jobs = new JobList(this.caseload, this.queue);
    this.awaitedProofs = new AwaitedProofs(this.caseload, this.jobs);
    this.plan = new PlanStore(
      device,
      this.queryClient,
      userId,
      this.isReadOnly.get
    );
    this.outbox = createOutbox({
      queue: this.queue,
      files,
      findJob: (id) => this.jobs.find(id) ?? this.jobs.seenSinceLaunch.get(id),
      requestUpload,
    });
  }

  /**
   * False when the outbox could not be read. It may then be tried again. A tab that
   * has become the owner since it last loaded reads everything afresh.
   */
  tryLoad() {
    const isOwner = ownsStorage(this.device);
    if (this.loading && isOwner === this.isLoadedAsOwner) return this.loading;
    const loading: Promise<boolean> = this.loadMutex
      .runExclusive(() => this.load(isOwner))
      .then(
        () => true,
        (error) => {
          this.device.crashLog.reportError(error);
          if (this.loading === loading) this.loading = null;
          return false;
        }
      );
    this.loading = loading;
    this.isLoadedAsOwner = isOwner;
    return loading;
  }

  /** Shows what the owner's tab has done to the outbox. It never rejects. */
  async rereadOutbox() {
    const { queue, device } = this;
    await this.tryLoad();
    await queue
      .change(() => queue.storage.view())
      .catch(device.crashLog.reportError);
  }

  private async load(isOwner: boolean) {
    const { queue, settings, caseload, history, lastContact } = this;
    const { storage } = queue;
    const { reportError } = this.device.crashLog;
    await queue.change(() => (isOwner ? storage.open() : storage.view()));
    const plan = isOwner ? [this.plan.stored] : [];
    // These can be downloaded or made again, so a damaged one stops nobody.
    await Promise.all(
      [settings, caseload, lastContact, ...plan].map((query) =>
        query.restore().catch(reportError)
      )
    );
    if (!isOwner) return;
    if (settings.get().downloadAttemptHistory) {
      await history.restore().catch(reportError);
    }
    this.isReadOnly.set(false);
    queue.change(() => storage.cleanUp()).catch(reportError);
  }

  unsentCount() {
    return this.queue.unsent().length;
  }

  recordContact(time: number) {
    const { lastContact, device } = this;
    if (Math.abs(time - (lastContact.get() ?? 0)) < CONTACT_STEP_MS) return;
    lastContact.set(time).catch(device.crashLog.reportError);
  }

  /** Shows "Not synced" at once, even if that cannot be stored. */
  markUnsynced() {
    return this.settings
      .patch({ offlineMode: true })
      .catch(this.device.crashLog.reportError);
  }

  /** Notes that a job's version is no amendment. */
  keepOwnChange(change: OwnChange) {
    const stored = this.caseload.get();
    if (!stored) return;
    const ownChanges = [...(stored.ownChanges ?? []), change];
    this.caseload.patch({ ownChanges }).catch(this.device.crashLog.reportError);
  }

  showAmended(attempt: Attempt) {
    if (!attempt.amendments?.length) return;
    this.amended.set(withNewestCopies(this.amended.get(), [attempt]));
  }

  /** Drops what was fetched on demand, when a session ends. */
  clearFetchedQueries() {
    this.amended.set([]);
    this.plan.start.set(null);
    this.queryClient.removeQueries({
      predicate: ({ queryKey }) => queryKey[0] !== STORED,
    });
  }

  /** Drops what is no longer needed of sent attempts. */
  async pruneSent(syncedIds: readonly string[], jobIds: ReadonlySet<string>) {
    if (this.isReadOnly.get()) return;
    await this.queue.prune(syncedIds, jobIds);
    await this.queue.storage.sent.eraseExpired(this.lastContact.get());
  }

  /** Leaves only unsent attempts, drafts and settings. */
  async clearDownloads() {
    await this.tryLoad();
    await Promise.all([
      this.caseload.clear(),
      this.history.clear(),
      this.plan.stored.clear(),
      this.settings.patch({ lastSyncAt: null }),
      this.pruneSent(this.queue.syncedIds(), new Set()),
    ]).catch(this.device.crashLog.reportError);
  }
}
