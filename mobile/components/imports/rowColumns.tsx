import { View } from 'react-native';

import { clsx } from 'clsx';
import { t } from 'i18next';

import {
  type ImportField,
  type SheetRow,
  type User,
  addressText,
} from '@psf/core';

import { CellText } from '@/components/table/CellText';
import type { Column } from '@/components/table/Table';
import { FILLS } from '@/components/ui/Tag';
import { rowAsLine } from '@/lib/imports/cells';
import type { Edit } from '@/lib/imports/edits';
import {
  STANDING_FILLS,
  dueText,
  notesOf,
  pinText,
  serverText,
  standingText,
} from '@/lib/imports/rowText';
import type { ShownRow } from '@/lib/imports/rows';

import { CellButton } from './CellButton';
import { RowButtons } from './RowButtons';

type SheetRows = Map<number, SheetRow>;

function StandingCell({ row }: { row: ShownRow }) {
  const { fill, tone } = FILLS[STANDING_FILLS[row.standing]];
  return (
    <View className={clsx('shrink rounded-sm px-2 py-0.5', fill)}>
      <CellText
        variant="label"
        tone={tone}
      >
        {standingText(row)}
      </CellText>
    </View>
  );
}

/** A value, in the color of any remark about the fields that it is read from. */
function marked(row: ShownRow, fields: ImportField[], text: string) {
  const isAbout = ({ field }: { field: ImportField }) => fields.includes(field);
  const fault = row.faults.find(isAbout);
  if (fault) {
    const shown = text || fault.text || t('imports.preview.missing');
    return <CellText tone="danger">{shown}</CellText>;
  }
  if (!row.notices.some(isAbout)) return text;
  return <CellText tone="warning">{text}</CellText>;
}

const leadingColumns = (): Column<ShownRow>[] => [
  {
    key: 'row',
    title: t('imports.heading.row'),
    width: 64,
    isRightAligned: true,
    cell: ({ number }) => <CellText tone="muted">{number}</CellText>,
  },
  {
    key: 'state',
    title: t('imports.heading.state'),
    width: 128,
    cell: (row) => <StandingCell row={row} />,
  },
];

const recipientColumn = (): Column<ShownRow> => ({
  key: 'recipient',
  title: t('imports.field.recipientName'),
  share: 1.4,
  cell: (row) => marked(row, ['recipientName'], row.job.recipientName),
});

/** Each job as it would be stored. */
export const jobColumns = (
  sheetRows: SheetRows,
  users: User[] | undefined
): Column<ShownRow>[] => [
  ...leadingColumns(),
  {
    key: 'case',
    title: t('imports.field.caseNumber'),
    share: 1.4,
    cell: (row) => marked(row, ['caseNumber'], row.job.caseNumber),
  },
  recipientColumn(),
  {
    key: 'address',
    title: t('imports.field.address'),
    share: 2.45,
    cell: (row) =>
      row.state === 'skipped' ? (
        <CellText tone="muted">{rowAsLine(sheetRows.get(row.number))}</CellText>
      ) : (
        marked(
          row,
          ['address', 'unit', 'city', 'state', 'postcode'],
          addressText(row.job)
        )
      ),
  },
  {
    key: 'county',
    title: t('imports.field.county'),
    share: 1.15,
    cell: (row) => marked(row, ['county'], row.job.county),
  },
  {
    key: 'pin',
    title: t('imports.heading.pin'),
    width: 88,
    cell: (row) => marked(row, ['coordinates'], pinText(row.job)),
  },
  {
    key: 'due',
    title: t('imports.heading.due'),
    width: 108,
    cell: (row) => marked(row, ['dueDate'], dueText(row.job)),
  },
  {
    key: 'server',
    title: t('imports.field.server'),
    share: 1,
    cell: (row) => marked(row, ['server'], serverText(row, users)),
  },
];

/** What is the matter with each row, and what one click can do about it. */
export const noteColumns = (
  sheetRows: SheetRows,
  onOpen: (number: number) => void,
  onEdit: (edit: Edit) => void
): Column<ShownRow>[] => [
  ...leadingColumns(),
  {
    ...recipientColumn(),
    cell: (row) =>
      row.job.recipientName || rowAsLine(sheetRows.get(row.number)),
  },
  {
    key: 'notes',
    title: t('imports.heading.notes'),
    share: 3.6,
    cell: (row) => (
      <CellText numberOfLines={2}>{notesOf(row).join(' ')}</CellText>
    ),
  },
  {
    key: 'actions',
    title: t('imports.heading.actions'),
    share: 4,
    hasControls: true,
    cell: (row) => (
      <RowButtons
        row={row}
        Button={CellButton}
        onOpen={onOpen}
        onEdit={onEdit}
      />
    ),
  },
];
