// Decides which field each column holds.
import type { ImportField, PreviewRequest } from '@psf/core';

import { invalid } from '../http/errors';
import { fieldOfHeading, findHeadingRow, headingKey } from './headings';
import { cleanCell } from './rows/cells';

export type Columns = (ImportField | null)[];

/** The columns that were confirmed in one import. */
export interface Layout {
  headings: string[];
  columns: Columns;
}

const ADDRESS_PARTS = ['unit', 'city', 'state', 'postcode', 'county'];
const SECOND_LINE = /(address|street)( line)? 2$/;

/** Equal headings are told apart by their order. */
function keysOf(headings: string[]) {
  const keys = headings.map(headingKey);
  return keys.map(
    (key, at) => `${key}/${keys.slice(0, at).filter((it) => it === key).length}`
  );
}

/** From the earlier import whose headings are most like these, and at least half alike. */
function rememberedFields(headings: string[], earlier: Layout[]) {
  const keys = keysOf(headings);
  const [best] = earlier
    .map((layout) => {
      const known = keysOf(layout.headings);
      const fields = keys.map((key) => layout.columns[known.indexOf(key)]);
      const shared = fields.filter((field) => field !== undefined).length;
      return { fields, share: shared / Math.max(keys.length, known.length) };
    })
    .sort((a, b) => b.share - a.share);
  return best && best.share >= 0.5 ? best.fields : [];
}

/** Gives each field that is not yet `settled` its surest column. */
function guessColumns(headings: string[], settled: Partial<Columns>): Columns {
  const columns = headings.map((_, at) => settled[at] ?? null);
  const guesses = headings
    .flatMap((heading, at) => {
      const guess = settled[at] === undefined && fieldOfHeading(heading);
      return guess ? { ...guess, at } : [];
    })
    .sort((a, b) => a.rank - b.rank);
  const street = guesses.find(({ field }) => field === 'address')?.at ?? -1;
  // A city that stands before the street is more likely another address's.
  const isAway = ({ field, at }: (typeof guesses)[number]) =>
    Number(ADDRESS_PARTS.includes(field) && at < street);
  guesses.sort((a, b) => a.rank - b.rank || isAway(a) - isAway(b));
  for (const { field, at } of guesses) {
    if (!columns.includes(field)) columns[at] = field;
  }
  const next = headings[street + 1] ?? '';
  const isFree = settled[street + 1] === undefined;
  if (street >= 0 && isFree && SECOND_LINE.test(headingKey(next))) {
    columns[street + 1] = 'address';
  }
  return columns;
}

/** What the request chose, else what the client's `earlier` imports did, else a guess. */
export function chooseLayout(request: PreviewRequest, earlier: Layout[]) {
  const { rows } = request;
  const known = earlier.flatMap(({ headings }) => headings.map(headingKey));
  const { headingRow = findHeadingRow(rows, new Set(known)) } = request;
  const headingCells = rows.find((row) => row.number === headingRow)?.cells;
  if (headingRow !== null && !headingCells) {
    throw invalid({ headingRow: 'The sheet has nothing in this row' });
  }
  const width = rows
    .filter(({ number }) => number >= (headingRow ?? 0))
    .reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const headings = Array.from({ length: width }, (_, at) =>
    cleanCell(headingCells?.[at] ?? '').replace(/\s+/g, ' ')
  );
  const chosen = request.columns;
  const remembered = chosen ? [] : rememberedFields(headings, earlier);
  return {
    headingRow,
    headings,
    columns: chosen
      ? headings.map((_, at) => chosen[at] ?? null)
      : guessColumns(headings, remembered),
    isRemembered: remembered.length > 0,
  };
}
