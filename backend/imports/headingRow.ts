// Finds a sheet's headings, which may take two rows.
import type { SheetRow } from '@psf/core';

import { PERSON, fieldOfHeading, headingKey, plainKey } from './headings';
import { cleanCell } from './rows/cells';

const ROWS_SEARCHED = 50;
const MIN_KNOWN_HEADINGS = 2;

/** The rows that could be headings. `alsoKnown` are a client's own keys. */
function candidatesIn(rows: SheetRow[], alsoKnown = new Set<string>()) {
  const isKnown = (cell: string) =>
    fieldOfHeading(cell) || alsoKnown.has(headingKey(cell));
  return rows.slice(0, ROWS_SEARCHED).flatMap(({ number, cells }) => {
    const filled = cells.filter(Boolean);
    const known = filled.filter(isKnown);
    const score = new Set(known).size;
    const isMostlyKnown = known.length * 2 > filled.length;
    // A job's own cells may say `Notice` and `Rush`.
    const isJob = !isMostlyKnown && filled.some((cell) => /\d{5}/.test(cell));
    if (score < MIN_KNOWN_HEADINGS || isJob) return [];
    const fields = known.map((cell) => fieldOfHeading(cell)?.field);
    const hasAddress = fields.includes('address');
    return { number, score, isMostlyKnown, hasAddress };
  });
}

const bestScore = (candidates: { score: number }[]) =>
  Math.max(0, ...candidates.map(({ score }) => score));

/** How many known headings the sheet has. 0 means that it shows no sign of jobs. */
export const scoreHeadings = (rows: SheetRow[]) =>
  bestScore(candidatesIn(rows));

/** Of several lists the first, since what is above the headings is never read. */
function rowOfKnownHeadings(rows: SheetRow[], alsoKnown?: Set<string>) {
  const candidates = candidatesIn(rows, alsoKnown);
  const best = bestScore(candidates);
  const found =
    candidates.find((it) => it.hasAddress && it.score * 2 > best) ??
    candidates.find(({ score }) => score === best);
  const lower = candidates.find((it) => it.number - 1 === found?.number);
  return lower?.isMostlyKnown ? lower : found;
}

/** Unknown headings stand right above the first row with a house number or ZIP code. */
function rowAboveData(rows: SheetRow[]) {
  const filled = (row?: SheetRow) => row?.cells.filter(Boolean).length ?? 0;
  const first = rows.findIndex(
    (row) =>
      filled(row) > 1 && /(^|\t)\d+ \p{L}|\d{5}/u.test(row.cells.join('\t'))
  );
  const above = rows[first - 1];
  return filled(above) > 1 ? above : undefined;
}

/** The number of the last row of headings, or null if the sheet starts with its jobs. */
export const findHeadingRow = (rows: SheetRow[], alsoKnown?: Set<string>) =>
  (
    rowOfKnownHeadings(rows, alsoKnown) ??
    rowAboveData(rows.slice(0, ROWS_SEARCHED))
  )?.number ?? null;

const GROUP = new RegExp(
  `^(${PERSON}|plaintiff|petitioner|creditor|landlord|attorney|client|employer|court|mailing|service|property)( \\d)?$`
);
const AFTER_GROUP = / (information|info|details|address)$/i;
/** Whose these are depends on the group that they stand under. */
const IN_GROUP =
  /^((full )?name|first|middle|last|address|street|unit|apt|suite|city|state|st|zip|county)\b/;

function groupNamed(text = '') {
  const name = text.replace(AFTER_GROUP, '');
  return GROUP.test(headingKey(name)) ? name : undefined;
}

/** `Serve` over `By`, or `Plaintiff` over several columns, one of which is `City`. */
function withUpper(upper: string[], heading: string, at: number) {
  const stacked = `${upper[at] ?? ''} ${heading}`.trim();
  if (upper[at] && fieldOfHeading(stacked)) return stacked;
  const group = groupNamed(upper.slice(0, at + 1).findLast(Boolean));
  return group && IN_GROUP.test(plainKey(heading))
    ? `${group} ${heading}`
    : heading;
}

/** One for each column, with what the row above adds if it is no mere title. */
export function readHeadings(rows: SheetRow[], headingRow: number | null) {
  const width = rows
    .filter(({ number }) => number >= (headingRow ?? 0))
    .reduce((most, { cells }) => Math.max(most, cells.length), 0);
  function textsOf(number: number) {
    const cells = rows.find((row) => row.number === number)?.cells;
    return Array.from({ length: width }, (_, at) =>
      cleanCell(cells?.[at] ?? '').replace(/\s+/g, ' ')
    );
  }
  const lower = textsOf(headingRow ?? 0);
  const upper = textsOf((headingRow ?? 0) - 1);
  const joined = lower.map((heading, at) => withUpper(upper, heading, at));
  const telling = upper.filter(
    (text, at) => text && !text.endsWith(':') && joined[at] !== lower[at]
  );
  return telling.length >= MIN_KNOWN_HEADINGS ? joined : lower;
}
