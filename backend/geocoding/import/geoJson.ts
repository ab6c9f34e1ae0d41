// OpenAddresses' GeoJSON has one feature on each line, and no collection round them.
import { isJsonObject } from '../../http/validation';
import { type AddressFile, BadFileError } from './addressFile';
import { type Column, toPoint } from './points';

export const isGeoJson = (head: Buffer) => /^\s*\{/.test(head.toString());

/** A carriage return at the end of a chunk may be half of a line's end. */
const LINE_END = /\r?\n|\r(?!$)/;

async function* linesOf(chunks: AsyncIterable<Buffer>) {
  const decoder = new TextDecoder();
  let rest = '';
  for await (const chunk of chunks) {
    const lines = (rest + decoder.decode(chunk, { stream: true })).split(
      LINE_END
    );
    rest = lines.pop() ?? '';
    yield { lines, isLast: false };
  }
  yield { lines: [rest], isLast: true };
}

function parseLine(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const fieldsOf = (value: unknown) => (isJsonObject(value) ? value : {});

const cellText = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number'
    ? String(value).trim()
    : '';

function readFeature(feature: Record<string, unknown>, line: number) {
  const properties = fieldsOf(feature.properties);
  const { type, coordinates } = fieldsOf(feature.geometry);
  if (type && type !== 'Point' && !('number' in properties)) {
    throw new BadFileError(
      `line ${line} is a shape with no house number, as in a file of parcels, buildings or streets. Download the addresses layer.`
    );
  }
  const isPoint = type === 'Point' && Array.isArray(coordinates);
  const [lon, lat]: unknown[] = isPoint ? coordinates : [];
  const valueOf = (column: Column) =>
    column === 'lon' ? lon : column === 'lat' ? lat : properties[column];
  return toPoint((column) => cellText(valueOf(column)), line);
}

export async function* readGeoJson(
  head: Buffer,
  chunks: AsyncIterable<Buffer>
): AddressFile {
  if (/"features"\s*:\s*\[/.test(head.toString())) {
    throw new BadFileError(
      'it is one FeatureCollection. Give one feature on each line, as OpenAddresses does, or a CSV file.'
    );
  }
  let line = 0;
  for await (const { lines, isLast } of linesOf(chunks)) {
    for (const text of lines) {
      line += 1;
      if (!text.trim()) continue;
      const feature = parseLine(text);
      if (!isJsonObject(feature)) {
        throw new BadFileError(
          isLast
            ? `it stops partway through its last feature, at line ${line}. Download it again.`
            : `line ${line} is not a GeoJSON feature.`
        );
      }
      yield readFeature(feature, line);
    }
  }
}
