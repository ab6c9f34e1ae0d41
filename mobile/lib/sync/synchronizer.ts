import { ApiError, type FailureKind } from '@/lib/api/apiError';
import type { FieldApi, ListWithEtag } from '@/lib/api/types';
import type { Device } from '@/lib/device';
import { Observable } from '@/lib/storage/observable';

import type { Downloads } from './downloads';
import { type UploadCheck, downloadJobs } from './jobsDownload';

export type StepName = 'uploads' | 'jobs' | 'rules' | 'history';

export interface SyncStep {
  name: StepName;
  status: 'waiting' | 'running' | 'done' | 'failed';
  /** Attempts sent so far, or records now on the phone. */
  count: number;
  /** Attempts to send. Null for a download. */
  total: number | null;
}

export type SyncFailure = FailureKind | 'storage';

export interface SyncProgress {
  /** In the order that they run. History is there only when it is wanted. */
  steps: readonly SyncStep[];
  isRunning: boolean;
  /** Why the last sync did not finish. */
  failure: SyncFailure | null;
}

/** What a sync asks of the outbox, before and after its downloads. */
interface Uploads extends UploadCheck {
  sendAll(onProgress: (count: number, total: number) => void): Promise<boolean>;
  syncedIds(): string[];
  prune(syncedIds: string[], jobIds: ReadonlySet<string>): Promise<void>;
}

const NO_PROGRESS: SyncProgress = {
  steps: [],
  isRunning: false,
  failure: null,
};

/** A session's full sync: uploads, then jobs, rules and, if wanted, history. */
export class Synchronizer {
  readonly progress = new Observable(NO_PROGRESS);
  private readonly device: Device;
  private readonly api: FieldApi;
  private readonly downloads: Downloads;
  private readonly uploads: Uploads;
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
  }

  /** Joins a sync that is running. Resolves to its failure; never rejects. */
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

  /** Turning it on downloads the history, and turning it off deletes it. */
  setHistoryDownload = async (isOn: boolean) => {
    const { settings, history } = this.downloads;
    try {
      await settings.patch({ downloadAttemptHistory: isOn });
    } catch (error) {
      await settings.patch({ downloadAttemptHistory: !isOn }).catch(() => {});
      throw error;
    }
    if (!isOn) await history.clear();
    // Until this or a later sync succeeds, history is fetched on demand.
    else void this.fetchHistory().catch((error) => this.failureOf(error));
  };

  private failureOf(error: unknown): SyncFailure {
    if (error instanceof ApiError) return error.kind;
    this.device.crashLog.reportError(error);
    return 'storage';
  }

  private async runSteps() {
    const { settings, caseload, history } = this.downloads;
    const hasHistory = settings.get().downloadAttemptHistory;
    const names: StepName[] = ['uploads', 'jobs', 'rules'];
    if (hasHistory) names.push('history');
    this.progress.set({
      steps: names.map((name) => ({
        name,
        status: 'waiting',
        count: 0,
        total: null,
      })),
      isRunning: true,
      failure: null,
    });

    const isAllSent = await this.uploads.sendAll((count, total) =>
      this.update('uploads', { status: 'running', count, total })
    );
    this.update('uploads', { status: isAllSent ? 'done' : 'failed' });
    // The downloads are sure to include only what was synced before they began.
    const syncedIds = this.uploads.syncedIds();
    const jobIds = await this.fetchCaseload();
    if (hasHistory) await this.fetchHistory();
    // Signing out has wiped what this sync brought.
    if (!caseload.get()) return;
    // Turning the history off may have been interrupted.
    if (!settings.get().downloadAttemptHistory) await history.clear();
    await settings.patch({
      offlineMode: false,
      lastSyncAt: new Date(this.device.clock.now()).toISOString(),
    });
    this.uploads
      .prune(syncedIds, jobIds)
      .catch(this.device.crashLog.reportError);
  }

  private async fetchCaseload() {
    const { caseload } = this.downloads;
    const stored = caseload.get();
    const { api, uploads } = this;
    const jobs = await this.runStep('jobs', () =>
      downloadJobs(api, uploads, stored?.jobs)
    );
    const rules = await this.runStep(
      'rules',
      async () =>
        (await api.downloadRules(stored?.rules.etag ?? null)) ?? stored?.rules
    );
    await caseload.set({ jobs, rules });
    return new Set(jobs.items.map(({ id }) => id));
  }

  private async fetchHistory() {
    const { settings, history } = this.downloads;
    const stored = history.get();
    const fetched = await this.runStep(
      'history',
      async () =>
        (await this.api.downloadHistory(stored?.etag ?? null)) ?? stored
    );
    if (settings.get().downloadAttemptHistory) await history.set(fetched);
  }

  private async runStep<List extends ListWithEtag<unknown>>(
    name: StepName,
    download: () => Promise<List | null | undefined>
  ) {
    this.update(name, { status: 'running' });
    try {
      const isOffline = this.device.connectivity.isOffline();
      const list = !isOffline && (await download());
      if (!list) throw new ApiError('unavailable');
      this.update(name, { status: 'done', count: list.items.length });
      return list;
    } catch (error) {
      this.update(name, { status: 'failed' });
      throw error;
    }
  }

  private update(name: StepName, change: Partial<SyncStep>) {
    const { steps } = this.progress.get();
    const next = steps.map((it) =>
      it.name === name ? { ...it, ...change } : it
    );
    if (JSON.stringify(next) === JSON.stringify(steps)) return;
    this.progress.patch({ steps: next });
  }
}
