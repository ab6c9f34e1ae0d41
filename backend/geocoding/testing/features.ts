import { gzipSync } from 'node:zlib';

/** A line of OpenAddresses' GeoJSON, as its exporter writes one. */
export const feature = (
  number: number | string,
  street: string,
  coordinates: number[] | null,
  more = {}
) =>
  JSON.stringify({
    type: 'Feature',
    properties: {
      ...{ hash: 'e3b0c44298fc1c14', number: String(number), street, unit: '' },
      ...{ city: '', district: '', region: '', postcode: '77002', id: '' },
      ...more,
    },
    geometry: coordinates && { type: 'Point', coordinates },
  });

/** Houses 1 to 10 on each of so many streets, which lie north of a corner. */
export const district = (
  name: string,
  streets: number,
  [lon, lat]: number[],
  more = {}
) =>
  Array.from({ length: streets * 10 }, (_, row) => {
    const [street, house] = [Math.floor(row / 10), (row % 10) + 1];
    const at = [lon + house / 1e4, lat + (street % 500) / 1e4];
    const rounded = at.map((degrees) => Number(degrees.toFixed(6)));
    return feature(house, `${name}${street} ST`, rounded, more);
  });

export const gzipped = (lines: string[]) => gzipSync(`${lines.join('\n')}\n`);
