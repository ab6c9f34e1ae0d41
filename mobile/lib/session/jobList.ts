import { replaceEqualDeep } from '@tanstack/react-query';

import type { Job, JobProgress } from '@psf/core';

import { jobIdOf } from '@/lib/api/attemptCopies';
import type { AttemptQueue } from '@/lib/outbox/attemptQueue';
import { isSynced } from '@/lib/outbox/records';
import type { LocalAttempt } from '@/lib/outbox/types';
import {
  Observable,
  type Watchable,
  keepIfSame,
} from '@/lib/storage/observable';
import type { Caseload } from '@/lib/sync/downloads';

export interface PhoneJob extends Job {
  /** No longer this user's: it stays only for its unsent work or its draft. */
  isNoLongerAssigned?: boolean;
  /** It was stored before jobs had visits, so its empty list says nothing. */
  hasUnknownVisits?: boolean;
}

const NO_ATTEMPTS: readonly LocalAttempt[] = [];

function withProgress(job: PhoneJob, progress: JobProgress): PhoneJob {
  if (progress.version <= job.version) return job;
  const { hasUnknownVisits, ...known } = job;
  return { ...(progress.visits ? known : job), ...progress };
}

/** The downloaded jobs, brought up to date with what the outbox knows. */
export class JobList {
  readonly view = new Observable<readonly PhoneJob[]>([]);
  /** By job, this phone's attempts that came after its download. */
  readonly added = new Observable(new Map<string, readonly LocalAttempt[]>());
  /** For a form that is still open when its job leaves the phone. */
  readonly seenSinceLaunch = new Map<string, Job>();
  private readonly caseload: Watchable<Caseload | null>;
  private readonly queue: AttemptQueue;
  private download: Caseload['jobs'] | undefined;
  private downloaded = new Map<string, Job>();
  /** By job, what the last download that listed it was up to. */
  private readonly lastListed = new Map<
    string,
    { version: number; attemptIds: readonly string[] }
  >();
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

  /** Oldest first. The list keeps its identity until one of them changes. */
  addedTo(jobId: string) {
    return this.added.get().get(jobId) ?? NO_ATTEMPTS;
  }

  private refresh() {
    const download = this.caseload.get()?.jobs;
    const isNewDownload = download !== this.download;
    if (isNewDownload) this.takeDownload(download);

    const before = [...this.overrides.values()];
    this.overrides = this.findOverrides(isNewDownload);
    const after = [...this.overrides.values()];
    this.refreshAdded();
    if (!isNewDownload && keepIfSame(before, after) === before) return;
    const jobs = new Map([...this.downloaded, ...this.overrides]);
    this.view.set([...jobs.values()]);
  }

  private takeDownload(download: Caseload['jobs'] | undefined) {
    const attemptIds = download?.recentAttemptIds ?? [];
    this.download = download;
    this.downloaded = new Map(download?.items.map((job) => [job.id, job]));
    for (const [id, job] of this.downloaded) {
      this.seenSinceLaunch.set(id, job);
      this.lastListed.set(id, { version: job.version, attemptIds });
    }
  }

  /** Jobs that only the outbox has, and jobs with a newer receipt. */
  private findOverrides(isNewDownload: boolean) {
    const overrides = this.findUnlistedJobs();
    const news = [
      ...Object.entries(this.caseload.get()?.amendedJobs ?? {}),
      ...this.queue.receipts().map(({ jobId, job }) => [jobId, job] as const),
    ];
    // Oldest first, since a receipt may leave out what an earlier one had.
    news.sort(([, a], [, b]) => a.version - b.version);
    for (const [id, progress] of news) {
      const job = overrides.get(id) ?? this.downloaded.get(id);
      const newer = job && withProgress(job, progress);
      if (newer && newer !== job) overrides.set(id, newer);
    }
    // An unchanged job keeps its identity, so that its card is not redrawn.
    for (const [id, job] of overrides) {
      const old = this.overrides.get(id);
      if (old?.version !== job.version) continue;
      overrides.set(id, isNewDownload ? replaceEqualDeep(old, job) : old);
    }
    return overrides;
  }

  /** The newest copy of each, so that an old one cannot undo what was shown. */
  private findUnlistedJobs() {
    const jobs = new Map<string, PhoneJob>();
    for (const record of this.queue.storage.records.values()) {
      const { jobId, job: stored } = record;
      if (!stored || isSynced(record) || this.downloaded.has(jobId)) continue;
      const seen = this.seenSinceLaunch.get(jobId);
      const job = seen && seen.version >= stored.version ? seen : stored;
      this.seenSinceLaunch.set(jobId, job);
      jobs.set(jobId, { ...job, isNoLongerAssigned: !!this.download });
    }
    return jobs;
  }

  private isAdded(attempt: LocalAttempt) {
    const { id, jobId, content, receipt, job } = attempt;
    if (!content || attempt.isForReview) return false;
    const { version = -1, attemptIds } = this.lastListed.get(jobId) ?? {};
    // The download also has an attempt whose reply was lost.
    if (attemptIds?.includes(id)) return false;
    if (attempt.syncState !== 'synced') return true;
    // With no receipt, only a job that has not changed since Save surely lacks it.
    if (!receipt) return version <= (job?.version ?? -1);
    return jobIdOf(receipt) === jobId && version < receipt.job.version;
  }

  private refreshAdded() {
    const old = this.added.get();
    const added = new Map<string, readonly LocalAttempt[]>();
    for (const attempt of this.queue.view.get().attempts) {
      if (!this.isAdded(attempt)) continue;
      added.set(attempt.jobId, [...(added.get(attempt.jobId) ?? []), attempt]);
    }
    for (const [id, attempts] of added) {
      added.set(id, keepIfSame(old.get(id) ?? [], attempts));
    }
    const before = [...old.values()];
    if (keepIfSame(before, [...added.values()]) !== before) {
      this.added.set(added);
    }
  }
}
