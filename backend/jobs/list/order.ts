// The orders of the office's list, and the cursors that keep a place in one.
import type { JobFilter, JobSortName } from '@psf/core';

import type { JobListTable } from '../../db/listTable';
import { invalid } from '../../http/errors';
import { NOT_A_CURSOR } from '../../http/paging';
import { isOfOpenJobs } from './filters';

const SORT_COLUMNS = {
  dueDate: 'dueDate',
  caseNumber: 'caseOrder',
  recipient: 'recipientOrder',
  client: 'clientOrder',
  server: 'serverOrder',
  status: 'status',
  attempts: 'attemptCount',
  newest: 'seq',
} as const satisfies Record<JobSortName, keyof JobListTable>;

export type SortColumn = (typeof SORT_COLUMNS)[JobSortName] | 'mailingDueDate';

/** Ties go by `seq`, in the same direction. */
export interface Order {
  column: SortColumn;
  direction: 'asc' | 'desc';
}

/** Unless a sort is asked for, what is due comes soonest first, and the rest newest first. */
export function orderOf(filter: JobFilter): Order {
  if (!filter.sort && filter.queue === 'mailing') {
    return { column: 'mailingDueDate', direction: 'asc' };
  }
  const { sort = isOfOpenJobs(filter) ? 'dueDate' : 'newest' } = filter;
  const name = sort.replace('-', '') as JobSortName;
  const isAscending = (name === sort) !== (name === 'newest');
  // All of one client's jobs are a tie by client, and likewise a server's.
  const isTie =
    (name === 'client' && filter.clientId) ||
    (name === 'server' && filter.assignedUserId);
  return {
    column: isTie ? 'seq' : SORT_COLUMNS[name],
    direction: isAscending ? 'asc' : 'desc',
  };
}

/** Where a job stands in an order. It holds even if that job then changes. */
export interface Place {
  seq: number;
  value: string | number;
  /** It is among the exact case numbers that a search puts first. */
  isExact?: boolean;
}

const CURSOR = /^(\d{1,9})_(\w+)\.((?:[\da-f]{2})*)(_exact)?$/;
/** As releases up to 1.4.0 wrote it. A list may be open during an upgrade. */
const DUE_DATE_CURSOR = /^(\d{1,9})_(\d{4}-\d\d-\d\d)(_exact)?$/;

export function cursorOf({ column }: Order, { seq, value, isExact }: Place) {
  const hex = Buffer.from(String(value)).toString('hex');
  return `${seq}_${column}.${hex}${isExact ? '_exact' : ''}`;
}

export function readCursor({ column }: Order, cursor: string): Place {
  const old = DUE_DATE_CURSOR.exec(cursor);
  if (old && (column === 'seq' || column === 'dueDate')) {
    const [, seq, value = '', exact] = old;
    return { seq: Number(seq), value, isExact: Boolean(exact) };
  }
  const [, seq, sorted, hex = '', exact] = CURSOR.exec(cursor) ?? [];
  const value = Buffer.from(hex, 'hex').toString();
  const isCount = column === 'attemptCount';
  const isReadable = isCount ? /^\d{1,9}$/.test(value) : !value.includes('\0');
  if (sorted !== column || !isReadable) throw invalid({ cursor: NOT_A_CURSOR });
  return {
    seq: Number(seq),
    value: isCount ? Number(value) : value,
    isExact: Boolean(exact),
  };
}
