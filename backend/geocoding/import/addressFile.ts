import type { AddressPointRow, AddressRangeRow } from '../../db/addressTables';

export type PointEntry = Omit<AddressPointRow, 'sourceId'>;
export type RangeEntry = Omit<AddressRangeRow, 'sourceId'>;

/** A row that is no usable address. Every published file has some. */
export interface Skip {
  skipped: string;
  /** Such as `line 12`. */
  where: string;
}

/** Yields a file's rows, then returns the FIPS code of its county, if it tells it. */
export type AddressFile = AsyncGenerator<
  PointEntry | RangeEntry | Skip,
  string | void
>;

/** Read by its descriptor, since an upload has no path. */
export interface OpenFile {
  /** Without any folder. */
  name: string;
  fd: number;
  size: number;
}

/** Hears what share of a file has been read. */
export type OnRead = (fraction: number) => void;

/** A fault of the file itself. Its message names no path, so anyone may see it. */
export class BadFileError extends Error {}

/** Five digits, even from ZIP+4 or once a spreadsheet has dropped the zeros. */
export function readPostcode(text: string) {
  const digits = /^\d+/.exec(text)?.[0] ?? '';
  const zip = digits.padStart(digits.length > 5 ? 9 : 5, '0').slice(0, 5);
  const real = /^\d{3,9}$/.test(digits) && !/^(00000|99999)$/.test(zip);
  return real ? zip : '';
}
