import { CsvError, type Options, parse } from 'csv-parse';
import { pipeline } from 'node:stream';

import { normalizedKey } from '@psf/core';

import { type AddressFile, BadFileError } from './addressFile';
import { MAX_LINE_BYTES } from './bytes';
import { type Column, toPoint } from './points';

/** OpenAddresses' own heading for each column, then what else it is called. */
const HEADINGS: Record<Column, string[]> = {
  lon: ['lon', 'longitude', 'lng', 'long'],
  lat: ['lat', 'latitude'],
  number: ['number', 'housenumber'],
  street: ['street'],
  address: ['address'],
  city: ['city'],
  region: ['region', 'state'],
  postcode: ['postcode', 'zip', 'zipcode', 'postalcode'],
};

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_TO_SEARCH = 20;

type Bytes = Iterable<Buffer> | AsyncIterable<Buffer>;

function readRows(bytes: Bytes, options: Options): AsyncIterable<string[]> {
  const parser = parse({
    bom: true,
    max_record_size: MAX_LINE_BYTES,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ...options,
  });
  // The parser is destroyed with any error, which its reader then meets.
  return pipeline(bytes, parser, () => undefined);
}

/** Finds the headings, which may stand under a title, and their separator. */
async function findLayout(head: Buffer) {
  for (const delimiter of DELIMITERS) {
    let line = 0;
    const rows = readRows([head], {
      delimiter,
      to: LINES_TO_SEARCH,
      skip_records_with_error: true,
    });
    for await (const row of rows) {
      line += 1;
      const keys = row.map(normalizedKey);
      const columnIndexes = new Map(
        Object.entries(HEADINGS).flatMap(([column, names]) => {
          const name = names.find((heading) => keys.includes(heading));
          return name ? [[column, keys.indexOf(name)]] : [];
        })
      );
      const has = (...columns: Column[]) =>
        columns.every((c) => columnIndexes.has(c));
      if (has('lon', 'lat') && (has('number', 'street') || has('address'))) {
        return { delimiter, line, columnIndexes, width: row.length };
      }
    }
  }
  throw new BadFileError(
    "no row of headings has LON, LAT, NUMBER and STREET. Give OpenAddresses' GeoJSON or CSV, or a TIGER ADDRFEAT zip."
  );
}

async function* readPoints(head: Buffer, bytes: Bytes): AddressFile {
  const { delimiter, columnIndexes, width, ...headings } =
    await findLayout(head);
  let line = 0;
  const short = { count: 0, isLast: false };

  for await (const row of readRows(bytes, { delimiter })) {
    line += 1;
    if (line <= headings.line || row.every((cell) => !cell.trim())) continue;
    if (row.slice(width).some((cell) => cell.trim())) {
      throw new BadFileError(
        `line ${line} has ${row.length} cells under ${width} headings. Put quotes round any value that holds the separator.`
      );
    }
    short.isLast = row.length < width;
    if (short.isLast) short.count += 1;

    yield toPoint(
      (column) => row[columnIndexes.get(column) ?? -1]?.trim() ?? '',
      line
    );
  }
  // Some programs drop empty cells from many rows. If only the last row is
  // short, the download was cut off.
  if (short.isLast && short.count === 1) {
    throw new BadFileError(
      `it stops partway through its last row, at line ${line}.`
    );
  }
}

/** Reads address points from a CSV file in OpenAddresses' columns. */
export async function* readCsv(head: Buffer, bytes: Bytes): AddressFile {
  try {
    yield* readPoints(head, bytes);
  } catch (error) {
    throw error instanceof CsvError ? new BadFileError(error.message) : error;
  }
}
