import { zipSync } from 'fflate';

export interface Segment {
  path: [number, number][];
  fields: Record<string, string>;
}

export const ADDRFEAT_COLUMNS =
  'FULLNAME LFROMHN LTOHN RFROMHN RTOHN ZIPL ZIPR PARITYL PARITYR'.split(' ');
const CELL_BYTES = 40;
const POLYLINE = 3;

function shp(segments: Segment[]) {
  const header = Buffer.alloc(100);
  header.writeInt32BE(9994, 0);
  header.writeInt32LE(POLYLINE, 32);
  const records = segments.map(({ path }, at) => {
    const record = Buffer.alloc(56 + 16 * path.length);
    record.writeInt32BE(at + 1, 0);
    record.writeInt32BE((record.length - 8) / 2, 4);
    record.writeInt32LE(POLYLINE, 8);
    record.writeInt32LE(1, 44);
    record.writeInt32LE(path.length, 48);
    path.flat().forEach((value, n) => record.writeDoubleLE(value, 56 + 8 * n));
    return record;
  });
  return Buffer.concat([header, ...records]);
}

function dbf(segments: Segment[], columns: string[]) {
  const header = Buffer.alloc(33 + 32 * columns.length);
  header.writeUInt32LE(segments.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + CELL_BYTES * columns.length, 10);
  columns.forEach((name, at) => {
    header.write(name, 32 + 32 * at);
    header.write('C', 43 + 32 * at);
    header[48 + 32 * at] = CELL_BYTES;
  });
  header[header.length - 1] = 0x0d;
  const records = segments.map(({ fields }) => {
    const record = Buffer.alloc(1 + CELL_BYTES * columns.length, ' ');
    columns.forEach((name, at) =>
      record.write(fields[name] ?? '', 1 + CELL_BYTES * at)
    );
    return record;
  });
  return Buffer.concat([header, ...records]);
}

/** A zip laid out as the Census publishes one, but not compressed. */
export const tigerZip = (
  segments: Segment[],
  { name = 'tl_2024_48201_addrfeat', columns = ADDRFEAT_COLUMNS } = {}
) =>
  Buffer.from(
    zipSync(
      {
        [`${name}.shp`]: shp(segments),
        [`${name}.dbf`]: dbf(segments, columns),
      },
      { level: 0 }
    )
  );
