// What the coordinator has done to a sheet's rows.
import type { ImportField, ImportFix } from '@psf/core';

export interface RowEdits {
  fixes: ImportFix[];
  leftOut: number[];
  takenAnyway: number[];
}

export const NO_EDITS: RowEdits = { fixes: [], leftOut: [], takenAnyway: [] };

export type Edit =
  | { kind: 'fix'; fixes: ImportFix[] }
  | { kind: 'unfix'; row: number; field: ImportField }
  | { kind: 'leaveOut' | 'putBack' | 'take' | 'untake'; rows: number[] };

const placeOf = ({ row, field }: Omit<ImportFix, 'text'>) => `${row} ${field}`;

const withRows = (rows: number[], more: number[]) => [
  ...new Set([...rows, ...more]),
];

function withoutRows(rows: number[], gone: number[]) {
  const dropped = new Set(gone);
  return rows.filter((row) => !dropped.has(row));
}

export function applyEdit(edits: RowEdits, edit: Edit): RowEdits {
  const { fixes, leftOut, takenAnyway } = edits;
  switch (edit.kind) {
    case 'fix': {
      const places = new Set(edit.fixes.map(placeOf));
      const others = fixes.filter((fix) => !places.has(placeOf(fix)));
      return { ...edits, fixes: [...others, ...edit.fixes] };
    }
    case 'unfix':
      return {
        ...edits,
        fixes: fixes.filter((fix) => placeOf(fix) !== placeOf(edit)),
      };
    case 'leaveOut':
      return { ...edits, leftOut: withRows(leftOut, edit.rows) };
    case 'putBack':
      return { ...edits, leftOut: withoutRows(leftOut, edit.rows) };
    case 'take':
      return { ...edits, takenAnyway: withRows(takenAnyway, edit.rows) };
    case 'untake':
      return { ...edits, takenAnyway: withoutRows(takenAnyway, edit.rows) };
  }
}

export const editsOf = (history: readonly Edit[]) =>
  history.reduce(applyEdit, NO_EDITS);

export function rowsOfEdit(edit: Edit) {
  if (edit.kind === 'unfix') return [edit.row];
  if (edit.kind !== 'fix') return edit.rows;
  return [...new Set(edit.fixes.map(({ row }) => row))];
}

/** Each edit's row, under a name that only the same edit has. */
const rowsByEdit = ({ fixes, leftOut, takenAnyway }: RowEdits) =>
  new Map([
    ...fixes.map((fix) => [`${placeOf(fix)} ${fix.text}`, fix.row] as const),
    ...leftOut.map((row) => [`out ${row}`, row] as const),
    ...takenAnyway.map((row) => [`taken ${row}`, row] as const),
  ]);

/** The rows that are edited in one way here and in another way there. */
export function touchedRows(before: RowEdits, after: RowEdits) {
  const [was, is] = [rowsByEdit(before), rowsByEdit(after)];
  const changed = [...was, ...is].filter(
    ([name]) => was.has(name) !== is.has(name)
  );
  return [...new Set(changed.map(([, row]) => row))];
}
