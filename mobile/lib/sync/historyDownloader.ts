import { Mutex } from 'async-mutex';

import type { AttemptReceipt } from '@psf/core';

import type { FieldApi } from '@/lib/api/types';
import type { CrashLog } from '@/lib/services/types';
import { Observable } from '@/lib/storage/observable';

import type { Downloads } from './downloads';
import { type StoredHistory, isBehind, withAmended } from './storedHistory';

/** Keeps attempt history on the phone, while that setting is on. */
export class HistoryDownloader {
  /** The last download did not fit, so history is fetched on demand instead. */
  readonly isTooLarge = new Observable(false);
  private readonly api: FieldApi;
  private readonly downloads: Downloads;
  private readonly crashLog: CrashLog;
  private readonly mutex = new Mutex();

  constructor(api: FieldApi, downloads: Downloads, crashLog: CrashLog) {
    this.api = api;
    this.downloads = downloads;
    this.crashLog = crashLog;
  }

  /** A tab that could not store it fetches a job's history on demand instead. */
  isWanted() {
    const { settings, isReadOnly } = this.downloads;
    return settings.get().downloadAttemptHistory && !isReadOnly.get();
  }

  download() {
    return this.mutex.runExclusive(() => this.fetchAndStore());
  }

  /** Downloads it only if it is stored, and the jobs have moved on since. */
  catchUp(receipts: () => readonly AttemptReceipt[]) {
    const { caseload, history } = this.downloads;
    return this.mutex.runExclusive(async () => {
      const stored = history.get();
      const jobs = caseload.get()?.jobs.items ?? [];
      if (stored && isBehind(stored, jobs, receipts())) {
        await this.fetchAndStore();
      }
    });
  }

  async keepAmended(receipt: AttemptReceipt) {
    const stored = this.downloads.history.get();
    if (stored) await this.store(withAmended(stored, receipt));
  }

  clear() {
    this.isTooLarge.set(false);
    return this.downloads.history.clear();
  }

  private async fetchAndStore() {
    const { settings, caseload, history } = this.downloads;
    const stored = history.get();
    // Read before the request, so that the reply is at least as new.
    const jobVersions = Object.fromEntries(
      caseload.get()?.jobs.items.map((job) => [job.id, job.version]) ?? []
    );
    const list =
      (await this.api.downloadHistory(stored?.etag ?? null)) ?? stored;
    if (list && settings.get().downloadAttemptHistory) {
      await this.store({ ...list, jobVersions });
    }
    return list;
  }

  private async store(list: StoredHistory) {
    const { settings, history } = this.downloads;
    try {
      await history.set(list);
      this.isTooLarge.set(false);
    } catch (error) {
      this.crashLog.reportError(error);
      this.isTooLarge.set(settings.get().downloadAttemptHistory);
      await history.clear();
    }
  }
}
