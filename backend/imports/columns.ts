// Decides which field each column holds.
import type { ImportField, PreviewRequest } from '@psf/core';

import { invalid } from '../http/errors';
import { goesWithStreet, isAddressPart, linesOfStreet } from './addressColumns';
import { findHeadingRow, readHeadings } from './headingRow';
import { fieldOfHeading, headingKey } from './headings';

export type Columns = (ImportField | null)[];

/** The columns that were confirmed in one import. */
export interface Layout {
  headings: string[];
  columns: Columns;
}

/** Equal headings are told apart by their order. */
function numberedKeysOf(headings: string[]) {
  const keys = headings.map(headingKey);
  return keys.map(
    (key, at) => `${key}/${keys.slice(0, at).filter((it) => it === key).length}`
  );
}

/** From the earlier import whose headings are most like these, and at least half alike. */
function rememberedFields(headings: string[], earlier: Layout[]) {
  const keys = numberedKeysOf(headings);
  const [best] = earlier
    .map((layout) => {
      const known = numberedKeysOf(layout.headings);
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
  const street = columns.includes('address')
    ? undefined
    : guesses.find(({ field }) => field === 'address')?.at;
  for (const at of street === undefined
    ? []
    : linesOfStreet(headings, street)) {
    if (settled[at] === undefined) columns[at] = 'address';
  }
  const isOwn = goesWithStreet(headings, street ?? columns.indexOf('address'));
  const parts = guesses.filter(({ field }) => isAddressPart(field));
  for (const { field, at } of [
    ...parts.filter((it) => isOwn[it.at]),
    ...parts.filter((it) => isOwn[it.at] === undefined),
    ...guesses.filter((it) => !parts.includes(it)),
  ]) {
    if (!columns.includes(field)) columns[at] = field;
  }
  // `Name` beside `Last name` is only the first name.
  const name = columns.indexOf('recipientName');
  const lacksFirst =
    columns.includes('lastName') && !columns.includes('firstName');
  if (
    lacksFirst &&
    !settled[name] &&
    headingKey(headings[name] ?? '') === 'name'
  ) {
    columns[name] = 'firstName';
  }
  return columns;
}

/** What the request chose, else what the client's `earlier` imports did, else a guess. */
export function chooseLayout(request: PreviewRequest, earlier: Layout[]) {
  const { rows } = request;
  const known = earlier.flatMap(({ headings }) => headings.map(headingKey));
  const { headingRow = findHeadingRow(rows, new Set(known)) } = request;
  if (headingRow !== null && !rows.some((row) => row.number === headingRow)) {
    throw invalid({ headingRow: 'The sheet has nothing in this row' });
  }
  const headings = readHeadings(rows, headingRow);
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
