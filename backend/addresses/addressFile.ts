import type { AddressPointRow, AddressRangeRow } from '../geocoding/tables';

export type PointEntry = Omit<AddressPointRow, 'sourceId'>;
export type RangeEntry = Omit<AddressRangeRow, 'sourceId'>;

/** Published files all hold some rows that name no door. */
export interface Skip {
  skipped: string;
  /** Such as `line 12`. */
  where: string;
}

/** Yields a file's rows, then returns the name by which it replaces another. */
export type AddressFile = AsyncGenerator<
  PointEntry | RangeEntry | Skip,
  string
>;

/** Five digits, even from ZIP+4 or once a spreadsheet has dropped the zeros. */
export function readPostcode(text: string) {
  const digits = /^\d+/.exec(text)?.[0] ?? '';
  const zip = digits.padStart(digits.length > 5 ? 9 : 5, '0').slice(0, 5);
  const real = /^\d{3,9}$/.test(digits) && !/^(00000|99999)$/.test(zip);
  return real ? zip : '';
}
