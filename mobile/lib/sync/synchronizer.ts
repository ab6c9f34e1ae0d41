import { Mutex } from 'async-mutex';

import type { AttemptReceipt, User } from '@psf/core';

import { ApiError } from '@/lib/api/apiError';
import { jobIdOf } from '@/lib/api/attemptCopies';
import type { FieldApi, ListWithEtag } from '@/lib/api/types';
import type { Device } from '@/lib/device';
import { Observable } from '@/lib/storage/observable';

import type { Downloads } from './downloads';
import { HistoryDownloader } from './historyDownloader';
import {
  type StepName,
  type SyncFailure,
  SyncProgress,
  type SyncStep,
} from './syncProgress';

const UPLOAD_WAIT_MS = 15_000;

/** What a sync asks of the outbox, before and after its downloads. */
interface Uploads {
  sendAll(onProgress: (count: number, total: number) => void): Promise<boolean>;
  /** Called just before a request for jobs. Its result hears the reply. */
  beginRestoreCheck(): (recentAttemptIds: readonly string[]) => Promise<void>;
  syncedIds(): string[];
  receipts(): AttemptReceipt[];
  prune(syncedIds: string[], jobIds: ReadonlySet<string>): Promise<void>;
}

/** A session's downloads: the full sync, and the quiet refresh of its jobs. */
export class Synchronizer {
  readonly progress = new SyncProgress();
  /** The signed-in user, as the backend last described them. */
  readonly user = new Observable<User | undefined>(undefined);
  readonly history: HistoryDownloader;
  private readonly device: Device;
  private readonly api: FieldApi;
  private readonly downloads: Downloads;
  private readonly uploads: Uploads;
  /** Held from asking for jobs to storing them, so that old never replaces new. */
  private readonly caseloadMutex = new Mutex();
  private runCount = 0;
  private running: Promise<SyncFailure | null> | null = null;

  constructor(
    device: Device,
    api: FieldApi,
    downloads: Downloads,
    uploads: Uploads
  ) {
    this.device = device;
    this.api = api;
    this.downloads = downloads;
    this.uploads = uploads;
    this.history = new HistoryDownloader(api, downloads, device.crashLog);
  }

  /**
   * Uploads, then downloads jobs, rules and, if wanted, history. Joins a sync
   * that is running. Resolves to its failure; never rejects.
   */
  run = () => {
    this.running ??= this.runSteps()
      .then(
        () => null,
        (error) => this.failureOf(error)
      )
      .then((failure) => {
        this.running = null;
        this.progress.patch({ isRunning: false, failure });
        return failure;
      });
    return this.running;
  };

  /** For after an edit, which a sync that is already running could miss. */
  runAgain = async () => {
    await this.running;
    return this.run();
  };

  /** Downloads jobs but not rules, and shows no progress or failure. */
  refreshJobs = () =>
    this.caseloadMutex
      .runExclusive(async () => {
        const { caseload } = this.downloads;
        const stored = caseload.get();
        // Before the first sync, a job would arrive without any of its rules.
        if (!stored) return;
        const jobs = await this.fetchJobs();
        // A sign-out meanwhile has wiped them, and an amendment asks again.
        if (!jobs || caseload.get() !== stored) return;
        const { amendedJobs, ...rest } = stored;
        const storing = caseload.set({ ...rest, jobs });
        this.history.catchUp(this.uploads.receipts).catch(this.reportFailure);
        await storing;
      })
      .catch(this.reportFailure);

  /** Shows an amendment at once, whether or not the next download succeeds. */
  async keepAmended(receipt: AttemptReceipt) {
    const { caseload } = this.downloads;
    const stored = caseload.get();
    const jobId = jobIdOf(receipt);
    const amendedJobs = { ...stored?.amendedJobs, [jobId]: receipt.job };
    await Promise.all([
      this.history.keepAmended(receipt),
      stored?.jobs.items.some(({ id }) => id === jobId) &&
        caseload.patch({ amendedJobs }),
    ]);
  }

  /** Turning it on downloads the history, and turning it off deletes it. */
  setHistoryDownload = async (isOn: boolean) => {
    const { settings } = this.downloads;
    try {
      await settings.patch({ downloadAttemptHistory: isOn });
    } catch (error) {
      await settings.patch({ downloadAttemptHistory: !isOn }).catch(() => {});
      throw error;
    }
    if (!isOn) await this.history.clear();
    // Until this or a later sync succeeds, history is fetched on demand.
    else this.history.download().catch(this.reportFailure);
  };

