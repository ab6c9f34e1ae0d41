import type { Job, JobProgress } from '@psf/core';

import type { Caseload } from '@/lib/auth/userStore';
import type { AttemptQueue } from '@/lib/outbox/attemptQueue';
import {
  Observable,
  type Watchable,
  keepIfSame,
} from '@/lib/storage/observable';

export interface PhoneJob extends Job {
  /** No longer this user's: it stays only for its unsent work or its draft. */
  hasDeparted?: boolean;
}

/** The downloaded jobs, with what the outbox knows laid over them. */
export class JobList {
  readonly view = new Observable<readonly PhoneJob[]>([]);
  /** Every job seen since launch, for a form that outlasts its job. */
  readonly known = new Map<string, Job>();
  private readonly caseload: Watchable<Caseload | null>;
  private readonly queue: AttemptQueue;
  private download: Caseload['jobs'] | undefined;
  private downloaded = new Map<string, Job>();
  private amended = new Map<string, PhoneJob>();

  constructor(caseload: Watchable<Caseload | null>, queue: AttemptQueue) {
    this.caseload = caseload;
    this.queue = queue;
    caseload.subscribe(() => this.refresh());
    queue.view.subscribe(() => this.refresh());
  }

  find(id: string): PhoneJob | undefined {
    return this.amended.get(id) ?? this.downloaded.get(id);
  }

  private refresh() {
    const download = this.caseload.get()?.jobs;
    const isNewDownload = download !== this.download;
    if (isNewDownload) {
      this.download = download;
      this.downloaded = new Map(download?.items.map((job) => [job.id, job]));
      for (const [id, job] of this.downloaded) this.known.set(id, job);
    }

    const before = [...this.amended.values()];
    this.amended = this.amend(isNewDownload);
    const amended = [...this.amended.values()];
    if (!isNewDownload && keepIfSame(before, amended) === before) return;
    this.view.set([...new Map([...this.downloaded, ...this.amended]).values()]);
  }

  private amend(isNewDownload: boolean) {
    const records = [...this.queue.ledger.records.values()];
    const amended = new Map<string, PhoneJob>();
    const progress = new Map<string, JobProgress>();

    for (const record of records) {
      const { jobId, job } = record;
      if (record.stage === 'synced') {
        const reported = record.receipt?.job;
        const count = progress.get(jobId)?.attemptCount ?? -1;
        if (reported && reported.attemptCount >= count) {
          progress.set(jobId, reported);
        }
      } else if (job && !this.downloaded.has(jobId)) {
        this.known.set(jobId, job);
        amended.set(jobId, { ...job, hasDeparted: !!this.download });
      }
    }
    for (const [id, reported] of progress) {
      const job = amended.get(id) ?? this.downloaded.get(id);
      // Counts only rise, so they tell whether a download is behind a receipt.
      if (job && reported.attemptCount > job.attemptCount) {
        amended.set(id, { ...job, ...reported });
      }
    }
    for (const [id, job] of amended) {
      const old = isNewDownload ? undefined : this.amended.get(id);
      if (old?.attemptCount === job.attemptCount) amended.set(id, old);
    }
    return amended;
  }
}
