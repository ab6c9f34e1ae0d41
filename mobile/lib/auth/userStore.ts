import type { Attempt, Job, Rule } from '@psf/core';

import type { Tagged } from '@/lib/api/types';
import { AttemptQueue } from '@/lib/outbox/attemptQueue';
import { createOutbox } from '@/lib/outbox/outbox';
import type { Device, Outbox } from '@/lib/outbox/types';
import { PersistedQuery, STORED } from '@/lib/storage/persistedQuery';
import { createQueryClient } from '@/lib/storage/queryClient';
import { namesFor } from '@/lib/storage/storageNames';
import { JobList } from '@/lib/sync/jobList';

/** One stored value, so that new jobs and new rules take effect together. */
export interface Caseload {
  jobs: Tagged<Job>;
  rules: Tagged<Rule>;
}

export interface Settings {
  downloadAttemptHistory: boolean;
  /** ISO 8601. */
  lastSyncAt: string | null;
  /** The last login sync was skipped, and no full sync has followed. */
  offlineMode: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  downloadAttemptHistory: false,
  lastSyncAt: null,
  offlineMode: false,
};

/** Everything that one user keeps on this phone. */
export class UserStore {
  readonly queryClient = createQueryClient();
  readonly settings: PersistedQuery<Settings>;
  readonly caseload: PersistedQuery<Caseload | null>;
  readonly history: PersistedQuery<Tagged<Attempt> | null>;
  readonly queue: AttemptQueue;
  readonly jobs: JobList;
  readonly outbox: Outbox;
  private readonly device: Device;
  private loading: Promise<boolean> | null = null;

  constructor(device: Device, userId: string) {
    const names = namesFor(userId);
    const persisted = <Value>(key: string, empty: Value) =>
      new PersistedQuery(this.queryClient, device.keyValue, key, empty);
    this.device = device;
    this.settings = persisted(names.settings, DEFAULT_SETTINGS);
    this.caseload = persisted<Caseload | null>(names.caseload, null);
    this.history = persisted<Tagged<Attempt> | null>(names.history, null);
    this.queue = new AttemptQueue(device, userId);
    this.jobs = new JobList(this.caseload, this.queue);
    this.outbox = createOutbox(
      this.queue,
      device.files,
      (id) => this.jobs.find(id) ?? this.jobs.known.get(id)
    );
  }

  /** False when the outbox could not be read. It may then be tried again. */
  tryLoad() {
    this.loading ??= this.read().then(
      () => true,
      (error) => {
        this.device.crashLog.reportError(error);
        this.loading = null;
        return false;
      }
    );
    return this.loading;
  }

  private async read() {
    const { queue, settings, caseload, history } = this;
    const { reportError } = this.device.crashLog;
    await queue.change(() => queue.ledger.load());
    // These can be downloaded again, so a damaged one stops nobody.
    await Promise.all(
      [settings, caseload].map((query) => query.restore().catch(reportError))
    );
    if (settings.get().downloadAttemptHistory) {
      await history.restore().catch(reportError);
    }
    queue.change(() => queue.ledger.sweep()).catch(reportError);
  }

  unsentCount() {
    return this.queue.saved().filter(({ stage }) => stage === 'unsent').length;
  }

  /** Shows "Not synced" at once, even if that cannot be stored. */
  markUnsynced() {
    return this.settings
      .patch({ offlineMode: true })
      .catch(this.device.crashLog.reportError);
  }

  /** Drops what was fetched on demand, when a session ends. */
  forgetFetches() {
    this.queryClient.removeQueries({
      predicate: ({ queryKey }) => queryKey[0] !== STORED,
    });
  }

  /** Leaves only unsent attempts, drafts and settings. */
  async forgetDownloads() {
    await this.tryLoad();
    await Promise.all([
      this.caseload.clear(),
      this.history.clear(),
      this.settings.patch({ lastSyncAt: null }),
      this.queue.prune(this.queue.saved(), new Set()),
    ]).catch(this.device.crashLog.reportError);
  }
}
