import { t } from 'i18next';

import type { Edit } from './edits';
import { choiceText } from './rowText';
import { type ShownRow, remarksOf } from './rows';

export interface RowAction {
  label: string;
  edit: Edit;
}

function kindOfSwitch({ state, isTakenAnyway }: ShownRow) {
  if (state === 'leftOut') return 'putBack';
  if (state === 'duplicate' || state === 'skipped') return 'take';
  return isTakenAnyway ? 'untake' : 'leaveOut';
}

/** What takes a row into the import, or out of it. */
export function switchOf(row: ShownRow): RowAction {
  const kind = kindOfSwitch(row);
  return {
    label: t(`imports.action.${kind}`),
    edit: { kind, rows: [row.number] },
  };
}

/** The one-click fixes of a row's first remark. */
export function quickFixesOf(row: ShownRow): RowAction[] {
  const [remark] = remarksOf(row);
  if (!remark || (row.state !== 'fault' && row.state !== 'ready')) return [];
  return (remark.choices ?? []).map((text) => ({
    label: choiceText(remark, text),
    edit: {
      kind: 'fix',
      fixes: [{ row: row.number, field: remark.field, text }],
    },
  }));
}

export const existingJobId = ({ duplicateOf }: ShownRow) =>
  duplicateOf && 'jobId' in duplicateOf ? duplicateOf.jobId : undefined;
