import { format, parseISO } from 'date-fns';
import { t } from 'i18next';

import {
  type PreviewJob,
  type RowRemark,
  type User,
  columnLetters,
} from '@psf/core';

import { type Edit, rowsOfEdit } from './edits';
import {
  type RowGroups,
  type ShownRow,
  countUnassigned,
  countZipPins,
  numbersOf,
  remarksOf,
} from './rows';

const NAMED_ROWS = 20;

export const STANDING_FILLS = {
  ready: 'success',
  notice: 'warning',
  fault: 'danger',
  waiting: 'plain',
  existing: 'plain',
  repeat: 'plain',
  leftOut: 'plain',
  skipped: 'plain',
} as const;

export const columnTitle = (index: number, heading = '') =>
  t(heading ? 'imports.columns.named' : 'imports.columns.unnamed', {
    letters: columnLetters(index),
    heading,
  });

export function standingText({ standing, faults }: ShownRow) {
  const cell = standing === 'fault' && faults[0]?.cell;
  return cell
    ? t('imports.faultIn', { cell })
    : t(`imports.standing.${standing}`);
}

const remarkText = ({ cell, field, message }: RowRemark) =>
  t(cell ? 'imports.note.cell' : 'imports.note.field', {
    cell: cell ?? '',
    field: t(`imports.field.${field}`),
    message,
  });

/** Why a row would be no job, even if it is taken anyway. */
export function reasonText({ duplicateOf, skippedAs }: ShownRow) {
  if (skippedAs) return t(`imports.skipped.${skippedAs}`);
  if (!duplicateOf) return undefined;
  return 'row' in duplicateOf
    ? t('imports.note.repeats', { row: duplicateOf.row })
    : t('imports.note.exists', {
        status: t(`jobs.status.${duplicateOf.status}`),
      });
}

/** All that there is to say about a row, besides its job. */
export const notesOf = (row: ShownRow) =>
  [
    reasonText(row),
    ...remarksOf(row).map(remarkText),
    row.isTakenAnyway && t('imports.note.taken'),
    row.isMended && t('imports.note.mended'),
  ].filter((note) => typeof note === 'string');

/** Always with its year, which a sheet may have wrong. */
export const dueText = ({ dueDate }: PreviewJob) =>
  dueDate && format(parseISO(dueDate), t('common.patterns.shortDateWithYear'));

export const pinText = ({ pinSource }: PreviewJob) =>
  pinSource ? t(`imports.pin.${pinSource}`) : '';

/** Empty for a row that is no job, or whose server could not be read. */
export function serverText(row: ShownRow, users: User[] = []) {
  const { assignedUserId } = row.job;
  const isUnread = row.faults.some(({ field }) => field === 'server');
  if (isUnread || row.state === 'skipped') return '';
  if (!assignedUserId) return t('jobs.unassigned');
  const server = users.find(({ id }) => id === assignedUserId);
  return server?.name ?? t('common.loading');
}

export const choiceText = (remark: RowRemark, choice: string) =>
  t(choice === remark.text ? 'imports.action.keep' : 'imports.action.use', {
    choice,
  });

export function editText(edit: Edit) {
  const rows = rowsOfEdit(edit);
  return t(`imports.edit.${edit.kind}`, {
    rows: t('imports.edit.rows', { count: rows.length, row: rows[0] ?? '' }),
  });
}

const rowListText = (rows: ShownRow[]) =>
  t('imports.done.rowList', {
    rows: numbersOf(rows.slice(0, NAMED_ROWS)).join(', '),
    count: Math.max(0, rows.length - NAMED_ROWS),
  });

/** What an import of these rows makes, and what becomes of the others. */
export function outcomeLines({ ready, existing, repeat, omitted }: RowGroups) {
  const unassigned = countUnassigned(ready);
  const totals = [
    ['assigned', ready.length - unassigned],
    ['unassigned', unassigned],
    ['zipPins', countZipPins(ready)],
    ['duplicates', existing.length + repeat.length],
  ] as const;
  const lists = (['leftOut', 'skipped'] as const).map(
    (name) => [name, omitted.filter(({ state }) => state === name)] as const
  );
  return [
    ...totals
      .filter(([, total]) => total > 0)
      .map(([name, total]) => ({
        label: t(`imports.done.${name}`),
        value: t('imports.done.jobs', { count: total }),
      })),
    ...lists
      .filter(([, rows]) => rows.length > 0)
      .map(([name, rows]) => ({
        label: t(`imports.done.${name}`),
        value: t('imports.done.rows', {
          count: rows.length,
          list: rowListText(rows),
        }),
      })),
  ];
}
