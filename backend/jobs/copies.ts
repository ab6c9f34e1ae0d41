// Keeps the jobList and jobSearch tables in step with jobs that were saved,
// writing as little as it can, since every upload passes through here.
import type { Db } from '../db';
import { refreshListRows } from './list/table';
import type { StoredJob } from './rows';
import {
  SEARCHED_COLUMNS,
  refreshSearchRows,
  saveSearchColumn,
} from './searchTable';

export interface SavedJob {
  job: StoredJob;
  saved: StoredJob;
  isEdit: boolean;
}

const hasNewTexts = ({ job, saved, isEdit }: SavedJob) =>
  isEdit && SEARCHED_COLUMNS.some((field) => job[field] !== saved[field]);

const needsNewListRow = ({ job, saved, isEdit }: SavedJob) =>
  isEdit || job.status === 'deleted' || saved.status === 'deleted';

/** Writes all but the progress that `updateJobRow` gives to the list. */
export async function refreshCopies(trx: Db, changes: SavedJob[]) {
  const jobsWhere = (isPicked: (change: SavedJob) => boolean) =>
    changes.filter(isPicked).map(({ saved }) => saved);
  await refreshSearchRows(trx, jobsWhere(hasNewTexts));
  await refreshListRows(trx, jobsWhere(needsNewListRow));
  for (const column of ['status', 'dueDate'] as const) {
    const jobs = jobsWhere(({ job, saved }) => job[column] !== saved[column]);
    await saveSearchColumn(trx, column, jobs);
  }
}
