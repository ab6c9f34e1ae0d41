import type { ImportPreview, PreviewRow, RowRemark } from '@psf/core';

export const remark = (
  field: RowRemark['field'],
  text = '',
  message = 'Wrong.'
): RowRemark => ({ field, cell: null, text, message });

export const previewRow = (number: number, row: Partial<PreviewRow> = {}) =>
  ({
    number,
    state: row.faults?.length ? 'fault' : 'ready',
    job: { assignedUserId: null, pinSource: 'zip' },
    faults: [],
    notices: [],
    ...row,
  }) as PreviewRow;

export const previewOf = (
  rows: PreviewRow[],
  preview: Partial<ImportPreview> = {}
): ImportPreview => ({
  headingRow: 1,
  headings: ['Name', 'Address'],
  columns: ['recipientName', 'address'],
  isRemembered: false,
  missing: [],
  needsDateOrder: false,
  rows,
  ...preview,
});
