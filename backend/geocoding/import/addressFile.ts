import type { AddressPointRow, AddressRangeRow } from '../../db/addressTables';

export type PointEntry = Omit<AddressPointRow, 'sourceId'>;
export type RangeEntry = Omit<AddressRangeRow, 'sourceId'>;

/** A row that is no usable address. Every published file has some. */
export interface Skip {
  skipped: string;
  /** Such as `line 12`. */
  where: string;
}

/** Yields a file's rows, then returns its source name, which a later import replaces. */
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
