import { replaceEqualDeep } from '@tanstack/react-query';

import { type AwaitedProof, applyAmendments, isService } from '@psf/core';

import type { LocalAttempt } from '@/lib/outbox/types';
import { Observable, type Watchable } from '@/lib/storage/observable';
import type { Caseload } from '@/lib/sync/downloads';

import type { JobList } from './jobList';

function isConfirmedService({ receipt }: LocalAttempt) {
  const attempt = receipt && applyAmendments(receipt);
  return !!attempt && isService(attempt) && !attempt.isVoid;
}

/**
 * The downloaded list of the proofs that await this user, brought up to date
 * with receipts. The next download can be a long queue of uploads away, and the
 * signal may be gone by then.
 */
export class AwaitedProofs {
  /** Newest first. */
  readonly view = new Observable<readonly AwaitedProof[]>([]);
  private readonly caseload: Watchable<Caseload | null>;
  private readonly jobs: JobList;

  constructor(caseload: Watchable<Caseload | null>, jobs: JobList) {
    this.caseload = caseload;
    this.jobs = jobs;
    jobs.view.subscribe(() => this.refresh());
    jobs.added.subscribe(() => this.refresh());
  }

  private refresh() {
    const downloaded = this.caseload.get()?.jobs.awaitedProofs;
    const old = this.view.get();
    // A backend that sends no such list makes no proofs.
    const proofs = replaceEqualDeep(
      old,
      downloaded ? this.withReceipts(downloaded) : []
    );
    if (proofs !== old) this.view.set(proofs);
  }

  private withReceipts(downloaded: readonly AwaitedProof[]) {
    // A void service reopens its job, which then needs no proof.
    const listed = downloaded.filter(
      ({ jobId, reason }) =>
        reason !== 'unsigned' || this.jobs.find(jobId)?.status !== 'open'
    );
    const unlisted = this.servedSinceDownload().filter(
      ({ jobId, kind }) =>
        !listed.some((it) => it.jobId === jobId && it.kind === kind)
    );
    return [...unlisted.reverse(), ...listed];
  }

  private servedSinceDownload() {
    return [...this.jobs.added.get()].flatMap(
      ([jobId, attempts]): AwaitedProof[] => {
        const job = this.jobs.find(jobId);
        // No download tells whether it has seen an attempt on a job that it lacks.
        if (job?.status !== 'served' || job.isNoLongerAssigned) return [];
        if (!attempts.some(isConfirmedService)) return [];
        const { caseNumber, recipientName } = job;
        const heading = { jobId, caseNumber, recipientName };
        return [{ ...heading, kind: 'service', reason: 'unsigned' }];
      }
    );
  }
}
