// Reads every row of a sheet as a job, by the request's choices.
import {
  type ImportField,
  type ImportFix,
  type ImportPreview,
  LIMITS,
  type PreviewRequest,
  type User,
  fold,
} from '@psf/core';

import type { Db } from '../db';
import { listUsers } from '../users/queries';
import { type Columns, chooseLayout } from './columns';
import { keysOf } from './duplicates';
import { isFurtherPerson } from './headings';
import { mapInTurns } from './mapInTurns';
import { listLayouts } from './queries';
import { type FieldColumns, RowCells } from './rows/cells';
import { possibleDays, signsOfOrder } from './rows/dueDate';
import { NAME_PARTS, readJob } from './rows/job';
import { whySkipped } from './rows/skipped';
import { tooManyRows } from './sheets/faults';

function columnsByField(columns: Columns) {
  const byField: FieldColumns = new Map();
  for (const [at, field] of columns.entries()) {
    if (field) byField.set(field, [...(byField.get(field) ?? []), at]);
  }
  return byField;
}

function fixesByRow(fixes: ImportFix[] = []) {
  const byRow = new Map<number, Map<ImportField, string>>();
  for (const { row, field, text } of fixes) {
    byRow.set(row, (byRow.get(row) ?? new Map()).set(field, text));
  }
  return byRow;
}

function usersByName(users: User[]) {
  const byName = new Map<string, User[]>();
  for (const user of users.filter(({ active }) => active)) {
    for (const key of new Set([fold(user.name), fold(user.email)])) {
      byName.set(key, [...(byName.get(key) ?? []), user]);
    }
  }
  return byName;
}

function missingFields(columns: Columns, { dueDate }: PreviewRequest) {
  const has = (...fields: ImportField[]) =>
    fields.some((field) => columns.includes(field));
  const isGiven = {
    recipientName: has('recipientName', 'defendant', ...NAME_PARTS),
    address: has('address'),
    dueDate: has('dueDate') || Boolean(dueDate),
  };
  const fields = Object.keys(isGiven) as ImportPreview['missing'];
  return fields.filter((field) => !isGiven[field]);
}

/** By the sheet's own cells, so that mending one date does not settle the others. */
function orderSignsOf(rows: RowCells[], columns: Columns) {
  const at = columns.indexOf('dueDate');
  const written = rows
    .filter(({ row }) => !row.days?.[at])
    .map(({ row, cells }) => ({ number: row.number, text: cells[at] ?? '' }));
  return signsOfOrder(written);
}

export async function readSheet(db: Db, request: PreviewRequest) {
  const { clientId = '' } = request;
  const layout = chooseLayout(request, await listLayouts(db, clientId));
  const columns = columnsByField(layout.columns);
  const fixes = fixesByRow(request.fixes);
  const below = await mapInTurns(
    request.rows.filter(({ number }) => number > (layout.headingRow ?? 0)),
    (row) => new RowCells(row, columns, fixes.get(row.number))
  );
  const dates = {
    order: request.dateOrder,
    ...orderSignsOf(below, layout.columns),
    fallback: request.dueDate,
  };
  const users = usersByName(await listUsers(db));
  const furtherPeople = layout.headings.flatMap((heading, at) =>
    !layout.columns[at] && isFurtherPerson(heading) ? at : []
  );
  const settings = { ...request, dates, users, furtherPeople };
  const rows = await mapInTurns(below, (cells) => {
    const row = { cells, job: readJob(cells, settings) };
    const skippedAs = whySkipped(cells, layout.headings);
    return { ...row, ...keysOf(clientId, row), skippedAs };
  });
  if (rows.filter((row) => !row.skippedAs).length > LIMITS.jobsPerImport) {
    throw tooManyRows();
  }
  return {
    ...layout,
    missing: missingFields(layout.columns, request),
    needsDateOrder:
      dates.doubt !== undefined &&
      below.some((cells) => possibleDays(cells, dates).length > 1),
    rows,
  };
}
export type KeyedRow = Awaited<ReturnType<typeof readSheet>>['rows'][number];