  /** A backend that fails or cannot be reached is no fault of the app's. */
  private reportFailure = (error: unknown) => {
    if (!(error instanceof ApiError)) this.device.crashLog.reportError(error);
  };

  private failureOf(error: unknown): SyncFailure {
    this.reportFailure(error);
    return error instanceof ApiError ? error.kind : 'storage';
  }

  private async runSteps() {
    const { settings, caseload } = this.downloads;
    const hasHistory = this.history.isWanted();
    const names: StepName[] = ['uploads', 'jobs', 'rules'];
    if (hasHistory) names.push('history');
    this.progress.begin(names);

    await this.startUploads();
    // The downloads are sure to include only what was synced before they began.
    const syncedIds = this.uploads.syncedIds();
    const jobIds = await this.caseloadMutex.runExclusive(() =>
      this.fetchCaseload()
    );
    if (hasHistory) await this.fetchHistory();
    // Signing out has wiped what this sync brought.
    if (!caseload.get()) return;
    // Turning the history off may have been interrupted.
    if (!settings.get().downloadAttemptHistory) await this.history.clear();
    await settings.patch({
      offlineMode: false,
      lastSyncAt: new Date(this.device.clock.now()).toISOString(),
    });
    this.uploads
      .prune(syncedIds, jobIds)
      .catch(this.device.crashLog.reportError);
  }

  /** Resolves when the uploads end, or when they have had their head start. */
  private startUploads() {
    this.runCount += 1;
    const run = this.runCount;
    const update = (change: Partial<SyncStep>) => {
      // Slow uploads can outlast their sync, and the next one counts for itself.
      if (run === this.runCount) this.progress.updateStep('uploads', change);
    };
    const sending = this.uploads.sendAll((count, total) =>
      update({ status: 'running', count, total })
    );
    return new Promise<void>((resolve) => {
      const cancelWait = this.device.clock.after(UPLOAD_WAIT_MS, resolve);
      void sending.then((isAllSent) => {
        update({ status: isAllSent ? 'done' : 'failed' });
        cancelWait();
        resolve();
      });
    });
  }

  private async fetchJobs() {
    const stored = this.downloads.caseload.get()?.jobs;
    const checkForRestore = this.uploads.beginRestoreCheck();
    const jobs = (await this.api.downloadJobs(stored?.etag ?? null)) ?? stored;
    if (jobs?.recentAttemptIds) {
      // The next download checks again, so a failure need not cost this one.
      await checkForRestore(jobs.recentAttemptIds).catch(this.reportFailure);
    }
    this.user.set(jobs?.user);
    return jobs;
  }

  private async fetchCaseload() {
    const { caseload } = this.downloads;
    const stored = caseload.get();
    const jobs = await this.runStep('jobs', () => this.fetchJobs());
    const rules = await this.runStep(
      'rules',
      async () =>
        (await this.api.downloadRules(stored?.rules.etag ?? null)) ??
        stored?.rules
    );
    const jobIds = new Set(jobs.items.map(({ id }) => id));
    const { amendedJobs, ownChanges } = caseload.get() ?? {};
    const kept = ownChanges?.filter(({ jobId }) => jobIds.has(jobId));
    await caseload.set({
      jobs,
      rules,
      rulesEtagAtSync: jobs.rulesEtag,
      ...(kept && { ownChanges: kept }),
      // These jobs may be older than an amendment that was made meanwhile.
      ...(amendedJobs !== stored?.amendedJobs && { amendedJobs }),
    });
    return jobIds;
  }

  private async fetchHistory() {
    await this.runStep('history', () => this.history.download());
    if (this.history.isTooLarge.get()) {
      this.progress.updateStep('history', { status: 'failed', count: 0 });
    }
  }

  private async runStep<List extends ListWithEtag<unknown>>(
    name: StepName,
    download: () => Promise<List | null | undefined>
  ) {
    this.progress.updateStep(name, { status: 'running' });
    try {
      const isOffline = this.device.connectivity.isOffline();
      const list = !isOffline && (await download());
      if (!list) throw new ApiError('unavailable');
      this.progress.updateStep(name, {
        status: 'done',
        count: list.items.length,
      });
      return list;
    } catch (error) {
      this.progress.updateStep(name, { status: 'failed' });
      throw error;
    }
  }
}
