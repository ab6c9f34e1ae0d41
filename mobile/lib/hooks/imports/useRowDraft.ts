import { useState } from 'react';

import { IMPORT_FIELDS, type ImportField, type SheetRow } from '@psf/core';

import { type Columns, cellsOf } from '@/lib/imports/cells';
import {
  type ShownRow,
  numbersOf,
  remarksOf,
  rowsAlike,
} from '@/lib/imports/rows';

import type { SheetImport } from './useSheetImport';

type Texts = Partial<Record<ImportField, string>>;

/** One row's fields while it is open: what each holds, and what is typed over it. */
export function useRowDraft(
  work: SheetImport,
  row: ShownRow,
  sheetRow: SheetRow,
  columns: Columns
) {
  const [typed, setTyped] = useState<Texts>({});
  const [forAll, setForAll] = useState<ImportField[]>([]);
  const ownFixes = work.edits.fixes.filter((fix) => fix.row === row.number);

  const fields = IMPORT_FIELDS.map((field) => {
    const cells = cellsOf(sheetRow, columns, field);
    const fix = ownFixes.find((it) => it.field === field)?.text;
    const remark = remarksOf(row).find((it) => it.field === field);
    const held = fix ?? cells.text;
    return {
      field,
      cells,
      remark,
      isFault: row.faults.some((it) => it.field === field),
      isFixed: fix !== undefined,
      text: typed[field] ?? held,
      isTyped: (typed[field] ?? held) !== held,
      alike: remark
        ? numbersOf(rowsAlike(work.groups.all, row.number, remark))
        : [],
      isForAll: forAll.includes(field),
    };
  });

  /** Applies what is typed, together with a choice that was pressed. */
  function apply(chosen: Texts = {}) {
    const fixes = fields
      .filter(({ field, isTyped }) => isTyped || field in chosen)
      .flatMap(({ field, text, alike, isForAll }) =>
        [row.number, ...(isForAll ? alike : [])].map((number) => ({
          row: number,
          field,
          text: chosen[field] ?? text,
        }))
      );
    if (fixes.length === 0) return;
    work.edit({ kind: 'fix', fixes });
    setTyped({});
    setForAll([]);
  }

  return {
    fields,
    isDirty: fields.some(({ isTyped }) => isTyped),
    apply,
    type: (field: ImportField, text: string) =>
      setTyped({ ...typed, [field]: text }),
    setIsForAll: (field: ImportField, isOn: boolean) =>
      setForAll(
        isOn ? [...forAll, field] : forAll.filter((it) => it !== field)
      ),
    restore(field: ImportField) {
      setTyped({ ...typed, [field]: undefined });
      work.edit({ kind: 'unfix', row: row.number, field });
    },
  };
}

export type RowDraft = ReturnType<typeof useRowDraft>;
export type DraftField = RowDraft['fields'][number];
