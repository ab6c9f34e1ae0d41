import type { Job, JobProgress } from '@psf/core';

import type { AttemptQueue } from '@/lib/outbox/attemptQueue';
import { isSynced } from '@/lib/outbox/records';
import {
  Observable,
  type Watchable,
  keepIfSame,
} from '@/lib/storage/observable';
import type { Caseload } from '@/lib/sync/downloads';

export interface PhoneJob extends Job {
  /** No longer this user's: it stays only for its unsent work or its draft. */
  isNoLongerAssigned?: boolean;
}

/** The downloaded jobs, brought up to date with what the outbox knows. */
export class JobList {
  readonly view = new Observable<readonly PhoneJob[]>([]);
  /** For a form that is still open when its job leaves the phone. */
  readonly seenSinceLaunch = new Map<string, Job>();
  private readonly caseload: Watchable<Caseload | null>;
  private readonly queue: AttemptQueue;
  private download: Caseload['jobs'] | undefined;
  private downloaded = new Map<string, Job>();
  private overrides = new Map<string, PhoneJob>();

  constructor(caseload: Watchable<Caseload | null>, queue: AttemptQueue) {
    this.caseload = caseload;
    this.queue = queue;
    caseload.subscribe(() => this.refresh());
    queue.view.subscribe(() => this.refresh());
  }

  find(id: string): PhoneJob | undefined {
    return this.overrides.get(id) ?? this.downloaded.get(id);
  }

  private refresh() {
    const download = this.caseload.get()?.jobs;
    const isNewDownload = download !== this.download;
    if (isNewDownload) {
      this.download = download;
      this.downloaded = new Map(download?.items.map((job) => [job.id, job]));
      this.downloaded.forEach((job, id) => this.seenSinceLaunch.set(id, job));
    }

    const before = [...this.overrides.values()];
    this.overrides = this.findOverrides(isNewDownload);
    const after = [...this.overrides.values()];
    if (!isNewDownload && keepIfSame(before, after) === before) return;
    const jobs = new Map([...this.downloaded, ...this.overrides]);
    this.view.set([...jobs.values()]);
  }

  /** Jobs that only the outbox has, and jobs with a newer receipt. */
  private findOverrides(isNewDownload: boolean) {
    const overrides = new Map<string, PhoneJob>();
    const newest = new Map<string, JobProgress>();

    for (const record of this.queue.storage.records.values()) {
      const { jobId, job } = record;
      const progress = record.stage === 'saved' && record.receipt?.job;
      if (progress && progress.version > (newest.get(jobId)?.version ?? -1)) {
        newest.set(jobId, progress);
      }
      if (job && !isSynced(record) && !this.downloaded.has(jobId)) {
        this.seenSinceLaunch.set(jobId, job);
        overrides.set(jobId, { ...job, isNoLongerAssigned: !!this.download });
      }
    }
    for (const [id, progress] of newest) {
      const job = overrides.get(id) ?? this.downloaded.get(id);
      if (job && progress.version > job.version) {
        overrides.set(id, { ...job, ...progress });
      }
    }
    // An unchanged job keeps its identity, so that its card is not redrawn.
    for (const [id, job] of overrides) {
      const old = isNewDownload ? undefined : this.overrides.get(id);
      if (old?.version === job.version) overrides.set(id, old);
    }
    return overrides;
  }
}
