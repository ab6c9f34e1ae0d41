import { t } from 'i18next';

import type { Job, JobStatus } from '@psf/core';

import { fieldErrorsOf } from '@/lib/office/saveErrors';

/** A job as it was when it was selected. One beyond the loaded rows has no name. */
export interface SelectedJob {
  id: string;
  /** Undefined if it is only known not to be open. */
  status: JobStatus | undefined;
  name?: string;
}

export const nameOf = ({
  caseNumber,
  recipientName,
}: Pick<Job, 'caseNumber' | 'recipientName'>) =>
  caseNumber ? t('desk.jobName', { caseNumber, recipientName }) : recipientName;

export const asSelected = (job: Job): SelectedJob => ({
  id: job.id,
  status: job.status,
  name: nameOf(job),
});

/** The status that the coordinator saw on every one of them. */
export function sharedStatusOf(jobs: readonly SelectedJob[]) {
  const status = jobs[0]?.status;
  return jobs.every((job) => job.status === status) ? status : undefined;
}

/** The jobs that refused a change, by their reason, and the others. */
export function refusalsIn(error: unknown, sent: readonly SelectedJob[]) {
  const reasonAt = new Map(fieldErrorsOf(error));
  const byReason = new Map<string, SelectedJob[]>();
  const others: SelectedJob[] = [];
  sent.forEach((job, index) => {
    const reason = reasonAt.get(`ids[${index}]`);
    if (reason === undefined) others.push(job);
    else byReason.set(reason, [...(byReason.get(reason) ?? []), job]);
  });
  return { byReason: [...byReason], others };
}
