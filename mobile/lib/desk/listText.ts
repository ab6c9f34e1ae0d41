import { t } from 'i18next';

import type { JobQueue, JobSort, JobSortName, JobTotal } from '@psf/core';

export function totalText({ total, isTotalExact }: JobTotal) {
  const text = total.toLocaleString('en-US');
  return isTotalExact ? text : t('desk.inexact', { total: text });
}

export const listTitle = (queue: JobQueue | undefined) =>
  queue ? t(`navigation.place.${queue}`) : t('jobs.title');

/** The sorts that a phone offers. A link from the desk may hold another. */
export const PHONE_SORTS = [
  'dueDate',
  '-dueDate',
  'newest',
  '-newest',
  'caseNumber',
  'recipient',
  'client',
  'server',
  'status',
  'attempts',
  '-attempts',
] as const satisfies JobSort[];

export const sortNameOf = (sort: JobSort) =>
  sort.replace('-', '') as JobSortName;

export function sortText(sort: JobSort) {
  const offered = PHONE_SORTS.find((each) => each === sort);
  return offered
    ? t(`desk.sort.${offered}`)
    : t('desk.sort.reversed', { name: t(`desk.sort.${sortNameOf(sort)}`) });
}
