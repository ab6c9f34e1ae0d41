// Chooses how a page is read. A few jobs are best gathered and then sorted. Many
// are best read in order from an index, since that can stop at the page's end.
// Left to itself, each database sometimes reads every job instead.
import type { JobFilter } from '@psf/core';

import {
  type ListIndex,
  hasOnlyStatus,
  indexOfFilter,
  isOfOpenJobs,
} from './filters';
import { MANY_JOBS } from './manyJobs';
import type { Order, SortColumn } from './order';

const SORT_INDEXES: Partial<Record<SortColumn, ListIndex>> = {
  seq: null,
  status: 'jobListByStatus',
  dueDate: 'jobListByDueDate',
  caseOrder: 'jobListByCase',
  recipientOrder: 'jobListByRecipient',
  clientOrder: 'jobListByClient',
  serverOrder: 'jobListByServer',
  // Only SQLite has it, and only SQLite is told an index.
  attemptCount: 'jobListByAttempts',
};

interface Plan {
  index: ListIndex;
  isGathered: boolean;
}

/** `count` is of the jobs that pass every filter but the search. */
export function planOf(
  filter: JobFilter,
  { column }: Order,
  count: number
): Plan {
  const index = indexOfFilter(filter);
  // PostgreSQL would look for these among the closed jobs, which come first by date.
  if (count <= MANY_JOBS && isOfOpenJobs(filter) && !hasOnlyStatus(filter)) {
    return { index, isGathered: true };
  }
  if (index === 'jobListByStatus' && column === 'dueDate') {
    return { index: 'jobListByStatusAndDueDate', isGathered: false };
  }
  const sortIndex = SORT_INDEXES[column];
  if (column === 'seq' || sortIndex === undefined || sortIndex === index) {
    return { index, isGathered: false };
  }
  return count > MANY_JOBS
    ? { index: sortIndex, isGathered: false }
    : { index, isGathered: true };
}
