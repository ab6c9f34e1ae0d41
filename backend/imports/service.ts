import { randomUUID } from 'node:crypto';

import type {
  ImportPreview,
  ImportResult,
  JobImport,
  PreviewRequest,
  PreviewRow,
  User,
} from '@psf/core';

import { requireClient } from '../clients/service';
import { type Db, inTransaction } from '../db';
import type { Created } from '../http/edits';
import { HttpError, invalid } from '../http/errors';
import { addJobs } from '../jobs/addJobs';
import { decisionBy } from '../jobs/events';
import { jobFields } from '../jobs/input';
import { requireAssignable } from '../jobs/service';
import { type CheckedRow, checkRows, sortOutRows } from './checkRows';
import { mapInTurns } from './mapInTurns';
import {
  findImport,
  insertImport,
  lockClientImports,
  newestJobSeq,
} from './queries';
import { readSheet } from './readSheet';

export { readSheets } from './sheets';

const FAULTS_NAMED = 20;

async function readAndSortOut(db: Db, request: PreviewRequest) {
  const { clientId, assignedUserId } = request;
  if (clientId) await requireClient(db, clientId);
  if (assignedUserId) await requireAssignable(db, assignedUserId);
  const sheet = await readSheet(db, request);
  return { sheet, sorted: await sortOutRows(db, request, sheet.rows) };
}

/** Stores nothing. */
export async function previewImport(
  db: Db,
  request: PreviewRequest
): Promise<ImportPreview> {
  const { sheet, sorted } = await readAndSortOut(db, request);
  const only = request.only && new Set(request.only);
  const asked = sorted.filter(
    ({ cells, duplicateOf, notice }) =>
      !only ||
      only.has(cells.row.number) ||
      notice ||
      (duplicateOf && 'row' in duplicateOf)
  );
  const checked = await checkRows(db, asked);
  return { ...sheet, rows: checked.map(({ preview }) => preview) };
}

/** Each fault, under its cell or else its row. */
export const faultsByPlace = (rows: PreviewRow[]) =>
  rows.flatMap(({ number, faults }) =>
    faults.map(
      ({ cell, field, message }) =>
        [cell ? `Cell ${cell}` : `Row ${number} (${field})`, message] as const
    )
  );

const previewIsStale = () =>
  new HttpError(
    'stale',
    'Nothing was imported, because the jobs have changed since the preview.'
  );

/** The row's pin is handed over as coordinates, which spares a second lookup. */
async function newJobOf(db: Db, input: JobImport, row: CheckedRow) {
  const { clientId, receivedAt } = input;
  const { job, pin, rowKey, jobKeys } = row;
  const fields = await jobFields(db, { ...job, ...pin, clientId, receivedAt });
  return {
    id: randomUUID(),
    fields: { ...fields, ...pin },
    keys: [rowKey, ...jobKeys],
  };
}

const readyCount = (rows: { setAsideAs: unknown }[]) =>
  rows.filter(({ setAsideAs }) => !setAsideAs).length;

/** Stores every ready row's job, or none. The slow work comes before the transaction. */
export async function importJobs(
  db: Db,
  caller: Pick<User, 'id' | 'name'>,
  input: JobImport
): Promise<Created<ImportResult>> {
  const { id, clientId } = input;
  const comparedUpTo = await newestJobSeq(db, clientId);
  const { sheet, sorted } = await readAndSortOut(db, input);
  // Asked after the rows are compared, since a repeat finds the first try's jobs.
  const earlier = await findImport(db, id);
  if (earlier) return { record: earlier, isNew: false };

  const created = readyCount(sorted);
  const checked = await checkRows(db, sorted);
  const faults = faultsByPlace(checked.map(({ preview }) => preview));
  if (faults.length > 0) {
    throw invalid(Object.fromEntries(faults.slice(0, FAULTS_NAMED)));
  }
  if ((input.jobCount ?? created) !== created) throw previewIsStale();
  const jobs = await mapInTurns(
    checked.filter(({ setAsideAs }) => !setAsideAs),
    (row) => newJobOf(db, input, row)
  );
  const duplicates = sorted.filter((it) => it.setAsideAs === 'duplicate');
  const record = { id, created, duplicates: duplicates.length };

  return inTransaction(db, async (trx) => {
    await lockClientImports(trx, clientId);
    const meanwhile = await findImport(trx, id);
    if (meanwhile) return { record: meanwhile, isNew: false };
    // On SQLite every upload waits meanwhile, so the rows are compared again only if they must be.
    if ((await newestJobSeq(trx, clientId)) !== comparedUpTo) {
      const resorted = await sortOutRows(trx, input, sheet.rows);
      if (readyCount(resorted) !== created) throw previewIsStale();
    }
    for (const userId of new Set(jobs.map((it) => it.fields.assignedUserId))) {
      if (userId) await requireAssignable(trx, userId);
    }
    await addJobs(trx, decisionBy(caller), jobs);
    const { headings, columns } = sheet;
    await insertImport(
      trx,
      { ...record, clientId, layout: JSON.stringify({ headings, columns }) },
      jobs.flatMap((job) => job.keys.map((key) => ({ key, jobId: job.id })))
    );
    return { record, isNew: true };
  });
}
