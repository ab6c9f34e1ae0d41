import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';

import { MAIN, MAIN_PIN, csv, setUpGeocoding } from '../testing/addressFiles';
import { district, feature, gzipped } from '../testing/features';
import { listSources } from './service';

const { getDb, importFiles, pinFor, sourceFor } = setUpGeocoding();

const DOWNLOAD = 'source.geojson.gz';
const MAIN_LINE = feature(100, 'N MAIN ST', [-95.3601, 29.7601]);
const names = async () =>
  (await listSources(getDb())).map(({ name }) => name).sort();

describe("OpenAddresses' GeoJSON", () => {
  it.each([
    [DOWNLOAD, gzipped([MAIN_LINE])],
    ['source (1).geojson.gz', gzipped([MAIN_LINE])],
    ['source.geojson', `\ufeff${MAIN_LINE}\r\n\r\n`],
    [DOWNLOAD, MAIN_LINE],
    ['source.csv.gz', gzipSync(csv(MAIN.replace('HOUSTON', '')))],
  ])('is read by its content, as %s', async (name, content) => {
    const [{ area }] = await importFiles({ [name]: content });
    expect(await pinFor('100 N Main St')).toEqual(MAIN_PIN);
    expect([area, await names()]).toEqual([
      'Harris County, TX',
      ['TX/Harris County'],
    ]);
  });

  it('finds a door with no state, city or ZIP code, in its own town only', async () => {
    const bare = { postcode: '', city: null };
    const [{ count }] = await importFiles({
      [DOWNLOAD]: gzipped([
        feature(100, 'N MAIN ST', [-95.3601, 29.7601], bare),
        feature(100, 'N MAIN ST', [-95.2, 29.69], bare),
        feature(7, 'OAK ST', [-95.2, 29.69], bare),
      ]),
    });
    expect(count).toBe(3);
    expect(await pinFor('100 N Main St')).toEqual(MAIN_PIN);
    const pasadena = { city: 'Pasadena', postcode: '77502' };
    expect((await pinFor('100 N Main St', pasadena)).lon).toBe(-95.2);
    expect(await sourceFor('7 Oak St')).toBe('zip');
  });

  it('takes no such door for a missing one in the next town', async () => {
    const bare = { postcode: '', city: null };
    await importFiles({
      [DOWNLOAD]: gzipped([
        feature(100, 'MAPLE ST', [-95.461, 29.703], bare),
        feature(200, 'MAPLE ST', [-95.473, 29.707], bare),
        feature(300, 'MAPLE ST', [-95.473, 29.707], {
          ...bare,
          city: 'BELLAIRE',
        }),
      ]),
    });
    const bellaire = { city: 'Bellaire', postcode: '77401' };
    const houston = { city: 'Houston', postcode: '77081' };
    const sourcesOf = (line: string) =>
      Promise.all([bellaire, houston, {}].map((it) => sourceFor(line, it)));
    // In the middle of Bellaire, on its edge, and there with its city given.
    expect(await sourcesOf('100 Maple St')).toEqual(['point', 'zip', 'zip']);
    expect(await sourcesOf('200 Maple St')).toEqual(['zip', 'zip', 'zip']);
    expect(await sourcesOf('300 Maple St')).toEqual(['point', 'zip', 'zip']);
  });

  it('counts the features that name no door', async () => {
    const lines = [feature(1, 'A ST', null), MAIN_LINE, '{}'];
    const [{ skips }] = await importFiles({ [DOWNLOAD]: gzipped(lines) });
    expect(skips).toEqual([
      { reason: 'no coordinates', count: 2, first: 'line 1' },
    ]);
  });

  const parcel = '{"properties":{"pid":"1"},"geometry":{"type":"Polygon"}}';
  const whole = gzipped(district('OAK', 50, [-95.4, 29.7]));
  it.each([
    ['not a whole gzip file', whole.subarray(0, -30)],
    ['stops partway', `${MAIN_LINE}\n${MAIN_LINE.slice(0, 50)}`],
    ['line 2 is not a GeoJSON', gzipped([MAIN_LINE, 'oops', MAIN_LINE])],
    ['Download the addresses layer', gzipped([parcel])],
    ['one FeatureCollection', `{"features": [\n${MAIN_LINE}\n]}`],
    ['line of more than 100 KB', gzipped([MAIN_LINE, 'x'.repeat(100_001)])],
    [
      'more than 100 times',
      gzipped([MAIN_LINE, `${' '.repeat(999)}\n`.repeat(40_000)]),
    ],
  ])('is refused: %s', async (cause, content) => {
    await expect(importFiles({ [DOWNLOAD]: content })).rejects.toThrow(cause);
    expect(await names()).toEqual([]);
  });
});

describe('files that share a name', () => {
  const HOUSTON = district('OAK', 60, [-95.4, 29.7], { city: 'HOUSTON' });
  const PASADENA = district('ELM', 40, [-95.2, 29.66], { city: 'PASADENA' });
  const HARRIS = [...HOUSTON, ...PASADENA];
  // The same streets and numbers, as neighbouring counties have.
  const FORT_BEND = district('OAK', 60, [-95.76, 29.53]);
  const download = async (lines: string[], name = DOWNLOAD) =>
    (await importFiles({ [name]: gzipped(lines) }))[0].replaced;

  it.each(['forwards', 'backwards'])(
    'keeps a city, its county, the next county and their state, %s',
    async (order) => {
      const files = [PASADENA, HARRIS, FORT_BEND, [...HARRIS, ...FORT_BEND]];
      for (const lines of order === 'forwards' ? files : files.toReversed()) {
        expect(await download(lines)).toEqual([]);
      }
      expect(await names()).toEqual([
        'TX/Fort Bend County',
        'TX/Harris County',
        'TX/Harris County and others',
        'TX/Pasadena, Harris County',
      ]);
    }
  );

  it.each(['source (2).geojson.gz', 'harris-2027.geojson.gz'])(
    "replaces only the county's own earlier download with %s",
    async (name) => {
      await download(PASADENA);
      await download(HARRIS);
      const added = district('ASH', 5, [-95.37, 29.75]);
      expect(await download([...HARRIS.slice(10), ...added], name)).toEqual([
        'TX/Harris County',
      ]);
      expect(await names()).toHaveLength(2);
      expect(await sourceFor('1 Oak0 St')).toBe('zip');
      expect(await sourceFor('1 Ash0 St')).toBe('point');
    }
  );

  it('keeps both halves of a file that was split', async () => {
    await download(
      HARRIS.filter((_, row) => row % 2),
      'source-1.geojson'
    );
    await download(
      HARRIS.filter((_, row) => !(row % 2)),
      'source-2.geojson'
    );
    expect(await names()).toEqual(['TX/Harris County', 'TX/Harris County (2)']);
  });

  it('keeps a county when a few of its addresses come again', async () => {
    await download(HARRIS);
    expect(await download(HARRIS.filter((_, row) => row % 5 === 0))).toEqual(
      []
    );
  });

  it("keeps two counties' CSV files of one name", async () => {
    await importFiles({ 'addresses.csv': csv(MAIN) });
    await importFiles({
      'addresses.csv': csv('-95.76,29.58,100,N MAIN ST,,RICHMOND,,TX,77469'),
    });
    expect(await names()).toEqual(['TX/addresses.csv', 'TX/addresses.csv (2)']);
    expect(await pinFor('100 N Main St')).toEqual(MAIN_PIN);
  });
});
