import { withoutInvisibles } from '@psf/core';

const DIGITS = /^(\d+|[1-9]\d{0,2}([, ]\d{3})+)(\.\d{1,2})?$/;

/** What each word that may follow a number multiplies it by. */
type Units = readonly (readonly [RegExp, number])[];

export const METERS: Units = [
  [/^(m|meters?|metres?)$/, 1],
  [/^(km|kilometers?|kilometres?)$/, 1000],
];
export const PHOTOS: Units = [[/^photos?$/, 1]];
export const YEARS: Units = [[/^(\+|y|yrs?|years?( old)?)$/, 1]];

/**
 * Reads a number as people type it: `1,000` or ` 200 m`. Blank is null. What
 * could be read two ways (`1,5`, `1.000`) or has another unit is NaN.
 */
export function parseNumber(typed: string, units: Units): number | null {
  const text = withoutInvisibles(typed).normalize('NFKC').toLowerCase().trim();
  if (text === '') return null;
  const amount = /^[\d,. ]*/.exec(text)?.[0] ?? '';
  const unit = text.slice(amount.length).replace(/\.$/, '');
  const factor = unit ? units.find(([word]) => word.test(unit))?.[1] : 1;
  if (factor === undefined || !DIGITS.test(amount.trim())) return NaN;
  // In hundredths, since 2.01 * 1000 is not a whole number to a computer.
  return (Math.round(Number(amount.replace(/[, ]/g, '')) * 100) * factor) / 100;
}

const LIST_MARK = /^\s*(?:[•*–-]|\(?(\d{1,2})[.)])(?:\s|$)/;

/**
 * The lines that hold something, without a pasted list's bullets or numbers. A
 * line that is already stored was not pasted, and stays as it is.
 */
export function parseLines(
  typed: string,
  stored: readonly string[] = []
): string[] {
  let nextNumber = 1;
  const dropMark = (mark: string, number?: string) => {
    // A number out of turn may be a quantity, as in "(2) Subpoenas".
    if (number && Number(number) !== nextNumber) return mark;
    if (number) nextNumber += 1;
    return '';
  };
  return typed
    .split(/[\r\n\v\f\u0085\u2028\u2029]/)
    .map((line) =>
      stored.includes(line)
        ? line
        : withoutInvisibles(line).replace(LIST_MARK, dropMark).trim()
    )
    .filter((line) => line !== '');
}
