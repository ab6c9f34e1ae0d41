import { Mutex } from 'async-mutex';

import type { AssignedJobs, FieldApi } from '@/lib/api/types';
import type { CrashLog } from '@/lib/services/types';
import { Observable } from '@/lib/storage/observable';

import type { Downloads } from './downloads';

/** Whether the jobs have gained more attempts than this user has sent. */
export function hasGainedHistory(before: AssignedJobs, after: AssignedJobs) {
  const counts = new Map(before.items.map((it) => [it.id, it.attemptCount]));
  const gained = after.items.reduce(
    (sum, { id, attemptCount }) => sum + attemptCount - (counts.get(id) ?? 0),
    0
  );
  const sent = (after.recentAttemptIds ?? []).filter(
    (id) => !before.recentAttemptIds?.includes(id)
  );
  return gained > sent.length;
}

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

  download() {
    const { settings, history } = this.downloads;
    return this.mutex.runExclusive(async () => {
      const stored = history.get();
      const list =
        (await this.api.downloadHistory(stored?.etag ?? null)) ?? stored;
      if (!settings.get().downloadAttemptHistory) return list;
      try {
        await history.set(list);
        this.isTooLarge.set(false);
      } catch (error) {
        this.crashLog.reportError(error);
        this.isTooLarge.set(settings.get().downloadAttemptHistory);
        await history.clear();
      }
      return list;
    });
  }

  clear() {
    this.isTooLarge.set(false);
    return this.downloads.history.clear();
  }
}
