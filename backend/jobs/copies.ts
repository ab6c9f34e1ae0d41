// Keeps the jobList and jobSearch tables in step with jobs that were saved,
// writing as little as it can, since every upload passes through here.
import { SEARCHED_FIELDS } from '@psf/core';

import type { Db } from '../db';
import type { JobListTable } from '../db/listTable';
import { refreshListRows } from './list/table';
import type { StoredJob } from './rows';
import { refreshSearchRows, saveSearchColumn } from './searchTable';

export interface SavedJob {
  job: StoredJob;
  saved: StoredJob;
  isEdit: boolean;
}

const TEXT_SOURCES = [
  ...SEARCHED_FIELDS.filter((field) => field !== 'clientName'),
  ...(['clientId', 'otherAddresses'] as const),
];

const hasNewTexts = ({ job, saved, isEdit }: SavedJob) =>
  isEdit && TEXT_SOURCES.some((field) => job[field] !== saved[field]);

const needsNewListRow = ({ job, saved, isEdit }: SavedJob) =>
  isEdit || job.status === 'deleted' || saved.status === 'deleted';

/** What changes in a list row that is kept. Undefined if nothing does. */
export function listedProgressOf(change: SavedJob) {
  if (needsNewListRow(change)) return undefined;
  const { job, saved } = change;
  const entries = (['attemptCount', 'status', 'mailingDueDate'] as const)
    .filter((field) => job[field] !== saved[field])
    .map((field) => [field, saved[field]]);
  if (entries.length === 0) return undefined;
  return Object.fromEntries(entries) as Partial<JobListTable>;
}

/** Writes all that `listedProgressOf` leaves out. */
export async function refreshCopies(trx: Db, changes: SavedJob[]) {
  for (const { job } of changes.filter(hasNewTexts)) {
    await refreshSearchRows(trx, 'jobs.id', job.id);
  }
  const othersWhere = (isPicked: (change: SavedJob) => boolean) =>
    changes
      .filter((change) => isPicked(change) && !hasNewTexts(change))
      .map(({ saved }) => saved);
  await refreshListRows(trx, othersWhere(needsNewListRow));
  for (const column of ['status', 'dueDate'] as const) {
    const jobs = othersWhere(({ job, saved }) => job[column] !== saved[column]);
    await saveSearchColumn(trx, column, jobs);
  }
}
