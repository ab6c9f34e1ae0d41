// A preview's rows, as the screen sorts and counts them.
import type {
  ImportField,
  ImportPreview,
  PreviewRow,
  RowRemark,
} from '@psf/core';

import type { RowEdits } from './edits';

export type Standing =
  | 'ready'
  | 'notice'
  | 'fault'
  /** For the answer to a question about the whole sheet. */
  | 'waiting'
  | 'existing'
  | 'repeat'
  | 'leftOut'
  | 'skipped';

export interface ShownRow extends PreviewRow {
  id: string;
  standing: Standing;
  isMended: boolean;
  isTakenAnyway: boolean;
}

const FIELDS_OF_MISSING = {
  recipientName: ['recipientName'],
  address: ['address', 'city', 'state', 'postcode', 'county', 'coordinates'],
  dueDate: ['dueDate'],
} as const;

/** Faults in these fields are asked about once, for the whole sheet. */
const fieldsInQuestion = ({ missing, needsDateOrder }: ImportPreview) =>
  new Set<ImportField>([
    ...missing.flatMap((name) => FIELDS_OF_MISSING[name]),
    ...(needsDateOrder ? FIELDS_OF_MISSING.dueDate : []),
  ]);

export const hasQuestions = (preview: ImportPreview) =>
  fieldsInQuestion(preview).size > 0;

function standingOf(row: PreviewRow, ownFaults: RowRemark[]): Standing {
  switch (row.state) {
    case 'ready':
      return row.notices.length > 0 ? 'notice' : 'ready';
    case 'fault':
      return ownFaults.length > 0 ? 'fault' : 'waiting';
    case 'duplicate':
      return row.duplicateOf && 'row' in row.duplicateOf
        ? 'repeat'
        : 'existing';
    default:
      return row.state;
  }
}

export function shownRows(preview: ImportPreview, edits: RowEdits): ShownRow[] {
  const inQuestion = fieldsInQuestion(preview);
  const mended = new Set(edits.fixes.map(({ row }) => row));
  const taken = new Set(edits.takenAnyway);
  return preview.rows.map((row) => {
    const faults = row.faults.filter(({ field }) => !inQuestion.has(field));
    return {
      ...row,
      faults,
      id: String(row.number),
      standing: standingOf(row, faults),
      isMended: mended.has(row.number),
      isTakenAnyway: taken.has(row.number),
    };
  });
}

export const remarksOf = ({ faults, notices }: PreviewRow) => [
  ...faults,
  ...notices,
];

const is = (wanted: Standing) => (row: ShownRow) => row.standing === wanted;
const isReady = ({ state }: ShownRow) => state === 'ready';

const FILTERS = {
  all: () => true,
  ready: isReady,
  fault: is('fault'),
  notice: is('notice'),
  existing: is('existing'),
  repeat: is('repeat'),
  omitted: (row: ShownRow) => is('leftOut')(row) || is('skipped')(row),
  changed: (row: ShownRow) => row.isMended || row.isTakenAnyway,
};
export type RowFilter = keyof typeof FILTERS;
export const ROW_FILTERS = Object.keys(FILTERS) as RowFilter[];
export type RowGroups = Record<RowFilter, ShownRow[]>;

export const groupRows = (rows: ShownRow[]) =>
  Object.fromEntries(
    ROW_FILTERS.map((name) => [name, rows.filter(FILTERS[name])])
  ) as RowGroups;

export const numbersOf = (rows: PreviewRow[]) => rows.map((it) => it.number);

export const countZipPins = (rows: PreviewRow[]) =>
  rows.filter(({ job }) => job.pinSource === 'zip').length;

export const countUnassigned = (rows: PreviewRow[]) =>
  rows.filter(({ job }) => !job.assignedUserId).length;

/** The first other row after this one, or else from the top. */
export const rowAfter = (rows: ShownRow[], number: number) =>
  rows.find((row) => row.number > number) ??
  rows.find((row) => row.number !== number);

/** The other rows that one fix would mend as well. Empty cells are not alike. */
export function rowsAlike(rows: ShownRow[], number: number, remark: RowRemark) {
  const isAlike = ({ field, text, message }: RowRemark) =>
    field === remark.field &&
    text === remark.text &&
    message === remark.message;
  if (remark.text === '') return [];
  return rows.filter(
    (row) => row.number !== number && remarksOf(row).some(isAlike)
  );
}
