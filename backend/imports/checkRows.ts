// Says what will become of each row of a sheet.
import type { PreviewRequest, PreviewRow } from '@psf/core';

import type { Db } from '../db';
import { inChunks } from '../db/chunks';
import { type Repetition, findRepetitions } from './duplicates';
import { mapInTurns } from './mapInTurns';
import type { KeyedRow } from './readSheet';
import { placeJob } from './rows/place';

/** PostgreSQL looks these up side by side, and has connections left for uploads. */
const ROWS_AT_ONCE = 4;

/** The first day that has not ended anywhere in the United States. */
const earliestToday = () =>
  new Date(Date.now() - 11 * 60 * 60 * 1000).toISOString().slice(0, 10);

/** Sets aside the rows that are not to become jobs. It is cheap to repeat. */
export async function sortOutRows(
  db: Db,
  request: PreviewRequest,
  rows: KeyedRow[]
) {
  const leftOut = new Set(request.leftOut);
  const takenAnyway = new Set(request.takenAnyway);
  function setAsideAs(
    { cells, skippedAs }: KeyedRow,
    found?: Repetition
  ): PreviewRow['state'] | null {
    if (leftOut.has(cells.row.number)) return 'leftOut';
    if (takenAnyway.has(cells.row.number)) return null;
    if (skippedAs) return 'skipped';
    return found?.duplicateOf ? 'duplicate' : null;
  }
  const wanted = rows.filter((row) => !setAsideAs(row));
  const found = await findRepetitions(db, request.clientId ?? '', wanted);
  const repetitions = new Map(wanted.map((row, at) => [row, found[at]]));
  return rows.map((row) => ({
    ...row,
    ...repetitions.get(row),
    setAsideAs: setAsideAs(row, repetitions.get(row)),
  }));
}
export type SortedRow = Awaited<ReturnType<typeof sortOutRows>>[number];

async function checkRow(db: Db, row: SortedRow, today: string) {
  const { cells, job, skippedAs, duplicateOf, setAsideAs, notice } = row;
  const pin = setAsideAs ? undefined : await placeJob(db, cells, job);
  if (notice) cells.notice('recipientName', notice);
  if (job.dueDate && job.dueDate < today) {
    cells.notice('dueDate', 'This date has passed.');
  }
  const preview: PreviewRow = {
    number: cells.row.number,
    state: setAsideAs ?? (cells.faults.length > 0 ? 'fault' : 'ready'),
    job,
    faults: setAsideAs ? [] : cells.faults,
    notices: setAsideAs ? [] : cells.notices,
    skippedAs,
    duplicateOf,
  };
  return { ...row, pin, preview };
}
export type CheckedRow = Awaited<ReturnType<typeof checkRow>>;

/** Pins each row that is to become a job, and finds the rest of its faults. */
export async function checkRows(db: Db, rows: SortedRow[]) {
  const today = earliestToday();
  const checked = await mapInTurns(inChunks(rows, ROWS_AT_ONCE), (some) =>
    Promise.all(some.map((row) => checkRow(db, row, today)))
  );
  return checked.flat();
}
