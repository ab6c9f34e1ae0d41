import { t } from 'i18next';

import { type BulkChange, type BulkResult, bulkChangeSchema } from '@psf/core';

import { dayText } from '@/lib/jobs/jobText';
import { STATUS_OF_ACTION } from '@/lib/jobs/statusActions';
import { resolverFor } from '@/lib/office/forms';

import { type SelectedJob, sharedStatusOf } from './selection';

export const STATUS_ACTIONS = ['close', 'cancel', 'reopen'] as const;
type StatusAction = (typeof STATUS_ACTIONS)[number];

export type BulkAction =
  | { kind: 'assign'; userId: string; name: string }
  | { kind: 'unassign' | 'dueDate' | 'rush' | 'unrush' | StatusAction };

export interface BulkValues {
  dueDate: string;
  reason: string;
}

export const isStatusAction = (kind: string): kind is StatusAction =>
  STATUS_ACTIONS.some((name) => name === kind);

/**
 * A server, a date or a rush is about work still to do. So closed jobs that are
 * selected among open ones are left out, unless they are asked for.
 */
export function closedAmong(
  { kind }: BulkAction,
  jobs: readonly SelectedJob[]
) {
  const closed = jobs.filter(({ status }) => status !== 'open');
  return isStatusAction(kind) || closed.length === jobs.length ? [] : closed;
}

function changeOf(
  action: BulkAction,
  jobs: readonly SelectedJob[],
  { dueDate, reason }: BulkValues
): BulkChange['change'] {
  if (action.kind === 'assign') return { assignedUserId: action.userId };
  const { kind } = action;
  if (kind === 'unassign') return { assignedUserId: null };
  if (kind === 'dueDate') return { dueDate };
  if (!isStatusAction(kind)) return { isRush: kind === 'rush' };
  const status = STATUS_OF_ACTION[kind];
  return { status, from: sharedStatusOf(jobs), reason: reason.trim() };
}

/** `from` comes of the whole selection, so that going on without some adds none. */
export const bulkChangeOf = (
  action: BulkAction,
  { selected, sent }: Record<'selected' | 'sent', readonly SelectedJob[]>,
  values: BulkValues
): BulkChange => ({
  ids: sent.map(({ id }) => id),
  change: changeOf(action, selected, values),
});

export const bulkResolver = (action: BulkAction) =>
  resolverFor<BulkValues>(
    bulkChangeSchema.pick(['change']),
    (values) => ({ change: changeOf(action, [], values) }),
    ({ dueDate }): Record<string, string> =>
      action.kind === 'dueDate' && dueDate === ''
        ? { dueDate: t('office.form.required') }
        : {},
    (path) => path.replace('change.', '')
  );

export const nameIn = (action: BulkAction) =>
  action.kind === 'assign' ? action.name : '';

export function confirmationOf(
  action: BulkAction,
  { changed, unchanged }: BulkResult,
  { dueDate }: BulkValues
) {
  const rest = t('desk.bulk.unchanged', { count: unchanged });
  if (changed === 0) return rest;
  const done = t(`desk.bulk.${action.kind}.done`, {
    count: changed,
    name: nameIn(action),
    date: dueDate && dayText(dueDate),
  });
  return unchanged === 0 ? done : `${done} ${rest}`;
}
